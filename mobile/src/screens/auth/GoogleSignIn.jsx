import { useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { FieldError } from '@/components/forms/FieldError';
import { askGoogleForIdToken, googleClientId } from '@/services/google';
import { useSignInByGoogle, useSignInOptions } from '@/store/api/auth';

const NOT_SET_UP = 'This server has not set up Google sign-in. Use your mobile number or email.';
const NO_ANSWER = 'Google sign-in did not finish. Check your signal and try again.';

export function GoogleSignIn({ onSignedIn }) {
  const { data: options } = useSignInOptions();
  const [signInByGoogle] = useSignInByGoogle();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState();

  async function attempt() {
    if (options?.google === false || !googleClientId()) return NOT_SET_UP;
    const idToken = await askGoogleForIdToken();
    if (!idToken) return undefined;
    const { data, error } = await signInByGoogle({ idToken });
    if (data) await onSignedIn(data);
    return error?.message;
  }

  async function start() {
    setBusy(true);
    setProblem(await attempt().catch(() => NO_ANSWER));
    setBusy(false);
  }

  return (
    <>
      <Button variant="neutral" icon="logo-google" title="Continue with Google" busy={busy} onPress={start} />
      <FieldError>{problem}</FieldError>
    </>
  );
}

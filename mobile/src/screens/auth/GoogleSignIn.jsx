import { useEffect, useState } from 'react';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { FieldError } from '@/components/forms/FieldError';
import { askGoogle, offersGoogle, prepareGoogle } from '@/services/google';
import { useSignInByGoogle, useSignInOptions } from '@/store/api/auth';

const NOT_SET_UP = 'This server has not set up Google sign-in. Use your mobile number or email.';
const NO_ANSWER = 'Google sign-in did not finish. Check your signal and try again.';
const BLOCKED = 'This browser blocked Google’s window. Allow pop-ups for this site and try again.';

export function GoogleSignIn({ onSignedIn }) {
  const { data: options } = useSignInOptions();
  const [signInByGoogle] = useSignInByGoogle();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState();
  const client = options?.googleClient;
  const isSetUp = Boolean(client);

  useEffect(() => void (isSetUp && prepareGoogle()), [isSetUp]);

  async function attempt() {
    if (!client) return options ? NOT_SET_UP : NO_ANSWER;
    const answer = await askGoogle(client);
    if (!answer) return undefined;
    const { data, error } = await signInByGoogle(answer);
    if (data) await onSignedIn(data);
    return error?.message;
  }

  async function start() {
    setBusy(true);
    setProblem(
      await attempt().catch(({ code }) => (code === 'ERR_WEB_BROWSER_BLOCKED' ? BLOCKED : NO_ANSWER)),
    );
    setBusy(false);
  }

  if (!offersGoogle()) return null;
  return (
    <>
      <Text variant="meta" align="center">
        or
      </Text>
      <Button variant="neutral" icon="logo-google" title="Continue with Google" busy={busy} onPress={start} />
      <FieldError>{problem}</FieldError>
    </>
  );
}

import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '@/components/buttons/Button';
import { Segments } from '@/components/forms/Segments';
import { useAwaitedCode } from '@/hooks/useAwaitedCode';
import { useSaved } from '@/hooks/useSaved';
import { openSession } from '@/store/account';
import { useSignInOptions } from '@/store/api/auth';
import { EmailSignIn } from './EmailSignIn';
import { GoogleSignIn } from './GoogleSignIn';

const METHODS = [
  { value: 'phone', label: 'Mobile number' },
  { value: 'email', label: 'Email' },
];

const METHOD_OF_PURPOSE = { signIn: 'phone', recover: 'forgotten' };

export function SignInMethods({ PhoneSignIn, ForgottenPassword, LinkReminder }) {
  const dispatch = useDispatch();
  const options = useSignInOptions();
  const [awaited, setAwaited] = useAwaitedCode();
  const [method, setMethod] = useState(METHOD_OF_PURPOSE[awaited?.purpose]);
  const [typedEmail, setTypedEmail] = useState('');
  const [attempt, setAttempt] = useState(0);
  const [phoneToLink, setPhoneToLink] = useSaved('phoneToLink');

  // Chosen once, so that a late answer takes no field from under the keyboard.
  if (!method && (options.data || options.error)) setMethod(options.data?.sms ? 'phone' : 'email');

  async function enter(session) {
    setPhoneToLink(undefined);
    await dispatch(openSession(session));
    // Signing in starts the saved values afresh.
    if (phoneToLink && session.user) setPhoneToLink(phoneToLink);
  }

  function linkInstead(phone, otherMethod) {
    setAwaited(undefined);
    setPhoneToLink(phone);
    setMethod(otherMethod);
    setAttempt(attempt + 1);
  }

  function recover(email) {
    setTypedEmail(email);
    setMethod('forgotten');
  }

  if (method === 'forgotten') {
    return <ForgottenPassword email={typedEmail} onSignedIn={enter} onBack={() => setMethod('email')} />;
  }
  return (
    <>
      <Segments label="Sign in with" options={METHODS} value={method} onChange={setMethod} />
      {phoneToLink ? <LinkReminder phone={phoneToLink} onDismiss={() => setPhoneToLink(undefined)} /> : null}
      {method === 'phone' && (
        <>
          <PhoneSignIn key={attempt} onSignedIn={enter} onLinkInstead={linkInstead} />
          <Button variant="link" title="Forgot your password?" onPress={() => recover(typedEmail)} />
        </>
      )}
      {method === 'email' && (
        <EmailSignIn initialEmail={typedEmail} onSignedIn={enter} onForgotten={recover} />
      )}
      {method ? null : <ActivityIndicator aria-label="Loading" size="large" />}
      <GoogleSignIn onSignedIn={enter} />
    </>
  );
}

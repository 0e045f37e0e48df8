import { useRef, useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { Field } from '@/components/forms/Field';
import { FieldError } from '@/components/forms/FieldError';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useForm } from '@/hooks/useForm';
import { useLogIn, useRegister } from '@/store/api/auth';
import { readEmail } from '@rules/contact';
import { LIMITS } from '@rules/limits';
import { readNewPassword } from '@rules/text-fields';

const FIELD_OF_REFUSAL = { email_taken: 'email', unauthorized: 'password' };

const FORGOTTEN_PASSWORD = {
  title: 'Forgot your password?',
  message:
    'If you verified your mobile number, sign in with it and set a new password in Profile. If not, ask whoever runs Milk Orders for you to reset it.',
  choices: [{ label: 'OK' }],
  cancelLabel: null,
};

const readPassword = (value) => (value ? { value } : { problem: 'Enter your password' });

export function EmailSignIn({ onSignedIn }) {
  const [isNew, setIsNew] = useState(false);
  const form = useForm(
    { email: '', password: '' },
    { email: readEmail, password: isNew ? readNewPassword : readPassword },
  );
  const [logIn, loggingIn] = useLogIn();
  const [register, registering] = useRegister();
  const confirm = useConfirm();
  const passwordInput = useRef(null);

  async function submit() {
    const credentials = form.read();
    if (!credentials) return;
    const { data, error } = await (isNew ? register : logIn)(credentials);
    if (error) form.refuse(error, FIELD_OF_REFUSAL[error.code]);
    else await onSignedIn(data);
  }

  function switchPurpose() {
    setIsNew(!isNew);
    form.clearErrors();
  }

  return (
    <>
      <Field
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current.focus()}
        {...form.field('email')}
      />
      <Field
        ref={passwordInput}
        label="Password"
        password
        hint={isNew ? `At least ${LIMITS.passwordMin} characters` : undefined}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        onSubmitEditing={submit}
        {...form.field('password')}
      />
      {!isNew && form.errors.password ? (
        <Button variant="link" title="Forgot your password?" onPress={() => confirm(FORGOTTEN_PASSWORD)} />
      ) : null}
      <FieldError>{form.errors.form}</FieldError>
      <Button
        title={isNew ? 'Create account' : 'Sign in'}
        busy={loggingIn.isLoading || registering.isLoading}
        onPress={submit}
      />
      <Button
        variant="link"
        title={isNew ? 'Have an account? Sign in' : 'New here? Create an account'}
        onPress={switchPurpose}
      />
    </>
  );
}

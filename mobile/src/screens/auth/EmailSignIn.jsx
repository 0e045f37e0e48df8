import { useRef, useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { Field } from '@/components/forms/Field';
import { FieldError } from '@/components/forms/FieldError';
import { useForm } from '@/hooks/useForm';
import { useLogIn, useRegister } from '@/store/api/auth';
import { readEmail } from '@rules/contact-email';
import { LIMITS } from '@rules/limits';
import { readNewPassword } from '@rules/text-fields';
import { EmailField } from '../common/account/EmailField';

const FIELD_OF_REFUSAL = { email_taken: 'email', unauthorized: 'password' };

const readPassword = (value) => (value ? { value } : { problem: 'Enter your password' });

export function EmailSignIn({ initialEmail, onSignedIn, onForgotten }) {
  const [isNew, setIsNew] = useState(false);
  const form = useForm(
    { email: initialEmail, password: '' },
    { email: readEmail, password: isNew ? readNewPassword : readPassword },
  );
  const [logIn, loggingIn] = useLogIn();
  const [register, registering] = useRegister();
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
      <EmailField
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
      <FieldError>{form.errors.form}</FieldError>
      <Button
        title={isNew ? 'Create account' : 'Sign in'}
        busy={loggingIn.isLoading || registering.isLoading}
        onPress={submit}
      />
      <Button variant="link" title="Forgot your password?" onPress={() => onForgotten(form.values.email)} />
      <Button
        variant="link"
        title={isNew ? 'Have an account? Sign in' : 'New here? Create an account'}
        onPress={switchPurpose}
      />
    </>
  );
}

import { useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { Text } from '@/components/base/Text';
import { useAwaitedCode } from '@/hooks/useAwaitedCode';
import { useForm } from '@/hooks/useForm';
import { useResetPassword, useSignInOptions } from '@/store/api/auth';
import { readNewPassword } from '@rules/text-fields';
import { ContactByCode } from '../common/account/ContactByCode';
import { NewPasswordField } from '../common/account/NewPasswordField';

// An error with no message, as its problem is already beside the password.
const UNFIT_PASSWORD = {};

export function ForgottenPassword({ email, onSignedIn, onBack }) {
  const { data: options } = useSignInOptions();
  const [awaited, setAwaited] = useAwaitedCode();
  const workingKind = options?.sms && !options?.mail ? 'phone' : 'email';
  const [kind, setKind] = useState(awaited?.purpose === 'recover' ? awaited.kind : workingKind);
  const form = useForm({ password: '' }, { password: readNewPassword });
  const [resetPassword] = useResetPassword();

  async function check(proof) {
    const values = form.read();
    if (!values) return UNFIT_PASSWORD;
    const { data, error } = await resetPassword({ ...proof, ...values });
    if (data) await onSignedIn(data);
    return error;
  }

  function goBack() {
    setAwaited(undefined);
    onBack();
  }

  return (
    <>
      <Text role="heading" aria-level={2} variant="section" align="center">
        Set a new password
      </Text>
      <ContactByCode
        key={kind}
        kind={kind}
        purpose="recover"
        initial={kind === 'email' ? email : ''}
        check={check}
      >
        {({ submit, busy }) => (
          <>
            <NewPasswordField onSubmitEditing={submit} {...form.field('password')} />
            <Button title="Save and sign in" busy={busy} onPress={submit} />
          </>
        )}
      </ContactByCode>
      <Button
        variant="link"
        title={kind === 'email' ? 'Use my verified number' : 'Use my email'}
        onPress={() => setKind(kind === 'email' ? 'phone' : 'email')}
      />
      <Button variant="neutral" title="Back to sign in" onPress={goBack} />
      <Text variant="meta" align="center">
        If no code can reach you, whoever runs Milk Orders can let you back in.
      </Text>
    </>
  );
}

import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { Field } from '@/components/forms/Field';
import { FieldError } from '@/components/forms/FieldError';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/base/Text';
import { showToast } from '@/components/feedback/toast';
import { useForm } from '@/hooks/useForm';
import { useUser } from '@/hooks/useUser';
import { useChangePassword } from '@/store/api/auth';
import { readNewPassword } from '@rules/text-fields';
import { NewPasswordField } from '../account/NewPasswordField';

export function ChangePasswordScreen({ navigation }) {
  const { hasPassword, signInPhone } = useUser();
  const form = useForm({ current: '', password: '' }, { password: readNewPassword });
  const [changePassword, { isLoading }] = useChangePassword();

  async function save() {
    const values = form.read();
    if (!values) return;
    const { error } = await changePassword({
      password: values.password,
      current: values.current || undefined,
    });
    if (error) {
      form.refuse(error, hasPassword ? error.field : 'password');
      return;
    }
    showToast({ text: 'Password saved' });
    navigation.goBack();
  }

  return (
    <Screen scroll back title="Password">
      <Card>
        {hasPassword && (
          <Field
            label="Current password"
            password
            autoComplete="current-password"
            hint={signInPhone ? 'Leave it empty if you have just signed in by SMS code.' : undefined}
            {...form.field('current')}
          />
        )}
        <NewPasswordField onSubmitEditing={save} {...form.field('password')} />
        <FieldError>{form.errors.form}</FieldError>
        <Button title="Save password" busy={isLoading} onPress={save} />
      </Card>
      <Text variant="meta">Your other phones will be signed out.</Text>
    </Screen>
  );
}

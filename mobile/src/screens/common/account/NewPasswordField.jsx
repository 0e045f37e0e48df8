import { Field } from '@/components/forms/Field';
import { LIMITS } from '@rules/limits';

export function NewPasswordField(props) {
  return (
    <Field
      label="New password"
      password
      autoComplete="new-password"
      hint={`At least ${LIMITS.passwordMin} characters`}
      {...props}
    />
  );
}

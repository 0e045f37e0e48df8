import { Field } from '@/components/forms/Field';

export function EmailField(props) {
  return (
    <Field
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

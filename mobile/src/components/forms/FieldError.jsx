import { Text } from '../base/Text';

export function FieldError({ children, ...rest }) {
  return children ? (
    <Text variant="meta" color="danger" role="alert" aria-live="polite" {...rest}>
      {children}
    </Text>
  ) : null;
}

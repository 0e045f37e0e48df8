import { useId, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { FieldBox } from './FieldBox';
import { IconButton } from '../buttons/IconButton';
import { Input } from './Input';
import { Text } from '../base/Text';
import { useFocus } from './useFocus';

/**
 * A text input with its label and message. Other props go to the TextInput.
 * @param {object} props
 * @param {string} props.label Needed even with `hideLabel`, for screen readers.
 * @param {string} [props.hint] Shows under the box until there is an `error`.
 * @param {string} [props.error]
 * @param {ReactNode} [props.prefix] Inside the box, before the text.
 * @param {boolean} [props.password] Hides the text, and adds a button to show it.
 */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  prefix,
  password,
  multiline,
  onFocus,
  onBlur,
  style,
  ...rest
}) {
  const [focused, focusHandlers] = useFocus({ onFocus, onBlur });
  const [revealed, setRevealed] = useState(false);
  const messageId = useId();
  return (
    <FieldBox
      label={hideLabel ? null : label}
      hint={hint}
      error={error}
      messageId={messageId}
      focused={focused}
      style={style}
    >
      {typeof prefix === 'string' ? <Text variant="cardTitle">{prefix}</Text> : prefix}
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? messageId : undefined}
        multiline={multiline}
        style={multiline && styles.multiline}
        {...(password && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
        {...focusHandlers}
        {...rest}
      />
      {password ? (
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={revealed ? 'Hide password' : 'Show password'}
          size={20}
          color="secondary"
          onPress={() => setRevealed(!revealed)}
          style={styles.reveal}
        />
      ) : null}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 72, maxHeight: 160, paddingVertical: space.md, textAlignVertical: 'top' },
  reveal: { marginRight: -space.md },
});

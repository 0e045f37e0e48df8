import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { FieldError } from './FieldError';
import { Text } from '../base/Text';

/** The label, box and message that every kind of field shares. */
export function FieldBox({ label, hint, error, messageId, focused, style, boxStyle, children }) {
  const accent = useAccent();
  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      <View
        style={[
          styles.box,
          boxStyle,
          focused && {
            borderColor: accent.color,
            boxShadow: `0 0 0 1px ${error ? colors.danger : accent.color}`,
          },
          error && styles.wrong,
        ]}
      >
        {children}
      </View>
      <FieldError id={messageId}>{error}</FieldError>
      {hint && !error ? (
        <Text variant="meta" id={messageId}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: size.control + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  wrong: { borderColor: colors.danger },
});

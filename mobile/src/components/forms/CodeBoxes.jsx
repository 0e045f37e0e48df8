import { StyleSheet, View } from 'react-native';
import { LIMITS } from '@rules/limits';
import { withAsciiDigits } from '@rules/text';
import { colors, radius, space } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { FieldError } from './FieldError';
import { Input } from './Input';
import { Text } from '../base/Text';
import { useFocus } from './useFocus';

const LENGTH = LIMITS.codeDigits;
const WHOLE_CODE = new RegExp(`\\b\\d{${LENGTH}}\\b`);

// A pasted message may hold other numbers beside the code.
function codeIn(text) {
  const plain = withAsciiDigits(text);
  return plain.match(WHOLE_CODE)?.[0] ?? plain.replace(/\D/g, '').slice(0, LENGTH);
}

/** One unseen input lies over the boxes, so that paste, autofill and screen readers meet a single field. */
export function CodeBoxes({ label = 'Code', value, onChange, onComplete, error, ...rest }) {
  const accent = useAccent();
  const [focused, focusHandlers] = useFocus();
  const cursor = focused ? Math.min(value.length, LENGTH - 1) : null;

  function type(text) {
    const code = codeIn(text);
    onChange(code);
    if (code.length === LENGTH && code !== value) onComplete?.(code);
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: LENGTH }, (_, place) => (
            <View
              key={place}
              style={[styles.box, error && styles.wrong, place === cursor && { borderColor: accent.color }]}
            >
              <Text variant="total" maxFontSizeMultiplier={1.5}>
                {value[place]}
              </Text>
            </View>
          ))}
        </View>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={type}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
          {...focusHandlers}
          {...rest}
        />
      </View>
      <FieldError>{error}</FieldError>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: colors.strongBorder,
    backgroundColor: colors.field,
  },
  wrong: { borderColor: colors.danger },
  // iOS sends no touches to a view that is fully transparent.
  input: { width: '100%', opacity: 0.02, color: 'transparent' },
});

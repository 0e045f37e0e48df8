import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, shadows, size, space, tones } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const filled = (color) => ({ ink: colors.onAccent, box: { backgroundColor: color, ...shadows.glow(color) } });
const outlined = (ink, borderColor = ink) => ({ ink, box: { backgroundColor: colors.card, borderColor } });

const LOOKS = {
  primary: filled,
  outline: outlined,
  neutral: () => outlined(colors.text, colors.strongBorder),
  danger: () => filled(colors.danger),
  dangerOutline: () => outlined(colors.danger),
  link: (ink) => ({ ink, box: styles.link }),
  dangerLink: () => ({ ink: colors.danger, box: styles.link }),
};

/**
 * @param {object} props
 * @param {string} props.title
 * @param {keyof LOOKS} [props.variant]
 * @param {string} [props.icon] An Ionicons name.
 * @param {string} [props.label] What a screen reader says, where `title` is not enough.
 * @param {boolean} [props.busy] Shows a spinner and ignores taps.
 * @param {boolean} [props.compact] Smaller, for use inside a card.
 */
export function Button({ title, variant = 'primary', icon, busy, disabled, compact, label, style, ...rest }) {
  const accent = useAccent();
  const look = LOOKS[variant](accent.color);
  const isLink = look.box === styles.link;
  const ink = disabled ? tones.neutral.color : look.ink;
  return (
    <Touchable
      label={label ?? title}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        disabled && !isLink ? styles.disabled : look.box,
        style,
      ]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} size={18} /> : null}
      {icon && !busy ? <Icon name={icon} size={18} color={ink} /> : null}
      <Text variant={isLink || compact ? 'strong' : 'button'} color={ink} align="center" style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  link: { minHeight: size.touch, paddingHorizontal: 0, borderWidth: 0 },
  disabled: { backgroundColor: colors.border },
  title: { flexShrink: 1 },
});

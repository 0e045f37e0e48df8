import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { Touchable } from '../base/Touchable';

/**
 * A white panel, and a button when it has `onPress`. `rows` suits ListRows and Dividers, `highlighted` gives it
 * the accent's border, and `dashed` marks something that is only proposed.
 */
export function Card({ rows, highlighted, dashed, onPress, style, ...rest }) {
  const accent = useAccent();
  const look = [
    styles.card,
    dashed ? styles.dashed : shadows.card,
    rows && styles.rows,
    highlighted && { borderColor: accent.color },
    style,
  ];
  return onPress ? <Touchable onPress={onPress} style={look} {...rest} /> : <View style={look} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  rows: { paddingVertical: space.xs, gap: 0 },
  dashed: {
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.button,
    borderStyle: 'dashed',
    borderColor: colors.strongBorder,
    backgroundColor: colors.field,
  },
});

import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { Touchable } from '../base/Touchable';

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

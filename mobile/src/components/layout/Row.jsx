import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';

/** Lays children side by side. `between` pushes them apart, and `wrap` allows more lines. */
export function Row({ gap = space.sm, between, wrap, style, ...rest }) {
  return (
    <View style={[styles.row, { gap }, between && styles.between, wrap && styles.wrap, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  between: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});

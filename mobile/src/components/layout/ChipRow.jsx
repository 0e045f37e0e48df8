import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';

/** One line of chips that scrolls sideways, out through the gutters. */
export function ChipRow({ children, style, ...rest }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.chips}
      {...rest}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  chips: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.gutter },
});

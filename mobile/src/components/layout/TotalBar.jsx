import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Text } from '../base/Text';

/** For a Screen's footer: the figure on the left, and the main button (`children`) on the right. */
export function TotalBar({ caption, total, title, detail, children }) {
  return (
    <View style={styles.bar}>
      <View style={styles.figures}>
        {caption ? <Text variant="meta">{caption}</Text> : null}
        {total ? (
          <Text variant="total" aria-live="polite">
            {total}
          </Text>
        ) : null}
        {title ? <Text variant="cardTitle">{title}</Text> : null}
        {detail ? <Text variant="meta">{detail}</Text> : null}
      </View>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.sm,
  },
  figures: { flexGrow: 1, flexShrink: 1 },
  action: { flexGrow: 2, flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { Card } from '../layout/Card';

export function Skeleton({ rows = 4, style }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={[styles.stack, style]}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <View style={[styles.bar, styles.title]} />
          <View style={styles.bar} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  bar: { width: '75%', height: 12, borderRadius: radius.control, backgroundColor: colors.divider },
  title: { width: '45%', height: 16, backgroundColor: colors.border },
});

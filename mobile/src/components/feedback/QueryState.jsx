import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { Card } from '../layout/Card';
import { ErrorState } from './ErrorState';

function Skeleton({ rows = 4, style }) {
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

/** Shows a query's data through `children`, even stale data after an error; else the error, or a skeleton. */
export function QueryState({ query, rows, inset, children }) {
  if (query.data !== undefined) return typeof children === 'function' ? children(query.data) : children;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton rows={rows} style={inset && styles.inset} />;
}

const styles = StyleSheet.create({
  inset: { padding: space.gutter },
  stack: { gap: space.md },
  bar: { width: '75%', height: 12, borderRadius: radius.control, backgroundColor: colors.divider },
  title: { width: '45%', height: 16, backgroundColor: colors.border },
});

import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** Shows a query's data through `children`, even stale data after an error; else the error, or a skeleton. */
export function QueryState({ query, rows, inset, children }) {
  if (query.data !== undefined) return typeof children === 'function' ? children(query.data) : children;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton rows={rows} style={inset && styles.inset} />;
}

const styles = StyleSheet.create({ inset: { padding: space.gutter } });

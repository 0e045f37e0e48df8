import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useAccent } from '../base/Accent';

/** Spins only for a pull, until `onRefresh` settles, and never for a refetch in the background. */
export function useRefreshControl(onRefresh) {
  const accent = useAccent();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await Promise.allSettled([onRefresh()].flat());
    setRefreshing(false);
  }

  return onRefresh ? (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      colors={[accent.color]}
      tintColor={accent.color}
    />
  ) : undefined;
}

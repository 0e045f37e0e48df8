import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOnOrderChange } from '@/store/api/orders';

const GATHER_MS = 2000;

/**
 * Calls `refetch` a little after orders change, and only while the screen is on show: a long list is many calls.
 * It waits `restMs` longer for one that is dearer still.
 */
export function useFollowOrders(refetch, restMs = 0) {
  const focused = useIsFocused();
  const [stale, setStale] = useState(false);
  useOnOrderChange(() => setStale(true));

  const catchUp = useEffectEvent(() => {
    setStale(false);
    refetch();
  });
  useEffect(() => {
    const timer = focused && stale ? setTimeout(catchUp, GATHER_MS + restMs) : undefined;
    return () => clearTimeout(timer);
  }, [focused, stale, restMs]);
}

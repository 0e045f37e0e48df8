import { useEffect, useEffectEvent } from 'react';
import { useFetchConnection } from '@/store/api/connections';

const isRequest = ({ status }) => status === 'pending' || status === 'rejected';

/**
 * The segment on show, kept in the route. It is chosen once on arrival, so that it never changes under a finger:
 * the one that holds the route's `connectionId`, or else the one with something to do.
 */
export function useSegment({ route, navigation }, summary) {
  const { segment, connectionId } = route.params ?? {};
  const fetchConnection = useFetchConnection();
  const choose = (chosen) => navigation.setParams({ segment: chosen, connectionId: undefined });
  const busiest = summary?.connected > 0 && summary.requests === 0 ? 'connected' : 'requests';
  const undecided = !segment && Boolean(summary);

  const decide = useEffectEvent(async () => {
    const { data } = connectionId ? await fetchConnection(connectionId) : {};
    if (!data) return busiest;
    return isRequest(data) ? 'requests' : 'connected';
  });
  const settleOn = useEffectEvent((fitting) => segment ?? choose(fitting));
  useEffect(() => {
    if (undecided) decide().then((fitting) => settleOn(fitting));
  }, [undecided, connectionId]);

  const followBadge = useEffectEvent(() => summary?.requests > 0 && choose('requests'));
  useEffect(() => navigation.getParent().addListener('tabPress', () => followBadge()), [navigation]);

  return [segment ?? busiest, choose];
}

import { useDispatch } from 'react-redux';
import { FloatingButton } from '@/components/buttons/FloatingButton';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { useOpen } from '@/hooks/useOpen';
import { useSupplies, useSupplyQueries } from '@/store/api/supplies';
import { refreshEverything } from '@/store/live/keepLive';
import { sendQueue } from '@/store/queue/sender';
import { DayList } from './DayList';
import { useReminders } from './useReminders';

/** Keeps cached all that ordering from this distributor needs, so that the form works without a signal. */
function KeepFresh({ supply }) {
  useSupplyQueries(supply);
  return null;
}

export function ShopOrdersScreen() {
  const dispatch = useDispatch();
  const open = useOpen();
  const query = useSupplies();
  const supplies = query.data;
  useReminders(supplies);

  function refresh() {
    dispatch(sendQueue());
    dispatch(refreshEverything());
    return query.refetch();
  }

  return (
    <Screen
      title="Orders"
      scroll
      onRefresh={refresh}
      floating={
        supplies?.some((supply) => supply.connected) ? (
          <FloatingButton title="New order" onPress={() => open('OrderForm')} />
        ) : null
      }
    >
      {supplies?.map((supply) => (
        <KeepFresh key={supply.uid} supply={supply} />
      ))}
      <QueryState query={query}>{(all) => <DayList supplies={all} />}</QueryState>
    </Screen>
  );
}

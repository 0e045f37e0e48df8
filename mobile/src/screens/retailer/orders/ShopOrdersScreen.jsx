import { useDispatch } from 'react-redux';
import { Button } from '@/components/buttons/Button';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { useOpen } from '@/hooks/useOpen';
import { PushOffer } from '@/screens/common/account/PushOffer';
import { VerifyOffer } from '@/screens/common/account/VerifyOffer';
import { WebAppOffers } from '@/screens/common/web-app/WebAppOffers';
import { usePartners, usePartnerQueries } from '@/store/partners';
import { refreshEverything } from '@/store/live/keepLive';
import { sendQueue } from '@/store/queue/sender';
import { DayList } from './DayList';
import { useReminders } from './useReminders';

/** Keeps cached all that ordering from this distributor needs, so that the form works without a signal. */
function KeepFresh({ partner }) {
  usePartnerQueries(partner);
  return null;
}

export function ShopOrdersScreen() {
  const dispatch = useDispatch();
  const open = useOpen();
  const query = usePartners();
  const partners = query.data;
  useReminders(partners);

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
      action={
        partners?.some((partner) => partner.connected) ? (
          <Button compact icon="add" title="New order" onPress={() => open('OrderForm')} />
        ) : null
      }
    >
      {partners?.map((partner) => (
        <KeepFresh key={partner.uid} partner={partner} />
      ))}
      <QueryState query={query}>{(all) => <DayList partners={all} />}</QueryState>
      <VerifyOffer />
      <WebAppOffers hasOrders={partners?.some((partner) => partner.orders.length > 0)} />
      <PushOffer />
    </Screen>
  );
}

import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { dateAfter, fromLocalTime } from '@rules/dates';
import { likelyPartner } from '@rules/usual-offer';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { useQueue } from '@/hooks/useQueue';
import { useServerNow } from '@/hooks/useServerNow';
import { useOrder } from '@/store/api/orders';
import { partnerFor, usePartners, usePartnerQueries } from '@/store/partners';
import { isUnsent } from '@/store/queue/entries';
import { NoDistributor } from '../connections/NoDistributor';
import { firstDraft } from './draft';
import { OrderForm } from './OrderForm';
import { isDraftUsable, keepDraft, originOf, useDraftReader } from './useSavedDrafts';

const NO_PARAMS = {};
const NONE = [];

/** Waits for the data that the first draft needs. Once shown, the form stays even if that data changes or fails. */
function FormLoader({ params, onStartAgain }) {
  const readDraft = useDraftReader();
  const all = usePartners();
  const [saved] = useState(() => {
    const draft = readDraft(params);
    return draft && (!all.data || isDraftUsable(draft, all.data)) ? draft : undefined;
  });
  const [first, setFirst] = useState(saved);
  const ownTomorrow = dateAfter(fromLocalTime(useServerNow()), 1);
  const orderId = first ? undefined : (params.editOrderId ?? params.fromOrderId);
  const order = useOrder(orderId, { skip: !orderId });
  const entry = useQueue().find((each) => each.id === params.entryKey && isUnsent(each));

  const partners = all.data ?? NONE;
  const source = entry?.order ?? order.data;
  const asked = partners.find(({ uid }) => uid === params.distributorUid);
  const partner = source ? partnerFor(partners, source) : (asked ?? likelyPartner(partners));
  const chosen = usePartnerQueries(first ? undefined : partner);

  if (first && all.data) {
    return (
      <OrderForm params={params} partners={partners} first={first} onStartAgain={saved && onStartAgain} />
    );
  }
  const awaited = [all, orderId && order, partner && chosen].find((query) => query && !query.data);
  if (!awaited && partner) setFirst(firstDraft(params, partner, { order: order.data, entry }, ownTomorrow));
  return (
    <Screen title={params.editOrderId ? 'Edit order' : 'New order'} back scroll>
      {awaited ? <QueryState query={awaited} rows={5} /> : <NoDistributor />}
    </Screen>
  );
}

export function OrderFormScreen({ route: { params = NO_PARAMS } }) {
  const dispatch = useDispatch();
  const [round, setRound] = useState(0);

  function startAgain() {
    dispatch(keepDraft(params));
    setRound(round + 1);
  }

  return <FormLoader key={`${round} ${originOf(params)}`} params={params} onStartAgain={startAgain} />;
}

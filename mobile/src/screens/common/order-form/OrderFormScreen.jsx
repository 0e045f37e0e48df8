import { useState } from 'react';
import { dateAfter, fromLocalTime } from '@rules/dates';
import { likelyPartner } from '@rules/planning/usual-offer';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { useQueue } from '@/hooks/useQueue';
import { useServerNow } from '@/hooks/useServerNow';
import { useOrder } from '@/store/api/orders';
import { partnerFor, usePartners, usePartnerQueries } from '@/store/partners';
import { isUnsent } from '@/store/queue/entries';
import { NoDistributor } from '../connections/NoDistributor';
import { firstDraft, newDraft } from './draft';
import { NoItems } from './NoItems';
import { OrderForm } from './OrderForm';
import { useDraftFinder } from './useSavedDrafts';

const NO_PARAMS = {};
const NONE = [];

/** Waits for the data that the first draft needs. Once shown, the form stays even if that data changes or fails. */
function FormLoader({ params }) {
  const findDraft = useDraftFinder();
  const all = usePartners();
  const [opened, setOpened] = useState(null);
  const [isStartedAgain, setStartedAgain] = useState(false);
  const ownTomorrow = dateAfter(fromLocalTime(useServerNow()), 1);
  const orderId = opened ? undefined : (params.editOrderId ?? params.fromOrderId);
  const order = useOrder(orderId, { skip: !orderId });
  const entry = useQueue().find((each) => each.id === params.entryKey && isUnsent(each));

  const partners = all.data ?? NONE;
  const source = entry?.order ?? order.data;
  const asked = partners.find(({ uid }) => uid === params.distributorUid);
  const partner = source ? partnerFor(partners, source) : (asked ?? likelyPartner(partners));
  const shown = opened ? partnerFor(partners, opened.draft.party) : partner;
  const chosen = usePartnerQueries(shown);

  /** Each partner has a draft of its own, so what was typed for the last one stays saved. */
  function switchTo(other, { date, slot, repeat }) {
    const saved = findDraft({ distributorUid: other.uid }, partners);
    setOpened({ draft: saved ?? newDraft(other, { date, slot, repeat }), wasSaved: Boolean(saved) });
  }

  function startAgain() {
    const { draft } = opened;
    setStartedAgain(true);
    const isOtherPartner = shown.uid !== partner?.uid && !draft.editOrderId;
    const { date, slot } = draft;
    setOpened(isOtherPartner ? { draft: newDraft(shown, { date, slot }) } : null);
  }

  if (opened && all.data) {
    return (
      <OrderForm
        key={opened.draft.id}
        partner={shown}
        partners={partners}
        first={opened.draft}
        onSwitch={switchTo}
        onStartAgain={opened.wasSaved ? startAgain : undefined}
        noItems={<NoItems partner={shown} query={chosen} />}
        goesBack={Boolean(params.editOrderId)}
      />
    );
  }
  const awaited = [all, orderId && order, partner && chosen].find((query) => query && !query.data);
  const saved = all.data && !isStartedAgain && findDraft(params, partners);
  if (saved) setOpened({ draft: saved, wasSaved: true });
  else if (!awaited && partner) {
    setOpened({ draft: firstDraft(params, partner, { order: order.data, entry }, ownTomorrow) });
  }
  return (
    <Screen title={params.editOrderId ? 'Edit order' : 'New order'} back scroll>
      {awaited ? <QueryState query={awaited} rows={5} /> : <NoDistributor />}
    </Screen>
  );
}

export function OrderFormScreen({ route: { params = NO_PARAMS } }) {
  return <FormLoader key={JSON.stringify(params)} params={params} />;
}

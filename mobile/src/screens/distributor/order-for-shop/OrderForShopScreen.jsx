import { useState } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { useOpen } from '@/hooks/useOpen';
import { useQueue } from '@/hooks/useQueue';
import { firstDraftFor } from '@/screens/common/order-form/forShop';
import { OrderForm } from '@/screens/common/order-form/OrderForm';
import { useDraftFinder } from '@/screens/common/order-form/useSavedDrafts';
import { useShop } from '@/store/shops';
import { ShopPicker } from './ShopPicker';

const NO_PARAMS = {};

function NothingOnSale() {
  const open = useOpen();
  const action = { label: 'Add item', icon: 'add', onPress: () => open('ItemForm') };
  return <EmptyState icon="cube-outline" title="You have no items on sale" action={action} />;
}

/** Waits for the data that the first draft needs. Once shown, the form stays even if that data changes or fails. */
function FormLoader({ params, party }) {
  const findDraft = useDraftFinder();
  const [opened, setOpened] = useState(null);
  const query = useShop(opened?.draft.party ?? party);
  const shop = query.data;

  if (opened && shop) {
    const startAgain = () => setOpened({ draft: firstDraftFor(shop, params) });
    return (
      <OrderForm
        key={opened.draft.id}
        partner={shop}
        first={opened.draft}
        onStartAgain={opened.wasSaved ? startAgain : undefined}
        noItems={<NothingOnSale />}
        goesBack
      />
    );
  }
  const saved = shop && findDraft(params, [shop]);
  const isGone = shop && !saved && !shop.name;
  if (shop && !isGone) setOpened({ draft: saved ?? firstDraftFor(shop, params), wasSaved: Boolean(saved) });
  return (
    <Screen title="Order for a shop" back scroll>
      {isGone ? (
        <EmptyState icon="storefront-outline" title="This shop is no longer in your book" />
      ) : (
        <QueryState query={{ ...query, data: undefined }} rows={5} />
      )}
    </Screen>
  );
}

/** The shop's own form, filled in by its distributor. With neither a `retailerUid` nor an `entryKey`, it asks which shop. */
export function OrderForShopScreen({ route: { params = NO_PARAMS } }) {
  const queue = useQueue();
  // Held, because the entry leaves the queue once it is sent.
  const [queued] = useState(() => queue.find(({ id }) => id === params.entryKey)?.order);
  const party = queued ?? (params.retailerUid && { retailerUid: params.retailerUid });
  return party ? (
    <FormLoader key={JSON.stringify(params)} params={params} party={party} />
  ) : (
    <ShopPicker date={params.date} slot={params.slot} />
  );
}

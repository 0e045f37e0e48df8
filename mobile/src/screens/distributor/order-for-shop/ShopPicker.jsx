import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { dateLabel } from '@rules/dates';
import { isSlotOpen } from '@rules/slots';
import { Text } from '@/components/base/Text';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { SearchField } from '@/components/forms/SearchField';
import { Card } from '@/components/layout/Card';
import { List } from '@/components/layout/List';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { useOpen } from '@/hooks/useOpen';
import { existingOrderFor } from '@/screens/common/order-form/draft';
import { likelySlotOf } from '@/screens/common/order-form/forShop';
import { adjustParams } from '@/screens/common/orders/adjustParams';
import { useKeepDayOrders } from '@/store/api/orders';
import { useOrderingDate, useShops } from '@/store/shops';
import { matchingShops } from './matchingShops';
import { usualSummary } from './shopWords';

const uidOf = (shop) => shop.uid;

function ShopChoice({ shop, date, asked }) {
  const navigation = useNavigation();
  const slot = likelySlotOf(shop, date, asked);
  const { order, entry } = existingOrderFor({ date, slot, entryIds: [] }, shop) ?? {};
  const pick = () =>
    order
      ? navigation.replace('AdjustOrder', adjustParams(order.id))
      : navigation.setParams({ retailerUid: shop.uid, date, slot });
  return (
    <Card rows>
      <ListRow
        title={shop.name}
        subtitle={order || entry ? null : usualSummary(shop, slot)}
        chevron
        onPress={pick}
      >
        {order ? (
          <Text variant="meta" color="success">
            Already ordered. Tap to adjust.
          </Text>
        ) : null}
        {entry ? <Text variant="meta">Waiting to sync. Tap to edit.</Text> : null}
      </ListRow>
    </Card>
  );
}

function NoneShown({ search }) {
  const open = useOpen();
  if (search)
    return <EmptyState icon="search" title="No shop matches" text="Try its name, area or number." />;
  const action = { label: 'Go to Retailers', onPress: () => open('RetailerList') };
  return <EmptyState icon="storefront-outline" title="No shops yet" action={action} />;
}

/** Asks which shop an order is for. `date` and `slot` are those that Orders was showing. */
export function ShopPicker({ date: shownDate, slot: shownSlot }) {
  const [search, setSearch] = useState('');
  const shops = useShops();
  const orderingDate = useOrderingDate();
  const calendar = shops.data?.[0]?.calendar;
  const isShownOpen = calendar && isSlotOpen(calendar, shownDate, shownSlot);
  const date = isShownOpen ? shownDate : orderingDate;
  useKeepDayOrders(date, { skip: !date });

  return (
    <Screen
      title="Order for a shop"
      back
      toolbar={
        <>
          <SearchField
            label="Search shops"
            placeholder="Name, area or number"
            value={search}
            onChangeText={setSearch}
          />
          {date ? <Text variant="meta">{`For ${dateLabel(date)}`}</Text> : null}
        </>
      }
    >
      <List
        key={search}
        data={matchingShops(shops.data ?? [], search)}
        keyExtractor={uidOf}
        renderItem={({ item }) => (
          <ShopChoice shop={item} date={date} asked={isShownOpen ? shownSlot : undefined} />
        )}
        empty={
          <QueryState query={shops}>
            <NoneShown search={search} />
          </QueryState>
        }
      />
    </Screen>
  );
}

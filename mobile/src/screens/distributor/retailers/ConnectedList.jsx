import { StyleSheet, View } from 'react-native';
import { ChipRow } from '@/components/layout/ChipRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FilterChip } from '@/components/forms/FilterChip';
import { List } from '@/components/layout/List';
import { QueryState } from '@/components/feedback/QueryState';
import { SearchField } from '@/components/forms/SearchField';
import { space } from '@/constants/theme';
import { useFollowOrders } from '@/hooks/useFollowOrders';
import { useUser } from '@/hooks/useUser';
import { useCalendar } from '@/store/api/calendar';
import { useConnectionPages, useConnections } from '@/store/api/connections';
import { useDayOrders } from '@/store/api/orders';
import { together } from '@/store/partners';
import { dateAfter } from '@rules/dates';
import { LIMITS } from '@rules/limits';
import { isCountedOrder } from '@rules/order-status';
import { matchingConnections } from '../order-for-shop/matchingConnections';
import { UnsentBanner } from '../order-for-shop/UnsentBanner';
import { RoundPicker } from '../rounds/RoundPicker';
import { NoShops } from './NoShops';
import { NotOrderedList } from './NotOrderedList';
import { ShopRow } from './ShopRow';
import { useNotOrdered } from './useNotOrdered';
import { NEXT_DATE } from './useShopFilters';

function NoneShown({ search }) {
  return search ? (
    <EmptyState icon="search" title="No shop matches" text="Try its name, area or number." />
  ) : (
    <NoShops title="No shops yet" />
  );
}

function Shops({ filters: { book, search }, tomorrow }) {
  const shops = useConnectionPages({ status: 'accepted', search, orderedFor: tomorrow });
  useFollowOrders(shops.refetch);
  return (
    <List
      data={shops.data ?? []}
      renderItem={({ item }) => <ShopRow connection={item} place={book.placeOf(item)} />}
      empty={
        <QueryState query={shops}>
          <NoneShown search={search} />
        </QueryState>
      }
      onRefresh={shops.refetch}
      onEndReached={shops.loadMore}
      loadingMore={shops.hasMore && !shops.error}
    />
  );
}

/** One round's shops in the order of their stops, or those on no round. */
function ShopsOnRound({ filters: { book, round, search }, tomorrow }) {
  const connections = useConnections('accepted');
  const orders = useDayOrders(tomorrow);
  const query = together([connections, orders], connections.data);
  const ordered = new Set(orders.data?.filter(isCountedOrder).map(({ retailerUid }) => retailerUid));
  const shops = matchingConnections(book.on(round, query.data ?? []), search)
    .sort(book.byStop)
    .map((shop) => ({ ...shop, hasOrdered: ordered.has(shop.retailerUid) }));
  return (
    <List
      data={shops}
      renderItem={({ item }) => <ShopRow connection={item} place={book.placeOf(item)} />}
      empty={
        <QueryState query={query}>
          {search ? (
            <NoneShown search={search} />
          ) : (
            <EmptyState icon="bus-outline" title="Every shop is on a round" />
          )}
        </QueryState>
      }
      onRefresh={query.refetch}
    />
  );
}

/** `filters` is what `useShopFilters` gives. `searchable` is false while there is no shop to search for. */
export function ConnectedList({ filters, searchable }) {
  const calendar = useCalendar(useUser().uid);
  const { typed, search, book, round, show } = filters;
  const onlyMissing = Boolean(filters.notOrderedFor);
  const notOrdered = useNotOrdered(filters);
  const AllShops = round ? ShopsOnRound : Shops;
  // So that the list scrolls back to the top for each new search or round.
  const listKey = `${round} ${search}`;

  return (
    <>
      {(searchable || typed !== '' || onlyMissing) && (
        <View style={styles.filters}>
          <SearchField
            label="Search shops"
            placeholder="Name, area or number"
            maxLength={LIMITS.businessName}
            value={typed}
            onChangeText={filters.setTyped}
          />
          <ChipRow>
            <FilterChip
              title="All"
              selected={!onlyMissing}
              onPress={() => show({ notOrderedFor: undefined })}
            />
            <FilterChip
              title={notOrdered.data ? `Not ordered ${notOrdered.data.length}` : 'Not ordered'}
              selected={onlyMissing}
              onPress={() => show({ notOrderedFor: filters.notOrderedFor ?? NEXT_DATE })}
            />
            <RoundPicker book={book} round={round} onChange={(value) => show({ round: value })} />
          </ChipRow>
          <UnsentBanner />
        </View>
      )}
      {onlyMissing ? (
        <NotOrderedList key={listKey} query={notOrdered} search={search} round={round} />
      ) : (
        <QueryState query={calendar} inset>
          {({ today }) => <AllShops key={listKey} filters={filters} tomorrow={dateAfter(today, 1)} />}
        </QueryState>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.xs, paddingHorizontal: space.gutter, paddingTop: space.sm },
});

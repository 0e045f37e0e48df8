import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '@/components/layout/ChipRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FilterChip } from '@/components/forms/FilterChip';
import { List } from '@/components/layout/List';
import { QueryState } from '@/components/feedback/QueryState';
import { SearchField } from '@/components/forms/SearchField';
import { space } from '@/constants/theme';
import { useFollowOrders } from '@/hooks/useFollowOrders';
import { useSettledText } from '@/hooks/useSettledText';
import { useUser } from '@/hooks/useUser';
import { useCalendar } from '@/store/api/calendar';
import { useConnectionPages } from '@/store/api/connections';
import { dateAfter } from '@rules/dates';
import { LIMITS } from '@rules/limits';
import { UnsentBanner } from '../order-for-shop/UnsentBanner';
import { NoShops } from './NoShops';
import { NotOrderedList } from './NotOrderedList';
import { ShopRow } from './ShopRow';
import { useNotOrdered } from './useNotOrdered';

function NoneShown({ search }) {
  return search ? (
    <EmptyState icon="search" title="No shop matches" text="Try its name, area or number." />
  ) : (
    <NoShops title="No shops yet" />
  );
}

function Shops({ search, tomorrow }) {
  const shops = useConnectionPages({ status: 'accepted', search, orderedFor: tomorrow });
  useFollowOrders(shops.refetch);
  return (
    <List
      data={shops.data ?? []}
      renderItem={({ item }) => <ShopRow connection={item} />}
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

/** `searchable` is false while there is no shop to search for. */
export function ConnectedList({ searchable }) {
  const calendar = useCalendar(useUser().uid);
  const [typed, setTyped] = useState('');
  const search = useSettledText(typed);
  const [onlyMissing, setOnlyMissing] = useState(false);
  const notOrdered = useNotOrdered();

  return (
    <>
      {(searchable || typed !== '' || onlyMissing) && (
        <View style={styles.filters}>
          <SearchField
            label="Search shops"
            placeholder="Name, area or number"
            maxLength={LIMITS.businessName}
            value={typed}
            onChangeText={setTyped}
          />
          <ChipRow>
            <FilterChip title="All" selected={!onlyMissing} onPress={() => setOnlyMissing(false)} />
            <FilterChip
              title={notOrdered.data ? `Not ordered ${notOrdered.data.length}` : 'Not ordered'}
              selected={onlyMissing}
              onPress={() => setOnlyMissing(true)}
            />
          </ChipRow>
          <UnsentBanner />
        </View>
      )}
      {/* Keyed, so that the list scrolls back to the top for each new search. */}
      {onlyMissing ? (
        <NotOrderedList key={search} query={notOrdered} search={search} />
      ) : (
        <QueryState query={calendar} inset>
          {({ today }) => <Shops key={search} search={search} tomorrow={dateAfter(today, 1)} />}
        </QueryState>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.xs, paddingHorizontal: space.gutter, paddingTop: space.sm },
});

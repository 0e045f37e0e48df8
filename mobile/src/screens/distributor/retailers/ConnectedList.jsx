import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '@/components/layout/ChipRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FilterChip } from '@/components/forms/FilterChip';
import { List } from '@/components/layout/List';
import { QueryState } from '@/components/feedback/QueryState';
import { SearchField } from '@/components/forms/SearchField';
import { space } from '@/constants/theme';
import { useSettledText } from '@/hooks/useSettledText';
import { useUser } from '@/hooks/useUser';
import { useCalendar } from '@/store/api/calendar';
import { useConnectionPages } from '@/store/api/connections';
import { dateAfter } from '@rules/dates';
import { LIMITS } from '@rules/limits';
import { NoShops } from './NoShops';
import { ShopRow } from './ShopRow';
import { useFollowOrders } from './useFollowOrders';

function NoneShown({ search, onlyMissing }) {
  if (search) {
    const among = onlyMissing
      ? 'Shops that have ordered for tomorrow are left out.'
      : 'Try its name, area or number.';
    return <EmptyState icon="search" title="No shop matches" text={among} />;
  }
  if (onlyMissing)
    return <EmptyState icon="checkmark-circle-outline" title="Every shop has ordered for tomorrow" />;
  return <NoShops title="No shops yet" />;
}

function Shops({ search, onlyMissing, tomorrow }) {
  const shops = useConnectionPages({
    status: 'accepted',
    search,
    [onlyMissing ? 'notOrderedFor' : 'orderedFor']: tomorrow,
  });
  useFollowOrders(shops.refetch);
  return (
    <List
      data={shops.data ?? []}
      renderItem={({ item }) => <ShopRow connection={item} />}
      empty={
        <QueryState query={shops}>
          <NoneShown search={search} onlyMissing={onlyMissing} />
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
              title="Not ordered for tomorrow"
              selected={onlyMissing}
              onPress={() => setOnlyMissing(true)}
            />
          </ChipRow>
        </View>
      )}
      <QueryState query={calendar} inset>
        {({ today }) => (
          // Keyed, so that the list scrolls back to the top for each new search or filter.
          <Shops
            key={`${onlyMissing} ${search}`}
            search={search}
            onlyMissing={onlyMissing}
            tomorrow={dateAfter(today, 1)}
          />
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.xs, paddingHorizontal: space.gutter, paddingTop: space.sm },
});

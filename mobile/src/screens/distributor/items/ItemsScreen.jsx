import { useState } from 'react';
import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/buttons/Button';
import { List } from '@/components/layout/List';
import { ListRow } from '@/components/layout/ListRow';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { MOST_WITHOUT_SEARCH, SearchField } from '@/components/forms/SearchField';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/base/Text';
import { useUser } from '@/hooks/useUser';
import { useOpen } from '@/hooks/useOpen';
import { money } from '@/services/deviceFormat';
import { useItems } from '@/store/api/items';
import { unitLabel } from '@rules/order-lines';
import { matchingNames } from '@rules/text';

export function ItemsScreen() {
  const open = useOpen();
  const { uid, currency } = useUser();
  const query = useItems(uid);
  const [search, setSearch] = useState('');
  const items = query.data ?? [];
  const found = matchingNames(items, search);
  const add = () => open('ItemForm');

  const empty =
    items.length > 0 ? (
      <EmptyState icon="search-outline" title="No item has that name" />
    ) : (
      <EmptyState
        icon="cube-outline"
        title="Add your first product"
        text="Your shops can order it as soon as it is saved."
        action={{ label: 'Add item', icon: 'add', onPress: add }}
      />
    );

  return (
    <Screen
      title="Items"
      toolbar={
        (items.length > MOST_WITHOUT_SEARCH || search !== '') && (
          <SearchField label="Search items" value={search} onChangeText={setSearch} />
        )
      }
      action={items.length > 0 && <Button compact icon="add" title="Add item" onPress={add} />}
    >
      <List
        data={[...found.filter((item) => item.active), ...found.filter((item) => !item.active)]}
        renderItem={({ item }) => (
          <ItemCard item={item} currency={currency} onPress={() => open('ItemForm', { itemId: item.id })} />
        )}
        empty={<QueryState query={query}>{empty}</QueryState>}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}

function ItemCard({ item, currency, onPress }) {
  const status = item.active ? 'active' : 'inactive';
  const price = `${money(item.price, currency)} / ${unitLabel(item.unit)}`;
  return (
    <Card rows onPress={onPress}>
      <ListRow title={item.name} right={<StatusChip status={status} />} chevron>
        <Text>{price}</Text>
        {item.description ? (
          <Text variant="meta" numberOfLines={1}>
            {item.description}
          </Text>
        ) : null}
      </ListRow>
    </Card>
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { QueryState } from '@/components/feedback/QueryState';
import { MOST_WITHOUT_SEARCH, SearchField } from '@/components/forms/SearchField';
import { ListRow } from '@/components/layout/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { size } from '@/constants/theme';
import { money } from '@/services/deviceFormat';
import { unitLabel } from '@rules/order-lines';
import { matchingNames } from '@rules/text';

// A sheet is not a virtualised list.
const MOST_LISTED = 30;

/** Offers the items of `query` that are on sale and not among `rows`. */
export function AddItem({ query, rows, currency, onAdd }) {
  const [choosing, setChoosing] = useState(false);
  const [search, setSearch] = useState('');
  const taken = new Set(rows.map((row) => row.itemId));
  const items = (query.data ?? []).filter((item) => item.active && !taken.has(item.id));
  const found = matchingNames(items, search);

  function close() {
    setChoosing(false);
    setSearch('');
  }

  function add(item) {
    close();
    onAdd(item);
  }

  if (query.data && items.length === 0) return null;
  return (
    <>
      <Button
        variant="link"
        icon="add"
        title="Add an item"
        onPress={() => setChoosing(true)}
        style={styles.opener}
      />
      <Sheet visible={choosing} title="Add an item" onClose={close}>
        <QueryState query={query} rows={3}>
          {items.length > MOST_WITHOUT_SEARCH ? (
            <SearchField label="Search items" value={search} onChangeText={setSearch} />
          ) : null}
          {found.slice(0, MOST_LISTED).map((item) => (
            <ListRow
              key={item.id}
              title={item.name}
              subtitle={`${money(item.price, currency)} / ${unitLabel(item.unit)}`}
              onPress={() => add(item)}
              style={styles.item}
            />
          ))}
          {found.length === 0 ? <Text color="secondary">No item has that name.</Text> : null}
          <Text variant="meta" style={styles.foot}>
            {found.length > MOST_LISTED
              ? 'Search to find the other items.'
              : 'An added item takes today’s price.'}
          </Text>
        </QueryState>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  opener: { alignSelf: 'flex-start' },
  item: { paddingVertical: 0 },
  // Save lies under the sheet's foot, so no item does.
  foot: { minHeight: size.control },
});

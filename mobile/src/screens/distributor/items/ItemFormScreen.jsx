import { useState } from 'react';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { useUser } from '@/hooks/useUser';
import { useItem, useItems } from '@/store/api/items';
import { ItemForm } from './ItemForm';

export function ItemFormScreen({ route }) {
  const itemId = route.params?.itemId;
  const { data: items } = useItems(useUser().uid);
  const query = useItem(itemId, { skip: !itemId });

  // The list's copy is live already. The last known one keeps the form open if the item goes meanwhile.
  const known = items?.find(({ id }) => id === itemId) ?? query.data;
  const [item, setItem] = useState(known);
  if (known && known !== item) setItem(known);

  return itemId && !item ? (
    <Screen title="Edit item" back scroll>
      <QueryState query={query} />
    </Screen>
  ) : (
    <ItemForm item={item && { ...item, standingOrders: query.data?.standingOrders }} />
  );
}

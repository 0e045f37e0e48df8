import { useState } from 'react';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { Avatar } from '@/components/display/Avatar';
import { QueryState } from '@/components/feedback/QueryState';
import { SearchField } from '@/components/forms/SearchField';
import { ListRow } from '@/components/layout/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { useSettledText } from '@/hooks/useSettledText';
import { areaAndContact } from '@/screens/common/connections/words';
import { useConnectionPages } from '@/store/api/connections';
import { LIMITS } from '@rules/limits';

function Choices({ listed, onPick }) {
  const [search, setSearch] = useState('');
  const query = useConnectionPages({ status: 'accepted', listed, search: useSettledText(search) });
  return (
    <>
      <SearchField
        label="Search shops"
        maxLength={LIMITS.businessName}
        value={search}
        onChangeText={setSearch}
      />
      <QueryState query={query} rows={3}>
        {query.data?.map((shop) => (
          <ListRow
            key={shop.id}
            left={<Avatar name={shop.retailerName} />}
            title={shop.retailerName}
            subtitle={areaAndContact(shop.retailerArea, shop.retailerPhone)}
            onPress={() => onPick(shop)}
          />
        ))}
        {query.data?.length === 0 && (
          <Text color="secondary">
            {listed
              ? 'No shop in your list matches.'
              : 'No account matches. One that is still waiting is under Requests.'}
          </Text>
        )}
        {query.hasMore && <Button variant="link" title="Show more" onPress={query.loadMore} />}
      </QueryState>
    </>
  );
}

/** A sheet for choosing one of the `listed` shops, or else one of those that have an account. */
export function ShopPicker({ title, visible, listed, onPick, onClose }) {
  function pick(shop) {
    onClose();
    onPick(shop);
  }
  return (
    <Sheet title={title} visible={visible} onClose={onClose}>
      <Choices listed={listed} onPick={pick} />
    </Sheet>
  );
}

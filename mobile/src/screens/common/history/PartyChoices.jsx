import { useState } from 'react';
import { Avatar } from '@/components/display/Avatar';
import { Button } from '@/components/buttons/Button';
import { ListRow } from '@/components/layout/ListRow';
import { QueryState } from '@/components/feedback/QueryState';
import { SearchField } from '@/components/forms/SearchField';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/base/Text';
import { useSettledText } from '@/hooks/useSettledText';
import { useConnectionPages } from '@/store/api/connections';
import { LIMITS } from '@rules/limits';

/** Everyone the account has had a connection with, ended and deleted ones too, to pick by name. */
export function PartyChoices({ party, onPick }) {
  const [search, setSearch] = useState('');
  const query = useConnectionPages({ search: useSettledText(search) });
  const connections = query.data ?? [];

  return (
    <>
      <SearchField
        label={`Search ${party.many}`}
        maxLength={LIMITS.businessName}
        value={search}
        onChangeText={setSearch}
      />
      <ListRow icon="people-outline" title={`All ${party.many}`} onPress={() => onPick(null)} />
      <QueryState query={query} rows={3}>
        {connections.map((connection) => {
          const [uid, name, area] = ['Uid', 'Name', 'Area'].map((field) => connection[party.role + field]);
          return (
            <ListRow
              key={connection.id}
              left={<Avatar name={name} />}
              title={name}
              subtitle={area}
              right={connection.status === 'accepted' ? null : <StatusChip status={connection.status} />}
              onPress={() => onPick({ uid, name })}
            />
          );
        })}
        {connections.length === 0 && search !== '' ? (
          <Text color="secondary">No match for that name.</Text>
        ) : null}
        {query.hasMore ? <Button variant="link" title="Show more" onPress={query.loadMore} /> : null}
      </QueryState>
    </>
  );
}

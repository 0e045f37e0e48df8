import { Text } from '@/components/base/Text';
import { IconButton } from '@/components/buttons/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { Card } from '@/components/layout/Card';
import { List } from '@/components/layout/List';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { useOpen } from '@/hooks/useOpen';
import { useConnections } from '@/store/api/connections';
import { together } from '@/store/partners';
import { countOf } from '@rules/text';
import { NO_ROUND } from './roundBook';
import { useRounds } from './useRounds';

const itself = (name) => name;

function leftOverSentence(count) {
  if (count === 0) return 'Every shop is on a round.';
  return count === 1 ? '1 shop is on no round.' : `${count} shops are on no round.`;
}

export function RoundsScreen() {
  const open = useOpen();
  const { book, query: stops } = useRounds();
  const shops = useConnections('accepted');
  const query = together([stops, shops], book.names);
  const names = query.data ?? [];
  const countOn = (round) => book.on(round, shops.data).length;

  const renderItem = ({ item: round }) => (
    <Card rows>
      <ListRow
        icon="bus-outline"
        title={round}
        subtitle={countOf(countOn(round), 'shop')}
        chevron
        onPress={() => open('Round', { round })}
      />
    </Card>
  );

  const empty =
    shops.data?.length > 0 ? (
      <EmptyState
        icon="bus-outline"
        title="No rounds yet"
        text="A round is the shops that one van serves, in the order of its stops. Shops never see it."
        action={{ label: 'New round', onPress: () => open('Round') }}
      />
    ) : (
      <EmptyState
        icon="bus-outline"
        title="No shops yet"
        text="Once you have shops, you can put them on rounds."
        action={{ label: 'Add shop', onPress: () => open('AddShop') }}
      />
    );

  // In the header, since the foot is where a round's Save has just been.
  const action = names.length > 0 && (
    <IconButton outlined icon="add" color="accent" label="New round" onPress={() => open('Round')} />
  );

  return (
    <Screen title="Rounds" back action={action}>
      <List
        data={names}
        keyExtractor={itself}
        renderItem={renderItem}
        footer={names.length > 0 && <Text variant="meta">{leftOverSentence(countOn(NO_ROUND))}</Text>}
        empty={<QueryState query={query}>{empty}</QueryState>}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { List } from '@/components/layout/List';
import { QueryState } from '@/components/feedback/QueryState';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { useServerNow } from '@/hooks/useServerNow';
import { useConnectionMove } from '@/screens/common/connections/useConnectionMove';
import { useConnectionPages, useConnections } from '@/store/api/connections';
import { NoShops } from './NoShops';
import { RequestCard } from './RequestCard';
import { REJECTED_HEADING, requestRows } from './requestRows';

const PENDING = { status: 'pending' };

/** The requests answered on this visit, by id, and the way to answer one. */
function useAnswers() {
  const [answered, setAnswered] = useState({});
  const [move] = useConnectionMove();
  useFocusEffect(useCallback(() => () => setAnswered({}), []));

  async function answer(request, status) {
    const { id, retailerPhone } = request;
    setAnswered((all) => ({ ...all, [id]: { ...request, sending: status } }));
    const moved = await move(request, status);
    // The phone is kept so that the card keeps its height.
    setAnswered(({ [id]: _sent, ...others }) =>
      moved ? { ...others, [id]: { ...moved, retailerPhone } } : others,
    );
  }

  return [answered, answer];
}

export function RequestList() {
  const pending = useConnectionPages(PENDING);
  const rejected = useConnections('rejected');
  const now = useServerNow();
  const [answered, answer] = useAnswers();
  const rows = requestRows({
    pending: pending.data ?? [],
    rejected: pending.data && !pending.hasMore ? (rejected.data ?? []) : [],
    answered,
    now,
  });

  return (
    <List
      data={rows}
      getItemType={(row) => (row === REJECTED_HEADING ? 'heading' : 'request')}
      renderItem={({ item }) =>
        item === REJECTED_HEADING ? (
          <SectionTitle title="Rejected" detail="Last 24 hours" />
        ) : (
          <RequestCard request={item} now={now} onAnswer={answer} />
        )
      }
      empty={
        <QueryState query={pending}>
          <NoShops title="No requests waiting" />
        </QueryState>
      }
      onRefresh={() => [pending.refetch(), rejected.refetch()]}
      onEndReached={pending.loadMore}
      loadingMore={pending.hasMore && !pending.error}
    />
  );
}

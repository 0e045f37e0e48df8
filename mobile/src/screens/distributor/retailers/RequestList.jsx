import { useState } from 'react';
import { List } from '@/components/layout/List';
import { QueryState } from '@/components/feedback/QueryState';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { useServerNow } from '@/hooks/useServerNow';
import { useConnectionPages, useConnections } from '@/store/api/connections';
import { ShopPicker } from '../listed-shops/ShopPicker';
import { asListed } from '../listed-shops/useJoining';
import { AcceptAll } from './AcceptAll';
import { NoShops } from './NoShops';
import { RequestCard } from './RequestCard';
import { REJECTED_HEADING, requestRows } from './requestRows';
import { useAnswers } from './useAnswers';

const PENDING = { status: 'pending' };
const ANY_LISTED = { status: 'accepted', listed: true, limit: 1 };

export function RequestList() {
  const pending = useConnectionPages(PENDING);
  const rejected = useConnections('rejected');
  const now = useServerNow();
  const { answered, answer, acceptAs } = useAnswers();
  const hasListedShops = useConnectionPages(ANY_LISTED).data?.length > 0;
  const [unmatched, setUnmatched] = useState(null);
  const rows = requestRows({
    pending: pending.data ?? [],
    rejected: pending.data && !pending.hasMore ? (rejected.data ?? []) : [],
    answered,
    now,
  });

  // Answered ones count, so that Accept all does not go and move the cards under a finger.
  const hasSeveral =
    new Set([...(pending.data ?? []).map(({ id }) => id), ...Object.keys(answered)]).size > 1;

  return (
    <>
      <List
        header={hasSeveral && <AcceptAll />}
        extraData={hasListedShops}
        data={rows}
        getItemType={(row) => (row === REJECTED_HEADING ? 'heading' : 'request')}
        renderItem={({ item }) =>
          item === REJECTED_HEADING ? (
            <SectionTitle title="Rejected" detail="Last 24 hours" />
          ) : (
            <RequestCard
              request={item}
              now={now}
              onAnswer={answer}
              onFindListed={hasListedShops ? setUnmatched : undefined}
            />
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
      <ShopPicker
        title={`Which shop is ${unmatched?.retailerName}?`}
        listed
        visible={Boolean(unmatched)}
        onPick={(shop) => acceptAs(unmatched, asListed(shop))}
        onClose={() => setUnmatched(null)}
      />
    </>
  );
}

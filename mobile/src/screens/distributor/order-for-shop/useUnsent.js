import { earliestToday } from '@rules/dates';
import { useQueue } from '@/hooks/useQueue';
import { useServerNow } from '@/hooks/useServerNow';
import { isOnItsWay, needsAttention } from '@/screens/common/queue/entryStates';
import { useShopFinder } from '@/store/shops';

/** The distributor's queue, as `{ entry, shop }`: the `problems` that need a look, and what is `waiting` to go. */
export function useUnsent() {
  const shopFor = useShopFinder();
  const earliest = earliestToday(useServerNow());
  const rows = useQueue().map((entry) => ({ entry, shop: shopFor(entry.order) }));
  const isProblem = ({ entry, shop }) => needsAttention(entry, shop.orders, shop.calendar?.today ?? earliest);
  return {
    problems: rows.filter(isProblem),
    waiting: rows.filter((row) => !isProblem(row) && isOnItsWay(row.entry, row.shop.orders)),
  };
}

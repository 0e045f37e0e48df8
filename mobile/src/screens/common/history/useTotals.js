import { useFollowOrders } from '@/hooks/useFollowOrders';
import { useUser } from '@/hooks/useUser';
import { useSummary } from '@/store/api/orders';
import { useStatement } from '@/store/api/statements';
import { ordersIn } from './statementWords';

const MOST_SHOPS_FOR_ALL_TIME = 200;
const ORDERS_PER_MS_OF_REST = 5;

/** The Statement for History's filters, as a query. A large dairy's whole past `isTooWide` to add up unasked. */
export function useTotals(filters) {
  const { data: summary } = useSummary(undefined, { skip: useUser().role !== 'distributor' });
  const isTooWide = summary?.connected > MOST_SHOPS_FOR_ALL_TIME && !filters.from && !filters.retailerUid;
  const query = useStatement(filters, { skip: isTooWide });
  const refetch = () => (isTooWide ? undefined : query.refetch());
  // The more there is to add up, the less often it is done.
  useFollowOrders(refetch, query.data ? ordersIn(query.data) / ORDERS_PER_MS_OF_REST : 0);
  return { ...query, refetch, isTooWide };
}

import { useFollowOrders } from '@/hooks/useFollowOrders';
import { useStatement } from '@/store/api/statements';
import { ordersIn } from './statementWords';

const ORDERS_PER_MS_OF_REST = 5;

/** The Statement for History's filters, as a query. The more there is to add up, the less often it is done. */
export function useTotals(filters) {
  const query = useStatement(filters);
  useFollowOrders(query.refetch, query.data ? ordersIn(query.data) / ORDERS_PER_MS_OF_REST : 0);
  return query;
}

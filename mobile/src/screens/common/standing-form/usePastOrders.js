import { useUser } from '@/hooks/useUser';
import { useRecentOrders } from '@/store/api/orders';

/** The pair's recent orders, or its upcoming ones until those are known. */
export function usePastOrders({ distributorUid }, inputs) {
  const { data } = useRecentOrders(distributorUid, { skip: useUser().role !== 'retailer' });
  return data ?? inputs.orders;
}

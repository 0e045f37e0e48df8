import { isCountedOrder } from '@rules/order-status';
import { useDayOrders } from '@/store/api/orders';
import { together } from '@/store/partners';
import { useOrderingDate, useShops } from '@/store/shops';

function hasOrdered({ orders, entries }, date) {
  const waiting = entries.filter(({ state }) => state === 'waiting').map(({ order }) => order);
  return [...orders.filter(isCountedOrder), ...waiting].some(({ deliveryDate }) => deliveryDate === date);
}

/** A query of the Shops with no order for the `date` now being ordered for. One that waits to sync counts. */
export function useNotOrdered() {
  const date = useOrderingDate();
  const shops = useShops();
  const orders = useDayOrders(date, { skip: !date });
  const missing = shops.data?.filter((shop) => !hasOrdered(shop, date));
  return { ...together(date ? [shops, orders] : [shops], missing), date };
}

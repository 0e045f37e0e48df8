import { showToast } from '@/components/feedback/toast';
import { useReason } from '@/screens/common/orders/useReason';
import { useFetchDayOrders, useMoveOrders } from '@/store/api/orders';
import { dateLabel } from '@rules/dates';
import { isOpenOrder } from '@rules/order-status';
import { countOf } from '@rules/text';

const REASONS = ['We are closed that day', 'Closed for a holiday', 'No supply that day'];
const ENDINGS = { pending: 'rejected', confirmed: 'cancelled' };

/** Gives `offer(date)`: to reject that date's pending orders and cancel its confirmed ones, if it has any. */
export function useClearDate() {
  const withReason = useReason();
  const [fetchDayOrders] = useFetchDayOrders();
  const [moveOrders] = useMoveOrders();

  async function endAll(orders, reason) {
    let left = 0;
    for (const [from, status] of Object.entries(ENDINGS)) {
      const { data, error } = await moveOrders({
        status,
        reason,
        orders: orders.filter((order) => order.status === from),
      });
      if (error) return { error };
      left += data.skipped.filter(({ code }) => code === 'stale').length;
    }
    return { data: { left } };
  }

  async function ask(date) {
    const { data, error } = await fetchDayOrders(date);
    if (error) return { error };
    const orders = data.filter(isOpenOrder);
    if (orders.length === 0) return null;
    return withReason({
      status: 'cancelled',
      count: orders.length,
      title: `${dateLabel(date)} has ${countOf(orders.length, 'open order')}`,
      message:
        'Give a reason to reject the pending orders and cancel the confirmed ones. The shops will see it.',
      reasons: REASONS,
      // This sheet comes up unasked, and ends a whole day's orders: no single tap may do that.
      verb: null,
      optional: false,
      keepLabel: 'Keep the orders',
      send: (reason) => endAll(orders, reason),
    });
  }

  return async (date) => {
    const { data, error } = (await ask(date)) ?? {};
    if (error) showToast({ kind: 'error', text: error.message });
    else if (data?.left) showToast({ kind: 'info', text: `Left alone: ${data.left} changed meanwhile` });
    else if (data) showToast({ text: 'The shops have been told' });
  };
}

import { showToast } from '@/components/feedback/toast';
import { untoldSentence } from '@/screens/common/orders/orderWords';
import { useReason } from '@/screens/common/orders/useReason';
import { useCloseDate } from '@/store/api/calendar';
import { useFetchDayOrders } from '@/store/api/orders';
import { dateLabel } from '@rules/dates';
import { isOpenOrder } from '@rules/order-status';
import { countOf } from '@rules/text';

const REASONS = ['We are closed that day', 'Closed for a holiday', 'No supply that day'];
const WHAT_HAPPENS = 'Give a reason to reject the pending orders and cancel the confirmed ones.';
const NOT_CHECKED = 'The date is closed, but its orders could not be loaded. They are unchanged.';

/** Gives `offer(date)`: to reject that date's pending orders and cancel its confirmed ones, if it has any. */
export function useClearDate() {
  const withReason = useReason();
  const [fetchDayOrders] = useFetchDayOrders();
  const [closeDate] = useCloseDate();

  async function ask(date) {
    const { data, error } = await fetchDayOrders(date);
    // The date is closed all the same, and its row goes on offering this.
    if (error) return { error: { message: NOT_CHECKED } };
    const orders = data.filter(isOpenOrder);
    if (orders.length === 0) return null;
    return withReason({
      status: 'cancelled',
      count: orders.length,
      title: `${dateLabel(date)} has ${countOf(orders.length, 'open order')}`,
      message: `${WHAT_HAPPENS} ${untoldSentence(orders) ?? 'The shops will see it.'}`,
      reasons: REASONS,
      // This sheet comes up unasked, and ends a whole day's orders: no single tap may do that.
      verb: null,
      optional: false,
      keepLabel: 'Keep the orders',
      send: (reason) => closeDate({ date, reason }),
    });
  }

  return async (date) => {
    const { data, error } = (await ask(date)) ?? {};
    if (error) showToast({ kind: 'error', text: error.message });
    else if (data) showToast({ text: 'Shops with the app have been told' });
  };
}

import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { DOUBLE_TAP_MS } from '@/store/api/intents';
import { useAdjustOrders } from '@/store/api/orders';
import { markAdjusted } from '@/store/seen';

/**
 * Gives `{ adjust, busy }`. `adjust({ reason, note, orders })` sends orders as `adjusted` leaves them, in one write,
 * and resolves to `{ data: { adjusted, skipped } }` or `{ error }`.
 */
export function useAdjust() {
  const dispatch = useDispatch();
  const [adjustOrders] = useAdjustOrders();
  const [busy, setBusy] = useState(false);

  async function adjust(adjustment) {
    setBusy(true);
    // The screen then closes, and Confirm may lie under its button. So it outstays a second tap.
    const secondTap = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    const outcome = await adjustOrders(adjustment);
    const done = new Set(outcome.data?.adjusted);
    dispatch(markAdjusted(adjustment.orders.filter(({ id }) => done.has(id))));
    await secondTap;
    setBusy(false);
    return outcome;
  }

  return { adjust, busy };
}

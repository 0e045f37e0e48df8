import { setLocalAlerts } from '@/services/localAlerts';
import { MINUTE_MS } from '@rules/dates';
import { slotLabel } from '@rules/slots';
import { selectClockOffset } from '../server/clock';
import { isUnsent, partnerOf } from './entries';
import { selectQueue } from './slice';

const WARN_BEFORE_CLOSING_MS = 45 * MINUTE_MS;
// Time for an order that was only just placed to go out.
const SOONEST_WARNING_MS = MINUTE_MS;

function warningOf({ id, uid, order, state, refusal }, clockOffset) {
  const now = Date.now();
  const closesAt = Date.parse(order.closesAt) - clockOffset;
  if (!(closesAt > now + SOONEST_WARNING_MS)) return [];

  const which = `${partnerOf({ order }).name}, ${slotLabel(order.deliveryDate, order.slot)}`;
  const advice = state === 'refused' ? refusal.message : 'Ordering closes soon. Find a signal, or call them.';
  return {
    id,
    at: Math.max(closesAt - WARN_BEFORE_CLOSING_MS, now + SOONEST_WARNING_MS),
    title: 'Your order has not been sent',
    body: `${which}. ${advice}`,
    data: { uid, target: { type: 'day', id: order.deliveryDate } },
  };
}

/** Has the phone warn of each unsent order before its slot closes. */
export const scheduleUnsentWarnings = () => (_dispatch, getState) => {
  const unsent = selectQueue(getState()).filter((entry) => entry.order && isUnsent(entry));
  const clockOffset = selectClockOffset(getState());
  return setLocalAlerts(
    'unsent',
    unsent.flatMap((entry) => warningOf(entry, clockOffset)),
  );
};

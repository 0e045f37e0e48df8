import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { momentLabel } from '@/services/deviceFormat';
import { rejectionEndsAt } from '@rules/connection-status';
import { formatPhone } from '@rules/contact';
import { MINUTE_MS } from '@rules/dates';
import { countOf } from '@rules/text';

export const unbrokenPhone = (phone) => formatPhone(phone).replaceAll(' ', '\u00a0');

/** "Baner · +91 98200 12345", with whichever of the two is known. `contact` is a phone or an email. */
export const areaAndContact = (area, contact) =>
  [area, contact?.startsWith('+') ? unbrokenPhone(contact) : contact].filter(Boolean).join(' · ');

export function waitingLabel({ requestedAt }, now) {
  if (now - Date.parse(requestedAt) < MINUTE_MS) return 'Asked just now';
  return `Waiting ${formatDistanceStrict(requestedAt, now, { roundingMethod: 'floor' })}`;
}

/** Rounded up, so that a shop which comes back at that minute is not refused. */
export const askAgainLabel = (connection, now) =>
  momentLabel(Math.ceil(rejectionEndsAt(connection) / MINUTE_MS) * MINUTE_MS, now);

export const undoUntilLabel = (connection, now) => momentLabel(rejectionEndsAt(connection), now);

/** What ending this connection does to its orders. */
export function endingEffects({ pendingOrders, runningStandingOrders, listed }) {
  const standingOrders = countOf(runningStandingOrders, 'standing order');
  const effects = [
    pendingOrders > 0 && `${countOf(pendingOrders, 'pending order')} will be cancelled.`,
    runningStandingOrders > 0 &&
      (listed ? `${standingOrders} will end.` : `${standingOrders} will be paused.`),
  ].filter(Boolean);
  if (effects.length > 0) return effects;
  return listed
    ? ['There is no pending order to cancel.']
    : ['There is no pending order to cancel and no standing order to pause.'];
}

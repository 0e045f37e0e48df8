import { HOUR_MS, dateAfter } from '@rules/dates';
import { isOpenOrder } from '@rules/order-status';
import { SLOTS, inDeliveryOrder, isSlotOpen } from '@rules/slots';

const earliestFirst = inDeliveryOrder((day) => day.date);

const isBeforeNoon = ({ now, days }) => Date.parse(days[0].endsAt) - Date.parse(now) > 12 * HOUR_MS;

/**
 * The `{ date, slot }` to open on: what must be confirmed soon, then delivered, then the next morning.
 * Until noon this morning's round comes first, since standing orders leave tomorrow pending from midnight on.
 */
export function slotNeedingAttention(openDays, calendar) {
  const { today } = calendar;
  const tomorrow = dateAfter(today, 1);
  const ahead = openDays.filter(({ date }) => date >= today).sort(earliestFirst);
  const nextMorning = { date: isSlotOpen(calendar, today, 'morning') ? today : tomorrow, slot: 'morning' };
  const isUrgent = ({ date, slot, pending }) =>
    (date <= tomorrow && pending > 0) || (date === today && slot === 'morning' && isBeforeNoon(calendar));
  return ahead.find(isUrgent) ?? ahead[0] ?? nextMorning;
}

/** The slot of a day's orders to show first: one with that status, or else with most left to do. */
export function slotToShow(orders, status) {
  const preferences = status
    ? [(order) => order.status === status]
    : [(order) => order.status === 'pending', isOpenOrder, () => true];
  for (const isPreferred of preferences) {
    const slot = SLOTS.find((name) => orders.some((order) => order.slot === name && isPreferred(order)));
    if (slot) return slot;
  }
  return SLOTS[0];
}

/** Slots of other dates that need the distributor: with pending orders, or past and still open. */
export const daysWaiting = (openDays, shownDate, today) =>
  openDays
    .filter(({ date, pending }) => date !== shownDate && (date < today || pending > 0))
    .map((day) => ({ ...day, earlier: day.date < today }))
    .sort(earliestFirst);

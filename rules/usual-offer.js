// What to offer a shop, and when to remind it. A `partner` is one distributor as that shop knows it: the
// ScheduleInputs, its `uid`, the `standingOrders`, and the `{ deliveryDate, slot }` of orders still `unsent`.
import { MINUTE_MS, dateAfter } from './dates.js';
import { wantedLines } from './order-changes.js';
import { isCountedOrder } from './order-status.js';
import { isToBeOrdered, isWithdrawn, repetitionsOn } from './schedule.js';
import { SLOTS, dayOf, isSlotOpen } from './slots.js';
import { compareText } from './sorting.js';
import { repriced } from './usual-lines.js';
import { usualOrder, usualSlots } from './usual.js';

// A shop that has stopped opening the app is not reminded for ever.
const DAYS_REMINDED = 4;

export const isFor = (date, slot) => (order) => order.deliveryDate === date && order.slot === slot;

/** Whether a standing order is still to fill that slot. */
export const awaitsRepetition = (partner, date, slot) =>
  repetitionsOn(partner, date).some((repetition) => repetition.slot === slot && isToBeOrdered(repetition));

// Needs no offer: the slot is ordered, or the shop skipped or cancelled it, or the distributor rejected it.
function isSettled(partner, date, slot) {
  const settles = (repetition) =>
    isToBeOrdered(repetition) || ['skipped', 'ordered'].includes(repetition.state);
  return (
    partner.unsent.some(isFor(date, slot)) ||
    partner.orders.filter(isFor(date, slot)).some((order) => !isWithdrawn(order)) ||
    repetitionsOn(partner, date).some((repetition) => repetition.slot === slot && settles(repetition))
  );
}

/**
 * The usual slots of those orders. Once a standing order has moved to the other slot, earlier orders in its
 * old slot no longer make that slot usual: offering it too would double the day's milk.
 */
function slotsNowUsual(partner, orders) {
  const slotsNow = new Map(partner.standingOrders.map(({ id, slot }) => [id, slot]));
  const left = partner.orders.filter(
    ({ standingOrderId, slot }) => (slotsNow.get(standingOrderId) ?? slot) !== slot,
  );
  const isOldHabit = (order) =>
    left.some((each) => each.slot === order.slot && each.deliveryDate >= order.deliveryDate);
  return usualSlots(orders.map((order) => (isOldHabit(order) ? { ...order, slot: '' } : order)));
}

/**
 * For each usual slot that is open and empty on that date, its usual order at today's prices:
 * `{ deliveryDate, slot, closesAt, fromOrderId, lines, dropped, total }`.
 */
export function offersOn(partner, date) {
  if (!partner.connected) return [];
  const earlier = partner.orders.filter((order) => order.deliveryDate < date);
  const usual = slotsNowUsual(partner, earlier);
  return SLOTS.filter((slot) => usual.includes(slot))
    .filter((slot) => isSlotOpen(partner.calendar, date, slot) && !isSettled(partner, date, slot))
    .map((slot) => {
      const usualOne = usualOrder(earlier, slot);
      const { closesAt } = dayOf(partner.calendar, date)[slot];
      return {
        deliveryDate: date,
        slot,
        closesAt,
        fromOrderId: usualOne.id,
        ...repriced(wantedLines(usualOne), partner.itemsById),
      };
    })
    .filter((offer) => offer.lines.length > 0);
}

export const tomorrowOf = ({ calendar }) => dateAfter(calendar.today, 1);

/** The slot on which a form for that date opens: a usual one, open and empty if there is such. */
export function likelySlot(partner, date) {
  const usual = slotsNowUsual(partner, partner.orders);
  const isOpen = (slot) => partner.connected && isSlotOpen(partner.calendar, date, slot);
  const open = (usual.length > 0 ? usual : SLOTS).filter(isOpen);
  const empty = usual.length > 0 ? open.find((slot) => !isSettled(partner, date, slot)) : undefined;
  return empty ?? open[0] ?? usual[0] ?? SLOTS[0];
}

/** The connected distributor whose usual order for tomorrow is missing, or else the one last ordered from by hand. */
export function likelyPartner(partners) {
  const isDue = (partner) => Boolean(partner.calendar) && offersOn(partner, tomorrowOf(partner)).length > 0;
  const lastDate = ({ orders }) =>
    orders
      .filter((order) => isCountedOrder(order) && !order.standingOrderId)
      .reduce((last, { deliveryDate }) => (deliveryDate > last ? deliveryDate : last), '');
  return partners
    .filter((partner) => partner.connected)
    .sort((a, b) => isDue(b) - isDue(a) || compareText(lastDate(b), lastDate(a)))[0];
}

/** The usual orders of the next days that are not placed yet, each with the instant `at` to remind of it. */
export const remindersFor = (partner, minutesBefore) =>
  partner.calendar.days
    .slice(0, DAYS_REMINDED)
    .flatMap(({ date }) => offersOn(partner, date))
    .map((offer) => ({ ...offer, at: Date.parse(offer.closesAt) - minutesBefore * MINUTE_MS }))
    .filter(({ at }) => at > Date.parse(partner.calendar.now));

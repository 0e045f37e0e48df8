// What to offer a shop, and when to remind it. A `supply` is all that the shop has with one distributor:
// `{ uid, connected, calendar, itemsById, orders, standingOrders, unsent }`, where `unsent` are the
// `{ deliveryDate, slot }` of orders still on the phone. It serves as the schedule rules' `facts` too.
import { MINUTE_MS, dateAfter } from './dates.js';
import { isCountedOrder } from './order-status.js';
import { isToBeOrdered, isWithdrawn, repetitionOn } from './schedule.js';
import { SLOTS, dayOf, isSlotOpen } from './slots.js';
import { compareText } from './sorting.js';
import { repriced } from './usual-lines.js';
import { lastOrder, usualSlots } from './usual.js';

// A shop that has stopped opening the app is not reminded for ever.
const DAYS_REMINDED = 4;

export const isFor = (date, slot) => (order) => order.deliveryDate === date && order.slot === slot;

/** What the shop's standing orders do on a date: repetitions, each with its `standingOrder`. */
export const repetitionsOn = (supply, date) =>
  supply.standingOrders.flatMap((standingOrder) => {
    const repetition = repetitionOn(standingOrder, date, supply);
    return repetition ? [{ ...repetition, standingOrder }] : [];
  });

/** Whether a standing order is still to fill that slot. */
export const awaitsRepetition = (supply, date, slot) =>
  repetitionsOn(supply, date).some((repetition) => repetition.slot === slot && isToBeOrdered(repetition));

// Skipping or cancelling a repetition is the shop's own "no", and a rejection is the distributor's.
function isSettled(supply, date, slot) {
  const settles = (repetition) =>
    isToBeOrdered(repetition) || ['skipped', 'ordered'].includes(repetition.state);
  return (
    supply.unsent.some(isFor(date, slot)) ||
    supply.orders.filter(isFor(date, slot)).some((order) => !isWithdrawn(order)) ||
    repetitionsOn(supply, date).some((repetition) => repetition.slot === slot && settles(repetition))
  );
}

/**
 * The usual slots of those orders. A slot that a standing order has left starts afresh, since an offer for it
 * would double the day's milk. The earlier days still count, but for neither slot.
 */
function slotsNowUsual(supply, orders) {
  const slotsNow = new Map(supply.standingOrders.map(({ id, slot }) => [id, slot]));
  const left = supply.orders.filter(
    ({ standingOrderId, slot }) => (slotsNow.get(standingOrderId) ?? slot) !== slot,
  );
  const isOldHabit = (order) =>
    left.some((each) => each.slot === order.slot && each.deliveryDate >= order.deliveryDate);
  return usualSlots(orders.map((order) => (isOldHabit(order) ? { ...order, slot: '' } : order)));
}

/**
 * For each usual slot that is open and empty on that date, its last order at today's prices:
 * `{ deliveryDate, slot, closesAt, fromOrderId, lines, dropped, total }`.
 */
export function offersOn(supply, date) {
  if (!supply.connected) return [];
  const earlier = supply.orders.filter((order) => order.deliveryDate < date);
  const usual = slotsNowUsual(supply, earlier);
  return SLOTS.filter((slot) => usual.includes(slot))
    .filter((slot) => isSlotOpen(supply.calendar, date, slot) && !isSettled(supply, date, slot))
    .map((slot) => {
      const last = lastOrder(earlier, slot);
      const { closesAt } = dayOf(supply.calendar, date)[slot];
      return {
        deliveryDate: date,
        slot,
        closesAt,
        fromOrderId: last.id,
        ...repriced(last.lines, supply.itemsById),
      };
    })
    .filter((offer) => offer.lines.length > 0);
}

export const tomorrowOf = ({ calendar }) => dateAfter(calendar.today, 1);

/** The slot on which a form for that date opens: a usual one, open and empty if there is such. */
export function likelySlot(supply, date) {
  const usual = slotsNowUsual(supply, supply.orders);
  const isOpen = (slot) => supply.connected && isSlotOpen(supply.calendar, date, slot);
  const open = (usual.length > 0 ? usual : SLOTS).filter(isOpen);
  const empty = usual.length > 0 ? open.find((slot) => !isSettled(supply, date, slot)) : undefined;
  return empty ?? open[0] ?? usual[0] ?? SLOTS[0];
}

/** The connected distributor whose usual order for tomorrow is missing, or else the one last ordered from by hand. */
export function likelySupply(supplies) {
  const isDue = (supply) => Boolean(supply.calendar) && offersOn(supply, tomorrowOf(supply)).length > 0;
  const lastDate = ({ orders }) =>
    orders
      .filter((order) => isCountedOrder(order) && !order.standingOrderId)
      .reduce((last, { deliveryDate }) => (deliveryDate > last ? deliveryDate : last), '');
  return supplies
    .filter((supply) => supply.connected)
    .sort((a, b) => isDue(b) - isDue(a) || compareText(lastDate(b), lastDate(a)))[0];
}

/** The usual orders of the next days that are not placed yet, each with the instant `at` to remind of it. */
export const remindersFor = (supply, minutesBefore) =>
  supply.calendar.days
    .slice(0, DAYS_REMINDED)
    .flatMap(({ date }) => offersOn(supply, date))
    .map((offer) => ({ ...offer, at: Date.parse(offer.closesAt) - minutesBefore * MINUTE_MS }))
    .filter(({ at }) => at > Date.parse(supply.calendar.now));

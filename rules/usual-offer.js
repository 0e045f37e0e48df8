// What to offer a shop, and when to remind it.
import { MINUTE_MS, dateAfter } from './dates.js';
import { isCountedOrder } from './order-status.js';
import { isToBeOrdered, isWithdrawn, repetitionOn } from './schedule.js';
import { SLOTS, dayOf, isSlotOpen } from './slots.js';
import { compareText } from './sorting.js';
import { repriced } from './usual-lines.js';
import { lastOrder, usualSlots } from './usual.js';

/**
 * A distributor as one shop knows it. It also serves as the schedule's ScheduleInputs.
 * @typedef {object} Supplier
 * @property {string} uid
 * @property {boolean} connected
 * @property {object} calendar
 * @property {Map<string, Item>} itemsById
 * @property {Order[]} orders The shop's orders with this distributor.
 * @property {StandingOrder[]} standingOrders
 * @property {{ deliveryDate: string, slot: string }[]} unsent Orders that are still on the phone.
 */

// A shop that has stopped opening the app is not reminded for ever.
const DAYS_REMINDED = 4;

export const isFor = (date, slot) => (order) => order.deliveryDate === date && order.slot === slot;

/** What the shop's standing orders do on a date: repetitions, each with its `standingOrder`. */
export const repetitionsOn = (supplier, date) =>
  supplier.standingOrders.flatMap((standingOrder) => {
    const repetition = repetitionOn(standingOrder, date, supplier);
    return repetition ? [{ ...repetition, standingOrder }] : [];
  });

/** Whether a standing order is still to fill that slot. */
export const awaitsRepetition = (supplier, date, slot) =>
  repetitionsOn(supplier, date).some((repetition) => repetition.slot === slot && isToBeOrdered(repetition));

// Needs no offer: the slot is ordered, or the shop skipped or cancelled it, or the distributor rejected it.
function isSettled(supplier, date, slot) {
  const settles = (repetition) =>
    isToBeOrdered(repetition) || ['skipped', 'ordered'].includes(repetition.state);
  return (
    supplier.unsent.some(isFor(date, slot)) ||
    supplier.orders.filter(isFor(date, slot)).some((order) => !isWithdrawn(order)) ||
    repetitionsOn(supplier, date).some((repetition) => repetition.slot === slot && settles(repetition))
  );
}

/**
 * The usual slots of those orders. Once a standing order has moved to the other slot, earlier orders in its
 * old slot no longer make that slot usual: offering it too would double the day's milk.
 */
function slotsNowUsual(supplier, orders) {
  const slotsNow = new Map(supplier.standingOrders.map(({ id, slot }) => [id, slot]));
  const left = supplier.orders.filter(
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
export function offersOn(supplier, date) {
  if (!supplier.connected) return [];
  const earlier = supplier.orders.filter((order) => order.deliveryDate < date);
  const usual = slotsNowUsual(supplier, earlier);
  return SLOTS.filter((slot) => usual.includes(slot))
    .filter((slot) => isSlotOpen(supplier.calendar, date, slot) && !isSettled(supplier, date, slot))
    .map((slot) => {
      const last = lastOrder(earlier, slot);
      const { closesAt } = dayOf(supplier.calendar, date)[slot];
      return {
        deliveryDate: date,
        slot,
        closesAt,
        fromOrderId: last.id,
        ...repriced(last.lines, supplier.itemsById),
      };
    })
    .filter((offer) => offer.lines.length > 0);
}

export const tomorrowOf = ({ calendar }) => dateAfter(calendar.today, 1);

/** The slot on which a form for that date opens: a usual one, open and empty if there is such. */
export function likelySlot(supplier, date) {
  const usual = slotsNowUsual(supplier, supplier.orders);
  const isOpen = (slot) => supplier.connected && isSlotOpen(supplier.calendar, date, slot);
  const open = (usual.length > 0 ? usual : SLOTS).filter(isOpen);
  const empty = usual.length > 0 ? open.find((slot) => !isSettled(supplier, date, slot)) : undefined;
  return empty ?? open[0] ?? usual[0] ?? SLOTS[0];
}

/** The connected distributor whose usual order for tomorrow is missing, or else the one last ordered from by hand. */
export function likelySupply(suppliers) {
  const isDue = (supplier) =>
    Boolean(supplier.calendar) && offersOn(supplier, tomorrowOf(supplier)).length > 0;
  const lastDate = ({ orders }) =>
    orders
      .filter((order) => isCountedOrder(order) && !order.standingOrderId)
      .reduce((last, { deliveryDate }) => (deliveryDate > last ? deliveryDate : last), '');
  return suppliers
    .filter((supplier) => supplier.connected)
    .sort((a, b) => isDue(b) - isDue(a) || compareText(lastDate(b), lastDate(a)))[0];
}

/** The usual orders of the next days that are not placed yet, each with the instant `at` to remind of it. */
export const remindersFor = (supplier, minutesBefore) =>
  supplier.calendar.days
    .slice(0, DAYS_REMINDED)
    .flatMap(({ date }) => offersOn(supplier, date))
    .map((offer) => ({ ...offer, at: Date.parse(offer.closesAt) - minutesBefore * MINUTE_MS }))
    .filter(({ at }) => at > Date.parse(supplier.calendar.now));

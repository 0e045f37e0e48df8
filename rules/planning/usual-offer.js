// What to offer a shop. A `partner` is one distributor as that shop knows it: the
// ScheduleInputs, its `uid`, the `standingOrders`, and the `{ deliveryDate, slot }` of orders still `unsent`.
import { dateAfter } from '../dates.js';
import { wantedLines } from '../order-changes.js';
import { isCountedOrder } from '../order-status.js';
import {
  deliveriesOn,
  holidayOn,
  isPausedOn,
  isReopened,
  isToBeOrdered,
  isWithdrawn,
  repetitionsOn,
} from './schedule.js';
import { SLOTS, dayOf, inDeliveryOrder, isSlotOpen, offeredSlots, otherSlot } from '../slots.js';
import { compareText } from '../sorting.js';
import { repriced } from '../usual-lines.js';
import { usualOrder, usualSlots } from '../usual.js';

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
  // One that has been deleted is known by the last order that it made.
  const made = partner.orders
    .filter((order) => order.standingOrderId && order.endCause !== 'moved')
    .sort(inDeliveryOrder((order) => order.deliveryDate));
  const slotsNow = new Map([
    ...made.map(({ standingOrderId, slot }) => [standingOrderId, slot]),
    ...partner.standingOrders.map(({ id, slot }) => [id, slot]),
  ]);
  const left = partner.orders.filter(
    ({ standingOrderId, slot }) => (slotsNow.get(standingOrderId) ?? slot) !== slot,
  );
  const isOldHabit = (order) =>
    left.some((each) => each.slot === order.slot && each.deliveryDate >= order.deliveryDate);
  return usualSlots(orders.map((order) => (isOldHabit(order) ? { ...order, slot: '' } : order)));
}

/** A pause stops the offer in its slot, and in the other too until the shop has ordered there since. */
const isPausedFor = (partner, date, usualOne) =>
  partner.standingOrders.some(
    (standingOrder) =>
      isPausedOn(standingOrder, date) &&
      (standingOrder.slot === usualOne.slot || usualOne.deliveryDate <= standingOrder.lastGeneratedDate),
  );

/** Whether that slot's milk comes in the other one: an order has left it, or a standing order used to fill it. */
function hasMovedAway(partner, date, usualOne) {
  const { slot } = usualOne;
  const isInOther = (each) => each.slot === otherSlot(slot);
  const comesInOther =
    deliveriesOn(partner, date).some(isInOther) || partner.unsent.some(isFor(date, otherSlot(slot)));
  const left = partner.orders.filter(isFor(date, slot)).filter(isWithdrawn);
  if (left.some(({ endCause }) => endCause === 'moved')) return true;
  return comesInOther && (Boolean(usualOne.standingOrderId) || left.length > 0);
}

function usualOffer(partner, date, slot, earlier) {
  const usualOne = usualOrder(earlier, slot);
  const isUnwanted =
    isSettled(partner, date, slot) ||
    isPausedFor(partner, date, usualOne) ||
    hasMovedAway(partner, date, usualOne);
  return isUnwanted
    ? null
    : { fromOrderId: usualOne.id, ...repriced(wantedLines(usualOne), partner.itemsById) };
}

/** What was to come in a slot that had been stopped, and can be had again. */
function reopenedOffer(partner, date, slot) {
  if (partner.unsent.some(isFor(date, slot))) return null;
  // Like any offer, it comes back after Undo.
  const orders = partner.orders.filter(isFor(date, slot)).filter((order) => !isWithdrawn(order));
  const ended = orders.find((order) => isReopened(order, { ...partner, orders }));
  if (ended)
    return { reopened: true, fromOrderId: ended.id, ...repriced(wantedLines(ended), partner.itemsById) };
  const repetition = repetitionsOn(partner, date).find(
    (each) => each.slot === slot && each.state === 'reopened',
  );
  if (!repetition) return null;
  const { lines, dropped, total } = repetition;
  return { reopened: true, fromOrderId: null, lines, dropped, total };
}

/**
 * For each usual slot that is open and empty on that date, its usual order at today's prices:
 * `{ deliveryDate, slot, closesAt, fromOrderId, lines, dropped, total }`. One that is `reopened` is what had been
 * stopped there instead, and has no `fromOrderId` if that was never ordered.
 */
export function offersOn(partner, date) {
  const { calendar } = partner;
  if (!partner.connected || holidayOn(partner.holidays, date)) return [];
  const earlier = partner.orders.filter((order) => order.deliveryDate < date);
  const usual = slotsNowUsual(partner, earlier);
  return SLOTS.filter((slot) => isSlotOpen(calendar, date, slot)).flatMap((slot) => {
    const offer =
      reopenedOffer(partner, date, slot) ??
      (usual.includes(slot) && usualOffer(partner, date, slot, earlier));
    const { closesAt } = dayOf(calendar, date)[slot];
    return offer && offer.lines.length > 0 ? [{ deliveryDate: date, slot, closesAt, ...offer }] : [];
  });
}

export const tomorrowOf = ({ calendar }) => dateAfter(calendar.today, 1);

/** The slot on which a form for that date opens: a usual one, open and empty if there is such. */
export function likelySlot(partner, date) {
  const offered = partner.calendar ? offeredSlots(partner.calendar) : SLOTS;
  const usual = slotsNowUsual(partner, partner.orders).filter((slot) => offered.includes(slot));
  const isOpen = (slot) => partner.connected && isSlotOpen(partner.calendar, date, slot);
  const open = (usual.length > 0 ? usual : SLOTS).filter(isOpen);
  const empty = usual.length > 0 ? open.find((slot) => !isSettled(partner, date, slot)) : undefined;
  return empty ?? open[0] ?? usual[0] ?? offered[0];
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

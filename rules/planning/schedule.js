// What a standing order does on a date. The job, the preview and the dashboard all ask here.
import { DAY_MS, dateAfter, datesFrom, weekdayOf } from '../dates.js';
import { LIMITS } from '../limits.js';
import { isListedShop } from '../listed-shops.js';
import { priceLines } from '../order-lines.js';
import { isCountedOrder } from '../order-status.js';
import { dayOf, isOffered, isSlotOpen } from '../slots.js';
import { repriced } from '../usual-lines.js';

/**
 * @typedef {object} StandingOrder
 * @property {string} id
 * @property {string} retailerUid
 * @property {string} distributorUid
 * @property {number[]} weekdays 0 is Sunday.
 * @property {'morning' | 'evening'} slot
 * @property {RequestedLine[]} lines Without prices: each order takes those of the day it is made.
 * @property {{ weekdays: number[], lines: RequestedLine[] }[]} weekdayLines Other lines for chosen weekdays.
 * @property {boolean} paused
 * @property {?string} resumeOn The first date after a pause that ends by itself.
 * @property {string[]} skipDates
 * @property {{ date: string, lines: RequestedLine[] }[]} overrides Other lines for single dates.
 * @property {string} startsOn No earlier date is ordered.
 * @property {string} decidedThrough The job has dealt with every date up to this one.
 * @property {{ date: string, state: string, dropped: object[] }[]} outcomes Decided dates that fell short.
 * @property {?string} lastGeneratedDate
 * @property {?string} [dueAt] On the server: when the job next looks at it. Null while paused without an end.
 * @property {string} createdAt
 */

/**
 * What decides a standing order's repetitions, besides the standing order itself.
 * @typedef {object} ScheduleInputs
 * @property {object} calendar The distributor's.
 * @property {Map<string, Item>} itemsById
 * @property {Order[]} orders The shop's orders with that distributor.
 * @property {boolean} connected
 * @property {Holiday[]} [holidays] The shop's.
 * @property {StandingOrder[]} [standingOrders] All that the shop has with that distributor.
 * @property {object[]} [waiting] On a phone: the orders and edits that its queue is still to send.
 */

/** @typedef {{ id: string, retailerUid: string, from: string, to: string }} Holiday Both dates are included. */

const DAYS_SEARCHED_PAST_CALENDAR = 62;

/** The uid of whoever keeps a pair's standing orders: the shop, or the distributor of a listed one. */
export const keeperOf = ({ retailerUid, distributorUid }) =>
  isListedShop(retailerUid) ? distributorUid : retailerUid;

export const isPausedOn = ({ paused, resumeOn }, date) => paused && (!resumeOn || date < resumeOn);

export const isOnSchedule = ({ weekdays, startsOn }, date) =>
  date >= startsOn && weekdays.includes(weekdayOf(date));

export const holidayOn = (holidays, date) => holidays?.find(({ from, to }) => from <= date && date <= to);

/** The shop's own reason to want nothing on a date, as part of a repetition, or null. */
function heldBackOn(standingOrder, date, holidays) {
  const holiday = holidayOn(holidays, date);
  if (holiday) return { state: 'holiday', holiday };
  if (isPausedOn(standingOrder, date)) return { state: 'paused' };
  return standingOrder.skipDates.includes(date) ? { state: 'skipped' } : null;
}

export const isWantedOn = (standingOrder, date, holidays) =>
  isOnSchedule(standingOrder, date) && !heldBackOn(standingOrder, date, holidays);

/** Whether this order fills a slot that the standing order would otherwise fill. */
export const takesPlaceOf = (order, standingOrder, holidays) =>
  order.distributorUid === standingOrder.distributorUid &&
  order.slot === standingOrder.slot &&
  isWantedOn(standingOrder, order.deliveryDate, holidays);

/** Ended only to follow something else, such as a skip, or as a mistake. It does not keep its slot from being filled. */
export const isReleased = ({ endCause }) => Boolean(endCause) && endCause !== 'closed';

/** Whether closing its date ended this order, and its slot is now open and still wanted, with no order since. */
export function isReopened(order, { calendar, orders, holidays, standingOrders = [] }) {
  const { deliveryDate: date, slot } = order;
  if (order.endCause !== 'closed' || !isSlotOpen(calendar, date, slot)) return false;
  const own = standingOrders.find(({ id }) => id === order.standingOrderId);
  const isWanted = own ? isWantedOn(own, date, holidays) : !holidayOn(holidays, date);
  const isLater = (other) => other.deliveryDate === date && other.slot === slot && other.id > order.id;
  return isWanted && !orders.some(isLater);
}

export const overrideOn = ({ overrides }, date) => overrides.find((override) => override.date === date);

// Phones may still hold standing orders from before this field.
export const weekdayLinesOf = ({ weekdayLines }) => weekdayLines ?? [];

/** The lines of that date's weekday. */
export function usualOn(standingOrder, date) {
  const weekday = weekdayOf(date);
  const own = weekdayLinesOf(standingOrder).find(({ weekdays }) => weekdays.includes(weekday));
  return (own ?? standingOrder).lines;
}

/** That day's own lines, or else its weekday's. */
export const wantedOn = (standingOrder, date) =>
  overrideOn(standingOrder, date)?.lines ?? usualOn(standingOrder, date);

/** The usual lines, and those of each weekday and changed day. */
export const everyLineOf = (standingOrder) =>
  [standingOrder, ...weekdayLinesOf(standingOrder), ...standingOrder.overrides].flatMap(({ lines }) => lines);

/** Those of the lines that are not on sale, each with its `name` and `why`: "inactive" or "unit". */
export const unavailableAmong = (lines, itemsById) =>
  repriced(lines, itemsById).dropped.map(({ itemId, quantity, unit, name, why }) => ({
    itemId,
    quantity,
    unit,
    why,
    name: itemsById.get(itemId)?.name ?? name,
  }));

/** The day's wanted lines at today's prices, and the `dropped` ones (see `unavailableAmong`). */
export function pricedOn(standingOrder, date, itemsById) {
  const { lines, unavailable, total } = priceLines(wantedOn(standingOrder, date), itemsById);
  return { lines, total, dropped: unavailableAmong(unavailable, itemsById) };
}

function madeOrder(order, outcome, itemsById) {
  const { lines = [], total } = order;
  const isStillMissing = ({ itemId }) => !lines.some((line) => line.itemId === itemId);
  const asItIsNow = (line) =>
    line.why === 'inactive' && itemsById.get(line.itemId)?.active ? { ...line, why: 'back' } : line;
  const dropped = outcome?.dropped.filter(isStillMissing).map(asItIsNow) ?? [];
  return { state: 'ordered', order, lines, total, dropped };
}

/** What comes of a date that the shop wants, and that has no order, if it is decided now. */
function decideNow(standingOrder, date, { calendar, itemsById }, outcome) {
  const { slot } = standingOrder;
  if (!isOffered(calendar, slot)) return { state: 'not_offered' };
  if (calendar.closedDates.includes(date)) return { state: 'closed' };

  const priced = pricedOn(standingOrder, date, itemsById);
  const isTooLate = date < calendar.today || dayOf(calendar, date)?.[slot]?.open === false;
  if (priced.lines.length === 0 && (!isTooLate || outcome?.state === 'unavailable')) {
    return { state: 'unavailable', dropped: priced.dropped };
  }
  if (isTooLate) return { state: 'missed' };
  return { state: overrideOn(standingOrder, date) ? 'changed' : 'scheduled', ...priced };
}

function decide(standingOrder, date, inputs) {
  const isOwn = (order) => order.standingOrderId === standingOrder.id;
  const inTheWay = inputs.orders.filter(
    (order) =>
      order.deliveryDate === date &&
      (order.slot === standingOrder.slot || isOwn(order)) &&
      !isReleased(order),
  );
  const outcome = standingOrder.outcomes.find((decided) => decided.date === date);
  const takenBy = (order) =>
    isOwn(order) ? madeOrder(order, outcome, inputs.itemsById) : { state: 'replaced', order };

  // An order already made is still shown after its weekday or slot is taken off the standing order.
  const counted = inTheWay.filter(isCountedOrder);
  if (counted.some(isOwn)) return takenBy(counted.find(isOwn));
  if (!isOnSchedule(standingOrder, date)) return null;
  if (counted.length > 0) return takenBy(counted[0]);

  if (!inputs.connected) return { state: 'disconnected' };
  const heldBack = heldBackOn(standingOrder, date, inputs.holidays);
  if (heldBack) return heldBack;
  if (inTheWay.length > 0) return takenBy(inTheWay.reduce((a, b) => (a.id > b.id ? a : b)));

  const wasStopped = outcome !== undefined && outcome.state !== 'ordered';
  if (!wasStopped && date <= standingOrder.decidedThrough) return null;
  const decision = decideNow(standingOrder, date, inputs, outcome);
  // A shop that was told "nothing is coming" may have bought elsewhere, so that date waits to be asked for.
  return wasStopped && isToBeOrdered(decision) ? { ...decision, state: 'reopened' } : decision;
}

/**
 * The standing order's repetition on a date, or null when it has none:
 * `{ date, slot, state, lines, total, dropped, order }`.
 *
 * `inputs` are ScheduleInputs. The state is one of:
 * - still to be ordered: scheduled, changed;
 * - with an `order`, in any status: ordered (its own), replaced (another took the slot);
 * - stopped by the shop: skipped, paused, holiday (with that `holiday`);
 * - stopped otherwise: closed, not_offered, missed, unavailable, disconnected;
 * - reopened: it was stopped and its `lines` can be had again, but nothing comes unless the shop asks.
 */
export function repetitionOn(standingOrder, date, inputs) {
  const decision = decide(standingOrder, date, inputs);
  if (!decision) return null;
  const slot = decision.order?.slot ?? standingOrder.slot;
  return { date, slot, lines: [], total: 0, dropped: [], order: null, ...decision };
}

/** As `repetitionOn`, as if the job had not yet dealt with that date. */
export const repetitionAfresh = (standingOrder, date, inputs) =>
  repetitionOn({ ...standingOrder, decidedThrough: '' }, date, inputs);

/** What all of `inputs.standingOrders` do on a date: repetitions, each with its `standingOrder`. */
export const repetitionsOn = (inputs, date) =>
  (inputs.standingOrders ?? []).flatMap((standingOrder) => {
    const repetition = repetitionOn(standingOrder, date, inputs);
    return repetition ? [{ ...repetition, standingOrder }] : [];
  });

export const isToBeOrdered = ({ state }) => state === 'scheduled' || state === 'changed';

export const bringsMilk = (repetition) =>
  repetition.order ? isCountedOrder(repetition.order) : isToBeOrdered(repetition);

/** The repetitions of today and the 14 days after it. */
export const repetitionsAhead = (standingOrder, inputs) =>
  inputs.calendar.days.map(({ date }) => repetitionOn(standingOrder, date, inputs)).filter(Boolean);

/**
 * All that the shop gets from that distributor on a date, as `{ date, slot, order, standingOrder }`: each order,
 * each standing order that is still to make one, and each new order that is `waiting` for an empty slot.
 */
export function deliveriesOn(inputs, date) {
  const ofOrders = (orders) =>
    orders
      .filter((order) => order.deliveryDate === date)
      .map((order) => ({ date, slot: order.slot, order, standingOrder: null }));
  const known = [
    ...ofOrders(inputs.orders).filter(({ order }) => isCountedOrder(order)),
    ...repetitionsOn(inputs, date).filter(isToBeOrdered),
  ];
  const isExtra = ({ order, slot }) => !order.id && !known.some((each) => each.slot === slot);
  return [...known, ...ofOrders(inputs.waiting ?? []).filter(isExtra)];
}

/** The `deliveriesOn` today and the next 14 days that are still to arrive. */
export const deliveriesAhead = (inputs) =>
  inputs.calendar.days
    .flatMap(({ date }) => deliveriesOn(inputs, date))
    .filter(({ order }) => order?.status !== 'delivered');

/** The date of the next delivery that is still to arrive, or null when none is in sight. */
export function nextDelivery(standingOrder, inputs) {
  const arrivesOn = (date) => {
    const repetition = repetitionOn(standingOrder, date, inputs);
    return repetition && bringsMilk(repetition) && repetition.order?.status !== 'delivered';
  };
  const soon = inputs.calendar.days.find(({ date }) => arrivesOn(date));
  if (soon) return soon.date;

  const pastCalendar = dateAfter(inputs.calendar.today, LIMITS.daysAhead + 1);
  const from = standingOrder.resumeOn > pastCalendar ? standingOrder.resumeOn : pastCalendar;
  const lastStop = [from, ...(inputs.holidays ?? []).map(({ to }) => to)].sort().at(-1);
  const searched = datesAfter(dateAfter(from, -1), dateAfter(lastStop, DAYS_SEARCHED_PAST_CALENDAR));
  return searched.find(arrivesOn) ?? null;
}

/** Among a shop's standing orders with one distributor, the one that has that slot on one of those weekdays. */
export const clashingStandingOrder = (standingOrders, { id, slot, weekdays }) =>
  standingOrders.find(
    (other) => other.id !== id && other.slot === slot && other.weekdays.some((day) => weekdays.includes(day)),
  );

/** Cancelled before it was confirmed, or taken back by the distributor that had entered it. */
export const isWithdrawn = (order) =>
  order.endCause === 'mistake' ||
  (order.status === 'cancelled' && !order.history.some((entry) => entry.status === 'confirmed'));

/** The dates after `first`, up to and including `last`. */
export const datesAfter = (first, last) =>
  datesFrom(dateAfter(first, 1), Math.max(0, (Date.parse(last) - Date.parse(first)) / DAY_MS));

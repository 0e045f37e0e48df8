// What a standing order does on a date. The job, the preview and the dashboard all ask here.
import { DAY_MS, dateAfter, datesFrom, weekdayOf } from './dates.js';
import { LIMITS } from './limits.js';
import { isCountedOrder } from './order-status.js';
import { dayOf } from './slots.js';
import { repriced } from './usual-lines.js';

/**
 * @typedef {object} StandingOrder
 * @property {string} id
 * @property {string} retailerUid
 * @property {string} distributorUid
 * @property {number[]} weekdays 0 is Sunday.
 * @property {'morning' | 'evening'} slot
 * @property {RequestedLine[]} lines Without prices: each order takes those of the day it is made.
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
 */

const DAYS_SEARCHED_PAST_CALENDAR = 62;

export const isPausedOn = ({ paused, resumeOn }, date) => paused && (!resumeOn || date < resumeOn);

export const isOnSchedule = ({ weekdays, startsOn }, date) =>
  date >= startsOn && weekdays.includes(weekdayOf(date));

/** The shop's own reason to want nothing on a date: "paused", "skipped" or null. */
function heldBackOn(standingOrder, date) {
  if (isPausedOn(standingOrder, date)) return 'paused';
  return standingOrder.skipDates.includes(date) ? 'skipped' : null;
}

/** Whether this order fills a slot that the standing order would otherwise fill. */
export const takesPlaceOf = (order, standingOrder) =>
  order.distributorUid === standingOrder.distributorUid &&
  order.slot === standingOrder.slot &&
  isOnSchedule(standingOrder, order.deliveryDate) &&
  !heldBackOn(standingOrder, order.deliveryDate);

export const overrideOn = ({ overrides }, date) => overrides.find((override) => override.date === date);

/** That day's own lines, or else the usual ones. */
export const wantedOn = (standingOrder, date) => (overrideOn(standingOrder, date) ?? standingOrder).lines;

/** The day's wanted lines at today's prices. Each dropped line says why: "inactive" or "unit". */
export function pricedOn(standingOrder, date, itemsById) {
  const priced = repriced(wantedOn(standingOrder, date), itemsById);
  const named = (line) => ({ ...line, name: itemsById.get(line.itemId)?.name ?? line.name });
  return { ...priced, dropped: priced.dropped.map(named) };
}

function madeOrder(order, outcome, itemsById) {
  const { lines = [], total } = order;
  const isStillMissing = ({ itemId }) => !lines.some((line) => line.itemId === itemId);
  const asItIsNow = (line) =>
    line.why === 'inactive' && itemsById.get(line.itemId)?.active ? { ...line, why: 'back' } : line;
  const dropped = outcome?.dropped.filter(isStillMissing).map(asItIsNow) ?? [];
  return { state: 'ordered', order, lines, total, dropped };
}

function decide(standingOrder, date, { calendar, itemsById, orders, connected }) {
  const isOwn = (order) => order.standingOrderId === standingOrder.id;
  const inTheWay = orders.filter(
    (order) => order.deliveryDate === date && (order.slot === standingOrder.slot || isOwn(order)),
  );
  const outcome = standingOrder.outcomes.find((decided) => decided.date === date);
  const takenBy = (order) =>
    isOwn(order) ? madeOrder(order, outcome, itemsById) : { state: 'replaced', order };

  // An order already made is still shown after its weekday or slot is taken off the standing order.
  const counted = inTheWay.filter(isCountedOrder);
  if (counted.some(isOwn)) return takenBy(counted.find(isOwn));
  if (!isOnSchedule(standingOrder, date)) return null;
  if (counted.length > 0) return takenBy(counted[0]);

  if (!connected) return { state: 'disconnected' };
  const heldBack = heldBackOn(standingOrder, date);
  if (heldBack) return { state: heldBack };
  if (inTheWay.length > 0) return takenBy(inTheWay.reduce((a, b) => (a.id > b.id ? a : b)));

  // A shop that was told "nothing is coming" may have bought elsewhere, so a decided date stays so.
  if (date <= standingOrder.decidedThrough) return outcome?.state === 'ordered' ? null : outcome;
  if (calendar.closedDates.includes(date)) return { state: 'closed' };
  if (date < calendar.today || dayOf(calendar, date)?.[standingOrder.slot]?.open === false) {
    return { state: 'missed' };
  }

  const priced = pricedOn(standingOrder, date, itemsById);
  if (priced.lines.length === 0) return { state: 'unavailable', dropped: priced.dropped };
  return { state: overrideOn(standingOrder, date) ? 'changed' : 'scheduled', ...priced };
}

/**
 * The standing order's repetition on a date, or null when it has none:
 * `{ date, slot, state, lines, total, dropped, order }`.
 *
 * `inputs` are ScheduleInputs. The state is one of:
 * - still to be ordered: scheduled, changed;
 * - with an `order`, in any status: ordered (its own), replaced (another took the slot);
 * - stopped: skipped, paused, closed, missed, unavailable, disconnected.
 */
export function repetitionOn(standingOrder, date, inputs) {
  const decision = decide(standingOrder, date, inputs);
  if (!decision) return null;
  const slot = decision.order?.slot ?? standingOrder.slot;
  return { date, slot, lines: [], total: 0, dropped: [], order: null, ...decision };
}

export const isToBeOrdered = ({ state }) => state === 'scheduled' || state === 'changed';

export const bringsMilk = (repetition) =>
  repetition.order ? isCountedOrder(repetition.order) : isToBeOrdered(repetition);

/** The repetitions of today and the 14 days after it. */
export const repetitionsAhead = (standingOrder, inputs) =>
  inputs.calendar.days.map(({ date }) => repetitionOn(standingOrder, date, inputs)).filter(Boolean);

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
  return datesFrom(from, DAYS_SEARCHED_PAST_CALENDAR).find(arrivesOn) ?? null;
}

/** Among a shop's standing orders with one distributor, the one that has that slot on one of those weekdays. */
export const clashingStandingOrder = (standingOrders, { id, slot, weekdays }) =>
  standingOrders.find(
    (other) => other.id !== id && other.slot === slot && other.weekdays.some((day) => weekdays.includes(day)),
  );

/** Cancelled before it was confirmed. Undoing a skip, or resuming, may place such an order afresh. */
export const isWithdrawn = (order) =>
  order.status === 'cancelled' && !order.history.some((entry) => entry.status === 'confirmed');

/** The dates after `first`, up to and including `last`. */
export const datesAfter = (first, last) =>
  datesFrom(dateAfter(first, 1), Math.max(0, (Date.parse(last) - Date.parse(first)) / DAY_MS));

// What a shop usually orders from one distributor, read from what it wanted in its orders with them.
import { lineKey, wantedLines } from './order-changes.js';
import { isCountedOrder } from './order-status.js';
import { SLOTS, inDeliveryOrder } from './slots.js';

/** @typedef {{ itemId: string, unit: string, usual: number, most: number }} UsualRange */

export const RECENT_DAYS = 10;
/** A pair's latest orders, this many, hold those days and all that is booked ahead. */
export const RECENT_ORDERS = 60;
const USUAL_SHARE = 1 / 3;
const FAR_ABOVE = { timesUsual: 3, unitsOverUsual: 10, timesMost: 1.5 };
// Twice as much may be a change of habit. Clearly more than that, or as much less, is an occasion.
const OCCASION = { times: 2.5, units: 4 };

const earliestFirst = inDeliveryOrder((order) => order.deliveryDate);
const latestFirst = (a, b) => earliestFirst(b, a);

// An order that a shortage left with nothing was closed for it, but the shop still wanted it.
const showsWants = (order) =>
  (isCountedOrder(order) || order.lines.length === 0) && wantedLines(order).length > 0;

/** The orders of the last ten dates on which the shop wanted any, latest first. */
function recentOrders(orders) {
  const wanted = orders.filter(showsWants).sort(latestFirst);
  const dates = [...new Set(wanted.map((order) => order.deliveryDate))].slice(0, RECENT_DAYS);
  return wanted.filter((order) => dates.includes(order.deliveryDate));
}

/** The slots that the shop takes on more than a third of its days, the commonest first. */
export function usualSlots(orders) {
  const recent = recentOrders(orders);
  const daysWith = (some) => new Set(some.map((order) => order.deliveryDate)).size;
  const daysIn = (slot) => daysWith(recent.filter((order) => order.slot === slot));
  return SLOTS.filter((slot) => daysIn(slot) > daysWith(recent) * USUAL_SHARE).sort(
    (a, b) => daysIn(b) - daysIn(a),
  );
}

/** The orders up to that date, or all when there are none, so that one booked far ahead is not "last time". */
export function ordersUpTo(orders, date) {
  const earlier = orders.filter((order) => order.deliveryDate <= date && showsWants(order));
  return earlier.length > 0 ? earlier : orders;
}

/** The recent orders in that slot, or else those in the other. */
function recentIn(orders, slot) {
  const recent = recentOrders(orders);
  const own = recent.filter((order) => order.slot === slot);
  return own.length > 0 ? own : recent;
}

/** The latest order in that slot, or else in the other. */
export const lastOrder = (orders, slot) => recentIn(orders, slot)[0];

export const lastOrderDate = (orders) => recentOrders(orders)[0]?.deliveryDate;

/** A UsualRange for each item and unit in those lines: the middle quantity, and the largest. */
function rangesOf(lines) {
  const groups = new Map();
  for (const line of lines) {
    const key = lineKey(line);
    if (groups.has(key)) groups.get(key).push(line);
    else groups.set(key, [line]);
  }
  return [...groups.values()].map((group) => {
    group.sort((a, b) => a.quantity - b.quantity);
    const { itemId, unit, quantity: usual } = group[Math.floor((group.length - 1) / 2)];
    return { itemId, unit, usual, most: group.at(-1).quantity };
  });
}

const rangeFor = ({ itemId, unit }, ranges) =>
  ranges.find((range) => range.itemId === itemId && range.unit === unit);

/** As `lastOrder`, but it passes over orders that were far from usual, as for a festival. */
export function usualOrder(orders, slot) {
  const recent = recentIn(orders, slot);
  const ranges = rangesOf(recent.flatMap(wantedLines));
  const isForOccasion = (line) => {
    const [less, more] = [line.quantity, rangeFor(line, ranges).usual].sort((a, b) => a - b);
    return more >= less * OCCASION.times && more >= less + OCCASION.units;
  };
  return recent.find((order) => !wantedLines(order).some(isForOccasion)) ?? recent[0];
}

/** Each recently wanted item's last line: those of that slot first, and the latest first. */
export function usualLines(orders, slot) {
  const inSlotFirst = (a, b) => (b.slot === slot) - (a.slot === slot);
  const lines = new Map();
  for (const line of recentOrders(orders).sort(inSlotFirst).flatMap(wantedLines)) {
    if (!lines.has(line.itemId)) lines.set(line.itemId, line);
  }
  return [...lines.values()];
}

/** The lines that look like a slip of the thumb, such as 100 for 10, each with its `usual` quantity. */
export const farAboveRanges = (lines, ranges) =>
  lines.flatMap((line) => {
    const range = rangeFor(line, ranges);
    const isFarAbove =
      range !== undefined &&
      line.quantity >= range.usual * FAR_ABOVE.timesUsual &&
      line.quantity >= range.usual + FAR_ABOVE.unitsOverUsual &&
      line.quantity > range.most * FAR_ABOVE.timesMost;
    return isFarAbove ? [{ ...line, usual: range.usual }] : [];
  });

/** As `farAboveRanges`, from orders. `agreed` are lines that count as ordered before, such as a standing order's. */
export const farAboveUsual = (lines, orders, agreed = []) =>
  farAboveRanges(lines, rangesOf([...recentOrders(orders).flatMap(wantedLines), ...agreed]));

/**
 * All that is usual for a shop, or null before its first order: its usual `slots`, the lines of its usual order
 * for the `morning` and the `evening`, and its UsualRanges.
 */
export function usualOf(orders) {
  const recent = recentOrders(orders);
  if (recent.length === 0) return null;
  return {
    slots: usualSlots(recent),
    ...Object.fromEntries(SLOTS.map((slot) => [slot, wantedLines(usualOrder(recent, slot))])),
    ranges: rangesOf(recent.flatMap(wantedLines)),
  };
}

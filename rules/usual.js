// What a shop usually orders from one distributor, read from its orders with them.
import { isCountedOrder } from './order-status.js';
import { SLOTS, inDeliveryOrder } from './slots.js';

const RECENT_DAYS = 10;
const USUAL_SHARE = 1 / 3;
const FAR_ABOVE = { timesUsual: 3, unitsOverUsual: 10, timesMost: 1.5 };

const earliestFirst = inDeliveryOrder((order) => order.deliveryDate);
const latestFirst = (a, b) => earliestFirst(b, a);

/** The counted orders of the last ten dates that have any, latest first. */
function recentOrders(orders) {
  const counted = orders.filter(isCountedOrder).sort(latestFirst);
  const dates = [...new Set(counted.map((order) => order.deliveryDate))].slice(0, RECENT_DAYS);
  return counted.filter((order) => dates.includes(order.deliveryDate));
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
  const earlier = orders.filter((order) => order.deliveryDate <= date && isCountedOrder(order));
  return earlier.length > 0 ? earlier : orders;
}

/** The latest order in that slot, or else in the other. */
export function lastOrder(orders, slot) {
  const recent = recentOrders(orders);
  return recent.find((order) => order.slot === slot) ?? recent[0];
}

/** Each recently ordered item's last line: those of that slot first, and the latest first. */
export function usualLines(orders, slot) {
  const inSlotFirst = (a, b) => (b.slot === slot) - (a.slot === slot);
  const lines = new Map();
  for (const line of recentOrders(orders)
    .sort(inSlotFirst)
    .flatMap((order) => order.lines)) {
    if (!lines.has(line.itemId)) lines.set(line.itemId, line);
  }
  return [...lines.values()];
}

/**
 * The lines that look like a slip of the thumb, such as 100 for 10, each with its `usual` quantity.
 * `agreed` are lines that count as ordered before, such as a standing order's.
 */
export function farAboveUsual(lines, orders, agreed = []) {
  const earlier = [...recentOrders(orders).flatMap((order) => order.lines), ...agreed];
  return lines.flatMap((line) => {
    const quantities = earlier
      .filter(({ itemId, unit }) => itemId === line.itemId && unit === line.unit)
      .map(({ quantity }) => quantity)
      .sort((a, b) => a - b);
    if (quantities.length === 0) return [];
    const usual = quantities[Math.floor((quantities.length - 1) / 2)];
    const isFarAbove =
      line.quantity >= usual * FAR_ABOVE.timesUsual &&
      line.quantity >= usual + FAR_ABOVE.unitsOverUsual &&
      line.quantity > quantities.at(-1) * FAR_ABOVE.timesMost;
    return isFarAbove ? [{ ...line, usual }] : [];
  });
}

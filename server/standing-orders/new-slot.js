// What a standing order's new slot means for the orders around it. Each gives a sentence for the shop, or null.
import { isDeepStrictEqual } from 'node:util';
import { dateLabel } from '../../rules/dates.js';
import { isCountedOrder } from '../../rules/order-status.js';
import { bringsMilk, isToBeOrdered, pricedOn, repetitionOn, wantedOn } from '../../rules/schedule.js';
import { droppedReason, moveObstacle, nothingComes, staysAsItIs } from '../../rules/schedule-words.js';
import { slotLabel } from '../../rules/slots.js';
import { repriced } from '../../rules/usual-lines.js';
import { insertOrders } from '../orders/insert.js';
import { cancelOrders } from '../orders/moves.js';
import { placedPush } from '../orders/pushes.js';
import { findOrder } from '../orders/queries.js';
import { sendAll } from '../push/send.js';
import { noteDropped } from './lines.js';

/** Puts a new order in the standing order's slot in place of a pending one, or leaves that as it is. */
export async function moveToNewSlot(tx, order, { before, after, facts }) {
  const { slot } = after;
  const date = order.deliveryDate;
  const obstacle = moveObstacle(order, slot, facts);
  if (obstacle) return staysAsItIs(order, obstacle);

  // What the shop has edited into the order moves with it, unless it has just given other quantities.
  const hasNewLines = !isDeepStrictEqual(wantedOn(before, date), wantedOn(after, date));
  const { lines, dropped } = hasNewLines
    ? pricedOn(after, date, facts.itemsById)
    : repriced(order.lines, facts.itemsById);
  if (lines.length === 0) return staysAsItIs(order, droppedReason(dropped));

  // Made first, since an order placed at this very moment may win the slot.
  const [made] = await insertOrders(tx, [{ ...order, id: null, slot, lines }]);
  if (!made) return staysAsItIs(order, `The ${slot} has another order`);
  await cancelOrders(tx, (query) => query.where('orders.id', '=', order.id), {
    byUid: order.retailerUid,
    reason: `Moved to the ${slot}`,
  });
  await sendAll(tx, [placedPush(await findOrder(tx.db, made.id))]);
  if (hasNewLines || dropped.length > 0) noteDropped(after, date, dropped);
  return dropped.length > 0 ? `Moved to ${slotLabel(date, slot)}. ${droppedReason(dropped)}.` : null;
}

/** For a date with no order of its own on the way, which the new slot would leave empty or fill twice. */
export function surpriseOn(date, { before, after, facts }) {
  const [was, is] = [before, after].map((terms) => repetitionOn(terms, date, facts));
  if (!is) return null;
  if (is.state === 'missed' || (is.order && !bringsMilk(is))) return nothingComes(is);
  const isDoubled = isToBeOrdered(is) && was?.state === 'replaced' && isCountedOrder(was.order);
  return isDoubled
    ? `Your own ${before.slot} order for ${dateLabel(date)} stays too. Skip that day if you do not want both.`
    : null;
}

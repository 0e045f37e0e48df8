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
export async function moveToNewSlot(tx, order, { before, after, inputs, byUid }) {
  const { slot } = after;
  const date = order.deliveryDate;
  const obstacle = moveObstacle(order, slot, inputs);
  if (obstacle) return staysAsItIs(order, obstacle);

  // What the shop has edited into the order moves with it, unless it has just given other quantities.
  const hasNewLines = !isDeepStrictEqual(wantedOn(before, date), wantedOn(after, date));
  const { lines, dropped } = hasNewLines
    ? pricedOn(after, date, inputs.itemsById)
    : repriced(order.lines, inputs.itemsById);
  if (lines.length === 0) return staysAsItIs(order, droppedReason(dropped));

  // Made first, since an order placed at this very moment may win the slot.
  const [made] = await insertOrders(tx, [{ ...order, id: null, slot, lines, byUid }]);
  if (!made) return staysAsItIs(order, `The ${slot} has another order`);
  await cancelOrders(tx, { id: order.id }, { byUid, reason: `Moved to the ${slot}` });
  await sendAll(tx, [placedPush(await findOrder(tx.db, made.id))]);
  if (hasNewLines || dropped.length > 0) noteDropped(after, date, dropped);
  return dropped.length > 0 ? `Moved to ${slotLabel(date, slot)}. ${droppedReason(dropped)}.` : null;
}

/** Warns when the new slot leaves a date with no delivery, or with two. The date has no order made yet. */
export function newSlotWarning(date, { before, after, inputs }) {
  const [was, is] = [before, after].map((version) => repetitionOn(version, date, inputs));
  if (!is) return null;
  if (is.state === 'missed' || (is.order && !bringsMilk(is))) return nothingComes(is);
  const isDoubled = isToBeOrdered(is) && was?.state === 'replaced' && isCountedOrder(was.order);
  return isDoubled
    ? `Your own ${before.slot} order for ${dateLabel(date)} stays too. Skip that day if you do not want both.`
    : null;
}

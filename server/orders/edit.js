import { totalOf } from '../../rules/order-lines.js';
import { conflict, notFound } from '../base/refusals.js';
import { markOrdered } from '../items/queries.js';
import { sendAll } from '../push/send.js';
import { announceOrders } from './announce.js';
import { itemIdsOf } from './insert.js';
import { isPartyTo, staleOrder } from './moves.js';
import { lockPricing } from './pricing.js';
import { editedPush } from './pushes.js';
import { findOrder, lockOrders } from './queries.js';
import { updateOrders } from './write-queries.js';

/** Gives a locked, pending Order other priced lines and another note, and tells the other party. */
export async function reviseOrder(tx, order, { lines, note, byUid }) {
  const change = {
    lines,
    total: totalOf(lines),
    note: note || null,
    version: order.version + 1,
    updatedAt: tx.at,
  };
  const revised = { ...order, ...change };
  await markOrdered(tx, itemIdsOf([revised]));
  await updateOrders(tx, [revised], Object.keys(change));
  announceOrders(tx, [revised]);
  await sendAll(tx, [editedPush(revised, byUid)]);
  return revised;
}

export async function editOrder(tx, caller, id, { lines, note, version }) {
  // Read without a lock first, because its connection and items must be locked before it is.
  const unlocked = await findOrder(tx.db, id);
  if (!isPartyTo(unlocked, caller)) throw notFound('This order');
  const request = { ...unlocked, lines };
  const price = await lockPricing(tx, [request]);
  const priced = price(request);

  const [order] = await lockOrders(tx, { id });
  if (order.status !== 'pending') {
    throw conflict('not_pending', `This order is already ${order.status}, so it cannot be changed`);
  }
  if (order.version !== version) throw staleOrder();
  if (priced.refusal) throw priced.refusal;
  return reviseOrder(tx, order, { lines: priced.lines, note, byUid: caller.uid });
}

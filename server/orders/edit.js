import { totalOf } from '../../rules/order-lines.js';
import { conflict, notFound } from '../http/errors.js';
import { markOrdered } from '../items/queries.js';
import { sendAll } from '../push/send.js';
import { announceOrders } from './announce.js';
import { itemIdsOf } from './insert.js';
import { staleOrder } from './moves.js';
import { editedPush } from './pushes.js';
import { findOrder, lockOrders } from './queries.js';
import { lockTerms } from './terms.js';

/** Gives a locked, pending Order other priced lines and another note, and tells the distributor. */
export async function reviseOrder(tx, order, { lines, note }) {
  const change = { total: totalOf(lines), note: note || null, version: order.version + 1, updatedAt: tx.at };
  const revised = { ...order, ...change, lines };
  await markOrdered(tx, itemIdsOf([revised]));
  await tx.db
    .updateTable('orders')
    .set({ ...change, lines: JSON.stringify(lines) })
    .where('id', '=', order.id)
    .execute();
  announceOrders(tx, [revised]);
  await sendAll(tx, [editedPush(revised)]);
  return revised;
}

export async function editOrder(tx, retailerUid, id, { lines, note, version }) {
  const seen = await findOrder(tx.db, id);
  if (seen?.retailerUid !== retailerUid) throw notFound('This order');
  const wish = { ...seen, lines };
  const terms = (await lockTerms(tx, [wish]))(wish);

  const [order] = await lockOrders(tx, (query) => query.where('orders.id', '=', id));
  if (order.status !== 'pending') {
    throw conflict('not_pending', `This order is already ${order.status}, so it cannot be changed`);
  }
  if (order.version !== version) throw staleOrder();
  if (terms.refusal) throw terms.refusal;
  return reviseOrder(tx, order, { lines: terms.lines, note });
}

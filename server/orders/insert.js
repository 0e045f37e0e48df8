import { totalOf } from '../../rules/order-lines.js';
import { compareText } from '../../rules/sorting.js';
import { newId } from '../db/ids.js';
import { prepared } from '../db/prepared.js';
import { insertFrom, isAnyOf } from '../db/sets.js';
import { markOrdered } from '../items/queries.js';
import { MOST_ANNOUNCED_WHOLE, announceDates, announceOrders } from './announce.js';
import { findOrders } from './queries.js';

/** A pending order, without the names of its parties. */
export const newOrder = (tx, draft) => ({
  id: draft.id ?? newId(),
  retailerUid: draft.retailerUid,
  distributorUid: draft.distributorUid,
  deliveryDate: draft.deliveryDate,
  slot: draft.slot,
  lines: draft.lines,
  total: totalOf(draft.lines),
  currency: draft.currency,
  note: draft.note || null,
  status: 'pending',
  rejectReason: null,
  cancelReason: null,
  standingOrderId: draft.standingOrderId ?? null,
  version: 1,
  history: [{ status: 'pending', at: tx.at, byUid: draft.retailerUid }],
  createdAt: tx.at,
  updatedAt: tx.at,
});

const COLUMNS = Object.keys(newOrder({}, { lines: [] }));

const insertWhereFree = prepared((db, { rows }) =>
  insertFrom(db, 'orders', COLUMNS, rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id'),
);

/** Stores each order whose slot holds no open one, and returns those. */
export async function storeOrders(tx, orders) {
  if (orders.length === 0) return [];
  // Always in one order, or two processes with the same slots would wait for each other.
  const rows = JSON.stringify(orders.toSorted((a, b) => compareText(a.retailerUid, b.retailerUid)));
  const stored = new Set((await insertWhereFree(tx.db, { rows })).map(({ id }) => id));
  return orders.filter(({ id }) => stored.has(id));
}

export const itemIdsOf = (orders) => orders.flatMap((order) => order.lines.map((line) => line.itemId));

/**
 * Makes orders from drafts with priced lines, and shows them on streams; pushes are left to the caller.
 * Returns the orders whose slot was free.
 */
export async function insertOrders(tx, drafts) {
  const orders = drafts.map((draft) => newOrder(tx, draft));
  const stored = await storeOrders(tx, orders);
  const ids = stored.map(({ id }) => id);
  await markOrdered(tx, itemIdsOf(stored));
  if (ids.length > MOST_ANNOUNCED_WHOLE) announceDates(tx, stored);
  else announceOrders(tx, await findOrders(tx.db, (query) => query.where(isAnyOf(tx.db, 'orders.id', ids))));
  return stored;
}

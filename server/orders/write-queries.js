import { compareText } from '../../rules/sorting.js';
import { prepared } from '../db/prepared.js';
import { insertFrom, updateFrom } from '../db/sets.js';
import { STORED_FIELDS } from './fields.js';

const insertWhereFree = prepared((db, { rows }) =>
  insertFrom(db, 'orders', Object.keys(STORED_FIELDS), rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id'),
);

/** Stores each order whose slot holds no open one, and returns those. */
export async function storeOrders(tx, orders) {
  if (orders.length === 0) return [];
  // Sorted, or two processes with the same slots could deadlock.
  const rows = JSON.stringify(orders.toSorted((a, b) => compareText(a.retailerUid, b.retailerUid)));
  const stored = new Set((await insertWhereFree(tx.db, { rows })).map(({ id }) => id));
  return orders.filter(({ id }) => stored.has(id));
}

/** Stores those `columns` of each of the locked orders. */
export function updateOrders(tx, orders, columns) {
  const rows = orders.map((order) =>
    Object.fromEntries(['id', ...columns].map((name) => [name, order[name]])),
  );
  return updateFrom(tx.db, 'orders', 'id', columns, JSON.stringify(rows)).execute();
}

/** Gives the orders that a standing order has made to another. Nothing that is ordered changes, so versions stay. */
export const passToStandingOrder = (tx, { id, retailerUid }, standingOrderId) =>
  tx.db
    .updateTable('orders')
    .set({ standingOrderId })
    .where((where) => where.and({ retailerUid, standingOrderId: id }))
    .execute();

const storeMoves = prepared((db, { changes, status, rejectReason, cancelReason, endCause, at }) =>
  updateFrom(db, 'orders', 'id', ['version', 'history'], changes).set({
    status,
    rejectReason,
    cancelReason,
    endCause,
    updatedAt: at,
  }),
);

/** Stores orders that have all made one move. What they share, `statusFields`, is sent only once. */
export function updateMovedOrders(tx, orders, statusFields) {
  const changes = JSON.stringify(orders.map(({ id, version, history }) => ({ id, version, history })));
  return storeMoves(tx.db, { ...statusFields, changes, at: tx.at });
}

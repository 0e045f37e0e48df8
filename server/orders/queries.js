import { sql } from 'kysely';
import { ROLES } from '../../rules/connection-status.js';
import { earliestToday } from '../../rules/dates.js';
import { OPEN_STATUSES } from '../../rules/order-status.js';
import { pairKey } from '../connections/pair-queries.js';
import { jsonText } from '../db/json-text.js';
import { unindexed } from '../db/planner.js';
import { builtOnce, prepared } from '../db/prepared.js';
import { isAnyOf } from '../db/sets.js';
import { ORDER_FIELDS } from './fields.js';
import { shownToReader, whileConnected, withReader } from './phone-queries.js';

/** For a query about one shop: its orders are few, while the index by distributor would read many. */
export const unindexedDistributor = unindexed('orders.distributorUid');

// Written out, not bound, so that both planners can use the index of open orders.
const hasStatusIn = (statuses) => sql`"orders"."status" in (${sql.join(statuses.map(sql.lit))})`;

function orderJson(db, showsPrivate) {
  const fields = Object.entries(ORDER_FIELDS).map(([name, { json, from, whenNull, isPrivate }]) => {
    let value = sql.ref(from ?? `orders.${name}`);
    if (whenNull) value = sql`coalesce(${value}, ${sql.lit(whenNull)})`;
    if (isPrivate) value = sql`case when ${showsPrivate} then ${value} end`;
    return [name, json(value, db)];
  });
  return jsonText(db, Object.fromEntries(fields)).as('json');
}

const plainJson = builtOnce((db) => orderJson(db, whileConnected));
const byRole = (make) => Object.fromEntries(ROLES.map((role) => [role, make(role)]));
const shownJson = byRole((role) => builtOnce((db) => orderJson(db, shownToReader(role))));

const withParties = (db) =>
  db
    .selectFrom('orders')
    .innerJoin('users as retailer', 'retailer.uid', 'orders.retailerUid')
    .innerJoin('users as distributor', 'distributor.uid', 'orders.distributorUid');

const selectOrders = (db) => withParties(db).select(plainJson(db));

const selectShown = (db, role, reader) => withParties(withReader(db, reader)).select(shownJson[role](db));

const readerOf = ({ uid }, now) => ({ uid, dueFrom: earliestToday(now) });

/** Orders as the caller may read them, once narrowed to their own. */
export const selectShownOrders = (db, caller, now) => selectShown(db, caller.role, readerOf(caller, now));

export const toOrder = (row) => JSON.parse(row.json);

const selectOrder = prepared((db, { id }) => selectOrders(db).where('orders.id', '=', id));

export const findOrder = async (db, id) => (await selectOrder(db, { id })).map(toOrder)[0];

const selectShownOrder = byRole((role) =>
  prepared((db, values) => selectShown(db, role, values).where('orders.id', '=', values.id)),
);

export const findShownOrder = async (db, caller, now, id) =>
  (await selectShownOrder[caller.role](db, { id, ...readerOf(caller, now) })).map(toOrder)[0];

/** A group for each date and slot with open orders. This grouping lets the index of open orders answer it. */
export const openSlotsOf = (db, distributorUid) =>
  db
    .selectFrom('orders')
    .where('distributorUid', '=', distributorUid)
    .where(hasStatusIn(OPEN_STATUSES))
    .groupBy(['deliveryDate', 'slot']);

const equals = (column) => (db, value) => sql`${sql.ref(`orders.${column}`)} = ${value}`;

/** What an OrderFilter can ask for. */
const CONDITIONS = {
  id: equals('id'),
  retailerUid: equals('retailerUid'),
  distributorUid: equals('distributorUid'),
  deliveryDate: equals('deliveryDate'),
  slot: equals('slot'),
  ids: (db, ids) => isAnyOf(db, 'orders.id', ids),
  dates: (db, dates) => isAnyOf(db, 'orders.deliveryDate', dates),
  from: (db, date) => sql`"orders"."deliveryDate" >= ${date}`,
  statuses: (db, statuses) => hasStatusIn(statuses),
};

/**
 * Any of the CONDITIONS, such as `{ retailerUid, from, statuses }`. All must hold.
 * @typedef {object} OrderFilter
 */

const selectMatching = (db, filter) =>
  Object.entries(filter).reduce(
    (query, [name, value]) => query.where(CONDITIONS[name](db, value)),
    selectOrders(db),
  );

const fetchOrders = async (query) => (await query.execute()).map(toOrder);

/** The Orders that match an OrderFilter. */
export const findOrders = (db, filter) => fetchOrders(selectMatching(db, filter));

/** As `findOrders`, and nobody else changes them until the transaction ends. */
export const lockOrders = (tx, filter) =>
  fetchOrders(tx.locking(selectMatching(tx.db, filter).orderBy('orders.id'), 'update', 'orders'));

const narrowToPair = (query, { retailerUid, distributorUid }) =>
  query.where('orders.retailerUid', '=', retailerUid).where(unindexedDistributor, '=', distributorUid);

export const countOrdersOfPair = (db, pair) =>
  narrowToPair(db.selectFrom('orders'), pair)
    .select(({ fn }) => [
      fn.countAll().as('orderCount'),
      fn.countAll().filterWhere('status', '=', 'pending').as('pendingOrders'),
    ])
    .executeTakeFirst();

export function findLatestOrdersOfPair(db, pair, count) {
  const latestFirst = narrowToPair(selectOrders(db), pair)
    .orderBy('orders.deliveryDate', 'desc')
    .orderBy('orders.id', 'desc');
  return fetchOrders(latestFirst.limit(count));
}

export const findLastOrderOfPair = async (db, pair) => (await findLatestOrdersOfPair(db, pair, 1))[0] ?? null;

export async function hasAnyOrder(db, distributorUid) {
  const orders = db.selectFrom('orders').select('id').where('distributorUid', '=', distributorUid);
  return Boolean(await orders.limit(1).executeTakeFirst());
}

const selectOrdersBetween = prepared((db, { retailerUids, from, to }) =>
  db
    .selectFrom('orders')
    .select([
      'id',
      'retailerUid',
      'distributorUid',
      'deliveryDate',
      'slot',
      'status',
      'standingOrderId',
      'endCause',
    ])
    .where(isAnyOf(db, 'retailerUid', retailerUids))
    .where('deliveryDate', '>=', from)
    .where('deliveryDate', '<=', to),
);

/** Reads the slots and statuses of those pairs' orders between two dates. Returns `ordersOf(pair)`. */
export async function readOrdersBetween(db, pairs, from, to) {
  const retailerUids = pairs.map((pair) => pair.retailerUid);
  const byPair = new Map(pairs.map((pair) => [pairKey(pair), []]));
  for (const order of await selectOrdersBetween(db, { retailerUids, from, to })) {
    byPair.get(pairKey(order))?.push(order);
  }
  return (pair) => byPair.get(pairKey(pair));
}

import { sql } from 'kysely';
import { OPEN_STATUSES } from '../../rules/order-status.js';
import { readPage } from '../db/paging.js';
import { prepared } from '../db/prepared.js';

export const DELETED_NAME = 'Deleted account';

/** Written out, not bound, so that both planners can use the index of open orders. */
export const isOpen = sql`"orders"."status" in (${sql.join(OPEN_STATUSES.map(sql.lit))})`;

// Names are joined at each read, so those of a deleted account remain nowhere.
const selectOrders = (db) =>
  db
    .selectFrom('orders')
    .innerJoin('users as retailer', 'retailer.uid', 'orders.retailerUid')
    .innerJoin('users as distributor', 'distributor.uid', 'orders.distributorUid')
    .selectAll('orders')
    .select([
      'retailer.businessName as retailerName',
      'retailer.area as retailerArea',
      'retailer.phone as retailerPhone',
      'distributor.businessName as distributorName',
      'distributor.phone as distributorPhone',
    ]);

const toOrder = (row) => ({
  ...row,
  lines: JSON.parse(row.lines),
  history: JSON.parse(row.history),
  retailerName: row.retailerName ?? DELETED_NAME,
  distributorName: row.distributorName ?? DELETED_NAME,
});

const selectOrder = prepared((db, { id }) => selectOrders(db).where('orders.id', '=', id));

export const findOrder = async (db, id) => (await selectOrder(db, { id })).map(toOrder)[0];

/** The Orders that `narrow(query)` leaves. */
export const findOrders = async (db, narrow) => (await narrow(selectOrders(db)).execute()).map(toOrder);

/** As `findOrders`, and nobody else changes them until the transaction ends. */
export const lockOrders = (tx, narrow) =>
  findOrders(tx.db, (query) => tx.locking(narrow(query).orderBy('orders.id'), 'update', 'orders'));

export const isPartyTo = (order, { role, uid }) => order?.[`${role}Uid`] === uid;

const FILTERS = {
  date: ['orders.deliveryDate', '='],
  from: ['orders.deliveryDate', '>='],
  to: ['orders.deliveryDate', '<='],
  slot: ['orders.slot', '='],
  status: ['orders.status', '='],
  distributorUid: ['orders.distributorUid', '='],
  retailerUid: ['orders.retailerUid', '='],
};

/** A page of the caller's orders, latest delivery date first. */
export async function readOrders(db, caller, { limit, cursor, ...filters }) {
  let query = selectOrders(db).where(`orders.${caller.role}Uid`, '=', caller.uid);
  for (const [name, comparison] of Object.entries(FILTERS)) {
    if (filters[name] !== undefined) query = query.where(...comparison, filters[name]);
  }
  const by = ['orders.deliveryDate', 'orders.id'];
  const { data, next } = await readPage(query, { by, direction: 'desc', limit, cursor });
  return { data: data.map(toOrder), next };
}

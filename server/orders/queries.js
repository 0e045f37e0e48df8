import { sql } from 'kysely';
import { ROLES } from '../../rules/connection-status.js';
import { earliestToday } from '../../rules/dates.js';
import { DELETED_NAME } from '../../rules/deleted-account.js';
import { OPEN_STATUSES } from '../../rules/order-status.js';
import { escaped, jsonText, plain, verbatim } from '../db/json-text.js';
import { builtOnce, prepared } from '../db/prepared.js';
import { phoneOf, shownToReader, whileConnected, withReader } from './phones.js';

/** The order's distributor, hidden from the planner: one shop's orders are few, but one dairy's are many. */
export const unindexedDistributor = sql`"orders"."distributorUid" || ''`;

/** Written out, not bound, so that both planners can use the index of open orders. */
export const isOpen = sql`"orders"."status" in (${sql.join(OPEN_STATUSES.map(sql.lit))})`;

const ownColumns = (kind, names) => Object.fromEntries(names.map((name) => [name, kind(`orders.${name}`)]));

// Names are joined at each read, so those of a deleted account remain nowhere.
const orderJson = (db, showsPhones) =>
  jsonText(db, {
    ...ownColumns(plain, ['id', 'retailerUid', 'distributorUid', 'deliveryDate', 'slot', 'status']),
    ...ownColumns(verbatim, ['lines', 'total', 'version', 'history']),
    ...ownColumns(escaped, ['note', 'rejectReason', 'cancelReason', 'standingOrderId']),
    ...ownColumns(plain, ['currency', 'createdAt', 'updatedAt']),
    retailerName: escaped('retailer.businessName', DELETED_NAME),
    retailerArea: escaped('retailer.area'),
    retailerPhone: phoneOf('retailer', showsPhones),
    distributorName: escaped('distributor.businessName', DELETED_NAME),
    distributorPhone: phoneOf('distributor', showsPhones),
  }).as('json');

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

/** The Orders that `narrow(query)` leaves. */
export const findOrders = async (db, narrow) => (await narrow(selectOrders(db)).execute()).map(toOrder);

/** As `findOrders`, and nobody else changes them until the transaction ends. */
export const lockOrders = (tx, narrow) =>
  findOrders(tx.db, (query) => tx.locking(narrow(query).orderBy('orders.id'), 'update', 'orders'));

export const isPartyTo = (order, { role, uid }) => order?.[`${role}Uid`] === uid;

/** A group for each date and slot with open orders. Grouped so, it is read from the index of those alone. */
export const openSlotsOf = (db, distributorUid) =>
  db
    .selectFrom('orders')
    .where('distributorUid', '=', distributorUid)
    .where(isOpen)
    .groupBy(['deliveryDate', 'slot']);

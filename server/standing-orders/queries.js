import { ofPair } from '../connections/pair-queries.js';
import { readPage } from '../db/paging.js';
import { prepared } from '../db/prepared.js';
import { isAnyOf } from '../db/sets.js';

/** A `dueAt` in the past, so that the job's next run takes the row. */
export const DUE_AT_ONCE = new Date(0).toISOString();

const JSON_COLUMNS = ['weekdays', 'lines', 'weekdayLines', 'skipDates', 'overrides', 'outcomes'];

export function fromRow(row) {
  const standingOrder = { ...row, paused: row.paused === 1 };
  for (const column of JSON_COLUMNS) standingOrder[column] = JSON.parse(row[column]);
  return standingOrder;
}

/** Any part of a standing order, as columns. */
export function toRow(fields) {
  const row = { ...fields };
  if ('paused' in fields) row.paused = Number(fields.paused);
  for (const column of JSON_COLUMNS) if (column in fields) row[column] = JSON.stringify(fields[column]);
  return row;
}

export const selectStandingOrders = (db) => db.selectFrom('standingOrders').selectAll('standingOrders');

const joinConnection = (query) =>
  query.innerJoin('connections', (join) =>
    join
      .onRef('connections.retailerUid', '=', 'standingOrders.retailerUid')
      .onRef('connections.distributorUid', '=', 'standingOrders.distributorUid'),
  );

const visibleTo = (db, caller) =>
  selectStandingOrders(db)
    .innerJoin('users as retailer', 'retailer.uid', 'standingOrders.retailerUid')
    .innerJoin('users as distributor', 'distributor.uid', 'standingOrders.distributorUid')
    .select([
      'retailer.businessName as retailerName',
      'distributor.businessName as distributorName',
      'distributor.currency',
    ])
    .where(`${caller.role}Uid`, '=', caller.uid);

export const findVisibleRows = (db, caller, id) =>
  visibleTo(db, caller).where('standingOrders.id', '=', id).execute();

export function readVisiblePage(db, caller, { retailerUid, distributorUid, limit, cursor }) {
  const query = visibleTo(db, caller).where((where) => where.and({ retailerUid, distributorUid }));
  return readPage(query, { by: ['standingOrders.id'], limit, cursor });
}

/** The two parties of one of the caller's standing orders. */
export const findRowOf = (db, { role, uid }, id) =>
  db
    .selectFrom('standingOrders')
    .select(['retailerUid', 'distributorUid'])
    .where('id', '=', id)
    .where(`${role}Uid`, '=', uid)
    .executeTakeFirst();

const fetchAll = async (query) => (await query.execute()).map(fromRow);

const selectOfPair = (db, pair) => selectStandingOrders(db).where(ofPair(pair)).orderBy('id');

export const readOfPair = (db, pair) => fetchAll(selectOfPair(db, pair));

export const lockOfPair = (tx, pair) => fetchAll(tx.locking(selectOfPair(tx.db, pair)));

/** The distributor's reminders to that shop, for dates after `date`. */
export const readRemindersAfter = (db, { retailerUid, distributorUid }, date) =>
  db
    .selectFrom('reminders')
    .selectAll()
    .where((where) => where.and({ retailerUid, distributorUid }))
    .where('deliveryDate', '>', date)
    .execute();

export const hasAnyStandingOrder = async (db, distributorUid) =>
  Boolean(
    await selectStandingOrders(db).where('distributorUid', '=', distributorUid).limit(1).executeTakeFirst(),
  );

/** Those that will order again by themselves, so a pause with an end counts. */
export async function countRunningStandingOrders(db, pair) {
  const { count } = await db
    .selectFrom('standingOrders')
    .select((eb) => eb.fn.count('dueAt').as('count'))
    .where(ofPair(pair))
    .executeTakeFirstOrThrow();
  return count;
}

// An item's id is a UUID of the server's making: it holds no wildcard, and appears in lines only as an id.
const using = (db, { id, distributorUid }) =>
  db
    .selectFrom('standingOrders')
    .where('standingOrders.distributorUid', '=', distributorUid)
    .where((eb) =>
      eb.or(['lines', 'weekdayLines', 'overrides'].map((column) => eb(column, 'like', `%${id}%`))),
    );

export async function countStandingOrdersUsing(db, item) {
  const { count } = await using(db, item)
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

const ofConnectedShops = (query) =>
  joinConnection(query).where('connections.status', '=', 'accepted').orderBy('standingOrders.id');

/** The standing orders of connected shops that hold the item. */
export const readUsing = (db, item) =>
  fetchAll(ofConnectedShops(using(db, item).selectAll('standingOrders')));

const selectOfDistributor = (db, uid) =>
  ofConnectedShops(selectStandingOrders(db)).where('standingOrders.distributorUid', '=', uid);

/** Those of a distributor's connected shops that have a date which fell short. */
export const readWithOutcomes = (db, uid) =>
  fetchAll(selectOfDistributor(db, uid).where('outcomes', '!=', '[]'));

/** Those of a distributor's connected shops that made these orders. */
export function readMakersOf(db, uid, orders) {
  const ids = orders.flatMap(({ standingOrderId }) => standingOrderId ?? []);
  return fetchAll(selectOfDistributor(db, uid).where(isAnyOf(db, 'standingOrders.id', ids)));
}

/** Those of a distributor's connected shops in that slot, unless they are paused without an end. */
export const readInSlot = (db, uid, slot) =>
  fetchAll(selectOfDistributor(db, uid).where('slot', '=', slot).where('dueAt', 'is not', null));

/** The orders of a distributor's connected shops, from that date on, that closing their date has ended. */
export const readClosedOut = (db, uid, from) =>
  db
    .selectFrom('orders')
    .innerJoin('connections', (join) =>
      join
        .onRef('connections.retailerUid', '=', 'orders.retailerUid')
        .onRef('connections.distributorUid', '=', 'orders.distributorUid'),
    )
    .select([
      'orders.id',
      'orders.retailerUid',
      'orders.distributorUid',
      'deliveryDate',
      'slot',
      'endCause',
      'standingOrderId',
    ])
    .where('orders.distributorUid', '=', uid)
    .where('deliveryDate', '>=', from)
    .where('endCause', '=', 'closed')
    .where('connections.status', '=', 'accepted')
    .execute();

/** Reads the names of the shops of things with a `retailerUid`. Returns `nameOf(retailerUid)`. */
export async function readShopNames(db, things) {
  const uids = things.map(({ retailerUid }) => retailerUid);
  const rows = await db
    .selectFrom('users')
    .select(['uid', 'businessName'])
    .where(isAnyOf(db, 'uid', uids))
    .execute();
  const names = new Map(rows.map(({ uid, businessName }) => [uid, businessName]));
  return (uid) => names.get(uid);
}

/** A page of a distributor's standing orders for which the job has not yet decided `date`. */
export const readUndecided = prepared((db, { distributorUid, date, afterId, most }) =>
  joinConnection(selectStandingOrders(db))
    .where('standingOrders.distributorUid', '=', distributorUid)
    .where('standingOrders.id', '>', afterId)
    .where('decidedThrough', '<', date)
    .where('connections.status', '=', 'accepted')
    .orderBy('standingOrders.id')
    .limit(most),
);

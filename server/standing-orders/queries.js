import { ofPair } from '../connections/pair-queries.js';
import { readPage } from '../db/paging.js';
import { prepared } from '../db/prepared.js';

/** A `dueAt` in the past, so that the job's next run takes the row. */
export const DUE_AT_ONCE = new Date(0).toISOString();

/** How weekdays and dates are stored. */
export const sortedUnique = (values) => [...new Set(values)].sort();

const JSON_COLUMNS = ['weekdays', 'lines', 'skipDates', 'overrides', 'outcomes'];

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

const selectOwn = (db, retailerUid, id) =>
  selectStandingOrders(db).where((where) => where.and({ id, retailerUid }));

export const findOwnRow = (db, retailerUid, id) => selectOwn(db, retailerUid, id).executeTakeFirst();

export const lockOwnRow = (tx, retailerUid, id) =>
  tx.locking(selectOwn(tx.db, retailerUid, id)).executeTakeFirst();

/** The `{ id, slot, weekdays }` of each of the pair's standing orders. */
export async function readSchedulesOfPair(db, pair) {
  const rows = await db
    .selectFrom('standingOrders')
    .select(['id', 'slot', 'weekdays'])
    .where(ofPair(pair))
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, weekdays: JSON.parse(row.weekdays) }));
}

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
    .where((eb) => eb('lines', 'like', `%${id}%`).or('overrides', 'like', `%${id}%`));

export async function countStandingOrdersUsing(db, item) {
  const { count } = await using(db, item)
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** The standing orders of connected shops that hold the item. */
export const findRowsUsing = (db, item) =>
  using(db, item)
    .$call(joinConnection)
    .where('connections.status', '=', 'accepted')
    .select(['standingOrders.id', 'standingOrders.retailerUid', 'lines', 'overrides', 'decidedThrough'])
    .orderBy('standingOrders.id')
    .execute();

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

import { earliestToday } from '../../rules/dates.js';
import { readPage } from '../db/paging.js';

const selectHolidays = (db) => db.selectFrom('holidays').selectAll('holidays');

/** A shop's own holidays, or those of a distributor's connected shops, that end on `today` or later. */
export function readHolidayPage(db, { role, uid }, { today, retailerUid, date, limit, cursor }) {
  let query = selectHolidays(db).where('to', '>=', today);
  query =
    role === 'retailer'
      ? query.where('holidays.retailerUid', '=', uid)
      : query
          .innerJoin('connections', 'connections.retailerUid', 'holidays.retailerUid')
          .where('connections.distributorUid', '=', uid)
          .where('connections.status', '=', 'accepted');
  if (retailerUid) query = query.where('holidays.retailerUid', '=', retailerUid);
  if (date) query = query.where('from', '<=', date).where('to', '>=', date);
  return readPage(query, { by: ['holidays.id'], limit, cursor });
}

export const readHolidaysOf = (db, retailerUid) =>
  selectHolidays(db).where('retailerUid', '=', retailerUid).execute();

export const insertHoliday = (tx, holiday) => tx.db.insertInto('holidays').values(holiday).execute();

export const updateHoliday = (tx, { id, from, to }) =>
  tx.db.updateTable('holidays').set({ from, to }).where('id', '=', id).execute();

export const deleteHoliday = (tx, id) => tx.db.deleteFrom('holidays').where('id', '=', id).execute();

export const deleteHolidaysOf = (tx, retailerUid) =>
  tx.db.deleteFrom('holidays').where('retailerUid', '=', retailerUid).execute();

/** The distributors that the shop trades with, or may still get an order from. */
export async function distributorsOf(db, retailerUid, now) {
  const connected = db
    .selectFrom('connections')
    .select('distributorUid')
    .where((where) => where.and({ retailerUid, status: 'accepted' }));
  const delivering = db
    .selectFrom('orders')
    .select('distributorUid')
    .where('retailerUid', '=', retailerUid)
    .where('deliveryDate', '>=', earliestToday(now));
  const rows = await connected.union(delivering).execute();
  return rows.map((row) => row.distributorUid).sort();
}

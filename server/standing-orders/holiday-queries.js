import { prepared } from '../db/prepared.js';
import { isAnyOf } from '../db/sets.js';

const selectHolidays = prepared((db, { uids, date }) =>
  db
    .selectFrom('holidays')
    .selectAll()
    .where(isAnyOf(db, 'retailerUid', uids))
    .where('to', '>=', date),
);

/** Reads the holidays that end on `date` or later, for things with a `retailerUid`. Returns `holidaysOf(thing)`. */
export async function readHolidays(db, things, date) {
  const byShop = new Map(things.map(({ retailerUid }) => [retailerUid, []]));
  for (const holiday of await selectHolidays(db, { uids: [...byShop.keys()], date })) {
    byShop.get(holiday.retailerUid).push(holiday);
  }
  return ({ retailerUid }) => byShop.get(retailerUid);
}

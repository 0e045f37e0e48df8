import { sql } from 'kysely';
import { locking } from '../db/locking.js';
import { prepared } from '../db/prepared.js';
import { hasKeyIn, insertRows, isAnyOf, updateFrom } from '../db/sets.js';
import { fromRow, selectStandingOrders } from './queries.js';

/** The keys of the next `most` due standing orders, after the given key. */
export const readDue = prepared((db, { now, most, dueAt, distributorUid, id }) =>
  db
    .selectFrom('standingOrders')
    .select(['dueAt', 'distributorUid', 'id'])
    .where('dueAt', '<=', now)
    .where(sql`("dueAt", "distributorUid", "id") > (${dueAt}, ${distributorUid}, ${id})`)
    .orderBy('dueAt')
    .orderBy('distributorUid')
    .orderBy('id')
    .limit(most),
);

// SQLite stores the rows in this order, so it finds them without a second index.
const KEY = ['distributorUid', 'id'];

// A disconnect pauses these rows before it cancels orders, so their locks put it wholly before or after.
const selectLocked = prepared((db, { keys }) =>
  locking(
    db,
    selectStandingOrders(db)
      .where(hasKeyIn(db, 'standingOrders', KEY, keys))
      .orderBy('id'),
  ),
);

/** Locks and reads those that are still due: another run, or a pause, may have come first. */
export async function lockDue(tx, keys) {
  const rows = await selectLocked(tx.db, { keys: JSON.stringify(keys, KEY) });
  return rows.filter(({ dueAt }) => dueAt !== null && dueAt <= tx.at).map(fromRow);
}

const PROGRESS = [
  'decidedThrough',
  'dueAt',
  'lastGeneratedDate',
  'outcomes',
  'paused',
  'resumeOn',
  'skipDates',
  'overrides',
];

export const storeProgress = prepared((db, { rows }) =>
  updateFrom(db, 'standingOrders', 'id', PROGRESS, rows),
);

export const insertUnannounced = (tx, counts) => insertRows(tx.db, 'unannouncedOrders', counts);

export async function distributorsWithUnannounced(db) {
  const rows = await db.selectFrom('unannouncedOrders').select('distributorUid').distinct().execute();
  return rows.map((row) => row.distributorUid);
}

/** Deletes those distributors' counts of new orders, and returns them. */
export const takeUnannounced = (tx, uids) =>
  tx.db
    .deleteFrom('unannouncedOrders')
    .where(isAnyOf(tx.db, 'distributorUid', uids))
    .returningAll()
    .execute();

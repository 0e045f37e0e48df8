// The outbox and the notices hold the same messages: one until it is sent, the other until it is dismissed or out of date.
import { sql } from 'kysely';
import { readPage } from '../db/paging.js';
import { prepared } from '../db/prepared.js';
import { hasKeyIn, insertFrom, isAnyOf, updateFrom } from '../db/sets.js';

const COLUMNS = ['id', 'uid', 'fromUid', 'message', 'createdAt'];

export const insertPushes = prepared((db, { rows }) => insertFrom(db, 'outbox', COLUMNS, rows));

export const insertNotices = prepared((db, { rows }) =>
  insertFrom(db, 'notices', [...COLUMNS, 'about', 'expiresAt'], rows),
);

/** `rows` holds `{ uid, about }`. Gives the `uid` of each notice that went. */
export const deleteNoticesAbout = prepared((db, { rows }) =>
  db
    .deleteFrom('notices')
    .where('about', 'is not', null)
    .where(hasKeyIn(db, 'notices', ['uid', 'about'], rows))
    .returning('uid'),
);

export const readZonesOfDistributors = prepared((db, { uids }) =>
  db
    .selectFrom('users')
    .select(['uid', 'timeZone'])
    .where(isAnyOf(db, 'uid', uids))
    .where('role', '=', 'distributor'),
);

export const readNoticePage = (db, uid, at, { limit, cursor }) =>
  readPage(db.selectFrom('notices').selectAll().where('uid', '=', uid).where('expiresAt', '>', at), {
    by: ['id'],
    direction: 'desc',
    limit,
    cursor,
  });

export const hasNotice = async (db, id) =>
  Boolean(await db.selectFrom('notices').select('id').where('id', '=', id).executeTakeFirst());

/** Whether the account had that notice. */
export async function deleteNotice(tx, uid, id) {
  const { numDeletedRows } = await tx.db
    .deleteFrom('notices')
    .where('id', '=', id)
    .where('uid', '=', uid)
    .executeTakeFirst();
  return Number(numDeletedRows) > 0;
}

export const deleteNoticesThrough = (tx, uid, lastId) =>
  tx.db
    .deleteFrom('notices')
    .where('uid', '=', uid)
    .$if(lastId !== undefined, (notices) => notices.where('id', '<=', lastId))
    .execute();

const KEY_OF_TABLE = { outbox: 'position', notices: 'id' };

export async function deleteMessagesTo(tx, uid) {
  for (const table of Object.keys(KEY_OF_TABLE))
    await tx.db.deleteFrom(table).where('uid', '=', uid).execute();
}

/** Makes a distributor's notices about one shop be about another, so that later news still replaces them. */
export const transferNotices = (tx, { retailerUid: fromUid, distributorUid }, toUid) =>
  tx.db
    .updateTable('notices')
    .set({
      fromUid: sql`replace("fromUid", ${fromUid}, ${toUid})`,
      about: sql`replace("about", ${fromUid}, ${toUid})`,
    })
    .where('uid', '=', distributorUid)
    .where((where) => where('fromUid', '=', fromUid).or('about', 'like', `%${fromUid}%`))
    .execute();

/** Replaces each message that names the account with `rewrite(message)`, and unlinks it from the account. */
export async function rewriteMessagesFrom(tx, uid, rewrite) {
  for (const [table, key] of Object.entries(KEY_OF_TABLE)) {
    const found = await tx.db.selectFrom(table).select([key, 'message']).where('fromUid', '=', uid).execute();
    const rows = found.map((row) => ({ ...row, message: rewrite(JSON.parse(row.message)) }));
    await updateFrom(tx.db, table, key, ['message'], JSON.stringify(rows)).set({ fromUid: null }).execute();
  }
}

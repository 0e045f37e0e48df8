// Lists sorted by name. A row that is renamed between two pages would be listed twice or never, so
// later pages sort it by the name that it had when the first was read.
import { sql } from 'kysely';
import { onPostgres } from './dialect.js';
import { isText, pageOfRows, readCursor } from './paging.js';

const latestRename = sql`(select coalesce(max("position"), 0) from "renames")`;

const nameAsOf = (rename, table, key) => sql`coalesce(
  (select "sortName" from "renames" where "id" = ${sql.ref(`${table}.${key}`)} and "position" > ${rename}
    order by "position" limit 1),
  ${sql.ref(`${table}.sortName`)}
)`;

/** Records the old `sortName` of a renamed user or item. `uid` is the account that it belongs to. */
export async function noteRename(tx, { id, uid, sortName }) {
  // Positions must be committed in their order. Readers are not held up.
  if (onPostgres(tx.db)) await sql`lock table "renames" in exclusive mode`.execute(tx.db);
  await tx.db.insertInto('renames').values({ id, uid, sortName, createdAt: tx.at }).execute();
}

export const forgetNamesOfRow = (tx, id) => tx.db.deleteFrom('renames').where('id', '=', id).execute();

export const forgetNames = (tx, uid) => tx.db.deleteFrom('renames').where('uid', '=', uid).execute();

/** One page of `query` by the `sortName` of `table`, whose key is `key`, and then by the selected column `id`. */
export async function readPageByName(query, { table, key, id, limit, cursor }) {
  if (cursor === undefined) {
    query = query.select([sql.ref(`${table}.sortName`).as('pagedName'), latestRename.as('pagedAsOf')]);
  } else {
    const [asOf, lastName, lastId] = readCursor(cursor, [Number.isSafeInteger, isText, isText]);
    const name = nameAsOf(asOf, table, key);
    query = query
      .select([name.as('pagedName'), sql`cast(${asOf} as bigint)`.as('pagedAsOf')])
      .where(sql`(${name}, ${sql.ref(id)}) > (${lastName}, ${lastId})`);
  }
  const rows = await query
    .orderBy('pagedName')
    .orderBy(id)
    .limit(limit + 1)
    .execute();
  return pageOfRows(rows, limit, (last) => [last.pagedAsOf, last.pagedName, last.id]);
}

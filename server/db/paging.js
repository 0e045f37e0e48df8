import { sql } from 'kysely';
import { invalid } from '../base/refusals.js';

export const isText = (key) => typeof key === 'string' && !key.includes('\0');

/** The keys in a cursor, one for each of `checks`. */
export function readCursor(cursor, checks) {
  try {
    const keys = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    const isRight = Array.isArray(keys) && keys.length === checks.length;
    if (isRight && checks.every((check, index) => check(keys[index]))) return keys;
  } catch {
    // Refused below, like any other cursor that this server did not make.
  }
  throw invalid('cursor', 'This cursor is not valid');
}

/** `{ data, next }` from up to `limit` + 1 rows. `keysOf(row)` gives what the cursor after a row holds. */
export function pageOfRows(rows, limit, keysOf) {
  if (rows.length <= limit) return { data: rows, next: null };
  const next = Buffer.from(JSON.stringify(keysOf(rows[limit - 1]))).toString('base64url');
  return { data: rows.slice(0, limit), next };
}

/**
 * One page of `query`, as `{ data, next }`. `by` names selected text columns that never change and together
 * are unique, so pages neither repeat nor drop rows while others write.
 */
export async function readPage(query, { by, direction = 'asc', limit, cursor, fieldsOf = (row) => row }) {
  if (cursor !== undefined) {
    const after = sql.raw(direction === 'asc' ? '>' : '<');
    const keys = readCursor(cursor, Array(by.length).fill(isText));
    query = query.where(sql`(${sql.join(by.map((column) => sql.ref(column)))}) ${after} (${sql.join(keys)})`);
  }
  const sorted = by.reduce((partial, column) => partial.orderBy(column, direction), query);
  const keysOf = (row) => by.map((column) => fieldsOf(row)[column.split('.').at(-1)]);
  return pageOfRows(await sorted.limit(limit + 1).execute(), limit, keysOf);
}

/** A page whose rows each hold their own `json`, as the bytes of a reply. No long string is made on the way. */
export function pageBytes({ data, next }) {
  const rows = data.flatMap(({ json }, index) => (index === 0 ? json : [',', json]));
  const parts = ['{"data":[', ...rows, `],"next":${JSON.stringify(next)}}`];
  const bytes = Buffer.allocUnsafe(parts.reduce((length, part) => length + Buffer.byteLength(part), 0));
  parts.reduce((offset, part) => offset + bytes.write(part, offset), 0);
  return bytes;
}

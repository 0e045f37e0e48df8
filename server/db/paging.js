import { sql } from 'kysely';
import { invalid } from '../http/errors.js';

function readCursor(cursor, length) {
  try {
    const keys = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    const isKey = (key) => typeof key === 'string' && !key.includes('\0');
    if (Array.isArray(keys) && keys.length === length && keys.every(isKey)) return keys;
  } catch {
    // Refused below, like any other cursor that this server did not make.
  }
  throw invalid('cursor', 'This cursor is not valid');
}

/**
 * One page of `query`, as `{ data, next }`. `by` names selected text columns that together are unique;
 * paging by key neither repeats nor drops rows while others write.
 */
export async function readPage(query, { by, direction = 'asc', limit, cursor, fieldsOf = (row) => row }) {
  if (cursor !== undefined) {
    const after = sql.raw(direction === 'asc' ? '>' : '<');
    const keys = readCursor(cursor, by.length);
    query = query.where(sql`(${sql.join(by.map((column) => sql.ref(column)))}) ${after} (${sql.join(keys)})`);
  }
  const sorted = by.reduce((partial, column) => partial.orderBy(column, direction), query);
  const rows = await sorted.limit(limit + 1).execute();
  if (rows.length <= limit) return { data: rows, next: null };

  const last = fieldsOf(rows[limit - 1]);
  const lastKeys = by.map((column) => last[column.split('.').at(-1)]);
  return { data: rows.slice(0, limit), next: Buffer.from(JSON.stringify(lastKeys)).toString('base64url') };
}

/** A page whose rows each hold their own `json`, as the bytes of a reply. No long string is made on the way. */
export function pageBytes({ data, next }) {
  const rows = data.flatMap(({ json }, index) => (index === 0 ? json : [',', json]));
  const parts = ['{"data":[', ...rows, `],"next":${JSON.stringify(next)}}`];
  const bytes = Buffer.allocUnsafe(parts.reduce((length, part) => length + Buffer.byteLength(part), 0));
  parts.reduce((offset, part) => offset + bytes.write(part, offset), 0);
  return bytes;
}

import { sql } from 'kysely';
import { onPostgres } from './dialect.js';

const text = (characters) => sql.raw(`'${characters}'`);

// Each of these makes a field for `jsonText` from a column or an expression. A null is written as null.

/** A number, or text that is already JSON. */
export const verbatim = (value) => sql`coalesce(cast(${value} as text), 'null')`;

/** Text of the server's own making that needs no escaping, such as an id or a date. */
export const plain = (value) => sql`coalesce('"' || ${value} || '"', 'null')`;

/** Any text. */
export const escaped = (value, db) =>
  onPostgres(db) ? sql`coalesce(to_json(${value})::text, 'null')` : sql`json_quote(${value})`;

/**
 * An expression for the JSON text of an object with those `{ name: field }`. Reading one text for each row is
 * several times faster than reading a value for each column, and the text can be sent on as it is.
 */
export function jsonText(db, fields) {
  const parts = Object.entries(fields).flatMap(([name, field], index) => [
    text(`${index === 0 ? '{' : ','}"${name}":`),
    field,
  ]);
  const expression = sql`concat(${sql.join([...parts, text('}')])})`;
  return sql.raw(expression.compile(db).sql);
}

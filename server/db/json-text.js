import { sql } from 'kysely';
import { onPostgres } from './dialect.js';

const text = (characters) => sql.raw(`'${characters}'`);

/** A field whose column holds a number or JSON, and is never null. */
export const verbatim = (column) => () => [sql.ref(column)];

/** A field of the server's own making, such as an id or a date, that is never null and needs no escaping. */
export const plain = (column) => () => [text('"'), sql.ref(column), text('"')];

/** A field of any text, or null. */
export const escaped = (column, whenNull) => (db) => {
  const value = whenNull ? sql`coalesce(${sql.ref(column)}, ${sql.lit(whenNull)})` : sql.ref(column);
  return [onPostgres(db) ? sql`coalesce(to_json(${value})::text, 'null')` : sql`json_quote(${value})`];
};

/**
 * An expression for the JSON text of an object with those `{ name: field }`. One text a row crosses from
 * the database several times faster than a value a column, and can be sent on as it is.
 */
export function jsonText(db, fields) {
  const parts = Object.entries(fields).flatMap(([name, field], index) => [
    text(`${index === 0 ? '{' : ','}"${name}":`),
    ...field(db),
  ]);
  const expression = sql`concat(${sql.join([...parts, text('}')])})`;
  return sql.raw(expression.compile(db).sql);
}

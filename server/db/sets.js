// Any number of values or rows as one parameter, so that a query's text never grows.
import { sql } from 'kysely';
import { onPostgres } from './dialect.js';

/** A condition: the column holds one of `values`, an array. */
export const isAnyOf = (db, column, values) =>
  onPostgres(db)
    ? sql`${sql.ref(column)} = any(${values})`
    : sql`${sql.ref(column)} in (select value from json_each(${values}))`;

/** A subquery over `json`, the text of an array of objects that hold those columns of `table`. */
export function rowsOf(db, table, columns, json) {
  if (onPostgres(db)) {
    const names = sql.join(columns.map((column) => sql.ref(column)));
    return sql`(select ${names} from json_populate_recordset(null::${sql.table(table)}, ${json}))`;
  }
  const fields = columns.map((column) => sql`value ->> ${sql.lit(column)} as ${sql.ref(column)}`);
  return sql`(select ${sql.join(fields)} from jsonb_each(${json}))`;
}

/** A condition: the `key` columns are those of one of the rows in `json` (see `rowsOf`). */
export const hasKeyIn = (db, table, key, json) =>
  sql`(${sql.join(key.map((column) => sql.ref(column)))}) in ${rowsOf(db, table, key, json)}`;

/** An insert of the rows in `json` (see `rowsOf`), to which `onConflict` and `returning` can be added. */
export const insertFrom = (db, table, columns, json) =>
  db
    .insertInto(table)
    .columns(columns)
    // Without a WHERE, SQLite reads a following ON CONFLICT as part of a join.
    .expression(sql`select * from ${rowsOf(db, table, columns, json)} as given where true`);

/** Inserts rows that all have the first one's columns. */
export async function insertRows(db, table, rows) {
  if (rows.length > 0) await insertFrom(db, table, Object.keys(rows[0]), JSON.stringify(rows)).execute();
}

/** An update of `columns` to their values in `json` (see `rowsOf`), whose rows are `given` and matched on `key`. */
export const updateFrom = (db, table, key, columns, json) =>
  db
    .updateTable(table)
    .from(rowsOf(db, table, [key, ...columns], json).as('given'))
    .set(({ ref }) => Object.fromEntries(columns.map((column) => [column, ref(`given.${column}`)])))
    .whereRef(`${table}.${key}`, '=', `given.${key}`);

/** A table expression with a row for each element of a JSON array column; read it with `fieldOf`. */
export const elementsOf = (db, column) =>
  onPostgres(db) ? sql`jsonb_array_elements(${sql.ref(column)}::jsonb)` : sql`jsonb_each(${sql.ref(column)})`;

export const fieldOf = (element, name) => sql`(${sql.table(element)}.value ->> ${sql.lit(name)})`;

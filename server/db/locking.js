import { onPostgres } from './dialect.js';

const CLAUSES = { update: 'forUpdate', share: 'forShare', key: 'forKeyShare' };

/**
 * Keeps the rows that `query` reads as they are until the transaction ends; `table` narrows that to one
 * of a join's. SQLite has one writer at a time, so there is nothing to add.
 */
export const locking = (db, query, strength = 'update', table = undefined) =>
  onPostgres(db) ? query[CLAUSES[strength]](table) : query;

import { inBatches } from './batches.js';
import { builtOnce, prepared } from './prepared.js';

const KEYS_PER_QUERY = 200;

/**
 * Returns `find(db, key)` for one row outside a transaction, where lookups that wait together share a query.
 * `build(db, { keys })` selects the rows, each with its key in `keyField`.
 */
export function sharedLookup(keyField, build) {
  const readRows = prepared(build);
  const queueFor = builtOnce((db) => {
    async function findAll(lookups) {
      const rows = await readRows(db, { keys: lookups.map(({ key }) => key) });
      const rowOf = new Map(rows.map((row) => [row[keyField], row]));
      return lookups.map(({ key }) => rowOf.get(key));
    }
    return inBatches(findAll, { most: KEYS_PER_QUERY });
  });
  return (db, key) => queueFor(db)({ key });
}

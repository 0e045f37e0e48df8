import { LISTED_PREFIX } from '../../rules/listed-shops.js';
import { insertRows } from '../db/sets.js';

export const isListed = (where) => where('connections.retailerUid', 'like', `${LISTED_PREFIX}%`);

export async function countListedShops(db, distributorUid) {
  const { count } = await db
    .selectFrom('connections')
    .select(({ fn }) => fn.countAll().as('count'))
    .where((where) => where.and({ distributorUid, status: 'accepted' }))
    .where(isListed)
    .executeTakeFirstOrThrow();
  return count;
}

export const insertConnections = (tx, rows) => insertRows(tx.db, 'connections', rows);

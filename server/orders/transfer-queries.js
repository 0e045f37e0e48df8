// A listed shop's orders pass to its account, or go with its distributor's.
import { sql } from 'kysely';
import { isListedIn } from '../connections/listed-queries.js';
import { unindexedDistributor } from './queries.js';

/** Gives a pair's orders to another shop, which also takes its place in their timelines. */
export function transferOrders(tx, { retailerUid: fromUid, distributorUid }, toUid) {
  const renamed = (column) => sql`replace(${sql.ref(column)}, ${fromUid}, ${toUid})`;
  return tx.db
    .updateTable('orders')
    .set({ retailerUid: toUid, history: renamed('history'), changes: renamed('changes') })
    .where('retailerUid', '=', fromUid)
    .where(unindexedDistributor, '=', distributorUid)
    .returning(['retailerUid', 'distributorUid', 'deliveryDate'])
    .execute();
}

export const deleteListedOrders = (tx, distributorUid) =>
  tx.db
    .deleteFrom('orders')
    .where('distributorUid', '=', distributorUid)
    .where(isListedIn('retailerUid'))
    .execute();

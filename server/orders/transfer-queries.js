// A listed shop's orders pass to its account, or go with its distributor's.
import { isListedIn } from '../connections/listed-queries.js';
import { unindexedDistributor } from './queries.js';

/** Gives a listed shop's orders to an account. Their timelines stay true, as only the distributor is in them. */
export const transferOrders = (tx, listed, retailerUid) =>
  tx.db
    .updateTable('orders')
    .set({ retailerUid })
    .where('retailerUid', '=', listed.retailerUid)
    .where(unindexedDistributor, '=', listed.distributorUid)
    .returning(['retailerUid', 'distributorUid', 'deliveryDate', 'status'])
    .execute();

export const deleteListedOrders = (tx, distributorUid) =>
  tx.db
    .deleteFrom('orders')
    .where('distributorUid', '=', distributorUid)
    .where(isListedIn('retailerUid'))
    .execute();

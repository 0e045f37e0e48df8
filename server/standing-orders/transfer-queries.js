// A listed shop's standing orders pass to its account, or end when it is removed.
import { ofPair } from '../connections/pair-queries.js';
import { fromRow, selectStandingOrders } from './queries.js';

const PARTIES = ['id', 'retailerUid', 'distributorUid'];

/** The job takes these locks too, so it runs wholly before or after whoever holds them. */
export async function lockStandingOrdersOfShops(tx, distributorUid, retailerUids) {
  const ofShops = selectStandingOrders(tx.db)
    .where('retailerUid', 'in', retailerUids)
    .where('distributorUid', '=', distributorUid);
  return (await tx.locking(ofShops.orderBy('id')).execute()).map(fromRow);
}

export const transferStandingOrders = (tx, pair, retailerUid) =>
  tx.db.updateTable('standingOrders').set({ retailerUid }).where(ofPair(pair)).returning(PARTIES).execute();

export const deleteStandingOrdersOfPair = (tx, pair) =>
  tx.db.deleteFrom('standingOrders').where(ofPair(pair)).returning(PARTIES).execute();

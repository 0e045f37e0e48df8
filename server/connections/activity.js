import { findOrders, unindexedDistributor } from '../orders/queries.js';
import { countRunningStandingOrders } from '../standing-orders/upkeep.js';

/** What a pair has ordered, and what a disconnect would cancel and pause. */
export async function activityOf(db, { retailerUid, distributorUid }) {
  const ofPair = (orders) =>
    orders.where('orders.retailerUid', '=', retailerUid).where(unindexedDistributor, '=', distributorUid);
  const [counts, [lastOrder = null], runningStandingOrders] = await Promise.all([
    ofPair(db.selectFrom('orders'))
      .select(({ fn }) => [
        fn.countAll().as('orderCount'),
        fn.countAll().filterWhere('status', '=', 'pending').as('pendingOrders'),
      ])
      .executeTakeFirst(),
    findOrders(db, (orders) =>
      ofPair(orders).orderBy('orders.deliveryDate', 'desc').orderBy('orders.id', 'desc').limit(1),
    ),
    countRunningStandingOrders(db, { retailerUid, distributorUid }),
  ]);
  return { ...counts, lastOrder, runningStandingOrders };
}

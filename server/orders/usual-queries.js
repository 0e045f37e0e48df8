import { sql } from 'kysely';
import { COUNTED_STATUSES } from '../../rules/order-status.js';
import { RECENT_DAYS } from '../../rules/usual.js';
import { readPage } from '../db/paging.js';
import { prepared } from '../db/prepared.js';
import { rowsOf } from '../db/sets.js';
import { unindexedDistributor } from './queries.js';

/** A page of a distributor's connected shops, or of just that one, as `{ retailerUid }`. */
export function readShopPage(db, { distributorUid, retailerUid, limit, cursor }) {
  const shops = db
    .selectFrom('connections')
    .select('retailerUid')
    .where('distributorUid', '=', distributorUid)
    .where('status', '=', 'accepted')
    .$if(retailerUid !== undefined, (all) => all.where('retailerUid', '=', retailerUid));
  return readPage(shops, { by: ['retailerUid'], limit, cursor });
}

/** The last `RECENT_DAYS` dates before `date` on which each of the `shops` (JSON) wanted milk, with all their orders. */
export const readRecentOrders = prepared((db, { shops, distributorUid, date }) => {
  const ofShopBefore = (orders) =>
    orders
      .whereRef('orders.retailerUid', '=', 'shop.retailerUid')
      .where(unindexedDistributor, '=', distributorUid)
      .where('orders.deliveryDate', '<', date);
  const firstRecentDate = ofShopBefore(db.selectFrom('orders'))
    .select('orders.deliveryDate')
    .distinct()
    .where('orders.status', 'in', COUNTED_STATUSES)
    .where(sql`coalesce("orders"."orderedLines", "orders"."lines") <> '[]'`)
    .orderBy('orders.deliveryDate', 'desc')
    .limit(1)
    .offset(RECENT_DAYS - 1);
  // Materialized, so that each shop's date is found once and bounds the read of its index.
  const withFirstDates = db.with(
    (name) => name('shop').materialized(),
    () =>
      db
        .selectFrom(rowsOf(db, 'orders', ['retailerUid'], shops).as('shop'))
        .select(['shop.retailerUid', sql`coalesce(${firstRecentDate}, '')`.as('firstDate')]),
  );
  return ofShopBefore(withFirstDates.selectFrom('shop').crossJoin('orders'))
    .whereRef('orders.deliveryDate', '>=', 'shop.firstDate')
    .select(['orders.retailerUid', 'deliveryDate', 'slot', 'status', 'lines', 'orderedLines']);
});

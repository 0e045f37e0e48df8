import { sendAll } from '../push/send.js';
import { priceNotices } from './notices.js';
import { joinConnection, readDistributor } from './queries.js';

// An item's id is a UUID of the server's making: it holds no wildcard, and appears in lines only as an id.
const using = (db, { id, distributorUid }) =>
  db
    .selectFrom('standingOrders')
    .where('standingOrders.distributorUid', '=', distributorUid)
    .where((eb) => eb('lines', 'like', `%${id}%`).or('overrides', 'like', `%${id}%`));

export async function countStandingOrdersUsing(db, item) {
  const { count } = await using(db, item)
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** One notice to each connected shop that has the item on a standing order. */
export async function tellOfPriceChange(tx, item, oldPrice) {
  const shops = await using(tx.db, item)
    .$call(joinConnection)
    .where('connections.status', '=', 'accepted')
    .select((eb) => ['standingOrders.retailerUid', eb.fn.min('standingOrders.id').as('id')])
    .groupBy('standingOrders.retailerUid')
    .execute();
  if (shops.length === 0) return;

  const distributor = await readDistributor(tx.db, item.distributorUid);
  await sendAll(tx, priceNotices(shops, distributor, item, oldPrice));
}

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

function holdsOtherUnit({ lines, overrides, decidedThrough }, item) {
  const daysAhead = JSON.parse(overrides).filter(({ date }) => date > decidedThrough);
  return [...JSON.parse(lines), ...daysAhead.flatMap((day) => day.lines)].some(
    ({ itemId, unit }) => itemId === item.id && unit !== item.unit,
  );
}

/**
 * One notice to each connected shop that has the item on a standing order. It opens one that needs a new
 * quantity, if the shop has such.
 */
export async function tellOfPriceChange(tx, item, before) {
  const rows = await using(tx.db, item)
    .$call(joinConnection)
    .where('connections.status', '=', 'accepted')
    .select(['standingOrders.id', 'standingOrders.retailerUid', 'lines', 'overrides', 'decidedThrough'])
    .orderBy('standingOrders.id')
    .execute();
  if (rows.length === 0) return;

  const byShop = new Map();
  for (const { id, retailerUid, ...terms } of rows) {
    const inOldUnit = holdsOtherUnit(terms, item);
    if (inOldUnit || !byShop.has(retailerUid)) byShop.set(retailerUid, { id, retailerUid, inOldUnit });
  }
  const distributor = await readDistributor(tx.db, item.distributorUid);
  await sendAll(tx, priceNotices([...byShop.values()], distributor, item, before));
}

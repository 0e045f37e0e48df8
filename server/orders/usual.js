// What each of a distributor's shops usually orders.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { usualOf } from '../../rules/usual.js';
import { readRecentOrders, readShopPage } from './usual-queries.js';

const SHOPS_PER_READ = 100;

/** `{ retailerUid, ...usualOf }` for those `shops` that had ordered before `date`. */
async function readUsuals(db, shops, { distributorUid, date }) {
  const ordersOf = new Map(shops.map(({ retailerUid }) => [retailerUid, []]));
  for (const row of await readRecentOrders(db, { shops: JSON.stringify(shops), distributorUid, date })) {
    row.lines = JSON.parse(row.lines);
    row.orderedLines = JSON.parse(row.orderedLines);
    ordersOf.get(row.retailerUid).push(row);
  }
  return [...ordersOf].flatMap(([retailerUid, orders]) => {
    const usual = usualOf(orders);
    return usual ? [{ retailerUid, ...usual }] : [];
  });
}

/** A page of them. The date's own orders are left out, so that a slip in one never passes for usual. */
export async function listUsualOrders(db, asked) {
  const { data: shops, next } = await readShopPage(db, asked);
  const data = [];
  for (let from = 0; from < shops.length; from += SHOPS_PER_READ) {
    data.push(...(await readUsuals(db, shops.slice(from, from + SHOPS_PER_READ), asked)));
    await yieldToEventLoop();
  }
  return { data, next };
}

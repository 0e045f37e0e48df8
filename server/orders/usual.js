// What each of a distributor's shops usually orders.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { lastOrderDate, usualOf } from '../../rules/usual.js';
import { readRecentOrders, readShopPage } from './usual-queries.js';

export const SHOPS_PER_READ = 100;

async function readUsuals(db, shops, { distributorUid, date }) {
  const ordersOf = new Map(shops.map(({ retailerUid }) => [retailerUid, []]));
  for (const row of await readRecentOrders(db, { shops: JSON.stringify(shops), distributorUid, date })) {
    row.lines = JSON.parse(row.lines);
    row.orderedLines = JSON.parse(row.orderedLines);
    ordersOf.get(row.retailerUid).push(row);
  }
  return [...ordersOf].flatMap(([retailerUid, orders]) => {
    const usual = usualOf(orders);
    return usual ? [{ retailerUid, lastDate: lastOrderDate(orders), ...usual }] : [];
  });
}

/**
 * `{ retailerUid, lastDate, ...usualOf }` for those `shops` that had ordered before `asked.date`.
 * The date's own orders are left out, so that a slip in one never passes for usual.
 */
export async function readUsualOrders(db, shops, asked) {
  const usuals = [];
  for (let from = 0; from < shops.length; from += SHOPS_PER_READ) {
    usuals.push(...(await readUsuals(db, shops.slice(from, from + SHOPS_PER_READ), asked)));
    await yieldToEventLoop();
  }
  return usuals;
}

/** A page of them. */
export async function listUsualOrders(db, asked) {
  const { data: shops, next } = await readShopPage(db, asked);
  return { data: await readUsualOrders(db, shops, asked), next };
}

// Reads any number of orders a few at a time. No transaction is held, and other requests run in between.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { DELETED_NAME } from '../../rules/deleted-account.js';
import { readCountedPage, readParties } from './queries.js';

export const ORDERS_PER_READ = 500;

async function addParties(db, orders, parties) {
  const unread = [];
  function partyOf(uid) {
    if (!parties.has(uid)) {
      parties.set(uid, { uid, name: DELETED_NAME, area: null });
      unread.push(uid);
    }
    return parties.get(uid);
  }
  for (const order of orders) {
    order.retailer = partyOf(order.retailerUid);
    order.distributor = partyOf(order.distributorUid);
  }
  if (unread.length === 0) return;
  for (const { uid, businessName, area, timeZone } of await readParties(db, { uids: unread })) {
    Object.assign(parties.get(uid), { name: businessName ?? DELETED_NAME, area, timeZone });
  }
}

/**
 * Yields lists of the caller's open and delivered orders that match `asked`, earliest date first.
 * Each order has its `retailer` and `distributor`, as `{ uid, name, area, timeZone }`.
 */
export async function* orderBatches(db, caller, asked) {
  const own = `${caller.role}Uid`;
  if ((asked[own] ?? caller.uid) !== caller.uid) return;
  const filter = { ...asked, [own]: caller.uid };

  const parties = new Map();
  let cursor;
  do {
    const { data, next } = await readCountedPage(db, filter, { limit: ORDERS_PER_READ, cursor });
    await addParties(db, data, parties);
    yield data;
    cursor = next;
    await yieldToEventLoop();
  } while (cursor);
}

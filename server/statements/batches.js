// Reads any number of orders a few at a time. No transaction is held, and other requests run in between.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { ROLES } from '../../rules/connection-status.js';
import { DELETED_NAME } from '../../rules/deleted-account.js';
import { readCountedPage, readParties } from './queries.js';

export const ORDERS_PER_READ = 500;

async function addParties(db, orders, parties) {
  const uids = new Set(orders.flatMap((order) => [order.retailerUid, order.distributorUid]));
  const unknown = [...uids].filter((uid) => !parties.has(uid));
  if (unknown.length > 0) {
    // A listed shop that joins its account meanwhile has no row left.
    for (const uid of unknown) parties.set(uid, { uid, name: DELETED_NAME, area: null });
    for (const { businessName, ...party } of await readParties(db, { uids: unknown })) {
      parties.set(party.uid, { ...party, name: businessName ?? DELETED_NAME });
    }
  }
  for (const order of orders) {
    for (const role of ROLES) order[role] = parties.get(order[`${role}Uid`]);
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
    for (const order of data) order.lines = JSON.parse(order.lines);
    await addParties(db, data, parties);
    yield data;
    cursor = next;
    await yieldToEventLoop();
  } while (cursor);
}

import { markOrdered } from '../items/queries.js';
import { withdrawReminders } from '../push/send.js';
import { MOST_ANNOUNCED_WHOLE, announceDates, announceOrders } from './announce.js';
import { newOrder } from './fields.js';
import { findOrders } from './queries.js';
import { storeOrders } from './write-queries.js';

export const itemIdsOf = (orders) => orders.flatMap((order) => order.lines.map((line) => line.itemId));

/**
 * Makes orders from OrderDrafts, and shows them on streams; pushes are left to the caller.
 * Returns the orders whose slot was free.
 */
export async function insertOrders(tx, drafts) {
  const orders = drafts.map((draft) => newOrder(tx, draft));
  const stored = await storeOrders(tx, orders);
  const ids = stored.map(({ id }) => id);
  await markOrdered(tx, itemIdsOf(stored));
  await withdrawReminders(tx, stored);
  if (ids.length > MOST_ANNOUNCED_WHOLE) announceDates(tx, stored);
  else announceOrders(tx, await findOrders(tx.db, { ids }));
  return stored;
}

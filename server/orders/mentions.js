// Orders outlive an account, and their notes and reasons may say who it was.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { earliestToday } from '../../rules/dates.js';
import { isOpenOrder } from '../../rules/order-status.js';
import { TYPED_FIELDS, lockTexts, readTextsBefore } from './mention-queries.js';
import { updateOrders } from './write-queries.js';

const mentions = (order, erase) =>
  TYPED_FIELDS.some((field) => order[field] && erase(order[field]) !== order[field]);

/**
 * Reads a user's whole history a page at a time, so that the deletion's write holds nobody up for it.
 * Returns the orders that may mention them by then: those with `ids`, and any for dates from `newFrom`.
 */
export async function findMentions({ db, clock }, user, erase) {
  const newFrom = earliestToday(clock.now());
  const ids = [];
  let cursor;
  do {
    const { data, next } = await readTextsBefore(db, user, newFrom, cursor);
    // An open order can still be given a reason.
    for (const order of data) if (isOpenOrder(order) || mentions(order, erase)) ids.push(order.id);
    cursor = next;
    await yieldToEventLoop();
  } while (cursor);
  return { ids, newFrom };
}

export async function eraseMentions(tx, user, erase, found) {
  const orders = (await lockTexts(tx, user, found)).filter((order) => mentions(order, erase));
  for (const order of orders) for (const field of TYPED_FIELDS) order[field] &&= erase(order[field]);
  await updateOrders(tx, orders, TYPED_FIELDS);
}

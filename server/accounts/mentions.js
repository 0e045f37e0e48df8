// Orders outlive an account, and their notes and reasons may say who it was.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { earliestToday } from '../../rules/dates.js';
import { isOpenOrder } from '../../rules/order-status.js';
import { readPage } from '../db/paging.js';
import { isAnyOf, updateFrom } from '../db/sets.js';

const TEXTS = ['note', 'rejectReason', 'cancelReason'];
const PAGE = { by: ['deliveryDate', 'id'], limit: 2000 };

const selectTexts = (db) => db.selectFrom('orders').select(['id', 'deliveryDate', 'status', ...TEXTS]);

const ordersOf = (db, { uid, role }) => selectTexts(db).where(`${role}Uid`, '=', uid);

const mentions = (order, erase) =>
  TEXTS.some((field) => order[field] && erase(order[field]) !== order[field]);

/**
 * Reads a user's whole history a page at a time, so that the deletion's write holds nobody up for it.
 * Returns the orders that may mention them by then: those with `ids`, and any for dates from `newFrom`.
 */
export async function findMentions({ db, clock }, user, erase) {
  const newFrom = earliestToday(clock.now());
  const past = ordersOf(db, user).where('deliveryDate', '<', newFrom);
  const ids = [];
  let cursor;
  do {
    const { data, next } = await readPage(past, { ...PAGE, cursor });
    // An open order can still be given a reason.
    for (const order of data) if (isOpenOrder(order) || mentions(order, erase)) ids.push(order.id);
    cursor = next;
    await nextTurn();
  } while (cursor);
  return { ids, newFrom };
}

export async function eraseMentions(tx, user, erase, { ids, newFrom }) {
  const lock = (query) => tx.locking(query.orderBy('id')).execute();
  const orders = [
    ...(await lock(selectTexts(tx.db).where(isAnyOf(tx.db, 'id', ids)))),
    ...(await lock(ordersOf(tx.db, user).where('deliveryDate', '>=', newFrom))),
  ].filter((order) => mentions(order, erase));
  for (const order of orders) for (const field of TEXTS) order[field] &&= erase(order[field]);
  await updateFrom(tx.db, 'orders', 'id', TEXTS, JSON.stringify(orders)).execute();
}

// Orders outlive an account, and their notes and reasons may say who it was.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { dateAfter, earliestToday } from '../../rules/dates.js';
import { LIMITS } from '../../rules/limits.js';
import { isOpenOrder } from '../../rules/order-status.js';
import { TYPED_FIELDS, lockTexts, readTextsBefore } from './mention-queries.js';
import { updateOrders } from './write-queries.js';

/** A row of texts with all that was typed erased, or null when it holds nothing to erase. */
function erased(row, erase) {
  let differs = false;
  function clean(text) {
    const cleaned = text && erase(text);
    differs ||= cleaned !== text;
    return cleaned;
  }
  const typed = TYPED_FIELDS.map((field) => [field, clean(row[field])]);
  const changes = JSON.parse(row.changes).map(({ note, orderNote, ...change }) => ({
    ...change,
    note: clean(note),
    orderNote: orderNote && { from: clean(orderNote.from), to: clean(orderNote.to) },
  }));
  return differs ? { id: row.id, ...Object.fromEntries(typed), changes } : null;
}

/**
 * Reads a user's whole history a page at a time, so that the deletion's write holds nobody up for it.
 * Returns the orders that may mention them by then: those with `ids`, and any for dates from `newFrom`.
 */
export async function findMentions({ db, clock }, user, erase) {
  // A delivered order can still be adjusted, with a note.
  const newFrom = dateAfter(earliestToday(clock.now()), -LIMITS.daysToAdjust);
  const ids = [];
  let cursor;
  do {
    const { data, next } = await readTextsBefore(db, user, newFrom, cursor);
    // An open order can still be given a reason.
    for (const order of data) if (isOpenOrder(order) || erased(order, erase)) ids.push(order.id);
    cursor = next;
    await yieldToEventLoop();
  } while (cursor);
  return { ids, newFrom };
}

export async function eraseMentions(tx, user, erase, found) {
  const orders = (await lockTexts(tx, user, found)).flatMap((row) => erased(row, erase) ?? []);
  await updateOrders(tx, orders, [...TYPED_FIELDS, 'changes']);
}

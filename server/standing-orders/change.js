import { readDistributor } from '../accounts/user-queries.js';
import { calendarOf } from '../calendar/calendar.js';
import { lockPair, pairOf } from '../connections/pair-queries.js';
import { findOrders, lockOrders } from '../orders/queries.js';
import { withdrawNotices } from '../push/send.js';
import { aboutItem } from '../push/topics.js';
import { amend, withDayInLists } from './amend.js';
import { announceChange } from './announce.js';
import { refuseClash } from './create.js';
import { followChange } from './follow.js';
import { lockCatalogue, standingItemIds } from './lines.js';
import { findOwnRow, fromRow, lockOwnRow } from './queries.js';
import { standingOrderNotFound } from './read.js';
import { deleteOwnRow, updateStandingOrder } from './write-queries.js';

async function lockOwnStandingOrder(tx, retailerUid, id) {
  // Read without a lock first, because its connection must be locked before it is.
  const unlocked = await findOwnRow(tx.db, retailerUid, id);
  const connected = unlocked && (await lockPair(tx, unlocked));
  const row = unlocked && (await lockOwnRow(tx, retailerUid, id));
  if (!row) throw standingOrderNotFound();
  return { before: fromRow(row), connected };
}

// Such a notice says what the standing order will do with the item.
const withdrawPriceNotices = (tx, { retailerUid, lines }) =>
  withdrawNotices(
    tx,
    lines.map(({ itemId }) => ({ uid: retailerUid, about: aboutItem(itemId) })),
  );

/** Changes a shop's standing order, with what follows for its orders. Returns `{ orders, warnings }`. */
export async function changeStandingOrder(tx, caller, id, body) {
  const { before, connected } = await lockOwnStandingOrder(tx, caller.uid, id);
  const request = withDayInLists(before, body);
  const pair = pairOf(before);
  const distributor = await readDistributor(tx.db, before.distributorUid);
  const calendar = calendarOf(distributor, tx.now);
  const { moveDates = [] } = body;
  const toMove = moveDates.length > 0 ? await findOrders(tx.db, { ...pair, dates: moveDates }) : [];
  // An order that moves may hold items that the shop has added to it.
  const lines = [...(request.lines ?? []), ...toMove.flatMap((order) => order.lines)];
  const itemIds = standingItemIds([before, { lines, overrides: request.overrides ?? [] }]);
  const itemsById = await lockCatalogue(tx, distributor.uid, itemIds);

  const after = amend(before, request, { today: calendar.today, itemsById, connected });
  await refuseClash(tx, after);

  const isBehind = before.dueAt !== null && before.decidedThrough < calendar.today;
  const orders = await lockOrders(tx, { ...pair, from: isBehind ? before.decidedThrough : calendar.today });
  const inputs = { calendar, itemsById, orders, connected };
  // Lines given for one day replace that day's order even when they equal the stored ones.
  const dayAsked = body.day?.lines ? body.day.date : null;
  const change = { before, after, distributor, inputs, dayAsked, moveDates, byUid: caller.uid };
  const warnings = await followChange(tx, change);

  await updateStandingOrder(tx, after);
  if (body.lines) await withdrawPriceNotices(tx, before);
  announceChange(tx, after);
  const ordersNow = await findOrders(tx.db, { ...pair, from: calendar.today });
  return { orders: ordersNow.filter((order) => order.standingOrderId === id), warnings };
}

/** Orders that it has made stay. */
export async function deleteStandingOrder(tx, retailerUid, id) {
  const deleted = await deleteOwnRow(tx, retailerUid, id);
  if (!deleted) throw standingOrderNotFound();
  await withdrawPriceNotices(tx, fromRow(deleted));
  announceChange(tx, deleted);
}

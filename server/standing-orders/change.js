import { calendarOf } from '../calendar/calendar.js';
import { lockPair, ofPair } from '../connections/pairs.js';
import { findOrders, lockOrders } from '../orders/queries.js';
import { amend, withDayInLists } from './amend.js';
import { refuseClash } from './create.js';
import { followChange } from './follow.js';
import { lockCatalogue } from './lines.js';
import {
  announceChange,
  fromRow,
  itemIdsOf,
  readDistributor,
  selectStandingOrders,
  toRow,
} from './queries.js';
import { missing } from './read.js';

async function lockOwn(tx, retailerUid, id) {
  const query = selectStandingOrders(tx.db).where((eb) => eb.and({ id, retailerUid }));
  const seen = await query.executeTakeFirst();
  const connected = seen && (await lockPair(tx, seen));
  const row = seen && (await tx.locking(query).executeTakeFirst());
  if (!row) throw missing();
  return { before: fromRow(row), connected };
}

const ordersOn = (tx, pair, dates) =>
  dates.length > 0
    ? findOrders(tx.db, (query) => query.where(ofPair(pair)).where('deliveryDate', 'in', dates))
    : [];

/** Changes a shop's standing order, with what follows for its orders. Returns `{ orders, warnings }`. */
export async function changeStandingOrder(tx, retailerUid, id, request) {
  const { before, connected } = await lockOwn(tx, retailerUid, id);
  const wish = withDayInLists(before, request);
  const distributor = await readDistributor(tx.db, before.distributorUid);
  const calendar = calendarOf(distributor, tx.now);
  const { moveDates = [] } = request;
  const toMove = await ordersOn(tx, before, moveDates);
  // An order that moves may hold items that the shop has added to it.
  const lines = [...(wish.lines ?? []), ...toMove.flatMap((order) => order.lines)];
  const itemIds = itemIdsOf([before, { lines, overrides: wish.overrides ?? [] }]);
  const itemsById = await lockCatalogue(tx, distributor.uid, itemIds);

  const after = amend(before, wish, { today: calendar.today, itemsById, connected });
  await refuseClash(tx, after);

  const isBehind = before.dueAt !== null && before.decidedThrough < calendar.today;
  const theirsFrom = (date) => (query) =>
    query.where(ofPair(before)).where('orders.deliveryDate', '>=', date);
  const orders = await lockOrders(tx, theirsFrom(isBehind ? before.decidedThrough : calendar.today));
  const facts = { calendar, itemsById, orders, connected };
  // Asked for by name, a day's lines also replace what the shop has edited into its order.
  const dayAsked = request.day?.lines ? request.day.date : null;
  const warnings = await followChange(tx, { before, after, distributor, facts, dayAsked, moveDates });

  await tx.db.updateTable('standingOrders').set(toRow(after)).where('id', '=', id).execute();
  announceChange(tx, after);
  const ordersNow = await findOrders(tx.db, theirsFrom(calendar.today));
  return { orders: ordersNow.filter((order) => order.standingOrderId === id), warnings };
}

/** Orders that it has made stay. */
export async function deleteStandingOrder(tx, retailerUid, id) {
  const deleted = await tx.db
    .deleteFrom('standingOrders')
    .where((eb) => eb.and({ id, retailerUid }))
    .returningAll()
    .executeTakeFirst();
  if (!deleted) throw missing();
  announceChange(tx, deleted);
}

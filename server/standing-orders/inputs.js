import { isListedShop } from '../../rules/listed-shops.js';
import { readDistributor } from '../accounts/user-queries.js';
import { calendarOf, latestCalendarOf } from '../calendar/calendar.js';
import { findOrders, lockOrders } from '../orders/queries.js';
import { readHolidays } from './holiday-queries.js';
import { lockCatalogue, standingItemIds } from './lines.js';

/** A distributor orders for its listed shops itself, so its own closing times do not bind them. */
export const calendarForShop = (retailerUid, distributor, now) =>
  (isListedShop(retailerUid) ? latestCalendarOf : calendarOf)(distributor, now);

/**
 * Locks the items and orders of a pair whose connection and `standingOrders` are locked. `lines` are any more
 * that a request names. Returns `{ distributor, inputs }`: the distributor's row, and the ScheduleInputs.
 */
export async function lockInputs(tx, pair, { connected, standingOrders, lines = [] }) {
  const distributor = await readDistributor(tx.db, pair.distributorUid);
  const calendar = calendarForShop(pair.retailerUid, distributor, tx.now);
  // The job may be behind, and then the dates that it has not reached count too.
  const running = standingOrders.filter(({ dueAt }) => dueAt !== null);
  const [from] = [calendar.today, ...running.map((each) => each.decidedThrough)].sort();

  // An order may hold items that were added to it by hand.
  const ordered = (await findOrders(tx.db, { ...pair, from })).flatMap((order) => order.lines);
  const itemIds = [...standingItemIds(standingOrders), ...[...lines, ...ordered].map((line) => line.itemId)];
  const itemsById = await lockCatalogue(tx, distributor.uid, itemIds);
  const orders = await lockOrders(tx, { ...pair, from });
  const holidays = (await readHolidays(tx.db, [pair], from))(pair);
  return { distributor, inputs: { calendar, itemsById, orders, connected, holidays, standingOrders } };
}

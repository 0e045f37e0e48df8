import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { indexItems } from '../../rules/order-lines.js';
import { isToBeOrdered, repetitionOn } from '../../rules/schedule.js';
import { readDistributor } from '../accounts/user-queries.js';
import { calendarOf } from '../calendar/calendar.js';
import { readItems } from '../items/queries.js';
import { readOrdersBetween } from '../orders/queries.js';
import { readHolidays } from './holiday-queries.js';
import { calendarForShop } from './inputs.js';
import { standingItemIds } from './lines.js';
import { fromRow, readUndecided } from './queries.js';

const CHUNK = 500;

async function repetitionsToOrder(db, standingOrders, date, { distributor, now }) {
  const itemsById = indexItems(await readItems(db, { ids: standingItemIds(standingOrders) }));
  const ordersOf = await readOrdersBetween(db, standingOrders, date, date);
  const holidaysOf = await readHolidays(db, standingOrders, date);
  const inputsOf = (each) => ({
    calendar: calendarForShop(each.retailerUid, distributor, now),
    itemsById,
    orders: ordersOf(each),
    holidays: holidaysOf(each),
    connected: true,
  });
  return standingOrders
    .map((each) => repetitionOn(each, date, inputsOf(each)))
    .filter((repetition) => repetition && isToBeOrdered(repetition));
}

/** What standing orders will still order for a date after today, as `{ itemId, name, unit, slot, quantity }`. */
export async function expectedQuantities({ db, clock }, distributorUid, date) {
  const terms = { distributor: await readDistributor(db, distributorUid), now: clock.now() };
  if (date <= calendarOf(terms.distributor, terms.now).today) return [];

  const expected = [];
  let rows = await readUndecided(db, { distributorUid, date, afterId: '', most: CHUNK });
  while (rows.length > 0) {
    for (const { slot, lines } of await repetitionsToOrder(db, rows.map(fromRow), date, terms)) {
      for (const line of lines) expected.push({ ...line, slot });
    }
    if (rows.length < CHUNK) break;
    await yieldToEventLoop();
    rows = await readUndecided(db, { distributorUid, date, afterId: rows.at(-1).id, most: CHUNK });
  }
  return expected;
}

import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { indexItems } from '../../rules/order-lines.js';
import { isToBeOrdered, repetitionOn } from '../../rules/planning/schedule.js';
import { readDistributor } from '../accounts/user-queries.js';
import { calendarOf } from '../calendar/calendar.js';
import { readItems } from '../items/queries.js';
import { readOrdersBetween } from '../orders/queries.js';
import { withdrawReminders } from '../push/send.js';
import { readHolidays } from './holiday-queries.js';
import { calendarForShop } from './inputs.js';
import { standingItemIds } from './lines.js';
import { fromRow, readOfPair, readRemindersAfter, readUndecided } from './queries.js';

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
    .map((each) => ({ ...repetitionOn(each, date, inputsOf(each)), retailerUid: each.retailerUid }))
    .filter(isToBeOrdered);
}

/** What standing orders will still order for a date after today, in chunks of repetitions with their `retailerUid`. */
async function* expectedRepetitions(db, date, terms) {
  if (date <= calendarOf(terms.distributor, terms.now).today) return;
  const asked = { distributorUid: terms.distributor.uid, date, most: CHUNK };
  let rows = await readUndecided(db, { ...asked, afterId: '' });
  while (rows.length > 0) {
    yield await repetitionsToOrder(db, rows.map(fromRow), date, terms);
    rows = rows.length < CHUNK ? [] : await readUndecided(db, { ...asked, afterId: rows.at(-1).id });
  }
}

/** Their lines, as `{ itemId, name, unit, slot, quantity }`. */
export async function expectedQuantities({ db, clock }, distributorUid, date) {
  const terms = { distributor: await readDistributor(db, distributorUid), now: clock.now() };
  const expected = [];
  for await (const repetitions of expectedRepetitions(db, date, terms)) {
    for (const { slot, lines } of repetitions) {
      for (const line of lines) expected.push({ ...line, slot });
    }
    await yieldToEventLoop();
  }
  return expected;
}

/** The uids of their shops. `terms` is `{ distributor, now }`. It awaits only SQL, so a write may call it. */
export async function shopsExpectedOn(db, date, terms) {
  const uids = new Set();
  for await (const repetitions of expectedRepetitions(db, date, terms)) {
    for (const { retailerUid } of repetitions) uids.add(retailerUid);
  }
  return [...uids];
}

/** Takes back the reminders for dates that a pair's standing orders, as now stored, will order for. */
export async function withdrawCoveredReminders(tx, pair) {
  const terms = { distributor: await readDistributor(tx.db, pair.distributorUid), now: tx.now };
  const reminders = await readRemindersAfter(tx.db, pair, calendarOf(terms.distributor, tx.now).today);
  const standingOrders = reminders.length > 0 ? await readOfPair(tx.db, pair) : [];
  for (const reminder of reminders) {
    const coming = await repetitionsToOrder(tx.db, standingOrders, reminder.deliveryDate, terms);
    if (coming.length > 0) await withdrawReminders(tx, [reminder]);
  }
}

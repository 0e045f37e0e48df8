// A distributor reminds shops to order, each at most once for a date.
import { dateLabel } from '../../rules/dates.js';
import { LIMITS } from '../../rules/limits.js';
import { holidayOn } from '../../rules/planning/schedule.js';
import { SLOTS, dayOf, isSlotOpen } from '../../rules/slots.js';
import { readDistributor } from '../accounts/user-queries.js';
import { lockSelf } from '../accounts/users.js';
import { BROWSER_PUSH_LIFETIME_MS } from '../base/lifetimes.js';
import { unprocessable } from '../base/refusals.js';
import { calendarOf } from '../calendar/calendar.js';
import { lockConnectionsOf } from '../connections/queries.js';
import { sendAll, withdrawReminders } from '../push/send.js';
import { aboutReminder } from '../push/topics.js';
import { shopsExpectedOn } from '../standing-orders/expected.js';
import { readHolidays } from '../standing-orders/holiday-queries.js';
import { insertReminders, readAccountsWithoutOrder, readReminders } from './queries.js';

const takesOrders = (calendar, date) => SLOTS.some((slot) => isSlotOpen(calendar, date, slot));

function checkDate(calendar, date) {
  if (!dayOf(calendar, date))
    throw unprocessable('date_out_of_range', `Choose a date from today to ${LIMITS.daysAhead} days ahead`);
  if (!takesOrders(calendar, date))
    throw unprocessable('slot_closed', `Shops cannot order for ${dateLabel(date)}, so none is reminded`);
}

/** The shops already `reminded` for a date, and those that a standing order will still order for. */
export async function remindersOn(db, distributorUid, date, now) {
  const terms = { distributor: await readDistributor(db, distributorUid), now };
  return {
    reminded: await readReminders(db, { distributorUid, deliveryDate: date }),
    standing: await shopsExpectedOn(db, date, terms),
  };
}

async function shopsToRemind(tx, distributorUid, { date, retailerUids }) {
  const { reminded, standing } = await remindersOn(tx.db, distributorUid, date, tx.now);
  const spared = new Set([...reminded.map((each) => each.retailerUid), ...standing]);
  const chosen = retailerUids && new Set(retailerUids);
  const shops = (await readAccountsWithoutOrder(tx.db, distributorUid, date)).filter(
    ({ retailerUid }) => !spared.has(retailerUid) && (!chosen || chosen.has(retailerUid)),
  );
  const holidaysOf = await readHolidays(tx.db, shops, date);
  return shops.filter((shop) => !holidayOn(holidaysOf(shop), date));
}

/** How long shops can still order for the date. */
function timeLeft(calendar, date) {
  const open = SLOTS.filter((slot) => isSlotOpen(calendar, date, slot));
  const closings = open.map((slot) => Date.parse(dayOf(calendar, date)[slot].closesAt));
  return Math.max(...closings) - Date.parse(calendar.now);
}

function reminderPush(reminder, { name, note, lifetimeMs }) {
  const { retailerUid, distributorUid, deliveryDate } = reminder;
  const sentence = `${name} has no order from you for ${dateLabel(deliveryDate)} yet.`;
  return {
    uid: retailerUid,
    from: { uid: distributorUid, name },
    title: 'Reminder to order',
    body: note ? `${sentence} “${note}”` : sentence,
    target: { type: 'day', id: deliveryDate },
    stored: true,
    lastDay: deliveryDate,
    lifetimeMs,
    reminds: { deliveryDate },
    about: aboutReminder(reminder),
  };
}

/** `asked` is `{ date, note?, retailerUids? }`. Returns `{ reminded }`, a count. */
export async function remindShops(tx, caller, asked) {
  const { date, note } = asked;
  const distributor = await lockSelf(tx, caller, 'share');
  const calendar = calendarOf(distributor, tx.now);
  checkDate(calendar, date);
  // An order, a holiday and another reminder each lock the connection too, so they come wholly before or after.
  await lockConnectionsOf(tx, caller.uid);

  const reminders = (await shopsToRemind(tx, caller.uid, asked)).map(({ retailerUid }) => ({
    distributorUid: caller.uid,
    deliveryDate: date,
    retailerUid,
    createdAt: tx.at,
  }));
  await insertReminders(tx, reminders);
  const lifetimeMs = Math.min(timeLeft(calendar, date), BROWSER_PUSH_LIFETIME_MS);
  await sendAll(
    tx,
    reminders.map((reminder) => reminderPush(reminder, { name: distributor.businessName, note, lifetimeMs })),
  );
  if (reminders.length > 0) tx.emit([caller.uid], 'reminders', { date });
  return { reminded: reminders.length };
}

/** Takes back what a shop was reminded of, once it can no longer order from that distributor. */
export async function withdrawRemindersOfPair(tx, pair) {
  await withdrawReminders(tx, await readReminders(tx.db, pair));
}

/** Takes back the reminders for dates that the distributor has just closed. */
export async function withdrawRemindersOfClosedDates(tx, distributorUid) {
  const calendar = calendarOf(await readDistributor(tx.db, distributorUid), tx.now);
  const reminders = await readReminders(tx.db, { distributorUid });
  await withdrawReminders(
    tx,
    reminders.filter(({ deliveryDate }) => !takesOrders(calendar, deliveryDate)),
  );
}

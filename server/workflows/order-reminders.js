// A closed browser can set no alarm, so the server reminds it of a usual order, by the rule that phones use.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '../../rules/dates.js';
import { indexItems } from '../../rules/order-lines.js';
import { wantedLines } from '../../rules/order-changes.js';
import {
  DAYS_REMINDED,
  reminderInstant,
  reminderPush,
  remindersFor,
} from '../../rules/planning/reminders.js';
import { SLOTS } from '../../rules/slots.js';
import { offersOn } from '../../rules/planning/usual-offer.js';
import { RECENT_ORDERS } from '../../rules/usual.js';
import { readDistributor, readDistributors } from '../accounts/user-queries.js';
import { repeatEvery } from '../base/periodic.js';
import { calendarOf } from '../calendar/calendar.js';
import { pairStatus } from '../connections/pair-queries.js';
import { readItems } from '../items/queries.js';
import { findLatestOrdersOfPair } from '../orders/queries.js';
import { markReminded } from '../push/device-queries.js';
import { hasNotice } from '../push/message-queries.js';
import { sendToBrowser } from '../push/send.js';
import { readHolidays } from '../standing-orders/holiday-queries.js';
import { standingItemIds } from '../standing-orders/lines.js';
import { readOfPair } from '../standing-orders/queries.js';
import { readRemindedBrowsers } from './order-reminder-queries.js';

// Any later, the time that a reminder says is left would be far out.
const LATEST_MS = 15 * MINUTE_MS;

const instant = (milliseconds) => new Date(milliseconds).toISOString();

/** The distributor as the shop's app would know it: the `partner` of rules/planning/usual-offer.js. */
async function readPartner(db, pair, calendar) {
  const orders = await findLatestOrdersOfPair(db, pair, RECENT_ORDERS);
  const standingOrders = await readOfPair(db, pair);
  const holidays = (await readHolidays(db, [pair], calendar.today))(pair);
  const ordered = orders.flatMap(wantedLines).map((line) => line.itemId);
  const ids = [...new Set([...ordered, ...standingItemIds(standingOrders)])];
  const itemsById = indexItems(await readItems(db, { ids }));
  return { connected: true, calendar, itemsById, orders, standingOrders, holidays, unsent: [] };
}

/** Reminders up to this instant are done or too late. A mark far ahead was left by a wrong clock. */
function doneThrough({ remindedThrough }, now) {
  const mark = Date.parse(remindedThrough);
  return Math.abs(now - mark) > LATEST_MS ? now - LATEST_MS : mark;
}

/** The browsers for which a reminder's time has come, each with the `distributors` whose slots close then. */
async function findDueBrowsers(db, now) {
  const rows = await readRemindedBrowsers(db, instant(now - DAYS_REMINDED * DAY_MS));
  if (rows.length === 0) return [];
  const uids = [...new Set(rows.map((row) => row.distributorUid))];
  const distributors = new Map((await readDistributors(db, { uids })).map((row) => [row.uid, row]));

  const due = new Map();
  for (const { distributorUid, ...browser } of rows) {
    const distributor = distributors.get(distributorUid);
    const after = doneThrough(browser, now);
    const isDue = calendarOf(distributor, now)
      .days.slice(0, DAYS_REMINDED)
      .flatMap((day) => SLOTS.map((slot) => reminderInstant(day[slot], browser.reminderLead)))
      .some((at) => after < at && at <= now);
    if (!isDue) continue;
    if (!due.has(browser.sessionId)) due.set(browser.sessionId, { ...browser, after, distributors: [] });
    due.get(browser.sessionId).distributors.push(distributor);
  }
  return [...due.values()];
}

async function pushesFor(db, { retailerUid, reminderLead, after, distributors }, now) {
  const pushes = [];
  for (const distributor of distributors) {
    const { uid, businessName: name } = distributor;
    const partner = await readPartner(db, { retailerUid, distributorUid: uid }, calendarOf(distributor, now));
    for (const reminder of remindersFor(partner, reminderLead, after).filter(({ at }) => at <= now)) {
      const words = reminderPush(name, reminder, reminderLead);
      pushes.push({
        ...words,
        uid: retailerUid,
        from: { uid, name },
        lifetimeMs: reminder.at + LATEST_MS - now,
        reminds: { deliveryDate: reminder.deliveryDate, slot: reminder.slot },
      });
    }
  }
  return pushes;
}

/** Sends each reminder that has come due, once, however many servers run this. */
export async function remindBrowsers({ db, write, clock }, signal) {
  const now = clock.now();
  for (const browser of await findDueBrowsers(db, now)) {
    if (signal?.aborted) return;
    const pushes = await pushesFor(db, browser, now);
    await write(async (tx) => {
      if (await markReminded(tx, browser, instant(now))) await sendToBrowser(tx, browser, pushes);
    });
    await yieldToEventLoop();
  }
}

/** Whether a row of the outbox is a reminder to order that has stopped being true while it waited. */
export async function isOutdatedReminder({ db, clock }, { id, uid, fromUid, message }) {
  const { reminds } = JSON.parse(message);
  if (!reminds) return false;
  // A distributor's reminder is for a whole day, and its notice goes once it is untrue.
  if (!reminds.slot) return !(await hasNotice(db, id));

  const pair = { retailerUid: uid, distributorUid: fromUid };
  if ((await pairStatus(db, pair)) !== 'accepted') return true;
  const partner = await readPartner(db, pair, calendarOf(await readDistributor(db, fromUid), clock.now()));
  return !offersOn(partner, reminds.deliveryDate).some(({ slot }) => slot === reminds.slot);
}

export function startOrderReminders(context) {
  const reminding = (signal) => remindBrowsers(context, signal);
  return repeatEvery(MINUTE_MS, reminding, context.log);
}

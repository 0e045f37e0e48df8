// An estimate of what shops that have not ordered for a date still will.
import { LRUCache } from 'lru-cache';
import { MINUTE_MS, dateAfter } from '../../rules/dates.js';
import { indexItems, isOnSale } from '../../rules/order-lines.js';
import { isOnSchedule, isPausedOn } from '../../rules/planning/schedule.js';
import { SLOTS, isSlotOpen } from '../../rules/slots.js';
import { latestCalendarOf } from '../calendar/calendar.js';
import { readItems } from '../items/queries.js';
import { SHOPS_PER_READ, readUsualOrders } from '../orders/usual.js';
import { calendarForShop } from '../standing-orders/inputs.js';
import { readSchedules, readShopsWithoutOrder } from './queries.js';

const DORMANT_AFTER_DAYS = 14;
const REMEMBERED_MS = 10 * MINUTE_MS;
const NOTHING_USUAL = { slots: [], lastDate: '' };

// Each order has the dashboard read again, and hardly moves what is usual. Sizes are in lines.
const remembered = new LRUCache({
  maxSize: 200_000,
  sizeCalculation: ({ slots }) => slots.reduce((size, { lines }) => size + lines.length, 1),
});

/** What each shop usually takes: `{ retailerUid, lastDate, slots: [{ slot, lines }] }`. A few are always read afresh. */
async function habitsOf(db, shops, { distributorUid, date, now }) {
  const keyOf = ({ retailerUid }) => `${distributorUid} ${date} ${retailerUid}`;
  const habits = new Map(shops.map((shop) => [keyOf(shop), remembered.get(keyOf(shop))]));
  const isFresh = (shop) => Math.abs(now - habits.get(keyOf(shop))?.readAt) < REMEMBERED_MS;
  const toRead = shops.length > SHOPS_PER_READ ? shops.filter((shop) => !isFresh(shop)) : shops;

  const usuals = await readUsualOrders(db, toRead, { distributorUid, date });
  const usualsByKey = new Map(usuals.map((usual) => [keyOf(usual), usual]));
  for (const shop of toRead) {
    const usual = usualsByKey.get(keyOf(shop)) ?? NOTHING_USUAL;
    const slots = usual.slots.map((slot) => ({ slot, lines: usual[slot] }));
    const habit = { ...shop, slots, lastDate: usual.lastDate, readAt: now };
    habits.set(keyOf(shop), habit);
    remembered.set(keyOf(shop), habit);
  }
  return [...habits.values()];
}

/** Leaves out shops whose standing order speaks for the date, whether it brings milk, is skipped or is paused. */
async function shopsYetToOrder(db, distributorUid, date) {
  const shops = await readShopsWithoutOrder(db, { distributorUid, date });
  const schedules = await readSchedules(db, { distributorUid, uids: shops.map((shop) => shop.retailerUid) });
  const speaksForDate = (row) =>
    isPausedOn(row, date) || isOnSchedule({ ...row, weekdays: JSON.parse(row.weekdays) }, date);
  const spokenFor = new Set(schedules.filter(speaksForDate).map((row) => row.retailerUid));
  return shops.filter((shop) => !spokenFor.has(shop.retailerUid));
}

/** The likely lines for a date, as `{ retailerUid, itemId, name, unit, slot, quantity }`. */
export async function likelyQuantities({ db, clock }, distributor, date) {
  const now = clock.now();
  const latest = latestCalendarOf(distributor, now);
  if (!SLOTS.some((slot) => isSlotOpen(latest, date, slot))) return [];

  const shops = await shopsYetToOrder(db, distributor.uid, date);
  const activeSince = dateAfter(latest.today, -DORMANT_AFTER_DAYS);
  const wanted = [];
  for (const habit of await habitsOf(db, shops, { distributorUid: distributor.uid, date, now })) {
    if (habit.lastDate < activeSince) continue;
    const { retailerUid } = habit;
    const calendar = calendarForShop(retailerUid, distributor, now);
    for (const { slot, lines } of habit.slots.filter((each) => isSlotOpen(calendar, date, each.slot))) {
      for (const { itemId, unit, quantity } of lines)
        wanted.push({ retailerUid, itemId, unit, slot, quantity });
    }
  }

  const itemsById = indexItems(await readItems(db, { ids: [...new Set(wanted.map((line) => line.itemId))] }));
  return wanted
    .filter((line) => isOnSale(itemsById.get(line.itemId), line.unit))
    .map((line) => Object.assign(line, { name: itemsById.get(line.itemId).name }));
}

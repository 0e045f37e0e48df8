import { dateAfter } from '../../../../rules/dates.js';
import { todayIn } from '../../../../rules/zoned-calendar.js';
import { newId } from '../../../db/ids.js';
import { insertRows } from '../../../db/sets.js';
import { DUE_AT_ONCE, toRow } from '../../../standing-orders/queries.js';

const TIME_ZONE = 'Asia/Kolkata';
const ITEM_NAMES = ['Toned milk', 'Full cream', 'Curd 400 g'];
const SHOPS_AT_ONCE = 2000;

export const ON_HOLIDAY_EVERY = 10;

const account = (tx, role, businessName) => ({
  uid: newId(),
  role,
  businessName,
  timeZone: TIME_ZONE,
  currency: 'INR',
  createdAt: tx.at,
});

async function addDairy(tx, number) {
  const dairy = account(tx, 'distributor', `Dairy ${number}`);
  const items = ITEM_NAMES.map((name) => ({
    id: newId(),
    distributorUid: dairy.uid,
    name,
    sortName: name,
    unit: 'L',
    price: 5600,
    active: 1,
    everOrdered: 0,
    updatedAt: tx.at,
  }));
  await insertRows(tx.db, 'users', [dairy]);
  await insertRows(tx.db, 'items', items);
  return { uid: dairy.uid, items };
}

async function addShops(tx, dairies, { first, count, weekdays, isVaried }) {
  const today = todayIn(TIME_ZONE, tx.now);
  const tables = { users: [], connections: [], standingOrders: [], holidays: [] };
  for (let number = first; number < first + count; number += 1) {
    const shop = account(tx, 'retailer', `Shop ${number}`);
    const dairy = dairies[number % dairies.length];
    const pair = { retailerUid: shop.uid, distributorUid: dairy.uid };
    tables.users.push(shop);
    tables.connections.push({ id: newId(), ...pair, status: 'accepted', requestedAt: tx.at });
    const linesOf = (quantity) => dairy.items.map(({ id, unit }) => ({ itemId: id, quantity, unit }));
    // Shops go to dairies in turn, so this spreads both kinds over every dairy.
    const place = Math.floor(number / dairies.length);
    if (isVaried && place % ON_HOLIDAY_EVERY === 0) {
      tables.holidays.push({ id: newId(), retailerUid: shop.uid, from: today, to: dateAfter(today, 7) });
    }
    const weekdayLines = [[0], [3, 6]].map((days) => ({
      weekdays: days,
      lines: linesOf(41 + (number % 40)),
    }));
    tables.standingOrders.push(
      toRow({
        id: newId(),
        ...pair,
        weekdays,
        slot: 'morning',
        lines: linesOf(1 + (number % 40)),
        weekdayLines: isVaried && place % 3 === 0 ? weekdayLines : [],
        paused: false,
        skipDates: [],
        overrides: [],
        outcomes: [],
        startsOn: dateAfter(today, 1),
        decidedThrough: today,
        dueAt: DUE_AT_ONCE,
        createdAt: tx.at,
      }),
    );
  }
  for (const [table, rows] of Object.entries(tables)) await insertRows(tx.db, table, rows);
}

/**
 * Writes `shops` shops straight to the database, each with a due standing order of three lines. If it `isVaried`,
 * a tenth are on holiday and a third have weekday quantities. Returns the dairies.
 */
export async function seedStandingOrders(
  { write },
  { shops, distributors, weekdays = [0, 1, 2, 3, 4, 5, 6], isVaried = false },
) {
  const dairies = await write(async (tx) => {
    const added = [];
    while (added.length < distributors) added.push(await addDairy(tx, added.length));
    return added;
  });
  for (let first = 0; first < shops; first += SHOPS_AT_ONCE) {
    await write((tx) =>
      addShops(tx, dairies, { first, count: Math.min(SHOPS_AT_ONCE, shops - first), weekdays, isVaried }),
    );
  }
  return dairies;
}

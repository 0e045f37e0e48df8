import { dateAfter } from '../../../../rules/dates.js';
import { todayIn } from '../../../../rules/zoned-calendar.js';
import { newId } from '../../../db/ids.js';
import { insertRows } from '../../../db/sets.js';
import { DUE_AT_ONCE, toRow } from '../../../standing-orders/queries.js';

const TIME_ZONE = 'Asia/Kolkata';
const ITEM_NAMES = ['Toned milk', 'Full cream', 'Curd 400 g'];
const SHOPS_AT_ONCE = 2000;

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

async function addShops(tx, dairies, { first, count, weekdays }) {
  const today = todayIn(TIME_ZONE, tx.now);
  const tables = { users: [], connections: [], standingOrders: [] };
  for (let number = first; number < first + count; number += 1) {
    const shop = account(tx, 'retailer', `Shop ${number}`);
    const dairy = dairies[number % dairies.length];
    const pair = { retailerUid: shop.uid, distributorUid: dairy.uid };
    tables.users.push(shop);
    tables.connections.push({ id: newId(), ...pair, status: 'accepted', requestedAt: tx.at });
    tables.standingOrders.push(
      toRow({
        id: newId(),
        ...pair,
        weekdays,
        slot: 'morning',
        lines: dairy.items.map(({ id, unit }) => ({ itemId: id, quantity: 1 + (number % 40), unit })),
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

/** Writes `shops` shops straight to the database, each with a due standing order of three lines. Returns the dairies. */
export async function seedStandingOrders(
  { write },
  { shops, distributors, weekdays = [0, 1, 2, 3, 4, 5, 6] },
) {
  const dairies = await write(async (tx) => {
    const added = [];
    while (added.length < distributors) added.push(await addDairy(tx, added.length));
    return added;
  });
  for (let first = 0; first < shops; first += SHOPS_AT_ONCE) {
    await write((tx) =>
      addShops(tx, dairies, { first, count: Math.min(SHOPS_AT_ONCE, shops - first), weekdays }),
    );
  }
  return dairies;
}

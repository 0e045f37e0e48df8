import { dateAfter, datesFrom } from '../../rules/dates.js';
import { COUNTED_STATUSES, ORDER_STATUSES } from '../../rules/order-status.js';
import { SLOTS, inDeliveryOrder } from '../../rules/slots.js';
import { compareText } from '../../rules/sorting.js';
import { sumOf } from '../../rules/sums.js';
import { searchForm } from '../../rules/text.js';
import { readDistributor } from '../accounts/user-queries.js';
import { expectedQuantities } from '../standing-orders/expected.js';
import { likelyQuantities } from './likely.js';
import { countByDateAndStatus, countConnections, countOpenOrders, sumQuantities } from './queries.js';

const WEEK = 7;

/** One row for each item and unit, so that litres are never added to crates, under the last name given. */
function itemTotals(sums) {
  const totals = new Map();
  for (const { itemId, name, unit, slot, quantity } of sums) {
    const key = `${itemId} ${unit}`;
    if (!totals.has(key)) totals.set(key, { itemId, unit, quantity: 0, morning: 0, evening: 0 });
    const total = Object.assign(totals.get(key), { name });
    total[slot] += quantity;
    total.quantity += quantity;
  }
  const rows = [...totals].map(([key, total]) => ({
    ...total,
    sortKey: `${searchForm(total.name)}\0${key}`,
  }));
  return rows.sort((a, b) => compareText(a.sortKey, b.sortKey));
}

const earlierNameFirst = (a, b) => compareText(a.namedAt, b.namedAt) || compareText(a.name, b.name);

function countShops(lines) {
  const among = (some) => new Set(some.map((line) => line.retailerUid)).size;
  const bySlot = SLOTS.map((slot) => [slot, among(lines.filter((line) => line.slot === slot))]);
  return { total: among(lines), ...Object.fromEntries(bySlot) };
}

export async function readDashboard(context, distributorUid, date) {
  const from = dateAfter(date, 1 - WEEK);
  const distributor = await readDistributor(context.db, distributorUid);
  const [counts, sums, expected, likely] = await Promise.all([
    countByDateAndStatus(context.db, { distributorUid, from, to: date }),
    sumQuantities(context.db, { distributorUid, date }),
    expectedQuantities(context, distributorUid, date),
    likelyQuantities(context, distributor, date),
  ]);
  const rowFor = (day, status) => counts.find((row) => row.deliveryDate === day && row.status === status);
  const countOf = (day, status) => rowFor(day, status)?.count ?? 0;

  return {
    date,
    total: sumOf(COUNTED_STATUSES, (status) => countOf(date, status)),
    amount: sumOf(COUNTED_STATUSES, (status) => rowFor(date, status)?.amount ?? 0),
    ...Object.fromEntries(ORDER_STATUSES.map((status) => [status, countOf(date, status)])),
    items: itemTotals(sums.sort(earlierNameFirst)),
    expected: itemTotals(expected),
    likely: itemTotals(likely),
    likelyShops: countShops(likely),
    week: datesFrom(from, WEEK).map((day) => ({ date: day, delivered: countOf(day, 'delivered') })),
  };
}

export async function readSummary(db, distributorUid) {
  const [[connections], openDays] = await Promise.all([
    countConnections(db, { distributorUid }),
    countOpenOrders(db, { distributorUid }),
  ]);
  return { ...connections, openDays: openDays.sort(inDeliveryOrder((day) => day.date)) };
}

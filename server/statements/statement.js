import { compareText } from '../../rules/sorting.js';
import { searchForm } from '../../rules/text.js';
import { todayIn } from '../../rules/zoned-calendar.js';
import { orderBatches } from './batches.js';

/**
 * The row of that id, currency and unit among `rows`, which `newRow()` makes when there is none.
 * Joining the three into one key for each line would be much slower.
 */
function rowIn(rows, id, { currency, unit }, newRow) {
  const known = rows.get(id)?.find((row) => row.currency === currency && row.unit === unit);
  if (known) return known;
  const row = { ...newRow(), currency, unit, amount: 0 };
  rows.set(id, [...(rows.get(id) ?? []), row]);
  return row;
}

function byName(rows) {
  const keyed = [...rows].flatMap(([id, group]) =>
    group.map((row) => [`${searchForm(row.name)}\0${id}`, row]),
  );
  return keyed.sort(([a], [b]) => compareText(a, b)).map(([, row]) => row);
}

function addLines(items, { lines, distributorUid, currency }) {
  let total = 0;
  for (const { itemId, name, unit, unitPrice, quantity } of lines) {
    const item = rowIn(items, itemId, { currency, unit }, () => ({ itemId, distributorUid, quantity: 0 }));
    item.name = name;
    item.quantity += quantity;
    item.amount += unitPrice * quantity;
    total += unitPrice * quantity;
  }
  return total;
}

function totalsOf(parties) {
  const totals = {};
  for (const { currency, orders, amount } of [...parties.values()].flat()) {
    totals[currency] ??= { currency, orders: 0, amount: 0 };
    totals[currency].orders += orders;
    totals[currency].amount += amount;
  }
  return Object.values(totals).sort((a, b) => compareText(a.currency, b.currency));
}

/** The caller's Statement. It stops short, and gives nothing, once `isAbandoned()`. */
export async function readStatement({ db, clock }, caller, asked, isAbandoned) {
  const [items, parties, todays] = [new Map(), new Map(), {}];
  const otherRole = caller.role === 'retailer' ? 'distributor' : 'retailer';
  const todayOf = ({ timeZone }) => (todays[timeZone] ??= todayIn(timeZone, clock.now()));
  let stillOpen = 0;

  for await (const orders of orderBatches(db, caller, asked)) {
    if (isAbandoned()) return undefined;
    for (const order of orders) {
      if (order.status === 'delivered') {
        const { currency, [otherRole]: other } = order;
        const party = rowIn(parties, other.uid, { currency }, () => ({ ...other, orders: 0 }));
        party.orders += 1;
        party.amount += addLines(items, order);
      } else if (order.deliveryDate < todayOf(order.distributor)) {
        stillOpen += 1;
      }
    }
  }
  return { totals: totalsOf(parties), items: byName(items), parties: byName(parties), stillOpen };
}

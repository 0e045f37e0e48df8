import { compareText } from '../../rules/sorting.js';
import { searchForm } from '../../rules/text.js';
import { todayIn } from '../../rules/zoned-calendar.js';
import { orderBatches } from './batches.js';

function rowIn(rows, key, newRow) {
  if (!rows.has(key)) rows.set(key, newRow());
  return rows.get(key);
}

function byName(rows) {
  const keyed = [...rows].map(([key, row]) => [`${searchForm(row.name)}\0${key}`, row]);
  return keyed.sort(([a], [b]) => compareText(a, b)).map(([, row]) => row);
}

function addLines(items, { lines, distributorUid, currency }) {
  let total = 0;
  for (const { itemId, name, unit, unitPrice, quantity } of lines) {
    const newItem = () => ({ itemId, distributorUid, unit, currency, quantity: 0, amount: 0 });
    const item = rowIn(items, `${itemId} ${unit} ${currency}`, newItem);
    item.name = name;
    item.quantity += quantity;
    item.amount += unitPrice * quantity;
    total += unitPrice * quantity;
  }
  return total;
}

function totalsOf(parties) {
  const totals = new Map();
  for (const { currency, orders, amount } of parties.values()) {
    const total = rowIn(totals, currency, () => ({ currency, orders: 0, amount: 0 }));
    total.orders += orders;
    total.amount += amount;
  }
  return [...totals.values()].sort((a, b) => compareText(a.currency, b.currency));
}

/** The caller's Statement. It stops short, and gives nothing, once `isAbandoned()`. */
export async function readStatement({ db, clock }, caller, asked, isAbandoned) {
  const [items, parties, todays] = [new Map(), new Map(), new Map()];
  const otherRole = caller.role === 'retailer' ? 'distributor' : 'retailer';
  const todayOf = ({ uid, timeZone }) => rowIn(todays, uid, () => todayIn(timeZone, clock.now()));
  let stillOpen = 0;

  for await (const orders of orderBatches(db, caller, asked)) {
    if (isAbandoned()) return undefined;
    for (const order of orders) {
      if (order.status === 'delivered') {
        const { currency, [otherRole]: other } = order;
        const newParty = () => ({ ...other, currency, orders: 0, amount: 0 });
        const party = rowIn(parties, `${other.uid} ${currency}`, newParty);
        party.orders += 1;
        party.amount += addLines(items, order);
      } else if (order.deliveryDate < todayOf(order.distributor)) {
        stillOpen += 1;
      }
    }
  }
  return { totals: totalsOf(parties), items: byName(items), parties: byName(parties), stillOpen };
}

import { lineKey, supplyRows } from '@rules/order-changes';
import { isCountedOrder } from '@rules/order-status';
import { compareText } from '@rules/sorting';
import { searchForm } from '@rules/text';

/** What these orders add up to, by item and unit, with a quantity for each status that counts. */
export function loadOf(orders) {
  const rows = new Map();
  for (const order of orders.filter(isCountedOrder)) {
    // An item that ran out keeps its row, so that it can be given back.
    for (const { itemId, name, unit, quantity } of supplyRows(order)) {
      const key = lineKey({ itemId, unit });
      if (!rows.has(key)) rows.set(key, { itemId, name, unit, pending: 0, confirmed: 0, delivered: 0 });
      rows.get(key)[order.status] += quantity;
    }
  }
  return [...rows.values()].sort((a, b) => compareText(searchForm(a.name), searchForm(b.name)));
}

import { searchForm } from '@rules/text';

// Orders keep their identity until they change, so a day's names are folded once, not at each keystroke.
const foldedNames = new WeakMap();

function foldedName(order) {
  if (!foldedNames.has(order)) foldedNames.set(order, searchForm(order.retailerName));
  return foldedNames.get(order);
}

export const byShopName = (a, b) => (foldedName(a) < foldedName(b) ? -1 : 1);

/** The areas of these orders as `{ value, label }`. "Kothrud" and "kothrud " are one. */
export function areasOf(orders) {
  const spellings = new Set(orders.map((order) => order.retailerArea).filter(Boolean));
  const areas = new Map(
    [...spellings]
      .sort()
      .reverse()
      .map((label) => [searchForm(label), label]),
  );
  return [...areas.keys()].sort().map((value) => ({ value, label: areas.get(value) }));
}

/** The orders in that area (a `value` of `areasOf`) whose shop's name holds every word of the search. */
export function narrowed(orders, { area, search }) {
  const words = searchForm(search).split(' ').filter(Boolean);
  if (!area && words.length === 0) return orders;
  return orders.filter(
    (order) =>
      words.every((word) => foldedName(order).includes(word)) &&
      (!area || searchForm(order.retailerArea ?? '') === area),
  );
}

export const withStatus = (orders, status) =>
  status ? orders.filter((order) => order.status === status) : orders;

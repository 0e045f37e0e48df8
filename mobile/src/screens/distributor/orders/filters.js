import { isDate } from '@rules/dates';
import { ORDER_STATUSES } from '@rules/order-status';
import { SLOTS } from '@rules/slots';
import { compareText } from '@rules/sorting';
import { nameMatcher, searchForm, searchableName } from '@rules/text';

/** A route's filters. Params may be typed into a browser's address bar, so unknown values are dropped. */
export const readFilters = ({ date, slot, round, status, area, search = '' } = {}) => ({
  date: isDate(date) ? date : undefined,
  slot: SLOTS.find((known) => known === slot),
  status: ORDER_STATUSES.find((known) => known === status),
  round,
  area,
  search,
});

// Orders keep their identity until they change, so a day's names are folded once, not at each keystroke.
const foldedNames = new WeakMap();

function foldedName(order) {
  if (!foldedNames.has(order)) foldedNames.set(order, searchableName(order.retailerName));
  return foldedNames.get(order);
}

export const byShopName = (a, b) => compareText(foldedName(a), foldedName(b));

/** Compares orders by their stops on a chosen `round`, and otherwise by name. `book` is the RoundBook. */
export const inStopOrder = (book, round) => (a, b) => (round && book.byStop(a, b)) || byShopName(a, b);

/** The areas of these orders, by name. "Kothrud" and "kothrud " are one. */
export function areasOf(orders) {
  const spellings = new Set(orders.map((order) => order.retailerArea).filter(Boolean));
  const areas = new Map(
    [...spellings]
      .sort()
      .reverse()
      .map((label) => [searchForm(label), label]),
  );
  return [...areas.keys()].sort().map((folded) => areas.get(folded));
}

/** The orders in that area whose shop's name holds every word of the search. */
export function narrowed(orders, { area, search }) {
  if (!area && !search) return orders;
  const matches = nameMatcher(search);
  const foldedArea = area && searchForm(area);
  return orders.filter(
    (order) => matches(foldedName(order)) && (!area || searchForm(order.retailerArea ?? '') === foldedArea),
  );
}

/** The orders with those `ids`, or all of them without any. */
export function onlyTicked(orders, ids) {
  const ticked = new Set(ids);
  return ids ? orders.filter(({ id }) => ticked.has(id)) : orders;
}

export const withStatus = (orders, status) =>
  status ? orders.filter((order) => order.status === status) : orders;

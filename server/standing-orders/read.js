// Standing orders as the API shows them, with the names of their parties and items.
import { isListedShop } from '../../rules/listed-shops.js';
import { indexItems } from '../../rules/order-lines.js';
import { notFound } from '../base/refusals.js';
import { readItems } from '../items/queries.js';
import { standingItemIds } from './lines.js';
import { findVisibleRows, fromRow, readVisiblePage } from './queries.js';

// A shop cannot list inactive items, so its lines carry their names.
async function withItemNames(db, rows) {
  const standingOrders = rows.map(fromRow);
  const itemsById = indexItems(await readItems(db, { ids: standingItemIds(standingOrders) }));
  const named = (entry) => ({
    ...entry,
    lines: entry.lines.map((line) => ({ ...line, name: itemsById.get(line.itemId)?.name ?? '' })),
  });
  return standingOrders.map((each) => ({
    ...named(each),
    weekdayLines: each.weekdayLines.map(named),
    overrides: each.overrides.map(named),
    listed: isListedShop(each.retailerUid),
  }));
}

export const standingOrderNotFound = () => notFound('This standing order');

export async function findStandingOrder(db, caller, id) {
  const rows = await findVisibleRows(db, caller, id);
  return (await withItemNames(db, rows))[0];
}

export async function listStandingOrders(db, caller, query) {
  const { data, next } = await readVisiblePage(db, caller, query);
  return { data: await withItemNames(db, data), next };
}

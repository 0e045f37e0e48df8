// Standing orders as the API shows them, with the names of their parties and items.
import { indexItems } from '../../rules/order-lines.js';
import { readPage } from '../db/paging.js';
import { notFound } from '../http/errors.js';
import { fromRow, itemIdsOf, readItems, selectStandingOrders } from './queries.js';

const visibleTo = (db, caller) =>
  selectStandingOrders(db)
    .innerJoin('users as retailer', 'retailer.uid', 'standingOrders.retailerUid')
    .innerJoin('users as distributor', 'distributor.uid', 'standingOrders.distributorUid')
    .select([
      'retailer.businessName as retailerName',
      'distributor.businessName as distributorName',
      'distributor.currency',
    ])
    .where(`${caller.role}Uid`, '=', caller.uid);

// A shop cannot list inactive items, so its lines carry their names.
async function withItemNames(db, rows) {
  const standingOrders = rows.map(fromRow);
  const itemsById = indexItems(await readItems(db, { ids: itemIdsOf(standingOrders) }));
  const named = (holder) => ({
    ...holder,
    lines: holder.lines.map((line) => ({ ...line, name: itemsById.get(line.itemId)?.name ?? '' })),
  });
  return standingOrders.map((each) => ({ ...named(each), overrides: each.overrides.map(named) }));
}

export const missing = () => notFound('This standing order');

export async function findStandingOrder(db, caller, id) {
  const rows = await visibleTo(db, caller).where('standingOrders.id', '=', id).execute();
  return (await withItemNames(db, rows))[0];
}

export async function listStandingOrders(db, caller, { retailerUid, distributorUid, limit, cursor }) {
  const query = visibleTo(db, caller).where((eb) => eb.and({ retailerUid, distributorUid }));
  const { data, next } = await readPage(query, { by: ['standingOrders.id'], limit, cursor });
  return { data: await withItemNames(db, data), next };
}

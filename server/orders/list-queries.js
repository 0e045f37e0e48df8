import { OPEN_STATUSES } from '../../rules/order-status.js';
import { pageBytes, readPage } from '../db/paging.js';
import { elementsOf, fieldOf } from '../db/sets.js';
import { openSlotsOf, selectShownOrders, toOrder, unindexedDistributor } from './queries.js';

const BY = ['orders.deliveryDate', 'orders.id'];

const FILTERS = {
  date: ['orders.deliveryDate', '='],
  from: ['orders.deliveryDate', '>='],
  to: ['orders.deliveryDate', '<='],
  slot: ['orders.slot', '='],
  status: ['orders.status', '='],
  retailerUid: ['orders.retailerUid', '='],
};

const onDatesWithOpenOrders = (query, uid) =>
  query.where('orders.deliveryDate', 'in', (within) => openSlotsOf(within, uid).select('deliveryDate'));

const readOrderPage = async (query, { limit, cursor }) =>
  pageBytes(await readPage(query, { by: BY, direction: 'desc', limit, cursor, fieldsOf: toOrder }));

/** Narrows to a distributor's orders by the index that leaves the fewest to read. */
function ofDistributor(query, uid, { retailerUid, date, status }) {
  if (retailerUid) return query.where(unindexedDistributor, '=', uid);
  const own = query.where('orders.distributorUid', '=', uid);
  return date || !OPEN_STATUSES.includes(status) ? own : onDatesWithOpenOrders(own, uid);
}

/** The JSON of a page of the caller's orders, latest delivery date first. */
export async function readOrders({ db, clock }, caller, { limit, cursor, ...asked }) {
  const own = `${caller.role}Uid`;
  if ((asked[own] ?? caller.uid) !== caller.uid) return pageBytes({ data: [], next: null });
  const filters = { ...asked, [own]: caller.uid };

  let query = selectShownOrders(db, caller, clock.now());
  if (filters.distributorUid) query = ofDistributor(query, filters.distributorUid, filters);
  for (const [name, comparison] of Object.entries(FILTERS)) {
    if (filters[name] !== undefined) query = query.where(...comparison, filters[name]);
  }
  return readOrderPage(query, { limit, cursor });
}

/** As `readOrders`, for a distributor's open orders that supply an item. */
export function readOpenOrdersWithItem({ db, clock }, caller, itemId, page) {
  const linesOfItem = db
    .selectFrom(elementsOf(db, 'orders.lines').as('line'))
    .select('line.value')
    .where(fieldOf('line', 'itemId'), '=', itemId);
  const query = selectShownOrders(db, caller, clock.now())
    .where('orders.distributorUid', '=', caller.uid)
    .where('orders.status', 'in', OPEN_STATUSES)
    .where(({ exists }) => exists(linesOfItem));
  return readOrderPage(onDatesWithOpenOrders(query, caller.uid), page);
}

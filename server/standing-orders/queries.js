import { prepared } from '../db/prepared.js';
import { isAnyOf } from '../db/sets.js';

/** A `dueAt` before any clock's time. */
export const DUE_AT_ONCE = new Date(0).toISOString();

/** How weekdays and dates are stored. */
export const inOrderOnce = (values) => [...new Set(values)].sort();

const JSON_COLUMNS = ['weekdays', 'lines', 'skipDates', 'overrides', 'outcomes'];

export function fromRow(row) {
  const standingOrder = { ...row, paused: row.paused === 1 };
  for (const column of JSON_COLUMNS) standingOrder[column] = JSON.parse(row[column]);
  return standingOrder;
}

/** Any part of a standing order, as columns. */
export function toRow(fields) {
  const row = { ...fields };
  if ('paused' in fields) row.paused = Number(fields.paused);
  for (const column of JSON_COLUMNS) if (column in fields) row[column] = JSON.stringify(fields[column]);
  return row;
}

export const selectStandingOrders = (db) => db.selectFrom('standingOrders').selectAll('standingOrders');

/** The shop's lines, and those of each changed day. */
const everyLineOf = ({ lines, overrides }) => [...lines, ...overrides.flatMap((day) => day.lines)];

export const readDistributors = prepared((db, { uids }) =>
  db
    .selectFrom('users')
    .select(['uid', 'businessName', 'timeZone', 'currency', 'hours', 'closedDates'])
    .where(isAnyOf(db, 'uid', uids)),
);

export const readDistributor = async (db, uid) => (await readDistributors(db, { uids: [uid] }))[0];

export const readItems = prepared((db, { ids }) =>
  db
    .selectFrom('items')
    .select(['id', 'name', 'unit', 'price', 'active'])
    .where(isAnyOf(db, 'id', ids)),
);

export const itemIdsOf = (standingOrders) => [
  ...new Set(standingOrders.flatMap(everyLineOf).map((line) => line.itemId)),
];

export const announceChange = (tx, { id, retailerUid, distributorUid }) =>
  tx.emit([retailerUid, distributorUid], 'standing-order', { id });

const selectOrdersBetween = prepared((db, { retailerUids, from, to }) =>
  db
    .selectFrom('orders')
    .select(['id', 'retailerUid', 'distributorUid', 'deliveryDate', 'slot', 'status', 'standingOrderId'])
    .where(isAnyOf(db, 'retailerUid', retailerUids))
    .where('deliveryDate', '>=', from)
    .where('deliveryDate', '<=', to),
);

/** Reads what could take the place of these standing orders' repetitions. Returns `ordersOf(standingOrder)`. */
export async function readOrdersBetween(db, standingOrders, from, to) {
  const pairOf = ({ retailerUid, distributorUid }) => `${retailerUid} ${distributorUid}`;
  const retailerUids = standingOrders.map((standingOrder) => standingOrder.retailerUid);
  const byPair = new Map(standingOrders.map((standingOrder) => [pairOf(standingOrder), []]));
  for (const order of await selectOrdersBetween(db, { retailerUids, from, to })) {
    byPair.get(pairOf(order))?.push(order);
  }
  return (standingOrder) => byPair.get(pairOf(standingOrder));
}

export const joinConnection = (query) =>
  query.innerJoin('connections', (join) =>
    join
      .onRef('connections.retailerUid', '=', 'standingOrders.retailerUid')
      .onRef('connections.distributorUid', '=', 'standingOrders.distributorUid'),
  );

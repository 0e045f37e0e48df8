import { sql } from 'kysely';
import { COUNTED_STATUSES } from '../../rules/order-status.js';
import { unindexed } from '../db/planner.js';
import { prepared } from '../db/prepared.js';
import { elementsOf, fieldOf, isAnyOf } from '../db/sets.js';
import { openSlotsOf, unindexedDistributor } from '../orders/queries.js';

export const countByDateAndStatus = prepared((db, { distributorUid, from, to }) =>
  db
    .selectFrom('orders')
    .select(['deliveryDate', 'status', sql`count(*)`.as('count'), sql`sum("total")`.as('amount')])
    .where('distributorUid', '=', distributorUid)
    .where('deliveryDate', '>=', from)
    .where('deliveryDate', '<=', to)
    .groupBy(['deliveryDate', 'status']),
);

/** A date's quantities for each item, unit, name and slot. `namedAt` is when that name was last ordered. */
export const sumQuantities = prepared((db, { distributorUid, date }) => {
  const field = (name) => fieldOf('line', name);
  return db
    .selectFrom(['orders', elementsOf(db, 'orders.lines').as('line')])
    .select([
      field('itemId').as('itemId'),
      field('unit').as('unit'),
      'slot',
      sql`max("createdAt")`.as('namedAt'),
      field('name').as('name'),
      sql`sum(cast(${field('quantity')} as integer))`.as('quantity'),
    ])
    .where('distributorUid', '=', distributorUid)
    .where('deliveryDate', '=', date)
    .where('status', 'in', COUNTED_STATUSES)
    .groupBy([field('itemId'), field('unit'), field('name'), 'slot']);
});

export const countOpenOrders = prepared((db, { distributorUid }) =>
  openSlotsOf(db, distributorUid).select([
    'deliveryDate as date',
    'slot',
    sql`count(*) filter (where "status" = 'pending')`.as('pending'),
    sql`count(*) filter (where "status" = 'confirmed')`.as('confirmed'),
  ]),
);

export const countConnections = prepared((db, { distributorUid }) =>
  db
    .selectFrom('connections')
    .select([
      sql`count(*) filter (where "status" = 'pending')`.as('requests'),
      sql`count(*) filter (where "status" = 'accepted')`.as('connected'),
    ])
    .where('distributorUid', '=', distributorUid),
);

/** The connected shops that are not on holiday on a date, and have no order for it, not even a cancelled one. */
export const readShopsWithoutOrder = prepared((db, { distributorUid, date }) => {
  const ofShop = (table) =>
    db.selectFrom(table).select('id').whereRef(`${table}.retailerUid`, '=', 'connections.retailerUid');
  const orders = ofShop('orders')
    .where('deliveryDate', '=', date)
    .where(unindexedDistributor, '=', distributorUid);
  const holidays = ofShop('holidays').where('from', '<=', date).where('to', '>=', date);
  return db
    .selectFrom('connections')
    .select('retailerUid')
    .where('distributorUid', '=', distributorUid)
    .where('status', '=', 'accepted')
    .where(({ and, not, exists }) => and([not(exists(orders)), not(exists(holidays))]));
});

/** When those shops' standing orders run. */
export const readSchedules = prepared((db, { distributorUid, uids }) =>
  db
    .selectFrom('standingOrders')
    .select(['retailerUid', 'weekdays', 'startsOn', 'paused', 'resumeOn'])
    .where(isAnyOf(db, 'retailerUid', uids))
    .where(unindexed('distributorUid'), '=', distributorUid),
);

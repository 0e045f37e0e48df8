import { sql } from 'kysely';
import { COUNTED_STATUSES } from '../../rules/order-status.js';
import { prepared } from '../db/prepared.js';
import { elementsOf, fieldOf } from '../db/sets.js';
import { openSlotsOf } from '../orders/queries.js';

export const countByDateAndStatus = prepared((db, { distributorUid, from, to }) =>
  db
    .selectFrom('orders')
    .select(['deliveryDate', 'status', sql`count(*)`.as('count')])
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

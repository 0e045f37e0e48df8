import { locking } from '../db/locking.js';
import { prepared } from '../db/prepared.js';
import { rowsOf } from '../db/sets.js';
import { PARTY_FIELDS } from './fields.js';

/**
 * For each of the `pairs` (JSON) that has a connection: its status, an order's PARTY_FIELDS and the distributor's
 * calendar. Locked, so that a disconnect or a change of hours comes wholly before or after an order.
 */
export const lockParties = prepared((db, { pairs }) =>
  locking(
    db,
    db
      .selectFrom(rowsOf(db, 'connections', ['retailerUid', 'distributorUid'], pairs).as('pair'))
      .innerJoin('users as retailer', 'retailer.uid', 'pair.retailerUid')
      .innerJoin('users as distributor', 'distributor.uid', 'pair.distributorUid')
      .innerJoin('connections', (join) =>
        join
          .onRef('connections.retailerUid', '=', 'pair.retailerUid')
          .onRef('connections.distributorUid', '=', 'pair.distributorUid'),
      )
      .select([
        'connections.status',
        'retailer.uid as retailerUid',
        'distributor.uid as distributorUid',
        ...Object.entries(PARTY_FIELDS).map(([name, { from }]) => `${from} as ${name}`),
        'distributor.currency',
        'distributor.timeZone',
        'distributor.hours',
        'distributor.closedDates',
      ]),
    'share',
    ['retailer', 'distributor', 'connections'],
  ),
);

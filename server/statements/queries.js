import { COUNTED_STATUSES } from '../../rules/order-status.js';
import { readPage } from '../db/paging.js';
import { prepared } from '../db/prepared.js';
import { isAnyOf } from '../db/sets.js';
import { unindexedDistributor } from '../orders/queries.js';

/** A page of the open and delivered orders that match, earliest date first. `lines` is left as JSON. */
export function readCountedPage(db, { retailerUid, distributorUid, from, to }, { limit, cursor }) {
  const distributor = retailerUid ? unindexedDistributor : 'distributorUid';
  const query = db
    .selectFrom('orders')
    .select(['id', 'retailerUid', 'distributorUid', 'deliveryDate', 'slot', 'status', 'currency', 'lines'])
    .where('status', 'in', COUNTED_STATUSES)
    .$if(Boolean(retailerUid), (all) => all.where('retailerUid', '=', retailerUid))
    .$if(Boolean(distributorUid), (all) => all.where(distributor, '=', distributorUid))
    // Given both, SQLite would start each page at `from` and read its way to the cursor.
    .$if(Boolean(from) && !cursor, (all) => all.where('deliveryDate', '>=', from))
    .$if(Boolean(to), (all) => all.where('deliveryDate', '<=', to));
  return readPage(query, { by: ['deliveryDate', 'id'], limit, cursor });
}

export const readParties = prepared((db, { uids }) =>
  db
    .selectFrom('users')
    .select(['uid', 'businessName', 'area', 'timeZone'])
    .where(isAnyOf(db, 'uid', uids)),
);

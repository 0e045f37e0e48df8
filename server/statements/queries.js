import { sql } from 'kysely';
import { COUNTED_STATUSES } from '../../rules/order-status.js';
import { jsonText } from '../db/json-text.js';
import { readPage } from '../db/paging.js';
import { builtOnce, prepared } from '../db/prepared.js';
import { isAnyOf } from '../db/sets.js';
import { STORED_FIELDS } from '../orders/fields.js';
import { toOrder, unindexedDistributor } from '../orders/queries.js';

const FIELDS = ['id', 'retailerUid', 'distributorUid', 'deliveryDate', 'slot', 'status', 'currency', 'lines'];

const orderJson = builtOnce((db) => {
  const fields = FIELDS.map((name) => [name, STORED_FIELDS[name].json(sql.ref(name), db)]);
  return jsonText(db, Object.fromEntries(fields)).as('json');
});

/** A page of the open and delivered orders that match, earliest date first. */
export async function readCountedPage(db, { retailerUid, distributorUid, from, to }, { limit, cursor }) {
  const distributor = retailerUid ? unindexedDistributor : 'distributorUid';
  const query = db
    .selectFrom('orders')
    .select(orderJson(db))
    .where('status', 'in', COUNTED_STATUSES)
    .$if(Boolean(retailerUid), (all) => all.where('retailerUid', '=', retailerUid))
    .$if(Boolean(distributorUid), (all) => all.where(distributor, '=', distributorUid))
    // Given both, SQLite would start each page at `from` and read its way to the cursor.
    .$if(Boolean(from) && !cursor, (all) => all.where('deliveryDate', '>=', from))
    .$if(Boolean(to), (all) => all.where('deliveryDate', '<=', to));
  const { data, next } = await readPage(query, {
    by: ['deliveryDate', 'id'],
    limit,
    cursor,
    fieldsOf: toOrder,
  });
  return { data: data.map(toOrder), next };
}

export const readParties = prepared((db, { uids }) =>
  db
    .selectFrom('users')
    .select(['uid', 'businessName', 'area', 'timeZone'])
    .where(isAnyOf(db, 'uid', uids)),
);

import { sql } from 'kysely';
import { COUNTED_STATUSES } from '../../rules/order-status.js';
import { searchForm } from '../../rules/text.js';
import { readPage } from '../db/paging.js';
import { DELETED_NAME } from '../orders/queries.js';

export const OTHER_ROLE = { retailer: 'distributor', distributor: 'retailer' };

/** The statuses in which each party's phone is shown to the other. */
const PHONE_SHOWN_WHILE = { retailer: ['pending', 'accepted'], distributor: ['accepted'] };

const selectConnections = (db) =>
  db
    .selectFrom('connections')
    .innerJoin('users as retailer', 'retailer.uid', 'connections.retailerUid')
    .innerJoin('users as distributor', 'distributor.uid', 'connections.distributorUid')
    .selectAll('connections')
    .select([
      'retailer.businessName as retailerName',
      'retailer.area as retailerArea',
      'retailer.phone as retailerPhone',
      'distributor.businessName as distributorName',
      'distributor.area as distributorArea',
      'distributor.phone as distributorPhone',
      'distributor.currency',
    ]);

const toConnection = (row) => ({
  ...row,
  retailerName: row.retailerName ?? DELETED_NAME,
  distributorName: row.distributorName ?? DELETED_NAME,
  retailerPhone: PHONE_SHOWN_WHILE.retailer.includes(row.status) ? row.retailerPhone : null,
  distributorPhone: PHONE_SHOWN_WHILE.distributor.includes(row.status) ? row.distributorPhone : null,
  ...('hasOrdered' in row && { hasOrdered: Boolean(row.hasOrdered) }),
});

const matching = (db, columns) =>
  Object.entries(columns).reduce(
    (query, [column, value]) => query.where(`connections.${column}`, '=', value),
    selectConnections(db),
  );

const oneConnection = async (query) => (await query.execute()).map(toConnection)[0] ?? null;

/** The Connection with those values in its columns, or null. */
export const findConnection = (db, columns) => oneConnection(matching(db, columns));

export const lockConnection = (tx, columns) =>
  oneConnection(tx.locking(matching(tx.db, columns), 'update', 'connections'));

export const ownedBy = ({ role, uid }) => ({ [`${role}Uid`]: uid });

const contains = (column, text) =>
  sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** Every word is in the party's name or area, or the digits are in a phone that the caller may see. */
const partyMatches = (party, search) => (where) => {
  const words = searchForm(search).split(' ');
  const byWords = where.and(words.map((word) => contains(`${party}.searchText`, word)));
  const digits = words.join('').replace(/[().-]/g, '');
  if (!/^\+?\d+$/.test(digits)) return byWords;
  const byPhone = where.and([
    where('connections.status', 'in', PHONE_SHOWN_WHILE[party]),
    contains(`${party}.phone`, digits.replace(/^0{1,2}(?=\d)/, '')),
  ]);
  return where.or([byWords, byPhone]);
};

/** The order's distributor, hidden from the planner: one shop's orders are few, but one dairy's are many. */
export const unindexedDistributor = sql`"orders"."distributorUid" || ''`;

// PostgreSQL may turn an EXISTS into a join of every shop with every order of the day.
const hasOrderOn = (date) => (where) =>
  where(
    where
      .selectFrom('orders')
      .select('orders.id')
      .whereRef('orders.retailerUid', '=', 'connections.retailerUid')
      .whereRef(unindexedDistributor, '=', 'connections.distributorUid')
      .where('orders.deliveryDate', '=', date)
      .where('orders.status', 'in', COUNTED_STATUSES)
      .limit(1),
    'is not',
    null,
  );

/** A page of the caller's connections: requests oldest first, any other list by the other party's name. */
export async function readConnections(db, caller, { status, search, orderedFor, notOrderedFor, ...page }) {
  const party = OTHER_ROLE[caller.role];
  let query = matching(db, { ...ownedBy(caller), ...(status && { status }) }).select(`${party}.sortName`);
  if (search) query = query.where(partyMatches(party, search));
  if (notOrderedFor)
    query = query.where((where) => where.not(where.parens(hasOrderOn(notOrderedFor)(where))));
  const date = orderedFor ?? notOrderedFor;
  if (date) query = query.select((select) => hasOrderOn(date)(select).as('hasOrdered'));

  const by = [status === 'pending' ? 'connections.requestedAt' : `${party}.sortName`, 'connections.id'];
  const { data, next } = await readPage(query, { by, limit: page.limit, cursor: page.cursor });
  return { data: data.map(toConnection), next };
}

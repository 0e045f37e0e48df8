import { sql } from 'kysely';
import { DELETED_NAME } from '../../rules/deleted-account.js';
import { LISTED_PREFIX, isListedShop } from '../../rules/listed-shops.js';
import { COUNTED_STATUSES } from '../../rules/order-status.js';
import { searchDigits, searchWords } from '../../rules/text.js';
import { newId } from '../db/ids.js';
import { readPageByName } from '../db/names.js';
import { readPage } from '../db/paging.js';
import { unindexed } from '../db/planner.js';
import { isAnyOf } from '../db/sets.js';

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

const toConnection = ({ round, stop, ...row }) => ({
  ...row,
  place: { round, stop },
  listed: isListedShop(row.retailerUid),
  retailerName: row.retailerName ?? DELETED_NAME,
  distributorName: row.distributorName ?? DELETED_NAME,
  withdrawn: row.withdrawn === 1,
  distributorDeleted: row.distributorName === null,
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

/** Locks and reads those of the distributor's connections that have one of the `ids`. */
export async function lockConnections(tx, distributorUid, ids) {
  const query = matching(tx.db, { distributorUid }).where(isAnyOf(tx.db, 'connections.id', ids));
  return (await tx.locking(query.orderBy('connections.id'), 'update', 'connections').execute()).map(
    toConnection,
  );
}

export const ownedBy = ({ role, uid }) => ({ [`${role}Uid`]: uid });

const contains = (column, text) =>
  sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** Every word is in the party's name or area, or the digits are in a phone that the caller may see. */
const partyMatches = (party, search) => (where) => {
  const byWords = where.and(searchWords(search).map((word) => contains(`${party}.searchText`, word)));
  const digits = searchDigits(search);
  if (!digits) return byWords;
  const byPhone = where.and([
    where('connections.status', 'in', PHONE_SHOWN_WHILE[party]),
    contains(`${party}.phone`, digits),
  ]);
  return where.or([byWords, byPhone]);
};

// PostgreSQL may turn an EXISTS into a join of every shop with every order of the day.
export const hasOrderOn = (date) => (where) =>
  where(
    where
      .selectFrom('orders')
      .select('orders.id')
      .whereRef('orders.retailerUid', '=', 'connections.retailerUid')
      .whereRef(unindexed('orders.distributorUid'), '=', 'connections.distributorUid')
      .where('orders.deliveryDate', '=', date)
      .where('orders.status', 'in', COUNTED_STATUSES)
      .limit(1),
    'is not',
    null,
  );

/** A page of the caller's connections: requests oldest first, any other list by the other party's name. */
export async function readConnections(db, caller, asked) {
  const { status, listed, search, orderedFor, notOrderedFor, limit, cursor } = asked;
  const party = OTHER_ROLE[caller.role];
  let query = matching(db, { ...ownedBy(caller), ...(status && { status }) });
  if (listed !== undefined)
    query = query.where('connections.retailerUid', listed ? 'like' : 'not like', `${LISTED_PREFIX}%`);
  if (search) query = query.where(partyMatches(party, search));
  if (notOrderedFor)
    query = query.where((where) => where.not(where.parens(hasOrderOn(notOrderedFor)(where))));
  const date = orderedFor ?? notOrderedFor;
  if (date) query = query.select((select) => hasOrderOn(date)(select).as('hasOrdered'));

  const page = { limit, cursor };
  const { data, next } = await (status === 'pending'
    ? readPage(query, { by: ['connections.requestedAt', 'connections.id'], ...page })
    : readPageByName(query, { table: party, key: 'uid', id: 'connections.id', ...page }));
  return { data: data.map(toConnection), next };
}

/** A pair has one connection, so a new request takes the place of one that has ended. */
export function saveRequest(tx, pair) {
  const request = { status: 'pending', requestedAt: tx.at, decidedAt: null, withdrawn: 0 };
  return tx.db
    .insertInto('connections')
    .values({ id: newId(), ...pair, ...request })
    .onConflict((clash) => clash.columns(Object.keys(pair)).doUpdateSet(request))
    .execute();
}

export const saveDecision = (tx, ids, status, { withdrawn = false } = {}) =>
  tx.db
    .updateTable('connections')
    .set({ status, decidedAt: tx.at, withdrawn: Number(withdrawn) })
    .where(isAnyOf(tx.db, 'id', ids))
    .execute();

export const lockConnectionsOf = (tx, distributorUid) =>
  tx
    .locking(
      tx.db.selectFrom('connections').select('id').where('distributorUid', '=', distributorUid).orderBy('id'),
    )
    .execute();

/** Disconnects the account from everyone. Returns the rows that changed, as they were before. */
export async function disconnectAll(tx, { uid, role }) {
  const unended = (query) => query.where(`${role}Uid`, '=', uid).where('status', '!=', 'disconnected');
  const rows = await tx.locking(unended(tx.db.selectFrom('connections').selectAll()).orderBy('id')).execute();
  await unended(tx.db.updateTable('connections').set({ status: 'disconnected', decidedAt: tx.at })).execute();
  return rows;
}

import { LISTED_PREFIX } from '../../rules/listed-shops.js';
import { insertRows, isAnyOf } from '../db/sets.js';

/** A condition: the uid in that column is a listed shop's. */
export const isListedIn = (column) => (where) => where(column, 'like', `${LISTED_PREFIX}%`);

const connectedTo = (db, distributorUid) =>
  db
    .selectFrom('connections')
    .where('connections.distributorUid', '=', distributorUid)
    .where('connections.status', '=', 'accepted');

const selectShops = (db, distributorUid) =>
  connectedTo(db, distributorUid)
    .innerJoin('users', 'users.uid', 'connections.retailerUid')
    .select(['connections.id', 'users.businessName', 'users.phone', 'users.area']);

/** The connection's `id` and the ShopDetails of every connected shop, listed or not. */
export const readConnectedShops = (db, distributorUid) => selectShops(db, distributorUid).execute();

/** The same of the listed shops that have one of those phones, or none. */
export const readListedCandidates = (db, distributorUid, phones) =>
  selectShops(db, distributorUid)
    .where(isListedIn('users.uid'))
    .where((where) => where.or([isAnyOf(db, 'users.phone', phones), where('users.phone', 'is', null)]))
    .orderBy('connections.id')
    .execute();

export async function countListedShops(db, distributorUid) {
  const { count } = await connectedTo(db, distributorUid)
    .select(({ fn }) => fn.countAll().as('count'))
    .where(isListedIn('retailerUid'))
    .executeTakeFirstOrThrow();
  return count;
}

export const insertConnections = (tx, rows) => insertRows(tx.db, 'connections', rows);

/** Deletes the distributor's listed connections, removed ones too, and its joins. Returns the shops' uids. */
export async function deleteListedConnections(tx, distributorUid) {
  await tx.db.deleteFrom('joinedShops').where('distributorUid', '=', distributorUid).execute();
  const rows = await tx.db
    .deleteFrom('connections')
    .where('distributorUid', '=', distributorUid)
    .where(isListedIn('retailerUid'))
    .returning('retailerUid')
    .execute();
  return rows.map((row) => row.retailerUid);
}

/** Replaces a listed connection with a record of the account that it became. */
export async function saveJoin(tx, { id, retailerUid: listedUid, distributorUid }, retailerUid) {
  await tx.db.deleteFrom('connections').where('id', '=', id).execute();
  await tx.db
    .insertInto('joinedShops')
    .values({ distributorUid, listedUid, listedConnectionId: id, retailerUid })
    .execute();
}

/** The uid of the account that a listed shop became, if it has. `shop` is its `listedUid` or `listedConnectionId`. */
export async function findJoinedUid(db, distributorUid, shop) {
  const row = await db
    .selectFrom('joinedShops')
    .select('retailerUid')
    .where((where) => where.and({ distributorUid, ...shop }))
    .executeTakeFirst();
  return row?.retailerUid;
}

/** The listed shops that became this account, in the books of those distributors. */
export const readJoinsOf = (db, retailerUid, distributorUids) =>
  db
    .selectFrom('joinedShops')
    .select(['listedUid', 'distributorUid'])
    .where(isAnyOf(db, 'distributorUid', distributorUids))
    .where('retailerUid', '=', retailerUid)
    .execute();

/** The `listedUid` of each listed shop that became one of these accounts, beside its `retailerUid`. */
export const readJoins = (db, distributorUid, retailerUids) =>
  db
    .selectFrom('joinedShops')
    .select(['listedUid', 'retailerUid'])
    .where('distributorUid', '=', distributorUid)
    .where(isAnyOf(db, 'retailerUid', retailerUids))
    .execute();

import { LISTED_PREFIX } from '../../rules/listed-shops.js';
import { newId } from '../db/ids.js';
import { prepared } from '../db/prepared.js';
import { insertRows, isAnyOf } from '../db/sets.js';

const userWhere = (db, column, value) =>
  db.selectFrom('users').selectAll().where(column, '=', value).where('deletedAt', 'is', null);

/** The row of the living account with that value in a unique column. */
export const findUser = (db, column, value) => userWhere(db, column, value).executeTakeFirst();

export const lockUser = (tx, column, value, strength = 'update') =>
  tx.locking(userWhere(tx.db, column, value), strength).executeTakeFirst();

/** The new row, or undefined when another account has its email, phone or Google id. */
export const insertUser = (tx, signIn) =>
  tx.db
    .insertInto('users')
    .values({ uid: newId(), createdAt: tx.at, ...signIn })
    .onConflict((clash) => clash.doNothing())
    .returningAll()
    .executeTakeFirst();

export const insertUsers = (tx, rows) => insertRows(tx.db, 'users', rows);

export const updateUser = (tx, uid, changes) =>
  tx.db.updateTable('users').set(changes).where('uid', '=', uid).returningAll().executeTakeFirst();

export const deleteUsers = (tx, uids) =>
  tx.db
    .deleteFrom('users')
    .where(isAnyOf(tx.db, 'uid', uids))
    .execute();

// A listed shop is no account.
const accountsListing = (db, phone) =>
  userWhere(db, 'phone', phone).where('uid', 'not like', `${LISTED_PREFIX}%`);

/** An account whose contact phone this is, and one with an email if there is any. */
export const findAccountListing = (db, phone) =>
  accountsListing(db, phone)
    .orderBy((where) => where('email', 'is', null))
    .limit(1)
    .executeTakeFirst();

export const findListingWithoutEmail = (db, phone) =>
  accountsListing(db, phone).where('email', 'is', null).execute();

/** The oldest distributor that has this contact phone and is not found by it. */
export const lockUnfindable = (tx, phone) =>
  tx
    .locking(
      userWhere(tx.db, 'phone', phone).where('role', '=', 'distributor').where('searchPhone', 'is', null),
    )
    .orderBy('createdAt')
    .orderBy('uid')
    .executeTakeFirst();

/** The accounts with that `formerEmail` or `formerPhone`. Few are read, as each may cost a password check. */
export const findFormerOwners = (db, column, value) =>
  userWhere(db, column, value).orderBy('createdAt').limit(3).execute();

/** Whether the account has any order, item or connection. */
export async function hasAnyTrade(db, { uid, role }) {
  if (!role) return false;
  for (const table of ['connections', 'orders', ...(role === 'distributor' ? ['items'] : [])]) {
    const rows = db.selectFrom(table).select('id').where(`${role}Uid`, '=', uid);
    if (await rows.limit(1).executeTakeFirst()) return true;
  }
  return false;
}

/** The distributors' rows, with what their calendars and their notices to shops need. */
export const readDistributors = prepared((db, { uids }) =>
  db
    .selectFrom('users')
    .select(['uid', 'businessName', 'timeZone', 'currency', 'hours', 'closedDates'])
    .where(isAnyOf(db, 'uid', uids)),
);

export const readDistributor = async (db, uid) => (await readDistributors(db, { uids: [uid] }))[0];

/** Everyone who has or had a connection with the account, and so may have its details on show. */
export async function partnersOf(db, { uid, role }) {
  const other = role === 'retailer' ? 'distributorUid' : 'retailerUid';
  const rows = await db.selectFrom('connections').select(other).where(`${role}Uid`, '=', uid).execute();
  return rows.map((row) => row[other]);
}

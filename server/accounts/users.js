import { regionOfPhone } from '../../rules/contact.js';
import { LIMITS } from '../../rules/limits.js';
import { searchForm } from '../../rules/text.js';
import { currentZoneName } from '../../rules/zones.js';
import { newId } from '../db/ids.js';
import { unauthorized } from '../http/errors.js';

const userWhere = (db, column, value) =>
  db.selectFrom('users').selectAll().where(column, '=', value).where('deletedAt', 'is', null);

/** The row of the living account with that value in a unique column. */
export const findUser = (db, column, value) => userWhere(db, column, value).executeTakeFirst();

export const lockUser = (tx, column, value, strength = 'update') =>
  tx.locking(userWhere(tx.db, column, value), strength).executeTakeFirst();

// The account may have been deleted while this request waited.
const stillThere = (user) => user ?? Promise.reject(unauthorized());

export const findSelf = (db, { uid }) => findUser(db, 'uid', uid).then(stillThere);

export const lockSelf = (tx, { uid }, strength) => lockUser(tx, 'uid', uid, strength).then(stillThere);

/** The new row, or undefined when another account has its email, phone or Google id. */
export const insertUser = (tx, signIn) =>
  tx.db
    .insertInto('users')
    .values({ uid: newId(), createdAt: tx.at, ...signIn })
    .onConflict((clash) => clash.doNothing())
    .returningAll()
    .executeTakeFirst();

export const amendUser = (tx, uid, changes) =>
  tx.db.updateTable('users').set(changes).where('uid', '=', uid).returningAll().executeTakeFirst();

/** The columns by which lists sort and search a business. */
export const listingColumns = ({ businessName, area }) => ({
  sortName: searchForm(businessName).slice(0, LIMITS.businessName).toWellFormed(),
  searchText: searchForm(`${businessName} ${area ?? ''}`),
});

/** Where a number that this user types without a country code is taken to be. */
export const phoneRegionOf = (user, settings) =>
  regionOfPhone(user.phone ?? user.signInPhone) ?? settings.PHONE_REGION;

export const isPhoneVerified = (user) => user.phone !== null && user.phone === user.signInPhone;

/** The API's User, which is null before Role setup. */
export function profileOf(user) {
  if (!user.role) return null;
  const { uid, role, businessName, email, phone, signInPhone, area, currency, createdAt } = user;
  return {
    ...{ uid, role, businessName, email, phone, signInPhone, area, currency, createdAt },
    // Release 1.0.0 stored a zone under whichever name the device gave.
    timeZone: currentZoneName(user.timeZone),
    notificationsOn: user.notificationsOn === 1,
    phoneVerified: isPhoneVerified(user),
    foundByPhone: user.searchPhone !== null,
    hasPassword: user.passwordHash !== null,
  };
}

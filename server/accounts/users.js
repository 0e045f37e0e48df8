import { regionOfPhone } from '../../rules/contact.js';
import { LIMITS } from '../../rules/limits.js';
import { searchForm, searchableName } from '../../rules/text.js';
import { currentZoneName } from '../../rules/zones.js';
import { unauthorized } from '../base/refusals.js';
import { findUser, lockUser, updateUser } from './user-queries.js';

/**
 * An account as the API shows it to its owner. The code's `user` is usually the stored row, which also has
 * the sign-in secrets, the search columns and a distributor's hours; `profileOf` makes a User of it.
 * @typedef {object} User
 * @property {string} uid
 * @property {'retailer' | 'distributor'} role
 * @property {string} businessName
 * @property {?string} email
 * @property {boolean} emailVerified
 * @property {?string} formerEmail A typed email that another account proved. The password still goes with it.
 * @property {string} phone The contact phone, in E.164.
 * @property {?string} signInPhone The verified number whose SMS code opens the account.
 * @property {?string} area
 * @property {string} timeZone
 * @property {string} currency
 * @property {boolean} notificationsOn
 * @property {boolean} phoneVerified
 * @property {boolean} foundByPhone
 * @property {boolean} hasPassword
 * @property {string} createdAt
 */

// The account may have been deleted while this request waited.
const stillThere = (user) => user ?? Promise.reject(unauthorized());

export const findSelf = (db, { uid }) => findUser(db, 'uid', uid).then(stillThere);

export const lockSelf = (tx, { uid }, strength) => lockUser(tx, 'uid', uid, strength).then(stillThere);

/** The columns by which lists sort and search a business. */
export const listingColumns = ({ businessName, area }) => ({
  sortName: searchForm(businessName).slice(0, LIMITS.businessName).toWellFormed(),
  searchText: searchableName(`${businessName} ${area ?? ''}`),
});

/** Where a number that this user types without a country code is taken to be. */
export const phoneRegionOf = (user, settings) =>
  regionOfPhone(user.phone ?? user.signInPhone) ?? settings.PHONE_REGION;

export const isPhoneVerified = (user) => user.phone !== null && user.phone === user.signInPhone;

export const hasWayIn = (user) =>
  Boolean(user.email ?? user.formerEmail ?? user.signInPhone ?? user.googleSub);

/** The API's User, which is null before Role setup. */
export function profileOf(user) {
  if (!user.role) return null;
  const { uid, role, businessName, email, phone, signInPhone, area, currency, createdAt } = user;
  return {
    ...{ uid, role, businessName, email, phone, signInPhone, area, currency, createdAt },
    // Release 1.0.0 stored a zone under whichever name the device gave.
    timeZone: currentZoneName(user.timeZone),
    notificationsOn: user.notificationsOn === 1,
    emailVerified: user.emailVerified === 1,
    formerEmail: user.formerEmail,
    phoneVerified: isPhoneVerified(user),
    foundByPhone: user.searchPhone !== null,
    hasPassword: user.passwordHash !== null,
  };
}

// The row stays, with its role, zone and currency, because the other party's history refers to it.
const BLANK = {
  email: null,
  emailVerified: 0,
  passwordHash: null,
  formerEmail: null,
  formerPhone: null,
  formerPasswordHash: null,
  googleSub: null,
  signInPhone: null,
  businessName: null,
  phone: null,
  searchPhone: null,
  area: null,
  // Sorts after every name.
  sortName: '\u{10ffff}',
  searchText: '',
  notificationsOn: 0,
};

/** Takes every personal detail out of the row, and closes the account. */
export const blankUser = (tx, uid) => updateUser(tx, uid, { ...BLANK, deletedAt: tx.at });

import { readPhone } from '../../rules/contact.js';
import { DEFAULT_LOCALE } from '../../rules/zones.js';
import { accepted } from '../base/refusals.js';
import { noteRename } from '../db/names.js';
import { claimSearchPhone, passOnSearchPhone } from './search-phone.js';
import { partnersOf, updateUser } from './user-queries.js';
import { listingColumns, phoneRegionOf, profileOf } from './users.js';
import { readCurrency, readTimeZone } from './zones-and-currencies.js';

/** The columns that the body of PUT /me sets. */
export function profileChanges(user, body, settings) {
  const { role, businessName, area = user.area, notificationsOn = user.notificationsOn } = body;
  return {
    role,
    businessName,
    phone: accepted('phone', readPhone(body.phone, phoneRegionOf(user, settings))),
    area: area || null,
    notificationsOn: Number(notificationsOn),
    timeZone:
      body.timeZone === undefined ? (user.timeZone ?? DEFAULT_LOCALE.timeZone) : readTimeZone(body.timeZone),
    currency:
      body.currency === undefined ? (user.currency ?? DEFAULT_LOCALE.currency) : readCurrency(body.currency),
  };
}

const SHOWN_TO_PARTNERS = ['businessName', 'phone', 'area', 'currency'];

/** Tells the other parties' open apps that what they show of this account is out of date. */
export const announceToPartners = (tx, { uid }, partners) => tx.emit(partners, 'partner', { id: uid });

/** Stores changes to a locked user's profile, with the columns that follow from them. Returns the User. */
export async function storeProfile(tx, user, changes) {
  const after = { ...user, ...changes };
  const searchPhone = await claimSearchPhone(tx, user, after);
  const saved = await updateUser(tx, user.uid, { ...changes, ...listingColumns(after), searchPhone });
  if (searchPhone !== user.searchPhone) await passOnSearchPhone(tx, user.searchPhone);
  if (user.role && saved.sortName !== user.sortName) await noteRename(tx, { ...user, id: user.uid });
  tx.emit([user.uid], 'profile', { id: user.uid });
  if (user.role && SHOWN_TO_PARTNERS.some((name) => saved[name] !== user[name])) {
    announceToPartners(tx, user, await partnersOf(tx.db, user));
  }
  return profileOf(saved);
}

import { readPhone } from '../../rules/contact.js';
import { DEFAULT_LOCALE } from '../../rules/zones.js';
import { announceCalendar } from '../calendar/ordering.js';
import { noteRename } from '../db/names.js';
import { accepted, conflict } from '../http/errors.js';
import { rescheduleStandingOrders } from '../standing-orders/upkeep.js';
import { claimSearchPhone } from './search-phone.js';
import { listingColumns, lockSelf, phoneRegionOf, profileOf, amendUser } from './users.js';
import { readCurrency, readTimeZone } from './zones-and-currencies.js';

function changesTo(user, body, settings) {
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

async function refuseNewCurrency(tx, uid) {
  // An order is placed under a lock on its connection, so this waits for any that is on its way.
  await tx.locking(tx.db.selectFrom('connections').select('id').where('distributorUid', '=', uid)).execute();
  const orders = tx.db.selectFrom('orders').select('id').where('distributorUid', '=', uid).limit(1);
  if (await orders.executeTakeFirst()) {
    throw conflict('currency_fixed', 'The currency cannot change once you have an order');
  }
}

async function followNewZone(tx, uid) {
  await rescheduleStandingOrders(tx, uid);
  await announceCalendar(tx, uid);
}

/** Stores changes to a locked user's profile, with the columns that follow from them. Returns the User. */
export async function storeProfile(tx, user, changes) {
  const after = { ...user, ...changes };
  const searchPhone = await claimSearchPhone(tx, user, after);
  const saved = await amendUser(tx, user.uid, { ...changes, ...listingColumns(after), searchPhone });
  if (user.role && saved.sortName !== user.sortName) await noteRename(tx, { ...user, id: user.uid });
  tx.emit([user.uid], 'profile', { id: user.uid });
  return profileOf(saved);
}

export const saveProfile = ({ write, settings }, caller, body) =>
  write(async (tx) => {
    const user = await lockSelf(tx, caller);
    if (user.role && user.role !== body.role) throw conflict('role_fixed', 'Your role cannot be changed');
    const changes = changesTo(user, body, settings);
    if (user.role === 'distributor') {
      if (changes.currency !== user.currency) await refuseNewCurrency(tx, user.uid);
      if (changes.timeZone !== user.timeZone) await followNewZone(tx, user.uid);
    }
    return storeProfile(tx, user, changes);
  });

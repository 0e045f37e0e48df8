import { readPhone } from '../../rules/contact.js';
import { accepted, conflict, invalid } from '../http/errors.js';
import { rescheduleStandingOrders } from '../standing-orders/upkeep.js';
import { claimSearchPhone } from './search-phone.js';
import { listingColumns, lockCaller, phoneRegionOf, profileOf, updateUser } from './users.js';

const AT_FIRST = { timeZone: 'Asia/Kolkata', currency: 'INR' };
const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));
// Newer runtimes also take an offset such as "+05:30", which knows nothing of summer time.
const ZONE_NAME = /^[a-z][\w+/-]*$/i;

function readTimeZone(text) {
  const name = text.trim();
  try {
    const known = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
    // The runtime corrects the case, but it also swaps today's names for old ones (Asia/Calcutta).
    if (ZONE_NAME.test(name)) return known.toLowerCase() === name.toLowerCase() ? known : name;
  } catch {
    // Refused below.
  }
  throw invalid('timeZone', 'Choose a time zone such as Asia/Kolkata');
}

function readCurrency(text) {
  const code = text.trim().toUpperCase();
  if (!CURRENCIES.has(code)) throw invalid('currency', 'Choose a currency such as INR');
  return code;
}

function changesTo(user, body, settings) {
  const { role, businessName, area = user.area, notificationsOn = user.notificationsOn } = body;
  return {
    role,
    businessName,
    phone: accepted('phone', readPhone(body.phone, phoneRegionOf(user, settings))),
    area: area || null,
    notificationsOn: Number(notificationsOn),
    timeZone:
      body.timeZone === undefined ? (user.timeZone ?? AT_FIRST.timeZone) : readTimeZone(body.timeZone),
    currency:
      body.currency === undefined ? (user.currency ?? AT_FIRST.currency) : readCurrency(body.currency),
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
  const shops = await tx.db
    .selectFrom('connections')
    .select('retailerUid')
    .where('distributorUid', '=', uid)
    .where('status', '=', 'accepted')
    .execute();
  tx.emit([uid, ...shops.map((shop) => shop.retailerUid)], 'calendar', { id: uid });
}

/** Stores changes to a locked user's profile, with the columns that follow from them. Returns the User. */
export async function storeProfile(tx, user, changes) {
  const after = { ...user, ...changes };
  const searchPhone = await claimSearchPhone(tx, user, after);
  const saved = await updateUser(tx, user.uid, { ...changes, ...listingColumns(after), searchPhone });
  tx.emit([user.uid], 'profile', { id: user.uid });
  return profileOf(saved);
}

export const saveProfile = ({ write, settings }, caller, body) =>
  write(async (tx) => {
    const user = await lockCaller(tx, caller);
    if (user.role && user.role !== body.role) throw conflict('role_fixed', 'Your role cannot be changed');
    const changes = changesTo(user, body, settings);
    if (user.role === 'distributor') {
      if (changes.currency !== user.currency) await refuseNewCurrency(tx, user.uid);
      if (changes.timeZone !== user.timeZone) await followNewZone(tx, user.uid);
    }
    return storeProfile(tx, user, changes);
  });

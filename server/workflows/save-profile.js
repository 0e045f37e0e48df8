// A distributor's currency and time zone reach into its orders and standing orders.
import { profileChanges, storeProfile } from '../accounts/profile.js';
import { lockSelf } from '../accounts/users.js';
import { conflict } from '../base/refusals.js';
import { announceCalendar } from '../calendar/ordering.js';
import { lockConnectionsOf } from '../connections/queries.js';
import { hasAnyOrder } from '../orders/queries.js';
import { hasAnyStandingOrder } from '../standing-orders/queries.js';
import { rescheduleStandingOrders } from '../standing-orders/write-queries.js';

async function refuseNewCurrency(tx, distributorUid) {
  // An order is placed under a lock on its connection, so this waits for any that is on its way.
  await lockConnectionsOf(tx, distributorUid);
  if ((await hasAnyOrder(tx.db, distributorUid)) || (await hasAnyStandingOrder(tx.db, distributorUid))) {
    throw conflict('currency_fixed', 'The currency cannot change once you have an order or a standing order');
  }
}

async function followNewZone(tx, uid) {
  await rescheduleStandingOrders(tx, uid);
  await announceCalendar(tx, uid);
}

export const saveProfile = ({ write, settings }, caller, body) =>
  write(async (tx) => {
    const user = await lockSelf(tx, caller);
    if (user.role && user.role !== body.role) throw conflict('role_fixed', 'Your role cannot be changed');
    const changes = profileChanges(user, body, settings);
    if (user.role === 'distributor') {
      if (changes.currency !== user.currency) await refuseNewCurrency(tx, user.uid);
      if (changes.timeZone !== user.timeZone) await followNewZone(tx, user.uid);
    }
    return storeProfile(tx, user, changes);
  });

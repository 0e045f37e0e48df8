import { endConnectionsOf } from '../connections/moves.js';
import { cancelOrders } from '../orders/moves.js';
import { forgetSender } from '../push/send.js';
import { removeStandingOrdersOf } from '../standing-orders/upkeep.js';
import { endSessions } from './sessions.js';
import { lockCaller, updateUser } from './users.js';

// The row stays, with its role, zone and currency, because the other party's history refers to it.
const BLANK = {
  email: null,
  passwordHash: null,
  googleSub: null,
  signInPhone: null,
  businessName: null,
  phone: null,
  searchPhone: null,
  area: null,
  sortName: '',
  searchText: '',
  notificationsOn: 0,
};

async function endTrade(tx, { uid, role }) {
  await endConnectionsOf(tx, { uid, role });
  await removeStandingOrdersOf(tx, uid);
  await tx.db.deleteFrom('items').where('distributorUid', '=', uid).execute();
  // A deleted shop's confirmed orders are left for the distributor to finish.
  const statuses = role === 'retailer' ? ['pending'] : ['pending', 'confirmed'];
  await cancelOrders(
    tx,
    (orders) => orders.where(`orders.${role}Uid`, '=', uid).where('orders.status', 'in', statuses),
    { byUid: uid, reason: 'The account was deleted' },
  );
}

export async function deleteAccount(tx, caller) {
  const user = await lockCaller(tx, caller);
  // Blanked first, so that the pushes below already say "Deleted account".
  await updateUser(tx, user.uid, { ...BLANK, deletedAt: tx.at });
  if (user.role) await endTrade(tx, user);
  await endSessions(tx, user.uid);
  for (const table of ['outbox', 'notices', 'idempotencyKeys']) {
    await tx.db.deleteFrom(table).where('uid', '=', user.uid).execute();
  }
  await forgetSender(tx, user.uid);
}

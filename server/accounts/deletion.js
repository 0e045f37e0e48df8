import { eraserFor } from '../../rules/deleted-account.js';
import { endConnectionsOf } from '../connections/moves.js';
import { forgetNames } from '../db/names.js';
import { cancelOrders } from '../orders/moves.js';
import { forgetSender } from '../push/send.js';
import { removeStandingOrdersOf } from '../standing-orders/upkeep.js';
import { eraseMentions, findMentions } from './mentions.js';
import { endSessions } from './sessions.js';
import { findSelf, lockSelf, amendUser } from './users.js';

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
  // After every name.
  sortName: '\u{10ffff}',
  searchText: '',
  notificationsOn: 0,
};

async function endTrade(tx, user, mentions) {
  const { uid, role } = user;
  await endConnectionsOf(tx, { uid, role });
  await removeStandingOrdersOf(tx, uid);
  await tx.db.deleteFrom('items').where('distributorUid', '=', uid).execute();
  if (mentions) await eraseMentions(tx, user, eraserFor(user), mentions);
  // A deleted shop's confirmed orders are left for the distributor to finish.
  const statuses = role === 'retailer' ? ['pending'] : ['pending', 'confirmed'];
  await cancelOrders(
    tx,
    (orders) => orders.where(`orders.${role}Uid`, '=', uid).where('orders.status', 'in', statuses),
    { byUid: uid, reason: 'The account was deleted' },
  );
}

async function erase(tx, caller, mentions) {
  const user = await lockSelf(tx, caller);
  // Blanked first, so that the pushes below already say "Deleted account".
  await amendUser(tx, user.uid, { ...BLANK, deletedAt: tx.at });
  if (user.role) await endTrade(tx, user, mentions);
  await endSessions(tx, user.uid);
  for (const table of ['outbox', 'notices', 'idempotencyKeys']) {
    await tx.db.deleteFrom(table).where('uid', '=', user.uid).execute();
  }
  await forgetSender(tx, user);
  await forgetNames(tx, user.uid);
}

/** All of it happens in one write, or none of it. */
export async function deleteAccount(context, caller) {
  const user = await findSelf(context.db, caller);
  const mentions = user.role && (await findMentions(context, user, eraserFor(user)));
  await context.write((tx) => erase(tx, caller, mentions));
}

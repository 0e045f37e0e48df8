import { eraserFor } from '../../rules/deleted-account.js';
import { OPEN_STATUSES } from '../../rules/order-status.js';
import { announceToPartners } from '../accounts/profile.js';
import { passOnSearchPhone } from '../accounts/search-phone.js';
import { endSessions } from '../accounts/sessions.js';
import { partnersOf } from '../accounts/user-queries.js';
import { blankUser, findSelf, lockSelf } from '../accounts/users.js';
import { readJoinsOf } from '../connections/listed-queries.js';
import { deleteListedShops } from '../connections/listed-shops.js';
import { endConnectionsOf } from '../connections/moves.js';
import { ownedBy } from '../connections/queries.js';
import { forgetNames, forgetNamesOfRow } from '../db/names.js';
import { deleteHolidaysOf } from '../holidays/queries.js';
import { forgetAnswersNaming, deleteKeysOf } from '../idempotency/queries.js';
import { deleteItemsOf } from '../items/queries.js';
import { eraseMentions, findMentions } from '../orders/mentions.js';
import { cancelOrders } from '../orders/moves.js';
import { deleteListedOrders } from '../orders/transfer-queries.js';
import { deleteMessagesTo } from '../push/message-queries.js';
import { forgetSender, withdrawReminders } from '../push/send.js';
import { deleteRemindersOf } from '../reminders/queries.js';
import { deleteRoundsOf } from '../rounds/queries.js';
import { removeStandingOrdersOf } from '../standing-orders/upkeep.js';

/** A shop that was listed before it took up the app was known by another uid then. */
async function forgetListings(tx, uid, partners) {
  for (const { listedUid, distributorUid } of await readJoinsOf(tx.db, uid, partners)) {
    await forgetAnswersNaming(tx, listedUid, [distributorUid]);
    await forgetNamesOfRow(tx, listedUid);
  }
}

async function endTrade(tx, user, mentions) {
  const { uid, role } = user;
  await endConnectionsOf(tx, { uid, role });
  await removeStandingOrdersOf(tx, uid);
  await deleteHolidaysOf(tx, uid);
  await deleteItemsOf(tx, uid);
  await withdrawReminders(tx, await deleteRemindersOf(tx, user));
  if (role === 'distributor') {
    await deleteListedOrders(tx, uid);
    await deleteListedShops(tx, uid);
    await deleteRoundsOf(tx, uid);
  }
  if (mentions) await eraseMentions(tx, user, eraserFor(user), mentions);
  // A deleted shop's confirmed orders are left for the distributor to finish.
  const statuses = role === 'retailer' ? ['pending'] : OPEN_STATUSES;
  await cancelOrders(tx, { ...ownedBy(user), statuses }, { byUid: uid, reason: 'The account was deleted' });
  const partners = await partnersOf(tx.db, user);
  await forgetAnswersNaming(tx, uid, partners);
  if (role === 'retailer') await forgetListings(tx, uid, partners);
  announceToPartners(tx, user, partners);
}

export async function erase(tx, caller, mentions) {
  const user = await lockSelf(tx, caller);
  // Blanked first, so that the pushes below already say "Deleted account".
  await blankUser(tx, user.uid);
  await passOnSearchPhone(tx, user.searchPhone);
  if (user.role) await endTrade(tx, user, mentions);
  await endSessions(tx, user.uid);
  await deleteMessagesTo(tx, user.uid);
  await deleteKeysOf(tx, user.uid);
  await forgetSender(tx, user);
  await forgetNames(tx, user.uid);
}

/** All of it happens in one write, or none of it. */
export async function deleteAccount(context, caller, write = context.write) {
  const user = await findSelf(context.db, caller);
  const mentions = user.role && (await findMentions(context, user, eraserFor(user)));
  await write((tx) => erase(tx, caller, mentions));
}

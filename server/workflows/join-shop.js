// A listed shop takes up the app: all that the distributor kept for it passes to its account.
import { isListedShop } from '../../rules/listed-shops.js';
import { OPEN_STATUSES, isOpenOrder } from '../../rules/order-status.js';
import { weekdaysLabel } from '../../rules/planning/schedule-words.js';
import { clashingStandingOrder } from '../../rules/planning/schedule.js';
import { slotLabel } from '../../rules/slots.js';
import { isFor } from '../../rules/planning/usual-offer.js';
import { deleteUsers, lockUser } from '../accounts/user-queries.js';
import { lockSelf } from '../accounts/users.js';
import { conflict, invalid, notFound } from '../base/refusals.js';
import { emitChange, pushChange } from '../connections/announce.js';
import { findJoinedUid, saveJoin } from '../connections/listed-queries.js';
import { lockListedShop } from '../connections/listed-shops.js';
import { moveConnection } from '../connections/moves.js';
import { lockPair, pairOf } from '../connections/pair-queries.js';
import { findConnection, lockConnection, ownedBy } from '../connections/queries.js';
import { announceDates } from '../orders/announce.js';
import { lockOrders } from '../orders/queries.js';
import { transferOrders } from '../orders/transfer-queries.js';
import { transferNotices } from '../push/message-queries.js';
import { withdrawReminders } from '../push/send.js';
import { passOnPlace } from '../rounds/rounds.js';
import { announceChange } from '../standing-orders/announce.js';
import { withdrawCoveredReminders } from '../standing-orders/expected.js';
import { lockStandingOrdersOfShops, transferStandingOrders } from '../standing-orders/transfer-queries.js';

/** Accepts the request `id` as the listed connection `joins`. A connection that is already accepted can join too. */
export async function joinShop(tx, caller, id, { status, from, joins }) {
  if (caller.role !== 'distributor' || status !== 'accepted')
    throw invalid('joins', 'Only a distributor who accepts a shop can join it to a listed one');
  const { retailerUid } = (await findConnection(tx.db, { id, ...ownedBy(caller) })) ?? {};
  if (!retailerUid) throw notFound('This connection');
  if (isListedShop(retailerUid)) throw invalid('joins', 'A listed shop can join only a shop with an account');

  // Lock users before their connections, as every write does, or two writes can deadlock.
  await lockUser(tx, 'uid', retailerUid, 'share');
  await lockSelf(tx, caller, 'share');
  const listed = (await lockListedShop(tx, caller, joins))?.connection;
  const before = await lockConnection(tx, { id });
  if (!listed || !(await lockPair(tx, listed))) {
    const joinedUid = await findJoinedUid(tx.db, caller.uid, { listedConnectionId: joins });
    if (joinedUid === retailerUid && before.status === 'accepted') return before;
    throw notFound('This listed shop');
  }

  const connection =
    before.status === 'accepted' ? before : await moveConnection(tx, caller, id, status, from);
  await refuseClashingStandingOrders(tx, listed, connection);
  await refuseClashingOrders(tx, listed, connection);
  await passToAccount(tx, listed, connection);
  return passOnPlace(tx, listed, connection);
}

async function refuseClashingStandingOrders(tx, listed, account) {
  const all = await lockStandingOrdersOfShops(tx, account.distributorUid, [
    listed.retailerUid,
    account.retailerUid,
  ]);
  const of = ({ retailerUid }) => all.filter((each) => each.retailerUid === retailerUid);
  for (const { id, slot, weekdays } of of(listed)) {
    const own = clashingStandingOrder(of(account), { id, slot, weekdays });
    if (!own) continue;
    const days = weekdaysLabel(weekdays.filter((day) => own.weekdays.includes(day)));
    throw conflict(
      'join_conflict',
      `Both shops have a standing order for the ${slot} (${days}). End the one in your list, or ask the shop to end its own, then join them`,
      { standingOrderId: own.id, listedStandingOrderId: id },
    );
  }
}

async function refuseClashingOrders(tx, listed, account) {
  const openOrdersOf = (pair) => lockOrders(tx, { ...pairOf(pair), statuses: OPEN_STATUSES });
  const ownOrders = await openOrdersOf(account);
  for (const { id, deliveryDate, slot } of await openOrdersOf(listed)) {
    const own = ownOrders.find(isFor(deliveryDate, slot));
    if (!own) continue;
    throw conflict(
      'join_conflict',
      `Both shops have an order for ${slotLabel(deliveryDate, slot)}. Reject or cancel one of the two, then join them`,
      { orderId: own.id, listedOrderId: id },
    );
  }
}

async function passToAccount(tx, listed, account) {
  const standingOrders = await transferStandingOrders(tx, listed, account.retailerUid);
  const orders = await transferOrders(tx, listed, account.retailerUid);
  await transferNotices(tx, listed, account.retailerUid);
  await withdrawReminders(tx, orders.filter(isOpenOrder));
  await withdrawCoveredReminders(tx, pairOf(account));
  await saveJoin(tx, listed, account.retailerUid);
  await deleteUsers(tx, [listed.retailerUid]);

  emitChange(tx, listed);
  emitChange(tx, account);
  announceDates(tx, orders);
  for (const standingOrder of standingOrders) announceChange(tx, standingOrder);
  if (orders.length + standingOrders.length > 0) await pushChange(tx, [account], 'distributor', 'joined');
}

// Who keeps a standing order: the shop, or the distributor of a listed one.
import { isListedShop } from '../../rules/listed-shops.js';
import { keeperOf } from '../../rules/planning/schedule.js';
import { forbidden, invalid, notConnected } from '../base/refusals.js';
import { lockPair } from '../connections/pair-queries.js';
import { findRowOf, lockOfPair } from './queries.js';
import { standingOrderNotFound } from './read.js';

export const keptByShop = () => forbidden('Only the shop can start or change its standing orders');

export const pairNotConnected = ({ retailerUid }) =>
  isListedShop(retailerUid) ? notConnected('This shop is not in your book') : notConnected();

/** The pair for which the caller starts a standing order. */
export function pairFor({ role, uid }, { retailerUid, distributorUid }) {
  if (role === 'retailer') {
    if (!distributorUid) throw invalid('distributorUid', 'distributorUid is missing');
    return { retailerUid: uid, distributorUid };
  }
  if (!retailerUid && !distributorUid) throw invalid('retailerUid', 'retailerUid is missing');
  if (!retailerUid || !isListedShop(retailerUid)) throw keptByShop();
  return { retailerUid, distributorUid: uid };
}

/** Locks a standing order that the caller keeps, with its connection and all the pair's `standingOrders`. */
export async function lockKept(tx, caller, id) {
  // Read without a lock first, because its connection must be locked before it is.
  const pair = await findRowOf(tx.db, caller, id);
  if (!pair) throw standingOrderNotFound();
  if (keeperOf(pair) !== caller.uid) throw keptByShop();
  const connected = await lockPair(tx, pair);
  const standingOrders = await lockOfPair(tx, pair);
  const standingOrder = standingOrders.find((each) => each.id === id);
  if (!standingOrder) throw standingOrderNotFound();
  return { standingOrder, standingOrders, connected };
}

// A listed shop is a row of `users` with no way to sign in, so orders and lists treat it like any shop.
import { readPhone } from '../../rules/contact.js';
import { LIMITS } from '../../rules/limits.js';
import { LISTED_PREFIX } from '../../rules/listed-shops.js';
import { insertUsers } from '../accounts/user-queries.js';
import { listingColumns, lockSelf, phoneRegionOf } from '../accounts/users.js';
import { accepted, conflict } from '../base/refusals.js';
import { newId } from '../db/ids.js';
import { lockName } from '../quotas/quotas.js';
import { countListedShops, insertConnections } from './listed-queries.js';
import { findConnection } from './queries.js';

const optionalPhone = (text, region) => (text?.trim() ? accepted('phone', readPhone(text, region)) : null);

/** Holds the distributor's book until the transaction ends, without holding up their orders. */
async function lockBook(tx, caller) {
  const distributor = await lockSelf(tx, caller, 'share');
  await lockName(tx, 'book', caller.uid);
  return distributor;
}

/** Stores `{ businessName, phone, area }`s as listed shops, and returns their connections' ids. */
async function storeShops(tx, distributorUid, shops) {
  if ((await countListedShops(tx.db, distributorUid)) + shops.length > LIMITS.listedShops) {
    throw conflict('too_many_shops', `You can list ${LIMITS.listedShops} shops at most`);
  }
  const users = shops.map((shop) => ({
    uid: LISTED_PREFIX + newId(),
    role: 'retailer',
    ...shop,
    ...listingColumns(shop),
    createdAt: tx.at,
  }));
  const connections = users.map(({ uid }) => ({
    id: newId(),
    retailerUid: uid,
    distributorUid,
    status: 'accepted',
    requestedAt: tx.at,
    decidedAt: tx.at,
  }));
  await insertUsers(tx, users);
  await insertConnections(tx, connections);
  // One event is enough: an app answers it by fetching its lists.
  tx.emit([distributorUid], 'connection', { id: connections[0].id });
  return connections.map(({ id }) => id);
}

export async function addShop(tx, caller, { businessName, phone, area }, settings) {
  const region = phoneRegionOf(await lockBook(tx, caller), settings);
  const shop = { businessName, phone: optionalPhone(phone, region), area: area || null };
  const [id] = await storeShops(tx, caller.uid, [shop]);
  return findConnection(tx.db, { id });
}

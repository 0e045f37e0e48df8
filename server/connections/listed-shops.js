// A listed shop is a row of `users` with no way to sign in, so orders and lists treat it like any shop.
import { readOptionalPhone } from '../../rules/contact.js';
import { LIMITS } from '../../rules/limits.js';
import { LISTED_PREFIX, createShopIndex, detailsOf } from '../../rules/listed-shops.js';
import { announceToPartners } from '../accounts/profile.js';
import { deleteUsers, insertUsers, lockUser, updateUser } from '../accounts/user-queries.js';
import { listingColumns, lockSelf, phoneRegionOf } from '../accounts/users.js';
import { accepted, conflict, invalid, notFound } from '../base/refusals.js';
import { newId } from '../db/ids.js';
import { noteRename } from '../db/names.js';
import { lockName } from '../quotas/quotas.js';
import { emitChange } from './announce.js';
import {
  countListedShops,
  deleteListedConnections,
  insertConnections,
  readConnectedShops,
  readJoins,
  readListedCandidates,
} from './listed-queries.js';
import { findConnection, ownedBy } from './queries.js';

/** Lets one write at a time change a distributor's book, without holding up orders. Returns their phone region. */
async function lockBook(tx, caller, settings) {
  const distributor = await lockSelf(tx, caller, 'share');
  await lockName(tx, 'book', caller.uid);
  return phoneRegionOf(distributor, settings);
}

const detailsFrom = ({ businessName, area }, phone) => ({ businessName, phone, area: area || null });

/** Stores ShopDetails as listed shops, and returns their connections' ids. */
async function storeShops(tx, distributorUid, shops) {
  if (shops.length === 0) return [];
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
  emitChange(tx, connections[0]);
  return connections.map(({ id }) => id);
}

/** Adds the shop even if it looks like another: one owner may have two. */
export async function addShop(tx, caller, body, settings) {
  const region = await lockBook(tx, caller, settings);
  const shop = detailsFrom(body, accepted('phone', readOptionalPhone(body.phone, region)));
  const [id] = await storeShops(tx, caller.uid, [shop]);
  return findConnection(tx.db, { id });
}

/** Adds those that are not in the book yet, so that a list pasted twice doubles nothing. */
export async function addShops(tx, caller, rows, settings) {
  const region = await lockBook(tx, caller, settings);
  const book = createShopIndex(await readConnectedShops(tx.db, caller.uid));
  const fresh = [];
  const skipped = [];
  for (const [index, row] of rows.entries()) {
    const { value: phone, problem } = readOptionalPhone(row.phone, region);
    if (problem) throw invalid('shops', `shops.${index}.phone: ${problem}`);
    const shop = detailsFrom(row, phone);
    if (book.find(shop)) {
      skipped.push({ index, code: 'already_there' });
      continue;
    }
    book.add(shop);
    fresh.push(shop);
  }
  return { added: await storeShops(tx, caller.uid, fresh), skipped };
}

/** Locks a listed shop that is in the caller's book. Returns its `connection` and `user`, or null. */
export async function lockListedShop(tx, caller, id) {
  const find = () => findConnection(tx.db, { id, ...ownedBy(caller), status: 'accepted' });
  const found = await find();
  if (!found?.listed) return null;
  const user = await lockUser(tx, 'uid', found.retailerUid);
  // It may have been joined or removed while this waited for the lock.
  const connection = user && (await find());
  return connection ? { connection, user } : null;
}

export async function changeShop(tx, caller, id, body, settings) {
  const region = await lockBook(tx, caller, settings);
  const { connection, user } = (await lockListedShop(tx, caller, id)) ?? {};
  if (!connection) throw notFound('This listed shop');

  const phone = 'phone' in body ? accepted('phone', readOptionalPhone(body.phone, region)) : user.phone;
  const shop = detailsFrom({ ...user, ...body }, phone);
  const saved = await updateUser(tx, user.uid, { ...shop, ...listingColumns(shop) });
  if (saved.sortName !== user.sortName)
    await noteRename(tx, { id: user.uid, uid: caller.uid, sortName: user.sortName });
  announceToPartners(tx, user, [caller.uid]);
  return findConnection(tx.db, { id });
}

/** A distributor's Connections again, each waiting request with the listed shop that it may be. */
export async function withListedMatches(db, distributorUid, connections) {
  const requests = connections.filter(({ status }) => status === 'pending');
  if (requests.length === 0) return connections;
  const phones = requests.map((request) => request.retailerPhone);
  const book = createShopIndex(await readListedCandidates(db, distributorUid, phones));
  function matchFor(request) {
    const shop = detailsOf(request);
    // The two sides seldom write an area alike, so it only chooses among namesakes.
    const listed = book.find(shop) ?? book.find({ ...shop, area: null });
    return listed
      ? { id: listed.id, businessName: listed.businessName, by: listed.phone ? 'phone' : 'name' }
      : null;
  }
  return connections.map((each) =>
    each.status === 'pending' ? { ...each, listedMatch: matchFor(each) } : each,
  );
}

/** The same with `joinedFrom`, by which a phone finds the shop of an order that it stored before the join. */
export async function withJoins(db, distributorUid, connections) {
  const uids = connections.map(({ retailerUid }) => retailerUid);
  const joinedFrom = new Map();
  for (const { retailerUid, listedUid } of await readJoins(db, distributorUid, uids))
    joinedFrom.set(retailerUid, [...(joinedFrom.get(retailerUid) ?? []), listedUid]);
  return connections.map((each) => ({ ...each, joinedFrom: joinedFrom.get(each.retailerUid) }));
}

/** For a distributor whose account is being deleted. */
export const deleteListedShops = async (tx, distributorUid) =>
  deleteUsers(tx, await deleteListedConnections(tx, distributorUid));

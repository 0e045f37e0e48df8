import { lockSelf } from '../accounts/users.js';
import { notConnected, notFound } from '../base/refusals.js';
import { connectedShops, pairStatus } from '../connections/pair-queries.js';
import { newId } from '../db/ids.js';
import { noteRename } from '../db/names.js';
import { deleteItem, insertItem, lockOwnItem, readItemPage, toItem, updateItem } from './queries.js';

/** Shops hear only of an item that they can read, or could until now. */
async function announceItem(tx, { id, distributorUid, active }, wasActive = false) {
  const shops = active || wasActive ? await connectedShops(tx.db, distributorUid) : [];
  tx.emit([distributorUid, ...shops], 'item', { id, distributorUid });
}

/** A distributor's own items, or the active items of a shop's distributor. */
export async function listItems(db, caller, { distributorUid = caller.uid, limit, cursor }) {
  const own = caller.role === 'distributor' && distributorUid === caller.uid;
  const pair = { retailerUid: caller.uid, distributorUid };
  if (!own && (await pairStatus(db, pair)) !== 'accepted') throw notConnected();
  return readItemPage(db, { distributorUid, activeOnly: !own, limit, cursor });
}

export async function addItem(
  tx,
  distributorUid,
  { name, unit, price, description, perCrate = null, active = true },
) {
  // So that nothing is added to an account while it is being deleted.
  await lockSelf(tx, { uid: distributorUid }, 'share');
  const item = {
    id: newId(),
    distributorUid,
    name,
    unit,
    price,
    description: description || null,
    perCrate,
    active,
    everOrdered: false,
    updatedAt: tx.at,
  };
  await insertItem(tx, item);
  await announceItem(tx, item);
  return item;
}

export async function lockItem(tx, distributorUid, id) {
  const row = await lockOwnItem(tx, distributorUid, id);
  if (!row) throw notFound('This item');
  return toItem(row);
}

/** Stores changes to a locked Item, and returns it as it now is. */
export async function saveItem(tx, before, changes) {
  // A crate of 24 packs is not a crate of 24 litres.
  const perCrate = (changes.unit ?? before.unit) === before.unit ? before.perCrate : null;
  const item = { ...before, perCrate, ...changes, updatedAt: tx.at };
  item.description ||= null;
  await updateItem(tx, item);
  await announceItem(tx, item, before.active);
  if (item.name !== before.name) await noteRename(tx, { ...before, uid: before.distributorUid });
  return item;
}

export async function removeItem(tx, item) {
  await deleteItem(tx, item.id);
  await announceItem(tx, item);
}

import { lockSelf } from '../accounts/users.js';
import { connectedShops, pairStatus } from '../connections/pairs.js';
import { newId } from '../db/ids.js';
import { noteRename } from '../db/names.js';
import { notConnected, notFound } from '../http/errors.js';
import { countStandingOrdersUsing, tellOfPriceChange } from '../standing-orders/item-use.js';
import { lockOwnItem, readItemPage, toItem, toItemRow } from './queries.js';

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

export async function addItem(tx, distributorUid, { name, unit, price, description, active = true }) {
  // So that nothing is added to an account while it is being deleted.
  await lockSelf(tx, { uid: distributorUid }, 'share');
  const item = {
    id: newId(),
    distributorUid,
    name,
    unit,
    price,
    description: description || null,
    active,
    everOrdered: false,
    updatedAt: tx.at,
  };
  await tx.db.insertInto('items').values(toItemRow(item)).execute();
  await announceItem(tx, item);
  return item;
}

async function lockItem(tx, distributorUid, id) {
  const row = await lockOwnItem(tx, distributorUid, id);
  if (!row) throw notFound('This item');
  return toItem(row);
}

async function saveItem(tx, before, changes) {
  const item = { ...before, ...changes, updatedAt: tx.at };
  item.description ||= null;
  await tx.db.updateTable('items').set(toItemRow(item)).where('id', '=', item.id).execute();
  if (item.price !== before.price || item.unit !== before.unit) await tellOfPriceChange(tx, item, before);
  await announceItem(tx, item, before.active);
  if (item.name !== before.name) await noteRename(tx, { ...before, uid: before.distributorUid });
  return item;
}

export const changeItem = async (tx, distributorUid, id, changes) =>
  saveItem(tx, await lockItem(tx, distributorUid, id), changes);

/** Removes an item that nothing refers to. Any other is made inactive, and returned. */
export async function deleteItem(tx, distributorUid, id) {
  const item = await lockItem(tx, distributorUid, id);
  if (item.everOrdered || (await countStandingOrdersUsing(tx.db, item)) > 0) {
    return saveItem(tx, item, { active: false });
  }
  await tx.db.deleteFrom('items').where('id', '=', id).execute();
  await announceItem(tx, item);
  return null;
}

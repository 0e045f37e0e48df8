import { lockItem, removeItem, saveItem } from '../items/catalogue.js';
import { tellOfPriceChange } from '../standing-orders/item-use.js';
import { countStandingOrdersUsing } from '../standing-orders/queries.js';
import { tellOfItemChange } from '../standing-orders/reopen.js';

/** Changes an item, and tells the shops whose standing orders get a new price or unit, or get it back. */
export async function changeItem(tx, distributorUid, id, changes) {
  const before = await lockItem(tx, distributorUid, id);
  const item = await saveItem(tx, before, changes);
  if (item.price !== before.price || item.unit !== before.unit) await tellOfPriceChange(tx, item, before);
  if (item.active !== before.active || item.unit !== before.unit) await tellOfItemChange(tx, item, before);
  return item;
}

/** Removes an item that nothing refers to, and returns null. Any other is made inactive, and returned. */
export async function retireItem(tx, distributorUid, id) {
  const item = await lockItem(tx, distributorUid, id);
  if (item.everOrdered || (await countStandingOrdersUsing(tx.db, item)) > 0) {
    return changeItem(tx, distributorUid, id, { active: false });
  }
  await removeItem(tx, item);
  return null;
}

import { lockItem, removeItem, saveItem } from '../items/catalogue.js';
import { tellOfPriceChange } from '../standing-orders/item-use.js';
import { countStandingOrdersUsing } from '../standing-orders/queries.js';

/** Changes an item, and tells the shops whose standing orders get a new price or unit. */
export async function changeItem(tx, distributorUid, id, changes) {
  const before = await lockItem(tx, distributorUid, id);
  const item = await saveItem(tx, before, changes);
  if (item.price !== before.price || item.unit !== before.unit) await tellOfPriceChange(tx, item, before);
  return item;
}

/** Removes an item that nothing refers to, and returns null. Any other is made inactive, and returned. */
export async function retireItem(tx, distributorUid, id) {
  const item = await lockItem(tx, distributorUid, id);
  if (item.everOrdered || (await countStandingOrdersUsing(tx.db, item)) > 0) {
    return saveItem(tx, item, { active: false });
  }
  await removeItem(tx, item);
  return null;
}

import { indexItems } from '../../rules/order-lines.js';
import { everyLineOf } from '../../rules/planning/schedule.js';
import { lockItems } from '../items/queries.js';

export const standingItemIds = (standingOrders) => [
  ...new Set(standingOrders.flatMap(everyLineOf).map((line) => line.itemId)),
];

/** Those of the items that are this distributor's, safe from deletion until the transaction ends. */
export async function lockCatalogue(tx, distributorUid, itemIds) {
  const items = await lockItems(tx, itemIds);
  return indexItems(items.filter((item) => item.distributorUid === distributorUid));
}

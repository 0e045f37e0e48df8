import { weekOf } from '../../rules/planning/schedule-week.js';
import { readDistributor } from '../accounts/user-queries.js';
import { priceNews } from './notices.js';
import { readUsing } from './queries.js';
import { tell } from './tell.js';

function holdsOtherUnit(standingOrder, item) {
  const overrides = standingOrder.overrides.filter(({ date }) => date > standingOrder.decidedThrough);
  const lines = [...weekOf(standingOrder), ...overrides].flatMap((each) => each.lines);
  return lines.some(({ itemId, unit }) => itemId === item.id && unit !== item.unit);
}

/**
 * One notice to each connected shop that has the item on a standing order. It opens one that needs a new
 * quantity, if the shop has such.
 */
export async function tellOfPriceChange(tx, item, before) {
  const rows = await readUsing(tx.db, item);
  if (rows.length === 0) return;

  const byShop = new Map();
  for (const { id, retailerUid, ...row } of rows) {
    const inOldUnit = holdsOtherUnit(row, item);
    if (inOldUnit || !byShop.has(retailerUid)) byShop.set(retailerUid, { id, retailerUid, inOldUnit });
  }
  const distributor = await readDistributor(tx.db, item.distributorUid);
  await tell(tx, priceNews([...byShop.values()], distributor, item, before));
}

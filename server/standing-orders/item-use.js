import { readDistributor } from '../accounts/user-queries.js';
import { sendAll } from '../push/send.js';
import { priceNotices } from './notices.js';
import { findRowsUsing } from './queries.js';

function holdsOtherUnit({ lines, overrides, decidedThrough }, item) {
  const daysAhead = JSON.parse(overrides).filter(({ date }) => date > decidedThrough);
  return [...JSON.parse(lines), ...daysAhead.flatMap((day) => day.lines)].some(
    ({ itemId, unit }) => itemId === item.id && unit !== item.unit,
  );
}

/**
 * One notice to each connected shop that has the item on a standing order. It opens one that needs a new
 * quantity, if the shop has such.
 */
export async function tellOfPriceChange(tx, item, before) {
  const rows = await findRowsUsing(tx.db, item);
  if (rows.length === 0) return;

  const byShop = new Map();
  for (const { id, retailerUid, ...row } of rows) {
    const inOldUnit = holdsOtherUnit(row, item);
    if (inOldUnit || !byShop.has(retailerUid)) byShop.set(retailerUid, { id, retailerUid, inOldUnit });
  }
  const distributor = await readDistributor(tx.db, item.distributorUid);
  await sendAll(tx, priceNotices([...byShop.values()], distributor, item, before));
}

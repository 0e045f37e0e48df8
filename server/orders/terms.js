import { indexItems, linesProblem, priceLines } from '../../rules/order-lines.js';
import { listOf } from '../../rules/text.js';
import { calendarOf, slotRefusal } from '../calendar/calendar.js';
import { locking } from '../db/locking.js';
import { prepared } from '../db/prepared.js';
import { rowsOf } from '../db/sets.js';
import { invalid, notConnected, unprocessable } from '../http/errors.js';
import { lockItems } from '../items/queries.js';

const NAMED_ITEMS = 3;

// Held until the commit, so that a disconnect or a change of hours comes wholly before or after an order.
const lockConnectedPairs = prepared((db, { pairs }) =>
  locking(
    db,
    db
      .selectFrom(rowsOf(db, 'connections', ['retailerUid', 'distributorUid'], pairs).as('pair'))
      .innerJoin('users as retailer', 'retailer.uid', 'pair.retailerUid')
      .innerJoin('users as distributor', 'distributor.uid', 'pair.distributorUid')
      .innerJoin('connections', (join) =>
        join
          .onRef('connections.retailerUid', '=', 'pair.retailerUid')
          .onRef('connections.distributorUid', '=', 'pair.distributorUid'),
      )
      .select([
        'connections.status',
        'retailer.uid as retailerUid',
        'retailer.businessName as retailerName',
        'retailer.area as retailerArea',
        'retailer.phone as retailerPhone',
        'distributor.businessName as distributorName',
        'distributor.phone as distributorPhone',
        'distributor.currency',
        'distributor.timeZone',
        'distributor.hours',
        'distributor.closedDates',
      ]),
    'share',
    ['retailer', 'distributor', 'connections'],
  ),
);

/** Throws unless these lines could make an order, whatever the catalogue holds. */
export function checkLines(lines) {
  const problem = linesProblem(lines);
  if (problem) throw invalid('lines', problem);
}

function unavailableRefusal(lines, catalogue) {
  const itemIds = lines.map((line) => line.itemId);
  const names = itemIds.map((id) => catalogue.get(id)?.name);
  const named = names.length <= NAMED_ITEMS && names.every(Boolean) ? listOf(names) : 'Some items';
  return unprocessable('item_unavailable', `${named} cannot be ordered now`, { itemIds });
}

/**
 * Locks what decides the `{ retailerUid, distributorUid, lines }` of different shops, in two queries.
 * Returns `termsOf(wish)`, which for a wish with a date and slot gives `{ refusal }`, or
 * `{ pair, lines, neverOrdered }`: both parties' details, priced lines, and the items new to ordering.
 */
export async function lockTerms(tx, wishes) {
  const pairs = wishes.map(({ retailerUid, distributorUid }) => ({ retailerUid, distributorUid }));
  const found = await lockConnectedPairs(tx.db, { pairs: JSON.stringify(pairs) });
  const pairOf = new Map(found.map((pair) => [pair.retailerUid, pair]));
  const items = indexItems(
    await lockItems(
      tx,
      wishes.flatMap(({ lines }) => lines.map((line) => line.itemId)),
    ),
  );

  return function termsOf(wish) {
    const pair = pairOf.get(wish.retailerUid);
    if (pair?.status !== 'accepted') return { refusal: notConnected() };
    const refusal = slotRefusal(calendarOf(pair, tx.now), wish);
    if (refusal) return { refusal };

    const wanted = wish.lines.map((line) => items.get(line.itemId));
    const catalogue = indexItems(wanted.filter((item) => item?.distributorUid === wish.distributorUid));
    const { lines, unavailable } = priceLines(wish.lines, catalogue);
    if (unavailable.length > 0) return { refusal: unavailableRefusal(unavailable, catalogue) };
    const neverOrdered = lines.map((line) => line.itemId).filter((id) => !catalogue.get(id).everOrdered);
    return { pair, lines, neverOrdered };
  };
}

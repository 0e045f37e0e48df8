import { indexItems, linesProblem, priceLines } from '../../rules/order-lines.js';
import { listOf } from '../../rules/text.js';
import { invalid, notConnected, unprocessable } from '../base/refusals.js';
import { calendarOf, slotRefusal } from '../calendar/calendar.js';
import { pairKey, pairOf } from '../connections/pair-queries.js';
import { lockItems } from '../items/queries.js';
import { itemIdsOf } from './insert.js';
import { lockParties } from './party-queries.js';

const NAMED_ITEMS = 3;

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
 * Locks the connections and items of any number of order requests, in two queries. Returns `price(request)`,
 * which gives `{ refusal }`, or `{ parties, lines, neverOrdered }`: both parties' details, the lines at today's
 * prices, and the ids of the items that have never been ordered before.
 */
export async function lockPricing(tx, requests) {
  const found = await lockParties(tx.db, { pairs: JSON.stringify(requests.map(pairOf)) });
  const partiesByPair = new Map(found.map((parties) => [pairKey(parties), parties]));
  const items = indexItems(await lockItems(tx, itemIdsOf(requests)));

  return function price(request) {
    const parties = partiesByPair.get(pairKey(request));
    if (parties?.status !== 'accepted') return { refusal: notConnected() };
    const refusal = slotRefusal(calendarOf(parties, tx.now), request);
    if (refusal) return { refusal };

    const wanted = request.lines.map((line) => items.get(line.itemId));
    const catalogue = indexItems(wanted.filter((item) => item?.distributorUid === request.distributorUid));
    const { lines, unavailable } = priceLines(request.lines, catalogue);
    if (unavailable.length > 0) return { refusal: unavailableRefusal(unavailable, catalogue) };
    const neverOrdered = lines.map((line) => line.itemId).filter((id) => !catalogue.get(id).everOrdered);
    return { parties, lines, neverOrdered };
  };
}

import { indexItems, linesProblem, priceLines } from '../../rules/order-lines.js';
import { listOf } from '../../rules/text.js';
import { conflict, invalid, notConnected, unprocessable } from '../base/refusals.js';
import { calendarOf, latestCalendarOf, slotRefusal } from '../calendar/calendar.js';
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

export function unavailableRefusal(lines, catalogue) {
  const itemIds = lines.map((line) => line.itemId);
  const names = itemIds.map((id) => catalogue.get(id)?.name);
  const named = names.length <= NAMED_ITEMS && names.every(Boolean) ? listOf(names) : 'Some items';
  return unprocessable('item_unavailable', `${named} cannot be ordered now`, { itemIds });
}

/** Null unless the request names an `expectedTotal`, and that is not this `total`. */
export const totalRefusal = ({ expectedTotal }, total) =>
  expectedTotal === undefined || expectedTotal === total
    ? null
    : conflict('total_changed', 'The total has changed. Please look at the order again', { total });

const currencyRefusal = ({ expectedCurrency }, { currency }) =>
  expectedCurrency === undefined || expectedCurrency === currency
    ? null
    : conflict('currency_changed', `Prices are now in ${currency}. Please look at the order again`, {
        currency,
      });

/** Whether the distributor sends this request, for one of its shops. */
export const isForShop = ({ byUid, distributorUid }) => byUid === distributorUid;

const shopNotConnected = () => notConnected('This shop is not connected to you');

/** A distributor's own closing times bind only its shops. */
const calendarForRequest = (request, parties, now) =>
  (isForShop(request) ? latestCalendarOf : calendarOf)(parties, now);

/**
 * Locks the connections and items of any number of order requests, in two queries. Returns `termsOf(request)`,
 * which gives `{ refusal }`, or `{ parties, catalogue }`: both parties' details, and the request's items by id.
 */
export async function lockTerms(tx, requests) {
  const found = await lockParties(tx.db, { pairs: JSON.stringify(requests.map(pairOf)) });
  const partiesByPair = new Map(found.map((parties) => [pairKey(parties), parties]));
  const items = indexItems(await lockItems(tx, itemIdsOf(requests)));

  return function termsOf(request) {
    const parties = partiesByPair.get(pairKey(request));
    if (parties?.status !== 'accepted') {
      return { refusal: isForShop(request) ? shopNotConnected() : notConnected() };
    }
    const refusal =
      slotRefusal(calendarForRequest(request, parties, tx.now), request) ?? currencyRefusal(request, parties);
    if (refusal) return { refusal };

    const wanted = request.lines.map((line) => items.get(line.itemId));
    const catalogue = indexItems(wanted.filter((item) => item?.distributorUid === request.distributorUid));
    return { parties, catalogue };
  };
}

/**
 * As `lockTerms`, for new orders. `price(request)` also gives the `lines` at today's prices, and `neverOrdered`:
 * the ids of the items that have never been ordered before.
 */
export async function lockPricing(tx, requests) {
  const termsOf = await lockTerms(tx, requests);

  return function price(request) {
    const { refusal, parties, catalogue } = termsOf(request);
    if (refusal) return { refusal };
    const { lines, unavailable, total } = priceLines(request.lines, catalogue);
    if (unavailable.length > 0) return { refusal: unavailableRefusal(unavailable, catalogue) };
    const neverOrdered = lines.map((line) => line.itemId).filter((id) => !catalogue.get(id).everOrdered);
    return { refusal: totalRefusal(request, total), parties, catalogue, lines, neverOrdered };
  };
}

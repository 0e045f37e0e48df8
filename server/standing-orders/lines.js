import { indexItems, isOnSale, linesProblem } from '../../rules/order-lines.js';
import { invalid, unprocessable } from '../base/refusals.js';
import { lockItems } from '../items/queries.js';

/** The shop's lines, and those of each changed day. */
const everyLineOf = ({ lines, overrides }) => [...lines, ...overrides.flatMap((day) => day.lines)];

export const standingItemIds = (standingOrders) => [
  ...new Set(standingOrders.flatMap(everyLineOf).map((line) => line.itemId)),
];

/** Those of the items that are this distributor's, safe from deletion until the transaction ends. */
export async function lockCatalogue(tx, distributorUid, itemIds) {
  const items = await lockItems(tx, itemIds);
  return indexItems(items.filter((item) => item.distributorUid === distributorUid));
}

/**
 * The lines to store, each with the unit that its quantity is agreed in.
 * What the standing order has already (`kept`) may stay while unavailable, so it never blocks an edit.
 */
export function agreeLines(field, wanted, itemsById, kept = []) {
  const problem = linesProblem(wanted);
  if (problem) throw invalid(field, problem);

  const lines = wanted
    .filter((line) => line.quantity > 0)
    .map(({ itemId, quantity, unit }) => {
      // A line sent back unchanged has not been entered anew, so it keeps its old unit.
      const unchanged = kept.find((old) => old.itemId === itemId && old.quantity === quantity);
      return { itemId, quantity, unit: unit ?? (unchanged ?? itemsById.get(itemId))?.unit };
    });

  const isAllowed = ({ itemId, unit }) =>
    isOnSale(itemsById.get(itemId), unit) || kept.some((old) => old.itemId === itemId && old.unit === unit);
  const itemIds = lines.filter((line) => !isAllowed(line)).map((line) => line.itemId);
  if (itemIds.length > 0) {
    throw unprocessable('item_unavailable', 'Some of these items are no longer available', { itemIds });
  }
  return lines;
}

/** The lines of `repeat.lines` to store. An inactive item stays, since it may return. A deleted one is left out. */
export async function linesToKeep(tx, distributorUid, wanted) {
  const itemsById = await lockCatalogue(
    tx,
    distributorUid,
    wanted.map((line) => line.itemId),
  );
  const known = wanted
    .filter(({ itemId }) => itemsById.has(itemId))
    .map((line) => ({ ...line, unit: line.unit ?? itemsById.get(line.itemId).unit }));
  return agreeLines('repeat', known, itemsById, known);
}

/** Notes on the standing order which lines the order for that date is now without. */
export function noteDropped(standingOrder, date, dropped) {
  const others = standingOrder.outcomes.filter((outcome) => outcome.date !== date);
  standingOrder.outcomes = [...others, { date, state: 'ordered', dropped }];
}

// What the quantities typed over an order make of it.
import { adjustedLines, linesWith } from '@rules/adjustments';
import { supplyRows } from '@rules/order-changes';

/** @typedef {Record<string, { quantity: number, problem?: string, text?: string }>} Typed By item or order id. */

const NO_ITEMS = new Map();

/** The order with the lines that it would supply. Its version stays the one that was on show. */
export function adjusted(order, requested, reason, itemsById = NO_ITEMS) {
  const { lines, orderedLines, total } = adjustedLines(order, requested, reason, itemsById);
  return { ...order, lines, orderedLines, total };
}

/** The order with only `quantity` of an item that is short. */
export const shortOf = (order, itemId, quantity) =>
  adjusted(order, linesWith(order, itemId, quantity), 'short');

/**
 * The order's SupplyRows and then the added items, each with what it supplies `from` and what is Typed for it.
 * A row that was not touched follows the order, so a change made elsewhere survives.
 */
export function rowsToAdjust(order, typed, itemsById) {
  const known = supplyRows(order).map((row) => ({ ...row, from: row.quantity }));
  const added = Object.keys(typed)
    .filter((id) => itemsById.has(id) && !known.some((row) => row.itemId === id))
    .map((itemId) => {
      const { name, unit, price, active } = itemsById.get(itemId);
      return { itemId, name, unit, unitPrice: price, wanted: 0, from: 0, isOffSale: !active };
    });
  return [...known, ...added].map((row) => ({ ...row, ...typed[row.itemId] }));
}

export const isChanged = (row) => row.quantity !== row.from;

/** More than was ordered is surely the shop's wish. Any other reason changes what is usual, so it is never guessed. */
export const obviousReason = (rows) =>
  rows.filter(isChanged).every((row) => row.quantity > Math.max(row.from, row.wanted)) ? 'asked' : null;

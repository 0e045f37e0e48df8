// How a distributor changes what is supplied.
import { dateAfter } from './dates.js';
import { LIMITS } from './limits.js';
import { atTodaysTerms, isInUnitOf, revisedLines, supplyRows } from './order-changes.js';
import { isOpenOrder } from './order-status.js';

export const ADJUST_REASON_LABELS = {
  asked: 'Shop asked',
  short: 'Short',
  damaged: 'Damaged',
  other: 'Other',
};

export const ADJUST_REASONS = Object.keys(ADJUST_REASON_LABELS);

/** "Short", or "Short: The plant is down" */
export const adjustmentReason = ({ reason, note }) =>
  [ADJUST_REASON_LABELS[reason], note].filter(Boolean).join(': ');

/** An open order at any time, and a delivered one for a few days. `today` is the distributor's. */
export const mayAdjust = (order, today) =>
  isOpenOrder(order) ||
  (order.status === 'delivered' && today <= dateAfter(order.deliveryDate, LIMITS.daysToAdjust));

/**
 * What an adjustment makes of an order: `{ lines, orderedLines, total, unavailable }`. A line that is supplied or
 * wanted keeps its agreed terms, and an added one takes today's. Only "asked" changes what is wanted.
 */
export const adjustedLines = (order, requested, reason, itemsById) =>
  revisedLines(order, requested, (line, known) => {
    if (known && !isInUnitOf(known, line)) return undefined;
    if (line.quantity === known?.quantity) return known;
    const terms = known ?? atTodaysTerms(line, itemsById);
    const wanted = reason === 'asked' ? line.quantity : (known?.wanted ?? 0);
    return terms && { ...terms, quantity: line.quantity, wanted };
  });

const STATUS_WHEN_EMPTIED = { pending: 'rejected', confirmed: 'cancelled' };

/** The order's status once it supplies those lines. */
export const statusAfterAdjusting = ({ status }, lines) =>
  (lines.length === 0 && STATUS_WHEN_EMPTIED[status]) || status;

/** The whole list to request so that the order supplies `quantity` of that item, and the rest as it does. */
export function linesWith(order, itemId, quantity) {
  const quantities = new Map(supplyRows(order).map((row) => [row.itemId, row.quantity])).set(
    itemId,
    quantity,
  );
  return [...quantities].filter(([, each]) => each > 0).map(([id, each]) => ({ itemId: id, quantity: each }));
}

/**
 * Shares `available` whole units in proportion to the `wanted` quantities, and never beyond them. Units left by
 * rounding down go to those who lost most by it; among equals to the larger order, and then to the earlier.
 */
export function shareOut(available, wanted) {
  const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);
  const inAll = sum(wanted);
  if (available >= inAll) return [...wanted];

  const shares = wanted.map((each) => Math.floor((each * available) / inAll));
  const lost = wanted.map((each) => (each * available) % inAll);
  const inTurn = [...wanted.keys()].sort((a, b) => lost[b] - lost[a] || wanted[b] - wanted[a] || a - b);
  for (const index of inTurn.slice(0, available - sum(shares))) shares[index] += 1;
  return shares;
}

import { changeFigure } from '@/screens/common/orders/orderWords';
import { statusAfterAdjusting } from '@rules/adjustments';
import { LIMITS } from '@rules/limits';
import { isListedShop } from '@rules/listed-shops';
import { countOf, listOf } from '@rules/text';

const MOST_NAMED = 10;

const TOO_LATE = `A delivered order can be adjusted for ${LIMITS.daysToAdjust} days after its date, and those are over.`;
const CLOSED = 'This order has been rejected or cancelled, so it cannot be adjusted.';

/** For an order that `mayAdjust` refuses. */
export const whyClosed = (order) => (order.status === 'delivered' ? TOO_LATE : CLOSED);

const WHY_SKIPPED = {
  stale:
    'Nothing was saved, because the order changed meanwhile. What you typed is kept: check it, and save again.',
  bad_transition: CLOSED,
  too_many_changes: `An order can be adjusted ${LIMITS.changesPerParty} times at most.`,
  too_late: TOO_LATE,
  item_unavailable: 'Nothing was saved, because an item that you added is no longer on sale.',
};

export const whySkipped = (code) => WHY_SKIPPED[code] ?? 'This order can no longer be adjusted.';

/** What becomes of an order that is left with nothing, by the status that it then has. */
export const EMPTIED = {
  rejected: {
    text: 'Nothing is left, so this order will be rejected. This cannot be undone.',
    verb: 'Save and reject',
  },
  cancelled: {
    text: 'Nothing is left, so this order will be cancelled. This cannot be undone.',
    verb: 'Save and cancel',
  },
};

/** "Toned milk 12 → 18 L" */
export function changesCaption(changed) {
  if (changed.length === 0) return 'No change yet';
  const [{ name, from, quantity, unit }] = changed;
  return changed.length > 1
    ? `${changed.length} items changed`
    : `${name} ${changeFigure({ from, to: quantity, unit })}`;
}

/** Warns of those of the adjusted `orders` that end for having nothing left. Null when none does. */
export function emptiedWarning(orders) {
  const count = orders.filter((order) => statusAfterAdjusting(order, order.lines) !== order.status).length;
  return count > 0
    ? `${countOf(count, 'order')} will have nothing left, and be rejected or cancelled for good.`
    : null;
}

/** Names the shops whose `orders` an adjustment has left alone. */
export function leftSentence(orders) {
  const names = [...new Set(orders.map((order) => order.retailerName))];
  const named =
    names.length > MOST_NAMED ? [...names.slice(0, MOST_NAMED), `${names.length - MOST_NAMED} more`] : names;
  return `These changed meanwhile, and were left alone: ${listOf(named)}.`;
}

/** A row's `detail`, which also marks a shop that must be told by hand. */
export const withNoApp = (detail, order) =>
  isListedShop(order.retailerUid) ? `${detail} · no\u00a0app` : detail;

export const adjustedSentence = (count) => `${countOf(count, 'order')} adjusted`;

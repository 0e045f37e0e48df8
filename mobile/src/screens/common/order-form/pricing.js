// What a draft comes to. The form shows and sends only this, so the two cannot differ.
import { editedLines } from '@rules/order-changes';
import { isOnSale, linesProblem } from '@rules/order-lines';
import { mistypedLineProblem, repriced } from '@rules/usual-lines';
import { editedOrder } from './draft';

const NO_ORDER = { lines: [] };

/**
 * @typedef {object} PricedDraft
 * @property {object[]} lines What will be supplied: an edit's unchanged lines as agreed, others on today's terms.
 * @property {number} total
 * @property {object[]} requested The lines to send. They ask for more than `lines` only where `capped`.
 * @property {object[]} capped Lines that the distributor has cut, and that get less than is typed.
 * @property {object[]} dropped Lines that cannot be ordered, and are not yet marked `leftOut`.
 * @property {object[]} agreedOnly Unchanged lines that could not be ordered today, and so have no stepper.
 * @property {object[]} rows The lines for the steppers.
 * @property {?string} problem Why these lines cannot be sent.
 */

/** @returns {PricedDraft} */
export function pricedDraft(draft, partner) {
  const { itemsById } = partner;
  const chosen = draft.lines.filter((line) => !line.leftOut);
  const order = editedOrder(draft, partner) ?? NO_ORDER;
  const { lines, total, capped, unavailable } = editedLines(order, chosen, itemsById);
  const requested = new Map(lines.map((line) => [line.itemId, line]));
  for (const { wanted, ...line } of capped) requested.set(line.itemId, { ...line, quantity: wanted });

  function asRow(line) {
    const agreedPrice = requested.get(line.itemId)?.unitPrice;
    const isTodays = agreedPrice === undefined || agreedPrice === itemsById.get(line.itemId)?.price;
    return isTodays ? line : { ...line, agreedPrice };
  }

  return {
    lines,
    total,
    requested: [...requested.values()],
    capped,
    dropped: repriced(unavailable, itemsById).dropped,
    agreedOnly: lines.filter((line) => !isOnSale(itemsById.get(line.itemId), line.unit)),
    rows: chosen.map(asRow),
    problem: mistypedLineProblem(chosen, itemsById) ?? linesProblem([...requested.values()]),
  };
}

/** The lines with those of `some` marked as `leftOut`, or as not. */
export const withLeftOut = (lines, some, leftOut) =>
  lines.map((line) => (some.some(({ itemId }) => itemId === line.itemId) ? { ...line, leftOut } : line));

export const withoutLines = (lines, some) =>
  lines.filter((line) => !some.some(({ itemId }) => itemId === line.itemId));

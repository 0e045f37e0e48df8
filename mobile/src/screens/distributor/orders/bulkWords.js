import { MOVES } from '@/screens/common/orders/orderWords';
import { money } from '@/services/deviceFormat';
import { countOf, listOf } from '@rules/text';

export const worthOf = (orders) =>
  money(
    orders.reduce((sum, order) => sum + order.total, 0),
    orders[0].currency,
  );

/** How many of the new or changed orders a question shows. */
export const UNSEEN_NAMED = 3;

const actOn = (status, count) =>
  status === 'delivered'
    ? `Mark ${countOf(count, 'order')} delivered`
    : `${MOVES[status].verb} ${countOf(count, 'order')}`;

function warningOf({ status, slotIsOpen, isDue }) {
  if (status === 'confirmed') {
    return slotIsOpen && 'This slot is still open. Shops can no longer change confirmed orders.';
  }
  const isEarly = status === 'delivered' && !isDue;
  return `${isEarly ? 'Their day of delivery has not come yet. ' : ''}This cannot be undone.`;
}

/** The second tap of a move. Each choice's value is the orders that it moves. The first never moves one unseen. */
export function bulkQuestion({ status, orders, unseen, slotIsOpen, isDue, about }) {
  const unseenSet = new Set(unseen);
  const seen = orders.filter((order) => !unseenSet.has(order));
  const everything = { label: actOn(status, orders.length), value: orders };
  const parts = [`${about} · ${worthOf(orders)}`, warningOf({ status, slotIsOpen, isDue })];
  const question = { title: `${everything.label}?`, message: parts.filter(Boolean).join('\n\n') };
  if (seen.length > 0 && unseen.length > 0) {
    const onlySeen = { label: `${actOn(status, seen.length)}, leave ${unseen.length}`, value: seen };
    if (MOVES[status].reasons) onlySeen.variant = 'danger';
    return { ...question, choices: [onlySeen, everything] };
  }
  return unseen.length > UNSEEN_NAMED
    ? { ...question, choices: [{ label: 'Look at them first', value: null }, everything], cancelLabel: null }
    : { ...question, choices: [everything] };
}

export const movedSentence = (status, count) => `${countOf(count, 'order')} ${MOVES[status].done}`;

/** "Left alone: 2 changed by the shop and 1 new." Null when nothing was left. */
export function leftSentence({ changed, arrived, gone }) {
  const parts = [
    changed > 0 && `${changed} changed by the shop`,
    arrived > 0 && `${arrived} new`,
    gone > 0 && `${gone} already cancelled or dealt with`,
  ].filter(Boolean);
  return parts.length > 0 ? `Left alone: ${listOf(parts)}.` : null;
}

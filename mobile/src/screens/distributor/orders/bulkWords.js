import { MOVES } from '@/screens/common/orders/orderWords';
import { money } from '@/services/deviceFormat';
import { sumOf } from '@rules/sums';
import { countOf, listOf } from '@rules/text';

export const worthOf = (orders) =>
  money(
    sumOf(orders, (order) => order.total),
    orders[0].currency,
  );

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

const UNCHECKED =
  'The shops’ usual quantities could not be loaded, so nothing has been checked against them.';

/**
 * The second tap of a move, for a Review. Each choice's value is the orders that it moves.
 * The first leaves out whatever is marked, unless that is all there is and the question shows it.
 */
export function bulkQuestion({ status, review, slotIsOpen, isDue, about, unchecked }) {
  const { plain, offered, marked, shown } = review;
  const total = plain.length + marked.length;
  const choiceOf = (orders) => ({
    label: [actOn(status, orders.length), orders.length < total && `leave ${total - orders.length}`]
      .filter(Boolean)
      .join(', '),
    value: orders,
  });
  const parts = [
    `${about} · ${worthOf(offered)}`,
    warningOf({ status, slotIsOpen, isDue }),
    unchecked && UNCHECKED,
  ];
  const isEarly = status === 'delivered' && !isDue;
  const question = {
    title: isEarly
      ? `${actOn(status, offered.length)} before their day?`
      : `${actOn(status, offered.length)}?`,
    message: parts.filter(Boolean).join('\n\n'),
  };
  if (plain.length > 0 && marked.length > 0) {
    const onlyPlain = { ...choiceOf(plain), variant: MOVES[status].reasons && 'danger' };
    return { ...question, choices: [onlyPlain, choiceOf(offered)] };
  }
  return offered.length > plain.length + shown.length
    ? {
        ...question,
        choices: [{ label: 'Look at them first', value: null }, choiceOf(offered)],
        cancelLabel: null,
      }
    : { ...question, choices: [{ ...choiceOf(offered), variant: isEarly ? 'outline' : undefined }] };
}

export const movedSentence = (status, count) => `${countOf(count, 'order')} ${MOVES[status].done}`;

/** "Left alone: 2 changed and 1 new." Null when nothing was left. */
export function leftSentence({ changed, large, arrived, gone }) {
  const parts = [
    changed > 0 && `${changed} changed`,
    large > 0 && `${large} much more than usual`,
    arrived > 0 && `${arrived} new`,
    gone > 0 && `${gone} already cancelled or dealt with`,
  ].filter(Boolean);
  return parts.length > 0 ? `Left alone: ${listOf(parts)}.` : null;
}

import { MOVES } from '@/screens/common/orders/orderWords';
import { money } from '@/services/deviceFormat';
import { countOf, listOf } from '@rules/text';

export const worthOf = (orders) =>
  money(
    orders.reduce((sum, order) => sum + order.total, 0),
    orders[0].currency,
  );

const actOn = (status, count) =>
  status === 'confirmed' ? `Confirm ${countOf(count, 'order')}` : `Mark ${countOf(count, 'order')} delivered`;

/** The second tap of a confirmation or a delivery. Each choice's value is the orders that it moves. */
export function bulkQuestion({ status, orders, news, slotIsOpen, isDue, about }) {
  const isNews = new Set(news);
  const seen = orders.filter((order) => !isNews.has(order));
  const everything = { label: actOn(status, orders.length), value: orders };
  const choices =
    seen.length > 0 && news.length > 0
      ? [{ label: `${actOn(status, seen.length)}, leave ${news.length}`, value: seen }, everything]
      : [everything];
  const warning =
    status === 'confirmed'
      ? slotIsOpen && 'This slot is still open. Shops can no longer change confirmed orders.'
      : `${isDue ? '' : 'Their day of delivery has not come yet. '}This cannot be undone.`;
  const parts = [`${about} · ${worthOf(orders)}`, warning];
  return { title: `${everything.label}?`, message: parts.filter(Boolean).join('\n\n'), choices };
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

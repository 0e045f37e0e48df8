import { MOVES } from '@/screens/common/orders/orderWords';
import { money } from '@/services/deviceFormat';
import { linesSummary } from '@rules/order-lines';
import { countOf, listOf } from '@rules/text';

const SHOPS_NAMED = 4;
const ITEMS_NAMED = 3;

export const worthOf = (orders) =>
  money(
    orders.reduce((sum, order) => sum + order.total, 0),
    orders[0].currency,
  );

const actOn = (status, count) =>
  status === 'confirmed' ? `Confirm ${countOf(count, 'order')}` : `Mark ${countOf(count, 'order')} delivered`;

function newsList(news) {
  const named = news
    .slice(0, SHOPS_NAMED)
    .map((order) => `• ${order.retailerName}: ${linesSummary(order.lines, ITEMS_NAMED)}`);
  const more = news.length > SHOPS_NAMED ? [`and ${news.length - SHOPS_NAMED} more`] : [];
  return ['New or changed since this list was opened:', ...named, ...more].join('\n');
}

/** The second tap of a confirmation or a delivery. Each choice's value is the orders that it moves. */
export function bulkQuestion({ status, orders, news, slotIsOpen, about }) {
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
      : 'This cannot be undone.';
  const parts = [`${about} · ${worthOf(orders)}`, warning, news.length > 0 && newsList(news)];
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

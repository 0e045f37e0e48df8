// The phone may hold several copies of one order. The one with the highest version counts.
import { statusFields } from '@rules/order-status';
import { compareText } from '@rules/sorting';

// A copy that the phone worked out for itself gives way to the server's of the same version.
const rankOf = ({ version, provisional }) => (provisional ? version - 0.5 : version);

export const newer = (known, changed) => (known && rankOf(known) >= rankOf(changed) ? known : changed);

/** An order as a move leaves it, to show until the server's copy brings its timeline. */
export const provisionallyMoved = (order, { status, reason }) => ({
  ...order,
  ...statusFields(status, reason),
  version: order.version + 1,
  provisional: true,
});

const latestFirst = (a, b) => compareText(b.deliveryDate, a.deliveryDate) || compareText(b.id, a.id);

/** The list with these orders added or updated; the same list if it holds them all already. */
export function withOrders(list, orders) {
  if (orders.length === 0) return list;
  const byId = new Map(list.map((order) => [order.id, order]));
  const news = orders.filter((order) => newer(byId.get(order.id), order) !== byId.get(order.id));
  if (news.length === 0) return list;
  for (const order of news) byId.set(order.id, newer(byId.get(order.id), order));
  return [...byId.values()].sort(latestFirst);
}

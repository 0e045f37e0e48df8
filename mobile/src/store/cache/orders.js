import { statusFields } from '@rules/order-status';
import { compareText } from '@rules/sorting';

// Which cached lists an order belongs in. An order never changes its date or its parties.
const BELONGS_IN = {
  upcomingOrders: () => true,
  recentOrders: (order, distributorUid) => order.distributorUid === distributorUid,
  dayOrders: (order, date) => order.deliveryDate === date,
};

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

function listWith(list, changes) {
  const byId = new Map(list.map((order) => [order.id, order]));
  const news = changes.filter((order) => newer(byId.get(order.id), order) !== byId.get(order.id));
  if (news.length === 0) return list;
  for (const order of news) byId.set(order.id, newer(byId.get(order.id), order));
  return [...byId.values()].sort(latestFirst);
}

/** A cached answer's data with these orders' changes in it; the same data where none applies. */
export function withOrderChanges({ endpointName, arg, data }, changes) {
  if (endpointName === 'order') return changes.filter((order) => order.id === arg).reduce(newer, data);
  const belongs = BELONGS_IN[endpointName];
  if (!belongs) return data;
  const relevant = changes.filter((order) => belongs(order, arg));
  return relevant.length > 0 ? listWith(data, relevant) : data;
}

/** The newest copy of an order in any cached answer, so that its detail opens at once and offline. */
export function findOrder(answers, id) {
  const ordersIn = ({ endpointName, data }) => {
    if (endpointName === 'order') return [data];
    if (endpointName === 'history') return data.pages.flatMap((page) => page.data);
    return endpointName in BELONGS_IN ? data : [];
  };
  const copies = Object.values(answers).map((answer) => ordersIn(answer).find((order) => order.id === id));
  return copies.filter(Boolean).reduce(newer, undefined);
}

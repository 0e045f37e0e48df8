import { isListedShop } from '@rules/listed-shops';
import { amountLabel, totalOf } from '@rules/order-lines';
import { slotLabel } from '@rules/slots';

export const deliveryLabel = ({ deliveryDate, slot }) => slotLabel(deliveryDate, slot);

/** "10 → 900 L" */
export const changeFigure = ({ from, to, unit }) => `${from} → ${amountLabel(to, unit)}`;

/** A queue entry's order as it will be sent. Its stored total is what the shop saw before any line was left out. */
export const orderToSend = ({ order }) => ({ ...order, total: totalOf(order.lines) });

/** The order's other side, as someone in this role sees it. */
export const otherParty = (order, role) =>
  role === 'retailer'
    ? { name: order.distributorName, phone: order.distributorPhone }
    : { name: order.retailerName, phone: order.retailerPhone, area: order.retailerArea };

/** Points out those of the orders' shops that no message reaches. Null when all have the app. */
export function untoldSentence(orders) {
  const listed = orders.filter((order) => isListedShop(order.retailerUid));
  const count = new Set(listed.map((order) => order.retailerUid)).size;
  if (count === 0) return null;
  return count === 1
    ? `${listed[0].retailerName} has no app, so tell them yourself.`
    : `${count} of these shops have no app, so tell them yourself.`;
}

/** Each move's words, by the status that it leads to. A move with `reasons` asks for one. */
export const MOVES = {
  confirmed: { verb: 'Confirm', icon: 'checkmark', done: 'confirmed' },
  delivered: { verb: 'Mark delivered', icon: 'checkmark-done', done: 'marked delivered' },
  rejected: {
    verb: 'Reject',
    done: 'rejected',
    reasons: ['Out of stock', 'No delivery that day', 'Order is too small', 'Payment is due'],
  },
  cancelled: {
    verb: 'Cancel',
    done: 'cancelled',
    reasons: ['The shop asked to cancel', 'Out of stock', 'Vehicle problem', 'The shop was closed'],
  },
};

export const NEEDS_CONNECTION = 'Changing an order’s status needs a connection.';

export const NO_SIGNAL = 'Needs a connection';

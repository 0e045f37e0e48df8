// How a queue entry stands for a screen. `orders` are the placed ones that the phone knows of.
import { isCountedOrder } from '@rules/order-status';
import { isForShop, looksLike } from '@/store/queue/entries';

/** "order", "edit" or "forShop": each is spoken of in words of its own. */
export const kindOf = (entry) => (isForShop(entry) ? 'forShop' : entry.kind);

/** The stream can bring an order whose own reply was lost. Shown twice, it would look doubled. */
const hasArrived = ({ kind, unanswered, order: sent }, orders) =>
  kind === 'order' &&
  unanswered > 0 &&
  orders.some((order) => isCountedOrder(order) && looksLike(sent, order));

/** Whether the entry is still to go out, or to be taken back, by itself. */
export const isOnItsWay = (entry, orders) =>
  entry.state === 'discarding' || (entry.state === 'waiting' && !hasArrived(entry, orders));

/** Whether the entry did not go as expected, or still waits though its day is over. */
export function needsAttention({ state, order, accepted, earlier }, orders, today) {
  if (state === 'refused') return true;
  if (state === 'waiting') return order.deliveryDate < today;
  if (state === 'discarding') return false;
  // A notice goes by itself once its order is off, or its day has passed.
  const placed = orders.find(({ id }) => id === (accepted ?? earlier).id);
  return order.deliveryDate >= today && (!placed || isCountedOrder(placed));
}

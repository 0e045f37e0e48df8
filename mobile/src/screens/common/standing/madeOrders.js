// A change to a standing order leaves the orders that it has made. These work out what to ask the shop.
import { dateLabel, weekdayOf } from '@rules/dates';
import { isOpenOrder } from '@rules/order-status';
import { isPausedOn, overrideOn } from '@rules/schedule';
import { moveObstacle } from '@rules/schedule-words';
import { isSlotOpen } from '@rules/slots';
import { compareText } from '@rules/sorting';
import { listOf } from '@rules/text';

function fateOf(order, before, after) {
  const date = order.deliveryDate;
  const hasDay = ({ weekdays }) => weekdays.includes(weekdayOf(date));
  if (!after || isPausedOn(after, date) || (hasDay(before) && !hasDay(after))) return 'cancel';
  if (order.slot === before.slot && after.slot !== before.slot) return 'move';
  return after.lines !== before.lines && !overrideOn(after, date) ? 'update' : null;
}

/**
 * The open orders that no longer match, when the standing order becomes `after` (null: deleted), earliest
 * first. Each is `{ order, fate, inReach, obstacle }`: "cancel", "move" or "update" would make it match, if the
 * shop still may. `obstacle` says why it cannot move.
 */
export function ordersLeftBehind(before, after, { orders, calendar }) {
  return orders
    .filter((order) => order.standingOrderId === before.id && isOpenOrder(order))
    .filter((order) => order.deliveryDate >= calendar.today)
    .map((order) => {
      const fate = fateOf(order, before, after);
      if (fate === 'move') {
        const obstacle = moveObstacle(order, after.slot, { orders, calendar });
        return { order, fate, inReach: !obstacle, obstacle };
      }
      const inTime = fate === 'cancel' || isSlotOpen(calendar, order.deliveryDate, order.slot);
      return { order, fate, inReach: order.status === 'pending' && inTime };
    })
    .filter(({ fate }) => fate)
    .sort((a, b) => compareText(a.order.deliveryDate, b.order.deliveryDate));
}

export const datesOf = (left) => listOf(left.map(({ order }) => dateLabel(order.deliveryDate)));

const theOrders = (left) =>
  left.length > 1 ? `The orders for ${datesOf(left)} are` : `The order for ${datesOf(left)} is`;

function followLabel(left) {
  const words = ['move', 'cancel', 'update']
    .map((fate) => [fate, left.filter((each) => each.fate === fate)])
    .filter(([, some]) => some.length > 0)
    .map(([fate, some]) => `${fate} ${datesOf(some)}`);
  return words.join(', ');
}

/** A dialog's `{ message, choices }` for doing `verb`. Each choice's value lists the orders to bring in line. */
export function questionAbout(left, verb, today) {
  const inReach = left.filter((each) => each.inReach);
  const fixed = left.filter((each) => !each.inReach && !each.obstacle);
  const later = inReach.filter(({ order }) => order.deliveryDate > today);
  const sentences = [
    inReach.length > 0 &&
      `${theOrders(inReach)} already made, and will come as ordered unless you say otherwise.`,
    fixed.length > 0 && `${theOrders(fixed)} still coming as ordered. To change that, call your distributor.`,
    ...left
      .filter(({ obstacle }) => obstacle)
      .map((each) => `${theOrders([each])} still coming in the ${each.order.slot}. ${each.obstacle}.`),
  ];
  // Today's milk is usually still wanted, so it gets a choice of its own.
  const offers = (later.length < inReach.length ? [later, inReach] : [inReach]).filter(
    (some) => some.length > 0,
  );
  const keep = inReach.length > 1 ? 'keep the orders' : 'keep the order';
  return {
    message: sentences.filter(Boolean).join(' '),
    choices: [
      ...offers.map((some) => ({ label: `${verb} and ${followLabel(some)}`, value: some })),
      { label: inReach.length > 0 ? `${verb} and ${keep}` : verb, value: [] },
    ],
  };
}

// A change to a standing order leaves the orders that it has made. These work out what to ask the shop.
import { dateLabel, weekdayOf } from '@rules/dates';
import { isOpenOrder } from '@rules/order-status';
import { isPausedOn, overrideOn } from '@rules/schedule';
import { moveObstacle } from '@rules/schedule-words';
import { isSlotOpen } from '@rules/slots';
import { compareText } from '@rules/sorting';
import { listOf } from '@rules/text';

function actionFor(order, before, after) {
  const date = order.deliveryDate;
  const hasDay = ({ weekdays }) => weekdays.includes(weekdayOf(date));
  if (!after || isPausedOn(after, date) || (hasDay(before) && !hasDay(after))) return 'cancel';
  if (order.slot === before.slot && after.slot !== before.slot) return 'move';
  return after.lines !== before.lines && !overrideOn(after, date) ? 'update' : null;
}

/**
 * The open orders that no longer match, when the standing order becomes `after` (null: deleted), earliest
 * first. Each is `{ order, action, isAllowed, obstacle }`. The `action` that would make it match is "cancel", "move"
 * or "update", `isAllowed` says whether the shop still may, and `obstacle` says why it cannot move.
 */
export function outdatedOrders(before, after, { orders, calendar }) {
  return orders
    .filter((order) => order.standingOrderId === before.id && isOpenOrder(order))
    .filter((order) => order.deliveryDate >= calendar.today)
    .map((order) => {
      const action = actionFor(order, before, after);
      if (action === 'move') {
        const obstacle = moveObstacle(order, after.slot, { orders, calendar });
        return { order, action, isAllowed: !obstacle, obstacle };
      }
      const inTime = action === 'cancel' || isSlotOpen(calendar, order.deliveryDate, order.slot);
      return { order, action, isAllowed: order.status === 'pending' && inTime };
    })
    .filter(({ action }) => action)
    .sort((a, b) => compareText(a.order.deliveryDate, b.order.deliveryDate));
}

export const datesOf = (outdated) => listOf(outdated.map(({ order }) => dateLabel(order.deliveryDate)));

const theOrders = (outdated) =>
  outdated.length > 1 ? `The orders for ${datesOf(outdated)} are` : `The order for ${datesOf(outdated)} is`;

function followLabel(outdated) {
  const words = ['move', 'cancel', 'update']
    .map((action) => [action, outdated.filter((each) => each.action === action)])
    .filter(([, some]) => some.length > 0)
    .map(([action, some]) => `${action} ${datesOf(some)}`);
  return words.join(', ');
}

/** A dialog's `{ message, choices }` for doing `verb`. Each choice's value lists the orders to change. */
export function questionAbout(outdated, verb, today) {
  const allowed = outdated.filter((each) => each.isAllowed);
  const fixed = outdated.filter((each) => !each.isAllowed && !each.obstacle);
  const later = allowed.filter(({ order }) => order.deliveryDate > today);
  const sentences = [
    allowed.length > 0 &&
      `${theOrders(allowed)} already made, and will come as ordered unless you say otherwise.`,
    fixed.length > 0 && `${theOrders(fixed)} still coming as ordered. To change that, call your distributor.`,
    ...outdated
      .filter(({ obstacle }) => obstacle)
      .map((each) => `${theOrders([each])} still coming in the ${each.order.slot}. ${each.obstacle}.`),
  ];
  // Today's milk is usually still wanted, so it gets a choice of its own.
  const offers = (later.length < allowed.length ? [later, allowed] : [allowed]).filter(
    (some) => some.length > 0,
  );
  const keep = allowed.length > 1 ? 'keep the orders' : 'keep the order';
  return {
    message: sentences.filter(Boolean).join(' '),
    choices: [
      ...offers.map((some) => ({ label: `${verb} and ${followLabel(some)}`, value: some })),
      { label: allowed.length > 0 ? `${verb} and ${keep}` : verb, value: [] },
    ],
  };
}

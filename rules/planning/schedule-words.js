import { dateAfter, dateLabel, datesFrom, nearDayName, shortWeekdayName, weekdayOf } from '../dates.js';
import { isListedShop } from '../listed-shops.js';
import { isCountedOrder } from '../order-status.js';
import {
  deliveriesAhead,
  deliveriesOn,
  isPausedOn,
  nextDelivery,
  repetitionOn,
  takesPlaceOf,
} from './schedule.js';
import { isOffered, isSlotOpen } from '../slots.js';
import { listOf } from '../text.js';

/** Monday first, as weekdays are shown. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

/** "Mon, Wed and Fri", "Mon to Sat" or "Every day" */
export function weekdaysLabel(weekdays) {
  const days = WEEK.filter((day) => weekdays.includes(day));
  if (days.length === WEEK.length) return 'Every day';
  const names = days.map(shortWeekdayName);
  const isRun = WEEK.indexOf(days.at(-1)) - WEEK.indexOf(days[0]) === days.length - 1;
  return isRun && days.length > 3 ? `${names[0]} to ${names.at(-1)}` : listOf(names);
}

/** "tomorrow, Thu 7 Jan" or "Sat 9 Jan", for the middle of a sentence. */
function spokenDate(date, today) {
  const near = nearDayName(date, today);
  return near ? `${near.toLowerCase()}, ${dateLabel(date)}` : dateLabel(date);
}

const MOST_NAMED = 3;

/** "Curd, Ghee, Paneer and 2 more" */
export function firstNames(names) {
  const named = names.slice(0, MOST_NAMED);
  return listOf(names.length > MOST_NAMED ? [...named, `${names.length - MOST_NAMED} more`] : named);
}

const namesOf = (lines) => firstNames(lines.map((line) => line.name));

const DROP_CAUSES = {
  inactive: (names, many) => (many ? `${names} are not available` : `${names} is not available`),
  unit: (names, many) =>
    many ? `${names} are now sold in another unit` : `${names} is now sold in another unit`,
  back: (names, many) =>
    many
      ? `${names} are available again, but not in this order`
      : `${names} is available again, but not in this order`,
};

/** "Curd is not available. Toned milk is now sold in another unit" */
export const droppedReason = (dropped) =>
  Object.entries(DROP_CAUSES)
    .map(([why, say]) => [dropped.filter((line) => line.why === why), say])
    .filter(([lines]) => lines.length > 0)
    .map(([lines, say]) => say(namesOf(lines), lines.length > 1))
    .join('. ');

const STOP_REASONS = {
  skipped: 'Skipped',
  paused: 'Paused',
  holiday: 'Shop holiday',
  closed: 'The distributor is closed',
  reopened: 'It can be ordered again, but is not ordered',
  missed: 'Ordering closed before it could be placed',
  disconnected: 'You are not connected to this distributor',
};

const ENDINGS = {
  ordered: {
    cancelled: 'The order for this day was cancelled',
    rejected: 'The order for this day was rejected',
  },
  replaced: {
    cancelled: 'Another order for this day was cancelled',
    rejected: 'Another order for this day was rejected',
  },
};

export const notOffered = (slot) => `The distributor does not deliver in the ${slot}`;

/** Why a repetition is stopped, replaced or smaller than agreed. Null when it runs as agreed. */
export function repetitionReason({ state, slot, dropped, order }) {
  const ending = ENDINGS[state]?.[order.status];
  if (ending) return ending;
  if (state === 'replaced') return 'Another order takes its place';
  if (state === 'not_offered') return notOffered(slot);
  return STOP_REASONS[state] ?? (dropped.length > 0 ? droppedReason(dropped) : null);
}

/** For a repetition that brings no milk. It speaks of the whole day only when nothing else comes on it. */
export function nothingComes(repetition, inputs) {
  const { date } = repetition;
  const [other] = deliveriesOn(inputs, date);
  const what = other
    ? `Only the ${other.slot} order is coming on ${dateLabel(date)}`
    : `Nothing is coming on ${dateLabel(date)}`;
  return `${what}. ${repetitionReason(repetition)}.`;
}

/** "Thu 14 Jan to Sun 17 Jan", or one date. */
export const holidayLabel = ({ from, to }) =>
  from === to ? dateLabel(from) : `${dateLabel(from)} to ${dateLabel(to)}`;

export const staysAsItIs = (order, why) =>
  `The order for ${dateLabel(order.deliveryDate)} stays as it is. ${why}.`;

/** Why an order can follow no change, or null while it can. */
export function statusObstacle({ status, retailerUid }) {
  if (status === 'pending') return null;
  return isListedShop(retailerUid)
    ? `It is already ${status}, so change it on the order itself`
    : `It is already ${status}, so please call your distributor`;
}

export const slotTaken = (slot) => `The ${slot} has another order`;

/** Why an order cannot move to that slot of its day, or null when it can. */
export function moveObstacle(order, slot, { calendar, orders }) {
  const { deliveryDate, status } = order;
  if (status !== 'pending') return statusObstacle(order);
  if (!isOffered(calendar, slot)) return notOffered(slot);
  if (!isSlotOpen(calendar, deliveryDate, slot)) return `Ordering has closed for the ${slot}`;
  const holdsSlot = (other) =>
    other.deliveryDate === deliveryDate && other.slot === slot && isCountedOrder(other);
  return orders.some(holdsSlot) ? slotTaken(slot) : null;
}

/**
 * What ending an order means for the shop's standing orders, or null. A distributor's app passes none.
 * `orders` are the shop's upcoming ones: a repetition that came, or is coming, has not been replaced.
 */
export function cancelRemark(order, standingOrders, orders = [], holidays = []) {
  if (!order.standingOrderId) {
    const sameDay = orders.filter(
      (other) => other.deliveryDate === order.deliveryDate && isCountedOrder(other),
    );
    const isReplaced = (standing) =>
      takesPlaceOf(order, standing, holidays) &&
      !sameDay.some((other) => other.standingOrderId === standing.id);
    return standingOrders?.some(isReplaced)
      ? 'This order takes the place of your standing order, so nothing will come in that slot. Other days go on.'
      : null;
  }
  const noOther = 'The standing order will not bring another for that day.';
  if (!standingOrders) return noOther;
  const own = standingOrders.find(({ id }) => id === order.standingOrderId);
  if (!own) return null;
  if (!own.paused) return `${noOther} It goes on for other days.`;
  return own.resumeOn
    ? `${noOther} It is paused until ${dateLabel(own.resumeOn)}.`
    : `${noOther} It is paused.`;
}

/** "Every day, in the morning" or "Every Mon and Wed, in the evening" */
export const rhythmOf = ({ weekdays, slot }) =>
  `Every ${weekdays.length === WEEK.length ? 'day' : weekdaysLabel(weekdays)}, in the ${slot}`;

/** What Repeat will do for an order placed for `date`. */
export function repeatSentence({ weekdays, slot, date, today }) {
  const next = datesFrom(dateAfter(date, 1), WEEK.length).find((day) => weekdays.includes(weekdayOf(day)));
  return (
    `${rhythmOf({ weekdays, slot })}. This order is for ${spokenDate(date, today)}. ` +
    `It repeats from ${spokenDate(next, today)}, at each day's prices.`
  );
}

/** "Paused" or "Paused until Mon 18 Jan" */
export const pauseLabel = ({ resumeOn }) => (resumeOn ? `Paused until ${dateLabel(resumeOn)}` : 'Paused');

/** "Starts again on Mon 11 Jan": the first delivery after a pause, which need not be on its `resumeOn`. */
export function resumeSentence(standingOrder, inputs) {
  const { resumeOn } = standingOrder;
  if (!resumeOn) return 'Paused until you switch it on';
  const orders = inputs.orders.filter((order) => order.deliveryDate >= resumeOn);
  const date = nextDelivery(standingOrder, { ...inputs, orders });
  return date ? `Starts again on ${dateLabel(date)}` : pauseLabel(standingOrder);
}

/** Claims to be the next delivery only when no other order comes first, and names the slot of one kept from before. */
function nextDeliveryLabel(standingOrder, date, inputs) {
  const day = spokenDate(date, inputs.calendar.today);
  const { slot } = repetitionOn(standingOrder, date, inputs);
  const when = slot === standingOrder.slot ? day : `${day}, in the ${slot}`;
  const isFirst = !deliveriesAhead(inputs).some((delivery) => delivery.date < date);
  return isFirst ? `Next delivery ${when}` : `Next from this standing order: ${when}`;
}

/** "Next delivery tomorrow, Thu 7 Jan", or why there is none. */
export function outlookOf(standingOrder, inputs) {
  const date = nextDelivery(standingOrder, inputs);
  const next = date && nextDeliveryLabel(standingOrder, date, inputs);
  if (!standingOrder.paused) return next ?? 'This standing order brings nothing at present';
  // An order made before the pause still comes.
  return date && isPausedOn(standingOrder, date)
    ? `${pauseLabel(standingOrder)}. ${next}`
    : pauseLabel(standingOrder);
}

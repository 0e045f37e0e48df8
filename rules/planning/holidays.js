// A shop holiday: dates on which nothing comes from any distributor, unless it is ordered by hand afterwards.
import { dateAfter } from '../dates.js';
import { LIMITS } from '../limits.js';
import { isCountedOrder, isOpenOrder } from '../order-status.js';
import {
  bringsMilk,
  datesAfter,
  holidayOn,
  isToBeOrdered,
  isWantedOn,
  repetitionAfresh,
  repetitionOn,
  repetitionsOn,
} from './schedule.js';
import { repetitionReason } from './schedule-words.js';
import { inDeliveryOrder, slotLabel } from '../slots.js';

export { holidayOn };

/** Why these dates make no holiday, as `{ field, message }`, or null when they do. One that is on may start earlier. */
export function holidayProblem({ from, to }, today) {
  if (to < from) return { field: 'to', message: 'The last day cannot be before the first' };
  if (to < today) return { field: 'to', message: 'These dates have passed' };
  if (to > dateAfter(today, LIMITS.listedDates)) {
    return { field: 'to', message: 'A holiday can end a year from now at the latest' };
  }
  const isTooEarly = from < dateAfter(today, -LIMITS.listedDates);
  return isTooEarly ? { field: 'from', message: 'A holiday can start a year ago at the earliest' } : null;
}

const covers = (holiday, date) => Boolean(holiday && holidayOn([holiday], date));

const datesLeft = (holiday, today) =>
  holiday ? datesAfter(dateAfter(holiday.from > today ? holiday.from : today, -1), holiday.to) : [];

/** The repetitions of dates that are a holiday no more, each with its `standingOrder` and whether it `isDue` now. */
function freedOn(date, inputs) {
  const { calendar, orders, holidays, standingOrders } = inputs;
  return standingOrders
    .filter((standingOrder) => isWantedOn(standingOrder, date, holidays))
    .flatMap((standingOrder) => {
      const hadOrder = orders.some(
        (order) =>
          order.standingOrderId === standingOrder.id &&
          order.deliveryDate === date &&
          order.endCause === 'holiday',
      );
      // As after a pause, today comes back only if it had been ordered.
      const isDue = hadOrder || date === dateAfter(calendar.today, 1);
      const repetition = (isDue ? repetitionAfresh : repetitionOn)(standingOrder, date, inputs);
      return repetition ? [{ ...repetition, standingOrder, isDue }] : [];
    });
}

/**
 * What setting a holiday, changing the `previous` one, or taking that back (null) does with one distributor.
 * `inputs` are ScheduleInputs as they stand. The app shows this, and the server does it.
 * - `stopped`: repetitions that will no longer be ordered;
 * - `cancelled`: pending orders on the dates that it adds;
 * - `staying`: other open orders on its dates, which are confirmed or were placed during it;
 * - `restored`: repetitions that will be ordered again;
 * - `decided`: repetitions that are ordered, or found stopped, at once;
 * - `notRestored`: orders that it had cancelled on the dates that it gives up, which no standing order makes again.
 */
export function holidayEffects(holiday, inputs, previous = null) {
  const { today } = inputs.calendar;
  const others = (inputs.holidays ?? []).filter(({ id }) => id !== previous?.id);
  const now = { ...inputs, holidays: holiday ? [...others, holiday] : others };
  const added = datesLeft(holiday, today).filter((date) => !covers(previous, date));
  const givenUp = datesLeft(previous, today).filter((date) => !holidayOn(now.holidays, date));

  const orders = inputs.orders
    .filter((order) => order.deliveryDate >= today)
    .sort(inDeliveryOrder((order) => order.deliveryDate));
  const open = orders.filter((order) => isOpenOrder(order) && covers(holiday, order.deliveryDate));
  const isCancelled = (order) => order.status === 'pending' && added.includes(order.deliveryDate);
  const freed = givenUp.flatMap((date) => freedOn(date, now));
  const isTakenUp = ({ deliveryDate, slot, standingOrderId }) =>
    freed.some((each) => each.date === deliveryDate && each.standingOrder.id === standingOrderId) ||
    orders.some((each) => each.deliveryDate === deliveryDate && each.slot === slot && isCountedOrder(each));
  return {
    stopped: added.flatMap((date) => repetitionsOn(inputs, date)).filter(isToBeOrdered),
    cancelled: open.filter(isCancelled),
    staying: open.filter((order) => !isCancelled(order)),
    restored: freed.filter(isToBeOrdered),
    decided: freed.filter(({ isDue }) => isDue),
    notRestored: orders.filter(
      (order) => order.endCause === 'holiday' && givenUp.includes(order.deliveryDate) && !isTakenUp(order),
    ),
  };
}

/** What the shop may not expect of those effects with the distributor of that name, in sentences. */
export function holidayWarnings({ staying, decided, notRestored }, name) {
  const when = ({ deliveryDate, slot }) => slotLabel(deliveryDate, slot);
  const stillComes = (order) =>
    order.status === 'confirmed'
      ? `${name} has confirmed the order for ${when(order)}, so it still comes. Please call them to stop it.`
      : `Your order with ${name} for ${when(order)} was placed during this holiday, so it still comes.`;
  return [
    ...staying.map(stillComes),
    ...decided
      .filter((repetition) => !bringsMilk(repetition))
      .map(
        (each) =>
          `No order is made with ${name} for ${slotLabel(each.date, each.slot)}. ${repetitionReason(each)}.`,
      ),
    ...notRestored.map(
      (order) => `The order with ${name} for ${when(order)} was cancelled, and is not placed again.`,
    ),
  ];
}

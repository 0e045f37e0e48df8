// What a change to a standing order does at once to the orders around it.
import { isDeepStrictEqual } from 'node:util';
import { dateAfter } from '../../rules/dates.js';
import { isCountedOrder } from '../../rules/order-status.js';
import {
  bringsMilk,
  datesAfter,
  isPausedOn,
  isToBeOrdered,
  isWithdrawn,
  overrideOn,
  pricedOn,
  repetitionOn,
} from '../../rules/schedule.js';
import { droppedReason, nothingComes, staysAsItIs } from '../../rules/schedule-words.js';
import { isSlotOpen } from '../../rules/slots.js';
import { reviseOrder } from '../orders/edit.js';
import { cancelOrders } from '../orders/moves.js';
import { placedPush } from '../orders/pushes.js';
import { findOrder } from '../orders/queries.js';
import { sendAll } from '../push/send.js';
import { carryOut } from './carry-out.js';
import { noteDropped } from './lines.js';
import { moveToNewSlot, surpriseOn } from './new-slot.js';

const outOfReach = (order) =>
  staysAsItIs(order, `It is already ${order.status}, so please call your distributor`);

async function cancelSkipped(tx, order) {
  if (order.status !== 'pending') return outOfReach(order);
  await cancelOrders(tx, (query) => query.where('orders.id', '=', order.id), { byUid: order.retailerUid });
  return null;
}

async function reviseChanged(tx, order, { after, facts }) {
  const date = order.deliveryDate;
  if (order.status !== 'pending') return outOfReach(order);
  if (!isSlotOpen(facts.calendar, date, order.slot)) return staysAsItIs(order, 'Ordering has closed');
  const { lines, dropped } = pricedOn(after, date, facts.itemsById);
  if (lines.length === 0) return staysAsItIs(order, droppedReason(dropped));

  if (!isDeepStrictEqual(lines, order.lines)) await reviseOrder(tx, order, { lines, note: order.note });
  noteDropped(after, date, dropped);
  return dropped.length > 0 ? `${droppedReason(dropped)}.` : null;
}

async function decideAgain(tx, date, orders, { after, distributor, facts }) {
  const repetition = repetitionOn({ ...after, decidedThrough: '' }, date, { ...facts, orders });
  if (!repetition) return null;
  const plan = { standingOrder: after, distributor, today: facts.calendar.today, repetitions: [repetition] };
  const [made] = await carryOut(tx, [plan]);
  if (made) await sendAll(tx, [placedPush(await findOrder(tx.db, made.id))]);
  return bringsMilk(repetition) ? null : nothingComes(repetition);
}

/** Returns a sentence when the date does not turn out as the shop would think. */
function followOn(tx, date, change) {
  const { before, after, facts } = change;
  const { today } = facts.calendar;
  const own = facts.orders.filter(
    (order) => order.standingOrderId === after.id && order.deliveryDate === date,
  );
  const [wasSkipped, isSkipped] = [before, after].map(({ skipDates }) => skipDates.includes(date));
  const linesChanged =
    date === change.dayAsked || !isDeepStrictEqual(overrideOn(before, date), overrideOn(after, date));

  const standing = own.find(isCountedOrder);
  if (standing && isSkipped && !wasSkipped) return cancelSkipped(tx, standing);
  if (standing && standing.slot !== after.slot && change.moveDates.includes(date)) {
    return moveToNewSlot(tx, standing, change);
  }
  if (standing) return linesChanged ? reviseChanged(tx, standing, change) : null;

  // Later dates are the job's, unless they had an order already: the first one, made with Repeat.
  const isDue = date > today && (date === dateAfter(today, 1) || date <= after.decidedThrough);
  const withdrawn = own.filter(isWithdrawn);
  const undone = wasSkipped && !isSkipped;
  const resumed = date > today && isPausedOn(before, date) && !isPausedOn(after, date);
  if ((undone || resumed) && (isDue || withdrawn.length > 0)) {
    const others = facts.orders.filter((order) => !withdrawn.includes(order));
    return decideAgain(tx, date, others, change);
  }
  if (date > today && before.slot !== after.slot) return surpriseOn(date, change);
  const wasDecided = date > today && date <= after.decidedThrough;
  return linesChanged && wasDecided && !isSkipped ? decideAgain(tx, date, facts.orders, change) : null;
}

/** New terms start tomorrow, so the shop is told of earlier dates that the job had not reached. */
async function tellOfDatesPassedOver(tx, { before, after, distributor, facts }) {
  if (before.dueAt === null) return;
  const repetitions = datesAfter(before.decidedThrough, after.decidedThrough)
    .map((date) => repetitionOn(before, date, facts))
    .filter(Boolean)
    .map((repetition) => (isToBeOrdered(repetition) ? { ...repetition, state: 'missed' } : repetition));
  await carryOut(tx, [{ standingOrder: after, distributor, today: facts.calendar.today, repetitions }]);
}

/**
 * Cancels, edits and places orders to match `{ before, after, distributor, facts, dayAsked, moveDates }`, and
 * notes the outcomes on `after`. Returns warnings fit to show.
 */
export async function followChange(tx, change) {
  await tellOfDatesPassedOver(tx, change);
  const warnings = [];
  for (const { date } of change.facts.calendar.days) warnings.push(await followOn(tx, date, change));
  return warnings.filter(Boolean);
}

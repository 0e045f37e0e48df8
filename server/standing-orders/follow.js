// What a change to a standing order does at once to the orders around it.
import { isDeepStrictEqual } from 'node:util';
import { dateAfter } from '../../rules/dates.js';
import { editedLines, mayChangeAgain } from '../../rules/order-changes.js';
import { linesSummary } from '../../rules/order-lines.js';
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
  wantedOn,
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
import { moveToNewSlot, newSlotWarning } from './new-slot.js';

/**
 * @typedef {object} StandingOrderChange
 * @property {StandingOrder} before
 * @property {StandingOrder} after
 * @property {object} distributor The distributor's row.
 * @property {ScheduleInputs} inputs Its `orders` are locked.
 * @property {?string} dayAsked The date for which the request gave lines.
 * @property {string[]} moveDates The dates whose pending orders move to the new slot.
 * @property {string} byUid Who made the change.
 */

const noLongerPending = (order) =>
  staysAsItIs(order, `It is already ${order.status}, so please call your distributor`);

async function cancelSkipped(tx, order, { byUid }) {
  if (order.status !== 'pending') return noLongerPending(order);
  await cancelOrders(tx, { id: order.id }, { byUid });
  return null;
}

async function reviseChanged(tx, order, { after, inputs, byUid }) {
  const date = order.deliveryDate;
  if (order.status !== 'pending') return noLongerPending(order);
  if (!isSlotOpen(inputs.calendar, date, order.slot)) return staysAsItIs(order, 'Ordering has closed');
  if (!mayChangeAgain(order, byUid)) return staysAsItIs(order, 'It has been changed too many times');

  const edited = editedLines(order, wantedOn(after, date), inputs.itemsById);
  const isLeftOut = ({ itemId }) => edited.unavailable.some((line) => line.itemId === itemId);
  const dropped = pricedOn(after, date, inputs.itemsById).dropped.filter(isLeftOut);
  const cut = edited.capped.length > 0 && `Your distributor is sending ${linesSummary(edited.capped)}`;
  const shortfall = [droppedReason(dropped), cut].filter(Boolean).join('. ');
  if (edited.lines.length === 0) return staysAsItIs(order, shortfall);

  await reviseOrder(tx, order, { ...edited, note: order.note, byUid });
  noteDropped(after, date, dropped);
  return shortfall ? `${shortfall}.` : null;
}

async function decideAgain(tx, date, orders, { after, distributor, inputs, byUid }) {
  const repetition = repetitionOn({ ...after, decidedThrough: '' }, date, { ...inputs, orders });
  if (!repetition) return null;
  const { today } = inputs.calendar;
  const plan = { standingOrder: after, distributor, today, repetitions: [repetition], byUid };
  const [made] = await carryOut(tx, [plan]);
  if (made) await sendAll(tx, [placedPush(await findOrder(tx.db, made.id))]);
  return bringsMilk(repetition) ? null : nothingComes(repetition);
}

/** Brings one date in line with the change. Returns a warning if the shop would not expect the result. */
function followOn(tx, date, change) {
  const { before, after, inputs } = change;
  const { today } = inputs.calendar;
  const own = inputs.orders.filter(
    (order) => order.standingOrderId === after.id && order.deliveryDate === date,
  );
  const [wasSkipped, isSkipped] = [before, after].map(({ skipDates }) => skipDates.includes(date));
  const linesChanged =
    date === change.dayAsked || !isDeepStrictEqual(overrideOn(before, date), overrideOn(after, date));

  const made = own.find(isCountedOrder);
  if (made && isSkipped && !wasSkipped) return cancelSkipped(tx, made, change);
  if (made && made.slot !== after.slot && change.moveDates.includes(date)) {
    return moveToNewSlot(tx, made, change);
  }
  if (made) return linesChanged ? reviseChanged(tx, made, change) : null;

  // Later dates are the job's, unless they had an order already: the first one, made with Repeat.
  const isDue = date > today && (date === dateAfter(today, 1) || date <= after.decidedThrough);
  const withdrawn = own.filter(isWithdrawn);
  const undone = wasSkipped && !isSkipped;
  const resumed = date > today && isPausedOn(before, date) && !isPausedOn(after, date);
  if ((undone || resumed) && (isDue || withdrawn.length > 0)) {
    const others = inputs.orders.filter((order) => !withdrawn.includes(order));
    return decideAgain(tx, date, others, change);
  }
  if (date > today && before.slot !== after.slot) return newSlotWarning(date, change);
  const wasDecided = date > today && date <= after.decidedThrough;
  return linesChanged && wasDecided && !isSkipped ? decideAgain(tx, date, inputs.orders, change) : null;
}

/** A new schedule starts tomorrow, so the shop is told of earlier dates that the job had not reached. */
async function tellOfDatesPassedOver(tx, { before, after, distributor, inputs, byUid }) {
  if (before.dueAt === null) return;
  const repetitions = datesAfter(before.decidedThrough, after.decidedThrough)
    .map((date) => repetitionOn(before, date, inputs))
    .filter(Boolean)
    .map((repetition) => (isToBeOrdered(repetition) ? { ...repetition, state: 'missed' } : repetition));
  await carryOut(tx, [
    { standingOrder: after, distributor, today: inputs.calendar.today, repetitions, byUid },
  ]);
}

/** Makes the orders match a StandingOrderChange, and notes the outcomes on `after`. Returns warnings. */
export async function followChange(tx, change) {
  await tellOfDatesPassedOver(tx, change);
  const warnings = [];
  for (const { date } of change.inputs.calendar.days) warnings.push(await followOn(tx, date, change));
  return warnings.filter(Boolean);
}

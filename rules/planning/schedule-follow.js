// What a change to a standing order does to the orders around it. The app shows this, and the server does it.
import { dateAfter, dateLabel, weekdayOf } from '../dates.js';
import { editedLines, linesChanged, mayChangeAgain, wantedLines } from '../order-changes.js';
import { isOnSale, linesSummary, requestedLines } from '../order-lines.js';
import { isCountedOrder, isOpenOrder } from '../order-status.js';
import { asksFor, itemsChanged, linesDiffer, withChange } from './schedule-change.js';
import { droppedReason, moveObstacle, nothingComes, statusObstacle, staysAsItIs } from './schedule-words.js';
import {
  bringsMilk,
  deliveriesAhead,
  isPausedOn,
  isReleased,
  isToBeOrdered,
  isWantedOn,
  keeperOf,
  overrideOn,
  repetitionAfresh,
  repetitionOn,
  unavailableAmong,
  wantedOn,
} from './schedule.js';
import { inDeliveryOrder, slotLabel, takesEdits } from '../slots.js';

/**
 * What would make one order match the change.
 * @typedef {object} Step
 * @property {Order} order
 * @property {'cancel' | 'update' | 'move'} action
 * @property {?string} obstacle Why it cannot be done.
 * @property {boolean} isAutomatic It belongs to a skip or a one-day change, so nobody is asked.
 * @property {boolean} isChosen It is automatic, or the request asks for it.
 * @property {OrderLine[]} [lines] With `orderedLines` and `total`: what an update or a move leaves on the order.
 * @property {object[]} [dropped] Changed lines that cannot be had.
 * @property {string} [shortfall] Those, and what the distributor has cut, in words.
 */

/** The order with only the lines that the change touches, so its prices, edits and adjustments stay. */
function withLinesFollowed(order, { before, after, request, inputs }) {
  const date = order.deliveryDate;
  // Lines given for one day stand for that whole day, whatever had been edited into its order.
  const isWholeDay = request.day?.date === date && request.day.lines;
  const wanted = wantedOn(after, date);
  const touched = itemsChanged(isWholeDay ? wantedLines(order) : wantedOn(before, date), wanted);
  const edit = (asked) => {
    const isKept = ({ itemId }) => !touched.has(itemId) && !asked.has(itemId);
    const lines = [...requestedLines(order.lines).filter(isKept), ...asked.values()];
    return editedLines(order, inOrderOf(wanted, lines), inputs.itemsById);
  };
  const asked = new Map(
    wanted.filter(({ itemId }) => touched.has(itemId)).map((line) => [line.itemId, line]),
  );

  const dropped = unavailableAmong(edit(asked).unavailable, inputs.itemsById);
  // A line that cannot be changed stays as it is on the order.
  for (const { itemId } of dropped) {
    touched.delete(itemId);
    asked.delete(itemId);
  }
  const { lines, orderedLines, total, capped } = edit(asked);
  const cut = capped.length > 0 && `Only ${linesSummary(capped)} can be sent`;
  const shortfall = [droppedReason(dropped), cut].filter(Boolean).join('. ');
  return { lines, orderedLines, total, dropped, shortfall };
}

/** The lines in the order of `model`, and any others after them. */
function inOrderOf(model, lines) {
  const places = new Map(model.map(({ itemId }, place) => [itemId, place]));
  const placeOf = ({ itemId }) => places.get(itemId) ?? model.length;
  return lines.sort((a, b) => placeOf(a) - placeOf(b));
}

function updateObstacle(order, followed, { calendar }) {
  if (order.status !== 'pending') return statusObstacle(order);
  if (!takesEdits(calendar, order.deliveryDate, order.slot)) return 'Ordering has closed';
  if (!mayChangeAgain(order, keeperOf(order))) return 'It has been changed too many times';
  const hasNoEffect = followed.lines.length === 0 || linesChanged(order, followed).length === 0;
  return hasNoEffect ? followed.shortfall : null;
}

function updateStep(order, change) {
  const followed = withLinesFollowed(order, change);
  if (linesChanged(order, followed).length === 0 && !followed.shortfall) return null;
  return { action: 'update', ...followed, obstacle: updateObstacle(order, followed, change.inputs) };
}

function moveStep(order, change) {
  const { after, inputs } = change;
  const followed = withLinesFollowed(order, change);
  const isSold = followed.lines.some(({ itemId, unit }) => isOnSale(inputs.itemsById.get(itemId), unit));
  const unsold = followed.shortfall || droppedReason(unavailableAmong(followed.lines, inputs.itemsById));
  const obstacle = moveObstacle(order, after.slot, inputs) ?? (isSold ? null : unsold);
  return { action: 'move', ...followed, obstacle };
}

function isNoLongerWanted(date, { before, after, request }) {
  if (!after) return true;
  const hasDay = ({ weekdays }) => weekdays.includes(weekdayOf(date));
  const asksForPause = request.paused !== undefined || request.resumeOn !== undefined;
  return (asksForPause && isPausedOn(after, date)) || (hasDay(before) && !hasDay(after));
}

function stepFor(order, change) {
  const { before, after, request } = change;
  const { day, madeOrders, followFrom = '', moveDates = [] } = request;
  const date = order.deliveryDate;
  const automatic = (step) => step && { order, ...step, isAutomatic: true, isChosen: true };
  const follows = madeOrders === 'follow' && date >= followFrom;
  const optional = (step, isChosen = follows) =>
    step && isOpenOrder(order) ? { order, ...step, isAutomatic: false, isChosen } : null;
  const cancel = { action: 'cancel', obstacle: statusObstacle(order) };

  if (after?.skipDates.includes(date) && (day?.date === date ? day.skip : !before.skipDates.includes(date))) {
    return automatic(cancel);
  }
  const isMoveAsked = moveDates.includes(date);
  let step = null;
  if (isNoLongerWanted(date, change)) step = optional(cancel);
  else if (order.slot !== after.slot && (before.slot !== after.slot || isMoveAsked)) {
    step = optional(moveStep(order, change), follows || isMoveAsked);
  }
  if (!after || step?.isChosen) return step;

  const [was, is] = [before, after].map((version) => overrideOn(version, date)?.lines ?? []);
  const isDayChanged = (day?.date === date && day.lines) || linesDiffer(was, is);
  return isDayChanged ? automatic(updateStep(order, change)) : (step ?? optional(updateStep(order, change)));
}

/** Whether a date that has no order of its own is decided at once. Any other is left to the job. */
function isDecidedAgain(date, { before, after, request, inputs }) {
  const { calendar, orders, holidays } = inputs;
  if (!isWantedOn(after, date, holidays)) return false;
  const isAsked = asksFor(before, after, request, date);
  if (date === calendar.today) return isAsked;
  if (isWantedOn(before, date, holidays)) return isAsked && date <= before.decidedThrough;
  // A later date may have had an order too: the first one, made with Repeat.
  const hadOrder = orders.some(
    (order) => order.standingOrderId === after.id && order.deliveryDate === date && isReleased(order),
  );
  return date === dateAfter(calendar.today, 1) || hadOrder;
}

export const isTaken = (step) => step.isChosen && !step.obstacle;

function stepWarning({ order, action, obstacle, shortfall }, { slot }) {
  if (obstacle) return staysAsItIs(order, obstacle);
  if (!shortfall) return null;
  return action === 'move'
    ? `Moved to ${slotLabel(order.deliveryDate, slot)}. ${shortfall}.`
    : `${shortfall}.`;
}

/** What the shop would not expect of a date that has no order of its own. `now` is ScheduleInputs after the change. */
function dateWarning(date, { before, after, request, inputs }, decided, now) {
  const is = decided ?? repetitionOn(after, date, now);
  if (!is) return null;
  if (request.day?.date === date && is.state === 'replaced' && bringsMilk(is)) {
    return staysAsItIs(is.order, 'It was placed apart from this standing order');
  }
  const isAsked = decided || (request.day?.date === date && request.day.lines);
  if (isAsked) return bringsMilk(is) ? null : nothingComes(is, now);

  if (before.slot === after.slot || date === inputs.calendar.today) return null;
  if (['missed', 'reopened'].includes(is.state) || (is.order && !bringsMilk(is)))
    return nothingComes(is, now);
  const was = repetitionOn(before, date, inputs);
  return isToBeOrdered(is) && was?.state === 'replaced' && bringsMilk(was)
    ? `Your own ${before.slot} order for ${dateLabel(date)} stays too. Skip that day if you do not want both.`
    : null;
}

/** The ScheduleInputs once the Steps are taken. */
function inputsAfter({ before, after, inputs }, steps) {
  const taken = new Map(steps.filter(isTaken).map((step) => [step.order.id, step]));
  const orders = inputs.orders.map((order) => {
    const { action, lines, orderedLines, total } = taken.get(order.id) ?? {};
    if (action === 'cancel') return { ...order, status: 'cancelled', endCause: 'schedule' };
    const slot = action === 'move' ? after.slot : order.slot;
    return action ? { ...order, slot, lines, orderedLines, total } : order;
  });
  const others = (inputs.standingOrders ?? []).filter(({ id }) => id !== before.id);
  return { ...inputs, orders, standingOrders: after ? [after, ...others] : others };
}

/**
 * What a ChangeRequest does. For a deletion the request is null, or has `deletes: true` beside `madeOrders`.
 * - `after`: the standing order, or null;
 * - `steps`: a Step for each of its orders that no longer matches, earliest first;
 * - `decided`: its repetitions that are ordered, or found stopped, at once;
 * - `warnings`: sentences on what did not follow;
 * - `comes`: all that will still arrive from that distributor in 14 days (see `deliveriesOn`).
 */
export function previewChange(before, asked, inputs) {
  const request = asked ?? { deletes: true };
  const after = request.deletes ? null : withChange(before, request, inputs);
  const change = { before, after, request, inputs };
  const dates = inputs.calendar.days.map(({ date }) => date);
  const madeOn = (date) =>
    inputs.orders.filter(
      (order) => order.standingOrderId === before.id && order.deliveryDate === date && isCountedOrder(order),
    );

  const steps = dates.flatMap(madeOn).flatMap((order) => stepFor(order, change) ?? []);
  const now = inputsAfter(change, steps);
  const freeDates = after ? dates.filter((date) => madeOn(date).length === 0) : [];
  const decided = freeDates
    .filter((date) => isDecidedAgain(date, change))
    .map((date) => repetitionAfresh(after, date, now));

  const decidedOn = (date) => decided.find((repetition) => repetition.date === date);
  const warnings = [
    ...steps.filter((step) => step.isChosen).map((step) => stepWarning(step, after ?? before)),
    ...freeDates.map((date) => dateWarning(date, change, decidedOn(date), now)),
  ].filter(Boolean);
  const placed = decided
    .filter(isToBeOrdered)
    .filter(({ date }) => date <= after.decidedThrough)
    .map((repetition) => ({ ...repetition, standingOrder: after }));
  const comes = [...deliveriesAhead(now), ...placed].sort(inDeliveryOrder(({ date }) => date));
  return { after, steps, decided, warnings, comes };
}

import { hasNewSchedule, linesDiffer } from '../../rules/planning/schedule-change.js';
import { previewChange } from '../../rules/planning/schedule-follow.js';
import { joinProblem, joined } from '../../rules/planning/schedule-week.js';
import { everyLineOf, keeperOf, repetitionOn } from '../../rules/planning/schedule.js';
import { conflict } from '../base/refusals.js';
import { pairOf } from '../connections/pair-queries.js';
import { announceDates } from '../orders/announce.js';
import { findOrders } from '../orders/queries.js';
import { passToStandingOrder } from '../orders/write-queries.js';
import { withdrawNotices } from '../push/send.js';
import { aboutItem, aboutOffering } from '../push/topics.js';
import { lockKept, pairNotConnected } from './access.js';
import { announceChange } from './announce.js';
import { checkLists, checkPause, checkStandingOrder, listsIn } from './checks.js';
import { withdrawCoveredReminders } from './expected.js';
import { followChange, takeSteps } from './follow.js';
import { lockInputs } from './inputs.js';
import { DUE_AT_ONCE } from './queries.js';
import { standingOrderNotFound } from './read.js';
import { withdrawNewsOf, withdrawReopenings } from './tell.js';
import { deleteRow, updateStandingOrder } from './write-queries.js';

/** Notices on what the standing order does with an item, in its slot or on a date go once that has changed. */
async function withdrawOutdated(tx, before, after, inputs) {
  const keepsSlot = after?.slot === before.slot;
  const weekLines = (standingOrder) => everyLineOf({ ...standingOrder, overrides: [] });
  const keepsLines = after && !linesDiffer(weekLines(before), weekLines(after));
  const topics = new Set([
    ...(keepsLines ? [] : everyLineOf(before).map(({ itemId }) => aboutItem(itemId))),
    ...(keepsSlot ? [] : [aboutOffering(before)]),
  ]);
  await withdrawNotices(
    tx,
    [...topics].map((about) => ({ uid: keeperOf(before), about })),
  );

  const stateOn = (standingOrder, date) => repetitionOn(standingOrder, date, inputs)?.state;
  const stopped = before.outcomes.filter(({ state }) => state !== 'ordered').map(({ date }) => date);
  const outdated = stopped.filter((date) => !keepsSlot || stateOn(before, date) !== stateOn(after, date));
  await withdrawNewsOf(tx, before, outdated);
  if (after) await withdrawReopenings(tx, inputs, { standingOrders: [after] });
}

/** Takes another of the pair's standing orders into this one. Returns it, and the ScheduleInputs, as they then are. */
async function join(tx, standingOrder, otherId, inputs) {
  const other = inputs.standingOrders.find(({ id }) => id === otherId && id !== standingOrder.id);
  if (!other) throw standingOrderNotFound();
  const problem = joinProblem(standingOrder, other);
  if (problem) throw conflict('join_conflict', problem);

  const { id, dueAt } = standingOrder;
  const one = { ...joined(standingOrder, other, inputs.calendar.today), dueAt: dueAt && DUE_AT_ONCE };
  await deleteRow(tx, other);
  await passToStandingOrder(tx, other, id);
  announceChange(tx, other);
  const passed = inputs.orders.filter((order) => order.standingOrderId === other.id);
  announceDates(tx, passed);

  const orders = inputs.orders.map((order) =>
    passed.includes(order) ? { ...order, standingOrderId: id } : order,
  );
  const others = inputs.standingOrders.filter((each) => each !== other && each !== standingOrder);
  return { before: one, inputs: { ...inputs, orders, standingOrders: [one, ...others] } };
}

function dueAtAfter(before, after) {
  if (!hasNewSchedule(before, after)) return before.dueAt;
  return after.paused && !after.resumeOn ? null : DUE_AT_ONCE;
}

/** Changes a standing order, with what follows for its orders. Returns `{ orders, warnings }`. */
export async function changeStandingOrder(tx, caller, id, request) {
  const { standingOrder, ...locked } = await lockKept(tx, caller, id);
  const pair = pairOf(standingOrder);
  const lines = listsIn(request).flatMap((list) => list.lines);
  if (!locked.connected && lines.length > 0) throw pairNotConnected(pair);
  checkLists(request);
  const { distributor, inputs: stored } = await lockInputs(tx, pair, { ...locked, lines });
  const { today } = stored.calendar;
  checkPause(standingOrder, request, today);
  const { before, inputs } = request.joins
    ? await join(tx, standingOrder, request.joins, stored)
    : { before: standingOrder, inputs: stored };

  const preview = previewChange(before, request, inputs);
  const { after } = preview;
  checkStandingOrder(after, before, inputs);
  await withdrawOutdated(tx, before, after, inputs);
  const warnings = await followChange(tx, { before, distributor, inputs, ...preview });

  await updateStandingOrder(tx, { ...after, dueAt: dueAtAfter(before, after) });
  await withdrawCoveredReminders(tx, pair);
  announceChange(tx, after);
  const orders = await findOrders(tx.db, { ...pair, from: today });
  return { orders: orders.filter((order) => order.standingOrderId === id), warnings };
}

/** The orders that it has made stay, unless `madeOrders` is "follow". */
export async function deleteStandingOrder(tx, caller, id, { madeOrders, followFrom }) {
  const { standingOrder, ...locked } = await lockKept(tx, caller, id);
  const { inputs } = await lockInputs(tx, pairOf(standingOrder), locked);
  const { steps } = previewChange(standingOrder, { deletes: true, madeOrders, followFrom }, inputs);
  await takeSteps(tx, standingOrder, steps);
  await deleteRow(tx, standingOrder);
  await withdrawOutdated(tx, standingOrder, null, inputs);
  announceChange(tx, standingOrder);
}

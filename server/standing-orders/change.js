import { hasNewSchedule } from '../../rules/schedule-change.js';
import { previewChange } from '../../rules/schedule-follow.js';
import { joinProblem, joined } from '../../rules/schedule-week.js';
import { everyLineOf, keeperOf } from '../../rules/schedule.js';
import { conflict, notConnected } from '../base/refusals.js';
import { pairOf } from '../connections/pair-queries.js';
import { announceDates } from '../orders/announce.js';
import { findOrders } from '../orders/queries.js';
import { passToStandingOrder } from '../orders/write-queries.js';
import { withdrawNotices } from '../push/send.js';
import { aboutItem, aboutOffering } from '../push/topics.js';
import { lockKept } from './access.js';
import { announceChange } from './announce.js';
import { checkLists, checkPause, checkStandingOrder, listsIn } from './checks.js';
import { followChange, takeSteps } from './follow.js';
import { lockInputs } from './inputs.js';
import { DUE_AT_ONCE } from './queries.js';
import { standingOrderNotFound } from './read.js';
import { deleteRow, updateStandingOrder } from './write-queries.js';

/** Notices that say what the standing order will do with an item or in its slot go once that is changed. */
function withdrawOutdated(tx, before, { lines, slot }) {
  const items = lines ? everyLineOf(before).map(({ itemId }) => aboutItem(itemId)) : [];
  const topics = new Set([...items, ...(slot ? [aboutOffering(before)] : [])]);
  return withdrawNotices(
    tx,
    [...topics].map((about) => ({ uid: keeperOf(before), about })),
  );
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
  if (!locked.connected && lines.length > 0) throw notConnected();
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
  const warnings = await followChange(tx, { before, distributor, inputs, ...preview });

  await updateStandingOrder(tx, { ...after, dueAt: dueAtAfter(before, after) });
  await withdrawOutdated(tx, before, {
    lines: request.lines ?? request.weekdayLines,
    slot: after.slot !== before.slot,
  });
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
  await withdrawOutdated(tx, standingOrder, { lines: true, slot: true });
  announceChange(tx, standingOrder);
}

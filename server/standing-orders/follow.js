// Does to the orders what `previewChange` says that a change to a standing order does.
import { isTaken } from '../../rules/planning/schedule-follow.js';
import { slotTaken, staysAsItIs } from '../../rules/planning/schedule-words.js';
import {
  datesAfter,
  isToBeOrdered,
  keeperOf,
  repetitionOn,
  wantedOn,
} from '../../rules/planning/schedule.js';
import { reviseOrder, withEdit } from '../orders/edit.js';
import { insertOrders } from '../orders/insert.js';
import { cancelOrders } from '../orders/moves.js';
import { placedPush } from '../orders/pushes.js';
import { findOrders } from '../orders/queries.js';
import { sendAll } from '../push/send.js';
import { carryOut } from './carry-out.js';

async function pushPlaced(tx, made) {
  if (made.length === 0) return;
  await sendAll(tx, (await findOrders(tx.db, { ids: made.map(({ id }) => id) })).map(placedPush));
}

/** Notes on the standing order which of its lines the order for that date is now without. */
function noteDropped(standingOrder, { order: { deliveryDate: date }, dropped }) {
  const noted = standingOrder.outcomes.find((outcome) => outcome.date === date);
  const has = (lines, { itemId }) => lines.some((line) => line.itemId === itemId);
  const earlier = (noted?.dropped ?? []).filter(
    (line) => has(wantedOn(standingOrder, date), line) && !has(dropped, line),
  );
  const others = standingOrder.outcomes.filter((outcome) => outcome !== noted);
  standingOrder.outcomes = [...others, { date, state: 'ordered', dropped: [...earlier, ...dropped] }];
}

/** Each takes one Step, and gives a warning if it turns out that it cannot. */
const ACTIONS = {
  async cancel(tx, standingOrder, { order }) {
    await cancelOrders(tx, { id: order.id }, { byUid: keeperOf(order), cause: 'schedule' });
  },

  async update(tx, standingOrder, step) {
    const { order, lines, orderedLines } = step;
    await reviseOrder(tx, order, { lines, orderedLines, note: order.note, byUid: keeperOf(order) });
    noteDropped(standingOrder, step);
  },

  async move(tx, standingOrder, step) {
    const { order, lines, orderedLines } = step;
    const { slot } = standingOrder;
    const byUid = keeperOf(order);
    const edited = withEdit(tx, order, { lines, orderedLines, note: order.note, byUid });
    // The new order's first version holds all of them already.
    const changes = edited.changes.map((change) => ({ ...change, version: 1 }));
    // Made first, since an order placed at this very moment may win the slot.
    const made = await insertOrders(tx, [{ ...edited, id: null, slot, changes, byUid }]);
    if (made.length === 0) return staysAsItIs(order, slotTaken(slot));
    await cancelOrders(tx, { id: order.id }, { byUid, reason: `Moved to the ${slot}`, cause: 'moved' });
    await pushPlaced(tx, made);
    noteDropped(standingOrder, step);
  },
};

/** Takes the Steps that are chosen and can be taken. Returns warnings. */
export async function takeSteps(tx, standingOrder, steps) {
  const warnings = [];
  for (const step of steps.filter(isTaken))
    warnings.push(await ACTIONS[step.action](tx, standingOrder, step));
  return warnings.filter(Boolean);
}

/** Carries out one Plan outside the job, so each order is announced by itself. */
export const decideNow = async (tx, plan) => pushPlaced(tx, await carryOut(tx, [plan]));

/** A new schedule starts tomorrow, so the shop is told of earlier dates that the job had not reached. */
function passedOver(before, after, inputs) {
  if (before.dueAt === null) return [];
  return datesAfter(before.decidedThrough, after.decidedThrough)
    .map((date) => repetitionOn(before, date, inputs))
    .filter(Boolean)
    .map((repetition) => (isToBeOrdered(repetition) ? { ...repetition, state: 'missed' } : repetition));
}

/** Acts on a preview, and notes the outcomes on its `after` for the caller to store. Returns warnings. */
export async function followChange(tx, { before, after, distributor, inputs, steps, decided, warnings }) {
  const late = await takeSteps(tx, after, steps);
  const missed = passedOver(before, after, inputs).filter(
    (each) => !decided.some(({ date }) => date === each.date),
  );
  const repetitions = [...missed, ...decided];
  await decideNow(tx, { standingOrder: after, distributor, today: inputs.calendar.today, repetitions });
  return [...warnings, ...late];
}

import { isToBeOrdered } from '../../rules/schedule.js';
import { insertOrders } from '../orders/insert.js';
import { sendAll } from '../push/send.js';
import { missedNotice, shortfallNotice } from './notices.js';

/**
 * What one standing order is about to do.
 * @typedef {object} Plan
 * @property {StandingOrder} standingOrder
 * @property {object} distributor The distributor's row.
 * @property {string} today
 * @property {object[]} repetitions See `repetitionOn`.
 * @property {string} byUid Who the orders are placed by.
 */

const STOPS_TO_TELL = ['closed', 'missed', 'unavailable'];

const draftFor = ({ standingOrder, distributor, byUid }, { date, slot, lines }) => ({
  byUid,
  retailerUid: standingOrder.retailerUid,
  distributorUid: standingOrder.distributorUid,
  deliveryDate: date,
  slot,
  lines,
  currency: distributor.currency,
  standingOrderId: standingOrder.id,
});

/**
 * Notes on the standing order what came of its repetitions, and returns the notices that the shop is owed.
 * A date keeps its outcome until it has passed, so the shop is told about it once.
 */
function recordOutcomes({ standingOrder, distributor, today, repetitions }, wasMade) {
  const outcomes = new Map(standingOrder.outcomes.map((outcome) => [outcome.date, outcome]));
  const missed = [];
  const notices = [];
  for (const repetition of repetitions) {
    const { date, state, dropped } = repetition;
    const made = isToBeOrdered(repetition) && wasMade(standingOrder, date);
    if (made && !(standingOrder.lastGeneratedDate > date)) standingOrder.lastGeneratedDate = date;

    const fellShort = made ? dropped.length > 0 : STOPS_TO_TELL.includes(state);
    const alreadyTold = outcomes.has(date);
    if (fellShort || (made && alreadyTold))
      outcomes.set(date, { date, state: made ? 'ordered' : state, dropped });
    if (!fellShort || alreadyTold) continue;
    if (state === 'missed') missed.push(date);
    else if (date >= today) notices.push(shortfallNotice(standingOrder, distributor, repetition));
  }
  standingOrder.outcomes = [...outcomes.values()].filter((outcome) => outcome.date >= today);
  return missed.length > 0 ? [missedNotice(standingOrder, distributor, missed), ...notices] : notices;
}

/**
 * Acts on Plans: makes the orders, tells the shops what fell short, and updates each `standingOrder` in place
 * for the caller to store. Returns the orders made.
 */
export async function carryOut(tx, plans) {
  const drafts = plans.flatMap((plan) =>
    plan.repetitions.filter(isToBeOrdered).map((repetition) => draftFor(plan, repetition)),
  );
  const made = drafts.length > 0 ? await insertOrders(tx, drafts) : [];

  // An order that a shop places at this very moment may have won its slot.
  const keys = new Set(made.map((order) => `${order.standingOrderId} ${order.deliveryDate}`));
  const wasMade = (standingOrder, date) => keys.has(`${standingOrder.id} ${date}`);
  await sendAll(
    tx,
    plans.flatMap((plan) => recordOutcomes(plan, wasMade)),
  );
  return made;
}

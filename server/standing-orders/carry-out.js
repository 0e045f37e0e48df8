import { isToBeOrdered, keeperOf } from '../../rules/planning/schedule.js';
import { insertOrders } from '../orders/insert.js';
import { missedNews, shortfallNews } from './notices.js';
import { tell } from './tell.js';

/**
 * What one standing order is about to do.
 * @typedef {object} Plan
 * @property {StandingOrder} standingOrder
 * @property {object} distributor The distributor's row.
 * @property {string} today
 * @property {object[]} repetitions See `repetitionOn`.
 */

const STOPS_TO_NOTE = ['closed', 'missed', 'unavailable', 'not_offered'];

const draftFor = ({ standingOrder, distributor }, { date, slot, lines }) => ({
  byUid: keeperOf(standingOrder),
  retailerUid: standingOrder.retailerUid,
  distributorUid: standingOrder.distributorUid,
  deliveryDate: date,
  slot,
  lines,
  currency: distributor.currency,
  standingOrderId: standingOrder.id,
});

/**
 * Notes on the standing order what came of its repetitions, and returns the News that the shop is owed.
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

    const fellShort = made ? dropped.length > 0 : STOPS_TO_NOTE.includes(state);
    const alreadyTold = outcomes.has(date);
    if (fellShort || (made && alreadyTold))
      outcomes.set(date, { date, state: made ? 'ordered' : state, dropped });
    // The shop was told once when its slot was switched off, and is not told again for each date.
    if (!fellShort || alreadyTold || state === 'not_offered') continue;
    if (state === 'missed') missed.push(date);
    else if (date >= today) notices.push(shortfallNews(standingOrder, distributor, repetition));
  }
  standingOrder.outcomes = [...outcomes.values()].filter((outcome) => outcome.date >= today);
  return missed.length > 0 ? [missedNews(standingOrder, distributor, missed), ...notices] : notices;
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
  await tell(
    tx,
    plans.flatMap((plan) => recordOutcomes(plan, wasMade)),
  );
  return made;
}

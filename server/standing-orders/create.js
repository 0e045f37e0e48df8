import { dateAfter } from '../../rules/dates.js';
import { LIMITS } from '../../rules/limits.js';
import { requestedLines } from '../../rules/order-lines.js';
import { agreedLines, agreedWeekdayLines } from '../../rules/planning/schedule-change.js';
import { everyLineOf } from '../../rules/planning/schedule.js';
import { sortedUnique } from '../../rules/sorting.js';
import { readDistributor } from '../accounts/user-queries.js';
import { invalid } from '../base/refusals.js';
import { calendarOf } from '../calendar/calendar.js';
import { lockPair, pairOf } from '../connections/pair-queries.js';
import { newId } from '../db/ids.js';
import { pairFor, pairNotConnected } from './access.js';
import { announceChange } from './announce.js';
import { checkLists, checkStandingOrder, listsIn } from './checks.js';
import { withdrawCoveredReminders } from './expected.js';
import { lockCatalogue } from './lines.js';
import { DUE_AT_ONCE, readOfPair } from './queries.js';
import { insertStandingOrder } from './write-queries.js';

/** The caller holds the pair's connection, so no other standing order of theirs can appear meanwhile. */
async function readInputs(tx, pair, terms) {
  const itemIds = listsIn(terms).flatMap(({ lines }) => lines.map((line) => line.itemId));
  return {
    calendar: calendarOf(await readDistributor(tx.db, pair.distributorUid), tx.now),
    itemsById: await lockCatalogue(tx, pair.distributorUid, itemIds),
    standingOrders: await readOfPair(tx.db, pair),
    connected: true,
  };
}

const newStandingOrder = (tx, { weekdays, lines, weekdayLines = [], ...fields }, { itemsById }) => ({
  id: newId(),
  weekdays: sortedUnique(weekdays),
  lines: agreedLines(lines, itemsById),
  weekdayLines: agreedWeekdayLines(weekdayLines, itemsById),
  paused: false,
  skipDates: [],
  overrides: [],
  outcomes: [],
  decidedThrough: dateAfter(fields.startsOn, -1),
  dueAt: DUE_AT_ONCE,
  createdAt: tx.at,
  ...fields,
});

async function insert(tx, standingOrder) {
  await insertStandingOrder(tx, standingOrder);
  await withdrawCoveredReminders(tx, pairOf(standingOrder));
  announceChange(tx, standingOrder);
  return standingOrder.id;
}

/** For an order placed with Repeat on, in that order's transaction. Returns the standing order's id. */
export async function startRepeating(tx, request) {
  const { deliveryDate, slot, repeat } = request;
  const pair = pairOf(request);
  const asked = {
    lines: repeat.lines ?? requestedLines(request.lines),
    weekdayLines: repeat.weekdayLines ?? [],
  };
  const inputs = await readInputs(tx, pair, asked);

  // The request may have waited in a queue. An inactive item stays, since it may return. A deleted one is left out.
  const known = (lines) => lines.filter(({ itemId }) => inputs.itemsById.has(itemId));
  const terms = {
    lines: known(asked.lines),
    weekdayLines: asked.weekdayLines.map(({ weekdays, lines }) => ({ weekdays, lines: known(lines) })),
  };
  checkLists(terms, 'repeat');
  const fields = { ...pair, weekdays: repeat.weekdays, slot, startsOn: deliveryDate };
  const standingOrder = newStandingOrder(
    tx,
    { ...fields, ...terms, lastGeneratedDate: deliveryDate },
    inputs,
  );
  checkStandingOrder(standingOrder, null, inputs, everyLineOf(standingOrder));
  return insert(tx, standingOrder);
}

/** Returns the new standing order's id. The job makes its first order, for tomorrow at the earliest. */
export async function createStandingOrder(tx, caller, body) {
  const pair = pairFor(caller, body);
  if (!(await lockPair(tx, pair))) throw pairNotConnected(pair);
  checkLists(body);
  const inputs = await readInputs(tx, pair, body);

  const { today } = inputs.calendar;
  const { weekdays, slot, lines, weekdayLines, startsOn: asked = today } = body;
  if (asked > dateAfter(today, LIMITS.daysAhead)) {
    throw invalid('startsOn', `Choose a first day up to ${LIMITS.daysAhead} days ahead`);
  }
  const startsOn = asked > today ? asked : dateAfter(today, 1);
  const standingOrder = newStandingOrder(
    tx,
    { ...pair, weekdays, slot, lines, weekdayLines, startsOn },
    inputs,
  );
  checkStandingOrder(standingOrder, null, inputs);
  return insert(tx, standingOrder);
}

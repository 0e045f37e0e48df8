// What a request to start or change a standing order is refused for. Nothing here reads or writes.
import { WEEKDAY_NAMES, dateAfter } from '../../rules/dates.js';
import { LIMITS } from '../../rules/limits.js';
import { lineKey } from '../../rules/order-changes.js';
import { isOnSale, linesProblem } from '../../rules/order-lines.js';
import { weekdaysLabel } from '../../rules/planning/schedule-words.js';
import { clashingStandingOrder, everyLineOf } from '../../rules/planning/schedule.js';
import { isOffered } from '../../rules/slots.js';
import { conflict, invalid, unprocessable } from '../base/refusals.js';
import { notOfferedRefusal } from '../calendar/calendar.js';
import { pairNotConnected } from './access.js';

/** Each list of lines in a request, as `{ field, lines }`. */
export function listsIn({ lines, weekdayLines = [], overrides = [], day }) {
  const named = (field) => (entry) => ({ field, lines: entry.lines });
  return [
    ...(lines ? [{ field: 'lines', lines }] : []),
    ...weekdayLines.map(named('weekdayLines')),
    ...[...overrides, ...(day?.lines ? [day] : [])].map(named('overrides')),
  ];
}

const tooManyLines = () =>
  invalid(
    'lines',
    `A standing order can hold ${LIMITS.linesPerStandingOrder} quantities at most, over all its days`,
  );

/** Refuses what is wrong with a request whatever is stored. `field` is named in place of the list's own. */
export function checkLists(request, field) {
  for (const list of listsIn(request)) {
    const problem = linesProblem(list.lines);
    if (problem) throw invalid(field ?? list.field, problem);
  }
  const { overrides = [], weekdayLines = [] } = request;
  if (new Set(overrides.map(({ date }) => date)).size < overrides.length) {
    throw invalid('overrides', 'A date is listed twice');
  }
  const days = weekdayLines.flatMap(({ weekdays }) => [...new Set(weekdays)]);
  if (new Set(days).size < days.length) throw invalid(field ?? 'weekdayLines', 'A weekday is listed twice');
}

export function checkPause(before, { paused = before.paused, resumeOn }, today) {
  if (!resumeOn) return;
  if (!paused) throw invalid('resumeOn', 'Only a paused standing order has a date to start again');
  if (resumeOn <= today || resumeOn > dateAfter(today, LIMITS.listedDates)) {
    throw invalid('resumeOn', 'Choose a date from tomorrow to a year ahead');
  }
}

/** What a standing order has already may stay while unavailable, so it never blocks an edit. */
function checkItems(after, kept, itemsById) {
  const keys = new Set(kept.map(lineKey));
  const refused = everyLineOf(after).filter(
    (line) => !keys.has(lineKey(line)) && !isOnSale(itemsById.get(line.itemId), line.unit),
  );
  if (refused.length === 0) return;
  const itemIds = [...new Set(refused.map((line) => line.itemId))];
  throw unprocessable('item_unavailable', 'Some of these items are no longer available', { itemIds });
}

/** A weekday that is taken off keeps its lines for when it is put back, but gets no new ones. */
function checkWeekdayLines(after, before) {
  const daysOf = (standingOrder) => standingOrder?.weekdayLines.flatMap(({ weekdays }) => weekdays) ?? [];
  const allowed = [...after.weekdays, ...daysOf(before)];
  const stray = daysOf(after).find((day) => !allowed.includes(day));
  if (stray !== undefined) {
    throw invalid('weekdayLines', `${WEEKDAY_NAMES[stray]} is not one of this standing order's days`);
  }
}

function checkSize(after, before) {
  if (Math.max(after.skipDates.length, after.overrides.length) > LIMITS.listedDates) {
    throw invalid('day', `At most ${LIMITS.listedDates} days can be skipped or changed`);
  }
  // One that was stored larger, before there was a limit, can still be changed.
  const most = Math.max(LIMITS.linesPerStandingOrder, before ? everyLineOf(before).length : 0);
  if (everyLineOf(after).length > most) throw tooManyLines();
}

function checkClash(after, standingOrders) {
  const other = clashingStandingOrder(standingOrders, after);
  if (!other) return;
  const message = `You already have a standing order for the ${other.slot}: ${weekdaysLabel(other.weekdays)}`;
  throw conflict('standing_order_exists', message, { standingOrderId: other.id });
}

/**
 * Refuses a standing order as a request would leave it. `before` is null for a new one, and `kept` are lines that
 * may stay although they are not on sale.
 */
export function checkStandingOrder(after, before, inputs, kept = before ? everyLineOf(before) : []) {
  const { calendar, itemsById, standingOrders, connected } = inputs;
  if (!connected && !(after.paused && !after.resumeOn)) throw pairNotConnected(after);
  checkSize(after, before);
  checkWeekdayLines(after, before);
  if (after.slot !== before?.slot && !isOffered(calendar, after.slot)) throw notOfferedRefusal(after.slot);
  checkItems(after, kept, itemsById);
  checkClash(after, standingOrders);
}

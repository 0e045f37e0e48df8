// A standing order as a request leaves it. The server refuses bad requests; nothing here does.
import { dateAfter } from '../dates.js';
import { everyLineOf, overrideOn, repetitionOn, usualOn, wantedOn, weekdayLinesOf } from './schedule.js';
import { compareText, sortedUnique } from '../sorting.js';

/** The body of PATCH /standing-orders/:id. @typedef {object} ChangeRequest */

const wishKey = ({ itemId, quantity, unit }) => `${itemId} ${quantity} ${unit}`;

/** The items whose quantity or unit differs between two lists of lines. */
export function itemsChanged(before, after) {
  function onlyIn(lines, others) {
    const keys = new Set(others.map(wishKey));
    return lines.filter((line) => !keys.has(wishKey(line)));
  }
  return new Set([...onlyIn(before, after), ...onlyIn(after, before)].map((line) => line.itemId));
}

export const linesDiffer = (before, after) => itemsChanged(before, after).size > 0;

/** The lines to store, each with the unit that its quantity is agreed in. `kept` are those that it had. */
export const agreedLines = (wanted, itemsById, kept = []) =>
  wanted
    .filter((line) => line.quantity > 0)
    .map(({ itemId, quantity, unit }) => {
      // A line sent back unchanged has not been entered anew, so it keeps its old unit.
      const known = unit ? { unit } : kept.find((old) => old.itemId === itemId && old.quantity === quantity);
      return { itemId, quantity, unit: (known ?? itemsById.get(itemId))?.unit };
    });

/** As `agreedLines`, for each group of a request's `weekdayLines`. `before` is the standing order, if there is one. */
export const agreedWeekdayLines = (groups, itemsById, before) =>
  groups.map(({ weekdays, lines }) => {
    const shares = (old) => old.weekdays.some((day) => weekdays.includes(day));
    const kept = before && [...weekdayLinesOf(before).filter(shares), before].flatMap((old) => old.lines);
    return { weekdays: sortedUnique(weekdays), lines: agreedLines(lines, itemsById, kept) };
  });

function pauseAfter(before, request, today) {
  const paused = request.paused ?? before.paused;
  if (request.resumeOn === undefined) {
    return { paused, resumeOn: request.paused === undefined ? before.resumeOn : null };
  }
  // Delivering again from tomorrow is resuming now.
  const isOver = request.resumeOn === dateAfter(today, 1);
  return isOver ? { paused: false, resumeOn: null } : { paused, resumeOn: request.resumeOn };
}

function skipsAfter(before, { skipDates = before.skipDates, day }, today) {
  const others = skipDates.filter((date) => day?.skip === undefined || date !== day.date);
  return sortedUnique(day?.skip ? [...others, day.date] : others).filter((date) => date >= today);
}

function overridesAfter(before, { overrides = before.overrides, day }, { calendar, itemsById }) {
  const others = overrides.filter(({ date }) => day?.lines === undefined || date !== day.date);
  return (day?.lines ? [...others, day] : others)
    .filter(({ date }) => date >= calendar.today)
    .map(({ date, lines }) => {
      const kept = [...(overrideOn(before, date)?.lines ?? []), ...usualOn(before, date)];
      return { date, lines: agreedLines(lines, itemsById, kept) };
    })
    .sort((a, b) => compareText(a.date, b.date));
}

/** Whether the request says, of that very date, that it is wanted. */
export const asksFor = (before, after, { day }, date) =>
  (day?.date === date && day.lines !== undefined) ||
  (before.skipDates.includes(date) && !after.skipDates.includes(date)) ||
  linesDiffer(overrideOn(before, date)?.lines ?? [], overrideOn(after, date)?.lines ?? []);

/** A stopped date is tried again when it is asked for, or when the change may lift what stopped it. */
function outcomesAfter(before, after, request, inputs) {
  function isTriedAgain({ date, state }) {
    if (state === 'ordered') return false;
    if (asksFor(before, after, request, date)) return true;
    const differs = before.slot !== after.slot || linesDiffer(wantedOn(before, date), wantedOn(after, date));
    return (
      differs && date > inputs.calendar.today && repetitionOn(before, date, inputs)?.state !== 'reopened'
    );
  }
  return before.outcomes.filter((outcome) => !isTriedAgain(outcome));
}

/** Everything but single days, as text that is equal for equal schedules. */
const scheduleKey = (standingOrder) =>
  JSON.stringify([
    standingOrder.weekdays,
    standingOrder.slot,
    standingOrder.paused,
    standingOrder.resumeOn,
    weekdayLinesOf(standingOrder).map((group) => [group.weekdays, group.lines.length]),
    everyLineOf({ ...standingOrder, overrides: [] }).map(wishKey),
  ]);

export const hasNewSchedule = (before, after) => scheduleKey(before) !== scheduleKey(after);

/** The standing order after a ChangeRequest. Past dates are dropped, since a client may send yesterday's lists. */
export function withChange(before, request, inputs) {
  const { calendar, itemsById } = inputs;
  const { today } = calendar;
  const after = {
    ...before,
    ...pauseAfter(before, request, today),
    weekdays: sortedUnique(request.weekdays ?? before.weekdays),
    slot: request.slot ?? before.slot,
    lines: request.lines ? agreedLines(request.lines, itemsById, before.lines) : before.lines,
    weekdayLines: request.weekdayLines
      ? agreedWeekdayLines(request.weekdayLines, itemsById, before)
      : weekdayLinesOf(before),
    skipDates: skipsAfter(before, request, today),
    overrides: overridesAfter(before, request, inputs),
  };
  return {
    ...after,
    outcomes: outcomesAfter(before, after, request, inputs),
    // A new schedule starts tomorrow at the earliest, and the job must look at tomorrow again.
    decidedThrough: hasNewSchedule(before, after) ? today : before.decidedThrough,
  };
}

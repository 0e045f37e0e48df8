// A standing order as a shop's request would leave it. Nothing here reads or writes.
import { isDeepStrictEqual } from 'node:util';
import { dateAfter } from '../../rules/dates.js';
import { LIMITS } from '../../rules/limits.js';
import { overrideOn } from '../../rules/schedule.js';
import { compareText } from '../../rules/sorting.js';
import { invalid, notConnected } from '../base/refusals.js';
import { agreeLines } from './lines.js';
import { DUE_AT_ONCE, sortedUnique } from './queries.js';

const SCHEDULE_FIELDS = ['weekdays', 'slot', 'lines', 'paused', 'resumeOn'];

function requestedPause(before, request, today) {
  const paused = request.paused ?? before.paused;
  if (request.resumeOn === undefined) {
    return { paused, resumeOn: request.paused === undefined ? before.resumeOn : null };
  }
  if (request.resumeOn === null) return { paused, resumeOn: null };
  if (!paused) throw invalid('resumeOn', 'Only a paused standing order has a date to start again');
  if (request.resumeOn <= today || request.resumeOn > dateAfter(today, LIMITS.listedDates)) {
    throw invalid('resumeOn', 'Choose a date from tomorrow to a year ahead');
  }
  // Delivering again from tomorrow is resuming now.
  return request.resumeOn === dateAfter(today, 1)
    ? { paused: false, resumeOn: null }
    : { paused, resumeOn: request.resumeOn };
}

function requestedOverrides(before, wanted, { today, itemsById }) {
  if (new Set(wanted.map(({ date }) => date)).size < wanted.length) {
    throw invalid('overrides', 'A date is listed twice');
  }
  return wanted
    .filter(({ date }) => date >= today)
    .map(({ date, lines }) => {
      const kept = [...(overrideOn(before, date)?.lines ?? []), ...before.lines];
      return { date, lines: agreeLines('overrides', lines, itemsById, kept) };
    })
    .sort((a, b) => compareText(a.date, b.date));
}

/** Merges a request's `day` into whole lists. Done under the row's lock, so two phones keep each other's days. */
export function withDayInLists(before, { day, ...request }) {
  if (day?.skip !== undefined) {
    const others = (request.skipDates ?? before.skipDates).filter((date) => date !== day.date);
    request.skipDates = day.skip ? [...others, day.date] : others;
  }
  if (day?.lines !== undefined) {
    const others = (request.overrides ?? before.overrides).filter(({ date }) => date !== day.date);
    request.overrides = day.lines ? [...others, { date: day.date, lines: day.lines }] : others;
  }
  if (Math.max(request.skipDates?.length ?? 0, request.overrides?.length ?? 0) > LIMITS.listedDates) {
    throw invalid('day', `At most ${LIMITS.listedDates} days can be skipped or changed`);
  }
  return request;
}

/** Past dates in `skipDates` and `overrides` are dropped, since a client may send back a list from yesterday. */
export function amend(before, request, { today, itemsById, connected }) {
  if (!connected && (request.lines || request.overrides)) throw notConnected();
  const after = {
    ...before,
    ...requestedPause(before, request, today),
    weekdays: sortedUnique(request.weekdays ?? before.weekdays),
    slot: request.slot ?? before.slot,
    lines: request.lines ? agreeLines('lines', request.lines, itemsById, before.lines) : before.lines,
    skipDates: sortedUnique(request.skipDates ?? before.skipDates).filter((date) => date >= today),
    overrides: request.overrides
      ? requestedOverrides(before, request.overrides, { today, itemsById })
      : before.overrides,
  };

  const staysPaused = after.paused && !after.resumeOn;
  if (!connected && !staysPaused) throw notConnected();

  // A new schedule starts tomorrow at the earliest, and the job must look at tomorrow again.
  if (SCHEDULE_FIELDS.every((field) => isDeepStrictEqual(before[field], after[field]))) return after;
  return { ...after, decidedThrough: today, dueAt: staysPaused ? null : DUE_AT_ONCE };
}

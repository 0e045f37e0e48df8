// A standing order as a shop's request would leave it. Nothing here reads or writes.
import { isDeepStrictEqual } from 'node:util';
import { dateAfter } from '../../rules/dates.js';
import { LIMITS } from '../../rules/limits.js';
import { overrideOn } from '../../rules/schedule.js';
import { compareText } from '../../rules/sorting.js';
import { invalid, notConnected } from '../http/errors.js';
import { agreeLines } from './lines.js';
import { DUE_AT_ONCE, inOrderOnce } from './queries.js';

const TERMS = ['weekdays', 'slot', 'lines', 'paused', 'resumeOn'];

function pauseAsked(before, wish, today) {
  const paused = wish.paused ?? before.paused;
  if (wish.resumeOn === undefined) {
    return { paused, resumeOn: wish.paused === undefined ? before.resumeOn : null };
  }
  if (wish.resumeOn === null) return { paused, resumeOn: null };
  if (!paused) throw invalid('resumeOn', 'Only a paused standing order has a date to start again');
  if (wish.resumeOn <= today || wish.resumeOn > dateAfter(today, LIMITS.listedDates)) {
    throw invalid('resumeOn', 'Choose a date from tomorrow to a year ahead');
  }
  // Delivering again from tomorrow is resuming now.
  return wish.resumeOn === dateAfter(today, 1)
    ? { paused: false, resumeOn: null }
    : { paused, resumeOn: wish.resumeOn };
}

function overridesAsked(before, wanted, { today, itemsById }) {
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

/** A request's `day` as whole lists. Made under the row's lock, so two phones never undo each other's days. */
export function withDayInLists(before, { day, ...wish }) {
  if (day?.skip !== undefined) {
    const others = (wish.skipDates ?? before.skipDates).filter((date) => date !== day.date);
    wish.skipDates = day.skip ? [...others, day.date] : others;
  }
  if (day?.lines !== undefined) {
    const others = (wish.overrides ?? before.overrides).filter(({ date }) => date !== day.date);
    wish.overrides = day.lines ? [...others, { date: day.date, lines: day.lines }] : others;
  }
  if (Math.max(wish.skipDates?.length ?? 0, wish.overrides?.length ?? 0) > LIMITS.listedDates) {
    throw invalid('day', `At most ${LIMITS.listedDates} days can be skipped or changed`);
  }
  return wish;
}

/** Past dates in `skipDates` and `overrides` are dropped, since a client may send back a list from yesterday. */
export function amend(before, wish, { today, itemsById, connected }) {
  if (!connected && (wish.lines || wish.overrides)) throw notConnected();
  const after = {
    ...before,
    ...pauseAsked(before, wish, today),
    weekdays: inOrderOnce(wish.weekdays ?? before.weekdays),
    slot: wish.slot ?? before.slot,
    lines: wish.lines ? agreeLines('lines', wish.lines, itemsById, before.lines) : before.lines,
    skipDates: inOrderOnce(wish.skipDates ?? before.skipDates).filter((date) => date >= today),
    overrides: wish.overrides
      ? overridesAsked(before, wish.overrides, { today, itemsById })
      : before.overrides,
  };

  const staysPaused = after.paused && !after.resumeOn;
  if (!connected && !staysPaused) throw notConnected();

  // New terms make tomorrow the earliest date, and have the job look at it again.
  if (TERMS.every((term) => isDeepStrictEqual(before[term], after[term]))) return after;
  return { ...after, decidedThrough: today, dueAt: staysPaused ? null : DUE_AT_ONCE };
}

// A standing order as a shop's request would leave it. Nothing here reads or writes.
import { isDeepStrictEqual } from 'node:util';
import { dateAfter } from '../../rules/dates.js';
import { LIMITS } from '../../rules/limits.js';
import { overrideOn } from '../../rules/schedule.js';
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
    .sort((a, b) => a.date.localeCompare(b.date));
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

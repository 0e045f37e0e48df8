// For the server only: Hermes cannot be trusted with time zones.
import { tzOffset } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS, dateAfter, datesFrom } from './dates.js';
import { LIMITS } from './limits.js';
import { dayAt } from './slots.js';

// Not TZDate: where a program has replaced Date by a subclass, it falls back to this machine's zone.
const offsetAt = (timeZone, instant) => tzOffset(timeZone, new Date(instant)) * MINUTE_MS;

/** The date in that zone at the instant `now` (milliseconds). */
export const todayIn = (timeZone, now) => new Date(now + offsetAt(timeZone, now)).toISOString().slice(0, 10);

/** When the clocks change, a time that occurs twice means the first, and a skipped time uses the old offset. */
function instantOf(date, time, timeZone) {
  const shown = Date.parse(`${date}T${time}Z`);
  const offsets = [shown - DAY_MS, shown + DAY_MS].map((instant) => offsetAt(timeZone, instant));
  const offset = offsets.find((each) => offsetAt(timeZone, shown - each) === each) ?? offsets[0];
  return new Date(shown - offset).toISOString();
}

export const endOfDay = (date, timeZone) => instantOf(date, '24:00', timeZone);

function dayIn({ timeZone, hours, closedDates }, date) {
  const closing = ({ daysBefore, time }) => ({
    closesAt: instantOf(dateAfter(date, -daysBefore), time, timeZone),
  });
  return {
    date,
    closed: closedDates.includes(date),
    endsAt: endOfDay(date, timeZone),
    morning: closing(hours.morning),
    evening: closing(hours.evening),
  };
}

/**
 * Today and the 14 days after it, for a distributor's `{ timeZone, hours, closedDates }`.
 * It holds until `nextCalendarChange`, so callers may keep it that long.
 */
export function calendarFor({ timeZone, hours, closedDates }, now) {
  const today = todayIn(timeZone, now);
  const days = datesFrom(today, LIMITS.daysAhead + 1).map((date) =>
    dayAt(dayIn({ timeZone, hours, closedDates }, date), hours, now),
  );
  return { now: new Date(now).toISOString(), today, hours, closedDates, days };
}

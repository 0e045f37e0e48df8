// For the server only: Hermes cannot be trusted with time zones.
import { TZDate } from '@date-fns/tz';
import { dateAfter, datesFrom, fromLocalTime } from './dates.js';
import { LIMITS } from './limits.js';
import { dayAt } from './slots.js';

/** The date in that zone at the instant `now` (milliseconds). */
export const todayIn = (timeZone, now) => fromLocalTime(new TZDate(now, timeZone));

function instantOf(date, time, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return new Date(+new TZDate(year, month - 1, day, hour, minute, timeZone)).toISOString();
}

function dayIn({ timeZone, hours, closedDates }, date) {
  const closing = ({ daysBefore, time }) => ({
    closesAt: instantOf(dateAfter(date, -daysBefore), time, timeZone),
  });
  return {
    date,
    closed: closedDates.includes(date),
    endsAt: instantOf(date, '24:00', timeZone),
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
    dayAt(dayIn({ timeZone, hours, closedDates }, date), now),
  );
  return { now: new Date(now).toISOString(), today, hours, closedDates, days };
}

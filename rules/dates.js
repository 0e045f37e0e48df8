// A date is a "YYYY-MM-DD" string, so dates compare and sort as text and carry no zone.
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** Noon of that date on this machine's clock, as date pickers expect. */
export const toLocalNoon = (date) => parseISO(`${date}T12:00`);

export const fromLocalTime = (time) => lightFormat(time, 'yyyy-MM-dd');

// Node refuses month 13, but Hermes rolls it over into the next year, so the month is checked here.
export const isDate = (text) =>
  /^\d{4}-(0[1-9]|1[0-2])-\d\d$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));

export const dateAfter = (date, days) => fromLocalTime(addDays(toLocalNoon(date), days));

export const datesFrom = (first, count) => Array.from({ length: count }, (_, days) => dateAfter(first, days));

/** No zone's today is earlier, at the instant `now` (milliseconds), than yesterday in UTC. */
export const earliestToday = (now) => new Date(now - DAY_MS).toISOString().slice(0, 10);

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();

export const shortWeekdayName = (weekday) => WEEKDAY_NAMES[weekday].slice(0, 3);

/** "7 Jan" */
export const dayAndMonth = (date) => `${Number(date.slice(8))} ${MONTH_NAMES[Number(date.slice(5, 7)) - 1]}`;

/** "Thu 7 Jan" */
export const dateLabel = (date) => `${shortWeekdayName(weekdayOf(date))} ${dayAndMonth(date)}`;

/** "Yesterday", "Today" or "Tomorrow"; null for any other date. */
export function nearDayName(date, today) {
  return (
    { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }[(Date.parse(date) - Date.parse(today)) / DAY_MS] ?? null
  );
}

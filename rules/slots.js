import { DAY_MS, HOUR_MS, dateAfter, dateLabel } from './dates.js';
import { compareText } from './sorting.js';

export const SLOTS = ['morning', 'evening'];

export const otherSlot = (slot) => SLOTS.find((each) => each !== slot);

/** "Thu 7 Jan, morning" */
export const slotLabel = (date, slot) => `${dateLabel(date)}, ${slot}`;

/** Makes a comparator for things with a `slot`, whose date is `dateOf(thing)`. */
export const inDeliveryOrder = (dateOf) => (a, b) =>
  compareText(dateOf(a), dateOf(b)) || SLOTS.indexOf(a.slot) - SLOTS.indexOf(b.slot);

export const DEFAULT_HOURS = Object.freeze({
  morning: { daysBefore: 0, time: '06:00', offered: true },
  evening: { daysBefore: 0, time: '24:00', offered: true },
});

/** Whether the distributor delivers in that slot at all. Hours stored before 1.2.0 do not say. */
export const isOffered = ({ hours }, slot) => hours[slot]?.offered !== false;

export const offeredSlots = (calendar) => SLOTS.filter((slot) => isOffered(calendar, slot));

/** The DEFAULT_HOURS, for the slots that these hours offer. */
export const latestHours = (hours) =>
  Object.fromEntries(
    SLOTS.map((slot) => [slot, { ...DEFAULT_HOURS[slot], offered: isOffered({ hours }, slot) }]),
  );

const EARLIEST_TIME_ON_DAY_BEFORE = '12:00';

export const CLOSING_TIME_PATTERN = /^(?:(?:[01]\d|2[0-3]):[0-5]\d|24:00)$/;

/** Why a distributor may not close the slot at that time, or null when they may. */
export function closingProblem(slot, { daysBefore, time }) {
  if (daysBefore === 1 && time < EARLIEST_TIME_ON_DAY_BEFORE) {
    return `Orders can close no earlier than ${EARLIEST_TIME_ON_DAY_BEFORE} on the day before`;
  }
  if (daysBefore === 0 && time > DEFAULT_HOURS[slot].time) {
    return `The ${slot} slot closes by ${DEFAULT_HOURS[slot].time} at the latest`;
  }
  return null;
}

/** A calendar's day, with each slot open or not at the instant `now` (milliseconds). */
export function dayAt(day, hours, now) {
  function slotAt(slot) {
    const { closesAt } = day[slot];
    return { open: !day.closed && isOffered({ hours }, slot) && now < Date.parse(closesAt), closesAt };
  }
  return { ...day, morning: slotAt('morning'), evening: slotAt('evening') };
}

// The phone has no zone rules, so a guessed day may be an hour out. The server still decides.
function guessNextDay(day, closedDates) {
  const dayLater = (instant) => new Date(Date.parse(instant) + DAY_MS).toISOString();
  const date = dateAfter(day.date, 1);
  return {
    date,
    closed: closedDates.includes(date),
    endsAt: dayLater(day.endsAt),
    morning: { closesAt: dayLater(day.morning.closesAt) },
    evening: { closesAt: dayLater(day.evening.closesAt) },
  };
}

/** A calendar fetched earlier, moved on to the instant `now` (milliseconds). */
export function calendarAt(calendar, now) {
  const days = [...calendar.days];
  while (Date.parse(days[0].endsAt) <= now) {
    days.push(guessNextDay(days.at(-1), calendar.closedDates));
    days.shift();
  }
  return {
    ...calendar,
    now: new Date(now).toISOString(),
    today: days[0].date,
    days: days.map((day) => dayAt(day, calendar.hours, now)),
  };
}

/**
 * The calendar by which a distributor orders for a shop: its closed dates hold, but only its `latestHours`.
 * On a day when the clocks change this may be an hour out. The server still decides.
 */
export function withoutOwnHours(calendar) {
  const latest = ({ endsAt }, slot) => {
    const hoursLeft = 24 - Number.parseInt(DEFAULT_HOURS[slot].time, 10);
    return { closesAt: new Date(Date.parse(endsAt) - hoursLeft * HOUR_MS).toISOString() };
  };
  const hours = latestHours(calendar.hours);
  const days = calendar.days.map((day) =>
    dayAt(
      { ...day, morning: latest(day, 'morning'), evening: latest(day, 'evening') },
      hours,
      Date.parse(calendar.now),
    ),
  );
  return { ...calendar, hours, days };
}

/** The first date, closed ones aside, whose morning has not closed: the one that orders now come in for. */
export function nextMorning({ days, now }) {
  const isAhead = (day) => !day.closed && Date.parse(now) < Date.parse(day.morning.closesAt);
  return (days.find(isAhead) ?? days[1]).date;
}

/** The next instant (milliseconds) at which a slot closes or the date changes. */
export function nextCalendarChange(calendar) {
  const now = Date.parse(calendar.now);
  const instants = calendar.days.flatMap((day) => [day.endsAt, day.morning.closesAt, day.evening.closesAt]);
  return Math.min(...instants.map(Date.parse).filter((instant) => instant > now));
}

export const dayOf = (calendar, date) => calendar.days.find((day) => day.date === date);

/** False too for a date or a slot that the calendar lacks. */
export const isSlotOpen = (calendar, date, slot) => dayOf(calendar, date)?.[slot]?.open ?? false;

/** Whether an order that is already placed can be edited. Its slot need not be offered any more. */
export function takesEdits(calendar, date, slot) {
  const day = dayOf(calendar, date);
  return Boolean(day) && !day.closed && Date.parse(calendar.now) < Date.parse(day[slot]?.closesAt);
}

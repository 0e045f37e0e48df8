import { LRUCache } from 'lru-cache';
import { dateLabel } from '../../rules/dates.js';
import { LIMITS } from '../../rules/limits.js';
import {
  DEFAULT_HOURS,
  SLOTS,
  dayOf,
  isOffered,
  latestHours,
  nextCalendarChange,
  takesEdits,
} from '../../rules/slots.js';
import { calendarFor } from '../../rules/zoned-calendar.js';
import { unprocessable } from '../base/refusals.js';

// Keyed by the settings themselves, so nothing goes stale and most distributors share an entry.
const calendars = new LRUCache({ max: 2000 });

/** The ordering hours and closed dates in a distributor's row. */
export function orderingOf({ hours, closedDates }) {
  const stored = hours ? JSON.parse(hours) : DEFAULT_HOURS;
  return {
    hours: Object.fromEntries(SLOTS.map((slot) => [slot, { offered: true, ...stored[slot] }])),
    closedDates: JSON.parse(closedDates),
  };
}

/** The calendar of a distributor's row at `now`. Callers share it, and its own `now` is when it was made. */
export function calendarOf(distributor, now) {
  const key = `${distributor.timeZone} ${distributor.hours} ${distributor.closedDates}`;
  const kept = calendars.get(key);
  if (kept && kept.from <= now && now < kept.until) return kept.calendar;

  const calendar = calendarFor({ timeZone: distributor.timeZone, ...orderingOf(distributor) }, now);
  calendars.set(key, { calendar, from: now, until: nextCalendarChange(calendar) });
  return calendar;
}

/** The calendar by which a distributor orders for a shop: its own earlier closing times do not count. */
export function latestCalendarOf(distributor, now) {
  const hours = JSON.stringify(latestHours(calendarOf(distributor, now).hours));
  return calendarOf({ ...distributor, hours }, now);
}

export const notOfferedRefusal = (slot) =>
  unprocessable('slot_closed', `There are no deliveries in the ${slot}`);

/** Why nothing can be ordered, or edited if it `isEdit`, for that date and slot. Null when it can. */
export function slotRefusal(calendar, { deliveryDate, slot, byUid, distributorUid, isEdit }) {
  const day = dayOf(calendar, deliveryDate);
  if (!day)
    return unprocessable('date_out_of_range', `Choose a date from today to ${LIMITS.daysAhead} days ahead`);
  if (isEdit ? takesEdits(calendar, deliveryDate, slot) : day[slot].open) return null;
  if (!isEdit && !isOffered(calendar, slot)) return notOfferedRefusal(slot);
  const date = dateLabel(deliveryDate);
  const closed =
    byUid === distributorUid ? `You are closed on ${date}` : `Your distributor is closed on ${date}`;
  return unprocessable('slot_closed', day.closed ? closed : `Ordering has closed for ${date}, ${slot}`);
}

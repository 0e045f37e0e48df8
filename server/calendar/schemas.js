import { LIMITS } from '../../rules/limits.js';
import { CLOSING_TIME_PATTERN } from '../../rules/slots.js';
import { arrayOf, boolean, date, object, string } from '../http/schemas.js';

const closing = object(
  {
    daysBefore: { type: 'integer', minimum: 0, maximum: 1 },
    time: { type: 'string', pattern: CLOSING_TIME_PATTERN.source },
  },
  { offered: { ...boolean, description: 'Whether you deliver in this slot. True unless given' } },
);
export const hours = { morning: closing, evening: closing };
export const closedDates = arrayOf(date, { maxItems: LIMITS.listedDates });
export const orderingSchema = object({ ...hours, closedDates, configured: boolean });

const slotSchema = object({ open: boolean, closesAt: string });
export const calendarSchema = object({
  now: string,
  today: string,
  hours: object(hours),
  closedDates,
  days: arrayOf(
    object({ date: string, closed: boolean, endsAt: string, morning: slotSchema, evening: slotSchema }),
  ),
});

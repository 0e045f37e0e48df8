import { LIMITS } from '../../rules/limits.js';
import { arrayOf, boolean, date, id, integer, nullable, object, string } from '../http/schemas.js';
import { orderSchema } from '../orders/fields.js';
import { slot, wantedLines } from '../orders/schemas.js';

export const weekdaysSchema = arrayOf(
  { type: 'integer', minimum: 0, maximum: 6 },
  { minItems: 1, maxItems: 7, description: '0 is Sunday' },
);

const line = { itemId: string, quantity: integer, unit: string, name: string };
const lines = arrayOf(object(line));

export const standingOrderSchema = object({
  id: string,
  retailerUid: string,
  distributorUid: string,
  retailerName: string,
  distributorName: string,
  currency: string,
  weekdays: arrayOf(integer),
  slot,
  lines,
  paused: boolean,
  resumeOn: nullable(string),
  skipDates: arrayOf(string),
  overrides: arrayOf(object({ date: string, lines })),
  startsOn: { ...string, description: 'No date before this one is ordered' },
  lastGeneratedDate: nullable(string),
  decidedThrough: { ...string, description: 'The job has dealt with every date up to this one' },
  outcomes: arrayOf(
    object({ date: string, state: string, dropped: arrayOf(object({ ...line, why: string })) }),
    {
      description: 'Decided dates, from today on, that were stopped or lost lines',
    },
  ),
  createdAt: string,
});

export const changedSchema = object({
  ...standingOrderSchema.properties,
  orders: arrayOf(orderSchema, { description: 'The orders that it has made, from today on' }),
  warnings: arrayOf(string, {
    description: 'Where an order did not follow the change, in words fit to show',
  }),
});

export const newStandingOrder = object({
  distributorUid: id,
  weekdays: weekdaysSchema,
  slot,
  lines: wantedLines,
});

export const standingOrderChange = object(
  {},
  {
    weekdays: weekdaysSchema,
    slot,
    lines: wantedLines,
    paused: boolean,
    resumeOn: nullable(date),
    skipDates: arrayOf(date, { maxItems: LIMITS.listedDates }),
    overrides: arrayOf(object({ date, lines: wantedLines }), { maxItems: LIMITS.listedDates }),
    moveDates: arrayOf(date, {
      maxItems: LIMITS.daysAhead + 1,
      description: 'Dates whose pending orders, made for the other slot, move to this one',
    }),
    day: {
      ...object({ date }, { skip: boolean, lines: nullable(wantedLines) }),
      description: 'Sets one date and leaves the other skips and overrides. Null lines undo a change',
    },
  },
);

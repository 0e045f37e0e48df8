import { LIMITS } from '../../rules/limits.js';
import { arrayOf, boolean, date, id, integer, nullable, object, oneOf, string } from '../http/schemas.js';
import { orderSchema } from '../orders/fields.js';
import { slot, wantedLines } from '../orders/schemas.js';

const weekdaysSchema = arrayOf(
  { type: 'integer', minimum: 0, maximum: 6 },
  { minItems: 1, maxItems: 7, description: '0 is Sunday' },
);

const weekdayLines = arrayOf(object({ weekdays: weekdaysSchema, lines: wantedLines }), {
  maxItems: 7,
  description: 'Other lines for chosen weekdays',
});

export const repeatSchema = object({ weekdays: weekdaysSchema }, { lines: wantedLines, weekdayLines });

export const followThrough = {
  madeOrders: {
    ...oneOf(['keep', 'follow']),
    description: 'With "follow", its pending orders are made to match',
  },
  followFrom: { ...date, description: 'Orders for earlier dates do not follow' },
};

export const warnings = arrayOf(string, {
  description: 'Where an order did not follow the change, in words fit to show',
});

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
  weekdayLines: arrayOf(object({ weekdays: arrayOf(integer), lines })),
  listed: { ...boolean, description: 'The shop has no account, so the distributor keeps this' },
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
  warnings,
});

export const newStandingOrder = object(
  { weekdays: weekdaysSchema, slot, lines: wantedLines },
  {
    distributorUid: id,
    retailerUid: { ...id, description: 'From a distributor: one of its listed shops' },
    weekdayLines,
    startsOn: { ...date, description: 'Tomorrow, unless this is later' },
  },
);

export const standingOrderChange = object(
  {},
  {
    weekdays: weekdaysSchema,
    slot,
    lines: wantedLines,
    weekdayLines,
    ...followThrough,
    joins: { ...id, description: 'Another standing order for the same slot, which becomes part of this one' },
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

import { LIMITS } from '../../rules/limits.js';
import { UNITS } from '../../rules/order-lines.js';
import { ORDER_STATUSES } from '../../rules/order-status.js';
import { SLOTS } from '../../rules/slots.js';
import { arrayOf, id, nullable, object, oneOf, string, text } from '../http/schemas.js';

export const slot = oneOf(SLOTS);
export const status = oneOf(ORDER_STATUSES);
export const version = { type: 'integer', minimum: 1 };
export const expectedTotal = { type: 'integer', minimum: 0 };
export const note = nullable(text('note'));

export const skippedOrders = arrayOf(object({ id: string, code: string }));

export const wantedLines = arrayOf(
  object(
    { itemId: id, quantity: { type: 'integer', minimum: 0, maximum: LIMITS.quantity } },
    { unit: oneOf(UNITS) },
  ),
  { maxItems: LIMITS.linesPerOrder },
);

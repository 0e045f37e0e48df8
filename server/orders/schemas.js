import { LIMITS } from '../../rules/limits.js';
import { UNITS } from '../../rules/order-lines.js';
import { ORDER_STATUSES } from '../../rules/order-status.js';
import { SLOTS } from '../../rules/slots.js';
import { arrayOf, id, integer, nullable, object, oneOf, string } from '../http/schemas.js';

export const slot = oneOf(SLOTS);
export const status = oneOf(ORDER_STATUSES);
export const version = { type: 'integer', minimum: 1 };

export const wantedLines = arrayOf(
  object(
    { itemId: id, quantity: { type: 'integer', minimum: 0, maximum: LIMITS.quantity } },
    { unit: oneOf(UNITS) },
  ),
  { maxItems: LIMITS.linesPerOrder },
);

export const orderSchema = object({
  id: string,
  retailerUid: string,
  distributorUid: string,
  deliveryDate: string,
  slot,
  lines: arrayOf(
    object({ itemId: string, name: string, unit: string, unitPrice: integer, quantity: integer }),
  ),
  total: integer,
  currency: string,
  note: nullable(string),
  status,
  rejectReason: nullable(string),
  cancelReason: nullable(string),
  standingOrderId: nullable(string),
  version: integer,
  history: arrayOf(object({ status, at: string, byUid: string })),
  createdAt: string,
  updatedAt: string,
  retailerName: string,
  retailerArea: nullable(string),
  retailerPhone: nullable(string),
  distributorName: string,
  distributorPhone: nullable(string),
});

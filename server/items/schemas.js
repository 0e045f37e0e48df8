import { LIMITS } from '../../rules/limits.js';
import { UNITS } from '../../rules/order-lines.js';
import { boolean, integer, nullable, object, oneOf, string, text } from '../http/schemas.js';

const required = {
  name: text('itemName'),
  unit: oneOf(UNITS),
  price: { type: 'integer', minimum: 0, maximum: LIMITS.price },
};

const optional = {
  description: nullable(text('description')),
  perCrate: nullable({ type: 'integer', minimum: 1, maximum: LIMITS.perCrate }),
  active: boolean,
};

export const newItemBody = object(required, optional);

export const itemChangeBody = object({}, { ...required, ...optional });

export const itemSchema = object({
  id: string,
  distributorUid: string,
  name: string,
  unit: required.unit,
  price: integer,
  description: nullable(string),
  perCrate: nullable(integer),
  active: boolean,
  everOrdered: boolean,
  updatedAt: string,
});

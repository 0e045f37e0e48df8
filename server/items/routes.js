import { LIMITS } from '../../rules/limits.js';
import { UNITS } from '../../rules/order-lines.js';
import { invalid, notFound } from '../http/errors.js';
import {
  boolean,
  id,
  idParams,
  integer,
  noContent,
  nullable,
  object,
  oneOf,
  pageOf,
  pageQuery,
  string,
  text,
} from '../http/schemas.js';
import { countStandingOrdersUsing } from '../standing-orders/item-use.js';
import { addItem, changeItem, deleteItem, listItems } from './catalogue.js';
import { findOwnItem, toItem } from './queries.js';

const required = {
  name: text('itemName'),
  unit: oneOf(UNITS),
  price: { type: 'integer', minimum: 0, maximum: LIMITS.price },
};
const optional = { description: nullable(text('description')), active: boolean };

const itemFields = {
  id: string,
  distributorUid: string,
  name: string,
  unit: required.unit,
  price: integer,
  description: nullable(string),
  active: boolean,
  everOrdered: boolean,
  updatedAt: string,
};
const itemSchema = object(itemFields);

export function itemRoutes(app, { db, write }) {
  const config = { access: 'distributor' };

  app.get('/items', {
    schema: {
      summary: "List your own items, or a connected distributor's active ones, by name",
      querystring: pageQuery({ distributorUid: id }),
      response: { 200: pageOf(itemSchema) },
    },
    handler({ caller, query }) {
      if (caller.role === 'retailer' && !query.distributorUid) {
        throw invalid('distributorUid', 'distributorUid is missing');
      }
      return listItems(db, caller, query);
    },
  });

  app.get('/items/:id', {
    config,
    schema: {
      summary: 'Read one of your items, with how many standing orders use it',
      params: idParams,
      response: { 200: object({ ...itemFields, standingOrders: integer }) },
    },
    async handler({ caller, params }) {
      const row = await findOwnItem(db, caller.uid, params.id);
      if (!row) throw notFound('This item');
      return { ...toItem(row), standingOrders: await countStandingOrdersUsing(db, row) };
    },
  });

  app.post('/items', {
    config,
    schema: { summary: 'Add an item', body: object(required, optional), response: { 201: itemSchema } },
    handler: async ({ caller, body }, reply) =>
      reply.code(201).send(await write((tx) => addItem(tx, caller.uid, body))),
  });

  app.patch('/items/:id', {
    config,
    schema: {
      summary: 'Change any part of an item',
      params: idParams,
      body: object({}, { ...required, ...optional }),
      response: { 200: itemSchema },
    },
    handler: ({ caller, params, body }) => write((tx) => changeItem(tx, caller.uid, params.id, body)),
  });

  app.delete('/items/:id', {
    config,
    schema: {
      summary: 'Remove an item, or make it inactive if it was ever ordered or is on a standing order',
      params: idParams,
      response: { 200: itemSchema, 204: noContent },
    },
    handler: async ({ caller, params }, reply) =>
      (await write((tx) => deleteItem(tx, caller.uid, params.id))) ?? reply.code(204).send(),
  });
}

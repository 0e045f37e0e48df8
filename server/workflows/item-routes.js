import { notFound } from '../base/refusals.js';
import { idParams, integer, noContent, object } from '../http/schemas.js';
import { findOwnItem, toItem } from '../items/queries.js';
import { itemChangeBody, itemSchema } from '../items/schemas.js';
import { countStandingOrdersUsing } from '../standing-orders/queries.js';
import { changeItem, retireItem } from './change-item.js';

export function itemWorkflowRoutes(app, { db }) {
  const config = { access: 'distributor' };

  app.get('/items/:id', {
    config,
    schema: {
      summary: 'Read one of your items, with how many standing orders use it',
      params: idParams,
      response: { 200: object({ ...itemSchema.properties, standingOrders: integer }) },
    },
    async handler({ caller, params }) {
      const row = await findOwnItem(db, caller.uid, params.id);
      if (!row) throw notFound('This item');
      return { ...toItem(row), standingOrders: await countStandingOrdersUsing(db, row) };
    },
  });

  app.patch('/items/:id', {
    config,
    schema: {
      summary: 'Change any part of an item',
      params: idParams,
      body: itemChangeBody,
      response: { 200: itemSchema },
    },
    handler: ({ caller, params, body, write }) => write((tx) => changeItem(tx, caller.uid, params.id, body)),
  });

  app.delete('/items/:id', {
    config,
    schema: {
      summary: 'Remove an item, or make it inactive if it was ever ordered or is on a standing order',
      params: idParams,
      response: { 200: itemSchema, 204: noContent },
    },
    handler: async ({ caller, params, write }, reply) =>
      (await write((tx) => retireItem(tx, caller.uid, params.id))) ?? reply.code(204).send(),
  });
}

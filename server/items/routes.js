import { invalid } from '../base/refusals.js';
import { id, pageOf, pageQuery } from '../http/schemas.js';
import { addItem, listItems } from './catalogue.js';
import { itemSchema, newItemBody } from './schemas.js';

export function itemRoutes(app, { db }) {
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

  app.post('/items', {
    config,
    schema: { summary: 'Add an item', body: newItemBody, response: { 201: itemSchema } },
    handler: async ({ caller, body, write }, reply) =>
      reply.code(201).send(await write((tx) => addItem(tx, caller.uid, body))),
  });
}

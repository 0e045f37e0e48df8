import { LIMITS } from '../../rules/limits.js';
import { typed } from '../accounts/schemas.js';
import { arrayOf, idParams, integer, nullable, object, string, text } from '../http/schemas.js';
import { addShop, addShops, changeShop } from './listed-shops.js';
import { connectionSchema, seenBy } from './schemas.js';

const forDistributors = { access: 'distributor' };

const name = { businessName: text('shopName') };
const contact = { phone: nullable(typed), area: nullable(text('area')) };

export function shopRoutes(app, { settings }) {
  app.post('/shops', {
    config: forDistributors,
    schema: {
      summary: 'List a shop that has no account',
      body: object(name, contact),
      response: { 201: connectionSchema },
    },
    handler({ caller, body, write }, reply) {
      reply.code(201);
      return write(async (tx) => seenBy(caller, await addShop(tx, caller, body, settings)));
    },
  });

  app.post('/shops/import', {
    config: forDistributors,
    schema: {
      summary: 'List many shops, except those that are already there',
      body: object({ shops: arrayOf(object(name, contact), { minItems: 1, maxItems: LIMITS.shopsAtOnce }) }),
      response: {
        200: object({ added: arrayOf(string), skipped: arrayOf(object({ index: integer, code: string })) }),
      },
    },
    handler: ({ caller, body, write }) => write((tx) => addShops(tx, caller, body.shops, settings)),
  });

  app.patch('/shops/:id', {
    config: forDistributors,
    schema: {
      summary: "Change a listed shop's details, by its connection's id",
      params: idParams,
      body: object({}, { ...name, ...contact }),
      response: { 200: connectionSchema },
    },
    handler: ({ caller, params, body, write }) =>
      write(async (tx) => seenBy(caller, await changeShop(tx, caller, params.id, body, settings))),
  });
}

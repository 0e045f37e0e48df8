import { typed } from '../accounts/schemas.js';
import { nullable, object, text } from '../http/schemas.js';
import { idempotencyHeaders, writeOnce } from '../idempotency/once.js';
import { addShop } from './listed-shops.js';
import { findConnection } from './queries.js';
import { connectionSchema } from './schemas.js';

const forDistributors = { access: 'distributor' };

const name = { businessName: text('shopName') };
const contact = { phone: nullable(typed), area: nullable(text('area')) };

export function shopRoutes(app, context) {
  const { settings } = context;

  app.post('/shops', {
    config: forDistributors,
    schema: {
      summary: 'List a shop that has no account',
      headers: idempotencyHeaders,
      body: object(name, contact),
      response: { 201: connectionSchema },
    },
    handler(request, reply) {
      reply.code(201);
      return writeOnce(context, request, {
        perform: (tx) => addShop(tx, request.caller, request.body, settings),
        replay: (tx, id) => findConnection(tx.db, { id }),
      });
    },
  });
}

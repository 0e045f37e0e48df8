import { id, idParams, noContent, object, pageOf, pageQuery, string } from '../http/schemas.js';
import { idempotencyHeaders, writeOnce } from '../idempotency/once.js';
import { changeStandingOrder, deleteStandingOrder } from './change.js';
import { createStandingOrder } from './create.js';
import { findStandingOrder, listStandingOrders, standingOrderNotFound } from './read.js';
import {
  changedSchema,
  followThrough,
  newStandingOrder,
  standingOrderChange,
  standingOrderSchema,
} from './schemas.js';

export function standingOrderRoutes(app, context) {
  const { db } = context;

  app.get('/standing-orders', {
    schema: {
      summary: 'List your standing orders, oldest first',
      querystring: pageQuery({ distributorUid: id, retailerUid: id }),
      response: { 200: pageOf(standingOrderSchema) },
    },
    handler: ({ caller, query }) => listStandingOrders(db, caller, query),
  });

  app.get('/standing-orders/:id', {
    schema: { summary: 'Read a standing order', params: idParams, response: { 200: standingOrderSchema } },
    async handler({ caller, params }) {
      const standingOrder = await findStandingOrder(db, caller, params.id);
      if (!standingOrder) throw standingOrderNotFound();
      return standingOrder;
    },
  });

  app.post('/standing-orders', {
    schema: {
      summary: 'Start a standing order, from tomorrow at the earliest',
      headers: idempotencyHeaders,
      body: newStandingOrder,
      // A repeated request is answered with the id alone once the standing order has been deleted.
      response: { 201: object({ id: string }, standingOrderSchema.properties) },
    },
    async handler(request, reply) {
      const { caller, body } = request;
      const read = async (tx, madeId) => (await findStandingOrder(tx.db, caller, madeId)) ?? { id: madeId };
      const perform = async (tx) => read(tx, await createStandingOrder(tx, caller, body));
      return reply.code(201).send(await writeOnce(context, request, { perform, replay: read }));
    },
  });

  app.patch('/standing-orders/:id', {
    schema: {
      summary: 'Edit, pause, resume or join a standing order, or skip or change single days',
      params: idParams,
      body: standingOrderChange,
      response: { 200: changedSchema },
    },
    handler: ({ caller, params, body, write }) =>
      write(async (tx) => {
        const effects = await changeStandingOrder(tx, caller, params.id, body);
        return { ...(await findStandingOrder(tx.db, caller, params.id)), ...effects };
      }),
  });

  app.delete('/standing-orders/:id', {
    schema: {
      summary: 'Delete a standing order',
      params: idParams,
      querystring: object({}, followThrough),
      response: { 204: noContent },
    },
    async handler({ caller, params, query, write }, reply) {
      await write((tx) => deleteStandingOrder(tx, caller, params.id, query));
      return reply.code(204).send();
    },
  });
}

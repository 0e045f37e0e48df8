import { LIMITS } from '../../rules/limits.js';
import { newId } from '../db/ids.js';
import { notFound } from '../http/errors.js';
import {
  arrayOf,
  boolean,
  date,
  id,
  idParams,
  nullable,
  object,
  pageOf,
  pageQuery,
  string,
  text,
} from '../http/schemas.js';
import { claimOf, idempotencyHeaders, writeOnce } from '../idempotency/once.js';
import { weekdaysSchema } from '../standing-orders/schemas.js';
import { editOrder } from './edit.js';
import { readOrders } from './lists.js';
import { moveOrder, moveOrders } from './moves.js';
import { createOrderDesk } from './place.js';
import { findOrder, findShownOrder, isPartyTo } from './queries.js';
import { orderSchema, slot, status, version, wantedLines } from './schemas.js';
import { checkLines } from './terms.js';

const note = nullable(text('note'));
// Only a rejection needs one, which `moveOrders` sees to.
const reason = nullable(text('note'));

export function orderRoutes(app, context) {
  const { db, write, clock } = context;
  const place = createOrderDesk(context);

  app.post('/orders', {
    config: { access: 'retailer' },
    schema: {
      summary: 'Place an order, and with `repeat` start a standing order after it',
      headers: idempotencyHeaders,
      body: object(
        { distributorUid: id, deliveryDate: date, slot, lines: wantedLines },
        {
          note,
          repeat: nullable(object({ weekdays: weekdaysSchema }, { lines: wantedLines })),
          replacesRepetition: boolean,
        },
      ),
      response: { 201: orderSchema },
    },
    async handler(request, reply) {
      checkLines(request.body.lines);
      const id = newId();
      const wish = { id, retailerUid: request.caller.uid, claim: claimOf(request, id), ...request.body };
      return reply.code(201).send(await place(wish));
    },
  });

  app.put('/orders/:id', {
    config: { access: 'retailer' },
    schema: {
      summary: 'Change the lines and note of a pending order',
      headers: idempotencyHeaders,
      params: idParams,
      body: object({ lines: wantedLines, version }, { note }),
      response: { 200: orderSchema },
    },
    handler(request) {
      const { caller, params, body } = request;
      checkLines(body.lines);
      return writeOnce(context, request, {
        perform: (tx) => editOrder(tx, caller.uid, params.id, body),
        replay: (tx, orderId) => findOrder(tx.db, orderId),
      });
    },
  });

  app.patch('/orders/:id/status', {
    schema: {
      summary: 'Confirm, reject, deliver or cancel an order',
      params: idParams,
      body: object({ status }, { reason, version }),
      response: { 200: orderSchema },
    },
    handler: ({ caller, params, body }) => write((tx) => moveOrder(tx, caller, params.id, body)),
  });

  app.post('/orders/status', {
    config: { access: 'distributor' },
    schema: {
      summary: 'Move many orders at once, skipping those that have changed',
      body: object(
        { status, orders: arrayOf(object({ id, version }), { maxItems: LIMITS.ordersPerMove }) },
        { reason },
      ),
      response: {
        200: object({ moved: arrayOf(string), skipped: arrayOf(object({ id: string, code: string })) }),
      },
    },
    async handler({ caller, body }) {
      const { moved, skipped } = await write((tx) => moveOrders(tx, caller, body));
      return { moved: moved.map((order) => order.id), skipped };
    },
  });

  app.get('/orders/:id', {
    schema: { summary: 'Read an order', params: idParams, response: { 200: orderSchema } },
    async handler({ caller, params }) {
      const order = await findShownOrder(db, caller, clock.now(), params.id);
      if (!isPartyTo(order, caller)) throw notFound('This order');
      return order;
    },
  });

  app.get('/orders', {
    schema: {
      summary: 'List your orders, latest delivery date first',
      querystring: pageQuery({
        date,
        from: date,
        to: date,
        slot,
        status,
        distributorUid: id,
        retailerUid: id,
      }),
      response: { 200: pageOf(orderSchema) },
    },
    handler: ({ caller, query }, reply) => {
      reply.type('application/json; charset=utf-8');
      return readOrders(context, caller, query);
    },
  });
}

import { LIMITS } from '../../rules/limits.js';
import { notFound } from '../base/refusals.js';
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
import { idempotencyHeaders, writeOnce } from '../idempotency/once.js';
import { editOrder } from './edit.js';
import { orderSchema } from './fields.js';
import { readOrders } from './list-queries.js';
import { isPartyTo, moveOrder, moveOrders } from './moves.js';
import { checkLines } from './pricing.js';
import { findOrder, findShownOrder } from './queries.js';
import { expectedTotal, note, skippedOrders, slot, status, version, wantedLines } from './schemas.js';

// Only a rejection needs one, which `moveOrders` sees to.
const reason = nullable(text('note'));

const mistake = {
  ...boolean,
  description:
    'With a rejection of an order that the distributor entered: its slot is then as if it never had been',
};

export function orderRoutes(app, context) {
  const { db, clock } = context;

  app.put('/orders/:id', {
    config: { access: 'retailer' },
    schema: {
      summary: 'Change the lines and note of a pending order',
      headers: idempotencyHeaders,
      params: idParams,
      body: object({ lines: wantedLines, version }, { note, expectedTotal }),
      response: { 200: orderSchema },
    },
    handler(request) {
      const { caller, params, body } = request;
      checkLines(body.lines);
      return writeOnce(context, request, {
        perform: (tx) => editOrder(tx, caller, params.id, body),
        replay: (tx, orderId) => findOrder(tx.db, orderId),
      });
    },
  });

  app.patch('/orders/:id/status', {
    schema: {
      summary: 'Confirm, reject, deliver or cancel an order',
      params: idParams,
      body: object({ status }, { reason, version, mistake }),
      response: { 200: orderSchema },
    },
    handler: ({ caller, params, body, write }) => write((tx) => moveOrder(tx, caller, params.id, body)),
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
        200: object({ moved: arrayOf(string), skipped: skippedOrders }),
      },
    },
    handler: ({ caller, body, write }) =>
      write(async (tx) => {
        const { moved, skipped } = await moveOrders(tx, caller, body);
        return { moved: moved.map((order) => order.id), skipped };
      }),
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

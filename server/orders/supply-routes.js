// What a distributor reads and writes to settle what it supplies.
import { ADJUST_REASONS } from '../../rules/adjustments.js';
import { LIMITS } from '../../rules/limits.js';
import { SLOTS } from '../../rules/slots.js';
import { notFound } from '../base/refusals.js';
import {
  arrayOf,
  date,
  id,
  idParams,
  integer,
  object,
  oneOf,
  pageOf,
  pageQuery,
  string,
} from '../http/schemas.js';
import { findOwnItem } from '../items/queries.js';
import { adjustOrders, checkAdjustment } from './adjust.js';
import { orderSchema } from './fields.js';
import { readOpenOrdersWithItem } from './list-queries.js';
import { note, skippedOrders, slot, version, wantedLines } from './schemas.js';
import { listUsualOrders } from './usual.js';

const adjustmentBody = object(
  {
    reason: oneOf(ADJUST_REASONS),
    orders: arrayOf(object({ id, version, lines: wantedLines }), { maxItems: LIMITS.ordersPerMove }),
  },
  { note },
);

const usualLines = arrayOf(object({ itemId: string, unit: string, quantity: integer }));

const usualSchema = object({
  retailerUid: string,
  slots: arrayOf(slot),
  ...Object.fromEntries(SLOTS.map((name) => [name, usualLines])),
  ranges: arrayOf(object({ itemId: string, unit: string, usual: integer, most: integer })),
});

export function supplyRoutes(app, context) {
  const { db } = context;
  const config = { access: 'distributor' };

  app.post('/orders/adjust', {
    config,
    bodyLimit: LIMITS.adjustmentBytes,
    schema: {
      summary: 'Change what many orders supply, skipping those that have changed',
      body: adjustmentBody,
      response: { 200: object({ adjusted: arrayOf(string), skipped: skippedOrders }) },
    },
    handler({ caller, body, write }) {
      checkAdjustment(body);
      return write((tx) => adjustOrders(tx, caller, body));
    },
  });

  app.get('/items/:id/open-orders', {
    config,
    schema: {
      summary: 'List the pending and confirmed orders that supply one of your items',
      params: idParams,
      querystring: pageQuery(),
      response: { 200: pageOf(orderSchema) },
    },
    async handler({ caller, params, query }, reply) {
      if (!(await findOwnItem(db, caller.uid, params.id))) throw notFound('This item');
      reply.type('application/json; charset=utf-8');
      return readOpenOrdersWithItem(context, caller, params.id, query);
    },
  });

  app.get('/usual-orders', {
    config,
    schema: {
      summary: 'List what each connected shop usually orders, going by its orders before a date',
      querystring: { ...pageQuery({ date, retailerUid: id }), required: ['date'] },
      response: { 200: pageOf(usualSchema) },
    },
    handler: ({ caller, query }) => listUsualOrders(db, { ...query, distributorUid: caller.uid }),
  });
}

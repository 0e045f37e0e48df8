import { isListedShop } from '../../rules/listed-shops.js';
import { forbidden, invalid } from '../base/refusals.js';
import { newId } from '../db/ids.js';
import { arrayOf, boolean, date, id, nullable, object } from '../http/schemas.js';
import { claimOf, idempotencyHeaders } from '../idempotency/once.js';
import { orderSchema } from '../orders/fields.js';
import { checkLines } from '../orders/pricing.js';
import { expectedTotal, note, slot, wantedLines } from '../orders/schemas.js';
import { keptByShop } from '../standing-orders/access.js';
import { repeatSchema } from '../standing-orders/schemas.js';
import { createOrderPlacer } from './place-order.js';

function ownOrder(caller, body) {
  if (!body.distributorUid) throw invalid('distributorUid', 'distributorUid is missing');
  return { ...body, retailerUid: caller.uid };
}

function orderForShop(caller, body) {
  if (!body.retailerUid) {
    throw body.distributorUid
      ? forbidden('Only a retailer can order from a distributor')
      : invalid('retailerUid', 'retailerUid is missing');
  }
  if (body.repeat && !isListedShop(body.retailerUid)) throw keptByShop();
  // A distributor changes an order that is already there by adjusting it, with a reason.
  return { ...body, distributorUid: caller.uid, replacesRepetition: false };
}

const WITH_PARTIES = { retailer: ownOrder, distributor: orderForShop };

export function orderWorkflowRoutes(app, context) {
  const place = createOrderPlacer(context);

  app.post('/orders', {
    schema: {
      summary: 'Place an order with a distributor, or for a shop. `repeat` starts a standing order after it',
      headers: idempotencyHeaders,
      body: object(
        { deliveryDate: date, slot, lines: wantedLines },
        {
          distributorUid: id,
          retailerUid: id,
          note,
          expectedTotal,
          expectedCurrency: { type: 'string', pattern: '^[A-Z]{3}$' },
          repeat: nullable(repeatSchema),
          replacesRepetition: boolean,
          seenDelivered: arrayOf(id, { maxItems: 100 }),
        },
      ),
      response: { 201: orderSchema },
    },
    async handler(request, reply) {
      const { caller, body } = request;
      const asked = WITH_PARTIES[caller.role](caller, body);
      checkLines(body.lines);
      const id = newId();
      const orderRequest = { ...asked, id, byUid: caller.uid, claim: claimOf(request, id) };
      return reply.code(201).send(await place(orderRequest));
    },
  });
}

import { newId } from '../db/ids.js';
import { arrayOf, boolean, date, id, nullable, object } from '../http/schemas.js';
import { claimOf, idempotencyHeaders } from '../idempotency/once.js';
import { orderSchema } from '../orders/fields.js';
import { checkLines } from '../orders/pricing.js';
import { note, slot, wantedLines } from '../orders/schemas.js';
import { weekdaysSchema } from '../standing-orders/schemas.js';
import { createOrderPlacer } from './place-order.js';

export function orderWorkflowRoutes(app, context) {
  const place = createOrderPlacer(context);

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
          seenDelivered: arrayOf(id, { maxItems: 100 }),
        },
      ),
      response: { 201: orderSchema },
    },
    async handler(request, reply) {
      checkLines(request.body.lines);
      const id = newId();
      const { uid } = request.caller;
      const orderRequest = { ...request.body, id, retailerUid: uid, byUid: uid, claim: claimOf(request, id) };
      return reply.code(201).send(await place(orderRequest));
    },
  });
}

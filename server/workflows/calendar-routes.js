import { saveOrdering } from '../calendar/ordering.js';
import { closedDates, hours, orderingSchema } from '../calendar/schemas.js';
import { date, nullable, object, text } from '../http/schemas.js';
import { endOrders } from '../orders/moves.js';

const config = { access: 'distributor' };
const params = object({ date });
const response = { 200: orderingSchema };

async function closeDate(tx, uid, date, reason) {
  const ordering = await saveOrdering(tx, uid, { close: date });
  if (reason) await endOrders(tx, { distributorUid: uid, deliveryDate: date }, { byUid: uid, reason });
  return ordering;
}

export function calendarWorkflowRoutes(app) {
  app.put('/me/ordering', {
    config,
    schema: {
      summary: 'Set your ordering hours, and perhaps all your closed dates or one more',
      body: object(hours, { closedDates, close: date }),
      response,
    },
    handler: ({ caller, body: { morning, evening, ...dates }, write }) =>
      write((tx) => saveOrdering(tx, caller.uid, { hours: { morning, evening }, ...dates })),
  });

  app.put('/me/closed-dates/:date', {
    config,
    schema: {
      summary: 'Close a date. A reason also rejects its pending orders and cancels its confirmed ones',
      params,
      body: object({}, { reason: nullable(text('reason')) }),
      response,
    },
    async preValidation(request) {
      if (request.body === undefined) request.body = {};
    },
    handler: ({ caller, params, body, write }) =>
      write((tx) => closeDate(tx, caller.uid, params.date, body.reason)),
  });

  app.delete('/me/closed-dates/:date', {
    config,
    schema: { summary: 'Reopen a closed date', params, response },
    handler: ({ caller, params, write }) =>
      write((tx) => saveOrdering(tx, caller.uid, { reopen: params.date })),
  });
}

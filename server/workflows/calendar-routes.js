import { lockSelf } from '../accounts/users.js';
import { saveOrdering } from '../calendar/ordering.js';
import { closedDates, hours, orderingSchema } from '../calendar/schemas.js';
import { date, nullable, object, text } from '../http/schemas.js';
import { endOrders } from '../orders/moves.js';
import { withdrawRemindersOfClosedDates } from '../reminders/reminders.js';
import { tellOfCalendarChange } from '../standing-orders/reopen.js';

const config = { access: 'distributor' };
const params = object({ date });
const response = { 200: orderingSchema };

/** As `saveOrdering`, and tells the shops whose slot stops, or whose day can be ordered again. */
async function changeCalendar(tx, uid, changes) {
  const before = await lockSelf(tx, { uid });
  const ordering = await saveOrdering(tx, uid, changes);
  await tellOfCalendarChange(tx, before);
  await withdrawRemindersOfClosedDates(tx, uid);
  return ordering;
}

async function closeDate(tx, uid, date, reason) {
  const ordering = await changeCalendar(tx, uid, { close: date });
  if (reason)
    await endOrders(tx, { distributorUid: uid, deliveryDate: date }, { byUid: uid, reason, cause: 'closed' });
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
      write((tx) => changeCalendar(tx, caller.uid, { hours: { morning, evening }, ...dates })),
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
      write((tx) => changeCalendar(tx, caller.uid, { reopen: params.date })),
  });
}

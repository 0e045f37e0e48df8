import { ORDER_STATUSES } from '../../rules/order-status.js';
import { findSelf } from '../accounts/users.js';
import { calendarOf } from '../calendar/calendar.js';
import { arrayOf, date, integer, object, string } from '../http/schemas.js';
import { readDashboard, readSummary } from './dashboard.js';

const quantities = arrayOf(
  object({
    itemId: string,
    name: string,
    unit: string,
    quantity: integer,
    morning: integer,
    evening: integer,
  }),
);

const dashboardSchema = object({
  date: string,
  total: integer,
  amount: integer,
  ...Object.fromEntries(ORDER_STATUSES.map((status) => [status, integer])),
  items: quantities,
  expected: quantities,
  likely: quantities,
  likelyShops: object({ total: integer, morning: integer, evening: integer }),
  week: arrayOf(object({ date: string, delivered: integer })),
});

const summarySchema = object({
  requests: integer,
  connected: integer,
  openDays: arrayOf(object({ date: string, slot: string, pending: integer, confirmed: integer })),
});

export function dashboardRoutes(app, context) {
  const { db, clock } = context;
  const config = { access: 'distributor' };
  const todayOf = async (caller) => calendarOf(await findSelf(db, caller), clock.now()).today;

  app.get('/dashboard', {
    config,
    schema: {
      summary: "A date's counters and quantities, and the week ending on it. The default is today",
      querystring: object({}, { date }),
      response: { 200: dashboardSchema },
    },
    handler: async ({ caller, query }) =>
      readDashboard(context, caller.uid, query.date ?? (await todayOf(caller))),
  });

  app.get('/summary', {
    config,
    schema: {
      summary: 'Waiting requests, connected shops, and every date and slot with open orders',
      response: { 200: summarySchema },
    },
    handler: ({ caller }) => readSummary(db, caller.uid),
  });
}

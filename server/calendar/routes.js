import { LIMITS } from '../../rules/limits.js';
import { CLOSING_TIME_PATTERN } from '../../rules/slots.js';
import { findUser } from '../accounts/user-queries.js';
import { findSelf } from '../accounts/users.js';
import { notFound } from '../base/refusals.js';
import { pairStatus } from '../connections/pair-queries.js';
import { arrayOf, boolean, date, id, object, string } from '../http/schemas.js';
import { calendarOf } from './calendar.js';
import { describeOrdering, saveOrdering } from './ordering.js';

const closing = object({
  daysBefore: { type: 'integer', minimum: 0, maximum: 1 },
  time: { type: 'string', pattern: CLOSING_TIME_PATTERN.source },
});
const hours = { morning: closing, evening: closing };
const closedDates = arrayOf(date, { maxItems: LIMITS.listedDates });
const orderingSchema = object({ ...hours, closedDates, configured: boolean });

const slotSchema = object({ open: boolean, closesAt: string });
const calendarSchema = object({
  now: string,
  today: string,
  hours: object(hours),
  closedDates,
  days: arrayOf(
    object({ date: string, closed: boolean, endsAt: string, morning: slotSchema, evening: slotSchema }),
  ),
});

export function calendarRoutes(app, { db, clock }) {
  const config = { access: 'distributor' };

  app.get('/distributors/:uid/calendar', {
    schema: {
      summary: "Today and the next 14 days in the distributor's zone, with when each slot closes",
      params: object({ uid: id }),
      response: { 200: calendarSchema },
    },
    async handler({ caller, params: { uid } }) {
      const own = caller.role === 'distributor' && caller.uid === uid;
      const known = own || (await pairStatus(db, { retailerUid: caller.uid, distributorUid: uid }));
      const distributor = known && (await findUser(db, 'uid', uid));
      if (!distributor) throw notFound('This distributor');
      const now = clock.now();
      return { ...calendarOf(distributor, now), now: new Date(now).toISOString() };
    },
  });

  app.get('/me/ordering', {
    config,
    schema: { summary: 'Read your ordering hours and closed dates', response: { 200: orderingSchema } },
    handler: async ({ caller }) => describeOrdering(await findSelf(db, caller)),
  });

  app.put('/me/ordering', {
    config,
    schema: {
      summary: 'Set your ordering hours and closed dates',
      body: object({ ...hours, closedDates }),
      response: { 200: orderingSchema },
    },
    handler: ({ caller, body, write }) => write((tx) => saveOrdering(tx, caller.uid, body)),
  });
}

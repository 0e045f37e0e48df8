import { findUser } from '../accounts/user-queries.js';
import { findSelf } from '../accounts/users.js';
import { notFound } from '../base/refusals.js';
import { pairStatus } from '../connections/pair-queries.js';
import { id, object } from '../http/schemas.js';
import { calendarOf } from './calendar.js';
import { describeOrdering } from './ordering.js';
import { calendarSchema, orderingSchema } from './schemas.js';

export function calendarRoutes(app, { db, clock }) {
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
    config: { access: 'distributor' },
    schema: { summary: 'Read your ordering hours and closed dates', response: { 200: orderingSchema } },
    handler: async ({ caller }) => describeOrdering(await findSelf(db, caller)),
  });
}

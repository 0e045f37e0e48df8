import { LIMITS } from '../../rules/limits.js';
import { arrayOf, date, id, integer, nullable, object, string, text } from '../http/schemas.js';
import { remindShops, remindersOn } from './reminders.js';

const config = { access: 'distributor' };

const remindersSchema = object({
  reminded: arrayOf(object({ retailerUid: string, createdAt: string })),
  standing: arrayOf(string, { description: 'The shops that a standing order will still order for' }),
});

export function reminderRoutes(app, { db, clock }) {
  app.get('/reminders', {
    config,
    schema: {
      summary: 'See which shops have been reminded for a date, and which need no reminder',
      querystring: object({ date }),
      response: { 200: remindersSchema },
    },
    handler: ({ caller, query }) => remindersOn(db, caller.uid, query.date, clock.now()),
  });

  app.post('/reminders', {
    config,
    schema: {
      summary: 'Remind the shops that have not ordered for a date, each once',
      body: object(
        { date },
        {
          note: nullable(text('note')),
          retailerUids: arrayOf(id, { maxItems: LIMITS.remindersAtOnce, description: 'Only these shops' }),
        },
      ),
      response: { 200: object({ reminded: integer }) },
    },
    handler: ({ caller, body, write }) => write((tx) => remindShops(tx, caller, body)),
  });
}

import { REMINDER_LEADS } from '../../rules/planning/reminders.js';
import { invalid } from '../base/refusals.js';
import { id, idParams, integer, noContent, object, pageOf, pageQuery, string } from '../http/schemas.js';
import { registerDevice, removeDevice } from './device-queries.js';
import { dismissNotice, dismissNotices, listNotices } from './notices.js';
import { isBrowser, subscriptionIn } from './subscriptions.js';

const noticeSchema = object({
  id: string,
  title: string,
  body: string,
  target: object({ type: string, id: string }),
  createdAt: string,
  expiresAt: string,
});

const deviceSchema = object(
  {
    platform: { ...string, pattern: '^[\\w-]{1,32}$' },
    token: { ...string, pattern: '^[ -~]{1,2048}$' },
  },
  { reminderLead: { ...integer, enum: REMINDER_LEADS.map(({ value }) => value) } },
);

/** A subscription is stored in one spelling, so that a browser is one device whoever signs in on it. */
function deviceIn({ platform, token, reminderLead }) {
  if (!isBrowser({ platform })) return { platform, token };
  const subscription = subscriptionIn(token);
  if (!subscription)
    throw invalid('token', 'Give a push subscription with an https:// endpoint and its two keys');
  return { platform, token: JSON.stringify(subscription), reminderLead };
}

const signedIn = { access: 'signed-in' };

export function pushRoutes(app, context) {
  app.put('/devices', {
    config: signedIn,
    schema: {
      summary: "Send pushes to this session's device",
      body: deviceSchema,
      response: { 204: noContent },
    },
    async handler({ caller, body, write }, reply) {
      const device = deviceIn(body);
      await write((tx) => registerDevice(tx, caller, device));
      return reply.code(204).send();
    },
  });

  app.delete('/devices', {
    config: signedIn,
    schema: {
      summary: "Stop pushes to this session's device",
      response: { 204: noContent },
    },
    async handler({ caller, write }, reply) {
      await write((tx) => removeDevice(tx, caller));
      return reply.code(204).send();
    },
  });

  app.get('/notices', {
    schema: {
      summary: 'List your notices, newest first',
      querystring: pageQuery(),
      response: { 200: pageOf(noticeSchema) },
    },
    handler: ({ caller, query }) => listNotices(context, caller.uid, query),
  });

  app.delete('/notices', {
    schema: {
      summary: 'Dismiss all your notices, or all up to and including one',
      querystring: object({}, { through: id }),
      response: { 204: noContent },
    },
    async handler({ caller, query, write }, reply) {
      await write((tx) => dismissNotices(tx, caller.uid, query.through));
      return reply.code(204).send();
    },
  });

  app.delete('/notices/:id', {
    schema: { summary: 'Dismiss a notice', params: idParams, response: { 204: noContent } },
    async handler({ caller, params, write }, reply) {
      await write((tx) => dismissNotice(tx, caller.uid, params.id));
      return reply.code(204).send();
    },
  });
}

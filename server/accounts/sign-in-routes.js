import { readEmail, readPhone } from '../../rules/contact.js';
import { readNewPassword } from '../../rules/text-fields.js';
import { accepted } from '../base/refusals.js';
import { arrayOf, boolean, noContent, object, string } from '../http/schemas.js';
import { answerClaimOf } from '../idempotency/answers.js';
import { keyIn } from '../idempotency/once.js';
import { createGoogleVerifier, signInByGoogle } from './google.js';
import { register, signInByPassword } from './passwords.js';
import { signInByCode } from './phone-sign-in.js';
import { signedInByCodeSchema, signedInSchema, typed } from './schemas.js';
import { endSessions } from './sessions.js';
import { sendCode } from './sms-codes.js';
import { CURRENCIES, TIME_ZONES } from './zones-and-currencies.js';

const forAnyone = { access: 'public' };

const credentials = object({ email: typed, password: typed });

export function signInRoutes(app, context) {
  const { PHONE_REGION } = context.settings;
  const google = createGoogleVerifier(context);
  const emailIn = (body) => accepted('email', readEmail(body.email));
  const phoneIn = (body) => accepted('phone', readPhone(body.phone, PHONE_REGION));

  app.get('/auth/options', {
    config: forAnyone,
    schema: {
      summary: 'What sign-in and Role setup can offer',
      response: {
        200: object({
          google: boolean,
          phoneRegion: string,
          timeZones: arrayOf(string),
          currencies: arrayOf(string),
        }),
      },
    },
    handler: () => ({
      google: google.configured,
      phoneRegion: PHONE_REGION,
      timeZones: TIME_ZONES,
      currencies: CURRENCIES,
    }),
  });

  app.post('/auth/register', {
    config: forAnyone,
    schema: {
      summary: 'Create an account with an email',
      body: credentials,
      response: { 201: signedInSchema },
    },
    async handler({ body }, reply) {
      const email = emailIn(body);
      const password = accepted('password', readNewPassword(body.password));
      reply.code(201);
      return register(context, { email, password });
    },
  });

  app.post('/auth/login', {
    config: forAnyone,
    schema: {
      summary: 'Sign in with an email',
      body: credentials,
      response: { 200: signedInSchema },
    },
    handler: ({ body, ip }) =>
      signInByPassword(context, { email: emailIn(body), password: body.password, address: ip }),
  });

  app.post('/auth/sms/request', {
    config: forAnyone,
    schema: {
      summary: 'Send a code by SMS',
      body: object({ phone: typed }),
      response: { 204: noContent },
    },
    async handler(request, reply) {
      await sendCode(context, { phone: phoneIn(request.body), address: request.ip }, answerClaimOf(request));
      return reply.code(204).send();
    },
  });

  app.post('/auth/sms/verify', {
    config: forAnyone,
    schema: {
      summary: 'Sign in with an SMS code',
      body: object({ phone: typed, code: typed }),
      response: { 200: signedInByCodeSchema },
    },
    handler: (request) =>
      signInByCode(context, { phone: phoneIn(request.body), code: request.body.code, key: keyIn(request) }),
  });

  app.post('/auth/google', {
    config: forAnyone,
    schema: {
      summary: 'Sign in with a Google ID token',
      body: object({ idToken: { ...string, maxLength: 8192 } }),
      response: { 200: signedInSchema },
    },
    handler: async ({ body }) => signInByGoogle(context, await google.identify(body.idToken)),
  });

  app.post('/auth/logout', {
    config: { access: 'signed-in' },
    schema: { summary: 'End this session', response: { 204: noContent } },
    async handler({ caller }, reply) {
      await context.write((tx) => endSessions(tx, caller.uid, { id: caller.sessionId }));
      return reply.code(204).send();
    },
  });
}

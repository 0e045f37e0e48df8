import { readEmail, readPhone } from '../../rules/contact.js';
import { readNewPassword } from '../../rules/text-fields.js';
import { accepted, invalid, notFound } from '../base/refusals.js';
import { addressOf } from '../http/address.js';
import { arrayOf, boolean, id, noContent, nullable, object, string } from '../http/schemas.js';
import { answerClaimOf } from '../idempotency/answers.js';
import { createGoogleVerifier, signInByGoogle } from './google.js';
import { privacyUrlFor, servePages } from './pages.js';
import { register, signInByPassword } from './passwords.js';
import { signInByCode } from './phone-sign-in.js';
import { proofIn } from './proof.js';
import { recoverByEmail, recoverByPhone } from './recovery.js';
import { signedInByCodeSchema, signedInSchema, typed } from './schemas.js';
import { sendCodeByMail, sendCodeBySms } from './send-code.js';
import { endSessions } from './sessions.js';
import { findUser } from './user-queries.js';
import { CURRENCIES, TIME_ZONES } from './zones-and-currencies.js';

const forAnyone = { access: 'public' };

const credentials = object({ email: typed, password: typed });

export function signInRoutes(app, context) {
  const { PHONE_REGION } = context.settings;
  const google = createGoogleVerifier(context);
  const emailIn = (body) => accepted('email', readEmail(body.email));
  const phoneIn = (body) => accepted('phone', readPhone(body.phone, PHONE_REGION));
  const newPasswordIn = (body) => accepted('password', readNewPassword(body.password));

  servePages(app, context.settings);

  app.get('/auth/options', {
    config: forAnyone,
    schema: {
      summary: 'What sign-in and Role setup can offer',
      response: {
        200: object({
          google: boolean,
          googleClient: nullable(object({ clientId: string, authUrl: string })),
          privacyUrl: string,
          sms: boolean,
          mail: boolean,
          webPushKey: string,
          phoneRegion: string,
          timeZones: arrayOf(string),
          currencies: arrayOf(string),
        }),
      },
    },
    handler: (request) => ({
      google: google.client !== null,
      googleClient: google.client,
      privacyUrl: privacyUrlFor(request, context.settings),
      sms: context.sms.isRelay,
      mail: context.mail.isRelay,
      webPushKey: context.webPush.publicKey,
      phoneRegion: PHONE_REGION,
      timeZones: TIME_ZONES,
      currencies: CURRENCIES,
    }),
  });

  app.get('/auth/invites/:uid', {
    config: forAnyone,
    schema: {
      summary: 'Name the distributor of an invite link, before signing in',
      params: object({ uid: id }),
      response: { 200: object({ businessName: string }) },
    },
    async handler({ params }) {
      const user = await findUser(context.db, 'uid', params.uid);
      if (user?.role !== 'distributor') throw notFound('This distributor');
      return { businessName: user.businessName };
    },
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
      const password = newPasswordIn(body);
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
    handler: (request) =>
      signInByPassword(context, {
        email: emailIn(request.body),
        password: request.body.password,
        address: addressOf(request),
      }),
  });

  const codeRequest = (summary, field, readContact, sendCode) => ({
    config: forAnyone,
    schema: { summary, body: object({ [field]: typed }), response: { 204: noContent } },
    async handler(request, reply) {
      const asked = { [field]: readContact(request.body), address: addressOf(request) };
      await sendCode(context, asked, answerClaimOf(request));
      return reply.code(204).send();
    },
  });
  app.post('/auth/sms/request', codeRequest('Send a code by SMS', 'phone', phoneIn, sendCodeBySms));
  app.post('/auth/email/request', codeRequest('Send a code by mail', 'email', emailIn, sendCodeByMail));

  app.post('/auth/sms/verify', {
    config: forAnyone,
    schema: {
      summary: 'Sign in with an SMS code',
      body: object({ phone: typed, code: typed }),
      response: { 200: signedInByCodeSchema },
    },
    handler: (request) => signInByCode(context, proofIn(request, phoneIn(request.body))),
  });

  app.post('/auth/password/reset', {
    config: forAnyone,
    schema: {
      summary: 'Set a new password with a code sent to your email or verified phone, and sign in',
      body: object({ code: typed, password: typed }, { email: typed, phone: typed }),
      response: { 200: signedInSchema },
    },
    handler(request) {
      const { body } = request;
      const byPhone = body.email === undefined;
      if (byPhone === (body.phone === undefined)) throw invalid('email', 'Give either an email or a phone');
      const proof = proofIn(request, byPhone ? phoneIn(body) : emailIn(body));
      return (byPhone ? recoverByPhone : recoverByEmail)(context, proof, newPasswordIn(body));
    },
  });

  app.post('/auth/google', {
    config: forAnyone,
    schema: {
      summary: 'Sign in with a Google ID token',
      body: object({ idToken: { ...string, maxLength: 8192 } }, { verifier: { ...string, maxLength: 128 } }),
      response: { 200: signedInSchema },
    },
    handler: async ({ body }) => signInByGoogle(context, await google.identify(body)),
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

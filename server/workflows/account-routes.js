import { readEmail, readPhone } from '../../rules/contact.js';
import { proofIn } from '../accounts/proof.js';
import { profileBody, typed, userSchema } from '../accounts/schemas.js';
import { findSelf, phoneRegionOf } from '../accounts/users.js';
import { digestOf } from '../base/digest.js';
import { accepted } from '../base/refusals.js';
import { noContent, nullable, object } from '../http/schemas.js';
import { answerClaimOf, wasAnswered, writeUnder } from '../idempotency/answers.js';
import { deleteAccount } from './delete-account.js';
import { saveProfile } from './save-profile.js';
import { verifyEmail, verifyPhone } from './verify-contact.js';

const signedIn = { access: 'signed-in' };

// The key is kept under the session's token, as nothing may be left under the account.
const deletionClaimOf = (request) =>
  answerClaimOf(request, digestOf('deleted', request.headers.authorization));

export function accountWorkflowRoutes(app, context) {
  app.put('/me', {
    config: signedIn,
    schema: {
      summary: 'Create or change your profile',
      body: profileBody,
      response: { 200: userSchema },
    },
    handler: ({ caller, body, write }) => saveProfile({ ...context, write }, caller, body),
  });

  app.post('/me/phone', {
    config: signedIn,
    schema: {
      summary: 'Verify a phone with an SMS code',
      body: object({ phone: typed, code: typed }),
      response: { 200: nullable(userSchema) },
    },
    async handler(request) {
      const { caller, body } = request;
      const region = phoneRegionOf(await findSelf(context.db, caller), context.settings);
      const phone = accepted('phone', readPhone(body.phone, region));
      return verifyPhone(context, caller, proofIn(request, phone));
    },
  });

  app.post('/me/email', {
    config: signedIn,
    schema: {
      summary: 'Set and verify your email with a mailed code',
      body: object({ email: typed, code: typed }),
      response: { 200: nullable(userSchema) },
    },
    handler(request) {
      const email = accepted('email', readEmail(request.body.email));
      return verifyEmail(context, request.caller, proofIn(request, email));
    },
  });

  app.delete('/account', {
    config: signedIn,
    schema: {
      summary: 'Delete your account',
      response: { 204: noContent },
    },
    // A repeat comes with a session that the deletion has ended.
    async onRequest(request, reply) {
      if (await wasAnswered(context.db, deletionClaimOf(request))) return reply.code(204).send();
    },
    async handler(request, reply) {
      await deleteAccount(context, request.caller, writeUnder(context, deletionClaimOf(request)));
      return reply.code(204).send();
    },
  });
}

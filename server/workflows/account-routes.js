import { profileBody, userSchema } from '../accounts/schemas.js';
import { digestOf } from '../base/digest.js';
import { noContent } from '../http/schemas.js';
import { answerClaimOf, wasAnswered, writeUnder } from '../idempotency/answers.js';
import { deleteAccount } from './delete-account.js';
import { saveProfile } from './save-profile.js';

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

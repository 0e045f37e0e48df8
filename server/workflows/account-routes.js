import { profileBody, userSchema } from '../accounts/schemas.js';
import { noContent } from '../http/schemas.js';
import { deleteAccount } from './delete-account.js';
import { saveProfile } from './save-profile.js';

const signedIn = { access: 'signed-in' };

export function accountWorkflowRoutes(app, context) {
  app.put('/me', {
    config: signedIn,
    schema: {
      summary: 'Create or change your profile',
      body: profileBody,
      response: { 200: userSchema },
    },
    handler: ({ caller, body }) => saveProfile(context, caller, body),
  });

  app.delete('/account', {
    config: signedIn,
    schema: {
      summary: 'Delete your account',
      response: { 204: noContent },
    },
    async handler({ caller }, reply) {
      await deleteAccount(context, caller);
      return reply.code(204).send();
    },
  });
}

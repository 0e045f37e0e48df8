import { readNewPassword } from '../../rules/text-fields.js';
import { Refusal, accepted } from '../base/refusals.js';
import { addressOf } from '../http/address.js';
import { noContent, object } from '../http/schemas.js';
import { answerClaimOf } from '../idempotency/answers.js';
import { changePassword } from './passwords.js';
import { typed, userSchema } from './schemas.js';
import { signInRoutes } from './sign-in-routes.js';
import { findSelf, profileOf } from './users.js';

const signedIn = { access: 'signed-in' };

export function accountRoutes(app, context) {
  signInRoutes(app, context);

  app.get('/me', {
    config: signedIn,
    schema: { summary: 'Read your profile', response: { 200: userSchema } },
    async handler({ caller }) {
      const user = await findSelf(context.db, caller);
      if (!user.role) throw new Refusal(404, 'no_profile', 'Set up your business first');
      return profileOf(user);
    },
  });

  app.put('/me/password', {
    config: signedIn,
    schema: {
      summary: 'Change your password, and end your other sessions',
      body: object({ password: typed }, { current: typed }),
      response: { 204: noContent },
    },
    async handler(request, reply) {
      const { caller, body } = request;
      const password = accepted('password', readNewPassword(body.password));
      await changePassword(
        context,
        caller,
        { password, current: body.current, address: addressOf(request) },
        answerClaimOf(request),
      );
      return reply.code(204).send();
    },
  });
}

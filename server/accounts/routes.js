import { readPhone } from '../../rules/contact.js';
import { readNewPassword } from '../../rules/text-fields.js';
import { Refusal, accepted } from '../base/refusals.js';
import { noContent, nullable, object } from '../http/schemas.js';
import { answerClaimOf } from '../idempotency/answers.js';
import { keyIn } from '../idempotency/once.js';
import { changePassword } from './passwords.js';
import { verifyPhone } from './phone-sign-in.js';
import { typed, userSchema } from './schemas.js';
import { signInRoutes } from './sign-in-routes.js';
import { findSelf, phoneRegionOf, profileOf } from './users.js';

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
      return verifyPhone(context, caller, { phone, code: body.code, key: keyIn(request) });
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
      const { caller, body, ip } = request;
      const password = accepted('password', readNewPassword(body.password));
      await changePassword(
        context,
        caller,
        { password, current: body.current, address: ip },
        answerClaimOf(request),
      );
      return reply.code(204).send();
    },
  });
}

import { readPhone } from '../../rules/contact.js';
import { readNewPassword } from '../../rules/text-fields.js';
import { Refusal, accepted } from '../http/errors.js';
import { noContent, nullable, object } from '../http/schemas.js';
import { deleteAccount } from './deletion.js';
import { changePassword } from './passwords.js';
import { verifyPhone } from './phone-sign-in.js';
import { saveProfile } from './profile.js';
import { profileBody, typed, userSchema } from './schemas.js';
import { signInRoutes } from './sign-in-routes.js';
import { findUser, phoneRegionOf, profileOf } from './users.js';

const signedIn = (summary, schema) => ({ config: { access: 'signed-in' }, schema: { summary, ...schema } });

export function accountRoutes(app, context) {
  signInRoutes(app, context);

  app.get('/me', signedIn('Read your profile', { response: { 200: userSchema } }), async ({ caller }) => {
    const user = await findUser(context.db, 'uid', caller.uid);
    if (!user?.role) throw new Refusal(404, 'no_profile', 'Set up your business first');
    return profileOf(user);
  });

  app.put(
    '/me',
    signedIn('Create or change your profile', { body: profileBody, response: { 200: userSchema } }),
    ({ caller, body }) => saveProfile(context, caller, body),
  );

  app.post(
    '/me/phone',
    signedIn('Verify a phone with an SMS code', {
      body: object({ phone: typed, code: typed }),
      response: { 200: nullable(userSchema) },
    }),
    async ({ caller, body }) => {
      const region = phoneRegionOf(await findUser(context.db, 'uid', caller.uid), context.settings);
      const phone = accepted('phone', readPhone(body.phone, region));
      return verifyPhone(context, caller, { phone, code: body.code });
    },
  );

  app.put(
    '/me/password',
    signedIn('Change your password, and end your other sessions', {
      body: object({ password: typed }, { current: typed }),
      response: { 204: noContent },
    }),
    async ({ caller, body, ip }, reply) => {
      const password = accepted('password', readNewPassword(body.password));
      await changePassword(context, caller, { password, current: body.current, address: ip });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/account',
    signedIn('Delete your account', { response: { 204: noContent } }),
    async ({ caller }, reply) => {
      await context.write((tx) => deleteAccount(tx, caller));
      return reply.code(204).send();
    },
  );
}

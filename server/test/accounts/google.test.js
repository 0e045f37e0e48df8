import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, it } from 'node:test';
import { SignJWT, UnsecuredJWT, exportJWK, generateKeyPair } from 'jose';
import { clientFor, ok, refused } from '../support/client.js';
import { START } from '../support/clock.js';
import { PASSWORD, signUp } from '../support/people.js';
import { onBothDatabases, startTestServer } from '../support/server.js';

const NOW_SECONDS = Date.parse(START) / 1000;

const [googleKeys, otherKeys] = await Promise.all([generateKeyPair('RS256'), generateKeyPair('RS256')]);
const keySet = JSON.stringify({ keys: [{ ...(await exportJWK(googleKeys.publicKey)), kid: 'one' }] });
const keyServer = createServer(({ url }, response) =>
  response.writeHead(url === '/keys' ? 200 : 500).end(keySet),
);
await once(keyServer.listen(0, '127.0.0.1').unref(), 'listening');
after(() => keyServer.closeAllConnections());
const keysAt = (path) => `http://127.0.0.1:${keyServer.address().port}${path}`;
const settings = { GOOGLE_CLIENT_IDS: 'web-app, phone-app', GOOGLE_JWKS_URL: keysAt('/keys') };

const claimsOf = (sub, changes) => ({
  iss: 'https://accounts.google.com',
  aud: 'phone-app',
  exp: NOW_SECONDS + 3600,
  sub,
  email: `${sub}@Example.com`,
  email_verified: true,
  ...changes,
});

const tokenOf = (sub, changes, { key = googleKeys.privateKey, ...header } = {}) =>
  new SignJWT(claimsOf(sub, changes)).setProtectedHeader({ alg: 'RS256', kid: 'one', ...header }).sign(key);

const signIn = async ({ url }, idToken, verifier) =>
  clientFor(url).post('/auth/google', { idToken: await idToken, verifier });

onBothDatabases(
  'Google sign-in',
  (server) => {
    it('keys the account on sub, and labels its email verified', async () => {
      assert.equal((await ok(clientFor(server.url).get('/auth/options'))).google, true);
      const [first] = await Promise.all([1, 2, 3].map(() => ok(signIn(server, tokenOf('gokul')))));
      assert.equal(first.user, null);
      const profile = { role: 'distributor', businessName: 'Gokul', phone: '9820012345' };
      const { uid } = await ok(clientFor(server.url, first.token).put('/me', profile));
      const later = tokenOf('gokul', { email: 'renamed@example.com', iss: 'accounts.google.com' });
      assert.equal((await ok(signIn(server, later))).user.uid, uid);

      const shop = await signUp(server.url, 'retailer');
      assert.equal((await ok(shop.get('/lookup?key=gokul@example.com'))).verified, true);
      const byPassword = { email: 'gokul@example.com', password: PASSWORD };
      await refused(clientFor(server.url).post('/auth/login', byPassword), 401, 'unauthorized');
      const again = await refused(
        clientFor(server.url).post('/auth/register', byPassword),
        409,
        'email_taken',
      );
      assert.match(again.message, /Sign in with Google$/);
    });

    it('leaves a way in without Google: a mailed code sets a password', async () => {
      const { token } = await ok(signIn(server, tokenOf('iphone')));
      const profile = { role: 'retailer', businessName: 'Asha', phone: '9820054321' };
      const { uid, email } = await ok(clientFor(server.url, token).put('/me', profile));
      await ok(clientFor(server.url).post('/auth/email/request', { email }));
      const { code } = server.context.mail.sent.at(-1);
      const reset = { email, code, password: PASSWORD };
      assert.equal((await ok(clientFor(server.url).post('/auth/password/reset', reset))).user.uid, uid);
    });

    it('never opens a password account by its email', async () => {
      const { email } = await signUp(server.url, 'retailer');
      const { message } = await refused(signIn(server, tokenOf('someone', { email })), 409, 'email_taken');
      assert.match(message, /Sign in with its password/);
    });

    it("takes a token that is bound to an attempt only with that attempt's verifier", async () => {
      const nonce = `sha256.${hash('sha256', 'the secret')}`;
      const bound = tokenOf('bound', { nonce });
      for (const guess of [undefined, '', 'another secret', nonce]) {
        await refused(signIn(server, bound, guess), 401, 'unauthorized');
      }
      await refused(signIn(server, tokenOf('bound'), 'the secret'), 401, 'unauthorized');
      await ok(signIn(server, bound, 'the secret'));
      await ok(signIn(server, tokenOf('bound', { nonce: 'as the app of 1.1.0 made it' })));
    });

    it('refuses a token with anything wrong', async () => {
      const tokens = [
        tokenOf('a', { iss: 'https://example.com' }),
        tokenOf('a', { aud: 'another-app' }),
        tokenOf('a', { exp: NOW_SECONDS - 1 }),
        tokenOf('a', { exp: undefined }),
        tokenOf('a', { email_verified: false }),
        tokenOf('a', { email_verified: undefined }),
        tokenOf('a', { email: undefined }),
        tokenOf('a', { sub: undefined }),
        tokenOf('a', {}, { key: otherKeys.privateKey }),
        tokenOf('a', {}, { kid: 'unknown' }),
        tokenOf('a', {}, { alg: 'HS256', key: Buffer.from(keySet) }),
        new UnsecuredJWT(claimsOf('a')).encode(),
        'not a token',
      ];
      for (const token of tokens) await refused(signIn(server, token), 401, 'unauthorized');
      await ok(signIn(server, tokenOf('a')));
    });
  },
  { settings },
);

it('says when Google sign-in is not set up', async (t) => {
  const server = await startTestServer({ settings: { ...settings, GOOGLE_CLIENT_IDS: '' } });
  t.after(server.stop);
  assert.equal((await ok(clientFor(server.url).get('/auth/options'))).google, false);
  await refused(signIn(server, tokenOf('a')), 503, 'not_configured');
});

it("does not blame the user when Google's keys cannot be fetched", async (t) => {
  const server = await startTestServer({ settings: { ...settings, GOOGLE_JWKS_URL: keysAt('/broken') } });
  t.after(server.stop);
  await refused(signIn(server, tokenOf('a')), 503, 'unavailable');
});

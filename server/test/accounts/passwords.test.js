import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DAY_MS, MINUTE_MS } from '../../../rules/dates.js';
import { hashPassword } from '../../accounts/hashing.js';
import { several } from '../orders/support.js';
import { clientFor, ok, refused } from '../support/client.js';
import { PASSWORD, signUp } from '../support/people.js';
import { onBothDatabases } from '../support/server.js';
import { signInBySms, verifyPhone } from '../support/sms.js';

const COMMAND = fileURLToPath(new URL('../../bin/milk-orders.js', import.meta.url));
const NEW_PASSWORD = 'another long password';

const countByStatus = async (calls) => {
  const counts = {};
  for (const { status } of await Promise.all(calls)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
};
const times = (count, call) => Array.from({ length: count }, (_, index) => call(index));

onBothDatabases(
  'Passwords and sessions',
  (server) => {
    const register = (email, password = PASSWORD) =>
      clientFor(server.url).post('/auth/register', { email, password });
    const logIn = (email, password = PASSWORD, address = '192.0.2.1') =>
      clientFor(server.url).post('/auth/login', { email, password }, { 'x-forwarded-for': address });
    const anotherPhoneOf = async ({ email }) => clientFor(server.url, (await ok(logIn(email))).token);

    it('has no user before Role setup, and signs in however the email is spelled', async () => {
      const { status, body } = await register(' Meera@Example.COM\u200b');
      assert.deepEqual([status, body.user], [201, null]);
      const meera = clientFor(server.url, body.token);
      await refused(meera.get('/me'), 404, 'no_profile');
      await refused(meera.get('/connections'), 403, 'forbidden');
      assert.equal((await ok(logIn('meera@example.com'))).user, null);
      const user = await ok(meera.put('/me', { role: 'retailer', businessName: 'M', phone: '9820012345' }));
      assert.equal(user.email, 'meera@example.com');
      assert.deepEqual((await ok(logIn('MEERA @example.com'))).user, user);
    });

    it('gives an email to one of several who sign up at once', async () => {
      assert.deepEqual(await countByStatus(times(4, () => register('race@example.com'))), { 201: 1, 409: 3 });
      await refused(register('RACE@example.com'), 409, 'email_taken');
    });

    it('names the field that is unfit', async () => {
      assert.equal((await refused(register('nobody'), 400, 'invalid')).field, 'email');
      for (const password of ['x'.repeat(7), 'x'.repeat(201), 12345678]) {
        assert.equal((await refused(register('a@example.com', password), 400, 'invalid')).field, 'password');
      }
      await ok(register('a@example.com', '🥛'.repeat(200)));
    });

    it('answers a wrong password and an unknown email alike', async () => {
      const { email } = await signUp(server.url, 'retailer');
      assert.deepEqual(
        await refused(logIn(email, 'not the password'), 401, 'unauthorized'),
        await refused(logIn('unknown@example.com'), 401, 'unauthorized'),
      );
    });

    it('answers ten wrong passwords from an address in 15 minutes, even when they come at once', async () => {
      const { email } = await signUp(server.url, 'retailer');
      assert.deepEqual(await countByStatus(times(14, () => logIn(email, 'wrong'))), { 401: 10, 429: 4 });
      server.clock.advance(15 * MINUTE_MS - 1000);
      const { status, headers } = await logIn(email);
      assert.deepEqual([status, headers.get('retry-after')], [429, '1']);
      await ok(logIn(email, PASSWORD, '192.0.2.2'));
      server.clock.advance(1000);
      assert.deepEqual(await countByStatus(times(12, () => logIn(email))), { 200: 12 });
    });

    it('answers 100 wrong passwords from anywhere', async () => {
      const { email } = await signUp(server.url, 'retailer');
      const guesses = await several(102, (index) => logIn(email, 'wrong', `192.0.2.${index}`));
      assert.deepEqual(await countByStatus(guesses), { 401: 100, 429: 2 });
      await refused(logIn(email, PASSWORD, '192.0.2.200'), 429, 'rate_limited');
    });

    it('keeps a session for 90 days from its last use', async () => {
      const shop = await signUp(server.url, 'retailer');
      for (let round = 0; round < 2; round += 1) {
        server.clock.advance(90 * DAY_MS);
        await ok(shop.get('/me'));
      }
      server.clock.advance(90 * DAY_MS + 1);
      await refused(shop.get('/me'), 401, 'unauthorized');
    });

    it('counts those days from the very last use, however soon it followed another', async () => {
      const shop = await signUp(server.url, 'retailer');
      for (const wait of [30 * MINUTE_MS, 90 * DAY_MS]) {
        server.clock.advance(wait);
        await ok(shop.get('/me'));
      }
    });

    it('signs out one phone only', async () => {
      const shop = await signUp(server.url, 'retailer');
      const other = await anotherPhoneOf(shop);
      assert.equal((await shop.post('/auth/logout')).status, 204);
      await refused(shop.get('/me'), 401, 'unauthorized');
      await ok(other.get('/me'));
    });

    it('changes a password given the current one, and ends the other sessions', async () => {
      const shop = await signUp(server.url, 'retailer');
      const other = await anotherPhoneOf(shop);
      const change = (current) => shop.put('/me/password', { current, password: NEW_PASSWORD });
      for (const current of [undefined, '', 'wrong']) {
        assert.equal((await refused(change(current), 400, 'invalid')).field, 'current');
      }
      await ok(other.get('/me'));
      assert.equal((await change(PASSWORD)).status, 204);
      await ok(shop.get('/me'));
      await refused(other.get('/me'), 401, 'unauthorized');
      await refused(logIn(shop.email), 401, 'unauthorized');
      await ok(logIn(shop.email, NEW_PASSWORD));
    });

    it('replaces a forgotten password only just after an SMS sign-in', async () => {
      const shop = await signUp(server.url, 'retailer');
      await ok(verifyPhone(server, shop, shop.phone));
      const earlier = await signInBySms(server, shop.phone);
      server.clock.advance(16 * MINUTE_MS);
      await refused(earlier.put('/me/password', { password: NEW_PASSWORD }), 400, 'invalid');
      await ok((await signInBySms(server, shop.phone)).put('/me/password', { password: NEW_PASSWORD }));
      await ok(logIn(shop.email, NEW_PASSWORD));
    });

    it("resets a password by the operator's command, which also ends the running server's stream", async () => {
      const shop = await signUp(server.url, 'retailer');
      const stream = await fetch(`${server.url}/events`, {
        headers: { authorization: `Bearer ${shop.token}` },
      });
      const reset = (email) =>
        promisify(execFile)(process.execPath, [COMMAND, 'reset-password', email], {
          env: server.database.settings,
        });
      const { stdout } = await reset(shop.email.toUpperCase());
      await stream.text();
      await refused(shop.get('/me'), 401, 'unauthorized');
      await refused(logIn(shop.email), 401, 'unauthorized');
      await ok(logIn(shop.email, stdout.trim()));
      await assert.rejects(reset('nobody@example.com'), { code: 1, stderr: /No account has the email/ });
    });
  },
  { settings: { TRUST_PROXY: '127.0.0.1' } },
);

it('refuses to queue more than 200 password hashes', async () => {
  const outcomes = await Promise.allSettled(times(201, () => hashPassword(PASSWORD)));
  assert.deepEqual(
    outcomes.flatMap(({ reason }) => reason?.status ?? []),
    [429],
  );
  assert.match(await hashPassword(PASSWORD), /^\$argon2id\$/);
});

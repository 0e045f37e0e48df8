import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../../rules/dates.js';
import { readSettings } from '../../settings.js';
import { clientFor, ok, refused } from '../support/client.js';
import { signUp, tradingPair } from '../support/people.js';
import { RELAY_SECRET, startRelay } from '../support/relay.js';
import { onBothDatabases, startTestServer } from '../support/server.js';
import { codeFor, otherThan, signInBySms, verifyPhone } from '../support/sms.js';

onBothDatabases('SMS codes', (server) => {
  const verify = (phone, code) => clientFor(server.url).post('/auth/sms/verify', { phone, code });

  it('starts an account, and opens the same one next time', async () => {
    const first = await signInBySms(server, '097000 00001');
    assert.deepEqual([first.user, first.listedByEmailAccount], [null, false]);
    const { to, code, text } = server.context.sms.sent.at(-1);
    assert.equal(to, '+919700000001');
    assert.match(code, /^\d{6}$/);
    assert.ok(text.includes(code));
    const user = await ok(first.put('/me', { role: 'retailer', businessName: 'Sai', phone: '9700000001' }));
    assert.deepEqual([user.phoneVerified, user.hasPassword, user.email], [true, false, null]);
    assert.deepEqual((await signInBySms(server, '+91-97000-00001')).user, user);
  });

  it('takes a code once, for its own number, in any digits', async () => {
    const code = await codeFor(server, '9700000002');
    await refused(verify('9700000003', code), 401, 'unauthorized');
    const typed = code.replace(/\d/g, (digit) => `${'०१२३४५६७८९'[digit]} `);
    const answers = await Promise.all([1, 2, 3].map(() => verify('9700000002', typed)));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 401, 401]);
  });

  it('takes a code for five minutes', async () => {
    const codes = [await codeFor(server, '9700000004'), await codeFor(server, '9700000005')];
    server.clock.advance(5 * MINUTE_MS - 1);
    await ok(verify('9700000004', codes[0]));
    server.clock.advance(1);
    await refused(verify('9700000005', codes[1]), 401, 'unauthorized');
  });

  it('gives up a code after five wrong tries, even when they come at once', async () => {
    for (const [tries, status] of [
      [4, 200],
      [5, 401],
    ]) {
      const code = await codeFor(server, '9700000006');
      const wrongTry = () => refused(verify('9700000006', otherThan(code)), 401, 'unauthorized');
      await Promise.all(Array.from({ length: tries }, wrongTry));
      assert.equal((await verify('9700000006', code)).status, status);
    }
  });

  it('sends a number five codes an hour, however it is spelled', async () => {
    const request = (phone) => clientFor(server.url).post('/auth/sms/request', { phone });
    const spellings = ['9700000007', '09700000007', '+919700000007'];
    const answers = await Promise.all([...spellings, ...spellings].map(request));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [204, 204, 204, 204, 204, 429]);
    server.clock.advance(HOUR_MS);
    await ok(request('9700000007'));
    assert.equal((await refused(request('97000'), 400, 'invalid')).field, 'phone');
  });

  it('opens no account whose number was only typed, until that account links it', async () => {
    const dairy = await signUp(server.url, 'distributor');
    const newcomer = await signInBySms(server, dairy.phone);
    assert.deepEqual([newcomer.user, newcomer.listedByEmailAccount], [null, true]);
    await refused(newcomer.get('/me'), 404, 'no_profile');

    assert.equal((await ok(verifyPhone(server, dairy, dairy.phone))).phoneVerified, true);
    await refused(newcomer.get('/me'), 401, 'unauthorized');
    const linked = await signInBySms(server, dairy.phone);
    assert.deepEqual([linked.user.uid, linked.listedByEmailAccount], [dairy.uid, false]);
  });

  it('keeps the session after a wrong code from Profile, and counts the try', async () => {
    const shop = await signUp(server.url, 'retailer');
    const code = await codeFor(server, shop.phone);
    const submit = (typed) => shop.post('/me/phone', { phone: shop.phone, code: typed });
    for (let tries = 0; tries < 5; tries += 1) {
      assert.equal((await refused(submit(otherThan(code)), 400, 'invalid')).field, 'code');
    }
    await refused(submit(code), 400, 'invalid');
    assert.equal((await ok(shop.get('/me'))).phoneVerified, false);
  });

  it('refuses a number that another business signs in by, until that one verifies another', async () => {
    const [{ shop: owner }, other] = [await tradingPair(server.url), await signUp(server.url, 'retailer')];
    await ok(verifyPhone(server, owner, owner.phone));
    await refused(verifyPhone(server, other, owner.phone), 409, 'phone_taken');
    await ok(verifyPhone(server, owner, '9700000008'));
    await ok(verifyPhone(server, other, owner.phone));
    assert.equal((await signInBySms(server, owner.phone)).user.uid, other.uid);
  });
});

it('sends a signed code to the SMS relay, and says so when the relay fails', async (t) => {
  const relay = await startRelay();
  t.after(relay.stop);
  const server = await startTestServer({ settings: { SMS_RELAY_URL: relay.url, RELAY_SECRET } });
  t.after(server.stop);
  const visitor = clientFor(server.url);

  await ok(visitor.post('/auth/sms/request', { phone: '98200 12345' }));
  assert.deepEqual(Object.keys(relay.taken[0]), ['to', 'code', 'text']);
  await ok(visitor.post('/auth/sms/verify', { phone: relay.taken[0].to, code: relay.taken[0].code }));
  relay.answer = () => 500;
  await refused(visitor.post('/auth/sms/request', { phone: '98200 12345' }), 503, 'unavailable');
});

it('does not start with a relay and no secret', () => {
  for (const name of ['SMS_RELAY_URL', 'PUSH_RELAY_URL']) {
    assert.throws(() => readSettings({ [name]: 'http://127.0.0.1/' }), /RELAY_SECRET/);
  }
});

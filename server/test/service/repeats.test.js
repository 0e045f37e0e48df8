import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { freshKey, together, trade } from '../orders/support.js';
import { clientFor, ok, refused } from '../support/client.js';
import { TOMORROW } from '../support/clock.js';
import { PASSWORD, signUp } from '../support/people.js';
import { onBothDatabases } from '../support/server.js';
import { call, documentedRoutes, furnish } from './routes.js';

const GHEE = { name: 'Ghee', unit: 'kg', price: 60_000 };

// Their answers hold a token or need a secret, so each has a test of its own, or is harmless to do twice.
const SIGN_IN = /^POST \/(auth\/|me\/(phone|email))|^PUT \/me\/password|^DELETE \/(account|idempotency-keys)/;

onBothDatabases('A write that is sent twice under one key', (server) => {
  it('is honoured by every route', async () => {
    const routes = Object.keys(await documentedRoutes(server.url));
    const writes = routes.filter((route) => !route.startsWith('GET') && !SIGN_IN.test(route));
    const { dairy, shop, requestFor, everything } = await furnish(server.url);
    // A route that ignored its key would go through, or be refused for some other reason.
    const headers = freshKey();
    for (const person of [dairy, shop]) await ok(person.delete('/devices', undefined, headers));
    const before = await everything();
    for (const route of writes.filter((each) => each !== 'DELETE /devices')) {
      const request = { ...requestFor(route), headers };
      const answers = await Promise.all([dairy, shop].map((person) => call(server.url, person, request)));
      assert.ok(
        answers.some(({ body }) => body?.error?.code === 'key_reused'),
        `${route} must use its request's write`,
      );
    }
    assert.deepEqual(await everything(), before);
  });

  it('adds one item, and names it to a request that differs', async () => {
    const dairy = await signUp(server.url, 'distributor');
    const key = freshKey();
    const answers = await together(4, () => dairy.post('/items', GHEE, key));
    const [item, ...others] = (await ok(dairy.get('/items'))).data;
    assert.deepEqual(others, []);
    for (const { status, body } of answers) assert.deepEqual([status, body], [201, item]);
    const { id } = await refused(dairy.post('/items', { ...GHEE, price: 1 }, key), 422, 'key_reused');
    assert.equal(id, item.id);
  });

  it('answers a move as it did at first, and keeps nothing of a refusal', async () => {
    const { dairy, place } = await trade(server.url);
    const { id, version } = await place();
    const key = freshKey();
    await refused(dairy.patch(`/orders/${id}/status`, { status: 'delivered' }, key), 409, 'bad_transition');
    const confirm = () =>
      ok(dairy.post('/orders/status', { status: 'confirmed', orders: [{ id, version }] }, key));
    assert.deepEqual([await confirm(), await confirm()], Array(2).fill({ moved: [id], skipped: [] }));
  });

  it("keeps only an account's latest long answers, and still does not do the others again", async () => {
    const { dairy, place } = await trade(server.url);
    const { id, version } = await place();
    const unknown = Array.from({ length: 200 }, () => ({ id: randomUUID(), version }));
    const body = { status: 'confirmed', orders: [{ id, version }, ...unknown] };
    const keys = Array.from({ length: 22 }, freshKey);
    for (const key of keys) {
      server.clock.advance(1);
      await ok(dairy.post('/orders/status', body, key));
    }
    await refused(dairy.post('/orders/status', body, keys[0]), 422, 'key_reused');
    await ok(dairy.post('/orders/status', body, keys[1]));
  });

  it('forgets a warning that names a deleted distributor, and makes no second holiday', async () => {
    const { dairy, shop, place, move } = await trade(server.url, { dairy: { businessName: 'Fading Dairy' } });
    await ok(move(await place(), 'confirmed'));
    const [key, dates] = [freshKey(), { from: TOMORROW, to: TOMORROW }];
    assert.match((await ok(shop.post('/holidays', dates, key))).warnings[0], /Fading/);
    await ok(dairy.delete('/account'));
    const kept = await server.context.db.selectFrom('idempotencyKeys').selectAll().execute();
    assert.doesNotMatch(JSON.stringify(kept), /Fading/);
    await refused(shop.post('/holidays', dates, key), 422, 'key_reused');
  });

  it('changes a password once, and keeps nothing from which it could be guessed', async () => {
    const shop = await signUp(server.url, 'retailer');
    const change = (body, key) => shop.put('/me/password', body, key);
    const [key, body] = [freshKey(), { current: PASSWORD, password: 'another good one' }];
    await ok(change(body, key));
    await ok(change(body, key));
    await refused(change(body, freshKey()), 400, 'invalid');
    await ok(change({ current: body.password, password: PASSWORD }, freshKey()));
    const kept = await server.context.db
      .selectFrom('idempotencyKeys')
      .selectAll()
      .where('uid', '=', shop.uid)
      .execute();
    assert.equal(kept[0].fingerprint, kept[1].fingerprint);
  });

  it('sends one code, which then works under the key that spent it and no other', async () => {
    const anyone = clientFor(server.url);
    const phone = '+919876500001';
    const [asking, signingIn] = [freshKey(), freshKey()];
    await together(3, () => ok(anyone.post('/auth/sms/request', { phone }, asking)));
    const [{ code }, ...more] = server.context.sms.sent.filter(({ to }) => to === phone);
    assert.deepEqual(more, []);
    const verify = (key) => anyone.post('/auth/sms/verify', { phone, code }, key);
    await ok(verify(signingIn));
    assert.ok((await ok(verify(signingIn))).token);
    await refused(verify(freshKey()), 401, 'unauthorized');
    await refused(verify(), 401, 'unauthorized');
  });

  it('tells a deletion from a session that ended, and leaves no answer that names the account', async () => {
    const { dairy, shop, place } = await trade(server.url, { shop: { businessName: 'Vanishing Stores' } });
    await ok(dairy.patch(`/orders/${(await place()).id}/status`, { status: 'confirmed' }, freshKey()));
    const key = freshKey();
    await ok(shop.delete('/account', undefined, key));
    await ok(shop.delete('/account', undefined, key));
    await refused(shop.delete('/account', undefined, freshKey()), 401, 'unauthorized');
    const kept = await server.context.db.selectFrom('idempotencyKeys').selectAll().execute();
    assert.doesNotMatch(JSON.stringify(kept), /Vanishing/);

    await ok(dairy.post('/auth/logout'));
    await refused(dairy.delete('/account', undefined, key), 401, 'unauthorized');
  });
});

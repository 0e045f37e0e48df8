import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS } from '../../../rules/dates.js';
import { trade } from '../orders/support.js';
import { ok, refused } from '../support/client.js';
import { DIALECTS } from '../support/databases.js';
import { signUp } from '../support/people.js';
import { REACHING, TRUSTING } from '../support/push-service.js';
import { eventually } from '../support/pushes.js';
import { RELAY_SECRET, startRelay } from '../support/relay.js';
import { drained, never, rowsIn, serverWithBrowsers, tell } from './support.js';

const titlesOf = (pushes) => pushes.map(({ title }) => title);

const failingQueues = (server, count) =>
  eventually(async () => {
    const queues = await rowsIn(server, 'pushQueues');
    return queues.length === count && queues.every(({ failures }) => failures > 0) && queues;
  });

for (const dialect of DIALECTS) {
  describe(`Web Push (${dialect})`, () => {
    it('needs no setting, and sends each push signed and encrypted', async (t) => {
      const { server, addBrowser } = await serverWithBrowsers(t, { dialect });
      const { dairy, shop, place, move } = await trade(server.url);
      await drained(server);
      const [dairys, shops] = [await addBrowser(dairy), await addBrowser(shop)];
      const order = await place();
      await ok(move(order, 'rejected', { reason: 'गाडी बंद पडली' }));
      await drained(server);

      const target = { type: 'order', id: order.id };
      const [{ id, ...placed }] = dairys.taken;
      assert.match(id, /^[\da-f-]{36}$/);
      const body = 'Asha Stores ordered for Thu 7 Jan, morning: 10 L of Toned milk';
      assert.deepEqual(placed, { uid: dairy.uid, title: 'New order', body, quiet: true, target });
      assert.match(shops.taken[0].body, /rejected your order .*: गाडी बंद पडली$/);
      const handling = ({ tried }) =>
        tried.map(({ headers }) => [headers.topic, headers.urgency, headers.ttl]);
      assert.deepEqual(handling(dairys), [['routines', 'normal', '86400']]);
      assert.deepEqual(handling(shops), [[undefined, 'high', '86400']]);

      await tell(server, [shop], ['Long'], { body: '🥛'.repeat(2000) });
      await drained(server);
      assert.equal(shops.taken[1].body, '🥛'.repeat(500));
    });

    it('stops at sign-out and with notifications off, and follows a browser to its next account', async (t) => {
      const { server, addBrowser } = await serverWithBrowsers(t, { dialect });
      const [shop, muted, next] = await Promise.all([1, 2, 3].map(() => signUp(server.url, 'retailer')));
      const [signedOut, handedOn, mutedOne] = await Promise.all(
        [shop, shop, muted].map((each) => addBrowser(each)),
      );
      const browsers = [signedOut, handedOn, mutedOne];
      for (const browser of browsers) browser.answer = () => [503];
      await tell(server, [shop, muted], ['Waiting']);
      await failingQueues(server, 3);

      await ok(signedOut.session.post('/auth/logout'));
      await ok(
        muted.put('/me', { role: 'retailer', businessName: 'M', phone: muted.phone, notificationsOn: false }),
      );
      const { endpoint, keys } = JSON.parse(handedOn.token);
      await ok(next.put('/devices', { platform: 'web', token: JSON.stringify({ keys, endpoint }) }));
      for (const browser of browsers) browser.answer = () => [201];
      await tell(server, [shop, muted], ['Later']);
      await tell(server, [next], ['Welcome']);
      server.clock.advance(1000);
      await drained(server);
      assert.deepEqual(
        browsers.map(({ taken }) => titlesOf(taken)),
        [[], ['Welcome'], []],
      );
    });

    it('drops a browser that is gone and waits for one that is busy, and neither holds up the rest', async (t) => {
      const relay = await startRelay();
      t.after(relay.stop);
      const settings = { PUSH_RELAY_URL: relay.url, RELAY_SECRET };
      const { server, addBrowser } = await serverWithBrowsers(t, { dialect, settings });
      const shop = await signUp(server.url, 'retailer');
      await ok(shop.put('/devices', { platform: 'android', token: 'phone' }));
      const [gone, busy, healthy] = await Promise.all([1, 2, 3].map(() => addBrowser(shop)));
      gone.answer = () => [410];
      busy.answer = () => [429, { 'retry-after': '120' }];

      await tell(server, [shop], ['First', 'Second']);
      const [queue] = await failingQueues(server, 1);
      assert.equal(Date.parse(queue.dueAt) - server.clock.now(), 120_000);
      assert.deepEqual([gone.tried.length, (await rowsIn(server, 'devices')).length], [1, 3]);
      await tell(server, [shop], ['Routine 1', 'Routine 2'], { quiet: true });
      await eventually(() => relay.taken.length === 4);

      busy.answer = () => [201];
      server.clock.advance(120_000);
      await drained(server);
      for (const { taken } of [busy, healthy])
        assert.deepEqual(titlesOf(taken), ['First', 'Second', 'Routine 2']);
      assert.equal(busy.tried.length, 4);
      for (const { devices } of relay.taken)
        assert.deepEqual(devices, [{ platform: 'android', token: 'phone' }]);
    });
  });
}

describe('A push service', () => {
  it('that answers nothing is tried again for a day, while orders go on', async (t) => {
    const { server, addBrowser } = await serverWithBrowsers(t, {
      pushNetwork: { ...REACHING, timeoutMs: 100 },
    });
    const { dairy, place } = await trade(server.url);
    await drained(server);
    (await addBrowser(dairy)).answer = never;
    await place();
    await failingQueues(server, 1);
    await place({ slot: 'evening' });
    server.clock.advance(1000);
    await eventually(async () => (await rowsIn(server, 'pushQueues'))[0].failures === 2);

    server.clock.advance(DAY_MS);
    await drained(server);
    assert.equal((await rowsIn(server, 'devices')).length, 1);
  });

  it('cannot send the server elsewhere', async (t) => {
    const { server, service, webPushKey, warnings, addBrowser } = await serverWithBrowsers(t);
    const shop = await signUp(server.url, 'retailer');
    const [redirecting, elsewhere] = [await addBrowser(shop), service.subscribe(webPushKey)];
    redirecting.answer = () => [307, { location: elsewhere.endpoint }];
    await tell(server, [shop], ['Hello']);
    await drained(server);
    assert.deepEqual([redirecting.tried.length, service.connections], [1, 1]);
    assert.deepEqual(warnings, [`${new URL(redirecting.endpoint).host} answered 307`]);
  });

  it('at an address that is not public is never connected to', async (t) => {
    const { server, service, warnings, addBrowser } = await serverWithBrowsers(t, { pushNetwork: TRUSTING });
    const shop = await signUp(server.url, 'retailer');
    // Each of these is this test's own service.
    const hosts = ['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'];
    for (const host of hosts) await addBrowser(shop, { host });
    await tell(server, [shop], ['Hello']);
    await failingQueues(server, hosts.length);
    assert.equal(service.connections, 0);
    assert.match(warnings[0], /private IP address/);
  });

  it('is named by a whole subscription with an HTTPS address', async (t) => {
    const { server, service, webPushKey } = await serverWithBrowsers(t);
    const shop = await signUp(server.url, 'retailer');
    const { endpoint, keys } = JSON.parse(service.subscribe(webPushKey).token);
    const offCurve = Buffer.alloc(65, 4).toString('base64url');
    const broken = [
      null,
      'token',
      { endpoint },
      { endpoint: endpoint.replace('https', 'http'), keys },
      { endpoint: endpoint.replace('//', '//user:secret@'), keys },
      ...[offCurve, 'AA', '', 7].map((p256dh) => ({ endpoint, keys: { ...keys, p256dh } })),
      { endpoint, keys: { ...keys, auth: 'short' } },
    ];
    for (const subscription of broken) {
      await refused(
        shop.put('/devices', { platform: 'web', token: JSON.stringify(subscription) }),
        400,
        'invalid',
      );
    }
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import pino from 'pino';
import { DAY_MS } from '../../../rules/dates.js';
import { startServer } from '../../server.js';
import { readSettings } from '../../settings.js';
import { clientFor, ok, refused } from '../support/client.js';
import { TODAY, TOMORROW, createClock } from '../support/clock.js';
import { DIALECTS, createDatabase } from '../support/databases.js';
import { PASSWORD, signUp, tradingPair } from '../support/people.js';
import { eventually } from '../support/pushes.js';
import { RELAY_SECRET, startRelay } from '../support/relay.js';
import { drained, never, rowsIn, target, tell } from './support.js';

const numbers = (count) => Array.from({ length: count }, (_, index) => String(index));
const addDevice = (person, token = person.uid) => ok(person.put('/devices', { platform: 'android', token }));
const messagesTo = (messages, { uid }) => messages.filter((message) => message.uid === uid);
const titlesTo = (messages, person) => messagesTo(messages, person).map(({ title }) => title);

/** A relay, a database and a clock, and a way to start any number of servers on them. */
async function installation(t, dialect) {
  const [database, relay, clock] = [await createDatabase(dialect), await startRelay(), createClock()];
  const settings = readSettings({ PORT: 0, PUSH_RELAY_URL: relay.url, RELAY_SECRET, ...database.settings });
  const servers = [];
  t.after(async () => {
    for (const server of servers) await server.stop();
    relay.stop();
    await database.remove();
  });
  async function serve() {
    servers.push(await startServer({ settings, clock, log: pino({ level: 'error' }) }));
    return servers.at(-1);
  }
  return { relay, clock, serve };
}

async function shopsWithDevices({ url }, count) {
  const shops = [];
  while (shops.length < count) shops.push(await signUp(url, 'retailer'));
  for (const shop of shops) await addDevice(shop);
  return shops;
}

for (const dialect of DIALECTS) {
  describe(`The push relay (${dialect})`, () => {
    it('gets pushes only for signed-in devices of accounts with notifications on', async (t) => {
      const { relay, clock, serve } = await installation(t, dialect);
      const server = await serve();
      const [expired] = await shopsWithDevices(server, 1);
      clock.advance(91 * DAY_MS);
      const shops = await shopsWithDevices(server, 5);
      const [listening, signedOut, unregistered, muted, formerOwner] = shops;
      await ok(signedOut.post('/auth/logout'));
      await ok(unregistered.delete('/devices'));
      await ok(
        muted.put('/me', { role: 'retailer', businessName: 'M', phone: muted.phone, notificationsOn: false }),
      );
      await addDevice(listening, 'replaces the first token');
      const login = await ok(
        clientFor(server.url).post('/auth/login', { email: listening.email, password: PASSWORD }),
      );
      await addDevice(clientFor(server.url, login.token), formerOwner.uid);
      await refused(listening.put('/devices', { platform: 'ios', token: 'x'.repeat(2049) }), 400, 'invalid');

      await tell(server, [expired, ...shops], ['Hello']);
      await drained(server);
      assert.equal(relay.tried.length, 1);
      const [{ id, devices, ...message }] = relay.taken;
      assert.match(id, /^[\da-f-]{36}$/);
      assert.deepEqual(message, { uid: listening.uid, title: 'Hello', body: '', quiet: false, target });
      assert.deepEqual(
        new Set(devices),
        new Set(
          [formerOwner.uid, 'replaces the first token'].map((token) => ({ platform: 'android', token })),
        ),
      );
    });

    it('gets every push in order after a minute down and a restart, while orders go on', async (t) => {
      const { relay, clock, serve } = await installation(t, dialect);
      const first = await serve();
      const { dairy, shop, toned } = await tradingPair(first.url);
      await drained(first);
      await Promise.all([dairy, shop].map((person) => addDevice(person)));

      const trade = async (deliveryDate) => {
        const lines = [{ itemId: toned.id, quantity: 10 }];
        const { id } = await ok(
          shop.post('/orders', { distributorUid: dairy.uid, deliveryDate, slot: 'evening', lines }),
        );
        for (const status of ['confirmed', 'delivered'])
          await ok(dairy.patch(`/orders/${id}/status`, { status }));
        return id;
      };
      const orderIds = [];
      relay.answer = () => 503;
      for (let failures = 1; failures <= 6; failures += 1) {
        clock.advance(failures === 1 ? 0 : 1000 * 2 ** (failures - 2));
        orderIds.push(await trade(TOMORROW));
        await eventually(
          async () =>
            (await rowsIn(first, 'pushQueues')).filter((queue) => queue.failures === failures).length === 2,
        );
      }
      assert.equal(relay.tried.length, 12);

      relay.answer = never;
      clock.advance(30_000);
      await eventually(() => relay.tried.length === 14);
      orderIds.push(await trade(TODAY));
      await first.stop();

      relay.answer = () => 204;
      await drained(await serve());
      const ordersTo = (person) => messagesTo(relay.taken, person).map((message) => message.target.id);
      assert.deepEqual(ordersTo(dairy), orderIds);
      assert.deepEqual(
        ordersTo(shop),
        orderIds.flatMap((id) => [id, id]),
      );
      titlesTo(relay.taken, shop).forEach((title, index) =>
        assert.match(title, index % 2 ? /delivered/i : /confirmed/i),
      );
    });

    it("is not held up by one account's pushes, nor sent those of a phone that has since signed out", async (t) => {
      const { relay, clock, serve } = await installation(t, dialect);
      const server = await serve();
      const [stuck, failing, leaving, healthy] = await shopsWithDevices(server, 4);
      let release;
      const held = new Promise((resolve) => (release = resolve));
      relay.answer = ({ uid, title }) =>
        uid === stuck.uid ? held : uid === healthy.uid || title === '0' ? 204 : 500;
      await tell(server, [stuck, failing, leaving, healthy], numbers(3));
      await eventually(() => titlesTo(relay.taken, healthy).length === 3);
      await eventually(
        async () => (await rowsIn(server, 'pushQueues')).filter((queue) => queue.failures).length >= 2,
      );

      await ok(leaving.post('/auth/logout'));
      relay.answer = () => 204;
      release(204);
      clock.advance(1000);
      await drained(server);
      assert.deepEqual(titlesTo(relay.tried, failing), ['0', '1', '1', '2']);
      assert.deepEqual(titlesTo(relay.taken, stuck), numbers(3));
      assert.deepEqual(titlesTo(relay.taken, leaving), ['0']);
    });
  });
}

it('relays each push once and in order from several servers on one PostgreSQL', async (t) => {
  const { relay, serve } = await installation(t, 'postgres');
  const servers = [await serve(), await serve(), await serve()];
  const shops = await shopsWithDevices(servers[0], 4);
  const titles = numbers(120);
  for (const title of titles) await tell(servers[title % 3], shops, [title]);
  await drained(servers[0]);
  for (const shop of shops) assert.deepEqual(titlesTo(relay.tried, shop), titles);
});

import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import pg from 'pg';
import { dateAfter } from '../../../rules/dates.js';
import { serveInChild } from '../operations/support/command.js';
import { freshKey, together, trade } from '../orders/support.js';
import { clientFor, ok, refused } from '../support/client.js';
import { createDatabase } from '../support/databases.js';
import { signUp } from '../support/people.js';
import { eventually } from '../support/pushes.js';
import { RELAY_SECRET, startRelay } from '../support/relay.js';
import { follow } from '../support/streams.js';

describe('two "milk-orders serve" processes on one PostgreSQL', () => {
  let database, relay, servers;
  const serve = () =>
    serveInChild({ ...database.settings, PUSH_RELAY_URL: relay.url, SMS_RELAY_URL: relay.url, RELAY_SECRET });
  const through = (n, { token } = {}) => clientFor(servers[n % 2].url, token);

  before(async () => {
    [database, relay] = [await createDatabase('postgres'), await startRelay()];
    servers = await together(2, serve);
  });
  after(async () => {
    await Promise.all(servers.map(({ stop }) => stop()));
    relay.stop();
    await database.remove();
  });

  async function market() {
    const pair = await trade(servers[0].url);
    const { today } = await ok(pair.dairy.get(`/distributors/${pair.dairy.uid}/calendar`));
    return { ...pair, wishFor: (days) => pair.wish({ deliveryDate: dateAfter(today, 2 + days) }) };
  }

  test('share sign-in limits, codes and sign-outs', async () => {
    const shop = await signUp(servers[0].url, 'retailer');
    const guess = (n) => through(n).post('/auth/login', { email: shop.email, password: 'wrong' });
    assert.equal((await together(14, guess)).filter(({ status }) => status === 401).length, 10);

    const phone = '+919700000001';
    const asked = await together(7, (n) => through(n).post('/auth/sms/request', { phone: '9700000002' }));
    assert.equal(asked.filter(({ status }) => status === 204).length, 5);
    await ok(through(0).post('/auth/sms/request', { phone }));
    const { code } = relay.taken.find(({ to }) => to === phone);
    const uses = await together(2, (n) => through(n).post('/auth/sms/verify', { phone, code }));
    assert.deepEqual(uses.map(({ status }) => status).sort(), [200, 401]);

    const stream = await follow(servers[1].url, shop);
    await ok(shop.post('/auth/logout'));
    await stream.end();
    await refused(through(1, shop).get('/me'), 401, 'unauthorized');
  });

  test('relay every push in order, though both are killed with some unsent', async () => {
    const { dairy, shop, wishFor } = await market();
    await ok(dairy.put('/devices', { platform: 'android', token: 'the dairy phone' }));
    const ordersIn = (pushes) =>
      pushes.filter(({ target }) => target?.type === 'order').map(({ target }) => target.id);
    relay.answer = () => (ordersIn(relay.taken).length < 3 ? 204 : 503);
    const ids = [];
    for (let n = 0; n < 10; n += 1) ids.push((await ok(through(n, shop).post('/orders', wishFor(n)))).id);
    await eventually(() => ordersIn(relay.tried).includes(ids[3]));
    await Promise.all(servers.map(({ stop }) => stop('SIGKILL')));

    relay.answer = () => 204;
    servers = await together(2, serve);
    await eventually(() => ordersIn(relay.taken).includes(ids.at(-1)));
    assert.deepEqual([...new Set(ordersIn(relay.taken))], ids);
  });

  test('take the same orders in opposite turns, once each and without a deadlock', async () => {
    const { dairy, anotherShop, wishFor, orders } = await market();
    const shops = await together(12, () => anotherShop());
    for (let day = 0; day < 6; day += 1) {
      const sendings = shops.map((shop) => [shop, day % 2 ? freshKey() : {}]);
      const sendToBoth = () =>
        [sendings, sendings.toReversed()].flatMap((inTurn, n) =>
          inTurn.map(([shop, key]) => through(n, shop).post('/orders', wishFor(day), key)),
        );
      await Promise.all(sendToBoth());
      const all = await orders();
      assert.equal(all.length, shops.length * (day + 1));
      await Promise.all([
        ...sendToBoth(),
        ok(dairy.post('/orders/status', { status: 'confirmed', orders: all })),
      ]);
    }

    // With Repeat, an order locks the pair that a request for a connection locks too.
    await together(shops.length, async (n) => {
      for (let round = 0; round < 3; round += 1) {
        await Promise.all([
          through(0, shops[n]).post('/orders', { ...wishFor(6), repeat: { weekdays: [1] } }),
          refused(
            through(1, shops[n]).post('/connections', { distributorUid: dairy.uid }),
            409,
            'already_requested',
          ),
        ]);
      }
    });

    // PostgreSQL has counted a connection's deadlocks by the time it closes.
    await Promise.all(servers.map(({ stop }) => stop()));
    const client = new pg.Client(database.settings.DATABASE_URL);
    await client.connect();
    const { rows } = await client
      .query('select deadlocks::int from pg_stat_database where datname = current_database()')
      .finally(() => client.end());
    assert.deepEqual(rows, [{ deadlocks: 0 }]);
  });
});

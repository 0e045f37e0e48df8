import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../../rules/limits.js';
import { trade } from '../orders/support.js';
import { call, documentedRoutes, furnish } from '../service/routes.js';
import { rowsAt, shopTakingUpTheApp } from '../shops/support.js';
import { ok, refused } from '../support/client.js';
import { listShop, tradingPair } from '../support/people.js';
import { pushesTo } from '../support/pushes.js';
import { onBothDatabases } from '../support/server.js';
import { follow } from '../support/streams.js';

const put = (dairy, ...connections) => dairy.put('/rounds', { connections });
const placeOf = ({ round, stop }) => [round, stop];
const placeAt = async (dairy, { id }) => placeOf(await ok(dairy.get(`/connections/${id}`)));

onBothDatabases('rounds', (server) => {
  test('are set for many shops at once, and each part is cleared by null or kept when left out', async (t) => {
    const { dairy, connection } = await tradingPair(server.url);
    const listed = await listShop(dairy);
    const stream = await follow(server.url, dairy);
    t.after(stream.close);
    assert.deepEqual([connection, listed].map(placeOf), Array(2).fill([null, null]));

    const { status } = await put(
      dairy,
      { id: connection.id, round: ' कोथरूड van ', stop: 2 },
      { id: listed.id, round: 'कोथरूड van', stop: 1 },
    );
    assert.equal(status, 204);
    await stream.first('rounds');
    const both = [
      ['कोथरूड van', 2],
      ['कोथरूड van', 1],
    ];
    assert.deepEqual((await rowsAt(dairy, '/connections')).map(placeOf), both);
    assert.deepEqual((await rowsAt(dairy, '/rounds')).map(placeOf), both);

    await ok(put(dairy, { id: connection.id, round: 'Baner' }, { id: listed.id, stop: null }));
    assert.deepEqual(await placeAt(dairy, connection), ['Baner', 2]);
    assert.deepEqual(await placeAt(dairy, listed), ['कोथरूड van', null]);
    await ok(put(dairy, { id: listed.id, round: null, stop: null }));
    assert.equal((await rowsAt(dairy, '/rounds')).length, 1);
  });

  test('change for all the named shops or for none', async () => {
    const { dairy, connection } = await tradingPair(server.url);
    const others = await tradingPair(server.url);
    const own = { id: connection.id, round: 'Baner', stop: 1 };
    await refused(put(dairy, own, { ...own, id: others.connection.id }), 404, 'not_found');
    await refused(put(dairy, own, own), 400, 'invalid');
    for (const wrong of [
      { round: ' ' },
      { round: 'x'.repeat(LIMITS.round + 1) },
      { stop: -1 },
      { stop: 1.5 },
    ])
      await refused(put(dairy, { ...own, ...wrong }), 400, 'invalid');
    assert.deepEqual([await rowsAt(dairy, '/rounds'), await rowsAt(others.dairy, '/rounds')], [[], []]);
  });

  test('reach a shop in no reply, event or push', async (t) => {
    const { dairy, shop, requestFor } = await furnish(server.url);
    const [{ id }] = await rowsAt(shop, '/connections');
    const stream = await follow(server.url, shop);
    t.after(stream.close);
    await ok(put(dairy, { id, round: 'Slow payers', stop: 48_213 }));

    // Every route that it can call and go on, and then the end of the connection and a new request.
    const isPassed = (route) => /\/(auth|account|events|me\/password)|^PATCH \/connections/.test(route);
    const seen = [];
    for (const route of Object.keys(await documentedRoutes(server.url)).filter((each) => !isPassed(each))) {
      seen.push((await call(server.url, shop, requestFor(route))).body);
    }
    await ok(dairy.post('/reminders', { date: '2027-01-13' }));
    seen.push(await ok(shop.patch(`/connections/${id}`, { status: 'disconnected' })));
    seen.push(await ok(shop.post('/connections', { distributorUid: dairy.uid })));
    await ok(dairy.patch(`/connections/${id}`, { status: 'accepted' }));
    await stream.first('notice', ({ title }) => title === 'Request accepted');
    seen.push(stream.events, await pushesTo(server, shop));

    assert.match(JSON.stringify(seen), /Sahyadri Dairy/);
    assert.doesNotMatch(JSON.stringify(seen), /Slow payers|:48213|"(rounds?|stop|place)"/);
    assert.deepEqual(await placeAt(dairy, { id }), ['Slow payers', 48_213]);
  });

  test('pass from a listed shop to its account, which otherwise keeps its own', async () => {
    const first = await shopTakingUpTheApp(server.url);
    await ok(put(first.dairy, { id: first.listed.id, round: 'Baner', stop: 4 }));
    assert.deepEqual(placeOf(await ok(first.join())), ['Baner', 4]);
    assert.deepEqual(
      (await rowsAt(first.dairy, '/rounds')).map(({ retailerUid, stop }) => [retailerUid, stop]),
      [[first.account.uid, 4]],
    );

    const second = await shopTakingUpTheApp(server.url);
    await second.accept();
    await ok(put(second.dairy, { id: second.request.id, round: 'Aundh', stop: 2 }));
    assert.deepEqual(placeOf(await ok(second.join())), ['Aundh', 2]);
  });

  test('keep a disconnected shop for its confirmed orders, and go with the distributor', async () => {
    const { dairy, shop, connection } = await trade(server.url);
    await ok(put(dairy, { id: connection.id, round: 'Vanishing van', stop: 1 }));
    await ok(shop.patch(`/connections/${connection.id}`, { status: 'disconnected' }));
    assert.deepEqual(await rowsAt(dairy, '/rounds'), [
      { id: connection.id, retailerUid: shop.uid, status: 'disconnected', round: 'Vanishing van', stop: 1 },
    ]);
    await ok(dairy.delete('/account'));
    const rows = await server.context.db.selectFrom('connections').selectAll().execute();
    assert.doesNotMatch(JSON.stringify(rows), /Vanishing/);
  });
});

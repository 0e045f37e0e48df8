import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, dateAfter } from '../../../rules/dates.js';
import { freshKey, together } from '../orders/support.js';
import { withJobOnBothDatabases } from '../standing-orders/support/server.js';
import { ok, refused } from '../support/client.js';
import { TOMORROW } from '../support/clock.js';
import { IS_LONG_RUN } from '../support/length.js';
import { listShop, signUp } from '../support/people.js';
import { pushesTo } from '../support/pushes.js';
import { follow } from '../support/streams.js';
import { EVERY_DAY, rowsAt, shopTakingUpTheApp } from './support.js';

const DAILY = { repeat: { weekdays: EVERY_DAY } };
const RACES = IS_LONG_RUN ? 20 : 4;

const datesOf = (orders) => orders.map((order) => order.deliveryDate).sort();

withJobOnBothDatabases('joining a listed shop to its account', (server) => {
  test('is suggested by phone, to that distributor alone', async () => {
    const { dairy, account, listed } = await shopTakingUpTheApp(server.url);
    const rival = await signUp(server.url, 'distributor');
    await ok(account.post('/connections', { distributorUid: rival.uid }));
    const matchesFor = async (person) =>
      (await rowsAt(person, '/connections?status=pending')).map((request) => request.listedMatch);
    assert.deepEqual(await matchesFor(dairy), [
      { id: listed.id, businessName: 'Joshi Tea Stall', by: 'phone' },
    ]);
    assert.deepEqual(await matchesFor(rival), [null]);
    assert.deepEqual(await matchesFor(account), [undefined, undefined]);
  });

  test('is suggested by name when it has no phone, and Accept all leaves it', async () => {
    const dairy = await signUp(server.url, 'distributor');
    await listShop(dairy, { businessName: 'S. K. Traders', area: 'Baner' });
    const namesake = await listShop(dairy, { businessName: 'SK Traders', area: 'Warje' });
    const elsewhere = await listShop(dairy, { businessName: 'ताज़ा दूध', area: 'Kothrud' });
    await listShop(dairy, { businessName: 'Om Sweets', phone: '9700000009' });
    const ids = [];
    for (const [businessName, area] of [
      ['s.k. traders', 'warje'],
      ['ताजा दूध', 'Kothrud, Pune'],
      ['Om Sweets'],
    ]) {
      const shop = await signUp(server.url, 'retailer', { businessName, area });
      ids.push((await ok(shop.post('/connections', { distributorUid: dairy.uid }))).id);
      server.clock.advance(1000);
    }
    assert.deepEqual(
      (await rowsAt(dairy, '/connections?status=pending')).map(
        ({ listedMatch: match }) => match && [match.id, match.by],
      ),
      [[namesake.id, 'name'], [elsewhere.id, 'name'], null],
    );
    assert.deepEqual((await ok(dairy.post('/connections/accept', { ids }))).accepted, [ids[2]]);
  });

  test('passes on orders and standing orders with who placed them, tells both, and is safe to repeat', async (t) => {
    const { dairy, account, listed, request, placeForListed, join } = await shopTakingUpTheApp(server.url);
    const { standingOrderId } = await placeForListed(DAILY);
    await server.passDays(1);
    const streams = await Promise.all([account, dairy].map((person) => follow(server.url, person)));
    t.after(() => streams.forEach((stream) => stream.close()));

    const [joined, again] = await together(2, () => ok(join()));
    assert.deepEqual(
      [joined.id, joined.status, joined.listed, again],
      [request.id, 'accepted', false, joined],
    );
    await refused(dairy.get(`/connections/${listed.id}`), 404, 'not_found');
    const orders = await rowsAt(account, '/orders');
    assert.deepEqual(
      orders.map(({ retailerName, history }) => [retailerName, history[0].byUid]),
      Array(2).fill(['Joshi Tea', dairy.uid]),
    );
    for (const stream of streams) {
      assert.deepEqual((await stream.first('orders')).dates.sort(), datesOf(orders));
      await stream.first('standing-order', ({ id }) => id === standingOrderId);
      await stream.first('connection', ({ id }) => id === request.id);
    }
    assert.deepEqual(
      (await rowsAt(account, '/notices')).map(({ title }) => title),
      ['Your orders are in the app'],
    );

    await server.passDays(1);
    assert.equal((await rowsAt(account, '/orders')).length, 3);
    const path = `/standing-orders/${standingOrderId}`;
    await refused(dairy.patch(path, { paused: true }), 403, 'forbidden');
    await ok(account.patch(path, { paused: true }));
  });

  test('is refused whole by a clash with an open order, which it names', async () => {
    const world = await shopTakingUpTheApp(server.url);
    const { dairy, account, request, place, placeForListed, move, accept, join } = world;
    await accept();
    const own = await place({}, account);
    await ok(move(own, 'confirmed'));
    await ok(account.patch(`/connections/${request.id}`, { status: 'disconnected' }));
    await ok(account.post('/connections', { distributorUid: dairy.uid }));
    const kept = await placeForListed(DAILY);

    const { message, orderId, listedOrderId } = await refused(join(), 409, 'join_conflict');
    assert.match(message, /order for Thu 7 Jan, morning/);
    assert.deepEqual([orderId, listedOrderId], [own.id, kept.id]);
    assert.equal((await ok(dairy.get(`/connections/${request.id}`))).status, 'pending');
    assert.deepEqual(await rowsAt(account, '/standing-orders'), []);

    await ok(move(own, 'cancelled', { reason: 'Entered twice' }));
    await ok(join());
    assert.equal((await rowsAt(account, '/orders')).length, 2);
  });

  test('works after a plain Accept too, unless standing orders clash', async () => {
    const { account, place, placeForListed, accept, join } = await shopTakingUpTheApp(server.url);
    await accept();
    const kept = await placeForListed({ repeat: { weekdays: [1, 2] } });
    const own = await place({ deliveryDate: dateAfter(TOMORROW, 1), repeat: { weekdays: [2, 3] } }, account);

    const { message, standingOrderId, listedStandingOrderId } = await refused(join(), 409, 'join_conflict');
    assert.match(message, /standing order for the morning \(Tue/);
    assert.deepEqual([standingOrderId, listedStandingOrderId], [own.standingOrderId, kept.standingOrderId]);
    await ok(account.patch(`/standing-orders/${standingOrderId}`, { weekdays: [3] }));
    await ok(join());
    assert.equal((await rowsAt(account, '/standing-orders')).length, 2);
  });

  test('takes only a listed shop that is in the book, and only into an account', async () => {
    const { dairy, account, connection, listed, request, join } = await shopTakingUpTheApp(server.url);
    const [second, removed] = await together(2, () => listShop(dairy));
    await ok(dairy.patch(`/connections/${removed.id}`, { status: 'disconnected' }));
    const patch = (by, id, joins, status = 'accepted') => by.patch(`/connections/${id}`, { status, joins });
    await refused(patch(dairy, request.id, connection.id), 404, 'not_found');
    await refused(patch(dairy, request.id, removed.id), 404, 'not_found');
    await refused(patch(dairy, second.id, listed.id), 400, 'invalid');
    await refused(patch(dairy, request.id, listed.id, 'rejected'), 400, 'invalid');
    await refused(patch(account, request.id, listed.id), 400, 'invalid');

    const answers = await Promise.all([join(), patch(dairy, connection.id, listed.id)]);
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 404]);
  });

  test('an order that was waiting on the phone follows the shop, exactly once', async () => {
    const { dairy, account, listed, postFor, placeForListed, place, join } = await shopTakingUpTheApp(
      server.url,
    );
    const [unanswered, unsent] = [freshKey(), freshKey()];
    const arrived = await placeForListed({}, unanswered);
    await ok(join());

    assert.equal((await placeForListed({}, unanswered)).id, arrived.id);
    const late = await together(3, () => placeForListed({ slot: 'evening', ...DAILY }, unsent));
    assert.deepEqual(
      late.map(({ id, retailerUid }) => [id, retailerUid]),
      Array(3).fill([late[0].id, account.uid]),
    );
    assert.equal((await rowsAt(account, '/orders')).length, 2);
    assert.deepEqual(await rowsAt(account, '/standing-orders'), []);
    assert.deepEqual(
      (await rowsAt(dairy, '/notices')).map(({ title }) => title),
      ['No standing order was started'],
    );

    const later = { deliveryDate: dateAfter(TOMORROW, 1) };
    const own = await place(later, account);
    assert.equal((await refused(postFor(listed.retailerUid, later), 409, 'order_exists')).orderId, own.id);
  });

  test('loses and doubles nothing while the job runs and orders arrive', async () => {
    const worlds = await together(RACES, () => shopTakingUpTheApp(server.url));
    for (const { placeForListed } of worlds) await placeForListed(DAILY);
    server.clock.advance(DAY_MS);
    const [dayAfter, evening] = [dateAfter(TOMORROW, 1), { slot: 'evening' }];

    await Promise.all(
      worlds.flatMap(({ join, placeForListed }) => [
        ok(join()).then(server.runJob),
        placeForListed({ deliveryDate: dayAfter, ...evening }),
        server.context.db.selectFrom('users').select('uid').limit(1).execute().then(server.runJob),
      ]),
    );
    for (const { dairy, account } of worlds) {
      const orders = await rowsAt(dairy, '/orders');
      assert.deepEqual(datesOf(orders), [TOMORROW, dayAfter, dayAfter]);
      assert.deepEqual(await rowsAt(account, '/orders'), orders);
    }
    assert.deepEqual(server.errors, []);
  });

  test("Accept all leaves a request that has a listed shop's phone, and names each that it left", async () => {
    const { dairy, connection, request } = await shopTakingUpTheApp(server.url);
    const shops = await together(2, () => signUp(server.url, 'retailer'));
    const ask = async (shop) => (await ok(shop.post('/connections', { distributorUid: dairy.uid }))).id;
    const ids = await Promise.all(shops.map(ask));

    const all = [...ids, ids[0], request.id, connection.id, 'unknown'];
    assert.deepEqual(await ok(dairy.post('/connections/accept', { ids: all })), {
      accepted: ids,
      skipped: [
        { id: request.id, code: 'matches_listed' },
        { id: connection.id, code: 'bad_transition' },
        { id: 'unknown', code: 'not_found' },
      ],
    });
    for (const shop of shops) {
      assert.equal((await rowsAt(shop, '/connections'))[0].status, 'accepted');
      assert.deepEqual(
        (await pushesTo(server, shop)).map(({ title }) => title),
        ['Request accepted'],
      );
    }
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../../rules/limits.js';
import { freshKey, together, trade } from '../orders/support.js';
import { clientFor, ok, refused } from '../support/client.js';
import { TOMORROW } from '../support/clock.js';
import { listShop, signUp } from '../support/people.js';
import { pushesTo } from '../support/pushes.js';
import { onBothDatabases } from '../support/server.js';
import { EVERY_DAY, rowsAt } from './support.js';

const namesOf = (connections) => connections.map((connection) => connection.retailerName);
const numbered = (count, from = 0) =>
  Array.from({ length: count }, (_, index) => ({ businessName: `Stall ${from + index}` }));

onBothDatabases('listed shops', (server) => {
  test('one is added once, and is listed, searched and counted like any shop', async () => {
    const { dairy, connection } = await trade(server.url);
    const [key, body] = [freshKey(), { businessName: ' जोशी चहा ', phone: '०९८२०० १२३४५', area: '' }];
    const answers = await together(3, () => dairy.post('/shops', body, key));
    const listed = answers[0].body;
    for (const answer of answers) assert.deepEqual([answer.status, answer.body], [201, listed]);
    const { status, retailerName, retailerPhone, retailerArea } = listed;
    assert.deepEqual(
      [status, listed.listed, retailerName, retailerPhone, retailerArea, connection.listed],
      ['accepted', true, 'जोशी चहा', '+919820012345', null, false],
    );
    assert.deepEqual(await rowsAt(dairy, '/connections?listed=true'), [listed]);
    assert.deepEqual(await rowsAt(dairy, '/connections?listed=false'), [connection]);
    assert.deepEqual(await rowsAt(dairy, '/connections?search=9820012'), [listed]);
    assert.equal((await ok(dairy.get('/summary'))).connected, 2);

    for (const wrong of [{ businessName: ' ' }, { phone: '98200' }]) {
      const { field } = await refused(dairy.post('/shops', { ...body, ...wrong }), 400, 'invalid');
      assert.deepEqual([field], Object.keys(wrong));
    }
  });

  test('many go in together, without those already there, however often they are sent', async () => {
    const { dairy, shop } = await trade(server.url);
    const shops = [
      { businessName: 'Om Dairy', phone: '98200 11111' },
      { businessName: 'Asha', phone: shop.phone },
      { businessName: 'OM  DAIRY' },
      { businessName: 'Om Dairy', phone: '98200 22222', area: 'Aundh' },
    ];
    const answers = await together(3, () => ok(dairy.post('/shops/import', { shops })));
    const [first, ...others] = answers.sort((a, b) => b.added.length - a.added.length);
    assert.deepEqual(
      first.skipped,
      [1, 2].map((index) => ({ index, code: 'already_there' })),
    );
    assert.deepEqual(
      others.flatMap(({ added }) => added),
      [],
    );
    const listed = await rowsAt(dairy, '/connections?listed=true');
    assert.deepEqual(listed.map(({ id }) => id).sort(), first.added.toSorted());

    const withBadRow = { shops: [{ businessName: 'Good' }, { businessName: 'Bad', phone: '12' }] };
    const { message } = await refused(dairy.post('/shops/import', withBadRow), 400, 'invalid');
    assert.match(message, /^shops\.1\.phone/);
    assert.equal((await rowsAt(dairy, '/connections?listed=true')).length, 2);
  });

  test('their number has a limit, and a removed one makes room', async () => {
    const dairy = await signUp(server.url, 'distributor');
    const { listedShops, shopsAtOnce } = LIMITS;
    await refused(dairy.post('/shops/import', { shops: numbered(shopsAtOnce + 1) }), 400, 'invalid');
    let added;
    for (let from = 0; from < listedShops; from += shopsAtOnce)
      ({ added } = await ok(dairy.post('/shops/import', { shops: numbered(shopsAtOnce, from) })));
    await refused(dairy.post('/shops', { businessName: 'One more' }), 409, 'too_many_shops');
    await ok(dairy.patch(`/connections/${added[0]}`, { status: 'disconnected' }));
    const answers = await together(3, (index) => dairy.post('/shops', { businessName: `Last ${index}` }));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409]);
  });

  test('an edit changes what it names, on its orders too, and never an account', async () => {
    const { dairy, connection, postFor } = await trade(server.url);
    const { id, retailerUid } = await listShop(dairy, { phone: '9820012345', area: 'Baner' });
    const order = await ok(postFor(retailerUid));
    await ok(dairy.patch(`/shops/${id}`, { businessName: 'Aai Chaha' }));
    assert.deepEqual(namesOf(await rowsAt(dairy, '/connections')), ['Aai Chaha', 'Asha Stores']);
    const { retailerName, retailerPhone, retailerArea } = await ok(dairy.get(`/orders/${order.id}`));
    assert.deepEqual([retailerName, retailerPhone, retailerArea], ['Aai Chaha', '+919820012345', 'Baner']);
    const cleared = await ok(dairy.patch(`/shops/${id}`, { phone: null, area: '' }));
    assert.deepEqual([cleared.retailerPhone, cleared.retailerArea], [null, null]);
    await refused(dairy.patch(`/shops/${connection.id}`, { businessName: 'Mine now' }), 404, 'not_found');
  });

  test('its orders count in the totals, and nothing is ever sent to it', async () => {
    const { dairy, postFor, place, move } = await trade(server.url);
    const { retailerUid } = await listShop(dairy);
    await place();
    await ok(postFor(retailerUid));
    await ok(move(await ok(postFor(retailerUid, { slot: 'evening' })), 'rejected', { reason: 'No van' }));
    const { items } = await ok(dairy.get(`/dashboard?date=${TOMORROW}`));
    assert.equal(items[0].morning, 20);
    assert.equal((await rowsAt(dairy, `/orders?retailerUid=${retailerUid}`)).length, 2);
    assert.deepEqual(await pushesTo(server, { uid: retailerUid }), []);
    const notices = server.context.db.selectFrom('notices').selectAll().where('uid', '=', retailerUid);
    assert.deepEqual(await notices.execute(), []);
  });

  test('removal cancels what is pending, ends its standing orders and keeps its history', async () => {
    const { dairy, postFor, move } = await trade(server.url);
    const { id, retailerUid } = await listShop(dairy);
    await ok(move(await ok(postFor(retailerUid, { slot: 'evening' })), 'confirmed'));
    await ok(postFor(retailerUid, { repeat: { weekdays: EVERY_DAY } }));
    await ok(dairy.patch(`/connections/${id}`, { status: 'disconnected' }));
    assert.deepEqual(
      (await rowsAt(dairy, '/orders')).map((order) => [order.status, order.cancelReason, order.retailerName]),
      [
        ['cancelled', 'The shop was removed', 'Joshi Tea Stall'],
        ['confirmed', null, 'Joshi Tea Stall'],
      ],
    );
    assert.deepEqual(await rowsAt(dairy, '/standing-orders'), []);
    await refused(postFor(retailerUid), 403, 'not_connected');
    await refused(dairy.patch(`/shops/${id}`, { area: 'Baner' }), 404, 'not_found');
  });

  test('its phone opens, reveals and blocks no account', async () => {
    const { dairy, shop } = await trade(server.url);
    const stranger = await signUp(server.url, 'retailer', { area: 'Secret Lane' });
    const rival = await signUp(server.url, 'distributor');
    const phone = '+919820077777';
    const listings = [];
    for (const each of [phone, stranger.phone, rival.phone])
      listings.push(await listShop(dairy, { phone: each }));
    const [unknown, ...known] = listings.map(({ id, retailerUid, retailerPhone, ...rest }) => rest);
    assert.deepEqual(known, [unknown, unknown]);
    const imported = await ok(
      rival.post('/shops/import', { shops: [{ businessName: 'X', phone: shop.phone }] }),
    );
    assert.deepEqual(imported.skipped, []);
    assert.deepEqual(await rowsAt(stranger, '/connections'), []);

    await refused(shop.get(`/lookup?key=${encodeURIComponent(phone)}`), 404, 'not_found');
    await refused(shop.get(`/distributors/${listings[0].retailerUid}`), 404, 'not_found');
    assert.equal((await ok(shop.get(`/lookup?key=${encodeURIComponent(rival.phone)}`))).uid, rival.uid);

    const anyone = clientFor(server.url);
    await ok(anyone.post('/auth/sms/request', { phone }));
    const { code } = server.context.sms.sent.findLast(({ to }) => to === phone);
    const { token, user, listedByEmailAccount } = await ok(anyone.post('/auth/sms/verify', { phone, code }));
    assert.deepEqual([user, listedByEmailAccount], [null, false]);
    const profile = { role: 'distributor', businessName: 'New Dairy', phone };
    assert.equal((await ok(clientFor(server.url, token).put('/me', profile))).foundByPhone, true);
  });

  test('another distributor cannot see, order for, adjust, edit, remove or join it', async () => {
    const { dairy, postFor } = await trade(server.url);
    const rival = await trade(server.url);
    const listed = await listShop(dairy);
    const { id, retailerUid } = listed;
    const order = await ok(postFor(retailerUid, { repeat: { weekdays: EVERY_DAY } }));

    await refused(rival.postFor(retailerUid), 403, 'not_connected');
    await refused(rival.postFor(retailerUid, { repeat: { weekdays: [1] } }), 403, 'not_connected');
    assert.deepEqual((await ok(rival.adjust(order, []))).skipped, [{ id: order.id, code: 'not_found' }]);
    for (const call of [
      rival.dairy.get(`/connections/${id}`),
      rival.dairy.get(`/standing-orders/${order.standingOrderId}`),
      rival.dairy.patch(`/shops/${id}`, { area: 'Mine' }),
      rival.dairy.patch(`/connections/${id}`, { status: 'disconnected' }),
      rival.dairy.patch(`/connections/${rival.connection.id}`, { status: 'accepted', joins: id }),
    ])
      await refused(call, 404, 'not_found');
    assert.deepEqual(await rowsAt(rival.dairy, `/orders?retailerUid=${retailerUid}`), []);
    assert.deepEqual(await rowsAt(dairy, '/connections?listed=true'), [listed]);
  });

  test("nothing of it is left once the distributor's account goes", async () => {
    const { dairy, shop, place, postFor } = await trade(server.url);
    const other = await listShop(await signUp(server.url, 'distributor'));
    const [kept, removed] = await together(2, () => listShop(dairy, { businessName: 'Vanishing Stall' }));
    for (const { retailerUid } of [kept, removed])
      await ok(postFor(retailerUid, { repeat: { weekdays: EVERY_DAY } }, freshKey()));
    await ok(dairy.patch(`/shops/${kept.id}`, { businessName: 'Vanishing Tea' }, freshKey()));
    await ok(dairy.patch(`/connections/${removed.id}`, { status: 'disconnected' }));
    await place();
    await ok(dairy.delete('/account'));

    const { db } = server.context;
    const tables = await db.introspection.getTables();
    const stored = JSON.stringify(
      await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute())),
    );
    for (const trace of ['anishing', kept.retailerUid, removed.retailerUid])
      assert.ok(!stored.includes(trace), trace);
    assert.ok(stored.includes(other.retailerUid));
    assert.equal((await rowsAt(shop, '/orders')).length, 1);
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runStandingOrders } from '../../standing-orders/job.js';
import { ok, refused } from '../support/client.js';
import { START, TOMORROW } from '../support/clock.js';
import { signUp, tradingPair } from '../support/people.js';
import { pushesTo } from '../support/pushes.js';
import { onBothDatabases } from '../support/server.js';
import { line, several, together, trade } from './support.js';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

onBothDatabases('placing an order', (server) => {
  test('it is priced by the server, read alike by both parties, and pushed quietly', async () => {
    const { dairy, shop, toned, curd, fullCream, place } = await trade(server.url, {
      shop: { area: 'Kothrud' },
    });
    const lines = [{ ...line(toned, 10), unitPrice: 1 }, line(fullCream, 0), line(curd, 2, 'ml-pack')];
    const order = await place({ lines, note: '  By the "shutter" \\ 🥛  ', status: 'delivered', total: 1 });

    assert.deepEqual(order, {
      ...{
        id: order.id,
        retailerUid: shop.uid,
        distributorUid: dairy.uid,
        deliveryDate: TOMORROW,
        slot: 'morning',
      },
      lines: [
        { itemId: toned.id, name: 'Toned milk', unit: 'L', unitPrice: 5600, quantity: 10 },
        { itemId: curd.id, name: 'Curd 400 g', unit: 'ml-pack', unitPrice: 3500, quantity: 2 },
      ],
      ...{ total: 63000, currency: 'INR', note: 'By the "shutter" \\ 🥛', status: 'pending', version: 1 },
      ...{
        rejectReason: null,
        cancelReason: null,
        standingOrderId: null,
        createdAt: START,
        updatedAt: START,
      },
      history: [{ status: 'pending', at: START, byUid: shop.uid }],
      orderedLines: null,
      changes: [],
      endCause: null,
      ...{ retailerName: 'Asha Stores', retailerArea: 'Kothrud', retailerPhone: shop.phone },
      ...{ distributorName: 'Sahyadri Dairy', distributorPhone: dairy.phone },
    });
    for (const party of [shop, dairy]) {
      assert.deepEqual(await ok(party.get(`/orders/${order.id}`)), order);
      assert.deepEqual(await ok(party.get('/orders')), { data: [order], next: null });
    }
    assert.deepEqual((await pushesTo(server, dairy)).at(-1), {
      uid: dairy.uid,
      title: 'New order',
      body: 'Asha Stores ordered for Thu 7 Jan, morning: 10 L of Toned milk, 2 packs of Curd 400 g',
      quiet: true,
      target: { type: 'order', id: order.id },
    });
  });

  test('the largest order keeps its exact total', async () => {
    const { dairy, place, orders } = await trade(server.url);
    const items = await several(200, (n) =>
      ok(dairy.post('/items', { name: `Item ${n}`, unit: 'kg', price: 100_000_000 })),
    );
    await place({ lines: items.map((item) => line(item, 999)) });
    assert.equal((await orders())[0].total, 19_980_000_000_000);
  });

  test('lines that make no order are refused, and nothing is kept', async () => {
    const { toned, post, orders } = await trade(server.url);
    const tooMany = Array.from({ length: 201 }, (_, n) => line({ id: `item${n}` }, 1));
    const quantities = [0, -1, 1000, 1.5, '10', null].map((quantity) => [line(toned, quantity)]);
    for (const lines of [
      [],
      [line(toned, 1), line(toned, 2)],
      [line(toned, 1, 'gallon')],
      tooMany,
      ...quantities,
    ]) {
      assert.equal((await refused(post({ lines }), 400, 'invalid')).field, 'lines');
    }
    assert.equal((await refused(post({ note: 'é'.repeat(501) }), 400, 'invalid')).field, 'note');
    assert.equal((await refused(post({ deliveryDate: '2027-02-30' }), 400, 'invalid')).field, 'deliveryDate');
    assert.deepEqual(await orders(), []);
  });

  test("inactive, unknown, re-measured and another dairy's items are named as unavailable", async () => {
    const { dairy, toned, curd, fullCream, post } = await trade(server.url);
    const { toned: foreign } = await tradingPair(server.url);
    await ok(dairy.patch(`/items/${curd.id}`, { active: false }));
    await ok(dairy.patch(`/items/${fullCream.id}`, { unit: 'crate' }));

    const lines = [
      line(toned, 1),
      line(curd, 1),
      line(fullCream, 12, 'L'),
      line(foreign, 1),
      line({ id: 'gone' }, 1),
    ];
    const { itemIds } = await refused(post({ lines }), 422, 'item_unavailable');
    assert.deepEqual(itemIds, [curd.id, fullCream.id, foreign.id, 'gone']);
    assert.equal((await ok(dairy.get(`/items/${toned.id}`))).everOrdered, false);
    await ok(post({ lines: [line(toned, 1), line(curd, 0)] }));
  });

  test('only an accepted connection can order', async () => {
    const { dairy, connection, wish, post } = await trade(server.url);
    const asking = await signUp(server.url, 'retailer');
    await refused(asking.post('/orders', wish()), 403, 'not_connected');
    await ok(asking.post('/connections', { distributorUid: dairy.uid }));
    await refused(asking.post('/orders', wish()), 403, 'not_connected');
    await ok(dairy.patch(`/connections/${connection.id}`, { status: 'disconnected' }));
    await refused(post(), 403, 'not_connected');
  });

  test('a slot holds one open order, and is free again once that is final', async () => {
    const { post, place, move } = await trade(server.url);
    const first = await place();
    assert.equal((await refused(post(), 409, 'order_exists')).orderId, first.id);
    await place({ slot: 'evening' });
    await ok(move(first, 'confirmed'));
    await refused(post(), 409, 'order_exists');
    await ok(move(first, 'cancelled'));
    await place();
  });

  test('50 submissions at once for one slot make one order', async () => {
    const { post, orders } = await trade(server.url);
    const answers = await together(50, () => post());
    const [order, ...others] = await orders();
    assert.deepEqual(others, []);
    assert.equal(answers.filter(({ status }) => status === 201).length, 1);
    assert.deepEqual(new Set(answers.map(({ body }) => body.id ?? body.error.orderId)), new Set([order.id]));
  });

  test('shops that order at the same moment each get their own answer', async () => {
    const { toned, wish, anotherShop, orders } = await trade(server.url);
    const shops = await together(9, () => anotherShop());
    const faults = [{}, { deliveryDate: '2020-01-01' }, { distributorUid: 'half a pair \ud800' }];
    const answers = await together(9, (n) =>
      shops[n].post('/orders', wish({ lines: [line(toned, n + 1)], ...faults[n % 3] })),
    );
    assert.deepEqual(
      answers.map(({ status }) => status),
      [201, 422, 403, 201, 422, 403, 201, 422, 403],
    );
    for (const n of [0, 3, 6]) {
      const { retailerUid, retailerName, total } = answers[n].body;
      assert.deepEqual(
        [retailerUid, retailerName, total],
        [shops[n].uid, shops[n].businessName, 5600 * (n + 1)],
      );
    }
    assert.equal((await orders()).length, 3);
  });

  test('with Repeat, the order and its standing order are both made, or neither', async () => {
    const { shop, post, place, orders } = await trade(server.url);
    const standingIds = async () => (await ok(shop.get('/standing-orders'))).data.map(({ id }) => id);
    await place();
    await refused(post({ repeat: { weekdays: [1] } }), 409, 'order_exists');
    assert.deepEqual(await standingIds(), []);

    const { standingOrderId } = await place({ slot: 'evening', repeat: { weekdays: [1, 3] } });
    const clashing = post({ slot: 'evening', deliveryDate: '2027-01-09', repeat: { weekdays: [3] } });
    assert.equal((await refused(clashing, 409, 'standing_order_exists')).standingOrderId, standingOrderId);
    assert.deepEqual(await standingIds(), [standingOrderId]);
    assert.equal((await orders()).length, 2);
  });

  test("Repeat's own lines may be unavailable, but only those of this distributor are kept", async () => {
    const { dairy, shop, toned, curd, post, place } = await trade(server.url);
    const anothers = line((await tradingPair(server.url)).toned, 1);
    await ok(dairy.patch(`/items/${curd.id}`, { active: false }));
    for (const lines of [[anothers], [line(toned, 1), line(toned, 2)]]) {
      await refused(post({ repeat: { weekdays: [1], lines } }), 400, 'invalid');
    }
    const order = await place({
      repeat: { weekdays: [1], lines: [line(toned, 3), line(curd, 2), anothers] },
    });
    const { lines } = await ok(shop.get(`/standing-orders/${order.standingOrderId}`));
    assert.deepEqual(
      lines.map(({ quantity, unit }) => `${quantity} ${unit}`),
      ['3 L', '2 ml-pack'],
    );
  });

  test('an order meant to replace a repetition does so only while that is pending', async () => {
    const { dairy, shop, toned, curd, post, place, move, orders } = await trade(server.url);
    const standing = {
      distributorUid: dairy.uid,
      weekdays: EVERY_DAY,
      slot: 'morning',
      lines: [line(toned, 5)],
    };
    await ok(shop.post('/standing-orders', standing));
    await runStandingOrders(server.context);
    const [repetition] = await orders();
    await refused(post(), 409, 'order_exists');

    const replaced = await place({ replacesRepetition: true, lines: [line(curd, 3)] });
    assert.deepEqual([replaced.id, replaced.version, replaced.total], [repetition.id, 2, 10500]);
    assert.deepEqual(await orders(), [replaced]);

    await ok(move(replaced, 'confirmed'));
    await refused(post({ replacesRepetition: true }), 409, 'order_exists');
    await ok(move(replaced, 'delivered'));
    const late = await refused(post({ replacesRepetition: true }), 409, 'order_exists');
    assert.deepEqual([late.orderId, (await orders()).length], [repetition.id, 1]);
    assert.match(late.message, /already been delivered/);

    await place({ slot: 'evening', replacesRepetition: true });
    await refused(post({ slot: 'evening', replacesRepetition: true }), 409, 'order_exists');
  });

  test('with `seenDelivered`, a second order follows only the deliveries that it names', async () => {
    const { shop, post, place, move, orders } = await trade(server.url);
    const first = await place({ seenDelivered: [] });
    assert.equal((await refused(post({ seenDelivered: [] }), 409, 'order_exists')).orderId, first.id);
    for (const status of ['confirmed', 'delivered']) await ok(move(first, status));

    for (const repeat of [null, { weekdays: EVERY_DAY }]) {
      const late = await refused(post({ seenDelivered: [], repeat }), 409, 'order_exists');
      assert.equal(late.orderId, first.id);
      assert.match(late.message, /already been delivered/);
    }
    assert.deepEqual((await ok(shop.get('/standing-orders'))).data, []);
    await place({ seenDelivered: [], slot: 'evening' });

    const second = await place({ seenDelivered: [first.id] });
    for (const status of ['confirmed', 'delivered']) await ok(move(second, status));
    await refused(post({ seenDelivered: [first.id] }), 409, 'order_exists');
    await place();
    assert.equal((await orders()).length, 4);
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, dateAfter } from '../../../rules/dates.js';
import { ok, refused } from '../support/client.js';
import { START, TODAY, TOMORROW } from '../support/clock.js';
import { signUp } from '../support/people.js';
import { onBothDatabases } from '../support/server.js';
import { line, together, trade } from './support.js';

const idsOf = (orders) => orders.map(({ id }) => id);

onBothDatabases('lists of orders', (server) => {
  test('the latest date comes first, and each filter narrows the list', async () => {
    const { dairy, shop, place, move, anotherShop } = await trade(server.url);
    const other = await anotherShop();
    const late = await place({ deliveryDate: '2027-01-09' });
    const early = await place({ deliveryDate: TODAY, slot: 'evening' });
    const others = await place({}, other);
    await ok(move(others, 'confirmed'));

    for (const [person, query, expected] of [
      [dairy, '', [late, others, early]],
      [shop, '', [late, early]],
      [dairy, `date=${TOMORROW}`, [others]],
      [dairy, 'slot=morning', [late, others]],
      [dairy, 'status=pending', [late, early]],
      [dairy, `from=${TOMORROW}&to=2027-01-09`, [late, others]],
      [dairy, `retailerUid=${shop.uid}&to=${TOMORROW}`, [early]],
      [shop, `distributorUid=${dairy.uid}`, [late, early]],
      [shop, `retailerUid=${other.uid}`, []],
    ]) {
      assert.deepEqual(idsOf((await ok(person.get(`/orders?${query}`))).data), idsOf(expected), query);
    }
  });

  test('pages neither repeat nor drop orders while others are placed and moved', async () => {
    const { dairy, place, move, anotherShop } = await trade(server.url);
    const [busy, ...quiet] = await together(3, () => anotherShop());
    const onDay = (n) => ({ deliveryDate: dateAfter(TOMORROW, n % 10) });
    const before = await together(20, (n) => place(onDay(n), quiet[Math.floor(n / 10)]));

    const seen = [];
    let page = { next: '' };
    for (let n = 0; page.next !== null; n += 1) {
      page = await ok(dairy.get(`/orders?limit=4${page.next && `&cursor=${page.next}`}`));
      seen.push(...idsOf(page.data));
      await place(onDay(7 * n), busy);
      await ok(move(before[n], 'confirmed'));
    }
    assert.equal(new Set(seen).size, seen.length);
    assert.deepEqual(
      idsOf(before).filter((id) => !seen.includes(id)),
      [],
    );
  });

  test('a cursor that the server did not make is refused', async () => {
    const { dairy } = await trade(server.url);
    const forged = ['["a"]', '[1,2]', '["a","\\u0000"]', '{}'].map((text) =>
      Buffer.from(text).toString('base64url'),
    );
    for (const cursor of ['nonsense', ...forged]) {
      assert.equal((await refused(dairy.get(`/orders?cursor=${cursor}`), 400, 'invalid')).field, 'cursor');
    }
  });

  test('once the two have parted, only an order that is still to be delivered shows their phones', async (t) => {
    const { dairy, shop, connection, place, move, orders } = await trade(server.url);
    const [rejected, confirmed] = [await place(), await place({ slot: 'evening' })];
    await ok(move(rejected, 'rejected', { reason: 'No van' }));
    await ok(move(confirmed, 'confirmed'));
    const [both, neither] = [
      [shop.phone, dairy.phone],
      [null, null],
    ];
    const phonesIn = (order) => [order.retailerPhone, order.distributorPhone];
    async function phonesShown() {
      const listed = await orders();
      for (const order of listed) assert.deepEqual(await ok(shop.get(`/orders/${order.id}`)), order);
      return listed.map(phonesIn);
    }
    assert.deepEqual(await phonesShown(), [both, both]);

    await ok(shop.patch(`/connections/${connection.id}`, { status: 'disconnected' }));
    assert.deepEqual(await phonesShown(), [both, neither]);
    await ok(shop.post('/connections', { distributorUid: dairy.uid }));
    assert.deepEqual(await phonesShown(), [both, neither]);
    await ok(dairy.patch(`/connections/${connection.id}`, { status: 'rejected' }));
    assert.deepEqual(await phonesShown(), [both, neither]);
    t.after(() => server.clock.set(START));
    server.clock.advance(3 * DAY_MS);
    assert.deepEqual(await phonesShown(), [neither, neither]);
    assert.deepEqual(phonesIn((await ok(dairy.get(`/connections/${connection.id}`))).lastOrder), neither);
    assert.deepEqual(phonesIn(await ok(move(confirmed, 'delivered'))), neither);
  });

  test('an order shows the names of today, and "Deleted account" for a party that has gone', async () => {
    const { dairy, shop, place, orders } = await trade(server.url, { shop: { area: 'Kothrud' } });
    await place();
    await ok(shop.put('/me', { role: 'retailer', businessName: 'आशा "स्टोर्स"', phone: shop.phone }));
    assert.equal((await orders())[0].retailerName, 'आशा "स्टोर्स"');

    await ok(shop.delete('/account'));
    const [order] = await orders();
    assert.deepEqual(
      [order.retailerName, order.retailerArea, order.retailerPhone],
      ['Deleted account', null, null],
    );
    assert.deepEqual(await ok(dairy.get(`/orders/${order.id}`)), order);
  });
});

onBothDatabases('the dashboard', (server) => {
  test('adds up a renamed item in one row, under the name last ordered', async () => {
    const { dairy, toned, place } = await trade(server.url);
    await place();
    await ok(dairy.patch(`/items/${toned.id}`, { name: 'A2 milk' }));
    server.clock.advance(1000);
    await place({ slot: 'evening' });
    const { items } = await ok(dairy.get(`/dashboard?date=${TOMORROW}`));
    assert.deepEqual(
      items.map(({ name, quantity }) => [name, quantity]),
      [['A2 milk', 20]],
    );
  });

  test("a new distributor sees zeros, for their own zone's today", async () => {
    const dairy = await signUp(server.url, 'distributor', { timeZone: 'America/New_York' });
    const { week, ...counters } = await ok(dairy.get('/dashboard'));
    assert.deepEqual(counters, {
      ...{ date: '2027-01-05', total: 0, pending: 0, confirmed: 0, delivered: 0, rejected: 0, cancelled: 0 },
      ...{
        amount: 0,
        items: [],
        expected: [],
        likely: [],
        likelyShops: { total: 0, morning: 0, evening: 0 },
      },
    });
    assert.deepEqual([week.length, week[0]], [7, { date: '2026-12-30', delivered: 0 }]);
    assert.deepEqual(await ok(dairy.get('/summary')), { requests: 0, connected: 0, openDays: [] });
  });

  test('totals leave out rejected and cancelled orders, and keep units apart', async () => {
    const { dairy, shop, toned, curd, place, move, anotherShop } = await trade(server.url);
    const through = async (order, ...statuses) => {
      for (const status of statuses) await ok(move(order, status, { reason: 'None left' }));
    };
    await through(await place({ deliveryDate: TODAY, slot: 'evening' }), 'confirmed', 'delivered');
    await through(await place(), 'rejected');
    await ok(move(await place(), 'cancelled', { by: shop }));
    await through(await place({ lines: [line(toned, 4), line(curd, 1)] }), 'confirmed', 'delivered');
    await through(await place({ slot: 'evening' }), 'confirmed');
    await ok(dairy.patch(`/items/${toned.id}`, { unit: 'crate' }));
    await place({ lines: [line(toned, 2)] }, await anotherShop());
    await ok((await signUp(server.url, 'retailer')).post('/connections', { distributorUid: dairy.uid }));

    const { items, week, expected, likely, likelyShops, date, ...counters } = await ok(
      dairy.get(`/dashboard?date=${TOMORROW}`),
    );
    assert.deepEqual(counters, {
      total: 3,
      amount: 16 * 5600 + 3500,
      pending: 1,
      confirmed: 1,
      delivered: 1,
      rejected: 1,
      cancelled: 1,
    });
    assert.deepEqual(items, [
      { itemId: curd.id, name: 'Curd 400 g', unit: 'ml-pack', quantity: 1, morning: 1, evening: 0 },
      { itemId: toned.id, name: 'Toned milk', unit: 'L', quantity: 14, morning: 4, evening: 10 },
      { itemId: toned.id, name: 'Toned milk', unit: 'crate', quantity: 2, morning: 2, evening: 0 },
    ]);
    assert.deepEqual(
      week.map(({ delivered }) => delivered),
      [0, 0, 0, 0, 0, 1, 1],
    );
    assert.deepEqual(await ok(dairy.get('/summary')), {
      requests: 1,
      connected: 2,
      openDays: [
        { date: TOMORROW, slot: 'morning', pending: 1, confirmed: 0 },
        { date: TOMORROW, slot: 'evening', pending: 0, confirmed: 1 },
      ],
    });
  });
});

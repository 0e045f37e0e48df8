import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS, dateAfter, weekdayOf } from '../../../rules/dates.js';
import { DEFAULT_HOURS } from '../../../rules/slots.js';
import { SHOPS_PER_READ } from '../../orders/usual.js';
import { line, several, trade } from '../orders/support.js';
import { withJobOnBothDatabases } from '../standing-orders/support/server.js';
import { ok } from '../support/client.js';
import { TOMORROW } from '../support/clock.js';
import { listShop } from '../support/people.js';

const DATE = dateAfter(TOMORROW, 1);

const dashboardOf = (dairy, date = DATE) => ok(dairy.get(`/dashboard?date=${date}`));

const bySlot = (rows) => rows.map(({ name, morning, evening }) => [name, morning, evening]);

const likelyFor = async (dairy, date) => bySlot((await dashboardOf(dairy, date)).likely);

withJobOnBothDatabases('likely quantities', (server) => {
  test('are the usual orders of shops that nothing else speaks for', async () => {
    const { dairy, toned, curd, place, move, anotherShop, postFor } = await trade(server.url);
    const stand = (shop, weekday) =>
      ok(
        shop.post('/standing-orders', {
          distributorUid: dairy.uid,
          weekdays: [weekday],
          slot: 'morning',
          lines: [line(curd, 3)],
        }),
      );
    const change = (shop, { id }, changes) => ok(shop.patch(`/standing-orders/${id}`, changes));
    const [friday, monday] = [weekdayOf(DATE), 1];
    // Each shop usually takes its own power of two, so a sum says which are in it.
    const doings = [
      () => {},
      (shop) => stand(shop, monday),
      (shop) => place({ deliveryDate: DATE, lines: [line(curd, 5)] }, shop),
      async (shop) => ok(move(await place({ deliveryDate: DATE }, shop), 'cancelled', { by: shop })),
      (shop) => ok(shop.post('/holidays', { from: DATE, to: DATE })),
      (shop) => stand(shop, friday),
      async (shop) => change(shop, await stand(shop, friday), { day: { date: DATE, skip: true } }),
      async (shop) => change(shop, await stand(shop, monday), { paused: true }),
    ];
    for (const [power, doing] of doings.entries()) {
      const shop = await anotherShop();
      await place({ lines: [line(toned, 2 ** power)] }, shop);
      await doing(shop);
    }
    await ok(postFor((await listShop(dairy)).retailerUid, { slot: 'evening', lines: [line(toned, 7)] }));

    const { items, expected, likely, likelyShops, amount } = await dashboardOf(dairy);
    assert.deepEqual(bySlot(items), [['Curd 400 g', 5, 0]]);
    assert.deepEqual(bySlot(expected), [['Curd 400 g', 3, 0]]);
    assert.deepEqual(bySlot(likely), [['Toned milk', 1 + 2, 7]]);
    assert.deepEqual(likelyShops, { total: 3, morning: 2, evening: 1 });
    assert.equal(amount, 5 * 3500);
  });

  test('hold only items on sale, in slots that can still be ordered, from shops that still trade', async () => {
    const { dairy, toned, curd, fullCream, place, postFor } = await trade(server.url);
    await place({ lines: [line(toned, 10), line(curd, 4), line(fullCream, 2)] });
    await ok(postFor((await listShop(dairy)).retailerUid, { lines: [line(toned, 1)] }));
    await ok(dairy.patch(`/items/${curd.id}`, { active: false }));
    await ok(dairy.patch(`/items/${fullCream.id}`, { unit: 'crate' }));
    await ok(dairy.put('/me/ordering', { ...DEFAULT_HOURS, morning: { daysBefore: 1, time: '22:00' } }));
    assert.deepEqual(await likelyFor(dairy), [['Toned milk', 11, 0]]);

    // After its own closing time, the distributor still orders for its listed shop.
    server.clock.set('2027-01-07T22:00+05:30');
    assert.deepEqual(await likelyFor(dairy), [['Toned milk', 1, 0]]);
    server.clock.set('2027-01-08T06:00+05:30');
    assert.deepEqual(await likelyFor(dairy), []);

    await ok(dairy.put('/me/closed-dates/2027-01-10', {}));
    assert.deepEqual(await likelyFor(dairy, '2027-01-10'), []);
    server.clock.advance(13 * DAY_MS);
    assert.deepEqual(await likelyFor(dairy, '2027-01-23'), [['Toned milk', 11, 0]]);
    server.clock.advance(DAY_MS);
    assert.deepEqual(await likelyFor(dairy, '2027-01-23'), []);
  });

  test("remember many shops' usual orders for ten minutes, but never who has ordered", async () => {
    const { dairy, toned, postFor, adjusted } = await trade(server.url);
    const shops = await several(SHOPS_PER_READ + 2, (n) => listShop(dairy, { businessName: `Shop ${n}` }));
    const orders = await several(shops.length, (n) => ok(postFor(shops[n].retailerUid)));
    assert.deepEqual(await likelyFor(dairy), [['Toned milk', 1020, 0]]);

    await ok(postFor(shops[0].retailerUid, { deliveryDate: DATE }));
    await adjusted(orders[1], [line(toned, 11)], { reason: 'asked' });
    assert.deepEqual(await likelyFor(dairy), [['Toned milk', 1010, 0]]);
    server.clock.advance(10 * MINUTE_MS);
    assert.deepEqual(await likelyFor(dairy), [['Toned milk', 1011, 0]]);
  });
});

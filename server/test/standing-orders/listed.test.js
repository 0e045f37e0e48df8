import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok, refused } from '../support/client.js';
import { listShop } from '../support/people.js';
import { withJobOnBothDatabases } from './support/server.js';
import { EVERY_DAY, day, line, openShop, runningShop } from './support/shop.js';

const AFTERNOON = '2027-01-06T09:30:00.000Z';

withJobOnBothDatabases("A listed shop's standing orders", (server) => {
  test('are kept by its distributor, whom its own closing time does not bind', async () => {
    const { dairy, change, setHours, standingOrder, made, toned, ledger } = await runningShop(server, {
      listed: true,
    });
    assert.deepEqual([standingOrder.listed, made.history[0].byUid], [true, dairy.uid]);
    await setHours({ morning: { daysBefore: 1, time: '12:00' } });
    server.clock.set(AFTERNOON);

    const { orders } = await change({ lines: [line(toned, 20)], madeOrders: 'follow' });
    assert.equal(orders[0].changes[0].byUid, dairy.uid);
    await ok(dairy.delete(`/standing-orders/${standingOrder.id}?madeOrders=follow`));
    assert.deepEqual(await ledger(), ['01-07 cancelled 20 Toned milk']);
  });

  test('can start with Repeat, but not for a shop with an account or one of another book', async () => {
    const { order, dairy, shop, terms, ledger } = await openShop(server.url, { listed: true });
    const repeat = { weekdays: EVERY_DAY };
    await order(day(1), { repeat });
    await server.passDays(1);
    assert.equal((await ledger()).length, 2);

    const other = await runningShop(server, { listed: true });
    for (const [retailerUid, code] of [
      [shop.uid, 'forbidden'],
      [other.retailerUid, 'not_connected'],
    ]) {
      await refused(dairy.post('/standing-orders', terms({ retailerUid, ...repeat })), 403, code);
      await refused(dairy.post('/orders', terms({ retailerUid, deliveryDate: day(3), repeat })), 403, code);
    }
    await refused(dairy.delete(`/standing-orders/${other.standingOrder.id}`), 404, 'not_found');
    const own = await ok(shop.post('/standing-orders', terms({ distributorUid: dairy.uid, ...repeat })));
    await refused(dairy.delete(`/standing-orders/${own.id}`), 403, 'forbidden');
  });

  test('send their notices to the distributor, one for all the shops that have the same news', async () => {
    const { stand, dairy, setItem, toned, curd, notices } = await openShop(server.url, { listed: true });
    await stand({ lines: [line(curd, 6)] });
    for (const businessName of ['Anand', 'Bhosale', 'Chavan', 'Desai']) {
      const { retailerUid } = await listShop(dairy, { businessName });
      await stand({ retailerUid, lines: [line(toned, 2), line(curd, 6)] });
    }
    await setItem(toned, { price: 5800 });
    await setItem(curd, { active: false });
    await server.runJob();
    assert.deepEqual(await notices(), [
      'No order for Thu 7 Jan, morning: Curd 400 g is not available, so nothing was ordered. This concerns Joshi Tea Stall.',
      'Smaller order for Thu 7 Jan, morning: Curd 400 g is not available. The rest was ordered. This concerns Anand, Bhosale, Chavan and 1 more.',
    ]);
  });
});

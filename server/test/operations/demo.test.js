import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe, test } from 'node:test';
import pino from 'pino';
import { isListedShop } from '../../../rules/listed-shops.js';
import { ORDER_STATUSES } from '../../../rules/order-status.js';
import { startDemo } from '../../demo/demo.js';
import { clientFor, ok } from '../support/client.js';
import { TODAY, TOMORROW, createClock } from '../support/clock.js';
import { IS_LONG_RUN } from '../support/length.js';
import { serveInChild } from './support/command.js';
import { emptyDatabase } from './support/installation.js';

describe('demo', () => {
  for (const time of IS_LONG_RUN ? ['00:00', '23:59'] : ['00:00']) {
    test(`has a month of history and work to do when started at ${time}`, async (t) => {
      const clock = createClock(`${TODAY}T${time}+05:30`);
      const { url, people, stop } = await startDemo({ PORT: 0 }, { clock, log: pino({ level: 'error' }) });
      t.after(stop);
      const dairy = clientFor(url, people.dairy.token);
      const ordersOf = async (date) => (await ok(dairy.get(`/orders?date=${date}`))).data;
      const statusesOf = async (date) => new Set((await ordersOf(date)).map((order) => order.status));

      const { requests, connected, openDays } = await ok(dairy.get('/summary'));
      assert.deepEqual([requests, connected, openDays[0].date], [3, 34, TODAY]);
      assert.deepEqual(await statusesOf(TODAY), new Set(ORDER_STATUSES));
      assert.deepEqual(
        await statusesOf(TOMORROW),
        new Set(['pending', 'confirmed', 'rejected', 'cancelled']),
      );
      assert.ok((await ordersOf('2026-12-07')).length > 20);

      const tomorrow = await ordersOf(TOMORROW);
      assert.ok(tomorrow.some((order) => order.standingOrderId));
      assert.ok(tomorrow.some((order) => order.history[0].byUid === order.distributorUid));
      assert.ok(tomorrow.some((order) => isListedShop(order.retailerUid)));
      const { data: standingOrders } = await ok(dairy.get('/standing-orders'));
      assert.ok(standingOrders.some(({ weekdayLines }) => weekdayLines.length > 0));
      assert.equal((await ok(dairy.get('/rounds'))).data.length, 33);
      assert.equal((await ok(dairy.get('/holidays'))).data.length, 2);
      const { data: waiting } = await ok(dairy.get('/connections?status=pending'));
      assert.equal(waiting[0].listedMatch.businessName, 'Sunrise Kirana');
      const reasonsOf = async (date) =>
        new Set((await ordersOf(date)).flatMap((order) => order.changes.map(({ reason }) => reason)));
      assert.deepEqual(
        await Promise.all(['2027-01-05', TODAY, TOMORROW].map(reasonsOf)),
        ['damaged', 'short', 'edited'].map((reason) => new Set([reason])),
      );
      assert.ok(tomorrow.every((order) => Date.parse(order.updatedAt) <= clock.now()));
    });
  }

  test('prints sign-ins that work, leaves the real data alone, and removes its own', async (t) => {
    const real = { ...(await emptyDatabase(t)), ...(await emptyDatabase(t, 'postgres')) };
    const TMPDIR = (await emptyDatabase(t)).DATA_DIR;
    const demo = await serveInChild({ ...real, TMPDIR }, { command: 'demo' });
    t.after(() => demo.stop());

    const [, password] = /password (\S+)/.exec(demo.output);
    for (const email of demo.output.match(/\w+@example\.com/g)) {
      await ok(clientFor(demo.url).post('/auth/login', { email, password }));
    }
    const [scratch] = readdirSync(TMPDIR);
    assert.ok(readdirSync(`${TMPDIR}/${scratch}`).includes('milk-orders.sqlite'));

    await demo.stop('SIGINT');
    assert.deepEqual([readdirSync(TMPDIR), readdirSync(real.DATA_DIR)], [[], []]);
  });
});

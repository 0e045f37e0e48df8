import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { startStandingOrderJob } from '../../standing-orders/job.js';
import { eventually, pushesTo } from '../support/pushes.js';
import { seedStandingOrders } from './support/network.js';
import { withJobOnBothDatabases } from './support/server.js';

const SUNDAY = '2027-01-10T04:30:00.000Z';
const MONDAY = '2027-01-11';
const SHOPS = 1500;

const COMMAND = [fileURLToPath(new URL('../../bin/milk-orders.js', import.meta.url)), 'standing-orders'];
const DYING_RUN = [fileURLToPath(new URL('./support/dying-run.js', import.meta.url))];

withJobOnBothDatabases('The job in processes of its own', (server) => {
  const run = (args) =>
    promisify(execFile)(
      process.execPath,
      ['--import', `data:text/javascript,Date.now=()=>${Date.parse(SUNDAY)}`, ...args],
      { env: { ...process.env, DATABASE_URL: '', ...server.database.settings } },
    );

  async function seed(shops = SHOPS) {
    server.clock.set(SUNDAY);
    const [dairy] = await seedStandingOrders(server.context, { shops, distributors: 1, weekdays: [1, 3] });
    const orders = () =>
      server.context.db.selectFrom('orders').selectAll().where('distributorUid', '=', dairy.uid).execute();
    return { dairy, orders };
  }

  function assertOneEach(orders) {
    assert.equal(orders.length, SHOPS);
    assert.equal(new Set(orders.map((order) => order.standingOrderId)).size, SHOPS);
    assert.deepEqual([...new Set(orders.map((order) => order.deliveryDate))], [MONDAY]);
  }

  const announced = async (dairy) => (await pushesTo(server, dairy)).map((push) => parseInt(push.title, 10));

  test("two commands racing make each Monday's order once", async () => {
    const { dairy, orders } = await seed();
    const outputs = await Promise.all([run(COMMAND), run(COMMAND)]);

    assertOneEach(await orders());
    const sum = (counts) => counts.reduce((a, b) => a + b, 0);
    assert.equal(sum(outputs.map(({ stdout }) => Number(/Made (\d+) order/.exec(stdout)[1]))), SHOPS);
    assert.equal(sum(await announced(dairy)), SHOPS);
  });

  test('overlapping runs in one process make each order once', async () => {
    const { orders } = await seed();
    await Promise.all([server.runJob(), server.runJob(), server.runJob()]);
    assertOneEach(await orders());
  });

  test('a run killed midway is finished by the next, summary included', async () => {
    const { dairy, orders } = await seed();
    await assert.rejects(run(DYING_RUN), { signal: 'SIGKILL' });
    const { length: madeBefore } = await orders();
    assert.ok(madeBefore > 0 && madeBefore < SHOPS, `${madeBefore} orders were made`);

    assert.equal((await run(COMMAND)).stdout, `Made ${SHOPS - madeBefore} orders\n`);
    assertOneEach(await orders());
    assert.deepEqual(await announced(dairy), [SHOPS]);
  });

  test('the command names a bad row, makes the rest and exits with 1', async () => {
    const { orders } = await seed(40);
    const { id } = await server.context.db.selectFrom('standingOrders').select('id').executeTakeFirst();
    await server.context.write((tx) =>
      tx.db.updateTable('standingOrders').set({ lines: '{broken' }).where('id', '=', id).execute(),
    );
    await assert.rejects(run(COMMAND), { code: 1, stdout: 'Made 39 orders\n', stderr: new RegExp(id) });
    assert.equal((await orders()).length, 39);
  });

  test("the server's own job runs as soon as it starts", async () => {
    const { orders } = await seed(3);
    const stop = startStandingOrderJob(server.context);
    await eventually(async () => (await orders()).length === 3).finally(stop);
  });
});

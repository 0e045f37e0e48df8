import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../rules/dates.js';
import { runStandingOrders } from '../../standing-orders/job.js';
import { ok } from '../support/client.js';
import { connect, signUp } from '../support/people.js';
import { pushesTo } from '../support/pushes.js';
import { withJobOnBothDatabases } from './support/server.js';
import { EVERY_DAY, day, line, openShop } from './support/shop.js';

withJobOnBothDatabases('The standing order job', (server) => {
  test('run twice on a Sunday, it makes one order for Mon and Wed', async () => {
    server.clock.set('2027-01-10T04:30:00.000Z');
    const { stand, shop, orders } = await openShop(server.url);
    const { id } = await stand({ weekdays: [1, 3] });
    assert.deepEqual(
      [await server.runJob(), await server.runJob()].map(({ made }) => made),
      [1, 0],
    );

    const [order, ...others] = await orders();
    assert.deepEqual(
      [order.deliveryDate, order.standingOrderId, order.total, others],
      ['2027-01-11', id, 67200, []],
    );
    assert.equal((await ok(shop.get(`/standing-orders/${id}`))).lastGeneratedDate, '2027-01-11');
  });

  test("a date is ordered at the distributor's midnight before it, at that moment's price", async () => {
    const { stand, toned, setItem, orders } = await openShop(server.url);
    await stand({ weekdays: [5] });
    server.clock.set('2027-01-06T18:29:59.999Z');
    assert.equal((await server.runJob()).made, 0);
    await setItem(toned, { price: 6000 });
    server.clock.advance(1);
    await server.runJob();
    assert.deepEqual(
      (await orders()).map((order) => [order.deliveryDate, order.total]),
      [[day(2), 72000]],
    );
  });

  test('a new time zone moves that midnight', async () => {
    const { stand, dairy, ledger } = await openShop(server.url);
    await stand();
    await server.runJob();
    const { role, businessName, phone } = dairy;
    await ok(dairy.put('/me', { role, businessName, phone, timeZone: 'Pacific/Kiritimati' }));
    server.clock.set('2027-01-06T10:00:00.000Z');
    await server.runJob();
    assert.deepEqual(await ledger(), ['01-07 pending 12 Toned milk', '01-08 pending 12 Toned milk']);
  });

  test('a cancelled repetition is neither made nor announced again, and the next one comes', async () => {
    const { stand, shop, dairy, orders, move, change, ledger } = await openShop(server.url);
    const standingOrder = await stand();
    await server.runJob();
    await move(shop, (await orders())[0], 'cancelled');
    const heard = await pushesTo(server, dairy);

    await server.runJob();
    await change(standingOrder, { weekdays: [4, 5] });
    await server.runJob();
    assert.deepEqual(await pushesTo(server, dairy), heard);
    await server.passDays(1);
    assert.deepEqual(await ledger(), ['01-07 cancelled 12 Toned milk', '01-08 pending 12 Toned milk']);
  });

  test('any order in the slot takes the place of the repetition', async () => {
    const { stand, order, move, shop, dairy, curd, ledger, notices } = await openShop(server.url);
    const lines = [line(curd, 2)];
    await order(day(1), { lines });
    await move(shop, await order(day(2), { lines }), 'cancelled');
    await move(dairy, await order(day(3), { lines }), 'rejected');
    await order(day(4), { lines, slot: 'evening' });
    await stand();
    await server.runJob();
    await server.passDays(3);
    assert.deepEqual(await ledger(), [
      '01-07 pending 2 Curd 400 g',
      '01-08 cancelled 2 Curd 400 g',
      '01-09 rejected 2 Curd 400 g',
      '01-10 pending 2 Curd 400 g',
      '01-10 pending 12 Toned milk',
    ]);
    assert.deepEqual(await notices(), []);
  });

  test('an inactive item is dropped from that day only, and the shop is told once per date', async () => {
    const { stand, toned, curd, setItem, change, ledger, notices } = await openShop(server.url);
    const standingOrder = await stand({ lines: [line(toned, 12), line(curd, 6)] });
    await setItem(curd, { active: false });
    await server.runJob();
    await setItem(toned, { active: false });
    await server.passDays(1);
    await change(standingOrder, { weekdays: [4, 5, 6] });
    await server.runJob();
    const told = await notices();
    await setItem(curd, { active: true });
    await setItem(toned, { active: true });
    await server.runJob();
    await server.passDays(1);

    assert.deepEqual(await ledger(), [
      '01-07 pending 12 Toned milk',
      '01-09 pending 12 Toned milk, 6 Curd 400 g',
    ]);
    assert.deepEqual(told, [
      'Smaller order for Thu 7 Jan, morning: Curd 400 g is not available. The rest was ordered from Sahyadri Dairy.',
      'No order for Fri 8 Jan, morning: Toned milk and Curd 400 g are not available, so nothing was ordered from Sahyadri Dairy.',
    ]);
  });

  test('litres never turn into crates, until the shop enters them anew', async () => {
    const { stand, toned, setItem, change, orders, notices } = await openShop(server.url);
    const standingOrder = await stand();
    await setItem(toned, { unit: 'crate' });
    await server.runJob();
    const [atOnce, forTheDay] = await notices();
    await change(standingOrder, { lines: standingOrder.lines });
    await change(standingOrder, { lines: [line(toned, 12)] });
    await server.passDays(1);
    assert.deepEqual(await orders(), []);
    assert.match(atOnce, /^New unit for Toned milk/);
    assert.match(forTheDay, /Toned milk is now sold in another unit/);

    await change(standingOrder, { lines: [{ ...line(toned, 1), unit: 'crate' }] });
    await server.runJob();
    const [{ lines }] = await orders();
    assert.deepEqual([lines[0].quantity, lines[0].unit], [1, 'crate']);
  });

  test('a closed date is skipped with a notice', async () => {
    const { stand, setHours, ledger, notices } = await openShop(server.url);
    await setHours({ closedDates: [day(1)] });
    await stand();
    await server.runJob();
    await server.passDays(1);
    assert.deepEqual(await ledger(), ['01-08 pending 12 Toned milk']);
    assert.deepEqual(await notices(), [
      'No order for Thu 7 Jan, morning: Sahyadri Dairy is closed that day.',
    ]);
  });

  test('after three days of downtime no past date is ordered, and today only in an open slot', async () => {
    const { stand, orders, notices } = await openShop(server.url);
    await stand();
    await stand({ slot: 'evening' });
    server.clock.advance(3 * DAY_MS);
    await server.runJob();
    await server.runJob();

    const made = (await orders()).map((order) => `${order.deliveryDate} ${order.slot}`).sort();
    assert.deepEqual(made, [`${day(3)} evening`, `${day(4)} evening`, `${day(4)} morning`]);
    const [morning, evening, ...more] = await notices();
    assert.match(morning, /morning order .* not placed for Thu 7 Jan, Fri 8 Jan and Sat 9 Jan\./);
    assert.match(evening, /evening order .* not placed for Thu 7 Jan and Fri 8 Jan\./);
    assert.deepEqual(more, []);
  });

  test('an edit before the job has caught up starts tomorrow, and says what was missed', async () => {
    const { stand, toned, change, ledger, notices } = await openShop(server.url);
    const standingOrder = await stand({ slot: 'evening' });
    server.clock.advance(2 * DAY_MS);
    await change(standingOrder, { lines: [line(toned, 5)] });
    await server.runJob();
    assert.deepEqual(await ledger(), ['01-09 pending 5 Toned milk']);
    assert.match((await notices()).join(), /not placed for Thu 7 Jan and Fri 8 Jan\./);
  });

  test('the distributor gets one quiet summary for a run', async () => {
    const { stand, terms, dairy } = await openShop(server.url);
    const neighbour = await signUp(server.url, 'retailer');
    await connect(neighbour, dairy);
    await ok(neighbour.post('/standing-orders', terms({ weekdays: EVERY_DAY })));
    await stand();
    const { length: heard } = await pushesTo(server, dairy);
    await server.runJob();
    await server.runJob();

    const pushes = (await pushesTo(server, dairy)).slice(heard);
    assert.deepEqual(
      pushes.map(({ title, quiet, target }) => ({ title, quiet, target })),
      [{ title: '2 new orders', quiet: true, target: { type: 'day', id: day(1) } }],
    );
  });

  test('a bad row is logged and tried again, and never stops the rest', async () => {
    const { stand, ledger } = await openShop(server.url);
    const bad = await stand();
    await stand({ slot: 'evening' });
    const setWeekdays = (weekdays) =>
      server.context.write((tx) =>
        tx.db.updateTable('standingOrders').set({ weekdays }).where('id', '=', bad.id).execute(),
      );
    await setWeekdays('null');
    assert.deepEqual(await server.runJob(), { made: 1, failed: 1 });
    assert.equal(server.errors.at(-1).standingOrderId, bad.id);

    await setWeekdays('[4]');
    assert.deepEqual(await server.runJob(), { made: 1, failed: 0 });
    assert.equal((await ledger()).length, 2);
  });

  test('a run with nothing due writes nothing', async () => {
    const { stand } = await openShop(server.url);
    await stand();
    await server.runJob();
    const write = () => assert.fail('A transaction was started');
    assert.deepEqual(await runStandingOrders({ ...server.context, write }), { made: 0, failed: 0 });
  });
});

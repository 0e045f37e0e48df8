import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok, refused } from '../support/client.js';
import { connect } from '../support/people.js';
import { withJobOnBothDatabases } from './support/server.js';
import { EVERY_DAY, day, line, openShop, runningShop } from './support/shop.js';

const PENDING = '01-07 pending 12 Toned milk';
const CANCELLED = '01-07 cancelled 12 Toned milk';
const CLOSES_AT_NOON_BEFORE = { morning: { daysBefore: 1, time: '12:00' } };
const AFTERNOON = '2027-01-06T09:30:00.000Z';

withJobOnBothDatabases('Skipping, changing and pausing', (server) => {
  const running = () => runningShop(server);

  test('skipping tomorrow and undoing it leaves one open order', async () => {
    const { change, ledger } = await running();
    await change({ skipDates: [day(1)] });
    await server.runJob();
    assert.deepEqual(await ledger(), [CANCELLED]);

    assert.deepEqual((await change({ skipDates: [] })).warnings, []);
    assert.deepEqual(await ledger(), [CANCELLED, PENDING]);
    await Promise.all([change({ skipDates: [] }), server.runJob()]);
    assert.deepEqual(await ledger(), [CANCELLED, PENDING]);
  });

  test('an undo after the slot has closed says that nothing is coming', async () => {
    const { change, setHours, ledger } = await running();
    await setHours(CLOSES_AT_NOON_BEFORE);
    await change({ day: { date: day(1), skip: true } });
    server.clock.set(AFTERNOON);
    const { warnings } = await change({ day: { date: day(1), skip: false } });
    assert.match(warnings.join(), /^Nothing is coming on Thu 7 Jan\./);
    assert.deepEqual(await ledger(), [CANCELLED]);
  });

  test('a confirmed order follows neither a skip nor a change, and the answer says so', async () => {
    const { change, move, dairy, made, toned, ledger } = await running();
    await move(dairy, made, 'confirmed');
    for (const fields of [
      { overrides: [{ date: day(1), lines: [line(toned, 1)] }] },
      { skipDates: [day(1)] },
    ]) {
      assert.match((await change(fields)).warnings.join(), /stays as it is\. It is already confirmed/);
    }
    assert.deepEqual(await ledger(), ['01-07 confirmed 12 Toned milk']);
  });

  test("changing tomorrow edits its order, undoing puts it back, and a closed slot's stays", async () => {
    const { change, toned, curd, setHours, orders, ledger } = await running();
    const overrides = [{ date: day(1), lines: [line(toned, 20), line(curd, 2)] }];
    await change({ overrides });
    assert.deepEqual(await ledger(), ['01-07 pending 20 Toned milk, 2 Curd 400 g']);
    await change({ day: { date: day(1), lines: null } });
    assert.deepEqual([await ledger(), (await orders())[0].version], [[PENDING], 3]);

    await setHours(CLOSES_AT_NOON_BEFORE);
    server.clock.set(AFTERNOON);
    assert.match((await change({ overrides })).warnings.join(), /Ordering has closed/);
    assert.deepEqual(await ledger(), [PENDING]);
  });

  test('setting a day again replaces what the shop has edited into its order', async () => {
    const { change, shop, made, toned, ledger } = await running();
    const tomorrow = { day: { date: day(1), lines: [line(toned, 20)] } };
    const [{ version }] = (await change(tomorrow)).orders;
    await ok(shop.put(`/orders/${made.id}`, { version, lines: [line(toned, 7)] }));
    await change({ skipDates: [day(5)] });
    assert.deepEqual(await ledger(), ['01-07 pending 7 Toned milk']);
    await change(tomorrow);
    assert.deepEqual(await ledger(), ['01-07 pending 20 Toned milk']);
  });

  test('later days are skipped and changed when they come, also when set at the same moment', async () => {
    const { change, toned, ledger } = await running();
    await Promise.all([
      change({ day: { date: day(2), skip: true } }),
      change({ day: { date: day(3), lines: [line(toned, 20)] } }),
      change({ day: { date: day(4), skip: true } }),
    ]);
    await server.passDays(4);
    assert.deepEqual(await ledger(), [PENDING, '01-09 pending 20 Toned milk', '01-11 pending 12 Toned milk']);
    assert.deepEqual((await change({})).skipDates, [day(4)]);
  });

  test('pausing, editing and deleting leave the order already made', async () => {
    const { change, shop, standingOrder, toned, ledger } = await running();
    await change({ lines: [line(toned, 3)], slot: 'evening' });
    await server.runJob();
    await change({ paused: true });
    await change({ paused: false });
    await server.runJob();
    await ok(shop.delete(`/standing-orders/${standingOrder.id}`));
    await server.passDays(2);
    assert.deepEqual(await ledger(), [PENDING]);
  });

  const toSlot = (slot) => ({ slot, moveDates: [day(1)] });

  test("a new slot takes tomorrow's order along once, with what the shop has edited into it", async () => {
    const { change, shop, made, toned, curd, orders, ledger } = await running();
    const lines = [line(toned, 7), line(curd, 2)];
    await ok(shop.put(`/orders/${made.id}`, { version: 1, lines, note: 'Back door' }));
    const answers = await Promise.all([change(toSlot('evening')), change(toSlot('evening'))]);
    await server.runJob();
    assert.deepEqual(
      answers.flatMap(({ warnings }) => warnings),
      [],
    );
    const [old, moved, ...more] = await orders();
    assert.deepEqual([old.status, old.cancelReason, more], ['cancelled', 'Moved to the evening', []]);
    assert.deepEqual(
      [moved.status, moved.slot, moved.note, moved.lines],
      ['pending', 'evening', 'Back door', old.lines],
    );

    await change({ ...toSlot('morning'), lines: [line(toned, 20)] });
    await server.runJob();
    assert.deepEqual(
      (await ledger()).filter((row) => row.includes('pending')),
      ['01-07 pending 20 Toned milk, 2 Curd 400 g'],
    );
    assert.equal((await orders()).at(-1).slot, 'morning');
  });

  test('an order that cannot move to the new slot stays, and the answer says why', async () => {
    const obstacles = {
      'It is already confirmed': ({ move, dairy, made }) => move(dairy, made, 'confirmed'),
      'The evening has another order': ({ order }) => order(day(1), { slot: 'evening' }),
      'Ordering has closed for the evening': ({ setHours }) => setHours({ closedDates: [day(1)] }),
      'Toned milk is not available': ({ setItem, toned }) => setItem(toned, { active: false }),
    };
    for (const [why, arrange] of Object.entries(obstacles)) {
      const pair = await running();
      await arrange(pair);
      const before = await pair.orders();
      const { warnings } = await pair.change(toSlot('evening'));
      await server.runJob();
      assert.match(warnings.join(), new RegExp(`^The order for Thu 7 Jan stays as it is. ${why}`));
      assert.deepEqual(await pair.orders(), before);
    }
  });

  test('a new slot names the days that it leaves empty or fills twice', async () => {
    const { change, move, shop, made, order } = await running();
    await move(shop, made, 'cancelled');
    await order(day(3));
    assert.deepEqual((await change({ slot: 'evening' })).warnings, [
      'Nothing is coming on Thu 7 Jan. The order for this day was cancelled.',
      'Your own morning order for Sat 9 Jan stays too. Skip that day if you do not want both.',
    ]);
  });

  test("resuming places tomorrow's order afresh, unless the distributor turned it down", async () => {
    const { change, move, dairy, orders, ledger } = await running();
    await change({ paused: true, madeOrders: 'follow' });
    await change({ paused: false });
    assert.deepEqual(await ledger(), [CANCELLED, PENDING]);

    await move(dairy, (await orders())[1], 'rejected');
    await change({ paused: true });
    assert.match((await change({ paused: false })).warnings.join(), /Nothing is coming .* rejected/);
    assert.equal((await ledger()).length, 2);
  });

  test('resuming after a long pause starts tomorrow, with nothing missed', async () => {
    const { change, ledger, notices } = await running();
    await change({ paused: true, slot: 'evening' });
    await server.passDays(5);
    await change({ paused: false });
    await server.runJob();
    assert.deepEqual([await ledger(), await notices()], [[PENDING, '01-12 pending 12 Toned milk'], []]);
  });

  test('a pause with an end delivers again on that date', async () => {
    const { change, ledger } = await running();
    await change({ paused: true, resumeOn: day(4) });
    await server.passDays(3);
    assert.deepEqual(await ledger(), [PENDING, '01-10 pending 12 Toned milk']);
    const { paused, resumeOn } = await change({});
    assert.deepEqual({ paused, resumeOn }, { paused: false, resumeOn: null });
  });

  test('an inactive item blocks neither pausing nor editing', async () => {
    const { change, setItem, toned, curd, fullCream, shop, standingOrder } = await running();
    await setItem(toned, { active: false });
    await setItem(fullCream, { active: false });
    await change({ paused: true });
    await change({ day: { date: day(3), lines: [line(toned, 2)] } });
    const { lines } = await change({ weekdays: [1], lines: [line(toned, 14), line(curd, 2)] });
    assert.deepEqual(
      lines.map(({ name, quantity }) => [name, quantity]),
      [
        ['Toned milk', 14],
        ['Curd 400 g', 2],
      ],
    );

    const adding = shop.patch(`/standing-orders/${standingOrder.id}`, { lines: [line(fullCream, 1)] });
    assert.deepEqual((await refused(adding, 422, 'item_unavailable')).itemIds, [fullCream.id]);
  });

  test('a disconnect pauses without an end, until the shop resumes after a reconnect', async () => {
    const { change, shop, dairy, connection, standingOrder, ledger } = await running();
    await change({ paused: true, resumeOn: day(2) });
    await ok(dairy.patch(`/connections/${connection.id}`, { status: 'disconnected' }));
    await refused(
      shop.patch(`/standing-orders/${standingOrder.id}`, { paused: false }),
      403,
      'not_connected',
    );
    await connect(shop, dairy);
    await server.passDays(3);
    assert.deepEqual(await ledger(), [CANCELLED]);
    await change({ paused: false });
    assert.deepEqual(await ledger(), [CANCELLED, '01-10 pending 12 Toned milk']);
  });

  test('the first order made with Repeat can be skipped and brought back', async () => {
    const { order, change, ledger } = await openShop(server.url);
    const { standingOrderId: id } = await order(day(5), { repeat: { weekdays: EVERY_DAY } });
    await change({ id }, { skipDates: [day(5)] });
    await change({ id }, { skipDates: [] });
    await server.passDays(4);
    assert.deepEqual(await ledger(), ['01-11 cancelled 12 Toned milk', '01-11 pending 12 Toned milk']);
  });
});

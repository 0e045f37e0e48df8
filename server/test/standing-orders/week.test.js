import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../../rules/limits.js';
import { ok, refused } from '../support/client.js';
import { briefLines } from '../support/lines.js';
import { withJobOnBothDatabases } from './support/server.js';
import { EVERY_DAY, day, line, openShop, runningShop } from './support/shop.js';

const MON_TO_SAT = [1, 2, 3, 4, 5, 6];

withJobOnBothDatabases('A whole week in one standing order', (server) => {
  test('a weekday has its own lines, a one-day change beats them, and the dashboard expects them', async () => {
    const { order, change, dairy, toned, curd, ledger } = await openShop(server.url);
    const weekdayLines = [{ weekdays: [6, 5], lines: [line(toned, 20), line(curd, 5)] }];
    const { standingOrderId: id } = await order(day(1), { repeat: { weekdays: EVERY_DAY, weekdayLines } });
    const changed = await change({ id }, { day: { date: day(3), lines: [line(curd, 1)] } });
    assert.deepEqual(changed.weekdayLines[0].weekdays, [5, 6]);
    const { expected } = await ok(dairy.get(`/dashboard?date=${day(2)}`));
    assert.deepEqual(expected.map(({ name }) => name).sort(), ['Curd 400 g', 'Toned milk']);

    // The weekday's lines wait while it is taken off.
    await change({ id }, { weekdays: [0] });
    await change({ id }, { weekdays: EVERY_DAY });
    await server.passDays(3);
    assert.deepEqual(await ledger(), [
      '01-07 pending 12 Toned milk',
      '01-08 pending 20 Toned milk, 5 Curd 400 g',
      '01-09 pending 1 Curd 400 g',
      '01-10 pending 12 Toned milk',
    ]);
  });

  test('an item on one weekday only is not deleted, and its new unit is told', async () => {
    const { stand, dairy, curd, setItem, notices } = await openShop(server.url);
    await stand({ weekdayLines: [{ weekdays: [0], lines: [line(curd, 5)] }] });
    await setItem(curd, { unit: 'kg' });
    assert.match((await notices()).join(), /New unit for Curd 400 g.*left out/);
    assert.equal((await ok(dairy.delete(`/items/${curd.id}`))).active, false);
  });

  test('a week that makes no sense is refused by name', async () => {
    const { shop, terms, toned } = await openShop(server.url);
    const lines = [line(toned, 1)];
    const cases = {
      'A weekday is listed twice': [
        { weekdays: [1, 2], lines },
        { weekdays: [2], lines },
      ],
      "Sunday is not one of this standing order's days": [{ weekdays: [0], lines }],
      'Add at least one item': [{ weekdays: [1], lines: [line(toned, 0)] }],
    };
    for (const [message, weekdayLines] of Object.entries(cases)) {
      const posting = shop.post('/standing-orders', terms({ weekdays: MON_TO_SAT, weekdayLines }));
      assert.deepEqual(await refused(posting, 400, 'invalid'), {
        code: 'invalid',
        field: 'weekdayLines',
        message,
      });
    }
  });

  test('a standing order past its size is refused', async () => {
    const { shop, standingOrder } = await runningShop(server);
    const lines = Array.from({ length: LIMITS.linesPerOrder }, (_, number) => line({ id: `${number}` }, 1));
    const days = LIMITS.linesPerStandingOrder / lines.length;
    const overrides = Array.from({ length: days }, (_, ahead) => ({ date: day(ahead + 2), lines }));
    const error = await refused(
      shop.patch(`/standing-orders/${standingOrder.id}`, { overrides }),
      400,
      'invalid',
    );
    assert.match(error.message, /5000 quantities at most/);
  });

  test('it starts on the day asked for', async () => {
    const { stand, shop, terms, ledger, notices } = await openShop(server.url);
    await refused(shop.post('/standing-orders', terms({ weekdays: [1], startsOn: day(15) })), 400, 'invalid');
    await stand({ startsOn: day(3) });
    await server.passDays(2);
    assert.deepEqual([await ledger(), await notices()], [['01-09 pending 12 Toned milk'], []]);
  });

  test('a pair is joined in one write, and every date brings what it would have', async () => {
    const { stand, change, shop, toned, curd, orders, ledger } = await openShop(server.url);
    const thursdays = await stand({ weekdays: [4], lines: [line(toned, 20)] });
    const others = await stand({ weekdays: EVERY_DAY.filter((weekday) => weekday !== 4) });
    const evenings = await stand({ slot: 'evening', weekdays: [1] });
    await change(thursdays, { skipDates: [day(2)] });
    await change(others, { skipDates: [day(3)], overrides: [{ date: day(4), lines: [line(curd, 1)] }] });
    await server.runJob();

    const join = ({ id }) => shop.patch(`/standing-orders/${others.id}`, { joins: id });
    await refused(join(evenings), 409, 'join_conflict');
    await refused(join(others), 404, 'not_found');
    await change(thursdays, { paused: true });
    await refused(join(thursdays), 409, 'join_conflict');
    await change(thursdays, { paused: false });

    const one = await ok(join(thursdays));
    assert.deepEqual(
      [
        one.weekdays,
        briefLines(one.lines),
        one.weekdayLines.map((each) => [each.weekdays, briefLines(each.lines)]),
      ],
      [EVERY_DAY, '12 Toned milk', [[[4], '20 Toned milk']]],
    );
    await refused(shop.get(`/standing-orders/${thursdays.id}`), 404, 'not_found');
    await server.passDays(3);
    assert.deepEqual(await ledger(), [
      '01-07 pending 20 Toned milk',
      '01-08 pending 12 Toned milk',
      '01-10 pending 1 Curd 400 g',
    ]);
    assert.ok((await orders()).every(({ standingOrderId }) => standingOrderId === one.id));
  });
});

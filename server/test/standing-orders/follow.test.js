import assert from 'node:assert/strict';
import { test } from 'node:test';
import { previewChange } from '../../../rules/planning/schedule-follow.js';
import { offersOn } from '../../../rules/planning/usual-offer.js';
import { ok } from '../support/client.js';
import { briefLines } from '../support/lines.js';
import { withJobOnBothDatabases } from './support/server.js';
import { EVERY_DAY, day, line, runningShop } from './support/shop.js';

const PENDING = '01-07 pending 12 Toned milk';
const CANCELLED = '01-07 cancelled 12 Toned milk';
const FOLLOW = { madeOrders: 'follow' };
const NO_THURSDAY = EVERY_DAY.filter((weekday) => weekday !== 4);

const milkAndCurd = ({ toned, curd }) => ({ lines: [line(toned, 12), line(curd, 6)] });

withJobOnBothDatabases('Orders that follow a change', (server) => {
  test('a pause or a deletion cancels the pending orders, from the date given, and names a confirmed one', async () => {
    const { change, shop, dairy, move, standingOrder, orders, ledger } = await runningShop(server);
    await server.passDays(1);
    await change({ paused: true, ...FOLLOW, followFrom: day(2) });
    assert.deepEqual(await ledger(), [PENDING, '01-08 cancelled 12 Toned milk']);

    await change({ paused: false });
    await move(dairy, (await orders())[0], 'confirmed');
    assert.deepEqual((await change({ weekdays: NO_THURSDAY, ...FOLLOW })).warnings, [
      'The order for Thu 7 Jan stays as it is. It is already confirmed, so please call your distributor.',
    ]);
    await ok(shop.delete(`/standing-orders/${standingOrder.id}?madeOrders=follow`));
    assert.deepEqual(
      (await orders()).map(({ status }) => status),
      ['confirmed', 'cancelled', 'cancelled'],
    );
  });

  test('what the server cancelled comes back with its day, and what the shop cancelled never does', async () => {
    const offAndOn = {
      weekday: ({ change }) => [
        () => change({ weekdays: NO_THURSDAY, ...FOLLOW }),
        () => change({ weekdays: EVERY_DAY }),
      ],
      pause: ({ change }) => [() => change({ paused: true, ...FOLLOW }), () => change({ paused: false })],
      skip: ({ change }) =>
        [true, true, false, false].map((skip) => () => change({ day: { date: day(1), skip } })),
      holiday: ({ shop }) => [
        () => ok(shop.post('/holidays', { from: day(1), to: day(1) })),
        ({ id }) => ok(shop.delete(`/holidays/${id}`)),
      ],
    };
    for (const [name, stepsFor] of Object.entries(offAndOn)) {
      for (const byHand of [false, true]) {
        const pair = await runningShop(server);
        if (byHand) await pair.move(pair.shop, pair.made, 'cancelled');
        let answer;
        for (const step of stepsFor(pair)) answer = await step(answer);
        await server.runJob();
        assert.deepEqual(await pair.ledger(), byHand ? [CANCELLED] : [CANCELLED, PENDING], name);
      }
    }
  });

  test('an order that the distributor entered by mistake keeps no milk away once it is taken back', async () => {
    const { shop, dairy, toned, order, orders } = await runningShop(server);
    const lines = [line(toned, 3)];
    const entered = await ok(
      dairy.post('/orders', { retailerUid: shop.uid, deliveryDate: day(2), slot: 'morning', lines }),
    );
    const takeBack = { status: 'rejected', reason: 'Wrong shop', mistake: true };
    for (const { id } of [entered, await order(day(3))])
      await ok(dairy.patch(`/orders/${id}/status`, takeBack));
    await server.passDays(2);
    const repeated = (await orders()).filter(({ standingOrderId }) => standingOrderId);
    assert.deepEqual(
      repeated.map(({ deliveryDate }) => deliveryDate),
      [day(1), day(2)],
    );
  });

  test('an edit leaves the lines that it does not touch, whatever became of their items', async () => {
    const edits = {
      usual: (lines) => ({ lines, ...FOLLOW }),
      weekday: (lines) => ({ weekdayLines: [{ weekdays: [4], lines }], ...FOLLOW }),
      oneDay: (lines) => ({ day: { date: day(1), lines } }),
      move: (lines) => ({ lines, slot: 'evening', ...FOLLOW }),
    };
    const termsFor = (pair) => ({ lines: [...milkAndCurd(pair).lines, line(pair.fullCream, 2)] });
    for (const [name, editTo] of Object.entries(edits)) {
      const { change, setItem, toned, curd, fullCream, made } = await runningShop(server, { termsFor });
      await setItem(toned, { unit: 'crate', price: 60000 });
      await setItem(curd, { active: false });
      const { orders, warnings } = await change(editTo([line(toned, 12), line(curd, 6), line(fullCream, 5)]));
      const { lines } = orders.find(({ status }) => status === 'pending');
      assert.deepEqual([lines, warnings], [made.lines.with(2, { ...made.lines[2], quantity: 5 }), []], name);
    }
  });

  test('a line that cannot be changed stays as it was, and the answer says so', async () => {
    const { change, setItem, toned, curd, ledger } = await runningShop(server, { termsFor: milkAndCurd });
    await setItem(curd, { active: false });
    const { warnings } = await change({ lines: [line(toned, 14), line(curd, 9)], ...FOLLOW });
    assert.deepEqual(warnings, ['Curd 400 g is not available.']);
    assert.deepEqual(await ledger(), ['01-07 pending 14 Toned milk, 6 Curd 400 g']);
  });

  test('a shortage outlasts an edit and a move, and the edit is kept on the order', async () => {
    const { change, adjust, shop, made, toned, curd } = await runningShop(server, { termsFor: milkAndCurd });
    await adjust(made, 'short', [line(toned, 8), line(curd, 6)]);
    const { orders, warnings } = await change({ lines: [line(toned, 15), line(curd, 2)], ...FOLLOW });
    assert.deepEqual(warnings, ['Only 8 L of Toned milk can be sent.']);
    const { byUid, reason, lines } = orders[0].changes.at(-1);
    assert.deepEqual(
      [byUid, reason, lines.map(({ from, to, wanted }) => [from, to, wanted])],
      [
        shop.uid,
        'edited',
        [
          [8, 8, 15],
          [6, 2, 2],
        ],
      ],
    );

    const moved = (await change({ slot: 'evening', ...FOLLOW })).orders.find(
      ({ slot }) => slot === 'evening',
    );
    assert.deepEqual(
      moved.changes,
      orders[0].changes.map((each) => ({ ...each, version: moved.version })),
    );
    assert.deepEqual([moved.lines, moved.orderedLines].map(briefLines), [
      '8 Toned milk, 2 Curd 400 g',
      '15 Toned milk, 2 Curd 400 g',
    ]);
  });

  test('the app previews what the server then does', async () => {
    const { change, partner, order, toned, curd } = await runningShop(server, { termsFor: milkAndCurd });
    await order(day(3), { slot: 'evening' });
    const requests = [
      { lines: [line(toned, 20), line(curd, 6)], ...FOLLOW },
      { day: { date: day(1), skip: true } },
      { day: { date: day(1), skip: false } },
      { slot: 'evening', ...FOLLOW },
      { day: { date: day(3), lines: [line(curd, 1)] } },
      { paused: true, resumeOn: day(9), ...FOLLOW },
      { paused: false },
    ];
    const inWords = (comes) =>
      comes.map((each) => `${each.date} ${each.slot} ${briefLines((each.order ?? each).lines)}`);
    for (const request of requests) {
      const before = await partner();
      const preview = previewChange(before.standingOrders[0], request, before);
      const { warnings } = await change(request);
      const after = await partner();
      const { comes } = previewChange(after.standingOrders[0], {}, after);
      assert.deepEqual([inWords(preview.comes), preview.warnings], [inWords(comes), warnings]);
    }
  });

  test('an order that is moved and then kept through a deletion is not offered again in the morning', async () => {
    const { change, shop, standingOrder, partner } = await runningShop(server);
    await server.passDays(3);
    await change({ slot: 'evening', ...FOLLOW, followFrom: day(4) });
    await ok(shop.delete(`/standing-orders/${standingOrder.id}`));
    assert.deepEqual(offersOn(await partner(), day(4)), []);
  });

  test('"nothing is coming" is said only when nothing is, from any order', async () => {
    const { change, move, order, shop, made } = await runningShop(server);
    await move(shop, made, 'cancelled');
    await order(day(1), { slot: 'evening' });
    await change({ paused: true });
    assert.deepEqual((await change({ paused: false })).warnings, [
      'Only the evening order is coming on Thu 7 Jan. The order for this day was cancelled.',
    ]);
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../support/client.js';
import { briefLines } from '../support/lines.js';
import { onBothDatabases } from '../support/server.js';
import { line, nthSlot, together, trade } from './support.js';

const ROUNDS = 12;

const wasDone = ({ status, body }) => status === 200 && !body.skipped?.length;

const inWords = ({ status, lines }) => `${status} ${briefLines(lines)}`;

/** What may meet an adjustment of 10 to 4, and the order if that comes first. */
const RIVALS = {
  "a shop's edit": [({ edit, toned }, order) => edit(order, [line(toned, 99)]), 'pending 99 Toned milk'],
  "a shop's cancel": [
    ({ move, shop }, order) => move(order, 'cancelled', { by: shop, version: 1 }),
    'cancelled 10 Toned milk',
  ],
  'Confirm all': [
    ({ dairy }, { id }) =>
      dairy.post('/orders/status', { status: 'confirmed', orders: [{ id, version: 1 }] }),
    'confirmed 10 Toned milk',
  ],
  "a second phone's adjustment": [({ adjust }, order) => adjust(order, []), 'rejected '],
};

onBothDatabases('an adjustment in a race', (server) => {
  /** Starts both at once, each first in turn, and gives their answers in the order named. */
  const race = async (round, calls) =>
    round % 2
      ? Promise.all(calls.map((call) => call()))
      : (await Promise.all(calls.toReversed().map((call) => call()))).reverse();

  for (const [name, [rival, ifRivalWins]] of Object.entries(RIVALS)) {
    test(`with ${name}, one of the two is done and the other is told`, async () => {
      const pair = await trade(server.url);
      await together(ROUNDS, async (round) => {
        const order = await pair.place(nthSlot(round));
        const answers = await race(round, [
          () => pair.adjust(order, [line(pair.toned, 4)]),
          () => rival(pair, order),
        ]);
        const [adjusted, rivalWon] = answers.map(wasDone);
        assert.notEqual(adjusted, rivalWon);
        const { body } = answers[adjusted ? 1 : 0];
        assert.match((body.error ?? body.skipped[0]).code, /^(stale|bad_transition)$/);

        const after = await ok(pair.shop.get(`/orders/${order.id}`));
        assert.deepEqual(
          [inWords(after), after.version],
          [adjusted ? 'pending 4 Toned milk' : ifRivalWins, 2],
        );
      });
    });
  }

  test('with a cancel that names no version, the order shows all that was done', async () => {
    const { shop, toned, place, move, adjust } = await trade(server.url);
    await together(ROUNDS, async (round) => {
      const order = await place(nthSlot(round));
      const [adjustment] = await race(round, [
        () => adjust(order, [line(toned, 4)]),
        () => ok(move(order, 'cancelled', { by: shop })),
      ]);
      const after = await ok(shop.get(`/orders/${order.id}`));
      assert.deepEqual(
        [inWords(after), after.changes.length],
        wasDone(adjustment) ? ['cancelled 4 Toned milk', 1] : ['cancelled 10 Toned milk', 0],
      );
    });
  });

  test('bulk adjustments and confirms that cross change each order once', async () => {
    const { dairy, curd, place, orders } = await trade(server.url);
    const placed = await together(20, (n) => place(nthSlot(n)));
    const asked = placed.map(({ id }) => ({ id, version: 1, lines: [line(curd, 1)] }));
    const answers = await together(6, (n) => {
      const body = { reason: 'asked', status: 'confirmed', orders: n % 2 ? asked : asked.toReversed() };
      return ok(dairy.post(n % 3 ? '/orders/adjust' : '/orders/status', body));
    });
    const done = answers.flatMap(({ adjusted, moved }) => adjusted ?? moved);
    assert.deepEqual(done.sort(), placed.map(({ id }) => id).sort());
    assert.ok((await orders()).every(({ version }) => version === 2));
  });
});

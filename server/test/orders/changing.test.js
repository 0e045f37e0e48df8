import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ORDER_STATUSES } from '../../../rules/order-status.js';
import { ok, refused } from '../support/client.js';
import { START } from '../support/clock.js';
import { pushesTo } from '../support/pushes.js';
import { onBothDatabases } from '../support/server.js';
import { line, nthSlot, together, trade } from './support.js';

const ALLOWED = [
  'retailer: pending to cancelled',
  'distributor: pending to confirmed',
  'distributor: pending to rejected',
  'distributor: confirmed to delivered',
  'distributor: confirmed to cancelled',
];

const WAY_TO = {
  pending: [],
  confirmed: ['confirmed'],
  delivered: ['confirmed', 'delivered'],
  rejected: ['rejected'],
  cancelled: ['confirmed', 'cancelled'],
};

onBothDatabases('editing an order', (server) => {
  test("a changed line takes today's price, and the edit raises the version, clears a left-out note and tells the dairy", async () => {
    const { dairy, shop, toned, curd, place } = await trade(server.url);
    const order = await place({ note: 'Early please' });
    await ok(dairy.patch(`/items/${toned.id}`, { price: 6000 }));
    assert.equal((await ok(shop.get(`/orders/${order.id}`))).total, 56000);

    const edited = await ok(
      shop.put(`/orders/${order.id}`, { lines: [line(toned, 2), line(curd, 1)], version: 1 }),
    );
    assert.deepEqual(
      [edited.total, edited.version, edited.note, edited.history],
      [15500, 2, null, order.history],
    );
    assert.deepEqual(await ok(dairy.get(`/orders/${order.id}`)), edited);
    assert.equal((await pushesTo(server, dairy)).at(-1).title, 'Order changed');
    assert.equal((await ok(dairy.get(`/items/${curd.id}`))).everOrdered, true);
  });

  test('an old version, an unavailable item, a closed slot and a confirmed order refuse it', async () => {
    const { shop, toned, place, move } = await trade(server.url);
    const order = await place();
    const edit = (changes) =>
      shop.put(`/orders/${order.id}`, { lines: [line(toned, 1)], version: 1, ...changes });
    await refused(edit({ version: 2 }), 409, 'stale');
    await refused(edit({ lines: [line(toned, 1, 'crate')] }), 422, 'item_unavailable');
    await refused(edit({ lines: [line(toned, 0)] }), 400, 'invalid');
    server.clock.set('2027-01-07T06:00:00+05:30');
    await refused(edit(), 422, 'slot_closed');
    assert.deepEqual(await ok(shop.get(`/orders/${order.id}`)), order);
    await ok(move(order, 'confirmed'));
    await refused(edit({ version: 2 }), 409, 'not_pending');
  });

  test('an edit racing a confirm never confirms unseen quantities', async () => {
    const { dairy, shop, toned, place, move } = await trade(server.url);
    await together(20, async (n) => {
      const order = await place(nthSlot(n));
      const confirm = () =>
        n < 10
          ? move(order, 'confirmed', { version: 1 })
          : dairy.post('/orders/status', { status: 'confirmed', orders: [{ id: order.id, version: 1 }] });
      const edit = () => shop.put(`/orders/${order.id}`, { lines: [line(toned, 99)], version: 1 });
      await Promise.all((n % 2 ? [edit, confirm] : [confirm, edit]).map((call) => call()));
      const { status, lines, version } = await ok(shop.get(`/orders/${order.id}`));
      assert.deepEqual([lines[0].quantity, version], [status === 'confirmed' ? 10 : 99, 2]);
    });
  });
});

onBothDatabases('moving orders', (server) => {
  for (const role of ['retailer', 'distributor']) {
    test(`a ${role} makes exactly the moves that are theirs`, async () => {
      const { dairy, shop, place, move } = await trade(server.url);
      const moves = ORDER_STATUSES.flatMap((from) => ORDER_STATUSES.map((to) => [from, to]));
      await together(moves.length, async (n) => {
        const [from, to] = moves[n];
        const order = await place(nthSlot(n));
        for (const status of WAY_TO[from]) await ok(move(order, status, { reason: 'No milk' }));
        const attempt = move(order, to, { by: role === 'retailer' ? shop : dairy, reason: 'No milk' });
        if (ALLOWED.includes(`${role}: ${from} to ${to}`)) assert.equal((await ok(attempt)).status, to);
        else await refused(attempt, 409, 'bad_transition');
      });
    });
  }

  test('confirming and delivering each add to the history and send a quiet push', async () => {
    const { dairy, shop, place, move } = await trade(server.url);
    const order = await place();
    await ok(move(order, 'confirmed', { version: 1 }));
    server.clock.advance(60_000);
    await refused(move(order, 'delivered', { version: 1 }), 409, 'stale');
    const delivered = await ok(move(order, 'delivered', { reason: 'Ignored' }));

    assert.deepEqual(await ok(shop.get(`/orders/${order.id}`)), delivered);
    assert.deepEqual([delivered.version, delivered.rejectReason, delivered.cancelReason], [3, null, null]);
    assert.deepEqual(delivered.history.slice(1), [
      { status: 'confirmed', at: START, byUid: dairy.uid },
      { status: 'delivered', at: '2027-01-06T04:31:00.000Z', byUid: dairy.uid },
    ]);
    const pushes = (await pushesTo(server, shop)).filter(({ target }) => target.id === order.id);
    assert.deepEqual(
      pushes.map(({ body, quiet }) => [body, quiet]),
      [
        ['Sahyadri Dairy confirmed your order for Thu 7 Jan, morning', true],
        ['Sahyadri Dairy delivered your order for Thu 7 Jan, morning', true],
      ],
    );
  });

  test('a rejection needs a reason; it and a cancellation make a sound and leave a notice', async () => {
    const { dairy, shop, place, move } = await trade(server.url);
    const order = await place();
    await refused(move(order, 'rejected', { by: shop }), 409, 'bad_transition');
    for (const reason of [undefined, null, ' ', '\u200b']) {
      assert.equal((await refused(move(order, 'rejected', { reason }), 400, 'invalid')).field, 'reason');
    }
    assert.equal(
      (await ok(move(order, 'rejected', { reason: ' Out of stock ' }))).rejectReason,
      'Out of stock',
    );
    async function assertTold(person, words) {
      const { body, quiet } = (await pushesTo(server, person)).at(-1);
      assert.deepEqual([body, quiet], [words, false]);
      assert.equal((await ok(person.get('/notices'))).data[0].body, words);
    }
    await assertTold(shop, 'Sahyadri Dairy rejected your order for Thu 7 Jan, morning: Out of stock');

    const late = await place();
    server.clock.set('2027-01-07T07:00:00+05:30');
    await ok(move(late, 'cancelled', { by: shop }));
    await assertTold(dairy, 'Asha Stores cancelled their order for Thu 7 Jan, morning');
  });

  test('a bulk move takes what was shown, and names what it left', async () => {
    const { dairy, shop, toned, place, move } = await trade(server.url);
    const [plain, edited, cancelled] = await together(3, (n) => place(nthSlot(n)));
    const foreign = await (await trade(server.url)).place();
    await ok(shop.put(`/orders/${edited.id}`, { lines: [line(toned, 1)], version: 1 }));
    await ok(move(cancelled, 'cancelled', { by: shop }));

    const orders = [plain, plain, edited, cancelled, foreign].map(({ id }) => ({ id, version: 1 }));
    await refused(dairy.post('/orders/status', { status: 'rejected', orders }), 400, 'invalid');
    assert.deepEqual(await ok(dairy.post('/orders/status', { status: 'confirmed', orders })), {
      moved: [plain.id],
      skipped: [
        { id: edited.id, code: 'stale' },
        { id: cancelled.id, code: 'bad_transition' },
        { id: foreign.id, code: 'not_found' },
      ],
    });
    assert.equal((await ok(shop.get(`/orders/${plain.id}`))).history.length, 2);
  });

  test('bulk moves that cross move each order once', async () => {
    const { dairy, place } = await trade(server.url);
    const orders = (await together(20, (n) => place(nthSlot(n)))).map(({ id, version }) => ({ id, version }));
    const answers = await together(6, (n) =>
      ok(dairy.post('/orders/status', { status: 'confirmed', orders: n % 2 ? orders : orders.toReversed() })),
    );
    assert.deepEqual(answers.flatMap(({ moved }) => moved).sort(), orders.map(({ id }) => id).sort());
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../../rules/limits.js';
import { ok, refused } from '../support/client.js';
import { START, TOMORROW } from '../support/clock.js';
import { briefLines } from '../support/lines.js';
import { pushesTo } from '../support/pushes.js';
import { onBothDatabases } from '../support/server.js';
import { follow } from '../support/streams.js';
import { freshKey, line, nthSlot, together, trade } from './support.js';

const noticesOf = async (person) => (await ok(person.get('/notices'))).data.map(({ body }) => body);

onBothDatabases('adjusting orders', (server) => {
  test('a shortage changes what is supplied, keeps what was wanted, and tells the shop', async (t) => {
    const { dairy, shop, toned, curd, place, adjusted } = await trade(server.url);
    const order = await place({ lines: [line(toned, 15), line(curd, 2)], note: 'Early' });
    await ok(dairy.patch(`/items/${toned.id}`, { price: 6000, active: false }));
    const stream = await follow(server.url, shop);
    t.after(stream.close);

    const cut = await adjusted(order, [line(toned, 10), line(curd, 2)], { note: ' Plant is down ' });
    assert.deepEqual(cut, {
      ...order,
      lines: [{ ...order.lines[0], quantity: 10 }, order.lines[1]],
      orderedLines: order.lines,
      total: 63000,
      version: 2,
      changes: [
        {
          id: cut.changes[0].id,
          at: START,
          byUid: dairy.uid,
          version: 2,
          reason: 'short',
          note: 'Plant is down',
          orderNote: null,
          lines: [{ itemId: toned.id, name: 'Toned milk', unit: 'L', from: 15, to: 10, wanted: 15 }],
        },
      ],
    });
    assert.deepEqual(await stream.first('order'), cut);
    const words =
      'Sahyadri Dairy changed your order for Thu 7 Jan, morning: 10 L of Toned milk (was 15 L). Short: Plant is down';
    const { body, quiet, target } = (await pushesTo(server, shop)).at(-1);
    assert.deepEqual([body, quiet, target], [words, false, { type: 'order', id: order.id }]);
    assert.deepEqual(await noticesOf(shop), [words]);

    await adjusted(cut, [line(toned, 10)], { reason: 'damaged' });
    assert.deepEqual(await noticesOf(shop), [
      'Sahyadri Dairy changed your order for Thu 7 Jan, morning: no Curd 400 g (was 2 packs), 10 L of Toned milk (15 L ordered). Damaged',
    ]);
  });

  test("what the shop asked for is what it wanted, and an added item takes today's price", async () => {
    const { dairy, toned, curd, place, adjusted } = await trade(server.url);
    const order = await place();
    for (const { id } of [toned, curd]) await ok(dairy.patch(`/items/${id}`, { price: 100 }));
    const more = await adjusted(order, [line(toned, 11), line(curd, 1)], { reason: 'asked' });
    assert.deepEqual([more.total, more.orderedLines], [11 * 5600 + 100, null]);
    assert.equal((await ok(dairy.get(`/items/${curd.id}`))).everOrdered, true);
  });

  test('an emptied order is rejected if pending, cancelled if confirmed, and stays delivered', async () => {
    const { shop, place, move, adjusted } = await trade(server.url);
    const outcomes = await together(3, async (n) => {
      let order = await place(nthSlot(n));
      for (const status of ['confirmed', 'delivered'].slice(0, n)) order = await ok(move(order, status));
      const emptied = await adjusted(order, [], { note: 'No cow milk' });
      assert.deepEqual([emptied.total, emptied.orderedLines], [0, order.lines]);
      assert.deepEqual([emptied.version, emptied.history.at(-1).status], [order.version + 1, emptied.status]);
      return [emptied.status, emptied.rejectReason, emptied.cancelReason];
    });
    assert.deepEqual(outcomes, [
      ['rejected', 'Short: No cow milk', null],
      ['cancelled', null, 'Short: No cow milk'],
      ['delivered', null, null],
    ]);
    assert.deepEqual((await noticesOf(shop)).sort(), [
      'Sahyadri Dairy cancelled your order for Thu 7 Jan, evening. Short: No cow milk',
      'Sahyadri Dairy changed your order for Fri 8 Jan, morning: no Toned milk (was 10 L). Short: No cow milk',
      'Sahyadri Dairy rejected your order for Thu 7 Jan, morning. Short: No cow milk',
    ]);
    await place();
  });

  test('a delivered order can be corrected through the third day after its date, and an open one later', async () => {
    const { shop, toned, place, move, adjust, adjusted } = await trade(server.url);
    const [order, open] = await together(2, (n) => place(nthSlot(n)));
    await ok(move(order, 'confirmed'));
    const delivered = await ok(move(order, 'delivered'));

    server.clock.set('2027-01-10T23:59:59+05:30');
    const corrected = await adjusted(delivered, [line(toned, 9)], { reason: 'damaged' });
    server.clock.advance(1000);
    assert.equal((await noticesOf(shop)).length, 1);
    assert.deepEqual((await ok(adjust(corrected, []))).skipped, [{ id: order.id, code: 'too_late' }]);
    await adjusted(open, [line(toned, 9)]);
  });

  test('one request takes what was shown, and names what it left', async () => {
    const { dairy, shop, toned, curd, place, move, edit, orders } = await trade(server.url);
    const [plain, same, edited, cancelled, inactive, borrowed] = await together(6, (n) => place(nthSlot(n)));
    const other = await trade(server.url);
    const foreign = await other.place();
    await ok(edit(edited, [line(toned, 1)]));
    await ok(move(cancelled, 'cancelled', { by: shop }));
    await ok(dairy.patch(`/items/${curd.id}`, { active: false }));
    const before = await orders();

    const ask = ({ id }, lines = [line(toned, 5)]) => ({ id, version: 1, lines });
    const send = (asked) => dairy.post('/orders/adjust', { reason: 'short', orders: asked });
    await refused(send([ask(plain), ask(plain, [])]), 400, 'invalid');
    await refused(send([ask(plain, [line(toned, 1), line(toned, 2)])]), 400, 'invalid');
    const answer = await ok(
      send([
        ...[plain, edited, cancelled, foreign].map((order) => ask(order)),
        ask(same, [line(toned, 10)]),
        ask(inactive, [line(curd, 1)]),
        ask(borrowed, [line(other.toned, 1)]),
      ]),
    );
    assert.deepEqual(answer, {
      adjusted: [plain.id, same.id],
      skipped: [
        { id: edited.id, code: 'stale' },
        { id: cancelled.id, code: 'bad_transition' },
        { id: foreign.id, code: 'not_found' },
        { id: inactive.id, code: 'item_unavailable' },
        { id: borrowed.id, code: 'item_unavailable' },
      ],
    });
    const others = (all) => all.filter(({ id }) => id !== plain.id);
    assert.deepEqual(others(await orders()), others(before));
    assert.deepEqual(await other.orders(), [foreign]);
  });

  test('the most orders fit in one request, though that is larger than any other may be', async () => {
    const { dairy, toned, fullCream, curd } = await trade(server.url);
    const lines = [toned, fullCream, curd].map((item) => line(item, 999, item.unit));
    const orders = Array.from({ length: LIMITS.ordersPerMove }, (_, n) => ({
      id: `${n}`,
      version: 1,
      lines,
    }));
    const body = { reason: 'short', orders };
    assert.ok(JSON.stringify(body).length > LIMITS.bodyBytes);
    assert.equal((await ok(dairy.post('/orders/adjust', body))).skipped.length, orders.length);
    orders.push({ ...orders[0], id: 'one more' });
    await refused(dairy.post('/orders/adjust', body), 400, 'invalid');
  });

  test('sent twice it changes an order once, and under a key it answers the same', async () => {
    const { shop, toned, place, adjust, orders } = await trade(server.url);
    const order = await place();
    const key = freshKey();
    const answers = await together(3, () => ok(adjust(order, [line(toned, 4)], {}, key)));
    for (const answer of answers) assert.deepEqual(answer, { adjusted: [order.id], skipped: [] });
    assert.equal((await ok(adjust(order, [line(toned, 4)]))).skipped[0].code, 'stale');
    assert.equal((await orders())[0].changes.length, 1);
    assert.equal((await pushesTo(server, shop)).filter(({ title }) => title === 'Order changed').length, 1);
  });

  test("the dashboard and an item's open orders follow what is supplied", async () => {
    const { dairy, toned, curd, place, move, adjusted } = await trade(server.url);
    const lines = [line(toned, 10), line(curd, 2)];
    const [cut, emptied, delivered, confirmed, pending] = await together(5, (n) =>
      place({ ...nthSlot(n), lines }),
    );
    await adjusted(cut, [line(toned, 7)]);
    await adjusted(emptied, []);
    for (const order of [delivered, confirmed]) await ok(move(order, 'confirmed'));
    await ok(move(delivered, 'delivered'));

    const { items, total, rejected } = await ok(dairy.get(`/dashboard?date=${TOMORROW}`));
    assert.deepEqual([briefLines(items), total, rejected], ['7 Toned milk', 1, 1]);
    const first = await ok(dairy.get(`/items/${curd.id}/open-orders?limit=1`));
    const second = await ok(dairy.get(`/items/${curd.id}/open-orders?cursor=${first.next}`));
    assert.deepEqual(
      [first.data, second.data.map(({ id }) => id), second.next],
      [[pending], [confirmed.id], null],
    );
  });
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ok, refused } from '../support/client.js';
import { withJobOnBothDatabases } from './support/server.js';
import { EVERY_DAY, day, line, openShop } from './support/shop.js';

withJobOnBothDatabases('Standing orders over HTTP', (server) => {
  const listOf = async (who, query = '') => (await ok(who.get(`/standing-orders${query}`))).data;

  test('both parties read it, and only its shop changes it', async () => {
    const { stand, terms, shop, dairy, toned, curd } = await openShop(server.url);
    const other = await openShop(server.url);
    const made = await stand({ weekdays: [3, 1, 3], lines: [line(toned, 12), line(curd, 0)] });
    assert.deepEqual(made.weekdays, [1, 3]);
    assert.deepEqual(made.lines, [{ itemId: toned.id, quantity: 12, unit: 'L', name: 'Toned milk' }]);

    const path = `/standing-orders/${made.id}`;
    assert.deepEqual(await ok(dairy.get(path)), made);
    assert.deepEqual(await listOf(dairy, `?retailerUid=${shop.uid}`), [made]);
    assert.deepEqual(await listOf(shop, `?distributorUid=${other.dairy.uid}`), []);
    assert.deepEqual(await listOf(other.dairy, `?retailerUid=${shop.uid}`), []);
    await refused(dairy.patch(path, { paused: true }), 403, 'forbidden');
    for (const call of [other.shop.get(path), other.shop.patch(path, {}), other.shop.delete(path)]) {
      await refused(call, 404, 'not_found');
    }
    await refused(other.shop.post('/standing-orders', terms({ weekdays: [1] })), 403, 'not_connected');
    await refused(shop.patch(path, { lines: [line(other.toned, 1)] }), 422, 'item_unavailable');
  });

  test('bad input names its field and changes nothing', async () => {
    const { stand, shop, toned } = await openShop(server.url);
    const made = await stand();
    const oneDay = { date: day(2), lines: [line(toned, 1)] };
    const cases = [
      ['weekdays', { weekdays: [] }],
      ['weekdays', { weekdays: [7] }],
      ['slot', { slot: 'noon' }],
      ['lines', { lines: [line(toned, 0)] }],
      ['lines', { lines: [line(toned, 1), line(toned, 2)] }],
      ['paused', { paused: 'yes' }],
      ['resumeOn', { resumeOn: day(3) }],
      ['resumeOn', { paused: true, resumeOn: day(0) }],
      ['resumeOn', { paused: true, resumeOn: '9999-12-31' }],
      ['skipDates', { skipDates: ['2027-02-30'] }],
      ['overrides', { overrides: [oneDay, oneDay] }],
      ['overrides', { skipDates: [day(1)], overrides: [{ date: day(2), lines: [] }] }],
    ];
    for (const [field, body] of cases) {
      const error = await refused(shop.patch(`/standing-orders/${made.id}`, body), 400, 'invalid');
      assert.equal(error.field, field);
    }
    assert.deepEqual(await listOf(shop), [made]);
  });

  test('two cannot share a slot and a weekday, however they race', async () => {
    const { stand, terms, shop } = await openShop(server.url);
    const body = terms({ weekdays: [1, 2, 3, 4, 5] });
    const answers = await Promise.all([
      ...[1, 2, 3].map(() => shop.post('/standing-orders', body)),
      ...[1, 2, 3].map((ahead) =>
        shop.post('/orders', terms({ deliveryDate: day(ahead), repeat: { weekdays: [1] } })),
      ),
    ]);
    assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409, 409, 409, 409]);

    const [first] = await listOf(shop);
    const weekend = await stand({ weekdays: [0, 6] });
    await stand({ slot: 'evening', weekdays: [1] });
    const clash = shop.patch(`/standing-orders/${weekend.id}`, { weekdays: [0, 1] });
    assert.equal((await refused(clash, 409, 'standing_order_exists')).standingOrderId, first.id);
  });

  test('a repeated key makes one, also after it was deleted', async () => {
    const { terms, shop } = await openShop(server.url);
    const headers = { 'idempotency-key': randomUUID() };
    const post = () => ok(shop.post('/standing-orders', terms({ weekdays: [1] }), headers));
    const [{ id }, twin] = await Promise.all([post(), post()]);
    await ok(shop.delete(`/standing-orders/${id}`));
    assert.deepEqual([twin.id, (await post()).id, await listOf(shop)], [id, id, []]);
  });

  test('with Repeat, repetition starts after the chosen date', async () => {
    const { order, change, toned, ledger } = await openShop(server.url);
    const { standingOrderId: id } = await order(day(3), { repeat: { weekdays: EVERY_DAY } });
    await change({ id }, { lines: [line(toned, 5)] });
    await server.runJob();
    await server.passDays(3);
    assert.deepEqual(await ledger(), ['01-09 pending 12 Toned milk', '01-10 pending 5 Toned milk']);
  });

  test('with Repeat, both are created or neither', async () => {
    const { order, terms, shop, orders } = await openShop(server.url);
    const repeating = (ahead) =>
      shop.post('/orders', terms({ deliveryDate: day(ahead), repeat: { weekdays: [1] } }));
    await order(day(1));
    await refused(repeating(1), 409, 'order_exists');
    assert.deepEqual(await listOf(shop), []);
    await ok(repeating(2));
    await refused(repeating(3), 409, 'standing_order_exists');
    assert.equal((await orders()).length, 2);
  });

  test("a future date's dashboard expects what the job then orders", async () => {
    const { stand, order, change, setItem, dairy, toned, curd, fullCream } = await openShop(server.url);
    const morning = await stand({ lines: [line(toned, 12), line(curd, 6)] });
    await stand({ slot: 'evening', lines: [line(toned, 5), line(fullCream, 1)] });
    await change(morning, { skipDates: [day(2)], overrides: [{ date: day(3), lines: [line(toned, 20)] }] });
    await order(day(4), { slot: 'evening' });
    await setItem(fullCream, { active: false });

    const dashboard = (ahead) => ok(dairy.get(`/dashboard?date=${day(ahead)}`));
    const expected = async (ahead) =>
      (await dashboard(ahead)).expected.map(
        (item) => `${item.name} ${item.morning}+${item.evening}=${item.quantity}`,
      );
    assert.deepEqual(await Promise.all([0, 2, 3, 4, 30].map(expected)), [
      [],
      ['Toned milk 0+5=5'],
      ['Toned milk 20+5=25'],
      ['Curd 400 g 6+0=6', 'Toned milk 12+0=12'],
      ['Curd 400 g 6+0=6', 'Toned milk 12+5=17'],
    ]);

    const before = await dashboard(1);
    await server.runJob();
    const after = await dashboard(1);
    assert.deepEqual([after.items, after.expected], [before.expected, []]);
  });

  test('an item counts its standing orders, outlives a delete, and tells each shop once what a new price or unit does', async () => {
    const { stand, change, setItem, dairy, toned, curd, fullCream, notices } = await openShop(server.url);
    await change(await stand(), { day: { date: day(2), lines: [line(curd, 1)] } });
    await stand({ slot: 'evening' });
    const uses = async ({ id }) => (await ok(dairy.get(`/items/${id}`))).standingOrders;
    assert.deepEqual(await Promise.all([toned, curd, fullCream].map(uses)), [2, 1, 0]);
    assert.equal((await ok(dairy.delete(`/items/${curd.id}`))).active, false);

    await setItem(fullCream, { price: 1 });
    await setItem(toned, { description: 'Fresh' });
    assert.deepEqual(await notices(), []);
    const told = [];
    for (const [item, change] of [
      [toned, { price: 5800 }],
      [curd, { price: 4000 }],
      [toned, { unit: 'crate', price: 36_000 }],
      [toned, { price: 37_000 }],
      [toned, { unit: 'L', price: 5900 }],
    ]) {
      await setItem(item, change);
      told.push((await notices()).at(-1));
    }
    assert.deepEqual(await notices(), [told[1], told[4]]);
    assert.deepEqual(told, [
      'New price for Toned milk: Sahyadri Dairy now charges ₹58.00 / L. It was ₹56.00. Your standing order will use the new price.',
      'New price for Curd 400 g: Sahyadri Dairy now charges ₹40.00 / pack. It was ₹35.00. Your standing order will use the new price, once the item is available again.',
      'New unit for Toned milk: Sahyadri Dairy now charges ₹360.00 / crate. It was ₹58.00 / L. It is left out of your standing order until you enter a new quantity.',
      'New price for Toned milk: Sahyadri Dairy now charges ₹370.00 / crate. It was ₹360.00. It is left out of your standing order until you enter a new quantity.',
      'New unit for Toned milk: Sahyadri Dairy now charges ₹59.00 / L. It was ₹370.00 / crate. Your standing order will use the new price.',
    ]);
  });

  test('deleting either account removes them', async () => {
    for (const [leaves, stays] of [
      ['shop', 'dairy'],
      ['dairy', 'shop'],
    ]) {
      const pair = await openShop(server.url);
      await pair.stand();
      await ok(pair[leaves].delete('/account'));
      assert.deepEqual([await listOf(pair[stays]), (await server.runJob()).made], [[], 0]);
    }
  });
});

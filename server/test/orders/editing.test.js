import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../../rules/limits.js';
import { runStandingOrders } from '../../standing-orders/job.js';
import { ok, refused } from '../support/client.js';
import { START, TOMORROW } from '../support/clock.js';
import { briefLines } from '../support/lines.js';
import { pushesTo } from '../support/pushes.js';
import { onBothDatabases } from '../support/server.js';
import { freshKey, line, trade } from './support.js';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

onBothDatabases('what an edit touches', (server) => {
  test('an unchanged line keeps its terms, though its item is dearer, inactive or in another unit', async () => {
    const { dairy, toned, fullCream, curd, place, edit } = await trade(server.url);
    const lines = [line(toned, 10, 'L'), line(fullCream, 2, 'L'), line(curd, 4, 'ml-pack')];
    const order = await place({ lines });
    await ok(dairy.patch(`/items/${toned.id}`, { price: 6000 }));
    await ok(dairy.patch(`/items/${fullCream.id}`, { active: false }));
    await ok(dairy.patch(`/items/${curd.id}`, { unit: 'crate', price: 90000 }));

    const noted = await ok(edit(order, lines, { note: 'Back door', expectedTotal: order.total }));
    assert.deepEqual([noted.lines, noted.total, noted.orderedLines], [order.lines, order.total, null]);
    const more = await ok(edit(noted, [line(toned, 11), ...lines.slice(1)]));
    assert.deepEqual(more.lines, [
      { ...order.lines[0], unitPrice: 6000, quantity: 11 },
      ...order.lines.slice(1),
    ]);
    const refusal = await refused(edit(more, [line(fullCream, 3)]), 422, 'item_unavailable');
    assert.deepEqual(refusal.itemIds, [fullCream.id]);
  });

  test('each is kept with who, when and both quantities, and one that changes nothing leaves no trace', async () => {
    const { dairy, shop, toned, curd, place, edit } = await trade(server.url);
    const order = await place({ note: 'Early' });
    assert.deepEqual(await ok(edit(order, [line(toned, 10)], { note: 'Early' })), order);
    assert.equal((await pushesTo(server, dairy)).at(-1).title, 'New order');

    const { changes, history } = await ok(edit(order, [line(curd, 900)]));
    assert.deepEqual(history, order.history);
    assert.deepEqual(changes, [
      {
        id: changes[0].id,
        at: START,
        byUid: shop.uid,
        version: 2,
        reason: 'edited',
        note: null,
        orderNote: { from: 'Early', to: null },
        lines: [
          { itemId: toned.id, name: 'Toned milk', unit: 'L', from: 10, to: 0, wanted: 0 },
          { itemId: curd.id, name: 'Curd 400 g', unit: 'ml-pack', from: 0, to: 900, wanted: 900 },
        ],
      },
    ]);
    assert.deepEqual((await ok(dairy.get(`/orders/${order.id}`))).changes, changes);
  });

  test('it cannot give back what the distributor took off', async () => {
    const { toned, curd, place, edit, adjusted } = await trade(server.url);
    const cut = await adjusted(await place({ lines: [line(toned, 15), line(curd, 2)] }), [line(curd, 2)]);
    await refused(edit(cut, [line(toned, 15)]), 422, 'item_unavailable');
    const edited = await ok(edit(cut, [line(toned, 20), line(curd, 3)]));
    assert.deepEqual(
      [briefLines(edited.lines), briefLines(edited.orderedLines)],
      ['3 Curd 400 g', '20 Toned milk, 3 Curd 400 g'],
    );
  });

  test('a total other than the one expected is refused, and the key stays free', async () => {
    const { dairy, toned, post, edit, orders } = await trade(server.url);
    await ok(dairy.patch(`/items/${toned.id}`, { price: 6000 }));
    const key = freshKey();
    for (const repeat of [null, { weekdays: [1] }]) {
      const refusal = await refused(post({ expectedTotal: 56000, repeat }, key), 409, 'total_changed');
      assert.equal(refusal.total, 60000);
    }
    assert.deepEqual([await orders(), (await ok(dairy.get('/standing-orders'))).data], [[], []]);

    const order = await ok(post({ expectedTotal: 60000 }, key));
    await ok(dairy.patch(`/items/${toned.id}`, { price: 7000 }));
    assert.deepEqual(await ok(post({ expectedTotal: 60000 }, key)), order);
    const refusal = await refused(
      edit(order, [line(toned, 2)], { expectedTotal: 12000 }),
      409,
      'total_changed',
    );
    assert.deepEqual([refusal.total, await orders()], [14000, [order]]);
  });

  test("a standing order's day, or an order in its place, is an edit too", async () => {
    const { dairy, shop, toned, curd, post, orders } = await trade(server.url);
    const lines = [line(toned, 10), line(curd, 1)];
    const schedule = { distributorUid: dairy.uid, weekdays: EVERY_DAY, slot: 'morning', lines };
    const { id } = await ok(shop.post('/standing-orders', schedule));
    await runStandingOrders(server.context);
    await ok(dairy.patch(`/items/${toned.id}`, { price: 6000 }));

    const day = { date: TOMORROW, lines: [line(toned, 10), line(curd, 2)] };
    await ok(shop.patch(`/standing-orders/${id}`, { day }));
    const replacement = { lines: [line(toned, 10), line(curd, 3)], replacesRepetition: true };
    const { total } = await refused(post({ ...replacement, expectedTotal: 70500 }), 409, 'total_changed');
    await ok(post({ ...replacement, expectedTotal: total }));

    const [order] = await orders();
    assert.equal(order.total, 56000 + 3 * 3500);
    assert.deepEqual(
      order.changes.map(({ reason, byUid, lines: [{ from, to }] }) => [reason, byUid, from, to]),
      [
        ['edited', shop.uid, 1, 2],
        ['edited', shop.uid, 2, 3],
      ],
    );
  });

  test("each party's changes are limited, and neither uses up the other's", async () => {
    const { toned, place, edit, adjust, adjusted } = await trade(server.url);
    const order = await place();
    const allUsed = async ({ id }, byUid) => {
      const changes = JSON.stringify(Array(LIMITS.changesPerParty).fill({ ...change, byUid }));
      await server.context.write((tx) =>
        tx.db.updateTable('orders').set({ changes }).where('id', '=', id).execute(),
      );
    };
    const edited = await ok(edit(order, [line(toned, 9)]));
    const [change] = edited.changes;

    await allUsed(order, order.retailerUid);
    await refused(edit(edited, [line(toned, 8)]), 409, 'too_many_changes');
    const cut = await adjusted(edited, [line(toned, 7)]);
    await allUsed(order, order.distributorUid);
    assert.deepEqual((await ok(adjust(cut, []))).skipped, [{ id: order.id, code: 'too_many_changes' }]);
  });

  test("a deleted account's details leave the notes of changes", async () => {
    const { dairy, shop, toned, place, edit, adjusted, move } = await trade(server.url);
    const order = await place({ note: 'Ask for Asha Stores' });
    const edited = await ok(edit(order, [line(toned, 10)], { note: `Ring ${shop.phone}` }));
    const cleared = await ok(edit(edited, [line(toned, 10)]));
    await adjusted(cleared, [line(toned, 8)], { note: 'Asha Stores phoned' });
    for (const status of ['confirmed', 'delivered']) await ok(move(order, status));

    server.clock.set('2027-01-20T10:00:00+05:30');
    await ok(shop.delete('/account'));
    const { changes } = await ok(dairy.get(`/orders/${order.id}`));
    assert.deepEqual(
      changes.map(({ note, orderNote }) => note ?? orderNote),
      [
        { from: 'Ask for Deleted account', to: 'Ring [removed]' },
        { from: 'Ring [removed]', to: null },
        'Deleted account phoned',
      ],
    );
  });
});

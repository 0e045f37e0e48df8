import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, dateAfter } from '../../../rules/dates.js';
import { pruneExpiredRows } from '../../workflows/pruning.js';
import { ok, refused } from '../support/client.js';
import { TOMORROW } from '../support/clock.js';
import { pushesTo } from '../support/pushes.js';
import { onBothDatabases } from '../support/server.js';
import { freshKey, line, together, trade } from './support.js';

const settle = (shop, key) => shop.delete(`/idempotency-keys/${key['idempotency-key']}`);

onBothDatabases('idempotency keys', (server) => {
  for (const [kind, changes] of Object.entries({ plain: {}, repeating: { repeat: { weekdays: [1] } } })) {
    test(`calls at once under one key all get the one ${kind} order, and it is pushed once`, async () => {
      const { dairy, post, orders } = await trade(server.url);
      const key = freshKey();
      const answers = await together(20, () => post(changes, key));
      const [order, ...others] = await orders();
      assert.deepEqual(others, []);
      for (const { status, body } of answers) assert.deepEqual([status, body], [201, order]);
      assert.equal((await pushesTo(server, dairy)).filter(({ target }) => target.id === order.id).length, 1);
    });
  }

  test('a repeat gets its order after it was cancelled and its slot closed, however it is spelled', async () => {
    const { shop, wish, post, move, orders } = await trade(server.url);
    const key = freshKey();
    const order = await ok(post({}, key));
    await ok(move(order, 'cancelled', { by: shop }));
    server.clock.advance(29 * DAY_MS);

    const reordered = Object.fromEntries(Object.entries(wish()).reverse());
    const again = await shop.post('/orders', reordered, {
      'idempotency-key': key['idempotency-key'].toUpperCase(),
    });
    assert.deepEqual([again.status, again.body.id, again.body.status], [201, order.id, 'cancelled']);
    assert.equal((await orders()).length, 1);
  });

  test('a key belongs to one body, one route and one account', async () => {
    const { shop, toned, wish, post, anotherShop } = await trade(server.url);
    const key = freshKey();
    const order = await ok(post({}, key));
    await refused(post({ slot: 'evening' }, key), 422, 'key_reused');
    await refused(
      shop.put(`/orders/${order.id}`, { lines: [line(toned, 1)], version: 1 }, key),
      422,
      'key_reused',
    );
    const other = await anotherShop();
    assert.notEqual((await ok(other.post('/orders', wish(), key))).id, order.id);
    await refused(post({}, { 'idempotency-key': 'not a uuid' }), 400, 'invalid');
  });

  test('a refusal does not use the key up', async () => {
    const { dairy, toned, post } = await trade(server.url);
    const key = freshKey();
    await ok(dairy.patch(`/items/${toned.id}`, { active: false }));
    await refused(post({}, key), 422, 'item_unavailable');
    await ok(dairy.patch(`/items/${toned.id}`, { active: true }));
    await ok(post({}, key));
  });

  test('an edit sent many times is made once', async () => {
    const { shop, toned, place } = await trade(server.url);
    const { id } = await place();
    const key = freshKey();
    const answers = await together(10, () =>
      ok(shop.put(`/orders/${id}`, { lines: [line(toned, 3)], version: 1 }, key)),
    );
    assert.deepEqual(new Set(answers.map(({ version }) => version)), new Set([2]));
    assert.deepEqual(await ok(settle(shop, key)), { id });
  });

  test('a key that was settled as unused never makes an order', async () => {
    const { shop, post, orders } = await trade(server.url);
    const key = freshKey();
    assert.equal((await settle(shop, key)).status, 204);
    await refused(post({}, key), 422, 'key_reused');
    assert.equal((await settle(shop, key)).status, 204);
    assert.deepEqual(await orders(), []);
  });

  test('settling a key while its write is on the way tells the truth', async () => {
    const { shop, post, orders } = await trade(server.url);
    const madeIds = [];
    for (let n = 0; n < 28; n += 1) {
      const key = freshKey();
      const slot = { deliveryDate: dateAfter(TOMORROW, n >> 1), slot: n % 2 ? 'evening' : 'morning' };
      // Each side gets a head start of a request now and then, so that both win some rounds.
      const after = (turn, call) => (n % 4 === turn ? shop.get('/health').then(call) : call());
      const [written, settled] = await Promise.all([
        after(0, () => post(slot, key)),
        after(1, () => settle(shop, key)),
      ]);
      assert.deepEqual(
        [written.status, written.body.id],
        settled.status === 200 ? [201, settled.body.id] : [422, undefined],
      );
      if (settled.body) madeIds.push(settled.body.id);
    }
    assert.deepEqual((await orders()).map(({ id }) => id).sort(), madeIds.sort());
  });

  test('after 30 days a key is free, and its row is removed', async () => {
    const { shop, post } = await trade(server.url);
    const [reused, forgotten] = [freshKey(), freshKey()];
    await ok(post({}, reused));
    await ok(post({ slot: 'evening' }, forgotten));
    server.clock.advance(30 * DAY_MS + 1);
    await ok(post({ deliveryDate: '2027-02-10' }, reused));

    await pruneExpiredRows(server.context);
    const keys = server.context.db.selectFrom('idempotencyKeys').select('key').where('uid', '=', shop.uid);
    assert.deepEqual(await keys.execute(), [{ key: reused['idempotency-key'] }]);
  });
});

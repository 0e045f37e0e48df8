import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ADJUST_REASONS, linesWith, shareOut } from '../../../rules/adjustments.js';
import { EDITED } from '../../../rules/order-changes.js';
import { isCountedOrder } from '../../../rules/order-status.js';
import { ok } from '../support/client.js';
import { TOMORROW } from '../support/clock.js';
import { IS_LONG_RUN } from '../support/length.js';
import { listShop } from '../support/people.js';
import { onBothDatabases } from '../support/server.js';
import { follow } from '../support/streams.js';
import { line, several, trade } from './support.js';

const holds = (runs, ...parts) =>
  fc.assert(fc.asyncProperty(...parts), { seed: 2027, numRuns: IS_LONG_RUN ? runs * 10 : runs });

const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

const quantityOf = (lines, { id }) => lines.find(({ itemId }) => itemId === id)?.quantity ?? 0;

const anyStep = fc.record({
  reason: fc.constantFrom(EDITED, EDITED, ...ADJUST_REASONS),
  quantities: fc.array(fc.constantFrom(0, 3, 10, 10, 15), { minLength: 3, maxLength: 3 }),
  itemChange: fc.constantFrom(
    null,
    null,
    { price: 100 },
    { price: 7300 },
    { active: false },
    { active: true },
  ),
  changedItem: fc.nat(2),
});

onBothDatabases('totals', (server) => {
  test('after any edits and adjustments, the total is that of the lines, and the changes lead to them', async () => {
    const { dairy, shop, toned, fullCream, curd, place, move, edit, adjust } = await trade(server.url);
    const items = [toned, fullCream, curd];
    let changesSeen = 0;

    await holds(10, fc.array(anyStep, { minLength: 3, maxLength: 7 }), async (steps) => {
      await ok(dairy.patch(`/items/${toned.id}`, { active: true }));
      const placed = await place();
      let order = placed;
      for (const { reason, quantities, itemChange, changedItem } of steps) {
        if (itemChange) await ok(dairy.patch(`/items/${items[changedItem].id}`, itemChange));
        const lines = items.map((item, index) => line(item, quantities[index]));
        const { status, body } = await (reason === EDITED
          ? edit(order, lines)
          : adjust(order, lines, { reason }));
        assert.ok(status < 500);
        const before = order;
        order = await ok(shop.get(`/orders/${order.id}`));
        if (status !== 200 || body.skipped?.length) assert.deepEqual(order, before);

        assert.equal(order.total, sum(order.lines.map(({ unitPrice, quantity }) => unitPrice * quantity)));
        assert.equal(order.version, 1 + order.changes.length);
        assert.equal(isCountedOrder(order), order.lines.length > 0);
      }

      const changed = order.changes.flatMap((change) => change.lines);
      const dashboard = await ok(dairy.get(`/dashboard?date=${TOMORROW}`));
      for (const item of items) {
        const moves = changed.filter(({ itemId }) => itemId === item.id).map(({ from, to }) => to - from);
        const supplied = quantityOf(order.lines, item);
        assert.equal(quantityOf(placed.lines, item) + sum(moves), supplied);
        assert.equal(quantityOf(dashboard.items, item), supplied);
      }
      changesSeen += order.changes.length;
      if (isCountedOrder(order)) await ok(move(order, 'cancelled', { by: shop }));
    });
    assert.ok(changesSeen > 15, `Only ${changesSeen} changes were made`);
  });

  test('however a shortage is shared out, exactly what there is gets loaded', async (t) => {
    const { dairy, toned, curd, postFor, orders } = await trade(server.url);
    // More than are announced one by one.
    const shops = await several(105, (n) => listShop(dairy, { businessName: `Shop ${n}` }));
    const linesOf = (n) => [line(toned, 1 + ((n * 7) % 40)), line(curd, 1)];
    await several(shops.length, (n) => ok(postFor(shops[n].retailerUid, { lines: linesOf(n) })));
    const placed = await orders();
    const wanted = placed.map(({ lines }) => quantityOf(lines, toned));
    const stream = await follow(server.url, dairy);
    t.after(stream.close);

    let current = placed;
    await holds(5, fc.nat(sum(wanted)), async (available) => {
      const shares = shareOut(available, wanted);
      const asked = current.map((order, n) => ({ ...order, lines: linesWith(order, toned.id, shares[n]) }));
      const { skipped } = await ok(dairy.post('/orders/adjust', { reason: 'short', orders: asked }));
      assert.deepEqual(skipped, []);

      current = await orders();
      current.forEach(({ lines, orderedLines }, n) => {
        assert.equal(quantityOf(orderedLines ?? lines, toned), wanted[n]);
        assert.ok(quantityOf(lines, toned) <= wanted[n]);
      });
      const { items } = await ok(dairy.get(`/dashboard?date=${TOMORROW}`));
      assert.deepEqual([quantityOf(items, toned), quantityOf(items, curd)], [available, shops.length]);
    });
    assert.deepEqual(await stream.first('orders'), { dates: [TOMORROW] });
  });
});

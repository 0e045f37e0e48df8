import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import {
  UNITS,
  indexItems,
  linesProblem,
  linesSummary,
  priceLines,
  readQuantity,
  requestedLines,
} from '../order-lines.js';
import { ORDER_STATUSES, isOpenOrder, orderMovesFor } from '../order-status.js';
import { anyScript, anyText, holds } from './support.js';

const id = fc.constantFrom(...'abcdef');
const unit = fc.constantFrom(...UNITS);
const catalogue = fc
  .array(fc.record({ id, name: fc.string(), unit, price: fc.nat(100_000_000), active: fc.boolean() }))
  .map(indexItems);
const wanted = fc.uniqueArray(
  fc.record({
    itemId: id,
    quantity: fc.oneof(fc.constant(0), fc.nat(999)),
    unit: fc.option(unit, { nil: undefined }),
  }),
  { selector: (line) => line.itemId },
);

it('prices or sets aside every wanted line, and never changes its unit', () =>
  holds(wanted, catalogue, (asked, items) => {
    const { lines, unavailable, total } = priceLines(asked, items);
    let expected = 0n;
    for (const line of asked) {
      const item = items.get(line.itemId);
      const available = Boolean(item?.active) && [undefined, item.unit].includes(line.unit);
      assert.equal(unavailable.includes(line), line.quantity > 0 && !available);
      assert.equal(
        lines.some(({ itemId }) => itemId === line.itemId),
        line.quantity > 0 && available,
      );
      if (available) expected += BigInt(item.price) * BigInt(line.quantity);
    }
    assert.equal(BigInt(total), expected);
  }));

it('prices an order sent again just as before', () =>
  holds(wanted, catalogue, (asked, items) => {
    const { lines, total } = priceLines(asked, items);
    assert.deepEqual(priceLines(requestedLines(lines), items), { lines, total, unavailable: [] });
  }));

it('wants one quantity above 0, and each item once', () =>
  holds(wanted, (lines) => {
    assert.equal(
      linesProblem(lines) === null,
      lines.some((line) => line.quantity > 0),
    );
    assert.ok(linesProblem([...lines, ...lines]));
  }));

it('reads whole quantities up to 999 in any script, and nothing else', () => {
  holds(
    fc.nat(1500),
    anyScript,
    (count, inScript) => readQuantity(inScript(` ${count} `)).value === (count > 999 ? undefined : count),
  );
  holds(anyText, (text) => Boolean(readQuantity(`1.${text}`).problem));
});

it('sums up lines so that no quantity runs into a name', () => {
  const lines = [
    { name: 'Toned 1 L', unit: 'ml-pack', quantity: 9 },
    { name: '500 ml Curd', unit: 'crate', quantity: 1 },
    { name: 'Paneer', unit: 'kg', quantity: 0 },
  ];
  assert.equal(linesSummary(lines), '9 packs of Toned 1 L, 1 crate of 500 ml Curd, no Paneer');
  assert.equal(linesSummary(lines, 1), '9 packs of Toned 1 L, +2 more');
});

it('lets only open orders move, and never back', () => {
  for (const status of ORDER_STATUSES) {
    const moves = ['retailer', 'distributor'].flatMap((role) => orderMovesFor(role, status));
    assert.equal(moves.length > 0, isOpenOrder({ status }));
    assert.ok(moves.every((to) => ORDER_STATUSES.indexOf(to) > ORDER_STATUSES.indexOf(status)));
  }
});

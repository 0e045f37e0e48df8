import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { ADJUST_REASONS, adjustedLines, linesWith, mayAdjust, shareOut } from '../adjustments.js';
import { EDITED, editedLines, linesChanged, suppliedAndWanted, wantedLines } from '../order-changes.js';
import { indexItems, totalOf } from '../order-lines.js';
import { DEFAULT_HOURS, withoutOwnHours } from '../slots.js';
import { calendarFor } from '../zoned-calendar.js';
import { holds } from './support.js';

const AGREED = 5000;
const TODAYS = 6000;
const IDS = ['milk', 'curd', 'ghee'];

const catalogue = (changes = {}) =>
  indexItems(IDS.map((id) => ({ id, name: id, unit: 'L', price: TODAYS, active: true, ...changes[id] })));
const line = (itemId, quantity, unitPrice = AGREED, unit = 'L') => ({
  itemId,
  name: itemId,
  unit,
  unitPrice,
  quantity,
});
const ask = (quantities) => Object.entries(quantities).map(([itemId, quantity]) => ({ itemId, quantity }));
const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

const placed = { lines: [line('milk', 15), line('curd', 6)], orderedLines: null };
const short = { lines: [line('milk', 10), line('curd', 6)], orderedLines: placed.lines };
const noMilk = { lines: [line('curd', 6)], orderedLines: placed.lines };

describe('An edit', () => {
  test("keeps an unchanged line's terms, whatever became of its item, and gives the rest today's", () => {
    for (const milk of [{}, { active: false }, { unit: 'crate' }]) {
      const { lines, unavailable } = editedLines(
        placed,
        ask({ milk: 15, curd: 7, ghee: 1 }),
        catalogue({ milk }),
      );
      assert.deepEqual(lines, [line('milk', 15), line('curd', 7, TODAYS), line('ghee', 1, TODAYS)]);
      assert.deepEqual(unavailable, []);
    }
  });

  test('cannot change an item that is off sale, but can remove it or take its new unit', () => {
    const inactive = catalogue({ milk: { active: false } });
    assert.deepEqual(editedLines(placed, ask({ milk: 9, curd: 6 }), inactive).unavailable, ask({ milk: 9 }));
    assert.deepEqual(editedLines(placed, ask({ curd: 6 }), inactive).lines, [line('curd', 6)]);

    const inCrates = [{ itemId: 'milk', quantity: 15, unit: 'crate' }, ...ask({ curd: 6 })];
    const edited = editedLines(placed, inCrates, catalogue({ milk: { unit: 'crate' } }));
    assert.deepEqual(edited.lines[0], line('milk', 15, TODAYS, 'crate'));
    const moves = linesChanged(placed, edited).map(({ unit, from, to }) => [unit, from, to]);
    assert.deepEqual(moves, [
      ['L', 15, 0],
      ['crate', 0, 15],
    ]);
  });

  test('never undoes a shortage', () => {
    const milkAfter = (order, milk) => {
      const edited = editedLines(order, ask({ milk, curd: 8 }), catalogue());
      const { quantity, wanted } = suppliedAndWanted(edited).find(({ itemId }) => itemId === 'milk');
      return [quantity, wanted, edited.capped.length];
    };
    assert.deepEqual(milkAfter(short, 10), [10, 15, 0]);
    assert.deepEqual(milkAfter(short, 15), [10, 15, 1]);
    assert.deepEqual(milkAfter(short, 20), [10, 20, 1]);
    assert.deepEqual(milkAfter(short, 4), [4, 4, 0]);
    assert.deepEqual(milkAfter(noMilk, 0), [0, 15, 0]);
    assert.deepEqual(milkAfter(noMilk, 15), [0, 15, 1]);
    assert.equal(editedLines(short, ask({ curd: 6 }), catalogue()).orderedLines, null);
  });
});

describe('An adjustment', () => {
  const adjust = (order, quantities, reason, items = catalogue()) =>
    adjustedLines(order, ask(quantities), reason, items);

  test('changes what was wanted only when the shop asked, and only on the lines that it touches', () => {
    assert.deepEqual(adjust(placed, { milk: 10, curd: 6 }, 'short').orderedLines, placed.lines);
    assert.equal(adjust(placed, { milk: 10, curd: 6 }, 'asked').orderedLines, null);
    assert.deepEqual(adjust(short, { milk: 10, curd: 9 }, 'asked').orderedLines, [
      line('milk', 15),
      line('curd', 9),
    ]);
  });

  test("brings a line back at its agreed price, and adds an item at today's", () => {
    const back = adjust(noMilk, { milk: 15, curd: 6 }, 'other', catalogue({ milk: { active: false } }));
    assert.deepEqual([back.lines, back.orderedLines], [placed.lines, null]);
    const instead = adjust(noMilk, { curd: 6, ghee: 2 }, 'short');
    assert.deepEqual(instead.lines, [line('curd', 6), line('ghee', 2, TODAYS)]);
    assert.ok(instead.orderedLines.every(({ itemId }) => itemId !== 'ghee'));
    const offSale = adjust(placed, { ghee: 2 }, 'asked', catalogue({ ghee: { active: false } }));
    assert.deepEqual(offSale.unavailable, ask({ ghee: 2 }));
  });

  test('can be asked for one item at a time', () => {
    assert.deepEqual(linesWith(placed, 'milk', 0), ask({ curd: 6 }));
    assert.deepEqual(linesWith(noMilk, 'milk', 3), ask({ milk: 3, curd: 6 }));
  });

  test('is allowed on an open order, and on a delivered one through the third day after its date', () => {
    const may = (status, today) => mayAdjust({ status, deliveryDate: '2027-01-30' }, today);
    assert.deepEqual([may('pending', '2027-03-01'), may('confirmed', '2027-03-01')], [true, true]);
    assert.deepEqual([may('delivered', '2027-02-02'), may('delivered', '2027-02-03')], [true, false]);
    assert.deepEqual([may('rejected', '2027-01-30'), may('cancelled', '2027-01-30')], [false, false]);
  });
});

test('after any edits and adjustments, the total is that of the lines, and the changes lead to them', () => {
  const anyStep = fc.tuple(
    fc.constantFrom(EDITED, ...ADJUST_REASONS),
    fc.dictionary(fc.constantFrom(...IDS), fc.constantFrom(0, 3, 6, 10, 15)),
  );
  const quantities = (lines) => Object.fromEntries(lines.map((each) => [each.itemId, each.quantity]));
  holds(fc.array(anyStep, { maxLength: 8 }), (steps) => {
    let order = placed;
    const replayed = new Map(Object.entries(quantities(placed.lines)));
    for (const [reason, asked] of steps) {
      const next =
        reason === EDITED
          ? editedLines(order, ask(asked), catalogue())
          : adjustedLines(order, ask(asked), reason, catalogue());
      for (const { itemId, from, to } of linesChanged(order, next)) {
        assert.equal(replayed.get(itemId) ?? 0, from);
        replayed.set(itemId, to);
      }
      assert.equal(next.total, totalOf(next.lines));
      assert.deepEqual(
        quantities(next.lines),
        Object.fromEntries([...replayed].filter(([, each]) => each > 0)),
      );
      assert.notDeepEqual(next.orderedLines, next.lines);
      if (![EDITED, 'asked'].includes(reason)) {
        assert.deepEqual(quantities(wantedLines(next)), quantities(wantedLines(order)));
      }
      order = next;
    }
  });
});

describe('Sharing out', () => {
  test('adds up exactly, never passes what was wanted, and is within a unit of the proportion', () => {
    holds(
      fc.array(fc.nat(999), { maxLength: 40 }),
      fc.double({ min: 0, max: 1.2, noNaN: true }),
      (wanted, part) => {
        const available = Math.round(sum(wanted) * part);
        const given = Math.min(available, sum(wanted));
        const shares = shareOut(available, wanted);
        assert.equal(sum(shares), given);
        shares.forEach((share, index) => {
          assert.ok(Number.isInteger(share) && share >= 0 && share <= wanted[index]);
          assert.ok(Math.abs(share - (wanted[index] * given) / (sum(wanted) || 1)) < 1);
          assert.ok(wanted.every((other, at) => other <= wanted[index] || shares[at] >= share));
        });
      },
    );
  });

  test('breaks ties for the larger order, and then the earlier', () => {
    assert.deepEqual(shareOut(2, [1, 3]), [0, 2]);
    assert.deepEqual(shareOut(10, [5, 5, 5]), [4, 3, 3]);
  });
});

test("a distributor's own closing times do not bind it, but its closed dates and the usual limits do", () => {
  const early = { daysBefore: 1, time: '18:00' };
  holds(fc.nat(48 * 60), (minutes) => {
    const now = Date.parse('2027-01-06T00:00:00Z') + minutes * 60_000;
    const calendarWith = (hours) =>
      calendarFor({ timeZone: 'Asia/Kolkata', hours, closedDates: ['2027-01-08'] }, now);
    assert.deepEqual(
      withoutOwnHours(calendarWith({ morning: early, evening: early })),
      calendarWith(DEFAULT_HOURS),
    );
  });
});

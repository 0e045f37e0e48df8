import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { HOUR_MS, dateAfter } from '../dates.js';
import { indexItems, totalOf } from '../order-lines.js';
import { ORDER_STATUSES, isCountedOrder } from '../order-status.js';
import { remindersFor } from '../planning/reminders.js';
import { DEFAULT_HOURS, SLOTS, isSlotOpen } from '../slots.js';
import { chosenLinesProblem, comparedLines, mergedLines, withQuantity } from '../usual-lines.js';
import { isFor, likelySlot, likelyPartner, offersOn } from '../planning/usual-offer.js';
import { farAboveUsual, ordersUpTo, usualLines, usualOrder, usualSlots } from '../usual.js';
import { calendarFor } from '../zoned-calendar.js';

const RUNS = { seed: 20270106, numRuns: 300 };
const TODAY = '2027-01-06';
const TOMORROW = '2027-01-07';
const MIDNIGHT = Date.parse('2027-01-06T00:00:00+05:30');
const ITEMS = ['milk', 'curd', 'ghee'].map((id) => ({ id, name: id, unit: 'L', price: 5600, active: true }));

const line = (itemId, quantity, unit = 'L') => ({ itemId, name: itemId, unit, unitPrice: 5000, quantity });

const order = (days, slot, lines = [line('milk', 10)], status = 'delivered') => ({
  id: `${days} ${slot} ${status}`,
  deliveryDate: dateAfter(TODAY, days),
  slot,
  lines,
  status,
  history: [{ status: 'pending' }],
});

const partnerAt = (hour, orders, rest) => ({
  connected: true,
  calendar: calendarFor(
    { timeZone: 'Asia/Kolkata', hours: DEFAULT_HOURS, closedDates: [] },
    MIDNIGHT + hour * HOUR_MS,
  ),
  itemsById: indexItems(ITEMS),
  orders,
  standingOrders: [],
  unsent: [],
  ...rest,
});

const everyMorning = (rest) => ({
  ...{ id: 'standing', slot: 'morning', weekdays: [0, 1, 2, 3, 4, 5, 6], lines: [line('milk', 5)] },
  ...{ startsOn: TOMORROW, decidedThrough: TODAY, paused: false, skipDates: [], overrides: [], outcomes: [] },
  ...rest,
});

const anySlot = fc.constantFrom(...SLOTS);
const anyLines = fc.uniqueArray(
  fc
    .tuple(
      fc.constantFrom('milk', 'curd', 'ghee'),
      fc.integer({ min: 1, max: 999 }),
      fc.constantFrom('L', 'crate'),
    )
    .map((parts) => line(...parts)),
  { minLength: 1, selector: ({ itemId }) => itemId },
);
const anyOrders = fc.uniqueArray(
  fc
    .tuple(fc.integer({ min: -6, max: 2 }), anySlot, anyLines, fc.constantFrom(...ORDER_STATUSES))
    .map((parts) => order(...parts)),
  { selector: ({ deliveryDate, slot }) => deliveryDate + slot },
);

describe('What is usual', () => {
  test('a slot is usual on more than a third of the days, and undelivered orders do not count', () => {
    const mornings = [-1, -2, -3].map((days) => order(days, 'morning'));
    assert.deepEqual(usualSlots([...mornings, order(-1, 'evening')]), ['morning']);
    assert.deepEqual(usualSlots([...mornings, order(-1, 'evening'), order(-2, 'evening')]), SLOTS);
    assert.deepEqual(usualSlots([order(-1, 'evening', undefined, 'rejected')]), []);
  });

  test("the last quantities are the slot's own where it has them", () => {
    const orders = [order(-1, 'evening', [line('milk', 3), line('curd', 2)]), order(-2, 'morning')];
    assert.deepEqual(usualLines(orders, 'morning'), [line('milk', 10), line('curd', 2)]);
  });

  test('100 for 10 is far above; 20 for 10, 5 for 1, a new item and a new unit are not', () => {
    const orders = [order(-1, 'morning', [line('milk', 10), line('curd', 1)])];
    assert.deepEqual(farAboveUsual([line('milk', 100)], orders), [{ ...line('milk', 100), usual: 10 }]);
    const fine = [line('milk', 20), line('curd', 5), line('ghee', 999), line('milk', 100, 'crate')];
    assert.deepEqual(farAboveUsual(fine, orders), []);
    assert.equal(farAboveUsual([line('milk', 100)], [], [line('milk', 10)]).length, 1);
    assert.deepEqual(farAboveUsual([line('milk', 100)], orders, [line('milk', 100)]), []);
  });

  test('the usual order is the last, unless that was far from usual', () => {
    const usualAfter = (...quantities) => {
      const orders = quantities.map((quantity, day) => order(day - 10, 'morning', [line('milk', quantity)]));
      return usualOrder(orders, 'morning').lines[0].quantity;
    };
    assert.equal(usualAfter(10, 10, 12), 12);
    assert.equal(usualAfter(10, 10, 20), 20);
    assert.equal(usualAfter(10, 12, 11, 36, 40), 11);
    assert.equal(usualAfter(2, 2, 6), 2);
    assert.equal(usualAfter(30, 30, 5), 30);
    assert.equal(usualAfter(10, 10, 30, 30, 30), 30);
  });

  test("a shortage does not shrink tomorrow's offer, even one that left nothing", () => {
    const cutTo = (lines, status) => ({
      ...order(0, 'morning', lines, status),
      orderedLines: [line('milk', 15)],
    });
    for (const today of [cutTo([line('milk', 10)], 'delivered'), cutTo([], 'rejected')]) {
      const [offer] = offersOn(partnerAt(12, [today]), TOMORROW);
      assert.equal(offer.lines[0].quantity, 15);
    }
  });

  test('nothing that stood lately is far above the usual', () => {
    const property = fc.property(anyOrders, (orders) => {
      const lines = orders.filter(isCountedOrder).flatMap((each) => each.lines);
      assert.deepEqual(farAboveUsual(lines, orders), []);
    });
    fc.assert(property, RUNS);
  });
});

describe('The one-tap offer', () => {
  const history = [order(-1, 'morning')];
  const slotsOffered = (partner, date = TOMORROW) => offersOn(partner, date).map(({ slot }) => slot);

  test("is only ever for an open, empty slot, with an earlier order's lines at today's prices", () => {
    const anyUnsent = fc.array(fc.record({ deliveryDate: fc.constantFrom(TODAY, TOMORROW), slot: anySlot }), {
      maxLength: 1,
    });
    let offersSeen = 0;
    const property = fc.property(
      anyOrders,
      anyUnsent,
      fc.nat(23),
      fc.constantFrom(TODAY, TOMORROW),
      (orders, unsent, hour, date) => {
        const partner = partnerAt(hour, orders, { unsent });
        for (const { slot, lines, dropped, total, fromOrderId } of offersOn(partner, date)) {
          offersSeen += 1;
          const source = orders.find(({ id }) => id === fromOrderId);
          assert.ok(isSlotOpen(partner.calendar, date, slot));
          assert.ok(![...unsent, ...orders.filter(isCountedOrder)].some(isFor(date, slot)));
          assert.ok(source.slot === slot && source.deliveryDate < date && isCountedOrder(source));
          const inLitres = source.lines.filter(({ unit }) => unit === 'L');
          assert.deepEqual(
            lines,
            inLitres.map((each) => ({ ...each, unitPrice: 5600 })),
          );
          assert.deepEqual([total, dropped.length], [totalOf(lines), source.lines.length - lines.length]);
        }
      },
    );
    fc.assert(property, RUNS);
    assert.ok(offersSeen > 50);
  });

  test("covers today's slot until it closes", () => {
    assert.deepEqual(slotsOffered(partnerAt(5.999, history), TODAY), ['morning']);
    assert.deepEqual(slotsOffered(partnerAt(6, history), TODAY), []);
  });

  test("returns after the shop's own cancelling, but not after a rejection or a disconnect", () => {
    const after = (status) => partnerAt(10, [...history, order(1, 'morning', undefined, status)]);
    assert.deepEqual(slotsOffered(after('cancelled')), ['morning']);
    assert.deepEqual(slotsOffered(after('rejected')), []);
    assert.deepEqual(slotsOffered(partnerAt(10, history, { connected: false })), []);
  });

  test('yields to a standing order, also on a skipped or paused day', () => {
    const beside = (rest) => slotsOffered(partnerAt(10, history, { standingOrders: [everyMorning(rest)] }));
    const pauses = [
      { paused: true },
      { paused: true, weekdays: [1] },
      { paused: true, resumeOn: '2027-01-08' },
    ];
    assert.deepEqual([{}, { skipDates: [TOMORROW] }, ...pauses].flatMap(beside), []);
    assert.deepEqual(
      remindersFor(partnerAt(10, history, { standingOrders: [everyMorning(pauses[0])] }), 60),
      [],
    );
  });

  test('is stopped by a pause in the other slot, until the shop has ordered since', () => {
    const beside = (lastGeneratedDate) => {
      const standingOrders = [everyMorning({ slot: 'evening', paused: true, lastGeneratedDate })];
      return slotsOffered(partnerAt(10, history, { standingOrders }));
    };
    assert.deepEqual([beside(TODAY), beside('2027-01-02')], [[], ['morning']]);
  });

  test('leaves out a holiday, and so do the reminders', () => {
    const partner = partnerAt(10, history, { holidays: [{ from: TOMORROW, to: '2027-01-08' }] });
    assert.deepEqual(slotsOffered(partner), []);
    assert.deepEqual(
      remindersFor(partner, 60).map(({ deliveryDate }) => deliveryDate),
      ['2027-01-09'],
    );
  });

  test('never doubles a day that an order moved from, also once its standing order is deleted', () => {
    const made = (days, slot, status, rest) => ({
      ...order(days, slot, undefined, status),
      standingOrderId: 'gone',
      ...rest,
    });
    const mornings = [-2, -1, 0].map((days) => made(days, 'morning'));
    const evening = made(1, 'evening', 'pending');
    const moved = partnerAt(10, [
      ...mornings,
      made(1, 'morning', 'cancelled', { endCause: 'moved' }),
      evening,
    ]);
    assert.deepEqual([slotsOffered(moved), remindersFor(moved, 60)], [[], []]);

    const byHand = [order(1, 'morning', undefined, 'cancelled'), order(1, 'evening', undefined, 'pending')];
    assert.deepEqual(slotsOffered(partnerAt(10, [...history, ...byHand])), []);
    const standingOrders = [everyMorning({ slot: 'evening' })];
    assert.deepEqual(slotsOffered(partnerAt(10, mornings, { standingOrders })), []);
    assert.deepEqual(slotsOffered(partnerAt(10, history, { standingOrders })), ['morning']);
  });

  test('is what had been stopped, on a date that has reopened', () => {
    const offered = (partner) =>
      offersOn(partner, TOMORROW).map(({ reopened, lines }) => [reopened, lines[0].quantity]);
    const told = everyMorning({
      decidedThrough: TOMORROW,
      outcomes: [{ date: TOMORROW, state: 'closed', dropped: [] }],
    });
    assert.deepEqual(offered(partnerAt(10, history, { standingOrders: [told] })), [[true, 5]]);
    const ended = { ...order(1, 'evening', [line('milk', 7)], 'rejected'), endCause: 'closed' };
    assert.deepEqual(offered(partnerAt(10, [ended])), [[true, 7]]);
    assert.deepEqual(offered(partnerAt(10, [ended], { unsent: [ended] })), []);
  });

  test('leaves the slot that a standing order has left, until the shop takes it again', () => {
    const repeated = (days, status) => ({
      ...order(days, 'morning', undefined, status),
      standingOrderId: 'standing',
    });
    const standingOrders = [everyMorning({ slot: 'evening' })];
    const moved = partnerAt(10, [order(-2, 'morning'), order(-1, 'morning'), repeated(0)], {
      standingOrders,
    });
    assert.deepEqual([slotsOffered(moved), remindersFor(moved, 60)], [[], []]);

    const movedAtOnce = partnerAt(10, [...history, repeated(1, 'cancelled')], { standingOrders });
    assert.deepEqual(slotsOffered(movedAtOnce), []);
    const takenAgain = partnerAt(10, [repeated(-2), ...history], { standingOrders });
    assert.deepEqual(slotsOffered(takenAgain), ['morning']);
  });

  test('is what the reminder is set for, and only in the future', () => {
    const partner = partnerAt(5.5, [...history, order(1, 'morning', undefined, 'pending')]);
    assert.deepEqual(
      remindersFor(partner, 60).map(({ at }) => at),
      ['2027-01-08T05:00+05:30', '2027-01-09T05:00+05:30'].map(Date.parse),
    );
  });
});

describe('Where the form opens', () => {
  test('on the usual slot that is still empty', () => {
    const both = [order(-1, 'morning'), order(-1, 'evening')];
    const placed = order(1, 'morning', undefined, 'pending');
    const slotFor = (orders) => likelySlot(partnerAt(10, orders), TOMORROW);
    assert.deepEqual([[], [both[1]], both, [...both, placed], [placed]].map(slotFor), [
      'morning',
      'evening',
      'morning',
      'evening',
      'morning',
    ]);
  });

  test("on the distributor whose order for tomorrow is missing, or else the last one's", () => {
    const unused = partnerAt(10, []);
    const done = partnerAt(10, [order(1, 'morning', undefined, 'pending')]);
    const due = partnerAt(10, [order(-1, 'morning')]);
    assert.equal(likelyPartner([unused, done, due]), due);
    assert.equal(likelyPartner([unused, done, { ...due, connected: false }]), done);
    const standing = partnerAt(10, [{ ...order(2, 'morning'), standingOrderId: 'daily' }]);
    assert.equal(likelyPartner([standing, done]), done);
  });
});

describe("A form's lines", () => {
  test('keep their first price until the unit changes, and hold a mistyped quantity back', () => {
    const [milk] = ITEMS;
    assert.equal(withQuantity([line('milk', 1)], milk, 2)[0].unitPrice, 5000);
    assert.equal(withQuantity([line('milk', 1, 'crate')], milk, 2)[0].unitPrice, 5600);
    const mistyped = withQuantity([line('curd', 1)], milk, 0, 'Use whole numbers only');
    assert.equal(chosenLinesProblem(mistyped, indexItems(ITEMS)), 'milk: Use whole numbers only');
    assert.equal(chosenLinesProblem(withQuantity(mistyped, milk, 0), indexItems(ITEMS)), null);
  });

  test('lose no item when merged, and no quantity when compared', () => {
    const property = fc.property(anyLines, anyLines, (first, second) => {
      const kept = first.filter(({ itemId }) => !second.some((other) => other.itemId === itemId));
      assert.deepEqual(new Set(mergedLines(first, second)), new Set([...kept, ...second]));
      const shown = (side) =>
        comparedLines(first, second).flatMap((row) =>
          row[side] ? [line(row.name, row[side], row.unit)] : [],
        );
      assert.deepEqual(
        [new Set(shown('before')), new Set(shown('after'))],
        [new Set(first), new Set(second)],
      );
    });
    fc.assert(property, RUNS);
  });
});

test('an order booked for a later day is not "last time", unless it is the only one', () => {
  const feast = order(5, 'morning', [line('milk', 100)], 'pending');
  const lastTime = (orders) => usualLines(ordersUpTo(orders, TOMORROW), 'morning')[0].quantity;
  assert.equal(lastTime([feast, order(-1, 'morning')]), 10);
  assert.equal(lastTime([feast]), 100);
});

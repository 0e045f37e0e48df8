import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dateAfter } from '../dates.js';
import { indexItems } from '../order-lines.js';
import {
  bringsMilk,
  isToBeOrdered,
  nextDelivery,
  repetitionOn,
  repetitionsAhead,
  takesPlaceOf,
} from '../planning/schedule.js';
import { firstFreeDay, joined, weekOf } from '../planning/schedule-week.js';
import {
  cancelRemark,
  outlookOf,
  repeatSentence,
  repetitionReason,
  resumeSentence,
  weekdaysLabel,
} from '../planning/schedule-words.js';
import { DEFAULT_HOURS } from '../slots.js';
import { calendarFor } from '../zoned-calendar.js';
import { holds } from './support.js';

const TODAY = '2027-01-06';
const day = (ahead) => dateAfter(TODAY, ahead);

const MILK = { id: 'milk', name: 'Toned milk', unit: 'L', price: 5600, active: true };
const CALENDAR = calendarFor(
  { timeZone: 'Asia/Kolkata', hours: DEFAULT_HOURS, closedDates: [day(9)] },
  Date.parse('2027-01-06T04:30:00Z'),
);

const litres = (quantity) => [{ itemId: 'milk', quantity, unit: 'L', name: 'Toned milk' }];

const standing = (fields) => ({
  ...{ id: 'mine', weekdays: [0, 1, 2, 3, 4, 5, 6], slot: 'morning', lines: litres(12) },
  ...{ paused: false, resumeOn: null, skipDates: [], overrides: [], outcomes: [] },
  ...{ startsOn: day(1), decidedThrough: TODAY, ...fields },
});

const inputs = (fields) => ({
  calendar: CALENDAR,
  itemsById: indexItems([MILK]),
  orders: [],
  connected: true,
  ...fields,
});

const order = (ahead, status, standingOrderId = null) => ({
  ...{ id: `${ahead} ${status}`, deliveryDate: day(ahead), slot: 'morning' },
  ...{ status, standingOrderId, lines: litres(3), total: 16800 },
});

test('each day ahead has its state, total and reason', () => {
  const standingOrder = standing({ skipDates: [day(4)], overrides: [{ date: day(5), lines: litres(20) }] });
  const orders = [order(1, 'pending', 'mine'), order(2, 'confirmed'), order(3, 'cancelled')];
  const days = repetitionsAhead(standingOrder, inputs({ orders }));
  assert.equal(days.length, 14);
  assert.deepEqual(
    [...days.slice(0, 6), days[8]].map((each) => [each.state, each.total, repetitionReason(each)]),
    [
      ['ordered', 16800, null],
      ['replaced', 0, 'Another order takes its place'],
      ['replaced', 0, 'Another order for this day was cancelled'],
      ['skipped', 0, 'Skipped'],
      ['changed', 112000, null],
      ['scheduled', 67200, null],
      ['closed', 0, 'The distributor is closed'],
    ],
  );
});

test('a cancelled order takes the place of a repetition only on a day that wants one', () => {
  const cancelled = order(2, 'cancelled');
  const others = [{ skipDates: [day(2)] }, { paused: true }, { weekdays: [1] }, { slot: 'evening' }];
  for (const [place, fields] of [{}, ...others].entries()) {
    const state = repetitionOn(standing(fields), day(2), inputs({ orders: [cancelled] }))?.state;
    assert.equal(takesPlaceOf(cancelled, standing(fields)), place === 0);
    assert.equal(state === 'replaced', place === 0);
  }
  assert.equal(takesPlaceOf(cancelled, standing({ distributorUid: 'another' })), false);
});

test('a second order beside a delivered repetition does not take its place', () => {
  const remarkBeside = (other) => cancelRemark(order(1, 'pending'), [standing()], [other]);
  assert.equal(remarkBeside(order(1, 'delivered', 'mine')), null);
  assert.match(remarkBeside(order(1, 'cancelled', 'mine')), /takes the place/);
  assert.match(remarkBeside(order(2, 'pending', 'mine')), /takes the place/);
});

test('cancelling a repetition promises other days only while its standing order runs', () => {
  const own = { ...order(1, 'pending'), standingOrderId: standing().id };
  assert.match(cancelRemark(own, [standing()]), /It goes on for other days\.$/);
  assert.match(
    cancelRemark(own, [standing({ paused: true, resumeOn: day(3) })]),
    /paused until Sat 9 Jan\.$/,
  );
  assert.match(cancelRemark(own), /another for that day\.$/);
  assert.equal(cancelRemark(own, []), null);
});

test('a date that was stopped can be ordered when the item comes back, but does not come by itself', () => {
  const dropped = [{ ...litres(12)[0], why: 'inactive' }];
  const told = standing({
    decidedThrough: day(1),
    outcomes: [{ date: day(1), state: 'unavailable', dropped }],
  });
  const without = inputs({ itemsById: indexItems([]) });
  assert.equal(repetitionReason(repetitionOn(told, day(1), without)), 'Toned milk is not available');
  const { state, total } = repetitionOn(told, day(1), inputs());
  assert.deepEqual([state, total], ['reopened', 67200]);
  assert.equal(nextDelivery(told, inputs()), day(2));
});

test('an order made without an item says so when the item is back', () => {
  const dropped = [{ ...litres(12)[0], why: 'inactive' }];
  const shrunk = standing({
    decidedThrough: day(1),
    outcomes: [{ date: day(1), state: 'ordered', dropped }],
  });
  const reasonWith = (items) =>
    repetitionReason(
      repetitionOn(
        shrunk,
        day(1),
        inputs({ orders: [{ ...order(1, 'pending', 'mine'), lines: [] }], itemsById: indexItems(items) }),
      ),
    );
  assert.equal(reasonWith([]), 'Toned milk is not available');
  assert.equal(reasonWith([MILK]), 'Toned milk is available again, but not in this order');
});

test('the next delivery looks past skips, pauses and the calendar', () => {
  const mondays = standing({ weekdays: [1], skipDates: [day(5), day(12)] });
  assert.equal(outlookOf(mondays, inputs()), 'Next delivery Mon 25 Jan');
  assert.equal(nextDelivery({ ...mondays, paused: true, resumeOn: '2027-06-01' }, inputs()), '2027-06-07');
  assert.equal(outlookOf(standing({ paused: true }), inputs()), 'Paused');
  assert.equal(
    outlookOf(standing({ paused: true }), inputs({ orders: [order(1, 'confirmed', 'mine')] })),
    'Paused. Next delivery tomorrow, Thu 7 Jan',
  );
  assert.equal(
    outlookOf(standing(), inputs({ itemsById: indexItems([]) })),
    'This standing order brings nothing at present',
  );
});

test('weekdays and Repeat read as a person says them', () => {
  assert.deepEqual([[5, 1, 3], [0, 6], [1, 2, 3, 4, 5, 6], [0, 1, 2, 3, 4, 5, 6], [2]].map(weekdaysLabel), [
    'Mon, Wed and Fri',
    'Sat and Sun',
    'Mon to Sat',
    'Every day',
    'Tue',
  ]);
  assert.equal(
    repeatSentence({ weekdays: [4], slot: 'evening', date: day(1), today: TODAY }),
    "Every Thu, in the evening. This order is for tomorrow, Thu 7 Jan. It repeats from Thu 14 Jan, at each day's prices.",
  );
});

test('nothing is ordered on a day that anything stands against, and every empty day has a reason', () => {
  const date = fc.integer({ min: -2, max: 12 }).map(day);
  const statuses = fc.constantFrom('pending', 'confirmed', 'delivered', 'rejected', 'cancelled');
  const cases = fc.record({
    date,
    schedule: fc.record({
      paused: fc.boolean(),
      resumeOn: fc.option(date),
      skipDates: fc.array(date, { maxLength: 3 }),
    }),
    item: fc.record({ active: fc.boolean(), unit: fc.constantFrom('L', 'crate') }),
    orders: fc.array(fc.tuple(fc.nat(12), statuses, fc.constantFrom('mine', null)), { maxLength: 4 }),
    connected: fc.boolean(),
  });
  const isRight = ({ date: asked, schedule, item, orders: tuples, connected }) => {
    const orders = tuples.map((tuple) => order(...tuple));
    const itemsById = indexItems([{ ...MILK, ...item }]);
    const repetition = repetitionOn(standing(schedule), asked, inputs({ orders, itemsById, connected }));
    const obstacles = [
      asked <= TODAY || asked === day(9),
      !connected || !item.active || item.unit !== 'L',
      schedule.skipDates.includes(asked),
      schedule.paused && (schedule.resumeOn === null || asked < schedule.resumeOn),
      orders.some((each) => each.deliveryDate === asked),
    ];
    assert.equal(Boolean(repetition && isToBeOrdered(repetition)), !obstacles.includes(true));
    if (repetition && !bringsMilk(repetition)) assert.ok(repetitionReason(repetition));
  };
  fc.assert(fc.property(cases, isRight), { seed: 4, numRuns: 2000 });
});

test('a pause ends with the first delivery after it, and a holiday is looked past', () => {
  const monToSat = standing({ weekdays: [1, 2, 3, 4, 5, 6], paused: true, resumeOn: day(4) });
  const kept = inputs({ orders: [order(1, 'confirmed', 'mine')] });
  assert.equal(resumeSentence(monToSat, kept), 'Starts again on Mon 11 Jan');
  const holidays = [{ from: day(5), to: '2027-05-31' }];
  assert.equal(resumeSentence(monToSat, inputs({ holidays })), 'Starts again on Tue 1 Jun');
});

test('a new standing order starts on the first matching day that is free', () => {
  const firstDay = (fields) => firstFreeDay({ weekdays: [4, 5, 1], slot: 'morning' }, inputs(fields));
  const taken = { orders: [order(1, 'pending')] };
  assert.deepEqual([{}, taken, { ...taken, holidays: [{ from: day(2), to: day(8) }] }].map(firstDay), [
    day(1),
    day(2),
    day(12),
  ]);
});

test('a week shows only the days that it has', () => {
  const weekdayLines = [
    { weekdays: [0, 6], lines: litres(20) },
    { weekdays: [3], lines: litres(1) },
  ];
  const week = weekOf(standing({ weekdays: [0, 1, 2], weekdayLines }));
  assert.deepEqual(
    week.map(({ weekdays, lines, isUsual }) => [weekdays, lines[0].quantity, isUsual]),
    [
      [[1, 2], 12, true],
      [[0], 20, false],
    ],
  );
});

test('two standing orders, once joined, bring on every date what they would have', () => {
  const date = fc.integer({ min: 1, max: 14 }).map(day);
  const lines = fc.integer({ min: 1, max: 3 }).map(litres);
  const week = [0, 1, 2, 3, 4, 5, 6];
  const terms = fc.record({
    lines,
    weekdayLines: fc.array(fc.record({ weekdays: fc.subarray(week), lines }), { maxLength: 1 }),
    skipDates: fc.array(date, { maxLength: 3 }),
    overrides: fc.array(fc.record({ date, lines }), { maxLength: 1 }),
    startsOn: date,
  });
  const brought = (standingOrders) =>
    standingOrders
      .flatMap((each) => repetitionsAhead(each, inputs()).filter(bringsMilk))
      .map((repetition) => `${repetition.date} ${repetition.total}`)
      .sort();
  holds(fc.subarray(week, { minLength: 1, maxLength: 6 }), terms, terms, (weekdays, one, other) => {
    const rest = week.filter((weekday) => !weekdays.includes(weekday));
    const pair = [standing({ ...one, weekdays }), standing({ ...other, weekdays: rest })];
    assert.deepEqual(brought([joined(...pair, TODAY)]), brought(pair));
  });
});

import { daysWaiting, slotNeedingAttention } from '@/screens/distributor/orders/attention';
import { bulkQuestion } from '@/screens/distributor/orders/bulkWords';
import { loadOf } from '@/screens/distributor/orders/load';
import { MOST_CHECKED, reviewOf } from '@/screens/distributor/orders/review';

const [YESTERDAY, TODAY, TOMORROW, LATER] = ['2027-01-05', '2027-01-06', '2027-01-07', '2027-01-09'];

const day = (date, slot, pending, confirmed = 0) => ({ date, slot, pending, confirmed });
const calendar = (open, time = '10:00') => ({
  now: `${TODAY}T${time}+05:30`,
  today: TODAY,
  days: [{ date: TODAY, endsAt: `${TOMORROW}T00:00+05:30`, morning: { open } }],
});

test.each([
  ['morning before evening', [day(TOMORROW, 'evening', 1), day(TOMORROW, 'morning', 1)], TOMORROW, 'morning'],
  [
    'confirming before delivering',
    [day(TODAY, 'evening', 0, 3), day(TOMORROW, 'evening', 1)],
    TOMORROW,
    'evening',
  ],
  [
    "today's van before a later order",
    [day(TODAY, 'evening', 0, 3), day(LATER, 'morning', 1)],
    TODAY,
    'evening',
  ],
  ['never a past day', [day(YESTERDAY, 'evening', 2)], TOMORROW, 'morning'],
])('Orders opens on %s', (_, openDays, date, slot) => {
  expect(slotNeedingAttention(openDays, calendar(false))).toMatchObject({ date, slot });
});

test("until noon, Orders opens on this morning's confirmed round, whatever is pending later", () => {
  const openDays = [day(TOMORROW, 'morning', 150), day(TODAY, 'evening', 29), day(TODAY, 'morning', 0, 267)];
  const slotAt = (time) => slotNeedingAttention(openDays, calendar(false, time));
  expect(slotAt('11:59')).toMatchObject({ date: TODAY, slot: 'morning' });
  expect(slotAt('12:00')).toMatchObject({ date: TODAY, slot: 'evening' });
});

test('with nothing open, Orders opens on this morning while that takes orders', () => {
  expect(slotNeedingAttention([], calendar(true))).toEqual({ date: TODAY, slot: 'morning' });
});

test('other days are pointed to when they are past or have pending orders', () => {
  const openDays = [
    day(YESTERDAY, 'morning', 0, 1),
    day(TODAY, 'morning', 5),
    day(TOMORROW, 'morning', 0, 2),
    day(LATER, 'evening', 1),
  ];
  expect(daysWaiting(openDays, TODAY, TODAY).map(({ date }) => date)).toEqual([YESTERDAY, LATER]);
});

test('a load keeps units and statuses apart, and leaves out what will not be delivered', () => {
  const order = (status, unit, quantity) => ({
    status,
    lines: [{ itemId: 'milk', name: 'Milk', unit, quantity }],
  });
  const load = loadOf([
    order('confirmed', 'L', 10),
    order('confirmed', 'L', 5),
    order('pending', 'L', 7),
    order('pending', 'crate', 2),
    order('cancelled', 'L', 100),
  ]);
  expect(load).toHaveLength(2);
  expect(load.find(({ unit }) => unit === 'L')).toMatchObject({ confirmed: 15, pending: 7, delivered: 0 });
  expect(load.find(({ unit }) => unit === 'crate')).toMatchObject({ confirmed: 0, pending: 2 });
});

/** The choices for `count` orders, of which the first `marked` have those `marks`. */
function choicesFor(status, count, marked, marks) {
  const orders = Array.from({ length: count }, (_, id) => ({ id, total: 100, currency: 'INR' }));
  const marksOf = ({ id }) => ({ large: [], ...(id < marked && marks) });
  const review = reviewOf(orders, status, marksOf, { withNew: true });
  return bulkQuestion({ status, review }).choices.map(({ label }) => label);
}

test.each([
  ['confirmed', 5, 2, ['Confirm 3 orders, leave 2', 'Confirm 5 orders']],
  ['rejected', 5, 4, ['Reject 1 order, leave 4', 'Reject 5 orders']],
  ['confirmed', 3, 3, ['Confirm 3 orders']],
  ['confirmed', 4, 4, ['Look at them first', 'Confirm 4 orders']],
])('the first choice leaves unseen orders alone: %s, %i with %i new', (status, count, marked, labels) => {
  expect(choicesFor(status, count, marked, { isNew: true })).toEqual(labels);
});

test('no choice confirms more changes than the question shows', () => {
  const count = MOST_CHECKED + 7;
  expect(choicesFor('confirmed', count, count, { change: {} })).toEqual([
    `Confirm ${MOST_CHECKED} orders, leave 7`,
  ]);
});

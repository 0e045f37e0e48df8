import { indexItems } from '@rules/order-lines';
import { DEFAULT_HOURS } from '@rules/slots';
import { calendarFor } from '@rules/zoned-calendar';
import { withOtherDays } from '@/screens/common/standing-form/otherDays';
import { nextDays } from '@/screens/common/standing-page/days';
import { HOLIDAY, askBeforeDelete, askBeforeEdit, askBeforePause } from '@/screens/common/standing/questions';

const [TODAY, TOMORROW] = ['2027-01-06', '2027-01-07'];

const linesOf = (quantity) => [{ itemId: 'toned', unit: 'L', quantity }];

const daily = {
  id: 'daily',
  retailerUid: 'shop',
  distributorName: 'Sahyadri Dairy',
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  slot: 'evening',
  lines: linesOf(10),
  weekdayLines: [],
  paused: false,
  resumeOn: null,
  skipDates: [],
  overrides: [],
  outcomes: [],
  startsOn: TODAY,
  decidedThrough: TOMORROW,
};

const orderFor = (deliveryDate, fields) => ({
  id: deliveryDate,
  retailerUid: 'shop',
  standingOrderId: 'daily',
  deliveryDate,
  slot: 'evening',
  status: 'pending',
  lines: [{ ...linesOf(10)[0], name: 'Toned milk', unitPrice: 5600 }],
  ...fields,
});

const inputsWith = (orders, standingOrder = daily) => ({
  calendar: calendarFor(
    { timeZone: 'UTC', hours: DEFAULT_HOURS, closedDates: [] },
    Date.parse(`${TODAY}T12:00Z`),
  ),
  itemsById: indexItems([{ id: 'toned', name: 'Toned milk', unit: 'L', price: 5600, active: true }]),
  orders,
  standingOrders: [standingOrder],
  holidays: [],
  unsent: [],
  waiting: [],
  connected: true,
});

const choicesOf = ({ choices }) => choices.map(({ label, value }) => [label, value]);

test("today's order can be kept while tomorrow's follows", () => {
  expect(choicesOf(askBeforeDelete(daily, inputsWith([orderFor(TODAY), orderFor(TOMORROW)])))).toEqual([
    ['Delete and cancel Thu 7 Jan', { madeOrders: 'follow', followFrom: TOMORROW }],
    ['Delete and cancel Wed 6 Jan and Thu 7 Jan', { madeOrders: 'follow' }],
    ['Delete and keep the orders', { madeOrders: 'keep' }],
  ]);
});

test('an edit asks only when it touches an order that is made', () => {
  const inputs = inputsWith([orderFor(TOMORROW)]);
  expect(askBeforeEdit(daily, { weekdayLines: [{ weekdays: [0], lines: linesOf(20) }] }, inputs)).toBeNull();
  expect(askBeforeEdit(daily, { slot: 'morning' }, inputs).choices[0].label).toBe('Save and move Thu 7 Jan');
});

test('a pause names what else comes before it ends, and offers a holiday only to a shop', () => {
  const inputs = inputsWith([orderFor('2027-01-12', { standingOrderId: null, slot: 'morning' })]);
  const pause = (resumeOn, standingOrder = daily) =>
    askBeforePause(standingOrder, { paused: true, resumeOn }, inputs);
  expect(pause('2027-01-10').message).toContain('Nothing else comes from Sahyadri Dairy before Sun 10 Jan.');
  expect(pause('2027-01-13').message).toContain('Still coming from Sahyadri Dairy: Tue 12 Jan (morning).');
  expect(pause(null).choices.at(-1).value).toBe(HOLIDAY);
  expect(pause(null, { ...daily, retailerUid: 'listed-1' }).choices.map(({ label }) => label)).toEqual([
    'Pause',
  ]);
});

test('"Nothing comes" is said only when no order comes at all', () => {
  const paused = { ...daily, paused: true };
  const remarkWith = (orders) => nextDays(paused, inputsWith(orders, paused)).remark;
  expect(remarkWith([])).toBe('Nothing comes in the next 14 days.');
  expect(remarkWith([orderFor(TODAY)])).toMatch(/Still coming from Sahyadri Dairy: Wed 6 Jan \(evening\)\.$/);
});

test('an order that waits in the queue is spoken of, on its own day or beside the days', () => {
  const queued = (slot) => ({ deliveryDate: '2027-01-09', slot, lines: linesOf(20) });
  const withQueued = (slot, standingOrder) => ({ ...inputsWith([], standingOrder), waiting: [queued(slot)] });
  const paused = { ...daily, paused: true };
  expect(nextDays(daily, withQueued('morning')).remark).toBe(
    'Also coming from Sahyadri Dairy: Sat 9 Jan (morning).',
  );
  expect(nextDays(paused, withQueued('morning', paused)).remark).toContain('Sat 9 Jan (morning)');
  expect(askBeforePause(daily, { paused: true }, withQueued('evening')).message).toContain(
    'Sat 9 Jan (evening)',
  );

  const { rows, remark } = nextDays(daily, withQueued('evening'));
  expect(rows.find(({ date }) => date === '2027-01-09')).toMatchObject({
    state: 'waiting',
    lines: linesOf(20),
  });
  expect(remark).toBeNull();
});

test('an edit that does different things to two orders names each', () => {
  const inputs = inputsWith([orderFor(TOMORROW), orderFor('2027-01-08')]);
  const { message, choices } = askBeforeEdit(daily, { weekdays: [5], lines: linesOf(12) }, inputs);
  expect(choices[0].label).toBe('Save and change Thu 7 Jan and Fri 8 Jan');
  expect(message).toContain('Thu 7 Jan would be cancelled. The order for Fri 8 Jan would be updated.');
});

test('days that get other quantities leave their old group, and are added if they are new', () => {
  const weekdayLines = [{ weekdays: [5, 6], lines: linesOf(15) }];
  const standingOrder = { ...daily, weekdays: [1, 5, 6], weekdayLines };
  expect(withOtherDays(standingOrder, { had: [], chosen: [0, 6], lines: linesOf(20) })).toEqual({
    weekdays: [0, 1, 5, 6],
    weekdayLines: [
      { weekdays: [5], lines: linesOf(15) },
      { weekdays: [0, 6], lines: linesOf(20) },
    ],
  });
  expect(withOtherDays(standingOrder, { had: [5, 6], chosen: [5], lines: linesOf(10) })).toEqual({
    weekdayLines: [],
  });
});

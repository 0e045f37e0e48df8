import { outdatedOrders, questionAbout } from '@/screens/common/standing/madeOrders';

const TODAY = '2027-01-06';
const TOMORROW = '2027-01-07';

const standing = { id: 'mine', slot: 'evening', weekdays: [3, 4], lines: [], paused: false, overrides: [] };

const order = (deliveryDate, status = 'pending') => ({
  deliveryDate,
  status,
  slot: 'evening',
  standingOrderId: 'mine',
});

function ask(change, orders, { closedToday = false } = {}) {
  const days = [TODAY, TOMORROW].map((date) => ({
    date,
    morning: { open: date > TODAY },
    evening: { open: !closedToday || date > TODAY },
  }));
  const left = outdatedOrders(
    standing,
    { ...standing, ...change },
    { orders, calendar: { today: TODAY, days } },
  );
  const { message, choices } = questionAbout(left, 'Save', TODAY);
  return { message, labels: choices.map((choice) => choice.label) };
}

test("a pause can cancel tomorrow's order and keep today's", () => {
  expect(ask({ paused: true }, [order(TOMORROW), order(TODAY)]).labels).toEqual([
    'Save and cancel Thu 7 Jan',
    'Save and cancel Wed 6 Jan and Thu 7 Jan',
    'Save and keep the orders',
  ]);
});

test('an edit cancels a dropped weekday and updates the rest', () => {
  const { labels } = ask({ weekdays: [3], lines: [{}] }, [order(TODAY), order(TOMORROW)]);
  expect(labels).toContain('Save and cancel Thu 7 Jan, update Wed 6 Jan');
});

test('a new slot moves an order and never cancels it, or says why it stays', () => {
  expect(ask({ slot: 'morning' }, [order(TODAY), order(TOMORROW)])).toEqual({
    message: expect.stringMatching(
      /Wed 6 Jan is still coming in the evening. Ordering has closed for the morning.$/,
    ),
    labels: ['Save and move Thu 7 Jan', 'Save and keep the order'],
  });
});

test('an order that is confirmed, or past its cut-off, is only mentioned', () => {
  expect(ask({ lines: [{}] }, [order(TODAY), order(TOMORROW, 'confirmed')], { closedToday: true })).toEqual({
    message: expect.stringMatching(/^The orders for Wed 6 Jan and Thu 7 Jan are still coming/),
    labels: ['Save'],
  });
});

test('orders that still match, are final or were placed by hand are not asked about', () => {
  const others = [order(TODAY, 'delivered'), { ...order(TOMORROW), standingOrderId: null }];
  expect(ask({ paused: true }, others).message).toBe('');
  expect(ask({ weekdays: [3, 4, 5] }, [order(TOMORROW)]).message).toBe('');
});

import { arrangeDays } from '@/screens/retailer/orders/days';
import { indexItems } from '@rules/order-lines';
import { DEFAULT_HOURS } from '@rules/slots';
import { calendarFor } from '@rules/zoned-calendar';

const TODAY = '2027-01-06';
const inSlot = { deliveryDate: '2027-01-07', slot: 'morning' };
const linesOf = (quantity) => [{ itemId: 'toned', unit: 'L', quantity }];

function rowsWith(orderedQuantity, entryDetails) {
  const order = { ...inSlot, id: 'placed', status: 'pending', lines: linesOf(orderedQuantity) };
  const entry = {
    id: 'queued',
    kind: 'order',
    state: 'waiting',
    order: { ...inSlot, lines: linesOf(10) },
    ...entryDetails,
  };
  const partner = { uid: 'dairy', orders: [order], entries: [entry], unsent: [entry.order] };
  return arrangeDays([partner], [], TODAY).days[0].cards[0].rows.map(({ key }) => key);
}

test('an order whose reply was lost shows once, not also as waiting', () => {
  expect(rowsWith(10, { unanswered: 1 })).toEqual(['placed']);
});

test('a waiting order is not mistaken for another one in its slot', () => {
  expect(rowsWith(12, { unanswered: 1 })).toEqual(['queued', 'placed']);
  expect(rowsWith(10, { unanswered: 0 })).toEqual(['queued', 'placed']);
});

test('a distributor with an offer comes first, and a regular one that is closed stays on show', () => {
  const regular = (uid, closedDates) => ({
    uid,
    connected: true,
    complete: true,
    calendar: calendarFor(
      { timeZone: 'UTC', hours: DEFAULT_HOURS, closedDates },
      Date.parse(`${TODAY}T12:00Z`),
    ),
    itemsById: indexItems([{ id: 'toned', unit: 'L', price: 5600, active: true }]),
    orders: [{ id: uid, deliveryDate: TODAY, slot: 'morning', status: 'delivered', lines: linesOf(10) }],
    standingOrders: [],
    entries: [],
    unsent: [],
  });
  const partners = [regular('closed', [inSlot.deliveryDate]), regular('open', [])];
  const [tomorrow] = arrangeDays(partners, [], TODAY).days;
  expect(tomorrow.cards).toMatchObject([
    { partner: { uid: 'open' }, isClosed: false, offers: [{ offer: { total: 56000 } }] },
    { partner: { uid: 'closed' }, isClosed: true, offers: [] },
  ]);
});

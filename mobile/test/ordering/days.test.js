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
  const partner = {
    uid: 'dairy',
    orders: [order],
    entries: [entry],
    unsent: [entry.order],
    waiting: [entry.order],
  };
  return arrangeDays([partner], [], TODAY).days[0].cards[0].rows.map(({ key }) => key);
}

test('an order whose reply was lost shows once, not also as waiting', () => {
  expect(rowsWith(10, { unanswered: 1 })).toEqual(['placed']);
});

test('a waiting order is not mistaken for another one in its slot', () => {
  expect(rowsWith(12, { unanswered: 1 })).toEqual(['queued', 'placed']);
  expect(rowsWith(10, { unanswered: 0 })).toEqual(['queued', 'placed']);
});

const delivered = (deliveryDate, quantity) => ({
  id: deliveryDate,
  deliveryDate,
  slot: 'morning',
  status: 'delivered',
  lines: linesOf(quantity),
});

/** A distributor at noon, from whom the shop has had 10 L this morning. */
const regular = (uid, { closedDates = [], hours = DEFAULT_HOURS, orders = [delivered(TODAY, 10)] } = {}) => ({
  uid,
  connected: true,
  complete: true,
  calendar: calendarFor({ timeZone: 'UTC', hours, closedDates }, Date.parse(`${TODAY}T12:00Z`)),
  itemsById: indexItems([{ id: 'toned', unit: 'L', price: 5600, active: true }]),
  orders,
  standingOrders: [],
  entries: [],
  unsent: [],
  waiting: [],
});

const tomorrowsCards = (...partners) => arrangeDays(partners, [], TODAY).days[0].cards;

test('a distributor with an offer comes first, and a regular one that is closed stays on show', () => {
  expect(
    tomorrowsCards(regular('closed', { closedDates: [inSlot.deliveryDate] }), regular('open')),
  ).toMatchObject([
    { partner: { uid: 'open' }, isClosed: false, offers: [{ offer: { total: 56000 } }] },
    { partner: { uid: 'closed' }, isClosed: true, offers: [], missed: [] },
  ]);
});

test('a cut-off that passes is missed only when nothing is ordered', () => {
  const hours = { ...DEFAULT_HOURS, morning: { daysBefore: 1, time: '12:00' } };
  const orders = [delivered(TODAY, 10), { ...delivered(inSlot.deliveryDate, 10), status: 'pending' }];
  expect(tomorrowsCards(regular('late', { hours }), regular('in time', { hours, orders }))).toMatchObject([
    { offers: [], missed: ['morning'] },
    { offers: [], missed: [] },
  ]);
});

test('a distributor that no longer delivers in the usual slot says so, until the other is ordered', () => {
  const hours = { ...DEFAULT_HOURS, morning: { ...DEFAULT_HOURS.morning, offered: false } };
  const evening = { ...delivered(inSlot.deliveryDate, 10), slot: 'evening', status: 'pending' };
  const orders = [delivered(TODAY, 10), evening];
  expect(tomorrowsCards(regular('empty', { hours }), regular('ordered', { hours, orders }))).toMatchObject([
    { offers: [], stopped: 'morning' },
    { stopped: null },
  ]);
});

test('an ended order has no row where a move, a holiday or the offer to order it again speaks for it', () => {
  const ended = (status, endCause) => ({
    ...delivered(inSlot.deliveryDate, 10),
    status,
    endCause,
    history: [],
  });
  const rowsWhen = (order, fields) =>
    tomorrowsCards({ ...regular('dairy', { orders: [order] }), ...fields }).flatMap(({ rows }) => rows);
  const holidays = [{ from: TODAY, to: inSlot.deliveryDate }];
  expect(rowsWhen(ended('cancelled', 'moved'))).toEqual([]);
  expect(rowsWhen(ended('cancelled', 'holiday'), { holidays })).toEqual([]);
  expect(rowsWhen(ended('rejected', 'closed'))).toEqual([]);
  expect(rowsWhen(ended('cancelled', 'holiday'))).toHaveLength(1);
  expect(rowsWhen(ended('rejected', null), { holidays })).toHaveLength(1);
});

test("a distributor's mistaken order leaves the offer, and any other rejection takes it away", () => {
  const offersAfter = (endCause) => {
    const rejected = { ...delivered(inSlot.deliveryDate, 3), status: 'rejected', endCause };
    return tomorrowsCards(regular('dairy', { orders: [delivered(TODAY, 10), rejected] }))[0].offers;
  };
  expect([offersAfter('mistake').length, offersAfter(null).length]).toEqual([1, 0]);
});

test("the offer is the usual order, not a festival's", () => {
  const orders = [delivered('2027-01-04', 10), delivered('2027-01-05', 11), delivered(TODAY, 60)];
  const [{ offers }] = tomorrowsCards(regular('dairy', { orders }));
  expect(offers).toMatchObject([{ offer: { lines: linesOf(11) } }]);
});

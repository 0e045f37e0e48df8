import { firstDraftFor, followingSlot } from '@/screens/common/order-form/forShop';
import { isTyped } from '@/screens/common/order-form/draft';
import { matchingShops } from '@/screens/distributor/order-for-shop/matchingShops';
import { indexItems } from '@rules/order-lines';
import { DEFAULT_HOURS } from '@rules/slots';
import { calendarFor } from '@rules/zoned-calendar';

const [TODAY, TOMORROW, DAY_AFTER] = ['2027-01-06', '2027-01-07', '2027-01-08'];
const litres = (quantity) => [{ itemId: 'toned', unit: 'L', quantity }];
const placed = { id: 'placed', deliveryDate: TOMORROW, slot: 'morning', status: 'pending', lines: litres(7) };

const shopAt = (time, { closedDates = [], ...fields } = {}) => ({
  isShop: true,
  uid: 'stall',
  calendar: calendarFor(
    { timeZone: 'UTC', hours: DEFAULT_HOURS, closedDates },
    Date.parse(`${TODAY}T${time}Z`),
  ),
  itemsById: indexItems([{ id: 'toned', name: 'Toned milk', unit: 'L', price: 5600, active: true }]),
  usual: { slots: ['morning', 'evening'], morning: litres(12), evening: litres(4) },
  orders: [],
  entries: [],
  allEntries: [],
  ...fields,
});

test('the form opens on the next morning that has not closed', () => {
  expect(firstDraftFor(shopAt('05:59'), {})).toMatchObject({ date: TODAY, lines: litres(12) });
  expect(firstDraftFor(shopAt('06:00'), {}).date).toBe(TOMORROW);
  expect(firstDraftFor(shopAt('06:00', { closedDates: [TOMORROW] }), {}).date).toBe(DAY_AFTER);
});

test('it opens on the usual slot that is still empty, and lays nothing over an order', () => {
  const shop = shopAt('12:00', { orders: [placed] });
  expect(firstDraftFor(shop, {})).toMatchObject({ slot: 'evening', lines: litres(4) });
  expect(firstDraftFor(shop, { slot: 'morning' })).toMatchObject({ slot: 'morning', lines: [] });
});

test('it opens on the slot and the order that a link names', () => {
  const usual = { slots: ['evening'], morning: litres(4), evening: litres(4) };
  const shop = shopAt('12:00', { usual, orders: [{ ...placed, status: 'rejected' }] });
  const draft = firstDraftFor(shop, { date: TOMORROW, slot: 'morning', fromOrderId: placed.id });
  expect(draft).toMatchObject({ slot: 'morning', lines: litres(7) });
});

test('the usual lines follow the slot until a quantity is typed', () => {
  const shop = shopAt('12:00');
  const inTheEvening = (draft) => followingSlot(draft, { ...draft, slot: 'evening' }, shop);
  const opened = firstDraftFor(shop, {});
  expect(inTheEvening(opened).lines).toMatchObject(litres(4));
  expect(isTyped(inTheEvening(opened))).toBe(false);
  expect(inTheEvening({ ...opened, lines: litres(13) }).lines).toEqual(litres(13));
});

test.each([
  [' KOTHRUD  joshi ', ['Joshi Tea Stall']],
  ['०९८२२० १२३', ['Joshi Tea Stall']],
  ['+91 98220-12345', ['Joshi Tea Stall']],
  ['24', ['Mart 24']],
  ['nobody', []],
])('a search for "%s" finds %j', (search, names) => {
  const shops = [
    { name: 'Joshi Tea Stall', area: 'Kothrud', phone: '+919822012345' },
    { name: 'Mart 24', area: null, phone: null },
  ];
  expect(matchingShops(shops, search).map(({ name }) => name)).toEqual(names);
});

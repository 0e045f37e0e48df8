import { obviousReason } from '@/screens/distributor/adjust/adjustment';
import { claimsLeft, claimsOn, withShares } from '@/screens/distributor/adjust/shares';

const TODAY = '2027-01-06';
const MILK = { itemId: 'milk', unit: 'L' };

const order = (id, status, quantity, details) => ({
  id,
  status,
  retailerName: id,
  deliveryDate: TODAY,
  version: 1,
  lines: [{ ...MILK, quantity }],
  ...details,
});
const idsOf = (claims) => claims.map(({ id }) => id);

test('a shortage is shared among open orders in one unit, also those that were left with none', () => {
  const orders = [
    order('small', 'pending', 5),
    order('cut', 'confirmed', 0, { lines: [], orderedLines: [{ ...MILK, quantity: 9 }] }),
    order('crates', 'pending', 0, { lines: [{ ...MILK, unit: 'crate', quantity: 2 }] }),
    order('served', 'delivered', 7),
    order('gone', 'cancelled', 7),
  ];
  const { claims, delivered } = claimsOn(orders, MILK, TODAY);
  expect([idsOf(claims), delivered]).toEqual([['cut', 'small'], 1]);
});

test('with none open, delivered orders share it through the third day', () => {
  const claimsBy = (today) => idsOf(claimsOn([order('served', 'delivered', 7)], MILK, today).claims);
  expect([claimsBy('2027-01-09'), claimsBy('2027-01-10')]).toEqual([['served'], []]);
});

test.each([
  [50, [20, 10]],
  [26, [20, 6]],
  [15, [15, 0]],
])('milk given in place of another is taken back only as far as it must be: %d L', (available, shares) => {
  const orders = [order('own', 'pending', 20), order('instead', 'pending', 10, { orderedLines: [] })];
  const { claims } = claimsOn(orders, MILK, TODAY);
  expect(withShares(claims, available, {}).map(({ share }) => share.quantity)).toEqual(shares);
});

test('orders that were skipped, or changed or arrived without being sent, have not had their share', () => {
  const claim = (id, version) => ({ id, order: { version } });
  const sent = ['adjusted', 'skipped', 'untouched', 'edited'].map((id) => claim(id, 1));
  const now = [
    claim('adjusted', 2),
    claim('skipped', 1),
    claim('untouched', 1),
    claim('edited', 2),
    claim('new', 1),
  ];
  const left = claimsLeft({ sent, adjusted: ['adjusted'], skipped: [{ id: 'skipped' }] }, now);
  expect(idsOf(left)).toEqual(['skipped', 'edited', 'new']);
});

test.each([
  [{ from: 12, wanted: 12, quantity: 18 }, 'asked'],
  [{ from: 12, wanted: 12, quantity: 8 }, null],
  [{ from: 10, wanted: 15, quantity: 12 }, null],
])('only more than was ordered goes without saying why: %j', (row, reason) => {
  expect(obviousReason([row])).toBe(reason);
});

import { quickRanges, rangeLabel } from '@/screens/common/history/ranges';
import { statementText } from '@/screens/common/history/statementWords';

test.each([
  ['2027-01-31', '1 to 31 Jan 2027', '1 to 31 Dec 2026'],
  ['2028-03-31', '1 to 31 Mar 2028', '1 to 29 Feb 2028'],
  ['2027-02-01', '1 to 28 Feb 2027', '1 to 31 Jan 2027'],
])('on %s, this month is %s and last month is %s', (today, ...months) => {
  expect(
    quickRanges(today)
      .slice(0, 2)
      .map(({ range }) => rangeLabel(range)),
  ).toEqual(months);
});

test('a range names a year only where it could be mistaken', () => {
  const label = (from, to) => rangeLabel({ from, to }, '2027');
  expect(label('2027-01-16', '2027-02-15')).toBe('16 Jan to 15 Feb');
  expect(label('2026-12-16', '2027-01-15')).toBe('16 Dec 2026 to 15 Jan 2027');
  expect([label('2026-05-02'), label(undefined, '2027-05-02')]).toEqual(['From 2 May 2026', 'Up to 2 May']);
});

test("a shop's message keeps distributors and currencies apart", () => {
  const sides = [
    { uid: 'a', name: 'Sahyadri', currency: 'INR', orders: 2, amount: 56000 },
    { uid: 'b', name: 'Coastal', currency: 'USD', orders: 1, amount: 1050 },
  ];
  const items = sides.map((side) => ({
    ...side,
    distributorUid: side.uid,
    name: 'Milk',
    unit: 'L',
    quantity: 10,
  }));
  const statement = { totals: sides, parties: sides, items, stillOpen: 0 };
  expect(statementText(statement, { ownName: 'Asha', partyName: null, range: {} }).split('\n\n')).toEqual([
    'Asha\nAll dates',
    'Milk (Sahyadri): 10 L, ₹560.00\nMilk (Coastal): 10 L, $10.50',
    'Sahyadri: 2 orders, ₹560.00\nCoastal: 1 order, $10.50',
    'Delivered: 2 orders, ₹560.00\nDelivered: 1 order, $10.50',
  ]);
});

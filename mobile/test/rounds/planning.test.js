import fc from 'fast-check';
import { sheetText } from '@/screens/distributor/round-sheet/sheet';
import { sheetPage } from '@/screens/distributor/round-sheet/sheetPage';
import { groupByArea } from '@/screens/distributor/rounds/areas';
import { NO_ROUND, roundBookOf } from '@/screens/distributor/rounds/roundBook';
import { renumbered, stopsToSave, takenElsewhere } from '@/screens/distributor/rounds/stopOrder';

const stop = (id, round, number, status = 'accepted') => ({
  id,
  retailerUid: id,
  status,
  round,
  stop: number,
});
const idsOf = (things) => things.map(({ retailerUid }) => retailerUid).join('');

test('spellings of an area come together under the commonest, and shops without one come last', () => {
  const areas = [null, 'karve-nagar', 'Karve Nagar', 'Baner', 'Karve Nagar', 'KARVENAGAR.', '-', 'कोथरूड'];
  expect(
    groupByArea(areas.map((retailerArea) => ({ retailerArea }))).map(({ name, shops }) => [
      name,
      shops.length,
    ]),
  ).toEqual([
    ['Baner', 1],
    ['Karve Nagar', 4],
    ['कोथरूड', 1],
    [null, 2],
  ]);
});

test('a shop that has left stays on its round, but no round is kept for it alone', () => {
  const book = roundBookOf([
    stop('a', 'Van', null),
    stop('b', 'Van', 2, 'disconnected'),
    stop('c', 'Old van', 1, 'disconnected'),
    stop('d', 'Van', 10),
  ]);
  const orders = [...'abcde'].map((retailerUid) => ({ retailerUid }));
  expect([book.names, book.known('Old van')]).toEqual([['Van'], undefined]);
  expect(idsOf(book.on('Van', orders).sort(book.byStop))).toBe('bda');
  expect(idsOf(book.on(NO_ROUND, orders))).toBe('ce');
});

test.each([
  [{ d: '1' }, 'dabc'],
  [{ a: '3' }, 'bcad'],
  [{ a: '99', c: '१' }, 'cbda'],
  [{ c: '2', d: '2' }, 'acdb'],
  [{ a: '', b: 'x', c: '0' }, 'abcd'],
])('the numbers %j give the order %s', (typed, order) => {
  expect(renumbered([...'abcd'], typed).join('')).toBe(order);
});

test('every stop that is given a number of its own gets it, and none is lost', () => {
  const ids = [...'abcdefgh'];
  const numbers = fc.shuffledSubarray(ids.map((_, index) => index + 1));
  fc.assert(
    fc.property(fc.shuffledSubarray(ids), numbers, (moved, given) => {
      const pairs = moved.slice(0, given.length).map((id, index) => [id, String(given[index])]);
      const order = renumbered(ids, Object.fromEntries(pairs));
      expect([...order].sort()).toEqual(ids);
      for (const [id, number] of pairs) expect(order[number - 1]).toBe(id);
    }),
    { seed: 1 },
  );
});

test('a save renames the whole round, and takes off only the shops that were unticked', () => {
  const book = roundBookOf([
    stop('a', 'Van', 1),
    stop('b', 'Van', 2),
    stop('new', 'Van', 3),
    stop('left', 'Van', 1, 'disconnected'),
    stop('c', 'Other', 1),
  ]);
  const connections = [stop('c'), stop('a')];
  const own = { names: ['Van'], ids: ['a', 'b'] };
  expect(stopsToSave({ book, own, name: 'Baner', connections })).toEqual([
    stop('c', 'Baner', 1),
    stop('a', 'Baner', 2),
    stop('left', 'Baner', 3, 'disconnected'),
    stop('new', 'Baner', 4),
    stop('b', null, null),
  ]);
});

test('a second save makes up for one whose reply was lost', () => {
  const book = roundBookOf([stop('a', 'Vna', 1), stop('b', 'Vna', 2)]);
  const own = { names: ['Vna'], ids: ['a', 'b'] };
  expect(stopsToSave({ book, own, name: 'Van', connections: [stop('a')] })).toEqual([
    stop('a', 'Van', 1),
    stop('b', null, null),
  ]);
});

test('a form lets go of shops that another phone moves, but not of a round that it renames', () => {
  const goneFrom = (...stops) => takenElsewhere(roundBookOf(stops), { names: ['Van'] }, [...'abc']);
  expect(goneFrom(stop('a', 'Van', 1), stop('b', 'Other', 1))).toEqual(['b', 'c']);
  expect(goneFrom(stop('a', 'Baner', 1), stop('b', 'Baner', 2), stop('c', 'Baner', 3))).toEqual([]);
});

test('what people typed stays text, on paper and in a chat', () => {
  const typed = '</title><x a="\'">\n9. Another shop';
  const lines = [{ name: typed, amount: '1 L', remark: typed }];
  const shop = { title: typed, area: typed, phone: typed, lines, note: typed, total: '₹1' };
  const sheet = { title: typed, details: [typed], load: lines, stops: [shop] };
  expect(sheetPage(sheet)).not.toContain('<x');
  expect(sheetPage(sheet).match(/&lt;x a=&quot;&#39;&quot;&gt;/g)).toHaveLength(11);
  expect(sheetText(sheet)).not.toMatch(/^9\./m);
});

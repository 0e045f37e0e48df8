import { readPastedShops } from '@/screens/distributor/listed-shops/readPastedShops';
import { LIMITS } from '@rules/limits';

const read = (text, book = []) => readPastedShops(text, { region: 'IN', book });

const shopsIn = (text) =>
  read(text)
    .rows.filter(({ kind }) => kind !== 'title')
    .map(({ shop, problem }) => problem ?? [shop.businessName, shop.phone, shop.area]);

const SHOPS = [
  ['Asha Stores', '+919820012345', 'Kothrud'],
  ['गुरुकृपा किराणा', '+919820054321', null],
  ['Patil General Store', null, 'Warje'],
];

test.each(
  Object.entries({
    tabs: 'Asha Stores\t9820012345\tKothrud\r\nगुरुकृपा किराणा\t९८२००५४३२१\t\r\nPatil General Store\t\tWarje\r\n',
    'commas, with a header':
      '\ufeffName,Phone,Area\n"Asha  Stores", 098200 12345 ,Kothrud\n\nगुरुकृपा किराणा,+91 98200-54321\nPatil General Store,N/A,Warje',
    'semicolons, with a title and a total':
      'Kothrud van;;\n;;\nAsha Stores;919820012345;Kothrud\nगुरुकृपा किराणा;9820054321;-\nPatil General Store;;Warje\nTotal;3;',
    'other columns, in another order':
      'Shops\n# Exported: 2027-01-06\nSr. No.\tOwner name\tArea\tShop Name\tMobile No.\tDue\n1\tAsha\tKothrud\tAsha Stores\t9820012345\t400\n2\tRam\t\tगुरुकृपा किराणा\t9820054321\t0\n3\tOm\tWarje\tPatil General Store\t\t0',
    'a Marathi header':
      'अ.क्र.,दुकानाचे नाव,मोबाईल नंबर,पत्ता\n१,Asha Stores,९८२००१२३४५,Kothrud\n२,गुरुकृपा किराणा,९८२००५४३२१,\n३,Patil General Store,,Warje',
    'serial numbers, and phones first':
      '1,9820012345,Asha Stores,Kothrud\n2,9820054321,गुरुकृपा किराणा\n3,,Patil General Store,Warje',
    'phones written as amounts':
      'Asha Stores\t9,820,012,345.00\tKothrud\nगुरुकृपा किराणा\t9.820054321E+09\nPatil General Store\t#N/A\tWarje',
    'a chat':
      '[06/01/27, 10:15:22 AM] Ramesh: My shops:\n1. Asha Stores - 98200 12345 Kothrud\n6/1/27, 10:16 - Ramesh: गुरुकृपा किराणा, Mob: 9820054321 / 9820054322\n• Patil General Store, Warje',
  }),
)('reads %s', (_, text) => expect(shopsIn(text)).toEqual(SHOPS));

test('keeps names that look like something else, and rows that follow a stray quote', () => {
  const names = ['7 Star Bakery', 'Shop No 5', '"Raja Stores', 'Total Foods', 'Mobile Tea Cart', '=1+1'];
  expect(shopsIn(names.join('\n'))).toEqual(names.map((name) => [name, null, null]));
  expect(shopsIn('"Shah, Sons & Co",9820012345,Lane 4,Baner')).toEqual([
    ['Shah, Sons & Co', '+919820012345', 'Lane 4, Baner'],
  ]);
});

test('names each row that is wrong or already there by its number, and the rest go in', () => {
  const book = [{ businessName: 'Asha Stores', phone: '+919820012345', area: 'Kothrud' }];
  const lines = [
    'Patil',
    'ASHA STORES.,,kothrud',
    '',
    'Asha Stores,,Baner',
    'Asha,9820012345',
    'Om Dairy,98200,Aundh',
    ',9820011111,Camp',
    'Sai Sweets,9.82E+09',
    'Joshi Tea,9820022222',
    'Joshi Chaha,98200 22222',
    `${'x'.repeat(81)},9820033333`,
  ];
  const text = lines.join('\n');
  expect(read(text, book).rows.map(({ number, kind, problem }) => [number, kind, problem])).toEqual([
    [1, 'title', 'This looks like a title or a total'],
    [2, 'known', 'Already there, as Asha Stores'],
    [4, 'new', undefined],
    [5, 'known', 'Already there, as Asha Stores'],
    [6, 'wrong', 'This number is too short'],
    [7, 'wrong', 'This row has no name'],
    [8, 'wrong', 'The spreadsheet cut this number short. Widen its column and copy again'],
    [9, 'new', undefined],
    [10, 'known', 'The same shop or number as row 9'],
    [11, 'wrong', 'Use 80 characters at most'],
  ]);
});

test('takes as many shops as one write does, and says so of any more', () => {
  const list = (length) => ['Name', ...Array.from({ length }, (_, index) => `Stall ${index}`)].join('\n');
  expect(read(list(LIMITS.shopsAtOnce)).rows).toHaveLength(LIMITS.shopsAtOnce);
  for (const text of [list(LIMITS.shopsAtOnce + 1), '-'.repeat(1_000_000)])
    expect(read(text).problem).toMatch(/^Paste 1000 shops at most/);
  expect(read('').rows).toEqual([]);
});

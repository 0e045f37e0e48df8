import { remarkedLines } from '@/screens/common/quantities/lineRemarks';

const line = (itemId, quantity) => ({ itemId, name: itemId, unit: 'L', quantity });
const rowsOf = (contents) =>
  remarkedLines(contents).map(({ name, quantity, remark }) => [name, quantity, remark]);

test('a line that is not supplied as it was ordered says so, with its own latest reason', () => {
  expect(
    rowsOf({
      lines: [line('toned', 26), line('cream', 10), line('lassi', 2), line('ghee', 1)],
      orderedLines: [line('toned', 26), line('cream', 15), line('curd', 6), line('ghee', 2)],
      changes: [
        { reason: 'damaged', lines: [{ itemId: 'cream' }, { itemId: 'curd' }] },
        { reason: 'short', lines: [{ itemId: 'cream' }] },
        { reason: 'other', lines: [{ itemId: 'lassi' }, { itemId: 'ghee' }] },
      ],
    }),
  ).toEqual([
    ['toned', 26, ''],
    ['cream', 10, '15 ordered · short'],
    ['curd', 0, '6 ordered · damaged'],
    ['ghee', 1, '2 ordered'],
    ['lassi', 2, 'not ordered'],
  ]);
});

test('every difference from what was last seen is shown, a removed line too', () => {
  expect(
    rowsOf({ lines: [line('toned', 90), line('curd', 1)], before: [line('toned', 10), line('cream', 5)] }),
  ).toEqual([
    ['toned', 90, 'changed from 10'],
    ['curd', 1, 'added'],
    ['cream', 0, 'changed from 5'],
  ]);
});

// Finds the name, phone and area in a row: by the header's columns, or else by what each cell looks like.
import { searchForm, withAsciiDigits } from '@rules/text';

const wordSet = (words) => new Set(searchForm(words).split(' '));

// In order: "Contact name" is a name, and "Shop phone" a phone. A shop's name beats its owner's.
const HEADINGS = [
  ['other', wordSet('owner proprietor person email mail id code sr serial मालक मालिक')],
  ['phone', wordSet('phone mobile mob tel telephone ph cell whatsapp फोन फ़ोन मोबाइल मोबाईल')],
  [
    'area',
    wordSet('area address locality location place village city पत्ता पता भाग परिसर क्षेत्र इलाका एरिया गाव'),
  ],
  [
    'name',
    wordSet('name names shop shops store retailer customer party business outlet नाव नाम दुकान दुकानाचे ग्राहक'),
  ],
  ['phone', wordSet('contact number संपर्क नंबर')],
];
const SMALL_WORDS = wordSet('no of the s का की क्रमांक');

// As in "Mobile (WhatsApp)" and "Phone 1". "Shop 1" is a shop.
const ASIDES = /\(.*\)|(?<=(?:phone|mobile|contact|address)) ?\d$/gi;

const isHeadingWord = (word) => SMALL_WORDS.has(word) || HEADINGS.some(([, words]) => words.has(word));

/** The field that a cell is the heading of. Every word must be a heading's, or "Asha Store" would be one. */
function headingOf(cell) {
  const words = searchForm(cell.replace(ASIDES, '').replace(/([a-z])([A-Z](?!pp))/g, '$1 $2'))
    .split(/[\s_.:/#*'’-]+/)
    .filter(Boolean);
  if (!words.every(isHeadingWord)) return undefined;
  return HEADINGS.find(([, known]) => words.some((word) => known.has(word)))?.[0];
}

const PHONE_IN_TEXT = /[+(]{0,2}\d(?:[ .()\p{Pd}]{0,3}\d){6,}(?:[.,]0+\b)?/u;
const ONLY_A_NUMBER = /^[\d+(][\d\s.,()/+\p{Pd}]*$/u;
const WITH_EXPONENT = /^(\d)[.,]?(\d*)e\+?(\d+)$/i;
const WITH_THOUSANDS = /^\d{1,3}(?:,\d{2,3})+$/;
const SERIAL = /^\d{1,4}$/;
const LOOSE_ENDS = /^[\s,;:|/\p{Pd}]+|[\s,;:|(\p{Pd}]+$/gu;
const PHONE_LABEL = /(?:^|\s)(?:ph|phone|mob|mobile|tel|मो|मोबाईल|मोबाइल|फोन)\.?$/i;

const holdsPhone = (cell) => PHONE_IN_TEXT.test(withAsciiDigits(cell));

/** A spreadsheet that shows 9.82E+09 copies just that. */
export const isRounded = (cell) => WITH_EXPONENT.test(cell);

/** `{ name, phone, area }` as column numbers, if the row is a header. */
export function columnsOf(cells) {
  if (cells.some(holdsPhone)) return null;
  const fields = cells.map(headingOf);
  const known = fields.filter(Boolean);
  if (known.length < Math.min(2, cells.filter(Boolean).length)) return null;
  const [phone, area, name] = ['phone', 'area', 'name'].map((field) => fields.indexOf(field));
  // Whatever the shops' own column is called, it comes before the others that hold words.
  const unnamed = cells.findIndex((cell, column) => !fields[column] && /\p{L}{3}/u.test(cell));
  return { name: name >= 0 ? name : unnamed, phone, area };
}

/** The first of the numbers in a cell, without the forms that a spreadsheet gives to amounts. */
const firstNumber = (cell) =>
  withAsciiDigits(cell)
    .replace(WITH_EXPONENT, (whole, first, rest, power) =>
      rest.length === Number(power) ? first + rest : whole,
    )
    .replace(/(\d{3})[.,]00?$/, '$1')
    .replace(WITH_THOUSANDS, (whole) => whole.replaceAll(',', ''))
    .replace(/(\d{5} ?\d{5}) *[/,;] *\+?\d{5}.*/, '$1');

export const readByColumns = (cells, { name, phone, area }) => ({
  name: cells[name] ?? '',
  phone: firstNumber(cells[phone] ?? ''),
  area: cells[area] ?? '',
});

const isNumber = (cell) => ONLY_A_NUMBER.test(withAsciiDigits(cell)) || isRounded(cell);

/** "Asha Stores - 98200 12345 Kothrud" as three cells. */
function splitAtPhone(cell) {
  const match = isNumber(cell) ? null : PHONE_IN_TEXT.exec(withAsciiDigits(cell));
  if (!match) return [cell];
  const before = cell.slice(0, match.index).replace(LOOSE_ENDS, '').replace(PHONE_LABEL, '');
  const after = cell.slice(match.index + match[0].length).replace(/^\)/, '');
  return [before, match[0], after].map((part) => part.replace(LOOSE_ENDS, '')).filter(Boolean);
}

const firstWordsIn = (cells) => cells.findIndex((cell) => cell && !isNumber(cell));

/** The column in which most of these rows' words begin. */
export function usualNameColumn(rows) {
  const counts = new Map();
  for (const column of rows.map(firstWordsIn)) counts.set(column, (counts.get(column) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a)[0]?.[0];
}

/** Without a header, the first words are the name and any others the area, wherever the phone stands. */
export function readByLook(cells, nameColumn) {
  const parts = cells.filter(Boolean).flatMap(splitAtPhone);
  if (parts.length > 1 && SERIAL.test(withAsciiDigits(parts[0]))) parts.shift();
  const numbers = parts.filter(isNumber);
  const words = parts.filter((part) => !isNumber(part));
  // Where the name's cell is empty, the area must not take its place.
  const [name = '', ...area] =
    cells[nameColumn] === '' && firstWordsIn(cells) > nameColumn ? ['', ...words] : words;
  return { name, phone: firstNumber(numbers.find(holdsPhone) ?? numbers[0] ?? ''), area: area.join(', ') };
}

import { LIMITS } from '@rules/limits';
import { readOptionalPhone } from '@rules/contact';
import { createShopIndex } from '@rules/listed-shops';
import { readText } from '@rules/text-fields';
import { readTable } from './pastedTable';
import { columnsOf, isRounded, readByColumns, readByLook, usualNameColumn } from './shopColumns';

/**
 * @typedef {object} PastedRow
 * @property {number} number Counted from the top of what was pasted.
 * @property {string} text Its cells, to name it by.
 * @property {'new' | 'known' | 'wrong' | 'title'} kind A title, or a total, may be a shop after all.
 * @property {ShopDetails} [shop]
 * @property {string} [problem] Why it is not new.
 */

const LONGEST_PASTE = 300 * LIMITS.shopsAtOnce;
const MOST_TITLE_ROWS = 10;
const TOO_MANY = `Paste ${LIMITS.shopsAtOnce} shops at most. Add the rest afterwards.`;
const ROUNDED = 'The spreadsheet cut this number short. Widen its column and copy again';
const TITLE = /:$|^sep=|^#|\blist\b|यादी|सूची/i;
const TOTAL = /^(?:(?:grand |sub ?)?totals?|एकूण|कुल)(?:[\s:]+\p{Nd}.*|:)?$/iu;

function readShop({ name, phone, area }, region) {
  const readings = [
    name ? readText('shopName', name) : { problem: 'This row has no name' },
    isRounded(phone) ? { problem: ROUNDED } : readOptionalPhone(phone, region),
    readText('area', area),
  ];
  const problem = readings.find((reading) => reading.problem)?.problem;
  const [businessName, number, place] = readings.map(({ value }) => value);
  return problem ? { problem } : { shop: { businessName, phone: number, area: place || null } };
}

const hasOnlyName = ({ phone, area }) => !phone && !area;

/** With no header, how many rows at the top are not shops. A bare name above fuller rows is taken for a title. */
function countTitleRows(rows) {
  const fuller = rows.filter((row) => !hasOnlyName(row.fields));
  const mostAreFuller = fuller.length * 2 >= rows.length;
  const isTitle = ({ fields, text }) => (mostAreFuller && hasOnlyName(fields)) || TITLE.test(text);
  return Math.max(
    0,
    rows.findIndex((row) => !isTitle(row)),
  );
}

const textOf = (cells) => cells.filter(Boolean).join(' · ');

const widthOf = ({ cells }) => cells.filter(Boolean).length;

/** Each row but the header, with its `fields` and whether it `standsLikeTitle`. */
function rowsWithFields(table) {
  // A title such as "Shops" reads like a header too, so the widest one counts.
  const [header] = table
    .slice(0, MOST_TITLE_ROWS)
    .filter(({ cells }) => columnsOf(cells))
    .sort((a, b) => widthOf(b) - widthOf(a));
  const columns = header && widthOf(header) > 1 && columnsOf(header.cells);
  const nameColumn = usualNameColumn(table.map(({ cells }) => cells));
  const read = ({ number, cells }) => ({
    number,
    text: textOf(cells),
    fields: columns && number > header.number ? readByColumns(cells, columns) : readByLook(cells, nameColumn),
  });
  const rows = table.filter(({ cells }) => !header || textOf(cells) !== textOf(header.cells)).map(read);
  const firstShopAt = header ? 0 : countTitleRows(rows);
  return rows.map((row, index) => {
    const isAbove = header ? row.number < header.number : index < firstShopAt;
    return { ...row, standsLikeTitle: isAbove || TOTAL.test(row.fields.name) };
  });
}

/**
 * Reads pasted text against the ShopDetails already in the `book`: `{ rows }` of PastedRows, or `{ problem }`.
 * A number without a country code is taken to be in `region`.
 */
export function readPastedShops(text, { region, book }) {
  if (text.length > LONGEST_PASTE) return { problem: TOO_MANY };
  const table = readTable(text);
  if (table.length > LIMITS.shopsAtOnce + MOST_TITLE_ROWS) return { problem: TOO_MANY };

  const inBook = createShopIndex(book);
  const pasted = createShopIndex();
  function judge({ number, fields, standsLikeTitle }) {
    const { shop, problem } = readShop(fields, region);
    if (standsLikeTitle && !shop?.phone)
      return { kind: 'title', shop, problem: 'This looks like a title or a total' };
    if (problem) return { kind: 'wrong', problem };
    const known = inBook.find(shop);
    if (known) return { kind: 'known', shop, problem: `Already there, as ${known.businessName}` };
    const earlier = pasted.find(shop);
    if (earlier) return { kind: 'known', shop, problem: `The same shop or number as row ${earlier.number}` };
    pasted.add({ ...shop, number });
    return { kind: 'new', shop };
  }

  const rows = rowsWithFields(table).map((row) => ({ number: row.number, text: row.text, ...judge(row) }));
  return rows.filter(({ kind }) => kind === 'new').length > LIMITS.shopsAtOnce
    ? { problem: TOO_MANY }
    : { rows };
}

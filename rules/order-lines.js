import { LIMITS } from './limits.js';
import { countOf, withAsciiDigits, withoutInvisibleMarks } from './text.js';

/**
 * @typedef {object} Item
 * @property {string} id
 * @property {string} distributorUid
 * @property {string} name
 * @property {string} unit One of UNITS.
 * @property {number} price In minor units, such as paise.
 * @property {?string} description
 * @property {?number} perCrate How many go in a crate.
 * @property {boolean} active Whether shops can order it.
 * @property {boolean} everOrdered
 * @property {string} updatedAt
 */

/**
 * A line of an order. It keeps the name, unit and price that the item had when it was ordered.
 * @typedef {{ itemId: string, name: string, unit: string, unitPrice: number, quantity: number }} OrderLine
 */

/** @typedef {{ itemId: string, quantity: number, unit?: string }} RequestedLine */

export const UNITS = ['L', 'ml-pack', 'crate', 'kg'];

export const unitLabel = (unit) => (unit === 'ml-pack' ? 'pack' : unit);

const MEASURES = ['L', 'kg'];

/** "12 L", "1 crate" or "6 packs" */
export const amountLabel = (quantity, unit) =>
  MEASURES.includes(unit) ? `${quantity} ${unit}` : countOf(quantity, unitLabel(unit));

export const totalOf = (lines) => lines.reduce((sum, line) => sum + line.unitPrice * line.quantity, 0);

export const indexItems = (items) => new Map(items.map((item) => [item.id, item]));

/** Why these `{ itemId, quantity }` lines make no order, or null when they do. */
export function linesProblem(lines) {
  const wanted = lines.filter((line) => line.quantity > 0);
  if (new Set(lines.map((line) => line.itemId)).size < lines.length) return 'An item is listed twice';
  if (wanted.length === 0) return 'Add at least one item';
  if (wanted.length > LIMITS.linesPerOrder) return `An order can have ${LIMITS.linesPerOrder} items at most`;
  return null;
}

/** A line agreed in another unit is unavailable: 12 litres never become 12 crates. */
export const isOnSale = (item, unit) => Boolean(item?.active) && (unit ?? item.unit) === item.unit;

/** Prices the wanted lines from a catalogue (see `indexItems`), dropping quantities of 0. */
export function priceLines(wanted, itemsById) {
  const lines = [];
  const unavailable = [];
  for (const line of wanted) {
    if (line.quantity === 0) continue;
    const item = itemsById.get(line.itemId);
    if (isOnSale(item, line.unit)) {
      const { id: itemId, name, unit, price: unitPrice } = item;
      lines.push({ itemId, name, unit, unitPrice, quantity: line.quantity });
    } else {
      unavailable.push(line);
    }
  }
  return { lines, unavailable, total: totalOf(lines) };
}

/** What a request carries of each line: the server supplies names and prices. */
export const requestedLines = (lines) =>
  lines.map(({ itemId, quantity, unit }) => ({ itemId, quantity, unit }));

/** "one, two, +3 more" */
export const firstFew = (texts, most = texts.length) =>
  (texts.length > most ? [...texts.slice(0, most), `+${texts.length - most} more`] : texts).join(', ');

function listLines(lines, gap, mostNamed) {
  const named = lines.map(({ name, unit, quantity }) =>
    quantity > 0 ? `${amountLabel(quantity, unit).replace(' ', gap)} of ${name}` : `no ${name}`,
  );
  return firstFew(named, mostNamed);
}

/** "10 L of Toned milk, 9 packs of Curd 400 g, +1 more". Names hold figures too, so a quantity never touches one. */
export const linesSummary = (lines, mostNamed) => listLines(lines, ' ', mostNamed);

/** The same for a screen, where a quantity must not wrap away from its unit. */
export const linesLabel = (lines, mostNamed) => listLines(lines, '\u00a0', mostNamed);

/** Reads a typed quantity: `{ value }`, or `{ problem }` fit to show. Nothing typed is 0. */
export function readQuantity(text, most = LIMITS.quantity) {
  const digits = withAsciiDigits(withoutInvisibleMarks(text)).trim();
  if (!/^\d*$/.test(digits)) return { problem: 'Use whole numbers only' };
  const value = Number(digits);
  return value > most ? { problem: `${most} is the most per item` } : { value };
}

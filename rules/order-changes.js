// What is supplied beside what was wanted, and what an edit does to both.
import { LIMITS } from './limits.js';
import { priceLines, totalOf } from './order-lines.js';

/**
 * One edit or adjustment of an order.
 * @typedef {object} OrderChange
 * @property {string} id The same on every order of one adjustment.
 * @property {string} at
 * @property {string} byUid
 * @property {number} version The order's version that it produced: 1 if it came along from the other slot.
 * @property {string} reason EDITED, or one of ADJUST_REASONS.
 * @property {?string} note The distributor's words about an adjustment.
 * @property {?{ from: ?string, to: ?string }} orderNote The order's own note, if that changed.
 * @property {{ itemId: string, name: string, unit: string, from: number, to: number, wanted: number }[]} lines
 */

/**
 * An OrderLine whose `quantity` is what is supplied, which may be 0, beside what is `wanted`.
 * @typedef {OrderLine & { wanted: number }} SupplyRow
 */

/** The reason of every change that the shop makes itself. */
export const EDITED = 'edited';

// Phones may still hold orders from before these two fields.
export const wantedLines = (order) => order.orderedLines ?? order.lines;
export const changesOf = (order) => order.changes ?? [];

/** An item in another unit is another line. */
export const lineKey = ({ itemId, unit }) => `${itemId} ${unit}`;

export const changesSince = (order, version) => changesOf(order).filter((change) => change.version > version);

/** Each party has its own allowance, so that neither can use up the other's. */
export const mayChangeAgain = (order, byUid) =>
  changesOf(order).filter((change) => change.byUid === byUid).length < LIMITS.changesPerParty;

// Naming the fields is several times quicker than spreading the line, which tells over 2,000 orders.
const lineOf = ({ itemId, name, unit, unitPrice }, quantity) => ({ itemId, name, unit, unitPrice, quantity });
const rowOf = ({ itemId, name, unit, unitPrice }, quantity, wanted) => ({
  itemId,
  name,
  unit,
  unitPrice,
  quantity,
  wanted,
});

/** An order's SupplyRows. */
export function supplyRows(order) {
  const rows = new Map();
  for (const line of wantedLines(order)) rows.set(line.itemId, rowOf(line, 0, line.quantity));
  for (const line of order.lines)
    rows.set(line.itemId, rowOf(line, line.quantity, rows.get(line.itemId)?.wanted ?? 0));
  return [...rows.values()];
}

/** An order's SupplyRows, each with the `reason` why its two quantities differ, or null. */
export function suppliedAndWanted(order) {
  const adjustments = changesOf(order).filter(({ reason }) => reason !== EDITED);
  const reasonFor = ({ itemId }) =>
    adjustments.filter(({ lines }) => lines.some((line) => line.itemId === itemId)).at(-1)?.reason ?? null;
  return supplyRows(order).map((row) => ({
    ...row,
    reason: row.quantity === row.wanted ? null : reasonFor(row),
  }));
}

const linesAt = (rows, field) => rows.filter((row) => row[field] > 0).map((row) => lineOf(row, row[field]));

/**
 * Lays a whole new list of RequestedLines over an order, in which a missing line asks for 0.
 * `revise(line, row)` gives the item's new SupplyRow, or nothing when it cannot be had. `row` is its old one, if any.
 * Returns `{ lines, orderedLines, total, unavailable }`.
 */
export function revisedLines(order, requested, revise) {
  const known = new Map(supplyRows(order).map((row) => [row.itemId, row]));
  const named = new Set(requested.map((line) => line.itemId));
  const unnamed = [...known.keys()].filter((id) => !named.has(id)).map((itemId) => ({ itemId, quantity: 0 }));

  const rows = [];
  const unavailable = [];
  for (const line of [...requested, ...unnamed]) {
    if (line.quantity === 0 && !known.has(line.itemId)) continue;
    const row = revise(line, known.get(line.itemId));
    if (row) rows.push(row);
    else unavailable.push(line);
  }
  const lines = linesAt(rows, 'quantity');
  const differ = rows.some((row) => row.quantity !== row.wanted);
  return { lines, orderedLines: differ ? linesAt(rows, 'wanted') : null, total: totalOf(lines), unavailable };
}

/** Whether a requested line means that row, and not the same item in another unit. */
export const isInUnitOf = (row, line) => line.quantity === 0 || (line.unit ?? row.unit) === row.unit;

/** The line at today's name, unit and price, or nothing when it is not on sale. */
export const atTodaysTerms = (line, itemsById) => priceLines([line], itemsById).lines[0];

function editedRow(line, known, itemsById) {
  const row = known && isInUnitOf(known, line) ? known : undefined;
  const isCut = row !== undefined && row.quantity < row.wanted;
  if (line.quantity === row?.quantity) return row;
  // Only the distributor gives back what the distributor took off.
  if (isCut && line.quantity > row.quantity) return { ...row, wanted: line.quantity };
  if (line.quantity === 0) return { ...row, quantity: 0, wanted: 0 };
  const priced = atTodaysTerms(line, itemsById);
  return priced && { ...priced, wanted: line.quantity };
}

/**
 * What a shop's edit makes of an order: `{ lines, orderedLines, total, unavailable, capped }`. An unchanged line
 * keeps its agreed terms, and any other takes today's. `capped` are the SupplyRows that get less than was asked.
 */
export function editedLines(order, requested, itemsById) {
  const capped = [];
  const revised = revisedLines(order, requested, (line, known) => {
    const row = editedRow(line, known, itemsById);
    if (row?.quantity < line.quantity) capped.push(row);
    return row;
  });
  return { ...revised, capped };
}

/** The `lines` of the OrderChange that leads from one state of an order to another. Units never share a line. */
export function linesChanged(before, after) {
  const [was, is] = [before, after].map(
    (order) => new Map(supplyRows(order).map((row) => [lineKey(row), row])),
  );
  return [...new Map([...was, ...is])].flatMap(([key, { itemId, name, unit }]) => {
    const [from, to] = [was, is].map((rows) => rows.get(key)?.quantity ?? 0);
    const [wantedBefore, wanted] = [was, is].map((rows) => rows.get(key)?.wanted ?? 0);
    return from === to && wantedBefore === wanted ? [] : [{ itemId, name, unit, from, to, wanted }];
  });
}

// The lines of a form that is being filled in: `{ itemId, name, unit, unitPrice, quantity }`.
// Text that is no quantity counts as 0, and stays on its line as `text`, with its `problem`.
import { lineKey } from './order-changes.js';
import { isOnSale, linesProblem, priceLines } from './order-lines.js';

/** The lines with that item's quantity set. A line keeps the price at which it was first chosen. */
export function withQuantity(lines, item, quantity, problem, text) {
  const known = lines.find((line) => line.itemId === item.id);
  const unitPrice = known?.unit === item.unit ? known.unitPrice : item.price;
  const line = { itemId: item.id, name: item.name, unit: item.unit, unitPrice, quantity, problem, text };
  return known ? lines.map((other) => (other === known ? line : other)) : [...lines, line];
}

/** The lines at today's prices. Each dropped line says why: "inactive" or "unit". */
export function repriced(wanted, itemsById) {
  const { lines, unavailable, total } = priceLines(wanted, itemsById);
  const why = (line) => (itemsById.get(line.itemId)?.active ? 'unit' : 'inactive');
  return { lines, total, dropped: unavailable.map((line) => ({ ...line, why: why(line) })) };
}

/** The problem of a line whose text is no quantity, or null. Only a row that is on show can be put right. */
export function mistypedLineProblem(lines, itemsById) {
  const mistyped = lines.find((line) => line.problem && isOnSale(itemsById.get(line.itemId), line.unit));
  return mistyped ? `${mistyped.name}: ${mistyped.problem}` : null;
}

/** Why these lines cannot be sent, or null when they can. */
export const chosenLinesProblem = (lines, itemsById) =>
  mistypedLineProblem(lines, itemsById) ?? linesProblem(priceLines(lines, itemsById).lines);

/** The first lines, with the quantities and the items of the second laid over them. */
export function mergedLines(first, second) {
  const lines = [...first, ...second.filter((line) => line.quantity > 0)];
  return [...new Map(lines.map((line) => [line.itemId, line])).values()];
}

/** The lines of `after` that differ from `before`, with a quantity of 0 for each that is gone. */
export const changedLines = (before, after) =>
  comparedLines(before, after)
    .filter((row) => row.before !== row.after)
    .map(({ name, unit, after: quantity }) => ({ name, unit, quantity }));

/** Two sets of lines side by side: `{ key, name, unit, before, after }`. Different units never share a row. */
export function comparedLines(before, after) {
  const rows = new Map();
  for (const [side, lines] of Object.entries({ before, after })) {
    for (const { itemId, name, unit, quantity } of lines) {
      const key = lineKey({ itemId, unit });
      rows.set(key, { before: 0, after: 0, ...rows.get(key), key, name, unit, [side]: quantity });
    }
  }
  return [...rows.values()];
}

// What to ask of the plant, from a dashboard's figures. `slot` is one of them, or null for both.
import { cratesLabel } from '@rules/crates';
import { lineKey } from '@rules/order-changes';
import { amountLabel } from '@rules/order-lines';
import { SLOTS, slotLabel } from '@rules/slots';
import { compareNames } from '@rules/sorting';

/** A row for each item and unit: what is `ordered`, `standing` and `likely`, their `total`, and its `crates`. */
export function plantRows(figures, slot, itemsById) {
  // An answer that an earlier version stored has no estimate.
  const sources = { ordered: figures.items, standing: figures.expected, likely: figures.likely ?? [] };
  const rows = new Map();
  for (const [source, totals] of Object.entries(sources)) {
    for (const { itemId, name, unit, morning, evening, [slot ?? 'quantity']: quantity } of totals) {
      const key = lineKey({ itemId, unit });
      const row = rows.get(key) ?? { ordered: 0, standing: 0, likely: 0, total: 0, morning: 0, evening: 0 };
      Object.assign(row, { itemId, name, unit, [source]: quantity });
      row.total += quantity;
      row.morning += morning;
      row.evening += evening;
      if (quantity > 0 || rows.has(key)) rows.set(key, row);
    }
  }
  const withCrates = (row) => ({
    ...row,
    crates: cratesLabel({ quantity: row.total, unit: row.unit }, itemsById.get(row.itemId)),
  });
  return [...rows.values()].map(withCrates).sort((a, b) => compareNames(a.name, b.name));
}

function lineOf({ name, unit, total, likely, crates }) {
  const amount = crates ? `${amountLabel(total, unit)} (${crates})` : amountLabel(total, unit);
  return likely > 0 ? `${name}: ${amount}, of which ${likely} estimated` : `${name}: ${amount}`;
}

/** The rows as a message, with each slot apart, since each is its own delivery. */
export function plantText(figures, slot, itemsById, businessName) {
  const sections = (slot ? [slot] : SLOTS)
    .map((each) => [slotLabel(figures.date, each), ...plantRows(figures, each, itemsById).map(lineOf)])
    .filter((lines) => lines.length > 1);
  return [businessName, ...sections.map((lines) => lines.join('\n'))].join('\n\n');
}

import { changesSince, lineKey } from '@rules/order-changes';

/**
 * How an order differs from an earlier version of it.
 * @typedef {object} NetChange
 * @property {{ itemId: string, name: string, unit: string, from: number, to: number }[]} lines
 * @property {?{ from: ?string, to: ?string }} orderNote
 */

const differs = ({ from, to }) => from !== to;

/** All of an order's changes since `version` as one NetChange, or null when it is as it was then. */
export function netChange(order, version = order.version) {
  if (version >= order.version) return null;
  const changes = changesSince(order, version);

  const byKey = new Map();
  for (const line of changes.flatMap((change) => change.lines)) {
    byKey.set(lineKey(line), { ...line, from: (byKey.get(lineKey(line)) ?? line).from });
  }
  const lines = [...byKey.values()].filter(differs);

  const notes = changes.flatMap((change) => change.orderNote ?? []);
  const noteChange = { from: notes[0]?.from, to: notes.at(-1)?.to };
  const orderNote = differs(noteChange) ? noteChange : null;
  return lines.length > 0 || orderNote ? { lines, orderNote } : null;
}

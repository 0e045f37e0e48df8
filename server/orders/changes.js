// What edits and adjustments share: each is kept on the order, as an OrderChange.
import { linesChanged } from '../../rules/order-changes.js';
import { totalOf } from '../../rules/order-lines.js';

/** The columns that `withChange` sets. */
export const CHANGED_FIELDS = ['lines', 'orderedLines', 'total', 'note', 'changes', 'version', 'updatedAt'];

/**
 * The Order with those `{ lines, orderedLines, note }`, and an OrderChange that starts from `cause`:
 * `{ id, at, byUid, reason, note }`. When nothing differs, it is the very same order.
 */
export function withChange(order, { lines, orderedLines = null, note = order.note }, cause) {
  const changedLines = linesChanged(order, { lines, orderedLines });
  const orderNote = note === order.note ? null : { from: order.note, to: note };
  if (changedLines.length === 0 && !orderNote) return order;

  const version = order.version + 1;
  return {
    ...order,
    lines,
    orderedLines,
    total: totalOf(lines),
    note,
    changes: [...order.changes, { ...cause, version, orderNote, lines: changedLines }],
    version,
    updatedAt: cause.at,
  };
}

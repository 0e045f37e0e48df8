// What an entry turns into as it is changed, discarded and answered. Nothing here stores or sends.
import { v4 as newKey } from 'uuid';
import { requestedLines } from '@rules/order-lines';
import { isForShop, orderEditEntry, withBody } from './entries';

export const untried = () => ({ key: newKey(), unanswered: 0, earlier: undefined, accepted: undefined });

function ownWriteOf({ earlier, accepted, unanswered, key, request: { body } }) {
  if (earlier) return earlier;
  // An order that replaces a repetition may belong to that older standing order, which Undo must not delete.
  const repeats = Boolean(body.repeat) && !body.replacesRepetition;
  if (accepted) return { id: accepted.id, version: accepted.version, repeats };
  // An order that takes the place of a standing order's goes on from that order's version.
  const version = body.replacesRepetition ? null : (body.version ?? 0);
  return unanswered > 0 ? { key, version, repeats } : undefined;
}

/**
 * What the server has of an entry, or may have, for someone who takes the entry to be of that `kind`. A form or an
 * Undo does not know that the queue has turned its new order into an edit, and still means the whole order.
 * @returns {import('./entries').EarlierWrite | undefined}
 */
export function earlierWriteOf(entry, kind = entry.kind) {
  const own = ownWriteOf(entry);
  const meansWholeOrder = kind === 'order' && entry.placed && entry.state !== 'refused';
  return meansWholeOrder ? { version: entry.request.body.version, ...own, ...entry.placed } : own;
}

const contentsOf = (order) => order && { lines: order.lines, note: order.note };

/** The entry as a change to `order`, which its earlier form made or changed. Its lines replace all of those. */
export function asEditOf(entry, order) {
  const { kind, earlier, request } = entry;
  if (kind === 'edit' && entry.order.id !== order.id) return { ...entry, earlier: undefined };
  // Any later version is someone else's change, which the server then refuses to overwrite unseen.
  const ownVersion = Math.min(earlier.version ?? Infinity, order.version);
  const version = Math.max(ownVersion, request.body.version ?? 0);
  const edit = orderEditEntry({ ...entry.order, id: order.id, version });
  return {
    ...entry,
    ...withBody(edit, { expectedTotal: request.body.expectedTotal }),
    ...untried(),
    order: { ...edit.order, repeat: entry.order.repeat },
    before: contentsOf(order),
    placed: kind === 'order' ? { id: order.id, repeats: earlier.repeats } : undefined,
  };
}

/** A draft as a waiting entry, in place of `replaced` if given. `edited` is the order that an edit changes. */
export function waiting(draft, replaced, edited) {
  const earlier = replaced && earlierWriteOf(replaced, draft.kind);
  const entry = {
    ...draft,
    ...untried(),
    revision: (replaced?.revision ?? 0) + 1,
    state: 'waiting',
    dropped: [],
    earlier,
    before: (earlier && replaced.before) ?? contentsOf(edited),
  };
  const isKnownToHaveArrived = earlier && !earlier.key && replaced.accepted;
  return isKnownToHaveArrived && !isForShop(entry)
    ? asEditOf(entry, { ...replaced.order, ...replaced.accepted })
    : entry;
}

/** The entry once it is discarded, or null if nothing of it can have reached the server. */
export function discarding(entry, kind = entry.kind) {
  const earlier = earlierWriteOf(entry, kind);
  return earlier ? { ...entry, kind, earlier, state: 'discarding', revision: entry.revision + 1 } : null;
}

/** A discarded edit that had arrived, as the edit that puts `order` back. */
export function reverting(entry, order) {
  const edit = orderEditEntry({
    ...entry.order,
    ...entry.before,
    id: order.id,
    version: order.version,
  });
  return { ...entry, ...edit, ...untried(), state: 'waiting', dropped: [], before: contentsOf(order) };
}

export const refused = (entry, refusal) => ({ ...entry, ...untried(), state: 'refused', refusal });

function differencesOf({ order: shown, request, placed }, order) {
  const pairs = order.lines.flatMap((line) => {
    const seen = shown.lines.find(({ itemId }) => itemId === line.itemId);
    return seen ? [{ seen, line }] : [];
  });
  const isTotalAgreed = order.total === request.body.expectedTotal;
  return {
    repriced: pairs
      .filter(({ seen, line }) => !isTotalAgreed && seen.unitPrice !== line.unitPrice)
      .map(({ seen, line }) => ({ name: line.name, from: seen.unitPrice, to: line.unitPrice })),
    renamed: pairs
      .filter(({ seen, line }) => seen.name !== line.name)
      .map(({ seen, line }) => ({ from: seen.name, to: line.name })),
    repeatUnchanged: Boolean(placed && (placed.repeats || shown.repeat)),
  };
}

/** An order or an edit once the server has stored it as `order`. */
export function accepted(entry, order) {
  const { id, version, total, currency } = order;
  // An earlier, fuller form of the entry may be the one that arrived.
  const dropped = entry.dropped.filter(({ itemId }) => !order.lines.some((line) => line.itemId === itemId));
  const differences = differencesOf(entry, order);
  const isNews =
    dropped.length + differences.repriced.length + differences.renamed.length > 0 ||
    differences.repeatUnchanged ||
    currency !== entry.order.currency;
  // The answer to a repeated request shows the order as it is now, perhaps after someone else's change.
  const ownVersion = entry.request.body.replacesRepetition ? version : (entry.request.body.version ?? 0) + 1;
  return {
    ...entry,
    state: isNews ? 'changed' : 'sent',
    unanswered: 0,
    dropped,
    accepted: { id, version: Math.min(ownVersion, version), total, currency, ...differences },
  };
}

/** The entry without those items, or null when that would change nothing or leave nothing. */
function withoutItems(entry, itemIds) {
  const isGone = (line) => itemIds.includes(line.itemId);
  const lines = entry.order.lines.filter((line) => !isGone(line));
  if (lines.length === 0 || lines.length === entry.order.lines.length) return null;
  const { repeat } = entry.request.body;
  // With Repeat, they are left out of the first order alone.
  const repeating = repeat && { lines: requestedLines([...entry.order.lines, ...entry.dropped]), ...repeat };
  return {
    ...withBody(entry, { lines: requestedLines(lines), repeat: repeating, expectedTotal: undefined }),
    dropped: [...entry.dropped, ...entry.order.lines.filter(isGone)],
    order: { ...entry.order, lines },
  };
}

/** What can still be ordered after that refusal when nobody is there to ask, or null. */
export function nextBest(entry, error) {
  if (error.code === 'total_changed') return withBody(entry, { expectedTotal: undefined });
  return error.code === 'item_unavailable' ? withoutItems(entry, error.itemIds) : null;
}

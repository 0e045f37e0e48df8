/**
 * A draft is what the order form holds:
 * `{ party, date, slot, lines, note, repeat, editOrderId, version, entryIds, linesElsewhere, largeLines,
 * lostRepeat, touched }`.
 * `entryIds` are the queue entries whose place it takes, `linesElsewhere` what was chosen from other
 * distributors, and `largeLines` the quantities that the shop has said are meant. `lostRepeat` says that Repeat
 * was on when the draft turned into an edit.
 */
import { weekdayOf } from '@rules/dates';
import { isOpenOrder } from '@rules/order-status';
import { mergedLines } from '@rules/usual-lines';
import { isFor, likelySlot, tomorrowOf } from '@rules/usual-offer';
import { isUnsent, newOrderEntry, orderEditEntry } from '@/store/queue/entries';

const BLANK = { lines: [], note: '', repeat: null, entryIds: [], linesElsewhere: {}, largeLines: [] };

const partyOf = ({ uid, name, currency }) => ({
  distributorUid: uid,
  distributorName: name,
  currency,
});

/** What is in a slot: `{ order, entry }`, a placed order, an entry on the phone, or an order with its edit. */
function holding(partner, order) {
  const entry = partner.entries.find((each) => isUnsent(each) && each.order.id === order.id);
  return { order, entry };
}

export const contentsOf = ({ order, entry }) => entry?.order ?? order;

function changeOf(holder) {
  const { order, entry } = holder;
  const { deliveryDate: date, slot, lines, note, repeat = null, id } = contentsOf(holder);
  return {
    date,
    slot,
    lines,
    note: note ?? '',
    repeat,
    editOrderId: id,
    version: entry?.request.body.version ?? order?.version,
    entryIds: entry ? [entry.id] : [],
  };
}

/** The draft on which the form opens. `order` and `entry` are those that its `params` name. */
export function firstDraft(params, partner, { order, entry }, ownTomorrow) {
  const blank = { ...BLANK, party: partyOf(partner) };
  if (entry) return { ...blank, ...changeOf({ entry }) };
  if (params.editOrderId) return { ...blank, ...changeOf(holding(partner, order)) };

  const date = params.date ?? (partner.calendar ? tomorrowOf(partner) : ownTomorrow);
  return {
    ...blank,
    date,
    slot: params.slot ?? order?.slot ?? likelySlot(partner, date),
    lines: order?.lines ?? [],
    repeat: params.repeat ? { weekdays: [weekdayOf(date)] } : null,
  };
}

export const hasContent = ({ lines, note }) => note.trim() !== '' || lines.some((line) => line.quantity > 0);

export const withPartner = (draft, partner) => ({
  ...draft,
  party: partyOf(partner),
  lines: draft.linesElsewhere[partner.uid] ?? [],
  linesElsewhere: { ...draft.linesElsewhere, [draft.party.distributorUid]: draft.lines },
});

export const ownEntries = (draft, entries) =>
  entries.filter((entry) => isUnsent(entry) && draft.entryIds.includes(entry.id));

export const editedOrder = ({ editOrderId }, partner) => partner.orders.find(({ id }) => id === editOrderId);

/** Whatever else holds the slot of a new order, if anything does. */
export function holderOf(draft, partner) {
  if (draft.editOrderId) return undefined;
  const isInSlot = isFor(draft.date, draft.slot);
  const order = partner.orders.find((each) => isInSlot(each) && isOpenOrder(each));
  if (order) return holding(partner, order);
  const entry = partner.entries.find(
    (each) => each.state === 'waiting' && isInSlot(each.order) && !draft.entryIds.includes(each.id),
  );
  return entry && { entry };
}

/** The draft as a change to what holds its slot, with the draft's own quantities in place of the holder's. */
export function replacing(draft, holder) {
  const change = changeOf(holder);
  return {
    ...draft,
    ...change,
    lines: draft.lines,
    note: draft.note.trim() || change.note,
    repeat: change.editOrderId ? null : (draft.repeat ?? change.repeat),
    lostRepeat: Boolean(change.editOrderId && draft.repeat),
    entryIds: [...draft.entryIds, ...change.entryIds],
  };
}

/** As `replacing`, but keeping the holder's other items: a forgotten paneer must not cost the milk. */
export const joining = (draft, holder) => ({
  ...replacing(draft, holder),
  lines: mergedLines(contentsOf(holder).lines, draft.lines),
});

/** The queue entry for a draft. `terms` is `{ lines (priced), closesAt, replacesRepetition }`. */
export function entryFor(draft, terms) {
  const { party, date, slot, note, repeat, editOrderId, version } = draft;
  const order = { ...party, deliveryDate: date, slot, note: note.trim(), ...terms };
  return editOrderId
    ? orderEditEntry({ ...order, id: editOrderId, version })
    : newOrderEntry({ ...order, repeat });
}

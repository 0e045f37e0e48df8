/**
 * What the order form holds. It is saved on the phone, so its fields keep their names.
 * @typedef {object} Draft
 * @property {{ distributorUid: string, distributorName: string, currency: string }} party
 * @property {string} date
 * @property {string} slot
 * @property {object[]} lines
 * @property {string} note
 * @property {{ weekdays: number[] } | null} repeat
 * @property {string} [editOrderId] The placed order that it changes, as that stood at `version`.
 * @property {number} [version]
 * @property {string[]} entryIds The queue entries that it replaces.
 * @property {Record<string, object[]>} linesElsewhere What was chosen from other distributors, by uid.
 * @property {string[]} largeLines The unusually large quantities that the shop has already confirmed.
 * @property {boolean} [lostRepeat] Repeat was on when the draft became an edit, which cannot repeat.
 * @property {boolean} [touched] The shop has changed it, so it is worth saving.
 */

/**
 * The order that a slot already has: a placed `order`, an unsent queue `entry`, or an order with its unsent edit.
 * @typedef {{ order?: object, entry?: object }} ExistingOrder
 */
import { weekdayOf } from '@rules/dates';
import { isOpenOrder } from '@rules/order-status';
import { mergedLines } from '@rules/usual-lines';
import { isFor, likelySlot, tomorrowOf } from '@rules/usual-offer';
import {
  isCancelling,
  isSent,
  isUnsent,
  mayHaveArrived,
  newOrderEntry,
  orderEditEntry,
} from '@/store/queue/entries';

const BLANK = { lines: [], note: '', repeat: null, entryIds: [], linesElsewhere: {}, largeLines: [] };

const partyOf = ({ uid, name, currency }) => ({
  distributorUid: uid,
  distributorName: name,
  currency,
});

/** A placed order as an ExistingOrder, with its unsent edit if it has one. */
function withUnsentEdit(partner, order) {
  const entry = partner.entries.find((each) => isUnsent(each) && each.order.id === order.id);
  return { order, entry };
}

export const contentsOf = ({ order, entry }) => entry?.order ?? order;

function editFieldsOf(existing) {
  const { order, entry } = existing;
  const { deliveryDate: date, slot, lines, note, repeat = null, id } = contentsOf(existing);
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
  if (entry) return { ...blank, ...editFieldsOf({ entry }) };
  if (params.editOrderId) return { ...blank, ...editFieldsOf(withUnsentEdit(partner, order)) };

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

/** The entries that the draft replaces. One that has been sent since counts too: the queue changes its order. */
export const ownEntries = (draft, entries) =>
  entries.filter(
    (entry) =>
      draft.entryIds.includes(entry.id) &&
      (isUnsent(entry) || (isSent(entry) && isFor(draft.date, draft.slot)(entry.order))),
  );

export const editedOrder = ({ editOrderId }, partner) => partner.orders.find(({ id }) => id === editOrderId);

/** The ExistingOrder in a new order's slot, if there is one. */
export function existingOrderFor(draft, partner) {
  if (draft.editOrderId) return undefined;
  const isInSlot = isFor(draft.date, draft.slot);
  // An order there may be the draft's own earlier form, which only the queue can tell.
  const isOwn = (entry) => isInSlot(entry.order) && (mayHaveArrived(entry) || entry.kind === 'edit');
  if (ownEntries(draft, partner.allEntries).some((entry) => entry.state !== 'refused' && isOwn(entry)))
    return undefined;
  const stays = (each) => isOpenOrder(each) && !partner.entries.some((entry) => isCancelling(entry, each));
  const order = partner.orders.find((each) => isInSlot(each) && stays(each));
  if (order) return withUnsentEdit(partner, order);
  const entry = partner.entries.find(
    (each) => each.state === 'waiting' && isInSlot(each.order) && !draft.entryIds.includes(each.id),
  );
  return entry && { entry };
}

/** The draft as an edit of the existing order, whose lines give way to the draft's. */
export function replacing(draft, existing) {
  const change = editFieldsOf(existing);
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

/** As `replacing`, but the existing order keeps its other items, so adding one item does not drop the rest. */
export const joining = (draft, existing) => ({
  ...replacing(draft, existing),
  lines: mergedLines(contentsOf(existing).lines, draft.lines),
});

/** The queue entry for a draft. `details` is `{ lines (priced), closesAt, replacesRepetition }`. */
export function entryFor(draft, details) {
  const { party, date, slot, note, repeat, editOrderId, version } = draft;
  const order = { ...party, deliveryDate: date, slot, note: note.trim(), ...details };
  return editOrderId
    ? orderEditEntry({ ...order, id: editOrderId, version })
    : newOrderEntry({ ...order, repeat });
}

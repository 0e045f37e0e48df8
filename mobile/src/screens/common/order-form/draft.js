/**
 * What the order form holds. It is saved on the phone, so its fields keep their names.
 * @typedef {object} Draft
 * @property {string} id
 * @property {object} party The `currency`, and `distributorUid` and `distributorName` or else the retailer's.
 * @property {string} date
 * @property {string} slot
 * @property {object[]} lines One that could not be ordered is marked `leftOut`, until the person adds it back.
 * @property {string} note
 * @property {{ lines: object[], note: string }} opening What was there before anything was typed.
 * @property {string} [fromOrderId] The past order that it started from.
 * @property {{ weekdays: number[] } | null} repeat
 * @property {string} [editOrderId] The placed order that it changes, as that stood at `version`.
 * @property {number} [version]
 * @property {string[]} entryIds The queue entries that it replaces.
 * @property {string[]} largeLines The unusually large quantities that the shop has already confirmed.
 * @property {boolean} [lostRepeat] Repeat was on when the draft became an edit, which cannot repeat.
 */

/**
 * The order that a slot already has: a placed `order`, an unsent queue `entry`, or an order with its unsent edit.
 * @typedef {{ order?: object, entry?: object }} ExistingOrder
 */
import { v4 as newId } from 'uuid';
import { wantedLines } from '@rules/order-changes';
import { isOpenOrder } from '@rules/order-status';
import { changedLines, mergedLines } from '@rules/usual-lines';
import { isFor, likelySlot, tomorrowOf } from '@rules/planning/usual-offer';
import {
  isCancelling,
  isSent,
  isUnsent,
  mayHaveArrived,
  newOrderEntry,
  orderEditEntry,
} from '@/store/queue/entries';

export const partyOf = ({ isShop, uid, name, currency }) =>
  isShop
    ? { retailerUid: uid, retailerName: name, currency }
    : { distributorUid: uid, distributorName: name, currency };

/** A placed order as an ExistingOrder, with its unsent edit if it has one. */
function withUnsentEdit(partner, order) {
  const entry = partner.entries.find((each) => isUnsent(each) && each.order.id === order.id);
  return { order, entry };
}

/** The draft with nothing in it counted as typed. */
export const asOpened = (draft) => ({ ...draft, opening: { lines: draft.lines, note: draft.note } });

/** Only typing makes a draft worth keeping: opening a form, or choosing a day, does not. */
export const isTyped = ({ lines, note, opening }) =>
  note.trim() !== opening.note.trim() ||
  changedLines(opening.lines, lines).length > 0 ||
  lines.some((line) => line.problem);

export const newDraft = (partner, fields) =>
  asOpened({
    id: newId(),
    party: partyOf(partner),
    lines: [],
    note: '',
    repeat: null,
    entryIds: [],
    largeLines: [],
    ...fields,
  });

export const contentsOf = ({ order, entry }) => entry?.order ?? order;

function editFieldsOf(existing) {
  const { order, entry } = existing;
  const { deliveryDate: date, slot, lines, note, repeat = null, id } = contentsOf(existing);
  return asOpened({
    date,
    slot,
    lines,
    note: note ?? '',
    repeat,
    editOrderId: id,
    version: entry?.request.body.version ?? order?.version,
    entryIds: entry ? [entry.id] : [],
  });
}

/** The draft on which the form opens. `order` and `entry` are those that its `params` name. */
export function firstDraft(params, partner, { order, entry }, ownTomorrow) {
  if (entry) return newDraft(partner, editFieldsOf({ entry }));
  if (params.editOrderId) return newDraft(partner, editFieldsOf(withUnsentEdit(partner, order)));

  const date = params.date ?? (partner.calendar ? tomorrowOf(partner) : ownTomorrow);
  return newDraft(partner, {
    date,
    slot: params.slot ?? order?.slot ?? likelySlot(partner, date),
    lines: order ? wantedLines(order) : [],
    fromOrderId: order?.id,
  });
}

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

/** The draft as an edit of the existing order, whose lines and note give way to the draft's. */
export function replacing(draft, existing) {
  const change = editFieldsOf(existing);
  return {
    ...draft,
    ...change,
    lines: draft.lines,
    note: draft.note,
    repeat: change.editOrderId ? null : (draft.repeat ?? change.repeat),
    lostRepeat: Boolean(change.editOrderId && draft.repeat),
    entryIds: [...draft.entryIds, ...change.entryIds],
  };
}

function joinedNotes(earlier, typed) {
  if (typed.includes(earlier)) return typed;
  if (earlier.includes(typed)) return earlier;
  return /[.!?।]$/.test(earlier) ? `${earlier} ${typed}` : `${earlier}. ${typed}`;
}

/** As `replacing`, but the existing order keeps its other items and its note, so adding one thing drops nothing. */
export function joining(draft, existing) {
  const replaced = replacing(draft, existing);
  const { lines, note } = replaced.opening;
  const typed = draft.lines.filter((line) => !line.leftOut);
  return { ...replaced, lines: mergedLines(lines, typed), note: joinedNotes(note, draft.note.trim()) };
}

/** The queue entry for a draft. `details` are its party and `{ lines (priced), closesAt, replacesRepetition }`. */
export function entryFor(draft, details) {
  const { date, slot, note, repeat, editOrderId, version } = draft;
  const order = { deliveryDate: date, slot, note: note.trim(), ...details };
  return editOrderId
    ? orderEditEntry({ ...order, id: editOrderId, version })
    : newOrderEntry({ ...order, repeat });
}

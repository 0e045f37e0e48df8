// What can be queued, as plain values.
import { requestedLines, totalOf } from '@rules/order-lines';
import { changedLines } from '@rules/usual-lines';
import { isFor } from '@rules/planning/usual-offer';

/**
 * @typedef {object} QueueEntry What a person last asked for about one subject, and how far it has got.
 * @property {'order' | 'edit' | 'request'} kind A new order, a change to one, or a connection request.
 * @property {string} subject The other party and, for an order or an edit, the slot.
 * @property {{ method: string, path: string, body: object }} request
 * @property {object} [order] The order as it was shown, with its `id` for an edit.
 * @property {{ uid: string, businessName: string, area: ?string }} [distributor] Whom a request goes to.
 * @property {string} id
 * @property {string} uid The account that it belongs to.
 * @property {number} position Entries to one party are sent in this order.
 * @property {number} revision Rises when the person changes or discards it.
 * @property {string} key Its Idempotency-Key.
 * @property {EntryState} state
 * @property {number} unanswered How many tries under `key` may have reached the server without an answer.
 * @property {EarlierWrite} [earlier] To be settled before anything else is sent.
 * @property {{ lines: object[], note: ?string }} [before] What an edit replaces, to put back if it is discarded.
 * @property {Placed} [placed] Set on an edit that began as a new order, whose earlier form had arrived.
 * @property {object[]} dropped Lines left out because their items had become unavailable.
 * @property {{ code: string, message: string }} [refusal] Why it is "refused" or "kept".
 * @property {Accepted} [accepted] What the server stored.
 */

/**
 * @typedef {'waiting' | 'refused' | 'sent' | 'changed' | 'discarding' | 'kept'} EntryState
 * - waiting: goes out by itself.
 * - refused: "Not sent", until it is fixed or discarded.
 * - sent: not shown. It stays so that a form or an Undo that still names it can reach its order.
 * - changed: sent, but not as it was shown.
 * - discarding: discarded, though it may have arrived. If so, it is undone.
 * - kept: discarded, but it had arrived and could not be undone.
 */

/**
 * @typedef {object} EarlierWrite A form of the entry that has arrived (`id`), or may have (`key`).
 * @property {string} [id] What it made or changed.
 * @property {string} [key]
 * @property {?number} version The order's version as this phone left it, not counting `key`. Null if unknown.
 * @property {boolean} repeats Whether it started the standing order that it belongs to.
 */

/** @typedef {{ id: string, repeats: boolean }} Placed */

/**
 * @typedef {object} Accepted
 * @property {string} id
 * @property {number} version
 * @property {number} total
 * @property {string} currency
 * @property {{ name: string, from: number, to: number }[]} repriced
 * @property {{ from: string, to: string }[]} renamed
 * @property {boolean} repeatUnchanged Repeat was on in some form of it, and a later change reached only the order.
 */

export const isUnsent = ({ state }) => state === 'waiting' || state === 'refused';

export const isSent = ({ state }) => state === 'sent' || state === 'changed';

/** Whether the sender has work to do on it. */
export const isDue = ({ state }) => state === 'waiting' || state === 'discarding';

export const mayHaveArrived = (entry) => entry.unanswered > 0 || Boolean(entry.earlier ?? entry.accepted);

/** Whether `order` is the one that this discarded entry is about to cancel. */
export function isCancelling({ kind, state, earlier, order: sent }, order) {
  if (kind !== 'order' || state !== 'discarding' || order.status !== 'pending') return false;
  return earlier.id ? earlier.id === order.id : looksLike(sent, order);
}

/** Whether an order that the stream has brought seems to be the one that was `sent`, whose reply was lost. */
export const looksLike = (sent, order) =>
  isFor(sent.deliveryDate, sent.slot)(order) && changedLines(sent.lines, order.lines).length === 0;

/** Whether a distributor is ordering for a shop. */
export const isForShop = ({ order }) => Boolean(order?.retailerUid);

/** The other party, `{ uid, name }`. A queued order names only that one. */
export function partnerOf({ order, distributor }) {
  if (distributor) return { uid: distributor.uid, name: distributor.businessName };
  return order.distributorUid
    ? { uid: order.distributorUid, name: order.distributorName }
    : { uid: order.retailerUid, name: order.retailerName };
}

const partyOf = ({ distributorUid, distributorName, retailerUid, retailerName }) =>
  distributorUid ? { distributorUid, distributorName } : { retailerUid, retailerName };

// What the person saw, to show while the entry waits and to compare with what the server accepts.
function shown(order) {
  const { deliveryDate, slot, closesAt, currency, lines, note } = order;
  return { ...partyOf(order), deliveryDate, slot, closesAt, currency, lines, note, total: totalOf(lines) };
}

const subjectOf = (order) => `order ${partnerOf({ order }).uid} ${order.deliveryDate} ${order.slot}`;

const contents = ({ lines, note }) => ({ lines: requestedLines(lines), ...(note && { note }) });

/** A shop names its distributor by `distributorUid` and `distributorName`, and a distributor its shop likewise. */
export function newOrderEntry(order) {
  const { deliveryDate, slot, repeat, replacesRepetition } = order;
  const { distributorName, retailerName, ...partyUid } = partyOf(order);
  const options = { ...(repeat && { repeat }), ...(replacesRepetition && { replacesRepetition }) };
  return {
    kind: 'order',
    subject: subjectOf(order),
    order: { ...shown(order), repeat },
    request: {
      method: 'POST',
      path: '/orders',
      body: { ...partyUid, deliveryDate, slot, ...contents(order), ...options },
    },
  };
}

export const orderEditEntry = (order) => ({
  kind: 'edit',
  subject: subjectOf(order),
  order: { ...shown(order), id: order.id },
  request: {
    method: 'PUT',
    path: `/orders/${order.id}`,
    body: { ...contents(order), version: order.version },
  },
});

export const connectionRequestEntry = ({ uid, businessName, area }) => ({
  kind: 'request',
  subject: `request ${uid}`,
  distributor: { uid, businessName, area },
  request: { method: 'POST', path: '/connections', body: { distributorUid: uid } },
});

/** The entry with these fields of its request's body set. */
export const withBody = (entry, fields) => ({
  ...entry,
  request: { ...entry.request, body: { ...entry.request.body, ...fields } },
});

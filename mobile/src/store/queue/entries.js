// What can be queued, as plain values.

/**
 * @typedef {object} QueueEntry A write that is kept on the phone until the server has answered it.
 * @property {'order' | 'edit' | 'request'} kind A new order, a change to one, or a connection request.
 * @property {string} subject What it is about. Two unsent entries never share a subject.
 * @property {{ method: string, path: string, body: object }} request
 * @property {object} [order] The order as it was shown.
 * @property {{ uid: string, businessName: string, area: ?string }} [distributor] Whom a request goes to.
 * @property {string} id
 * @property {string} uid The account that it belongs to.
 * @property {number} position Entries are sent in this order.
 * @property {string} key Its Idempotency-Key.
 * @property {'waiting' | 'refused' | 'changed'} state "changed" was sent, but not as it was shown.
 * @property {boolean} doubtful An attempt may have reached the server without its answer reaching us.
 * @property {object[]} dropped Lines left out because their items had become unavailable.
 * @property {object} [refusal] The server's error, when refused.
 * @property {{ id: string, total: number }} [accepted] What the server stored, when changed.
 */
import { requestedLines, totalOf } from '@rules/order-lines';

// What the shop saw, to show while the entry waits and to compare with what the server accepts.
const shown = ({ distributorUid, distributorName, deliveryDate, slot, closesAt, currency, lines, note }) => ({
  distributorUid,
  distributorName,
  deliveryDate,
  slot,
  closesAt,
  currency,
  lines,
  note,
  total: totalOf(lines),
});

const contents = ({ lines, note }) => ({ lines: requestedLines(lines), ...(note && { note }) });

export function newOrderEntry(order) {
  const { distributorUid, deliveryDate, slot, repeat, replacesRepetition } = order;
  const options = { ...(repeat && { repeat }), ...(replacesRepetition && { replacesRepetition }) };
  return {
    kind: 'order',
    subject: `order ${distributorUid} ${deliveryDate} ${slot}`,
    order: { ...shown(order), repeat },
    request: {
      method: 'POST',
      path: '/orders',
      body: { distributorUid, deliveryDate, slot, ...contents(order), ...options },
    },
  };
}

export const orderEditEntry = (order) => ({
  kind: 'edit',
  subject: `edit ${order.id}`,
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

export const isUnsent = (entry) => entry.state !== 'changed';

/**
 * The entry without those items, or null when that would change nothing or leave nothing.
 * With Repeat, they are left out of the first order alone.
 */
export function withoutItems(entry, itemIds) {
  const isGone = (line) => itemIds.includes(line.itemId);
  const lines = entry.order.lines.filter((line) => !isGone(line));
  if (lines.length === 0 || lines.length === entry.order.lines.length) return null;
  const { body } = entry.request;
  const whole = requestedLines([...entry.order.lines, ...entry.dropped]);
  const repeating = body.repeat && { repeat: { lines: whole, ...body.repeat } };
  return {
    ...entry,
    dropped: [...entry.dropped, ...entry.order.lines.filter(isGone)],
    order: { ...entry.order, lines },
    request: { ...entry.request, body: { ...body, lines: requestedLines(lines), ...repeating } },
  };
}

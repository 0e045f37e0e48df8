import { OPEN_STATUSES, mayMoveOrder, statusFields } from '../../rules/order-status.js';
import { readText } from '../../rules/text-fields.js';
import { accepted, conflict, notFound } from '../base/refusals.js';
import { sendAll } from '../push/send.js';
import { announceOrders } from './announce.js';
import { movedPushes, movedSummaries } from './pushes.js';
import { lockOrders } from './queries.js';
import { updateMovedOrders } from './write-queries.js';

/** Moves locked Orders, whose moves have been checked, and returns them as they now are. */
async function applyMove(tx, orders, { status, byUid, reason, cause = null }, pushesFor) {
  if (orders.length === 0) return [];
  const change = { ...statusFields(status, reason), endCause: cause };
  const moved = orders.map((order) => ({
    ...order,
    ...change,
    updatedAt: tx.at,
    version: order.version + 1,
    history: [...order.history, { status, at: tx.at, byUid }],
  }));
  await updateMovedOrders(tx, moved, change);
  announceOrders(tx, moved);
  await sendAll(tx, pushesFor(moved, byUid));
  return moved;
}

/** Cancels the open orders that match an OrderFilter, as part of something else that `byUid` did: the `cause`. */
export async function cancelOrders(tx, filter, { byUid, reason, cause }) {
  const statuses = OPEN_STATUSES.filter((status) => filter.statuses?.includes(status) ?? true);
  const orders = await lockOrders(tx, { ...filter, statuses });
  return applyMove(tx, orders, { status: 'cancelled', byUid, reason, cause }, movedSummaries);
}

const ENDINGS = { pending: 'rejected', confirmed: 'cancelled' };

/** Rejects the pending orders that match an OrderFilter, and cancels the confirmed ones. */
export async function endOrders(tx, filter, { byUid, reason, cause }) {
  const orders = await lockOrders(tx, { ...filter, statuses: OPEN_STATUSES });
  for (const [from, status] of Object.entries(ENDINGS)) {
    const ending = orders.filter((order) => order.status === from);
    await applyMove(tx, ending, { status, byUid, reason, cause }, movedPushes);
  }
}

export const isPartyTo = (order, { role, uid }) => order?.[`${role}Uid`] === uid;

export const staleOrder = () => conflict('stale', 'This order has just changed. Please look at it again');

function obstacleTo(order, caller, status, version) {
  if (!isPartyTo(order, caller)) return 'not_found';
  if (!mayMoveOrder(caller.role, order.status, status)) return 'bad_transition';
  return version === undefined || version === order.version ? null : 'stale';
}

/** Moves each of the caller's `orders` (`{ id, version? }`) that may move: `{ moved: Order[], skipped }`. */
export async function moveOrders(tx, caller, { status, reason, orders, mistake }) {
  const versions = new Map(orders.map(({ id, version }) => [id, version]));
  const found = await lockOrders(tx, { ids: [...versions.keys()] });
  const foundById = new Map(found.map((order) => [order.id, order]));

  const movable = [];
  const skipped = [];
  for (const [id, version] of versions) {
    const code = obstacleTo(foundById.get(id), caller, status, version);
    if (code) skipped.push({ id, code, status: foundById.get(id)?.status });
    else movable.push(foundById.get(id));
  }
  if (status === 'rejected' && movable.length > 0) accepted('reason', readText('reason', reason ?? ''));
  const isOwnEntry = (order) => order.history[0].byUid === caller.uid && !order.standingOrderId;
  const cause = mistake && status === 'rejected' && movable.every(isOwnEntry) ? 'mistake' : null;
  const move = { status, byUid: caller.uid, reason, cause };
  return { moved: await applyMove(tx, movable, move, movedPushes), skipped };
}

export async function moveOrder(tx, caller, id, { version, ...move }) {
  const { status } = move;
  const { moved, skipped } = await moveOrders(tx, caller, { ...move, orders: [{ id, version }] });
  if (moved.length > 0) return moved[0];
  const [{ code, status: current }] = skipped;
  if (code === 'not_found') throw notFound('This order');
  if (code === 'stale') throw staleOrder();
  throw conflict(
    code,
    current === status
      ? `This order is already ${status}`
      : `This order is ${current}, so you cannot mark it ${status}`,
  );
}

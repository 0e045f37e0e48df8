import { mayMoveOrder, statusFields } from '../../rules/order-status.js';
import { readText } from '../../rules/text-fields.js';
import { prepared } from '../db/prepared.js';
import { isAnyOf, updateFrom } from '../db/sets.js';
import { accepted, conflict, notFound } from '../http/errors.js';
import { sendAll } from '../push/send.js';
import { announceOrders } from './announce.js';
import { movedPushes, movedSummaries } from './pushes.js';
import { isOpen, isPartyTo, lockOrders } from './queries.js';

const storeMoves = prepared((db, { changes, status, rejectReason, cancelReason, at }) =>
  updateFrom(db, 'orders', 'id', ['version', 'history'], changes).set({
    status,
    rejectReason,
    cancelReason,
    updatedAt: at,
  }),
);

/** Moves locked Orders, whose moves have been checked, and returns them as they now are. */
async function applyMove(tx, orders, { status, byUid, reason }, pushesFor) {
  if (orders.length === 0) return [];
  const change = statusFields(status, reason);
  const moved = orders.map((order) => ({
    ...order,
    ...change,
    updatedAt: tx.at,
    version: order.version + 1,
    history: [...order.history, { status, at: tx.at, byUid }],
  }));
  const changes = JSON.stringify(moved.map(({ id, version, history }) => ({ id, version, history })));
  await storeMoves(tx.db, { ...change, changes, at: tx.at });
  announceOrders(tx, moved);
  await sendAll(tx, pushesFor(moved, byUid));
  return moved;
}

/** Cancels the open orders that `narrow(query)` leaves, as part of something else that `byUid` did. */
export async function cancelOrders(tx, narrow, { byUid, reason }) {
  const orders = await lockOrders(tx, (query) => narrow(query).where(isOpen));
  return applyMove(tx, orders, { status: 'cancelled', byUid, reason }, movedSummaries);
}

export const staleOrder = () => conflict('stale', 'This order has just changed. Please look at it again');

function obstacleTo(order, caller, status, version) {
  if (!isPartyTo(order, caller)) return 'not_found';
  if (!mayMoveOrder(caller.role, order.status, status)) return 'bad_transition';
  return version === undefined || version === order.version ? null : 'stale';
}

/** Moves each of the caller's `orders` (`{ id, version? }`) that may move: `{ moved: Order[], skipped }`. */
export async function moveOrders(tx, caller, { status, reason, orders }) {
  const versions = new Map(orders.map(({ id, version }) => [id, version]));
  const found = await lockOrders(tx, (query) =>
    query.where(isAnyOf(tx.db, 'orders.id', [...versions.keys()])),
  );
  const foundById = new Map(found.map((order) => [order.id, order]));

  const movable = [];
  const skipped = [];
  for (const [id, version] of versions) {
    const code = obstacleTo(foundById.get(id), caller, status, version);
    if (code) skipped.push({ id, code, status: foundById.get(id)?.status });
    else movable.push(foundById.get(id));
  }
  if (status === 'rejected' && movable.length > 0) accepted('reason', readText('reason', reason ?? ''));
  return { moved: await applyMove(tx, movable, { status, byUid: caller.uid, reason }, movedPushes), skipped };
}

export async function moveOrder(tx, caller, id, { status, reason, version }) {
  const { moved, skipped } = await moveOrders(tx, caller, { status, reason, orders: [{ id, version }] });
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

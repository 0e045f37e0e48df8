import { LIMITS } from '../../rules/limits.js';
import { EDITED, editedLines, mayChangeAgain } from '../../rules/order-changes.js';
import { Refusal, conflict, notFound } from '../base/refusals.js';
import { newId } from '../db/ids.js';
import { markOrdered } from '../items/queries.js';
import { sendAll } from '../push/send.js';
import { announceOrders } from './announce.js';
import { CHANGED_FIELDS, withChange } from './changes.js';
import { itemIdsOf } from './insert.js';
import { isPartyTo, staleOrder } from './moves.js';
import { lockTerms, totalRefusal, unavailableRefusal } from './pricing.js';
import { editedPush } from './pushes.js';
import { findOrder, lockOrders } from './queries.js';
import { updateOrders } from './write-queries.js';

/** The Order as an edit by `byUid` leaves it. Nothing is stored. */
export const withEdit = (tx, order, { lines, orderedLines, note, byUid }) =>
  withChange(
    order,
    { lines, orderedLines, note: note || null },
    { id: newId(), at: tx.at, byUid, reason: EDITED, note: null },
  );

/** Gives a locked, pending Order what `editedLines` made of it and a note, and tells the other party. */
export async function reviseOrder(tx, order, edit) {
  const revised = withEdit(tx, order, edit);
  if (revised === order) return order;
  await markOrdered(tx, itemIdsOf([revised]));
  await updateOrders(tx, [revised], CHANGED_FIELDS);
  announceOrders(tx, [revised]);
  await sendAll(tx, [editedPush(revised, edit.byUid)]);
  return revised;
}

const tooManyChanges = () =>
  conflict('too_many_changes', `An order can be changed ${LIMITS.changesPerParty} times at most`);

/** Lays a shop's `{ lines, note, expectedTotal, byUid }` over a locked, pending Order. Gives it or a Refusal. */
export async function applyEdit(tx, order, request, catalogue) {
  const { note, byUid } = request;
  if (!mayChangeAgain(order, byUid)) return tooManyChanges();
  const edited = editedLines(order, request.lines, catalogue);
  if (edited.unavailable.length > 0) return unavailableRefusal(edited.unavailable, catalogue);
  // It asks only for what the distributor has taken off.
  if (edited.lines.length === 0) return unavailableRefusal(edited.capped, catalogue);
  return totalRefusal(request, edited.total) ?? reviseOrder(tx, order, { ...edited, note, byUid });
}

export async function editOrder(tx, caller, id, { lines, note, version, expectedTotal }) {
  // Read without a lock first, because its connection and items must be locked before it is.
  const unlocked = await findOrder(tx.db, id);
  if (!isPartyTo(unlocked, caller)) throw notFound('This order');
  const request = { ...unlocked, lines, note, expectedTotal, byUid: caller.uid, isEdit: true };
  const { refusal, catalogue } = (await lockTerms(tx, [request]))(request);

  const [order] = await lockOrders(tx, { id });
  if (order.status !== 'pending') {
    throw conflict('not_pending', `This order is already ${order.status}, so it cannot be changed`);
  }
  if (order.version !== version) throw staleOrder();
  const outcome = refusal ?? (await applyEdit(tx, order, request, catalogue));
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

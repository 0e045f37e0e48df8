// Undoes a write that had arrived when its entry was discarded, or says why that cannot be done.
import { changesOf } from '@rules/order-changes';
import { isCountedOrder } from '@rules/order-status';
import { api } from '../api/base';
import { callAndShow, callAsOwner, fetchResult } from './calls';
import { isForShop } from './entries';
import { advanceEntry } from './stored';
import { reverting } from './transitions';

const WHY_KEPT = {
  confirmed: 'It had already arrived and been confirmed.',
  delivered: 'It had already arrived and been delivered.',
  replacedRepetition: 'It had already taken the place of your standing order for that day.',
  editedByShop: 'It had already arrived, and the shop has changed it since.',
  arrived: 'It had already arrived. Open the order to change it.',
  accepted: 'Your request had already been accepted.',
};

// A distributor has no other way to end a pending order.
const REJECTION = { status: 'rejected', reason: 'Entered by mistake', mistake: true };

const done = (entry) => async (dispatch) =>
  (await dispatch(advanceEntry(entry, () => null))) && { state: 'discarded' };

const keep = (entry, code) => async (dispatch) => {
  const error = { code, message: WHY_KEPT[code] ?? WHY_KEPT.arrived };
  // An accepted request needs no notice: the list of distributors shows it.
  const kept = (stored) => (stored.order ? { ...stored, state: 'kept', refusal: error } : null);
  return (await dispatch(advanceEntry(entry, kept))) && { state: 'kept', error };
};

const move = (entry, path, body) => async (dispatch) => {
  const { error } = await dispatch(callAndShow(entry, { method: 'PATCH', path, body }));
  if (!error) return dispatch(done(entry));
  // After a conflict the status has moved on, and the next try looks at it again.
  return error.temporary || error.status === 409
    ? { state: 'waiting', error }
    : dispatch(keep(entry, 'arrived'));
};

function undoRequest(entry, { id, status }) {
  if (status === 'pending')
    return move(entry, `/connections/${id}`, { status: 'disconnected', from: status });
  return status === 'accepted' ? keep(entry, status) : done(entry);
}

const undoEdit = (entry, order) => async (dispatch) => {
  if (!isCountedOrder(order)) return dispatch(done(entry));
  if (order.status !== 'pending') return dispatch(keep(entry, order.status));
  if (!entry.before || order.version > entry.earlier.version) return dispatch(keep(entry, 'arrived'));
  await dispatch(advanceEntry(entry, (stored) => reverting(stored, order)));
};

/** Deletes the standing order that an order began, with its pending orders. Resolves as `fetchResult` does. */
const stopRepeating = (entry, order) => async (dispatch) => {
  const path = `/standing-orders/${order.standingOrderId}`;
  const { error } = await dispatch(
    callAsOwner(entry, { method: 'DELETE', path, params: { madeOrders: 'follow' } }),
  );
  if (error?.temporary) return { error };
  dispatch(api.util.invalidateTags(['Orders']));
  return dispatch(fetchResult(entry, order.id));
};

const undoOrder = (entry, arrived) => async (dispatch) => {
  const { repeats } = entry.earlier;
  const { data: order, error } =
    repeats && arrived.standingOrderId ? await dispatch(stopRepeating(entry, arrived)) : { data: arrived };
  if (error) return { state: 'waiting', error };
  if (!isCountedOrder(order)) return dispatch(done(entry));
  if (order.status !== 'pending') return dispatch(keep(entry, order.status));
  // Cancelling would take away the day's usual milk as well.
  if (order.standingOrderId && !repeats) return dispatch(keep(entry, 'replacedRepetition'));
  const path = `/orders/${order.id}/status`;
  if (!isForShop(entry)) return dispatch(move(entry, path, { status: 'cancelled' }));
  // By changing it, the shop has made it an order of its own.
  if (changesOf(order).some(({ byUid }) => byUid === order.retailerUid))
    return dispatch(keep(entry, 'editedByShop'));
  return dispatch(move(entry, path, { ...REJECTION, version: order.version }));
};

const UNDO_BY_KIND = { order: undoOrder, edit: undoEdit, request: undoRequest };

export const undo = (entry) => async (dispatch) => {
  const { data, error } = await dispatch(fetchResult(entry, entry.earlier.id));
  if (error?.temporary) return { state: 'waiting', error };
  return dispatch(data ? UNDO_BY_KIND[entry.kind](entry, data) : done(entry));
};

// One step of one entry's dealings with the server.
import { api } from '../api/base';
import { callAndShow, fetchResult, settleKey } from './calls';
import { holdCaller } from './callers';
import { isForShop } from './entries';
import { advanceEntry } from './stored';
import { accepted, asEditOf, nextBest, refused, untried } from './transitions';
import { undo } from './undo';

/**
 * @typedef {object} Outcome What a step came to. A step that only leads to another has none.
 * @property {'sent' | 'refused' | 'discarded' | 'kept' | 'waiting'} state "waiting" is to be tried again later.
 * @property {object} [result] The order or connection, when sent.
 * @property {import('@/services/http').ApiError} [error]
 */

const ALREADY_SENT = {
  code: 'order_exists',
  message: 'This order had already been sent. Open it to adjust it.',
};

const finish = (entry, result) => async (dispatch) =>
  (await dispatch(advanceEntry(entry, (stored) => (stored.order ? accepted(stored, result) : null)))) && {
    state: 'sent',
    result,
  };

const refuse = (entry, error) => async (dispatch) => {
  dispatch(api.util.invalidateTags(['Orders', 'Items', 'Calendar', 'Connections', 'StandingOrders']));
  return (
    (await dispatch(advanceEntry(entry, (stored) => refused(stored, error)))) && { state: 'refused', error }
  );
};

/** Settles the entry's own key. Resolves to an outcome, or to null if nothing arrived under it. */
const settleOwnKey = (entry) => async (dispatch) => {
  const settled = await dispatch(settleKey(entry, entry.key));
  if (settled.data === null) return null;
  const { data, error } = settled.error ? settled : await dispatch(fetchResult(entry, settled.data.id));
  return error ? { state: 'waiting', error } : dispatch(finish(entry, data));
};

// The limit on requests to a distributor lasts a day, so waiting would not help.
const isWorthRetrying = (entry, error) =>
  error.temporary && !(entry.kind === 'request' && error.status === 429);

const counting = (tries) => (stored) => ({ ...stored, unanswered: stored.unanswered + tries });

const send = (untouched) => async (dispatch) => {
  const { entry } = await dispatch(advanceEntry(untouched, counting(1)));
  if (!entry) return;
  const { data, error } = await dispatch(callAndShow(entry, { ...entry.request, idempotencyKey: entry.key }));
  if (data) return dispatch(finish(entry, data));
  if (isWorthRetrying(entry, error)) return { state: 'waiting', error };

  const { entry: answered } = await dispatch(advanceEntry(entry, counting(-1)));
  if (!answered) return;
  // It goes under the same key, so at most one of the two forms can ever succeed.
  const next = nextBest(answered, error);
  if (next && !dispatch(holdCaller(entry.id))) return void (await dispatch(advanceEntry(entry, () => next)));

  // "Not sent" must be true, so no earlier try may still be on its way.
  const isKeySpent = error.code === 'key_reused';
  const outcome = isKeySpent || answered.unanswered > 0 ? await dispatch(settleOwnKey(entry)) : null;
  if (outcome !== null) return outcome;
  if (!isKeySpent) return dispatch(refuse(entry, error));
  await dispatch(advanceEntry(entry, (stored) => ({ ...stored, ...untried() })));
};

/** Learns whether the earlier write arrived. If nothing did, a discarded entry goes and a changed one is sent. */
const settleEarlier = (entry) => async (dispatch) => {
  const { key, ...earlier } = entry.earlier;
  const { data, error } = await dispatch(settleKey(entry, key));
  if (error) return { state: 'waiting', error };

  if (data)
    Object.assign(earlier, { id: data.id, version: earlier.version === null ? null : earlier.version + 1 });
  if (!earlier.id && entry.state === 'discarding') {
    return (await dispatch(advanceEntry(entry, () => null))) && { state: 'discarded' };
  }
  await dispatch(advanceEntry(entry, (stored) => ({ ...stored, earlier: earlier.id ? earlier : undefined })));
};

/** The earlier write arrived, so the entry changes that order, or has nothing left to ask for. */
const followEarlier = (entry) => async (dispatch) => {
  const { data, error } = await dispatch(fetchResult(entry, entry.earlier.id));
  if (error) return error.temporary ? { state: 'waiting', error } : dispatch(refuse(entry, error));
  if (!entry.order) return dispatch(finish(entry, data));
  // A distributor does not edit orders. It adjusts them, with a reason, from the order itself.
  if (isForShop(entry)) return dispatch(refuse(entry, { ...ALREADY_SENT, orderId: data.id }));
  await dispatch(advanceEntry(entry, (stored) => asEditOf(stored, data)));
};

/** Takes a due entry one step on. Resolves to an `Outcome`, or to nothing if the next step can follow at once. */
export function takeStep(entry) {
  if (entry.earlier?.key) return settleEarlier(entry);
  if (entry.state === 'discarding') return undo(entry);
  return entry.earlier ? followEarlier(entry) : send(entry);
}

// One entry's dealings with the server. Each resolves to an outcome:
// `{ state: 'sent', result }`, `{ state: 'refused', error }` or `{ state: 'waiting', error }`.
import { v4 as newKey } from 'uuid';
import { api } from '../api/base';
import { connectionChanged, ordersChanged } from '../cache/changes';
import { callServer } from '../server/callServer';
import { selectUid } from '../session/slice';
import { withoutItems } from './entries';
import { dropEntry, isStillStored, storeEntry } from './stored';

const callAsOwner = (entry, call) => (dispatch, getState) =>
  selectUid(getState()) === entry.uid
    ? dispatch(callServer(call))
    : { error: { code: 'signed_out', message: 'Sign in to send this.', temporary: true } };

const finish = (entry, result) => async (dispatch) => {
  dispatch(entry.order ? ordersChanged([result]) : connectionChanged(result));
  dispatch(api.util.invalidateTags(entry.order ? ['OrderViews', 'StandingOrders'] : ['Connections']));

  // An earlier, fuller form of the entry may be the one that arrived.
  const dropped = entry.dropped.filter(({ itemId }) => !result.lines.some((line) => line.itemId === itemId));
  const surprising = entry.order && (result.total !== entry.order.total || dropped.length > 0);
  const accepted = { id: result.id, total: result.total };
  await dispatch(
    surprising
      ? storeEntry({ ...entry, state: 'changed', doubtful: false, dropped, accepted })
      : dropEntry(entry),
  );
  return { state: 'sent', result };
};

/** Finds out for good whether a doubtful entry happened. Resolves to null if it did not and now never will. */
export const settle = (entry) => async (dispatch) => {
  const settled = await dispatch(
    callAsOwner(entry, { method: 'DELETE', path: `/idempotency-keys/${entry.key}` }),
  );
  if (settled.error) return { state: 'waiting', error: settled.error };
  if (!settled.data) return null;

  const path = `${entry.order ? '/orders' : '/connections'}/${settled.data.id}`;
  const { data, error } = await dispatch(callAsOwner(entry, { path }));
  return error ? { state: 'waiting', error } : dispatch(finish(entry, data));
};

/** Resolves to null if another tab has taken the entry back meanwhile. */
export const deliver = (entry) => async (dispatch) => {
  await dispatch(storeEntry({ ...entry, doubtful: true }));
  const { data, error } = await dispatch(callAsOwner(entry, { ...entry.request, idempotencyKey: entry.key }));
  if (!error) return dispatch(finish(entry, data));
  // The limit on requests to a distributor lasts a day, and orders must not wait behind it.
  const overDailyLimit = entry.kind === 'request' && error.status === 429;
  if (error.temporary && !overDailyLimit) return { state: 'waiting', error };

  // The key is spent: by an earlier form of this entry, or by a settling, here or in another tab.
  const isKeySpent = error.code === 'key_reused';
  const settled = isKeySpent && (await dispatch(settle(entry)));
  if (settled) return settled;
  if (!(await isStillStored(entry))) return null;
  if (isKeySpent) return dispatch(deliver({ ...entry, key: newKey(), doubtful: false }));

  // The rest goes under the same key, so at most one of the two forms can ever succeed.
  const rest = error.code === 'item_unavailable' && withoutItems(entry, error.itemIds);
  if (rest) return dispatch(deliver(rest));

  await dispatch(storeEntry({ ...entry, state: 'refused', refusal: error }));
  dispatch(api.util.invalidateTags(['Orders', 'Items', 'Calendar', 'Connections', 'StandingOrders']));
  return { state: 'refused', error };
};

// The queue's calls to the server. Each resolves to `{ data }` or `{ error }`.
import { api } from '../api/base';
import { connectionChanged, ordersChanged } from '../cache/changes';
import { callServer } from '../server/callServer';
import { selectUid } from '../session/slice';

const SIGNED_OUT = { code: 'signed_out', message: 'Sign in to send this.', temporary: true };

export const callAsOwner = (entry, call) => (dispatch, getState) =>
  selectUid(getState()) === entry.uid ? dispatch(callServer(call)) : { error: SIGNED_OUT };

/** A call that answers with the entry's order or connection, which then shows in every list. */
export const callAndShow = (entry, call) => async (dispatch) => {
  const { data, error } = await dispatch(callAsOwner(entry, call));
  if (data) {
    dispatch(entry.order ? ordersChanged([data]) : connectionChanged(data));
    dispatch(api.util.invalidateTags(entry.order ? ['OrderViews', 'StandingOrders'] : ['Connections']));
  }
  return { data, error };
};

export const fetchResult = (entry, id) =>
  callAndShow(entry, { path: `${entry.order ? '/orders' : '/connections'}/${id}` });

/** Finds out for good whether a write under `key` happened: `data` is `{ id }`, or null if it now never will. */
export const settleKey = (entry, key) =>
  callAsOwner(entry, { method: 'DELETE', path: `/idempotency-keys/${key}` });

// Whoever has just stored an entry waits a moment for its outcome, and until then can be asked about it.
import { selectIsOffline } from '../server/reachability';

// Long enough for a fair signal to answer, short enough never to hold a hurried shopkeeper.
const PATIENCE_MS = 2000;

export const answerCaller =
  (entryId, outcome) =>
  (_dispatch, _getState, { queueWork: { callers } }) => {
    clearTimeout(callers.get(entryId)?.timer);
    callers.get(entryId)?.resolve({ ...outcome, entryId });
    callers.delete(entryId);
  };

export const stopWaiting = (entryId) => answerCaller(entryId, { state: 'waiting' });

/** Resolves to the entry's first outcome, or to "waiting" if none comes in time. */
export const firstOutcome =
  (entryId) =>
  (dispatch, getState, { queueWork: { callers } }) =>
    new Promise((resolve) => {
      // Someone may still be waiting on an earlier form of the entry.
      dispatch(stopWaiting(entryId));
      const timer = setTimeout(dispatch, selectIsOffline(getState()) ? 0 : PATIENCE_MS, stopWaiting(entryId));
      callers.set(entryId, { resolve, timer });
    });

/** Whether a caller is still there. If so, it is given time to hear the outcome that is about to be stored. */
export const holdCaller =
  (entryId) =>
  (dispatch, _getState, { queueWork: { callers } }) => {
    const caller = callers.get(entryId);
    if (!caller) return false;
    clearTimeout(caller.timer);
    caller.timer = setTimeout(dispatch, PATIENCE_MS, stopWaiting(entryId));
    return true;
  };

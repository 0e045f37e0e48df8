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

/** Resolves to the entry's first outcome, or to "waiting" if none comes in time. */
export const firstOutcome =
  (entryId) =>
  (dispatch, getState, { queueWork: { callers } }) =>
    new Promise((resolve) => {
      const stopWaiting = () => dispatch(answerCaller(entryId, { state: 'waiting' }));
      // Someone may still be waiting on an earlier form of the entry.
      stopWaiting();
      const timer = setTimeout(stopWaiting, selectIsOffline(getState()) ? 0 : PATIENCE_MS);
      callers.set(entryId, { resolve, timer });
    });

/** Whether a caller is still there. If so, it stays until the step in hand has its outcome. */
export const holdCaller =
  (entryId) =>
  (_dispatch, _getState, { queueWork: { callers } }) => {
    clearTimeout(callers.get(entryId)?.timer);
    return callers.has(entryId);
  };

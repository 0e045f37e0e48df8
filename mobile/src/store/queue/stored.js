// Each change goes to disk first, and to the screen only if its account is still the one signed in.
import {
  readEntries,
  readEntry,
  removeEntries,
  removeEntry,
  writeEntry,
} from '@/services/storage/queueStorage';
import { earliestToday } from '@rules/dates';
import { selectServerMinute } from '../server/clock';
import { selectUid } from '../session/slice';
import { isDue, isUnsent } from './entries';
import { entryRemoved, entryStored, queueLoaded } from './slice';

const showTo = (uid, action) => (dispatch, getState) => {
  if (selectUid(getState()) === uid) dispatch(action);
};

/** Runs reads and writes of the queue one after another. None of them waits for the network. */
const inSequence =
  (work) =>
  (_dispatch, _getState, { queueWork }) => {
    const result = queueWork.storing.then(work);
    queueWork.storing = Promise.allSettled([result]);
    return result;
  };

const isPast = ({ order }, state) => order?.deliveryDate < earliestToday(selectServerMinute(state));

/** Reads the account's entries, and forgets those that are over and done with. */
export const loadQueue = () => (dispatch, getState) =>
  dispatch(
    inSequence(async () => {
      const uid = selectUid(getState());
      if (!uid) return;
      const entries = await readEntries(uid);
      const isOver = (entry) => !isUnsent(entry) && !isDue(entry) && isPast(entry, getState());
      dispatch(showTo(uid, queueLoaded(entries.filter((entry) => !isOver(entry)))));
      await Promise.allSettled(entries.filter(isOver).map(({ id }) => removeEntry(uid, id)));
    }),
  );

export const clearQueue = (uid) => inSequence(() => removeEntries(uid));

/** How many orders, of whichever account, could still be sent from this phone. */
export const countOrdersWaiting = () => async (dispatch, getState) => {
  const entries = await dispatch(inSequence(() => readEntries()));
  return entries.filter((entry) => entry.order && isDue(entry) && !isPast(entry, getState())).length;
};

/**
 * Replaces an entry by `change(stored)`, where `stored` is the entry as it is on disk. Either is null for none.
 * Resolves to the entry as it then is.
 */
export const changeEntry =
  ({ uid, id }, change) =>
  (dispatch, getState) =>
    dispatch(
      inSequence(async () => {
        const stored = await readEntry(uid, id);
        const entry = change(stored);
        // Writing now could bring back an entry that signing out has just cleared.
        if (entry && selectUid(getState()) !== uid) throw new Error('The account has signed out');
        if (entry !== stored) await (entry ? writeEntry(uid, entry) : removeEntry(uid, id));
        dispatch(showTo(uid, entry ? entryStored(entry) : entryRemoved(id)));
        return entry;
      }),
    );

/**
 * As `changeEntry`, for what the sender has learned about `known`. It does nothing, and resolves to false, if the
 * person or another browser tab has moved the entry on meanwhile.
 */
export const advanceEntry = (known, change) => async (dispatch) => {
  let isCurrent;
  const entry = await dispatch(
    changeEntry(known, (stored) => {
      isCurrent = ['revision', 'state', 'key'].every((field) => stored?.[field] === known[field]);
      return isCurrent ? change(stored) : stored;
    }),
  );
  return isCurrent && { entry };
};

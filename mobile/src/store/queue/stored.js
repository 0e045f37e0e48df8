// Each change goes to disk first, and to the screen only if its account is still the one signed in.
import { readEntries, readEntry, removeEntry, writeEntry } from '@/services/queueStorage';
import { selectUid } from '../session/slice';
import { entryRemoved, entryStored, queueLoaded } from './slice';

const showTo = (uid, action) => (dispatch, getState) => {
  if (selectUid(getState()) === uid) dispatch(action);
};

export const loadQueue = () => async (dispatch, getState) => {
  const uid = selectUid(getState());
  if (uid) dispatch(showTo(uid, queueLoaded(await readEntries(uid))));
};

export const storeEntry = (entry) => async (dispatch, getState) => {
  // Writing now could bring back an entry that signing out has just cleared.
  if (selectUid(getState()) !== entry.uid) throw new Error('The account has signed out');
  await writeEntry(entry.uid, entry);
  dispatch(showTo(entry.uid, entryStored(entry)));
};

export const dropEntry = (entry) => async (dispatch) => {
  await removeEntry(entry.uid, entry.id);
  dispatch(showTo(entry.uid, entryRemoved(entry.id)));
};

/** False once another browser tab has discarded, changed or re-keyed the entry. */
export const isStillStored = async ({ uid, id, key }) => (await readEntry(uid, id))?.key === key;

/**
 * Runs `work` on an entry as it is on disk (null if it is gone), after any earlier work on it:
 * an entry is never changed or discarded while it is being sent.
 */
export const withEntry =
  ({ uid, id }, work) =>
  (dispatch, _getState, { queueWork }) => {
    const result = Promise.resolve(queueWork.locks.get(id)).then(async () => {
      const entry = await readEntry(uid, id);
      dispatch(showTo(uid, entry ? entryStored(entry) : entryRemoved(id)));
      return work(entry);
    });
    const released = Promise.allSettled([result]).then(() => {
      if (queueWork.locks.get(id) === released) queueWork.locks.delete(id);
    });
    queueWork.locks.set(id, released);
    return result;
  };

import { addListener } from '@reduxjs/toolkit';
import { v4 as newKey } from 'uuid';
import { selectIsOffline } from '../server/reachability';
import { selectUid } from '../session/slice';
import { settle } from './delivery';
import { isUnsent } from './entries';
import { attemptEnded, sendQueue } from './sender';
import { selectEntry, selectQueue } from './slice';
import { dropEntry, isStillStored, storeEntry, withEntry } from './stored';

// Long enough for a fair signal to answer, short enough never to hold a hurried shopkeeper.
const PATIENCE_MS = 2000;

const NOT_STORED = {
  code: 'not_stored',
  message: 'Could not save on this phone. Free some space and try again.',
};
const NOT_SETTLED = {
  code: 'not_settled',
  message: 'This may already have reached the distributor. Connect to check, then try again.',
};

/** Runs `change` on an entry once it is certain that the entry has not happened, and now cannot. */
const takeBack = (known, change) => (dispatch) =>
  dispatch(
    withEntry(known, async (entry) => {
      if (!entry || (isUnsent(known) && !isUnsent(entry))) return { state: 'overtaken' };
      const outcome = entry.doubtful ? await dispatch(settle(entry)) : null;
      if (!outcome && (await isStillStored(entry))) return change(entry);
      return outcome?.state === 'sent' ? { state: 'overtaken' } : { state: 'failed', error: NOT_SETTLED };
    }),
  );

const firstOutcome = (id) => (dispatch, getState) =>
  new Promise((resolve) => {
    const timer = setTimeout(answer, selectIsOffline(getState()) ? 0 : PATIENCE_MS, { state: 'waiting' });
    const stopListening = dispatch(
      addListener({
        actionCreator: attemptEnded,
        effect: ({ payload }) => payload.id === id && answer(payload.outcome),
      }),
    );
    function answer(outcome) {
      clearTimeout(timer);
      stopListening();
      resolve({ ...outcome, entryId: id });
    }
    dispatch(sendQueue());
  });

const add = (draft, replaced) => async (dispatch, getState) => {
  const entry = {
    ...draft,
    id: replaced?.id ?? newKey(),
    uid: selectUid(getState()),
    position: (selectQueue(getState()).at(-1)?.position ?? 0) + 1,
    key: newKey(),
    state: 'waiting',
    doubtful: false,
    dropped: [],
  };
  const store = () => dispatch(storeEntry(entry));
  const obstacle = await (replaced ? dispatch(takeBack(replaced, store)) : store());
  return obstacle ?? dispatch(firstOutcome(entry.id));
};

/**
 * Stores a draft from entries.js, in place of the entry `replaces` if given, and starts sending it.
 * Resolves within moments to an outcome whose `state` is:
 * - "sent" (with `result`), "refused" (with `error`) or "waiting": it was stored, as `entryId`;
 * - "duplicate": the same thing is already waiting, as `entryId`;
 * - "overtaken": the entry to replace has reached the server after all;
 * - "failed" (with `error`). In these last three, nothing was stored.
 */
export const submit =
  (draft, { replaces } = {}) =>
  async (dispatch, getState, { queueWork }) => {
    const queue = selectQueue(getState());
    const twin = queue.find(
      (entry) => entry.subject === draft.subject && entry.id !== replaces && isUnsent(entry),
    );
    if (twin?.state === 'waiting' || queueWork.subjects.has(draft.subject)) {
      return { state: 'duplicate', entryId: twin?.id };
    }
    const replaced = replaces ? selectEntry(getState(), replaces) : twin;
    if (replaces && !(replaced && isUnsent(replaced))) return { state: 'overtaken' };

    queueWork.subjects.add(draft.subject);
    try {
      return await dispatch(add(draft, replaced));
    } catch {
      return { state: 'failed', error: NOT_STORED };
    } finally {
      queueWork.subjects.delete(draft.subject);
    }
  };

/** Removes an entry. Resolves to `{ state }`: "discarded", or "overtaken" or "failed" as for `submit`. */
export const discard = (id) => async (dispatch, getState) => {
  const known = selectEntry(getState(), id);
  if (!known) return { state: 'overtaken' };
  return (await dispatch(takeBack(known, (entry) => dispatch(dropEntry(entry))))) ?? { state: 'discarded' };
};

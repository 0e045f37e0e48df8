import { createAction } from '@reduxjs/toolkit';
import { probeServer } from '../server/callServer';
import { selectIsOnline } from '../server/reachability';
import { deliver } from './delivery';
import { selectQueue } from './slice';
import { withEntry } from './stored';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export const attemptEnded = createAction('queue/attemptEnded');

const firstWaiting = (state) => selectQueue(state).find((entry) => entry.state === 'waiting');

const sendInOrder = (onProgress) => async (dispatch, getState) => {
  for (let next = firstWaiting(getState()); next; next = firstWaiting(getState())) {
    // An entry that was never tried can still be changed offline, so none is tried in vain.
    if (!selectIsOnline(getState()) && (await dispatch(probeServer())).error) return;

    const outcome = await dispatch(
      withEntry(next, (entry) => entry?.state === 'waiting' && dispatch(deliver(entry))),
    );
    if (!outcome) continue;
    dispatch(attemptEnded({ id: next.id, outcome }));
    if (outcome.state === 'waiting') return;
    onProgress();
  }
};

/** Sends what waits, one entry at a time, and keeps trying with backoff for as long as any is left. */
export const sendQueue =
  () =>
  (dispatch, getState, { queueWork }) => {
    async function run() {
      clearTimeout(queueWork.retryTimer);
      await dispatch(sendInOrder(() => (queueWork.failures = 0))).catch(console.warn);
      queueWork.sending = null;
      if (!firstWaiting(getState())) return;

      // The random part keeps a town's phones from returning to the server at one instant.
      const wait = Math.min(FIRST_RETRY_MS * 2 ** queueWork.failures, LONGEST_RETRY_MS);
      queueWork.failures += 1;
      queueWork.retryTimer = setTimeout(() => dispatch(sendQueue()), wait * (0.5 + Math.random() / 2));
    }
    queueWork.sending ??= run();
    return queueWork.sending;
  };

/** What one store's sender keeps between thunks. */
export const createQueueWork = () => ({ locks: new Map(), subjects: new Set(), sending: null, failures: 0 });

// Decides when entries are sent. Each other party has a lane, in which its entries go in order.
// A lane that fails rests, for longer each time, while the other lanes go on.
import { probeServer } from '../server/callServer';
import { selectIsOnline } from '../server/reachability';
import { answerCaller, stopWaiting } from './callers';
import { takeStep } from './delivery';
import { isDue, partnerOf } from './entries';
import { selectQueue } from './slice';
import { changeEntry } from './stored';

const FIRST_REST_MS = 1000;
const LONGEST_REST_MS = 30_000;
const MOST_LANES_AT_ONCE = 4;
// However many lanes fail, a struggling server gets few requests from one phone.
const MOST_RECENT_FAILURES = 8;
const RECENT_MS = 10_000;
/** The lane that asks whether the server is there. */
const PROBE = Symbol('probe');

/** What one store's queue keeps between thunks. */
export const createQueueWork = () => ({
  /** The step in hand, by lane. */
  steps: new Map(),
  /** `{ failures, timer }` by lane, since it last made progress. It rests while it has a timer. */
  backoffs: new Map(),
  recentFailures: new Set(),
  callers: new Map(),
  /** The subjects that are being submitted. */
  submitting: new Set(),
  storing: Promise.resolve(),
});

/** The first due entry of each lane, as `[lane, entry]`. */
function nextOfEachLane(state) {
  const next = new Map();
  for (const entry of selectQueue(state).filter(isDue)) {
    if (!next.has(partnerOf(entry).uid)) next.set(partnerOf(entry).uid, entry);
  }
  return [...next];
}

const rest =
  (lane) =>
  (dispatch, getState, { queueWork: { backoffs, recentFailures } }) => {
    const heldUp = selectQueue(getState()).filter((entry) => lane === PROBE || lane === partnerOf(entry).uid);
    for (const { id } of heldUp) dispatch(stopWaiting(id));

    const after = (ms, release) =>
      setTimeout(() => {
        release();
        dispatch(resumeQueue());
      }, ms);

    const failures = backoffs.get(lane)?.failures ?? 0;
    // The random part keeps a town's phones from returning to the server at one instant.
    const ms = Math.min(FIRST_REST_MS * 2 ** failures, LONGEST_REST_MS) * (0.5 + Math.random() / 2);
    backoffs.set(lane, { failures: failures + 1, timer: after(ms, () => (backoffs.get(lane).timer = null)) });
    const failure = after(RECENT_MS, () => recentFailures.delete(failure));
    recentFailures.add(failure);
  };

const stepOf = (known) => async (dispatch) => {
  let outcome;
  try {
    // Another browser tab may have changed it.
    const entry = await dispatch(changeEntry(known, (stored) => stored));
    outcome = entry && isDue(entry) && (await dispatch(takeStep(entry)));
  } catch (error) {
    console.warn(error);
    outcome = { state: 'waiting' };
  }
  if (outcome) dispatch(answerCaller(known.id, outcome));
  return outcome;
};

const probe = () => async (dispatch, getState) => {
  await dispatch(probeServer());
  return { state: selectIsOnline(getState()) ? 'sent' : 'waiting' };
};

/** Starts each lane that has work and is not resting. */
export const resumeQueue =
  () =>
  (dispatch, getState, { queueWork: { steps, backoffs, recentFailures } }) => {
    async function start(lane, step) {
      const outcome = await dispatch(step);
      steps.delete(lane);
      if (outcome?.state === 'waiting') dispatch(rest(lane));
      else if (outcome) backoffs.delete(lane);
      dispatch(resumeQueue());
    }

    const failuresOf = ([lane]) => backoffs.get(lane)?.failures ?? 0;
    const due = nextOfEachLane(getState()).map(([lane, entry]) => [lane, stepOf(entry)]);
    // No entry is tried in vain: one that was never tried needs no settling when it is changed.
    const wanted = due.length === 0 || selectIsOnline(getState()) ? due : [[PROBE, probe()]];
    for (const [lane, step] of wanted.sort((a, b) => failuresOf(a) - failuresOf(b))) {
      if (steps.size >= MOST_LANES_AT_ONCE || recentFailures.size >= MOST_RECENT_FAILURES) return;
      if (!steps.has(lane) && !backoffs.get(lane)?.timer) steps.set(lane, start(lane, step));
    }
  };

/**
 * Tries every lane now, resting or not: for when a person asks, or the phone has a signal again.
 * Resolves once each lane is empty or has failed, and those go on being retried.
 */
export const sendQueue =
  () =>
  async (dispatch, _getState, { queueWork: { steps, backoffs, recentFailures } }) => {
    for (const { timer } of backoffs.values()) clearTimeout(timer);
    for (const timer of recentFailures) clearTimeout(timer);
    backoffs.clear();
    recentFailures.clear();
    dispatch(resumeQueue());

    const firstTries = () => [...steps].filter(([lane]) => !backoffs.has(lane)).map(([, step]) => step);
    while (firstTries().length > 0) await Promise.all(firstTries());
  };

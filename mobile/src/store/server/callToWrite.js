// One call of a write that is not queued, sent until its outcome is known or that is given up.
import { pause } from '@/services/pause';
import { callServer, probeServer } from './callServer';
import { selectIsOffline } from './reachability';

const PAUSES_MS = [100, 700];
// A person is watching a spinner, so a try that timed out is repeated only once.
const PATIENCE_MS = 15_000;

export const OUTCOME_UNKNOWN = {
  code: 'outcome_unknown',
  message: 'No answer came, so this may or may not have been done. Try again: it will not be done twice.',
  temporary: true,
};

const isUnanswered = (error) => error?.temporary && !error.status && error.code !== 'signed_out';

/** A server that fails may have committed first. */
const leavesDoubt = (error) => isUnanswered(error) || error?.status >= 500;

/**
 * Resolves as `callServer` does, with `inDoubt` when a try may have taken effect unheard, as `wasInDoubt` says
 * of earlier ones. The call's `idempotencyKey` is what makes the server answer a repeat as it did the first.
 */
export const callToWrite = (call, wasInDoubt) => async (dispatch, getState) => {
  // What was never sent needs no finding out.
  if (selectIsOffline(getState())) {
    const { error } = await dispatch(probeServer());
    if (error) return { error, inDoubt: wasInDoubt };
  }

  const giveUpAt = Date.now() + PATIENCE_MS;
  let inDoubt = wasInDoubt;
  let outcome = await dispatch(callServer(call));
  for (const ms of PAUSES_MS) {
    if (!isUnanswered(outcome.error) || Date.now() > giveUpAt) break;
    inDoubt = true;
    await pause(ms);
    outcome = await dispatch(callServer(call));
  }
  return { ...outcome, inDoubt: inDoubt || leavesDoubt(outcome.error) };
};

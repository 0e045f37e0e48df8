// One intent, one write: which taps are the same wish, and what becomes of one whose answer is lost.
import { v4 as newKey } from 'uuid';
import { OUTCOME_UNKNOWN, callToWrite } from '../server/callToWrite';

/**
 * @typedef {object} WritePolicy What a write declares beside RTK Query's options.
 * @property {boolean} [creates] It makes a new thing, so a form keeps one key until it succeeds, whatever is retyped.
 * @property {(id: string, arg: any) => import('@/services/http').Call} [amend] Turns the thing that an earlier try
 *   created into what `arg` now asks for. It must be safe to send twice.
 * @property {(error: object, arg: any, call: Function) => Promise<object> | undefined} [recover] For a route that
 *   cannot replay its answer: finds out whether a refusal only means that an earlier try worked.
 * @property {boolean} [harmless] An unheard success leaves nothing to report, as with a sign-in.
 */

/**
 * @typedef {object} Intent
 * @property {string} key
 * @property {boolean} [inDoubt] A try may have taken effect unheard.
 * @property {string} [createdId] What an earlier try turned out to have created.
 */

export const DOUBLE_TAP_MS = 700;

const SAVED_BEFORE_CHANGE = {
  code: 'saved_before_change',
  message: 'This had already been saved, without your last change.',
  temporary: false,
};

// The first tap speaks for both, so the second must not say anything or go back again.
const silence = () => new Promise(() => {});

// A form that is refused is corrected and saved again, and an earlier try of it may still have arrived.
const isOver = ({ error }, creates) =>
  !error || error.code === SAVED_BEFORE_CHANGE.code || (!creates && !error.temporary);

// After any other write, an old key would replay an answer that may no longer be true.
let latestIntent;

/** Gives one screen's `send(arg)`, which passes `{ arg, intent }` to `start`. */
export function createSender(start, { creates }) {
  let last = {};

  return async function send(arg) {
    const text = JSON.stringify(arg ?? null);
    const isSame = text === last.text;
    if (isSame && (last.sending || Date.now() < last.createdAt + DOUBLE_TAP_MS)) return silence();

    const goesOn = creates || (isSame && last.intent === latestIntent);
    const intent = (goesOn && last.intent) || { key: newKey() };
    const tap = { text, intent, sending: true };
    [last, latestIntent] = [tap, intent];

    const outcome = await start({ arg, intent });
    tap.sending = false;
    if (creates && !outcome.error) tap.createdAt = Date.now();
    if (isOver(outcome, creates)) tap.intent = null;
    return outcome;
  };
}

/** Each call of a write that makes several has a key of its own, the same at every try. */
const nthKey = (key, nth) => key.slice(0, -4) + nth.toString(16).padStart(4, '0');

/** RTK Query's `queryFn` for a declared write. */
export const performWrite =
  ({ query, queryFn, creates, amend, recover, harmless }) =>
  async ({ arg, intent }, queryApi, options) => {
    async function call(request) {
      const { inDoubt, ...outcome } = await queryApi.dispatch(callToWrite(request, intent.inDoubt));
      intent.inDoubt = inDoubt;
      return outcome;
    }

    const keys = new Map();
    function callOnce(request) {
      const text = JSON.stringify(request);
      if (!keys.has(text)) keys.set(text, nthKey(intent.key, keys.size));
      return call({ ...request, idempotencyKey: keys.get(text) });
    }

    async function attempt() {
      if (intent.createdId)
        return amend ? call(amend(intent.createdId, arg)) : { error: SAVED_BEFORE_CHANGE };
      const outcome = await (queryFn ? queryFn(arg, queryApi, options, callOnce) : callOnce(query(arg)));
      const { error } = outcome;
      if (creates && error?.code === 'key_reused' && error.id) {
        intent.createdId = error.id;
        return attempt();
      }
      return (error && intent.inDoubt && (await recover?.(error, arg, call))) || outcome;
    }

    const outcome = await attempt();
    return outcome.error?.temporary && intent.inDoubt && !harmless ? { error: OUTCOME_UNKNOWN } : outcome;
  };

import { hash } from 'node:crypto';
import { Refusal, unprocessable } from '../base/refusals.js';
import { object, uuid } from '../http/schemas.js';
import { claimId, claimKeys, readKey, recordAnswer, releaseKey } from './queries.js';

export const idempotencyHeaders = object({}, { 'idempotency-key': uuid });

// The order of an object's fields does not make it another body.
function canonical(value) {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (Array.isArray(value)) return `[${value.map(canonical)}]`;
  const names = Object.keys(value).sort();
  return `{${names.map((name) => `${name}:${canonical(value[name])}`)}}`;
}

export const fingerprintOf = (parts) => hash('sha256', canonical(parts), 'base64url');

export const keyIn = ({ headers }) => headers['idempotency-key']?.toLowerCase();

/**
 * A request's use of an Idempotency-Key. `uid` is the account that sent it, whoever the result belongs to.
 * @typedef {{ uid: string, key: string, fingerprint: ?string, resultId: ?string }} Claim
 */

/** The request's Claim, or null without a key. Giving the `resultId` ahead saves a query. */
export function claimOf(request, resultId = null) {
  const key = keyIn(request);
  if (!key) return null;
  const { caller, routeOptions, params, body } = request;
  return { uid: caller.uid, key, fingerprint: fingerprintOf([routeOptions.url, params, body]), resultId };
}

/** Why a Claim cannot be answered as the `earlier` use of its key was, or null when it can. */
export function refusalToRepeat({ fingerprint, resultId }, claim) {
  if (resultId === null) return unprocessable('key_reused', 'This request was withdrawn. Send it afresh');
  if (fingerprint === claim.fingerprint) return null;
  return unprocessable('key_reused', 'This key was already used for another request', { id: resultId });
}

async function answerAgain(tx, claim, replay) {
  const earlier = await readKey(tx.db, claim);
  return refusalToRepeat(earlier, claim) ?? replay(tx, earlier.resultId);
}

/** Splits jobs into the first to use each key, and those that use one of those keys again. */
function splitRepeats(jobs) {
  const seen = new Set();
  const firsts = [];
  const repeats = [];
  for (const job of jobs) {
    const id = job.claim && claimId(job.claim);
    (seen.has(id) ? repeats : firsts).push(job);
    if (id) seen.add(id);
  }
  return { firsts, repeats };
}

async function runOnce(tx, jobs, { perform, replay }, outcomes) {
  const free = await claimKeys(tx, jobs.map((job) => job.claim).filter(Boolean));
  const fresh = jobs.filter(({ claim }) => !claim || free.has(claimId(claim)));
  const results = fresh.length > 0 ? await perform(tx, fresh) : [];
  fresh.forEach((job, index) => outcomes.set(job, results[index]));

  for (const job of jobs.filter(({ claim }) => claim)) {
    const result = outcomes.get(job);
    if (!result) outcomes.set(job, await answerAgain(tx, job.claim, replay));
    else if (result instanceof Refusal) await releaseKey(tx, job.claim);
    else if (result.id !== job.claim.resultId) await recordAnswer(tx, job.claim, { resultId: result.id });
  }
}

/**
 * Does each job at most once, by its `claim`, and returns an outcome for each. The jobs may be of any accounts.
 * `perform(tx, jobs)` gives each job a result with an `id`, or a Refusal, which frees its key.
 * `replay(tx, id)` reads an earlier result.
 */
export async function onceEach(tx, jobs, handlers) {
  const outcomes = new Map();
  let waiting = jobs;
  while (waiting.length > 0) {
    // A job that repeats a key goes after the first, and is answered as if it had arrived later.
    const { firsts, repeats } = splitRepeats(waiting);
    await runOnce(tx, firsts, handlers, outcomes);
    waiting = repeats;
  }
  return jobs.map((job) => outcomes.get(job));
}

/** Runs `perform(tx)` in a transaction, unless the request's Idempotency-Key shows that it has been run. */
export function writeOnce({ write }, request, { perform, replay }) {
  return write(async (tx) => {
    const [outcome] = await onceEach(tx, [{ claim: claimOf(request) }], {
      perform: async () => [await perform(tx)],
      replay,
    });
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  });
}

/** The id of what was written under the key. If nothing was, returns null and blocks the key from later use. */
export async function settleKey(tx, uid, key) {
  const claim = { uid, key: key.toLowerCase(), fingerprint: null, resultId: null };
  await claimKeys(tx, [claim]);
  return (await readKey(tx.db, claim)).resultId;
}

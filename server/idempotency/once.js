import { hash } from 'node:crypto';
import { Refusal, unprocessable } from '../http/errors.js';
import { object, uuid } from '../http/schemas.js';
import { claimKeys, readKey, recordResult, releaseKey } from './keys.js';

export const idempotencyHeaders = object({}, { 'idempotency-key': uuid });

// The order of an object's fields does not make it another body.
function canonical(value) {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (Array.isArray(value)) return `[${value.map(canonical)}]`;
  const names = Object.keys(value).sort();
  return `{${names.map((name) => `${name}:${canonical(value[name])}`)}}`;
}

/** The request's hold on its Idempotency-Key, or null without one. `resultId` may be known ahead. */
export function claimOf({ headers, caller, routeOptions, params, body }, resultId = null) {
  const key = headers['idempotency-key']?.toLowerCase();
  if (!key) return null;
  const fingerprint = hash('sha256', canonical([routeOptions.url, params, body]), 'base64url');
  return { uid: caller.uid, key, fingerprint, resultId };
}

async function answerAgain(tx, claim, replay) {
  const { fingerprint, resultId } = await readKey(tx, claim);
  if (resultId === null) return unprocessable('key_reused', 'This request was withdrawn. Send it afresh');
  if (fingerprint !== claim.fingerprint) {
    return unprocessable('key_reused', 'This key was already used for another request');
  }
  return replay(tx, resultId);
}

/**
 * Does the jobs of different accounts at most once each, by their `claim`. `perform(tx, jobs)` gives each
 * job a result with an `id`, or a Refusal, which frees its key. `replay(tx, id)` reads an earlier result.
 */
export async function onceEach(tx, jobs, { perform, replay }) {
  const free = await claimKeys(tx, jobs.map((job) => job.claim).filter(Boolean));
  const fresh = jobs.filter(({ claim }) => !claim || free.has(claim.uid));
  const results = fresh.length > 0 ? await perform(tx, fresh) : [];
  const resultOf = new Map(fresh.map((job, index) => [job, results[index]]));

  const outcomes = [];
  for (const job of jobs) {
    const result = resultOf.get(job);
    outcomes.push(result ?? (await answerAgain(tx, job.claim, replay)));
    if (!result || !job.claim) continue;
    if (result instanceof Refusal) await releaseKey(tx, job.claim);
    else if (result.id !== job.claim.resultId) await recordResult(tx, job.claim, result.id);
  }
  return outcomes;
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

/** The id of what the key's write made. With none, null, and no write will ever be done under the key. */
export async function settleKey(tx, uid, key) {
  const claim = { uid, key: key.toLowerCase(), fingerprint: null, resultId: null };
  await claimKeys(tx, [claim]);
  return (await readKey(tx, claim)).resultId;
}

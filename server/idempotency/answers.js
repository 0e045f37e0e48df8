// Any write may carry an Idempotency-Key. Its answer is stored in its own transaction, and a repeat gets that.
import { unprocessable } from '../base/refusals.js';
import { claimKeys, forgetLongAnswers, readKey, recordAnswer } from './queries.js';
import { fingerprintOf, idempotencyHeaders, keyIn, refusalToRepeat } from './once.js';

const WRITE_METHODS = ['POST', 'PUT', 'PATCH', 'DELETE'];

// An answer may list thousands of orders, and one account must not fill the disk with them.
const LONG_ANSWERS = { length: 10_000, kept: 20 };

// A fingerprint is a fast hash, from which these could be guessed.
const SECRETS = ['password', 'current', 'code', 'idToken'];

const withoutSecrets = (body) =>
  Object.fromEntries(Object.entries(body ?? {}).filter(([name]) => !SECRETS.includes(name)));

/** The request's Claim, or null without a key. Keys are the caller's, unless another `owner` is named. */
export function answerClaimOf(request, owner = request.caller?.uid ?? '') {
  const key = keyIn(request);
  if (!key) return null;
  const { method, routeOptions, params, query, body } = request;
  const fingerprint = fingerprintOf([method, routeOptions.url, params, query, withoutSecrets(body)]);
  return { uid: owner, key, fingerprint, resultId: null };
}

/** Whether this very request has been done already, for a route whose checks before its write would now fail. */
export const wasAnswered = async (db, claim) =>
  claim !== null && (await readKey(db, claim))?.fingerprint === claim.fingerprint;

const answerForgotten = ({ resultId }) =>
  unprocessable('key_reused', 'This has already been done', { id: resultId });

async function answerOnce(tx, claim, work) {
  if ((await claimKeys(tx, [claim])).size === 0) {
    const earlier = await readKey(tx.db, claim);
    const refusal = refusalToRepeat(earlier, claim);
    if (refusal) throw refusal;
    if (earlier.answer === null) throw answerForgotten(earlier);
    return JSON.parse(earlier.answer);
  }
  const answer = (await work(tx)) ?? null;
  const text = JSON.stringify(answer);
  if (text.length > LONG_ANSWERS.length) await forgetLongAnswers(tx, claim.uid, LONG_ANSWERS);
  await recordAnswer(tx, claim, { resultId: answer?.id ?? claim.key, answer: text });
  return answer;
}

/** A `write` that runs its work once for this Claim. The work gives plain JSON, and never a token. */
export const writeUnder = ({ write }, claim) =>
  claim ? (work) => write((tx) => answerOnce(tx, claim, work)) : write;

/** Lets every write take a key, and gives each request the `write` that honours it. Must come before the routes. */
export function honourKeys(app, context) {
  app.decorateRequest('write', {
    getter() {
      const write = writeUnder(context, answerClaimOf(this));
      const hasContent = Object.keys(this.routeOptions.schema.response).some((status) => status !== '204');
      return hasContent ? write : (work) => write(async (tx) => void (await work(tx)));
    },
  });
  app.addHook('onRoute', (route) => {
    if (WRITE_METHODS.includes(route.method)) route.schema = { headers: idempotencyHeaders, ...route.schema };
  });
}

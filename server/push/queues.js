// Each recipient with pushes to get has a queue. A process claims a queue for one attempt by moving its
// due time on, so a process that dies merely delays it. An attempt always starts from the oldest push, so even
// two at once can only repeat a push, never let a later one arrive first.
import { HOUR_MS } from '../../rules/dates.js';
import { findDueQueues, oldestPushes, postponeQueues, saveAttempts } from './outbox-queries.js';
import { kindOf } from './recipients.js';

const CLAIM_MS = 20_000;
const LONGEST_ATTEMPT_MS = 10_000;
const LONGEST_RETRY_AFTER_MS = HOUR_MS;

const instant = (milliseconds) => new Date(milliseconds).toISOString();

function waitAfter({ recipient, failures, retryAfterMs = 0 }) {
  if (failures === 0) return 0;
  const backOff = Math.min(1000 * 2 ** (failures - 1), kindOf(recipient).longestWaitMs);
  return Math.max(backOff, Math.min(retryAfterMs, LONGEST_RETRY_AFTER_MS));
}

/** Claims up to `count` due queues: those whose last attempt failed, or the others. */
export async function claimQueues({ db, write, clock }, { failing, count }) {
  if (count === 0) return [];
  const recipients = await findDueQueues(db, { at: instant(clock.now()), failing, count });
  if (recipients.length === 0) return [];
  return write((tx) => postponeQueues(tx, recipients, instant(tx.now + CLAIM_MS)));
}

/** Stores what came of each `{ recipient, done, failures, retryAfterMs }`, and removes the queues that are now empty. */
export async function finishAttempts(tx, attempts) {
  const queues = attempts.map((attempt) => ({
    recipient: attempt.recipient,
    failures: attempt.failures,
    dueAt: instant(tx.now + waitAfter(attempt)),
  }));
  const sent = attempts.flatMap((attempt) => attempt.done);
  await saveAttempts(tx, queues, sent);
}

/** Sends a claimed queue's oldest pushes one by one, until one fails. */
export async function sendQueue(context, { recipient, failures }, delivery) {
  const { signal, warn, isOutdated, finishAttempt } = delivery;
  const { db, clock } = context;
  const startedAt = clock.now();
  const done = [];
  let failure;
  try {
    const rows = await oldestPushes(db, { recipient });
    const send = rows.length > 0 && (await kindOf(recipient).senderFor(context, rows, warn));
    for (const row of rows) {
      signal.throwIfAborted();
      if (!(await isOutdated(context, row))) await send(row);
      done.push(row);
      if (clock.now() - startedAt > LONGEST_ATTEMPT_MS) break;
    }
  } catch (error) {
    failure = error;
    warn(error);
  }
  await finishAttempt({
    recipient,
    done,
    failures: failure ? failures + 1 : 0,
    retryAfterMs: failure?.retryAfterMs,
  });
}

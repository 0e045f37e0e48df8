// Each account with pushes for the relay has a queue. A process claims a queue for one attempt by moving its
// due time on, so a process that dies merely delays it. An attempt always starts from the oldest push, so even
// two at once can only repeat a push, never let a later one arrive first.
import { reachableDevices } from './device-queries.js';
import { findDueQueues, oldestPushes, postponeQueues, saveAttempts } from './outbox-queries.js';
import { contentOf } from './outbox.js';

const CLAIM_MS = 20_000;
const LONGEST_ATTEMPT_MS = 10_000;
const LONGEST_WAIT_MS = 30_000;

const instant = (milliseconds) => new Date(milliseconds).toISOString();

const waitAfter = (failures) => (failures === 0 ? 0 : Math.min(1000 * 2 ** (failures - 1), LONGEST_WAIT_MS));

/** Claims up to `count` due queues: those whose last attempt failed, or the others. */
export async function claimQueues({ db, write, clock }, { failing, count }) {
  if (count === 0) return [];
  const uids = await findDueQueues(db, { at: instant(clock.now()), failing, count });
  if (uids.length === 0) return [];
  return write((tx) => postponeQueues(tx, uids, instant(tx.now + CLAIM_MS)));
}

/** Stores what came of each `{ uid, done, failures }`, and removes the queues that are now empty. */
export async function finishAttempts(tx, attempts) {
  const queues = attempts.map(({ uid, failures }) => ({
    uid,
    failures,
    dueAt: instant(tx.now + waitAfter(failures)),
  }));
  const sent = attempts.flatMap((attempt) => attempt.done);
  await saveAttempts(tx, queues, sent);
}

/** Sends a claimed queue's oldest pushes one by one, and returns the failure that stopped it, if any. */
export async function sendQueue({ db, clock }, { uid, failures }, { send, finishAttempt }) {
  const startedAt = clock.now();
  const done = [];
  let failure;
  try {
    const rows = await oldestPushes(db, { uid });
    // Read after the pushes, so that none made since a sign-out goes to that phone.
    const reachable = await reachableDevices(db, [uid], startedAt);
    const devices = reachable.map(({ platform, token }) => ({ platform, token }));
    for (const row of rows) {
      if (devices.length > 0) await send({ id: row.id, uid, devices, ...contentOf(row) });
      done.push(row);
      if (clock.now() - startedAt > LONGEST_ATTEMPT_MS) break;
    }
  } catch (error) {
    failure = error;
  }
  await finishAttempt({ uid, done, failures: failure ? failures + 1 : 0 });
  return failure;
}

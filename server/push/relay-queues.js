// Each account with pushes for the relay has a queue. A process claims a queue for one turn by moving its
// due time on, so a process that dies merely delays it. A turn always starts from the oldest push, so even
// two turns at once can only repeat a push, never let a later one arrive first.
import { isAnyOf } from '../db/sets.js';
import { reachableDevices } from './devices.js';
import { isQueued, removePushes, wordsOf } from './outbox.js';

const CLAIM_MS = 20_000;
const LONGEST_TURN_MS = 10_000;
const PUSHES_PER_TURN = 100;
const LONGEST_WAIT_MS = 30_000;

const instant = (milliseconds) => new Date(milliseconds).toISOString();

const waitAfter = (failures) => Math.min(1000 * 2 ** (failures - 1), LONGEST_WAIT_MS);

const queuedFor = (db, uid) => db.selectFrom('outbox').where(isQueued).where('uid', '=', uid);

/** Makes every queue due, whatever it was waiting for. */
export const wakeQueues = (tx) => tx.db.updateTable('pushQueues').set({ dueAt: tx.at }).execute();

/** Claims up to `count` due queues: those whose last turn failed, or the others. */
export async function claimQueues({ db, write, clock }, { failing, count }) {
  if (count === 0) return [];
  const due = await db
    .selectFrom('pushQueues')
    .select('uid')
    .where('dueAt', '<=', instant(clock.now()))
    .where('failures', failing ? '>' : '=', 0)
    .orderBy('dueAt')
    .limit(count)
    .execute();
  if (due.length === 0) return [];
  const uids = due.map((queue) => queue.uid);
  return write((tx) =>
    tx.db
      .updateTable('pushQueues')
      .set({ dueAt: instant(tx.now + CLAIM_MS) })
      .where(isAnyOf(tx.db, 'uid', uids))
      .where('dueAt', '<=', tx.at)
      .returning(['uid', 'failures'])
      .execute(),
  );
}

async function endTurn(tx, uid, done, failures) {
  const ofAccount = (query) => query.where('uid', '=', uid);
  const dueAt = instant(failures === 0 ? tx.now : tx.now + waitAfter(failures));
  await ofAccount(tx.db.updateTable('pushQueues')).set({ dueAt, failures }).execute();
  await removePushes(tx.db, done);
  const waiting = await queuedFor(tx.db, uid).select('position').limit(1).executeTakeFirst();
  if (!waiting) await ofAccount(tx.db.deleteFrom('pushQueues')).execute();
}

/** Sends a claimed queue's oldest pushes, one by one, through `send`. Returns the failure that stopped it, if any. */
export async function takeTurnAt({ db, write, clock }, { uid, failures }, send) {
  const startedAt = clock.now();
  const [rows, devices] = await Promise.all([
    queuedFor(db, uid).selectAll().orderBy('position').limit(PUSHES_PER_TURN).execute(),
    reachableDevices(db, startedAt).select(['platform', 'token']).where('users.uid', '=', uid).execute(),
  ]);
  const done = [];
  let failure;
  try {
    for (const row of rows) {
      if (devices.length > 0) await send({ id: row.id, uid, devices, ...wordsOf(row) });
      done.push(row);
      if (clock.now() - startedAt > LONGEST_TURN_MS) break;
    }
  } catch (error) {
    failure = error;
  }
  await write((tx) => endTurn(tx, uid, done, failure ? failures + 1 : 0));
  return failure;
}

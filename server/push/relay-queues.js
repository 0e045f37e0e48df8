// Each account with pushes for the relay has a queue. A process claims a queue for one turn by moving its
// due time on, so a process that dies merely delays it. A turn always starts from the oldest push, so even
// two turns at once can only repeat a push, never let a later one arrive first.
import { sql } from 'kysely';
import { prepared } from '../db/prepared.js';
import { isAnyOf, updateFrom } from '../db/sets.js';
import { reachableDevices } from './devices.js';
import { isQueued, removePushes, wordsOf } from './outbox.js';

const CLAIM_MS = 20_000;
const LONGEST_TURN_MS = 10_000;
const PUSHES_PER_TURN = 100;
const LONGEST_WAIT_MS = 30_000;

const instant = (milliseconds) => new Date(milliseconds).toISOString();

const waitAfter = (failures) => (failures === 0 ? 0 : Math.min(1000 * 2 ** (failures - 1), LONGEST_WAIT_MS));

const queuedIn = (db) => db.selectFrom('outbox').select(['position', 'id', 'message']).where(isQueued);

const oldestPushes = prepared((db, { uid }) =>
  queuedIn(db).where('uid', '=', uid).orderBy('position').limit(sql.lit(PUSHES_PER_TURN)),
);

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

/** Stores what came of each `{ uid, done, failures }`, and removes the queues that are now empty. */
export async function endTurns(tx, turns) {
  const queues = turns.map(({ uid, failures }) => ({
    uid,
    failures,
    dueAt: instant(tx.now + waitAfter(failures)),
  }));
  const uids = turns.map((turn) => turn.uid);
  const ofTurns = isAnyOf(tx.db, 'pushQueues.uid', uids);
  // Locked in the order in which sorting locks them.
  await tx.locking(tx.db.selectFrom('pushQueues').select('uid').where(ofTurns).orderBy('uid')).execute();
  await removePushes(
    tx.db,
    turns.flatMap((turn) => turn.done),
  );
  const waiting = queuedIn(tx.db).whereRef('outbox.uid', '=', 'pushQueues.uid').limit(1);
  await tx.db
    .deleteFrom('pushQueues')
    .where(ofTurns)
    .where(({ not, exists }) => not(exists(waiting)))
    .execute();
  await updateFrom(tx.db, 'pushQueues', 'uid', ['failures', 'dueAt'], JSON.stringify(queues))
    .where(ofTurns)
    .execute();
}

/** Sends a claimed queue's oldest pushes one by one, and returns the failure that stopped it, if any. */
export async function takeTurnAt({ db, clock }, { uid, failures }, { send, endTurn }) {
  const startedAt = clock.now();
  const done = [];
  let failure;
  try {
    const rows = await oldestPushes(db, { uid });
    // Read after the pushes, so that none made since a sign-out goes to that phone.
    const reachable = await reachableDevices(db, [uid], startedAt);
    const devices = reachable.map(({ platform, token }) => ({ platform, token }));
    for (const row of rows) {
      if (devices.length > 0) await send({ id: row.id, uid, devices, ...wordsOf(row) });
      done.push(row);
      if (clock.now() - startedAt > LONGEST_TURN_MS) break;
    }
  } catch (error) {
    failure = error;
  }
  await endTurn({ uid, done, failures: failure ? failures + 1 : 0 });
  return failure;
}

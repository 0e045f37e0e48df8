import { sql } from 'kysely';
import { prepared } from '../db/prepared.js';
import { insertFrom, isAnyOf, updateFrom } from '../db/sets.js';

// Written out, not bound, so that both planners can use the partial indexes.
const isNew = sql`queued = 0`;
const isQueued = sql`queued = 1`;

const positionsIn = (db, rows) =>
  isAnyOf(
    db,
    'position',
    rows.map((row) => row.position),
  );

export const removePushes = (db, rows) => db.deleteFrom('outbox').where(positionsIn(db, rows)).execute();

export const hasNewPushes = async (db) =>
  Boolean(await db.selectFrom('outbox').select('position').where(isNew).limit(1).executeTakeFirst());

export function lockNewPushes(tx, most) {
  const pushes = tx.db.selectFrom('outbox').select(['position', 'uid', 'message']).where(isNew);
  return tx.locking(pushes.orderBy('position').limit(most)).execute();
}

export async function queueForRelay(tx, rows) {
  const uids = [...new Set(rows.map((row) => row.uid))].sort();
  const queues = JSON.stringify(uids.map((uid) => ({ uid, dueAt: tx.at, failures: 0 })));
  // The update changes nothing, but its lock keeps `saveAttempts` from removing the queue.
  await insertFrom(tx.db, 'pushQueues', ['uid', 'dueAt', 'failures'], queues)
    .onConflict((clash) => clash.column('uid').doUpdateSet(({ ref }) => ({ dueAt: ref('pushQueues.dueAt') })))
    .execute();
  await tx.db.updateTable('outbox').set({ queued: 1 }).where(positionsIn(tx.db, rows)).execute();
}

const PUSHES_PER_ATTEMPT = 100;

const queuedIn = (db) => db.selectFrom('outbox').select(['position', 'id', 'message']).where(isQueued);

export const oldestPushes = prepared((db, { uid }) =>
  queuedIn(db).where('uid', '=', uid).orderBy('position').limit(sql.lit(PUSHES_PER_ATTEMPT)),
);

/** Makes every queue due, whatever it was waiting for. */
export const wakeQueues = (tx) => tx.db.updateTable('pushQueues').set({ dueAt: tx.at }).execute();

export async function findDueQueues(db, { at, failing, count }) {
  const due = await db
    .selectFrom('pushQueues')
    .select('uid')
    .where('dueAt', '<=', at)
    .where('failures', failing ? '>' : '=', 0)
    .orderBy('dueAt')
    .limit(count)
    .execute();
  return due.map((queue) => queue.uid);
}

/** Moves those of the queues that are still due on to `dueAt`, and returns them. */
export const postponeQueues = (tx, uids, dueAt) =>
  tx.db
    .updateTable('pushQueues')
    .set({ dueAt })
    .where(isAnyOf(tx.db, 'uid', uids))
    .where('dueAt', '<=', tx.at)
    .returning(['uid', 'failures'])
    .execute();

/** Removes the `sent` pushes and the queues that this empties. The other `{ uid, failures, dueAt }` are stored. */
export async function saveAttempts(tx, queues, sent) {
  const uids = queues.map((queue) => queue.uid);
  const isAttempted = isAnyOf(tx.db, 'pushQueues.uid', uids);
  // Locked in the same order as in `queueForRelay`, or the two could deadlock.
  await tx.locking(tx.db.selectFrom('pushQueues').select('uid').where(isAttempted).orderBy('uid')).execute();
  await removePushes(tx.db, sent);
  const waiting = queuedIn(tx.db).whereRef('outbox.uid', '=', 'pushQueues.uid').limit(1);
  await tx.db
    .deleteFrom('pushQueues')
    .where(isAttempted)
    .where(({ not, exists }) => not(exists(waiting)))
    .execute();
  await updateFrom(tx.db, 'pushQueues', 'uid', ['failures', 'dueAt'], JSON.stringify(queues))
    .where(isAttempted)
    .execute();
}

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

const selectWork = prepared((db, { at }) =>
  db.selectNoFrom(({ exists, or, selectFrom }) =>
    or([
      exists(selectFrom('outbox').select('position').where(isNew)),
      exists(selectFrom('pushQueues').select('recipient').where('dueAt', '<=', at)),
    ]).as('found'),
  ),
);

/** Whether a push is new or a queue is due. It is all that an idle server asks. */
export const hasPushWork = async (db, now) =>
  Boolean((await selectWork(db, { at: new Date(now).toISOString() }))[0].found);

const COPIED = ['id', 'uid', 'fromUid', 'message', 'createdAt'];

export function lockNewPushes(tx, most) {
  const pushes = tx.db
    .selectFrom('outbox')
    .select(['position', ...COPIED])
    .where(isNew);
  return tx.locking(pushes.orderBy('position').limit(most)).execute();
}

/** Adds each row to the end of its `recipient`'s queue. */
export async function enqueue(tx, rows) {
  if (rows.length === 0) return;
  const recipients = [...new Set(rows.map((row) => row.recipient))].sort();
  const queues = JSON.stringify(recipients.map((recipient) => ({ recipient, dueAt: tx.at, failures: 0 })));
  // The update changes nothing, but its lock keeps `saveAttempts` from removing the queue.
  await insertFrom(tx.db, 'pushQueues', ['recipient', 'dueAt', 'failures'], queues)
    .onConflict((clash) =>
      clash.column('recipient').doUpdateSet(({ ref }) => ({ dueAt: ref('pushQueues.dueAt') })),
    )
    .execute();
  const queued = JSON.stringify(rows.map((row) => ({ ...row, queued: 1 })));
  await insertFrom(tx.db, 'outbox', [...COPIED, 'recipient', 'queued'], queued).execute();
}

const PUSHES_PER_ATTEMPT = 100;

const queuedIn = (db) =>
  db
    .selectFrom('outbox')
    .select(['position', 'recipient', ...COPIED])
    .where(isQueued);

export const oldestPushes = prepared((db, { recipient }) =>
  queuedIn(db).where('recipient', '=', recipient).orderBy('position').limit(sql.lit(PUSHES_PER_ATTEMPT)),
);

/** Makes every queue due, whatever it was waiting for. */
export const wakeQueues = (tx) => tx.db.updateTable('pushQueues').set({ dueAt: tx.at }).execute();

export async function findDueQueues(db, { at, failing, count }) {
  const due = await db
    .selectFrom('pushQueues')
    .select('recipient')
    .where('dueAt', '<=', at)
    .where('failures', failing ? '>' : '=', 0)
    .orderBy('dueAt')
    .limit(count)
    .execute();
  return due.map((queue) => queue.recipient);
}

/** Moves those of the queues that are still due on to `dueAt`, and returns them. */
export const postponeQueues = (tx, recipients, dueAt) =>
  tx.db
    .updateTable('pushQueues')
    .set({ dueAt })
    .where(isAnyOf(tx.db, 'recipient', recipients))
    .where('dueAt', '<=', tx.at)
    .returning(['recipient', 'failures'])
    .execute();

/** Removes the `sent` pushes and the queues that this empties. The other `{ recipient, failures, dueAt }` are stored. */
export async function saveAttempts(tx, queues, sent) {
  const recipients = queues.map((queue) => queue.recipient);
  const isAttempted = isAnyOf(tx.db, 'pushQueues.recipient', recipients);
  // Locked in the same order as in `enqueue`, or the two could deadlock.
  await tx
    .locking(tx.db.selectFrom('pushQueues').select('recipient').where(isAttempted).orderBy('recipient'))
    .execute();
  await removePushes(tx.db, sent);
  const waiting = queuedIn(tx.db).whereRef('outbox.recipient', '=', 'pushQueues.recipient').limit(1);
  await tx.db
    .deleteFrom('pushQueues')
    .where(isAttempted)
    .where(({ not, exists }) => not(exists(waiting)))
    .execute();
  await updateFrom(tx.db, 'pushQueues', 'recipient', ['failures', 'dueAt'], JSON.stringify(queues))
    .where(isAttempted)
    .execute();
}

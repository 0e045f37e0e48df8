// A push is new until it is sorted. Sorting drops it when nobody can receive it, hands it to the local
// version, or queues it for the relay behind the earlier pushes of the same account.
import { sql } from 'kysely';
import { insertFrom, isAnyOf } from '../db/sets.js';
import { reachableDevices } from './devices.js';

const SORTED_AT_ONCE = 1000;

// Written out, not bound, so that both planners can use the partial indexes.
const isNew = sql`queued = 0`;
export const isQueued = sql`queued = 1`;

export function wordsOf(row) {
  const { title, body, quiet, target } = JSON.parse(row.message);
  return { title, body, quiet, target };
}

const positionsIn = (db, rows) =>
  isAnyOf(
    db,
    'position',
    rows.map((row) => row.position),
  );

export const removePushes = (db, rows) => db.deleteFrom('outbox').where(positionsIn(db, rows)).execute();

async function queueForRelay(tx, rows) {
  const uids = [...new Set(rows.map((row) => row.uid))].sort();
  const queues = JSON.stringify(uids.map((uid) => ({ uid, dueAt: tx.at, failures: 0 })));
  // The update changes nothing, but its lock keeps a turn that is ending from removing the queue.
  await insertFrom(tx.db, 'pushQueues', ['uid', 'dueAt', 'failures'], queues)
    .onConflict((clash) => clash.column('uid').doUpdateSet(({ ref }) => ({ dueAt: ref('pushQueues.dueAt') })))
    .execute();
  await tx.db.updateTable('outbox').set({ queued: 1 }).where(positionsIn(tx.db, rows)).execute();
}

async function thoseWanted(tx, rows, forRelay) {
  const uids = [...new Set(rows.map((row) => row.uid))];
  const accounts = tx.db
    .selectFrom('users')
    .select('uid')
    .where(isAnyOf(tx.db, 'uid', uids));
  const listening = await (forRelay
    ? reachableDevices(tx.db, uids, tx.now)
    : accounts.where('notificationsOn', '=', 1).execute());
  const listeners = new Set(listening.map((account) => account.uid));
  return new Set(rows.filter((row) => listeners.has(row.uid)));
}

async function sortBatch(tx, forRelay) {
  const oldest = tx.db.selectFrom('outbox').select(['position', 'uid', 'message']).where(isNew);
  const rows = await tx.locking(oldest.orderBy('position').limit(SORTED_AT_ONCE)).execute();
  const wanted = await thoseWanted(tx, rows, forRelay);
  if (forRelay && wanted.size > 0) await queueForRelay(tx, [...wanted]);
  await removePushes(tx.db, forRelay ? rows.filter((row) => !wanted.has(row)) : rows);
  return { forLocalVersion: forRelay ? [] : wanted, isFull: rows.length === SORTED_AT_ONCE };
}

async function sortIfAny({ db, write, push }) {
  if (!(await db.selectFrom('outbox').select('position').where(isNew).limit(1).executeTakeFirst()))
    return false;
  const { forLocalVersion, isFull } = await write((tx) => sortBatch(tx, push.isRelay));
  for (const row of forLocalVersion) push.send({ uid: row.uid, ...wordsOf(row) });
  return isFull;
}

const lastSorting = new WeakMap();

/**
 * Sorts a batch of new pushes, and says whether more may be waiting. An idle outbox costs one read.
 * Calls take turns, so that the local version hears of pushes in order.
 */
export function sortNewPushes(context) {
  const sort = () => sortIfAny(context);
  lastSorting.set(context, lastSorting.get(context)?.then(sort, sort) ?? sort());
  return lastSorting.get(context);
}

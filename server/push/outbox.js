// A push is new until it is dispatched. That drops it when nobody can receive it, hands it to the local
// version, or queues it for the relay behind the earlier pushes of the same account.
import { accountsWithNotificationsOn, reachableDevices } from './device-queries.js';
import { hasNewPushes, lockNewPushes, queueForRelay, removePushes } from './outbox-queries.js';

const DISPATCHED_AT_ONCE = 1000;

export function contentOf(row) {
  const { title, body, quiet, target } = JSON.parse(row.message);
  return { title, body, quiet, target };
}

async function deliverablePushes(tx, rows, forRelay) {
  const uids = [...new Set(rows.map((row) => row.uid))];
  const accounts = await (forRelay
    ? reachableDevices(tx.db, uids, tx.now)
    : accountsWithNotificationsOn(tx.db, uids));
  const reachable = new Set(accounts.map((account) => account.uid));
  return new Set(rows.filter((row) => reachable.has(row.uid)));
}

async function dispatchBatch(tx, forRelay) {
  const rows = await lockNewPushes(tx, DISPATCHED_AT_ONCE);
  const deliverable = await deliverablePushes(tx, rows, forRelay);
  if (forRelay && deliverable.size > 0) await queueForRelay(tx, [...deliverable]);
  await removePushes(tx.db, forRelay ? rows.filter((row) => !deliverable.has(row)) : rows);
  return { forLocalVersion: forRelay ? [] : deliverable, isFull: rows.length === DISPATCHED_AT_ONCE };
}

async function dispatchIfAny({ db, write, push }) {
  if (!(await hasNewPushes(db))) return false;
  const { forLocalVersion, isFull } = await write((tx) => dispatchBatch(tx, push.isRelay));
  for (const row of forLocalVersion) push.send({ uid: row.uid, ...contentOf(row) });
  return isFull;
}

const lastDispatch = new WeakMap();

/**
 * Dispatches a batch of new pushes, and says whether more may be waiting. An idle outbox costs one read.
 * Calls run one after another, so that the local version hears of pushes in order.
 */
export function dispatchNewPushes(context) {
  const dispatch = () => dispatchIfAny(context);
  lastDispatch.set(context, lastDispatch.get(context)?.then(dispatch, dispatch) ?? dispatch());
  return lastDispatch.get(context);
}

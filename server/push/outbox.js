// A push is new until it is dispatched. That hands it to the local version, and puts a copy in the queue of each
// recipient: the relay, for all of the account's phones, and each of its browsers.
import { contentOf } from './content.js';
import { listenersOf } from './device-queries.js';
import { enqueue, hasNewPushes, lockNewPushes, removePushes } from './outbox-queries.js';
import { browserRecipient } from './recipients.js';
import { isBrowser } from './subscriptions.js';

const DISPATCHED_AT_ONCE = 1000;

/** A set of recipients for each of those accounts that has notifications on. */
async function recipientsByAccount(tx, rows, hasRelay) {
  const listeners = await listenersOf(tx.db, [...new Set(rows.map((row) => row.uid))], tx.now);
  const recipients = new Map(listeners.map(({ uid }) => [uid, new Set()]));
  for (const device of listeners.filter(({ token }) => token !== null)) {
    if (isBrowser(device)) recipients.get(device.uid).add(browserRecipient(device));
    else if (hasRelay) recipients.get(device.uid).add(device.uid);
  }
  return recipients;
}

async function dispatchBatch(tx, hasRelay) {
  const rows = await lockNewPushes(tx, DISPATCHED_AT_ONCE);
  const recipients = await recipientsByAccount(tx, rows, hasRelay);
  const wanted = rows.filter((row) => recipients.has(row.uid));
  await enqueue(
    tx,
    wanted.flatMap((row) => [...recipients.get(row.uid)].map((recipient) => ({ ...row, recipient }))),
  );
  await removePushes(tx.db, rows);
  return { forLocalVersion: hasRelay ? [] : wanted, isFull: rows.length === DISPATCHED_AT_ONCE };
}

async function dispatchIfAny({ db, write, push }) {
  if (!(await hasNewPushes(db))) return false;
  const { forLocalVersion, isFull } = await write((tx) => dispatchBatch(tx, push.isRelay));
  for (const row of forLocalVersion) push.send({ uid: row.uid, ...contentOf(row) });
  return isFull;
}

const lastDispatch = new WeakMap();

/**
 * Dispatches a batch of new pushes, and says whether more may be waiting.
 * Calls run one after another, so that the local version hears of pushes in order.
 */
export function dispatchNewPushes(context) {
  const dispatch = () => dispatchIfAny(context);
  lastDispatch.set(context, lastDispatch.get(context)?.then(dispatch, dispatch) ?? dispatch());
  return lastDispatch.get(context);
}

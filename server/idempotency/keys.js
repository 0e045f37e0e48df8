import { DAY_MS, HOUR_MS } from '../../rules/dates.js';
import { prepared } from '../db/prepared.js';
import { insertFrom } from '../db/sets.js';
import { repeatEvery } from '../repeat.js';

const KEPT_MS = 30 * DAY_MS;
const FORGOTTEN_AT_ONCE = 1000;

const oldestKept = (tx) => new Date(tx.now - KEPT_MS).toISOString();

const isKey =
  ({ uid, key }) =>
  (where) =>
    where.and({ uid, key });

const insertKeys = prepared((db, { rows, oldest }) =>
  insertFrom(db, 'idempotencyKeys', ['uid', 'key', 'fingerprint', 'resultId', 'createdAt'], rows)
    .onConflict((conflict) =>
      conflict
        .columns(['uid', 'key'])
        .doUpdateSet(({ ref }) => ({
          fingerprint: ref('excluded.fingerprint'),
          resultId: ref('excluded.resultId'),
          createdAt: ref('excluded.createdAt'),
        }))
        .where('idempotencyKeys.createdAt', '<', oldest),
    )
    .returning('uid'),
);

/**
 * Takes each `{ uid, key, fingerprint, resultId }`, one an account, unless it is in use; a claim that
 * another transaction holds is waited for. Returns the uids whose keys were free.
 */
export async function claimKeys(tx, claims) {
  if (claims.length === 0) return new Set();
  const rows = JSON.stringify(claims.map((claim) => ({ createdAt: tx.at, ...claim })));
  return new Set((await insertKeys(tx.db, { rows, oldest: oldestKept(tx) })).map((row) => row.uid));
}

export const readKey = (tx, claim) =>
  tx.db.selectFrom('idempotencyKeys').selectAll().where(isKey(claim)).executeTakeFirstOrThrow();

export const recordResult = (tx, claim, resultId) =>
  tx.db.updateTable('idempotencyKeys').set({ resultId }).where(isKey(claim)).execute();

export const releaseKey = (tx, claim) => tx.db.deleteFrom('idempotencyKeys').where(isKey(claim)).execute();

async function forgetSomeKeys(tx) {
  const old = tx.db
    .selectFrom('idempotencyKeys')
    .select(['uid', 'key'])
    .where('createdAt', '<', oldestKept(tx))
    .limit(FORGOTTEN_AT_ONCE);
  const { numDeletedRows } = await tx.db
    .deleteFrom('idempotencyKeys')
    .where(({ eb, refTuple }) => eb(refTuple('uid', 'key'), 'in', old))
    .where('createdAt', '<', oldestKept(tx))
    .executeTakeFirst();
  return Number(numDeletedRows);
}

/** Removes keys that are past their time, a few at a go. Returns an async stop. */
export function startForgettingKeys({ write, log }) {
  async function forgetOldKeys(signal) {
    let removed;
    do removed = await write(forgetSomeKeys);
    while (removed === FORGOTTEN_AT_ONCE && !signal.aborted);
  }
  return repeatEvery(HOUR_MS, forgetOldKeys, log);
}

import { DAY_MS } from '../../rules/dates.js';
import { compareText } from '../../rules/sorting.js';
import { prepared } from '../db/prepared.js';
import { insertFrom } from '../db/sets.js';

export const KEY_LIFETIME_MS = 30 * DAY_MS;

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
  // Always in one order, or two processes with the same keys would wait for each other.
  const inOrder = claims.toSorted((a, b) => compareText(a.uid, b.uid));
  const rows = JSON.stringify(inOrder.map((claim) => ({ createdAt: tx.at, ...claim })));
  const oldest = new Date(tx.now - KEY_LIFETIME_MS).toISOString();
  return new Set((await insertKeys(tx.db, { rows, oldest })).map((row) => row.uid));
}

export const readKey = (tx, claim) =>
  tx.db.selectFrom('idempotencyKeys').selectAll().where(isKey(claim)).executeTakeFirstOrThrow();

export const recordResult = (tx, claim, resultId) =>
  tx.db.updateTable('idempotencyKeys').set({ resultId }).where(isKey(claim)).execute();

export const releaseKey = (tx, claim) => tx.db.deleteFrom('idempotencyKeys').where(isKey(claim)).execute();

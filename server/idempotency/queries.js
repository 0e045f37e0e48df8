import { compareText } from '../../rules/sorting.js';
import { KEY_LIFETIME_MS } from '../base/lifetimes.js';
import { prepared } from '../db/prepared.js';
import { insertFrom, isAnyOf } from '../db/sets.js';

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
    .returning(['uid', 'key']),
);

/** Tells claims apart: two accounts may use the same key. */
export const claimId = ({ uid, key }) => `${uid} ${key}`;

/**
 * Stores each of these distinct Claims unless its key is in use, waiting for any that another transaction
 * holds. Returns the `claimId` of each that was free.
 */
export async function claimKeys(tx, claims) {
  if (claims.length === 0) return new Set();
  // Sorted, or two processes with the same keys could deadlock.
  const sorted = claims.toSorted((a, b) => compareText(a.uid, b.uid) || compareText(a.key, b.key));
  const rows = JSON.stringify(sorted.map((claim) => ({ createdAt: tx.at, ...claim })));
  const oldest = new Date(tx.now - KEY_LIFETIME_MS).toISOString();
  return new Set((await insertKeys(tx.db, { rows, oldest })).map(claimId));
}

export const readKey = (db, claim) =>
  db.selectFrom('idempotencyKeys').selectAll().where(isKey(claim)).executeTakeFirst();

/** Sets the key's `resultId`, and perhaps its `answer`. */
export const recordAnswer = (tx, claim, columns) =>
  tx.db.updateTable('idempotencyKeys').set(columns).where(isKey(claim)).execute();

export const releaseKey = (tx, claim) => tx.db.deleteFrom('idempotencyKeys').where(isKey(claim)).execute();

export const deleteKeysOf = (tx, uid) => tx.db.deleteFrom('idempotencyKeys').where('uid', '=', uid).execute();

/** An answer that shows an account's details also holds its uid. Only the `others` that it dealt with have any. */
export const deleteAnswersNaming = (tx, uid, others) =>
  tx.db
    .deleteFrom('idempotencyKeys')
    .where(isAnyOf(tx.db, 'uid', others))
    .where('answer', 'like', `%${uid}%`)
    .execute();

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
          answer: null,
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

// The key stays, so its write is still never done twice.
const forgetAnswers = (tx) => tx.db.updateTable('idempotencyKeys').set({ answer: null });

/** Forgets an account's answers of more than `length` characters, but for the latest `kept` of them. */
export function forgetLongAnswers(tx, uid, { length, kept }) {
  const isLong = (where) => where('uid', '=', uid).and(where.fn('length', ['answer']), '>', length);
  const latest = tx.db.selectFrom('idempotencyKeys').select('key').where(isLong);
  return forgetAnswers(tx)
    .where(isLong)
    .where('key', 'not in', latest.orderBy('createdAt', 'desc').limit(kept))
    .execute();
}

/**
 * An answer that shows an account's details holds its uid, or else `warnings`, which name it in words.
 * Only the `others` that it dealt with have any.
 */
export const forgetAnswersNaming = (tx, uid, others) =>
  forgetAnswers(tx)
    .where(isAnyOf(tx.db, 'uid', others))
    .where((where) => where('answer', 'like', `%${uid}%`).or('answer', 'like', '%"warnings":["%'))
    .execute();

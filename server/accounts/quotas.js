// Limits of the kind "5 an hour", kept in the database so that they hold across processes and restarts.
// A quota is `{ of: [...what it counts], max, windowMs, message }`.
import { rateLimited } from '../http/errors.js';
import { digestOf } from './digest.js';

const keyOf = (quota) => digestOf(...quota.of);

function usesUnder(quota, row, now) {
  const uses = JSON.parse(row?.uses ?? '[]').filter((usedAt) => usedAt > now - quota.windowMs);
  if (uses.length >= quota.max) throw rateLimited(quota.message, uses[0] + quota.windowMs - now);
  return uses;
}

/** Refuses when the quota is used up, and uses none of it. */
export async function checkQuota(db, quota, now) {
  const row = await db.selectFrom('quotas').select('uses').where('key', '=', keyOf(quota)).executeTakeFirst();
  usesUnder(quota, row, now);
}

// The upsert locks the row, new or not.
const lockRow = (tx, key, expiresAt) =>
  tx.db
    .insertInto('quotas')
    .values({ key, uses: '[]', expiresAt })
    .onConflict((clash) => clash.column('key').doUpdateSet({ expiresAt }))
    .returning('uses')
    .executeTakeFirst();

/** Uses the quota once, or refuses. */
export async function useQuota(tx, quota) {
  const key = keyOf(quota);
  const row = await lockRow(tx, key, new Date(tx.now + quota.windowMs).toISOString());
  const uses = JSON.stringify([...usesUnder(quota, row, tx.now), tx.now]);
  await tx.db.updateTable('quotas').set({ uses }).where('key', '=', key).execute();
}

/** Makes transactions about one thing run in turn, where that thing may have no row to lock yet. */
export const takeTurn = (tx, ...thing) => lockRow(tx, digestOf('turn', ...thing), tx.at);

// Limits of the kind "5 an hour", kept in the database so that they hold across processes and restarts.
// A quota is `{ of: [...what it counts], max, windowMs, message }`.
import { digestOf } from '../base/digest.js';
import { rateLimited } from '../base/refusals.js';
import { findQuota, lockQuota, saveQuota } from './queries.js';

const keyOf = (quota) => digestOf(...quota.of);

const lockUses = (tx, quota) => lockQuota(tx, keyOf(quota), new Date(tx.now + quota.windowMs).toISOString());

function usesUnder(quota, row, now) {
  const uses = JSON.parse(row?.uses ?? '[]').filter((usedAt) => usedAt > now - quota.windowMs);
  if (uses.length >= quota.max) throw rateLimited(quota.message, uses[0] + quota.windowMs - now);
  return uses;
}

/** Refuses when the quota is used up, and uses none of it. */
export async function checkQuota(db, quota, now) {
  const row = await findQuota(db, keyOf(quota));
  usesUnder(quota, row, now);
}

/** Uses the quota once, or refuses. */
export async function useQuota(tx, quota) {
  const row = await lockUses(tx, quota);
  const uses = JSON.stringify([...usesUnder(quota, row, tx.now), tx.now]);
  await saveQuota(tx, keyOf(quota), uses);
}

/** Gives back the use that was made at `usedAt`. */
export async function refundQuota(tx, quota, usedAt) {
  const uses = JSON.parse((await lockUses(tx, quota)).uses);
  if (uses.includes(usedAt)) uses.splice(uses.indexOf(usedAt), 1);
  await saveQuota(tx, keyOf(quota), JSON.stringify(uses));
}

/** Locks a name, such as ("phone", number), until the transaction ends. For things that may have no row yet. */
export const lockName = (tx, ...name) => lockQuota(tx, digestOf('lock', ...name), tx.at);

import { HOUR_MS } from '../../rules/dates.js';
import { repeatEvery } from '../base/periodic.js';
import { deleteExpired, expiriesAt, findExpired } from './pruning-queries.js';

/** Removes rows that no longer count for anything, in small writes that keep no order waiting. */
export async function pruneExpiredRows({ db, write, clock }, signal) {
  for (const expiry of expiriesAt(clock.now())) {
    while (!signal?.aborted) {
      const keys = await findExpired(db, expiry);
      if (keys.length === 0) break;
      await write((tx) => deleteExpired(tx, expiry, keys));
    }
  }
}

export function startPruning(context) {
  const pruning = (signal) => pruneExpiredRows(context, signal);
  return repeatEvery(HOUR_MS, pruning, context.log);
}

import { DAY_MS, HOUR_MS } from '../rules/dates.js';
import { SESSION_LIFETIME_MS } from './accounts/sessions.js';
import { isAnyOf } from './db/sets.js';
import { KEY_LIFETIME_MS } from './idempotency/keys.js';
import { repeatEvery } from './repeat.js';

const ROWS_AT_ONCE = 2000;
// By then a push that the relay never took is about a day long past.
const PUSH_LIFETIME_MS = 7 * DAY_MS;

const hasNoSession = (where) =>
  where.not(where.exists(where.selectFrom('sessions').select('id').whereRef('id', '=', 'devices.sessionId')));

function expiredRows(now) {
  const before = (column, agoMs) => (where) => where(column, '<', new Date(now - agoMs).toISOString());
  return [
    { table: 'sessions', key: 'id', isExpired: before('usedAt', SESSION_LIFETIME_MS) },
    { table: 'devices', key: 'token', isExpired: hasNoSession },
    { table: 'smsCodes', key: 'key', isExpired: before('expiresAt', 0) },
    { table: 'quotas', key: 'key', isExpired: before('expiresAt', 0) },
    { table: 'idempotencyKeys', key: 'createdAt', isExpired: before('createdAt', KEY_LIFETIME_MS) },
    { table: 'renames', key: 'position', isExpired: before('createdAt', DAY_MS) },
    { table: 'outbox', key: 'position', isExpired: before('createdAt', PUSH_LIFETIME_MS) },
  ];
}

/** Removes rows that no longer count for anything, in small writes that keep no order waiting. */
export async function pruneExpiredRows({ db, write, clock }, signal) {
  for (const { table, key, isExpired } of expiredRows(clock.now())) {
    while (!signal?.aborted) {
      const rows = await db.selectFrom(table).select(key).where(isExpired).limit(ROWS_AT_ONCE).execute();
      if (rows.length === 0) break;
      const keys = rows.map((row) => row[key]);
      await write((tx) =>
        tx.db
          .deleteFrom(table)
          .where(isAnyOf(tx.db, key, keys))
          .where(isExpired)
          .execute(),
      );
    }
  }
}

export function startPruning(context) {
  const pruning = (signal) => pruneExpiredRows(context, signal);
  return repeatEvery(HOUR_MS, pruning, context.log);
}

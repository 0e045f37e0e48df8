import { DAY_MS } from '../../rules/dates.js';
import {
  HOLIDAY_LIFETIME_MS,
  KEY_LIFETIME_MS,
  PUSH_LIFETIME_MS,
  REMINDER_LIFETIME_MS,
  SESSION_LIFETIME_MS,
} from '../base/lifetimes.js';
import { isAnyOf } from '../db/sets.js';

const ROWS_AT_ONCE = 2000;

const hasNoSession = (where) =>
  where.not(where.exists(where.selectFrom('sessions').select('id').whereRef('id', '=', 'devices.sessionId')));

/** For each table that is pruned, the column that finds its rows and the condition that they have expired. */
export function expiriesAt(now) {
  const before = (column, agoMs) => (where) => where(column, '<', new Date(now - agoMs).toISOString());
  return [
    { table: 'sessions', key: 'id', isExpired: before('usedAt', SESSION_LIFETIME_MS) },
    { table: 'devices', key: 'token', isExpired: hasNoSession },
    { table: 'smsCodes', key: 'key', isExpired: before('expiresAt', 0) },
    { table: 'quotas', key: 'key', isExpired: before('expiresAt', 0) },
    { table: 'idempotencyKeys', key: 'createdAt', isExpired: before('createdAt', KEY_LIFETIME_MS) },
    { table: 'holidays', key: 'id', isExpired: before('to', HOLIDAY_LIFETIME_MS) },
    { table: 'reminders', key: 'deliveryDate', isExpired: before('deliveryDate', REMINDER_LIFETIME_MS) },
    { table: 'renames', key: 'position', isExpired: before('createdAt', DAY_MS) },
    { table: 'notices', key: 'id', isExpired: before('expiresAt', 0) },
    { table: 'outbox', key: 'position', isExpired: before('createdAt', PUSH_LIFETIME_MS) },
  ];
}

export async function findExpired(db, { table, key, isExpired }) {
  const rows = await db.selectFrom(table).select(key).where(isExpired).limit(ROWS_AT_ONCE).execute();
  return rows.map((row) => row[key]);
}

/** A row that has been renewed since it was found stays. */
export const deleteExpired = (tx, { table, key, isExpired }, keys) =>
  tx.db
    .deleteFrom(table)
    .where(isAnyOf(tx.db, key, keys))
    .where(isExpired)
    .execute();

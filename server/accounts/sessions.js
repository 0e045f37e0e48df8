import { randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../rules/dates.js';
import { sharedLookup } from '../db/lookups.js';
import { isAnyOf } from '../db/sets.js';
import { digestOf } from './digest.js';

export const SESSION_LIFETIME_MS = 90 * DAY_MS;
// Noting every use would turn each read into a write.
const NOTE_USE_EVERY_MS = HOUR_MS;

/** Returns the new session's token. Only its hash is stored. */
export async function startSession(tx, uid, method) {
  const token = randomBytes(32).toString('base64url');
  const session = { id: digestOf(token), uid, method, createdAt: tx.at, usedAt: tx.at };
  await tx.db.insertInto('sessions').values(session).execute();
  return token;
}

/** Ends the account's sessions, or those that `narrow` keeps, with their devices and their streams. */
export async function endSessions(tx, uid, narrow = (query) => query) {
  const ended = await narrow(tx.db.deleteFrom('sessions').where('uid', '=', uid))
    .returning('id')
    .execute();
  const ids = ended.map(({ id }) => id);
  await tx.db
    .deleteFrom('devices')
    .where(isAnyOf(tx.db, 'sessionId', ids))
    .execute();
  tx.emit([uid], 'sessions-ended', {});
}

const findCaller = sharedLookup('sessionId', (db, { keys }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.uid', 'sessions.uid')
    .select(['sessions.id as sessionId', 'sessions.usedAt', 'users.uid', 'users.role'])
    .where(isAnyOf(db, 'sessions.id', keys)),
);

/** Who holds this token: `{ sessionId, uid, role }`, with no role before Role setup. Null for nobody. */
export async function callerWith({ db, write, clock }, token) {
  const caller = await findCaller(db, digestOf(token));
  if (!caller) return null;

  const idleMs = clock.now() - Date.parse(caller.usedAt);
  if (idleMs > SESSION_LIFETIME_MS) return null;
  if (idleMs > NOTE_USE_EVERY_MS) {
    await write((tx) =>
      tx.db.updateTable('sessions').set({ usedAt: tx.at }).where('id', '=', caller.sessionId).execute(),
    );
  }
  return caller;
}

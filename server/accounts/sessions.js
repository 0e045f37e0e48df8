import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../rules/dates.js';

const LIFETIME_MS = 90 * DAY_MS;
// Noting every use would turn each read into a write.
const NOTE_USE_EVERY_MS = HOUR_MS;

const sessionIdOf = (token) => createHash('sha256').update(token).digest('base64url');

/** Returns the new session's token. Only its hash is stored. */
export async function startSession(tx, uid, method) {
  const token = randomBytes(32).toString('base64url');
  const session = { id: sessionIdOf(token), uid, method, createdAt: tx.at, usedAt: tx.at };
  await tx.db.insertInto('sessions').values(session).execute();
  return token;
}

/** Who holds this token: `{ sessionId, uid, role }`, with no role before Role setup. Null for nobody. */
export async function callerWith({ db, write, clock }, token) {
  const caller = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.uid', 'sessions.uid')
    .select(['sessions.id as sessionId', 'sessions.usedAt', 'users.uid', 'users.role'])
    .where('sessions.id', '=', sessionIdOf(token))
    .executeTakeFirst();
  if (!caller) return null;

  const idleMs = clock.now() - Date.parse(caller.usedAt);
  if (idleMs > LIFETIME_MS) return null;
  if (idleMs > NOTE_USE_EVERY_MS) {
    await write((tx) =>
      tx.db.updateTable('sessions').set({ usedAt: tx.at }).where('id', '=', caller.sessionId).execute(),
    );
  }
  return caller;
}

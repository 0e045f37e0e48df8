import { randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../rules/dates.js';
import { sharedLookup } from '../db/lookups.js';
import { builtOnce } from '../db/prepared.js';
import { isAnyOf, updateFrom } from '../db/sets.js';
import { repeatEvery } from '../repeat.js';
import { digestOf } from './digest.js';

export const SESSION_LIFETIME_MS = 90 * DAY_MS;
// Saving every use would turn each read into a write, so the latest ones wait in memory.
const SAVE_USES_EVERY_MS = HOUR_MS;
const USES_PER_WRITE = 2000;

const unsavedUses = builtOnce(() => new Map());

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

async function saveUses({ db, write }, ids) {
  const unsaved = unsavedUses(db);
  const uses = ids.filter((id) => unsaved.has(id)).map((id) => [id, unsaved.get(id)]);
  const rows = JSON.stringify(uses.map(([id, now]) => ({ id, usedAt: new Date(now).toISOString() })));
  await write((tx) =>
    updateFrom(tx.db, 'sessions', 'id', ['usedAt'], rows)
      .whereRef('sessions.usedAt', '<', 'given.usedAt')
      .execute(),
  );
  for (const [id, now] of uses) if (unsaved.get(id) === now) unsaved.delete(id);
}

/** Saves when each session was last used, every hour and at the stop that it returns. */
export function startSavingUses(context) {
  async function saveAllUses() {
    // In one order, so that two processes do not deadlock.
    const ids = [...unsavedUses(context.db).keys()].sort();
    while (ids.length > 0) await saveUses(context, ids.splice(0, USES_PER_WRITE));
  }
  const stop = repeatEvery(SAVE_USES_EVERY_MS, saveAllUses, context.log);
  return () => stop().then(saveAllUses).catch(warnOfUnsavedUse(context));
}

const warnOfUnsavedUse =
  ({ log }) =>
  (error) =>
    log.warn({ err: error }, "A session's use could not be saved");

/** Who holds this token: `{ sessionId, uid, role }`, with no role before Role setup. Null for nobody. */
export async function callerWith(context, token) {
  const caller = await findCaller(context.db, digestOf(token));
  if (!caller) return null;

  const now = context.clock.now();
  const unsaved = unsavedUses(context.db);
  const saved = Date.parse(caller.usedAt);
  if (now - Math.max(saved, unsaved.get(caller.sessionId) ?? 0) > SESSION_LIFETIME_MS) return null;
  unsaved.set(caller.sessionId, now);
  // So a crash forgets an hour at most. With a full disk, reading goes on.
  if (now - saved > SAVE_USES_EVERY_MS) {
    await saveUses(context, [caller.sessionId]).catch(warnOfUnsavedUse(context));
  }
  return caller;
}

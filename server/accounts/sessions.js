import { randomBytes } from 'node:crypto';
import { HOUR_MS } from '../../rules/dates.js';
import { digestOf } from '../base/digest.js';
import { SESSION_LIFETIME_MS } from '../base/lifetimes.js';
import { repeatEvery } from '../base/periodic.js';
import { unauthorized } from '../base/refusals.js';
import { builtOnce } from '../db/prepared.js';
import { removeDevicesOf } from '../push/device-queries.js';
import { deleteSessions, findCaller, findSession, insertSession, updateLastUses } from './session-queries.js';
import { lockSelf } from './users.js';

// Saving every use would turn each read into a write, so the latest ones wait in memory.
const SAVE_USES_EVERY_MS = HOUR_MS;
const USES_PER_WRITE = 2000;

const unsavedUses = builtOnce(() => new Map());

/** Returns the new session's token. Only its hash is stored. */
export async function startSession(tx, uid, method) {
  const token = randomBytes(32).toString('base64url');
  const session = { id: digestOf(token), uid, method, createdAt: tx.at, usedAt: tx.at };
  await insertSession(tx, session);
  return token;
}

/** Ends the account's sessions, with their devices and streams. `which` narrows them as in `deleteSessions`. */
export async function endSessions(tx, uid, which = {}) {
  await removeDevicesOf(tx, await deleteSessions(tx, uid, which));
  tx.emit([uid], 'sessions-ended', {});
}

/** Locks the caller's row to change a way in. A new password that came first has ended this session. */
export async function lockSignedIn(tx, caller) {
  const user = await lockSelf(tx, caller);
  if (!(await findSession(tx.db, caller))) throw unauthorized();
  return user;
}

async function saveUses({ db, write }, ids) {
  const unsaved = unsavedUses(db);
  const uses = ids.filter((id) => unsaved.has(id)).map((id) => [id, unsaved.get(id)]);
  const rows = uses.map(([id, now]) => ({ id, usedAt: new Date(now).toISOString() }));
  await write((tx) => updateLastUses(tx, rows));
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

/** The Caller whose token this is, or null. */
export async function callerWith(context, token) {
  const caller = await findCaller(context.db, digestOf(token));
  if (!caller) return null;

  const now = context.clock.now();
  const unsaved = unsavedUses(context.db);
  const saved = Date.parse(caller.usedAt);
  if (now - Math.max(saved, unsaved.get(caller.sessionId) ?? 0) > SESSION_LIFETIME_MS) return null;
  unsaved.set(caller.sessionId, now);
  // Saved now, so that a crash loses an hour at most. A failure, as on a full disk, must not stop a read.
  if (now - saved > SAVE_USES_EVERY_MS) {
    await saveUses(context, [caller.sessionId]).catch(warnOfUnsavedUse(context));
  }
  return caller;
}

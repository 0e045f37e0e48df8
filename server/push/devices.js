import { SESSION_LIFETIME_MS } from '../accounts/sessions.js';

export const removeDevice = (tx, { sessionId }) =>
  tx.db.deleteFrom('devices').where('sessionId', '=', sessionId).execute();

/** A session has one device, and a token belongs to the last session that sent it. */
export async function registerDevice(tx, caller, { platform, token }) {
  await removeDevice(tx, caller);
  const registration = { sessionId: caller.sessionId, platform, registeredAt: tx.at };
  await tx.db
    .insertInto('devices')
    .values({ token, ...registration })
    .onConflict((clash) => clash.column('token').doUpdateSet(registration))
    .execute();
}

/** The devices that are signed in at `now`, of accounts with notifications on. Narrow it by `users.uid`. */
export const reachableDevices = (db, now) =>
  db
    .selectFrom('users')
    .innerJoin('sessions', 'sessions.uid', 'users.uid')
    .innerJoin('devices', 'devices.sessionId', 'sessions.id')
    .where('users.notificationsOn', '=', 1)
    .where('sessions.usedAt', '>=', new Date(now - SESSION_LIFETIME_MS).toISOString());

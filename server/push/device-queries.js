import { SESSION_LIFETIME_MS } from '../base/lifetimes.js';
import { prepared } from '../db/prepared.js';
import { isAnyOf } from '../db/sets.js';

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

const selectReachable = prepared((db, { uids, usedSince }) =>
  db
    .selectFrom('users')
    .innerJoin('sessions', 'sessions.uid', 'users.uid')
    .innerJoin('devices', 'devices.sessionId', 'sessions.id')
    .select(['users.uid', 'devices.platform', 'devices.token'])
    .where(isAnyOf(db, 'users.uid', uids))
    .where('users.notificationsOn', '=', 1)
    .where('sessions.usedAt', '>=', usedSince),
);

/** The `{ uid, platform, token }` of devices signed in at `now` to those of `uids` with notifications on. */
export const reachableDevices = (db, uids, now) =>
  selectReachable(db, { uids, usedSince: new Date(now - SESSION_LIFETIME_MS).toISOString() });

export const removeDevicesOf = (tx, sessionIds) =>
  tx.db
    .deleteFrom('devices')
    .where(isAnyOf(tx.db, 'sessionId', sessionIds))
    .execute();

/** The `{ uid }` of those accounts that have notifications on, with or without a device. */
export const accountsWithNotificationsOn = (db, uids) =>
  db
    .selectFrom('users')
    .select('uid')
    .where(isAnyOf(db, 'uid', uids))
    .where('notificationsOn', '=', 1)
    .execute();

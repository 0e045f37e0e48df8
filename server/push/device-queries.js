import { SESSION_LIFETIME_MS } from '../base/lifetimes.js';
import { prepared } from '../db/prepared.js';
import { isAnyOf } from '../db/sets.js';

export const removeDevice = (tx, { sessionId }) =>
  tx.db.deleteFrom('devices').where('sessionId', '=', sessionId).execute();

/** A session has one device, and a token belongs to the last session that sent it. */
export async function registerDevice(tx, caller, { platform, token, reminderLead = null }) {
  await removeDevice(tx, caller);
  const registration = {
    sessionId: caller.sessionId,
    platform,
    registeredAt: tx.at,
    reminderLead,
    remindedThrough: tx.at,
  };
  await tx.db
    .insertInto('devices')
    .values({ token, ...registration })
    .onConflict((clash) => clash.column('token').doUpdateSet(registration))
    .execute();
}

const selectListeners = prepared((db, { uids, usedSince }) =>
  db
    .selectFrom('users')
    .leftJoin('sessions', (join) =>
      join.onRef('sessions.uid', '=', 'users.uid').on('sessions.usedAt', '>=', usedSince),
    )
    .leftJoin('devices', 'devices.sessionId', 'sessions.id')
    .select(['users.uid', 'devices.sessionId', 'devices.platform', 'devices.token'])
    .where(isAnyOf(db, 'users.uid', uids))
    .where('users.notificationsOn', '=', 1),
);

/**
 * Those of `uids` with notifications on, as `{ uid, sessionId, platform, token }` for each device signed in at `now`.
 * An account without a device has a row too, whose token is null.
 */
export const listenersOf = (db, uids, now) =>
  selectListeners(db, { uids, usedSince: new Date(now - SESSION_LIFETIME_MS).toISOString() });

export const reachableDevices = async (db, uids, now) =>
  (await listenersOf(db, uids, now)).filter(({ token }) => token !== null);

export const removeToken = (tx, token) => tx.db.deleteFrom('devices').where('token', '=', token).execute();

export const removeDevicesOf = (tx, sessionIds) =>
  tx.db
    .deleteFrom('devices')
    .where(isAnyOf(tx.db, 'sessionId', sessionIds))
    .execute();

/** Moves `remindedThrough` on to `instant`, and says whether it still stood where `device` has it. */
export async function markReminded(tx, { sessionId, remindedThrough }, instant) {
  const { numUpdatedRows } = await tx.db
    .updateTable('devices')
    .set({ remindedThrough: instant })
    .where('sessionId', '=', sessionId)
    .where('remindedThrough', '=', remindedThrough)
    .executeTakeFirst();
  return Number(numUpdatedRows) > 0;
}

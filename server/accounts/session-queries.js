import { sharedLookup } from '../db/lookups.js';
import { isAnyOf, updateFrom } from '../db/sets.js';

export const insertSession = (tx, session) => tx.db.insertInto('sessions').values(session).execute();

export const findSession = (db, { sessionId }) =>
  db.selectFrom('sessions').selectAll().where('id', '=', sessionId).executeTakeFirst();

export const findCaller = sharedLookup('sessionId', (db, { keys }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.uid', 'sessions.uid')
    .select(['sessions.id as sessionId', 'sessions.usedAt', 'users.uid', 'users.role'])
    .where(isAnyOf(db, 'sessions.id', keys)),
);

/** Deletes the account's sessions, narrowed to one `id`, one `method` or all `except` one. Returns their ids. */
export async function deleteSessions(tx, uid, { id, method, except }) {
  let query = tx.db.deleteFrom('sessions').where((where) => where.and({ uid, id, method }));
  if (except) query = query.where('id', '!=', except);
  return (await query.returning('id').execute()).map((session) => session.id);
}

/** Stores each `{ id, usedAt }`, unless another process has stored a later use. */
export const updateLastUses = (tx, uses) =>
  updateFrom(tx.db, 'sessions', 'id', ['usedAt'], JSON.stringify(uses))
    .whereRef('sessions.usedAt', '<', 'given.usedAt')
    .execute();

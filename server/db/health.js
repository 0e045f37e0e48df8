/** Rejects unless the database answers a real query. */
export const checkDatabase = (db) => db.selectFrom('users').select('uid').limit(1).execute();

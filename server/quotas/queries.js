export const findQuota = (db, key) =>
  db.selectFrom('quotas').select('uses').where('key', '=', key).executeTakeFirst();

// The upsert locks the row, new or not.
export const lockQuota = (tx, key, expiresAt) =>
  tx.db
    .insertInto('quotas')
    .values({ key, uses: '[]', expiresAt })
    .onConflict((clash) => clash.column('key').doUpdateSet({ expiresAt }))
    .returning('uses')
    .executeTakeFirst();

export const saveQuota = (tx, key, uses) =>
  tx.db.updateTable('quotas').set({ uses }).where('key', '=', key).execute();

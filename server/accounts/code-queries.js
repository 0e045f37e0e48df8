export const saveCode = (tx, key, code) =>
  tx.db
    .insertInto('smsCodes')
    .values({ key, ...code })
    .onConflict((clash) => clash.column('key').doUpdateSet(code))
    .execute();

export const lockCode = (tx, key) =>
  tx.locking(tx.db.selectFrom('smsCodes').selectAll().where('key', '=', key)).executeTakeFirst();

export const saveWrongTries = (tx, key, wrongTries) =>
  tx.db.updateTable('smsCodes').set({ wrongTries }).where('key', '=', key).execute();

export const deleteCode = (tx, key) => tx.db.deleteFrom('smsCodes').where('key', '=', key).execute();

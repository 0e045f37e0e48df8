export const findKeys = (db) =>
  db.selectFrom('pushKeys').select(['publicKey', 'privateKey']).executeTakeFirst();

/** Of servers that start together, the first one's keys stay. Returns those. */
export async function keepKeys(tx, keys) {
  await tx.db
    .insertInto('pushKeys')
    .values({ id: 1, ...keys })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return findKeys(tx.db);
}

export async function up(db, { text }) {
  await db.schema
    .createTable('connections')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('retailerUid', text, (column) => column.notNull())
    .addColumn('distributorUid', text, (column) => column.notNull())
    .addColumn('status', text, (column) => column.notNull())
    .addColumn('requestedAt', text, (column) => column.notNull())
    .addColumn('decidedAt', text)
    .addUniqueConstraint('oneConnectionPerPair', ['retailerUid', 'distributorUid'])
    .execute();
  await db.schema
    .createIndex('connectionsByDistributor')
    .on('connections')
    .columns(['distributorUid', 'status', 'requestedAt', 'id'])
    .execute();
}

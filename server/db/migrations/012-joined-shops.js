const required = (column) => column.notNull();

export async function up(db, { text }) {
  // Which account each listed shop became, for writes that were made before the join and arrive after it.
  await db.schema
    .createTable('joinedShops')
    .addColumn('distributorUid', text, required)
    .addColumn('listedUid', text, required)
    .addColumn('listedConnectionId', text, required)
    .addColumn('retailerUid', text, required)
    .addPrimaryKeyConstraint('oneJoinPerListedShop', ['distributorUid', 'listedUid'])
    .execute();
}

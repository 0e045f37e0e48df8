const required = (column) => column.notNull();

export async function up(db, { text }) {
  await db.schema.alterTable('connections').addColumn('round', text).execute();
  await db.schema.alterTable('connections').addColumn('stop', 'integer').execute();

  await db.schema
    .createTable('reminders')
    .addColumn('distributorUid', text, required)
    .addColumn('deliveryDate', text, required)
    .addColumn('retailerUid', text, required)
    .addColumn('createdAt', text, required)
    .addPrimaryKeyConstraint('oneReminderPerDate', ['distributorUid', 'deliveryDate', 'retailerUid'])
    .execute();
}

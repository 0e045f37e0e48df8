const required = (column) => column.notNull();

export async function up(db, { text, serial }) {
  await db.schema
    .createTable('standingOrders')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('retailerUid', text, required)
    .addColumn('distributorUid', text, required)
    .addColumn('weekdays', text, required)
    .addColumn('slot', text, required)
    .addColumn('lines', text, required)
    .addColumn('paused', 'integer', required)
    .addColumn('resumeOn', text)
    .addColumn('skipDates', text, required)
    .addColumn('overrides', text, required)
    .addColumn('startsOn', text, required)
    .addColumn('decidedThrough', text, required)
    .addColumn('outcomes', text, required)
    .addColumn('lastGeneratedDate', text)
    // When the job must next look at this row. Null while it is paused without an end.
    .addColumn('dueAt', text)
    .addColumn('createdAt', text, required)
    .execute();
  const index = (name, columns) =>
    db.schema.createIndex(name).on('standingOrders').columns(columns).execute();
  await index('standingOrdersByRetailer', ['retailerUid', 'distributorUid']);
  await index('standingOrdersByDistributor', ['distributorUid', 'id']);
  await index('standingOrdersByDueTime', ['dueAt', 'distributorUid', 'id']);

  // Orders that the job has made and not yet summed up in a push, so a killed run loses no summary.
  await db.schema
    .createTable('unannouncedOrders')
    .addColumn('position', serial)
    .addColumn('distributorUid', text, required)
    .addColumn('deliveryDate', text, required)
    .addColumn('count', 'integer', required)
    .execute();
}

const required = (column) => column.notNull();

export async function up(db, { text, serial }) {
  await db.schema
    .createTable('outbox')
    .addColumn('position', serial)
    .addColumn('id', text, required)
    .addColumn('uid', text, required)
    .addColumn('fromUid', text)
    .addColumn('message', text, required)
    .addColumn('createdAt', text, required)
    .execute();

  await db.schema
    .createTable('notices')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('uid', text, required)
    .addColumn('fromUid', text)
    .addColumn('message', text, required)
    .addColumn('createdAt', text, required)
    .execute();
  await db.schema.createIndex('noticesByUser').on('notices').columns(['uid', 'id']).execute();
  await db.schema.createIndex('noticesBySender').on('notices').column('fromUid').execute();
}

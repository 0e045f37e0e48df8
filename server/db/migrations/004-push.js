import { sql } from 'kysely';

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
    // 1 once a push waits in its account's queue for the relay.
    .addColumn('queued', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  const index = (name, columns, condition) =>
    db.schema.createIndex(name).on('outbox').columns(columns).where(condition).execute();
  await index('newPushes', ['position'], sql`queued = 0`);
  await index('queuedPushes', ['uid', 'position'], sql`queued = 1`);

  await db.schema
    .createTable('pushQueues')
    .addColumn('uid', text, (column) => column.primaryKey())
    .addColumn('dueAt', text, required)
    .addColumn('failures', 'integer', required)
    .execute();
  await db.schema.createIndex('pushQueuesByDueTime').on('pushQueues').column('dueAt').execute();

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

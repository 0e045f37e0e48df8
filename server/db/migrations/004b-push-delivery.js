import { sql } from 'kysely';

export async function up(db, { text }) {
  // 1 once a push waits in its account's queue for the relay.
  await db.schema
    .alterTable('outbox')
    .addColumn('queued', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  const index = (name, columns, condition) =>
    db.schema.createIndex(name).on('outbox').columns(columns).where(condition).execute();
  await index('newPushes', ['position'], sql`queued = 0`);
  await index('queuedPushes', ['uid', 'position'], sql`queued = 1`);

  await db.schema
    .createTable('pushQueues')
    .addColumn('uid', text, (column) => column.primaryKey())
    .addColumn('dueAt', text, (column) => column.notNull())
    .addColumn('failures', 'integer', (column) => column.notNull())
    .execute();
  await db.schema.createIndex('pushQueuesByDueTime').on('pushQueues').column('dueAt').execute();
}

import { sql } from 'kysely';

const required = (column) => column.notNull();

export async function up(db, { text }) {
  await db.schema
    .createTable('pushKeys')
    .addColumn('id', 'integer', (column) => column.primaryKey())
    .addColumn('publicKey', text, required)
    .addColumn('privateKey', text, required)
    .execute();

  // A queue was an account's. Now each browser has one too.
  await db.schema.alterTable('pushQueues').renameColumn('uid', 'recipient').execute();
  await db.schema.alterTable('outbox').addColumn('recipient', text).execute();
  await sql`update "outbox" set "recipient" = "uid" where queued = 1`.execute(db);
  await db.schema.dropIndex('queuedPushes').execute();
  await db.schema
    .createIndex('queuedPushes')
    .on('outbox')
    .columns(['recipient', 'position'])
    .where(sql`queued = 1`)
    .execute();

  await db.schema.alterTable('devices').addColumn('reminderLead', 'integer').execute();
  await db.schema.alterTable('devices').addColumn('remindedThrough', text).execute();
}

// What a write answered, as JSON, so that a repeat under its key gets the same.
export async function up(db, { text }) {
  await db.schema.alterTable('idempotencyKeys').addColumn('answer', text).execute();
}

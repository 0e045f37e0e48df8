export async function up(db, { text }) {
  await db.schema.alterTable('orders').addColumn('orderedLines', text).execute();
  await db.schema
    .alterTable('orders')
    .addColumn('changes', text, (column) => column.notNull().defaultTo('[]'))
    .execute();
}

const required = (column) => column.notNull();

export async function up(db, { text, serial }) {
  // The names by which users and items were sorted until lately, for lists that are being paged.
  await db.schema
    .createTable('renames')
    .addColumn('position', serial)
    .addColumn('id', text, required)
    .addColumn('uid', text, required)
    .addColumn('sortName', text, required)
    .addColumn('createdAt', text, required)
    .execute();
  await db.schema.createIndex('renamesByRow').on('renames').columns(['id', 'position']).execute();
}

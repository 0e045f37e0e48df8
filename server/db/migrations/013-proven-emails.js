import { sql } from 'kysely';

export async function up(db, { text }) {
  const users = db.schema.alterTable('users');
  await users.addColumn('emailVerified', 'integer', (column) => column.notNull().defaultTo(0)).execute();
  await db.updateTable('users').set({ emailVerified: 1 }).where('googleSub', 'is not', null).execute();

  for (const column of ['formerEmail', 'formerPhone', 'formerPasswordHash']) {
    await users.addColumn(column, text).execute();
  }
  for (const column of ['formerEmail', 'formerPhone']) {
    const index = db.schema.createIndex(`users_${column}`).on('users').column(column);
    await index.where(sql.ref(column), 'is not', null).execute();
  }
}

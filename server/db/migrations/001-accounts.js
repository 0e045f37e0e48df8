export async function up(db, { text }) {
  await db.schema
    .createTable('users')
    .addColumn('uid', text, (column) => column.primaryKey())
    .addColumn('email', text, (column) => column.unique())
    .addColumn('passwordHash', text)
    .addColumn('googleSub', text, (column) => column.unique())
    .addColumn('signInPhone', text, (column) => column.unique())
    .addColumn('role', text)
    .addColumn('businessName', text)
    .addColumn('phone', text)
    .addColumn('area', text)
    // A distributor's contact phone, while no other distributor holds it as a search key.
    .addColumn('searchPhone', text, (column) => column.unique())
    .addColumn('sortName', text, (column) => column.notNull().defaultTo(''))
    .addColumn('searchText', text, (column) => column.notNull().defaultTo(''))
    .addColumn('timeZone', text)
    .addColumn('currency', text)
    .addColumn('hours', text)
    .addColumn('closedDates', text, (column) => column.notNull().defaultTo('[]'))
    .addColumn('notificationsOn', 'integer', (column) => column.notNull().defaultTo(1))
    .addColumn('createdAt', text, (column) => column.notNull())
    .addColumn('deletedAt', text)
    .execute();
  await db.schema.createIndex('usersByPhone').on('users').column('phone').execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('uid', text, (column) => column.notNull())
    .addColumn('method', text, (column) => column.notNull())
    .addColumn('createdAt', text, (column) => column.notNull())
    .addColumn('usedAt', text, (column) => column.notNull())
    .execute();
  await db.schema.createIndex('sessionsByUser').on('sessions').column('uid').execute();

  await db.schema
    .createTable('devices')
    .addColumn('token', text, (column) => column.primaryKey())
    .addColumn('sessionId', text, (column) => column.notNull())
    .addColumn('platform', text, (column) => column.notNull())
    .addColumn('registeredAt', text, (column) => column.notNull())
    .execute();
  await db.schema.createIndex('devicesBySession').on('devices').column('sessionId').execute();

  await db.schema
    .createTable('smsCodes')
    .addColumn('key', text, (column) => column.primaryKey())
    .addColumn('codeHash', text, (column) => column.notNull())
    .addColumn('wrongTries', 'integer', (column) => column.notNull())
    .addColumn('expiresAt', text, (column) => column.notNull())
    .execute();

  await db.schema
    .createTable('quotas')
    .addColumn('key', text, (column) => column.primaryKey())
    .addColumn('uses', text, (column) => column.notNull())
    .addColumn('expiresAt', text, (column) => column.notNull())
    .execute();
}

import { sql } from 'kysely';

const required = (column) => column.notNull();

export async function up(db, { text, serial }) {
  await db.schema
    .createTable('items')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('distributorUid', text, required)
    .addColumn('name', text, required)
    .addColumn('sortName', text, required)
    .addColumn('unit', text, required)
    .addColumn('price', 'integer', required)
    .addColumn('description', text)
    .addColumn('active', 'integer', required)
    .addColumn('everOrdered', 'integer', required)
    .addColumn('updatedAt', text, required)
    .execute();
  await db.schema
    .createIndex('itemsByDistributor')
    .on('items')
    .columns(['distributorUid', 'sortName', 'id'])
    .execute();

  await db.schema
    .createTable('orders')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('retailerUid', text, required)
    .addColumn('distributorUid', text, required)
    .addColumn('deliveryDate', text, required)
    .addColumn('slot', text, required)
    .addColumn('lines', text, required)
    .addColumn('total', 'bigint', required)
    .addColumn('currency', text, required)
    .addColumn('note', text)
    .addColumn('status', text, required)
    .addColumn('rejectReason', text)
    .addColumn('cancelReason', text)
    .addColumn('standingOrderId', text)
    .addColumn('version', 'integer', required)
    .addColumn('history', text, required)
    .addColumn('createdAt', text, required)
    .addColumn('updatedAt', text, required)
    .execute();
  await db.schema
    .createIndex('oneOpenOrderPerSlot')
    .unique()
    .on('orders')
    .columns(['distributorUid', 'deliveryDate', 'slot', 'retailerUid'])
    .where(sql`status in ('pending', 'confirmed')`)
    .execute();
  for (const party of ['distributorUid', 'retailerUid']) {
    await db.schema
      .createIndex(`orders_${party}`)
      .on('orders')
      .columns([party, 'deliveryDate', 'id'])
      .execute();
  }

  await db.schema
    .createTable('idempotencyKeys')
    .addColumn('uid', text, required)
    .addColumn('key', text, required)
    .addColumn('fingerprint', text)
    .addColumn('resultId', text)
    .addColumn('createdAt', text, required)
    .addPrimaryKeyConstraint('oneUsePerKey', ['uid', 'key'])
    .execute();
  await db.schema.createIndex('keysByAge').on('idempotencyKeys').column('createdAt').execute();

  // How a command's events reach the server beside it on SQLite.
  await db.schema
    .createTable('relayedEvents')
    .addColumn('position', serial)
    .addColumn('events', text, required)
    .addColumn('createdAt', text, required)
    .execute();
  await db.schema.createIndex('relayedEventsByAge').on('relayedEvents').column('createdAt').execute();
}

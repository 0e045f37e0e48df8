import { sql } from 'kysely';

const required = (column) => column.notNull();

export async function up(db, { text }) {
  await db.schema
    .createTable('items')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('distributorUid', text, required)
    .addColumn('name', text, required)
    .addColumn('unit', text, required)
    .addColumn('price', 'integer', required)
    .addColumn('description', text)
    .addColumn('active', 'integer', required)
    .addColumn('everOrdered', 'integer', required)
    .addColumn('updatedAt', text, required)
    .execute();
  await db.schema.createIndex('itemsByDistributor').on('items').column('distributorUid').execute();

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
    .addColumn('reason', text)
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
}

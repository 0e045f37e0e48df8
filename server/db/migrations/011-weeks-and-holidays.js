import { sql } from 'kysely';

const required = (column) => column.notNull();

// Until now, undoing a skip or resuming placed any cancelled order afresh. Those that wait for that still can be.
const RELEASE_WAITING_ORDERS = sql`
  update "orders" set "endCause" = 'schedule'
  where "status" = 'cancelled' and "history" not like '%"confirmed"%' and exists (
    select 1 from "standingOrders" as "own"
    where "own"."id" = "orders"."standingOrderId"
      and ("own"."paused" = 1 or "own"."skipDates" like '%' || "orders"."deliveryDate" || '%')
  )`;

export async function up(db, { text }) {
  await db.schema
    .alterTable('standingOrders')
    .addColumn('weekdayLines', text, (column) => column.notNull().defaultTo('[]'))
    .execute();

  await db.schema.alterTable('orders').addColumn('endCause', text).execute();
  await RELEASE_WAITING_ORDERS.execute(db);

  await db.schema
    .createTable('holidays')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('retailerUid', text, required)
    .addColumn('from', text, required)
    .addColumn('to', text, required)
    .execute();
  await db.schema.createIndex('holidaysByRetailer').on('holidays').column('retailerUid').execute();
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { jsonText } from '../../db/json-text.js';
import { ORDER_FIELDS, STORED_FIELDS } from '../../orders/fields.js';
import { ok } from '../support/client.js';
import { onBothDatabases } from '../support/server.js';
import { trade } from './support.js';

onBothDatabases("an order's shape", (server) => {
  test('is the same in its table, its reply, a read and a list', async () => {
    const { shop, place, orders } = await trade(server.url);
    const placed = await place({ note: 'By the "back" door \\ दूध' });
    assert.deepEqual(Object.keys(placed).sort(), Object.keys(ORDER_FIELDS).sort());
    assert.deepEqual(await ok(shop.get(`/orders/${placed.id}`)), placed);
    assert.deepEqual(await orders(), [placed]);

    const row = await server.context.db.selectFrom('orders').selectAll().executeTakeFirstOrThrow();
    assert.deepEqual(Object.keys(row).sort(), Object.keys(STORED_FIELDS).sort());
  });

  test('writes a null in any column as null', async () => {
    const { db } = server.context;
    const mapFields = (valueOf) =>
      Object.fromEntries(Object.entries(ORDER_FIELDS).map(([name, field]) => [name, valueOf(field)]));
    const nulls = mapFields(({ json }) => json(sql`cast(null as text)`, db));
    const { text } = await db.selectNoFrom(jsonText(db, nulls).as('text')).executeTakeFirstOrThrow();
    assert.deepEqual(
      JSON.parse(text),
      mapFields(() => null),
    );
  });
});

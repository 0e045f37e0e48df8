import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '../../db/ids.js';
import { createOrderDesk } from '../../orders/place.js';
import { onBothDatabases } from '../support/server.js';
import { trade } from './support.js';

onBothDatabases('orders that arrive together', (server) => {
  test("are placed though another dairy's damaged row fails one of them", async () => {
    const pairs = [await trade(server.url), await trade(server.url), await trade(server.url)];
    await server.context.write((tx) =>
      tx.db.updateTable('users').set({ hours: '{' }).where('uid', '=', pairs[1].dairy.uid).execute(),
    );
    const place = createOrderDesk(server.context);
    const outcomes = await Promise.allSettled(
      pairs.map(({ shop, wish }) => place({ ...wish(), id: newId(), retailerUid: shop.uid })),
    );
    assert.deepEqual(
      outcomes.map(({ status }) => status),
      ['fulfilled', 'rejected', 'fulfilled'],
    );
    const stored = await Promise.all(pairs.map(async ({ orders }) => (await orders()).length));
    assert.deepEqual(stored, [1, 0, 1]);
  });
});

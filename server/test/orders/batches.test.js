import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { newId } from '../../db/ids.js';
import { createOrderBatcher } from '../../orders/place.js';
import { onBothDatabases } from '../support/server.js';
import { together, trade } from './support.js';

onBothDatabases('orders that arrive together', (server) => {
  test("are placed though another dairy's damaged row fails one of them", async () => {
    const pairs = [await trade(server.url), await trade(server.url), await trade(server.url)];
    await server.context.write((tx) =>
      tx.db.updateTable('users').set({ hours: '{' }).where('uid', '=', pairs[1].dairy.uid).execute(),
    );
    const place = createOrderBatcher(server.context);
    const outcomes = await Promise.allSettled(
      pairs.map(({ shop, wish }) =>
        place({ ...wish(), id: newId(), retailerUid: shop.uid, byUid: shop.uid }),
      ),
    );
    assert.deepEqual(
      outcomes.map(({ status }) => status),
      ['fulfilled', 'rejected', 'fulfilled'],
    );
    const stored = await Promise.all(pairs.map(async ({ orders }) => (await orders()).length));
    assert.deepEqual(stored, [1, 0, 1]);
  });

  /** An order that the pair's distributor sends for `shop`, under a key of its own. */
  function sentByDairy({ dairy, wish }, shop, key = randomUUID()) {
    const id = newId();
    const claim = { uid: dairy.uid, key, fingerprint: shop.uid, resultId: id };
    return { ...wish(), id, retailerUid: shop.uid, byUid: dairy.uid, claim };
  }

  test('from one account for many shops are each placed once, in its name', async () => {
    const pair = await trade(server.url);
    const shops = [pair.shop, ...(await together(3, () => pair.anotherShop()))];
    const keys = shops.map(() => randomUUID());
    const place = createOrderBatcher(server.context);
    const send = (count) => together(count, (n) => place(sentByDairy(pair, shops[n], keys[n])));

    const first = await send(2);
    // Two keys are replayed in the same batch as two new ones.
    const second = await send(4);
    assert.deepEqual(second.slice(0, 2), first);
    assert.deepEqual(
      second.map(({ retailerUid, history }) => [retailerUid, history[0].byUid]),
      shops.map(({ uid }) => [uid, pair.dairy.uid]),
    );
    assert.equal((await pair.orders()).length, 4);
  });

  test('under one key make one order, and a refused one leaves the key to the next', async () => {
    const pair = await trade(server.url);
    const shops = [{ uid: newId() }, pair.shop, await pair.anotherShop()];
    const key = randomUUID();
    const place = createOrderBatcher(server.context);
    const outcomes = await Promise.allSettled(shops.map((shop) => place(sentByDairy(pair, shop, key))));
    assert.deepEqual(
      outcomes.map(({ value, reason }) => value?.retailerUid ?? reason.code),
      ['not_connected', pair.shop.uid, 'key_reused'],
    );
    assert.equal((await pair.orders()).length, 1);
  });
});

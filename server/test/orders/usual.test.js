import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dateAfter } from '../../../rules/dates.js';
import { requestedLines } from '../../../rules/order-lines.js';
import { usualOf } from '../../../rules/usual.js';
import { ok, refused } from '../support/client.js';
import { TOMORROW } from '../support/clock.js';
import { connect, listShop } from '../support/people.js';
import { onBothDatabases } from '../support/server.js';
import { line, together, trade } from './support.js';

const day = (n) => dateAfter(TOMORROW, n);

onBothDatabases("a distributor's usual orders", (server) => {
  test("are what the rules make of each shop's earlier orders with that distributor", async () => {
    const { dairy, shop, toned, curd, place, move, adjusted, orders } = await trade(server.url);
    const rival = await trade(server.url);
    await connect(shop, rival.dairy);
    await rival.place({ deliveryDate: day(11) }, shop);
    const placed = await together(14, (n) => place({ deliveryDate: day(n), lines: [line(toned, 30 - n)] }));
    await place({ deliveryDate: day(5), slot: 'evening', lines: [line(curd, 2)] });
    await ok(move(placed[10], 'cancelled', { by: shop }));
    await adjusted(placed[11], []);
    await adjusted(placed[12], [line(toned, 1)]);

    const all = await orders();
    for (const date of [day(1), day(6), day(13), day(400)]) {
      const usual = usualOf(all.filter((order) => order.deliveryDate < date));
      const lines = { morning: requestedLines(usual.morning), evening: requestedLines(usual.evening) };
      const { data } = await ok(dairy.get(`/usual-orders?date=${date}`));
      assert.deepEqual(data, [{ retailerUid: shop.uid, ...usual, ...lines }]);
    }
    const [usual] = (await ok(dairy.get(`/usual-orders?date=${day(13)}`))).data;
    assert.deepEqual([usual.slots, usual.morning], [['morning'], [line(toned, 18, 'L')]]);
  });

  test('come in pages, or for one shop, and only for connected shops that have ordered', async () => {
    const { dairy, shop, connection, place, postFor } = await trade(server.url);
    const listed = await together(3, (n) => listShop(dairy, { businessName: `Shop ${n}` }));
    const ordering = listed.slice(1).map(({ retailerUid }) => retailerUid);
    for (const uid of ordering) await ok(postFor(uid));
    await ok(dairy.patch(`/orders/${(await place()).id}/status`, { status: 'confirmed' }));
    await ok(dairy.patch(`/connections/${connection.id}`, { status: 'disconnected' }));

    const read = (query) => ok(dairy.get(`/usual-orders?date=${day(1)}&${query}`));
    const uidsIn = (...pages) => pages.flatMap(({ data }) => data.map((usual) => usual.retailerUid));
    const first = await read('limit=2');
    assert.deepEqual(uidsIn(first, await read(`cursor=${first.next}`)), ordering.toSorted());
    assert.deepEqual(uidsIn(await read(`retailerUid=${ordering[0]}`)), [ordering[0]]);
    assert.deepEqual(uidsIn(await read(`retailerUid=${shop.uid}`)), []);
    await refused(dairy.get('/usual-orders'), 400, 'invalid');
  });
});

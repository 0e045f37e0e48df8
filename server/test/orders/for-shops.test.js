import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_HOURS } from '../../../rules/slots.js';
import { ok, refused } from '../support/client.js';
import { listShop, signUp } from '../support/people.js';
import { pushesTo } from '../support/pushes.js';
import { onBothDatabases } from '../support/server.js';
import { freshKey, line, several, together, trade } from './support.js';

onBothDatabases('a distributor ordering for a shop', (server) => {
  test('the order says who entered it, and the shop is told and may edit or cancel it', async () => {
    const { dairy, shop, toned, postFor, edit, move } = await trade(server.url);
    const order = await ok(postFor(shop.uid, { expectedTotal: 56000 }));
    assert.deepEqual(
      [order.status, order.retailerUid, order.distributorUid, order.history[0].byUid],
      ['pending', shop.uid, dairy.uid, dairy.uid],
    );
    const [notice] = (await ok(shop.get('/notices'))).data;
    assert.deepEqual(
      [notice.body, notice.target.id],
      ['Sahyadri Dairy entered your order for Thu 7 Jan, morning: 10 L of Toned milk', order.id],
    );

    await ok(edit(order, [line(toned, 12)]));
    assert.deepEqual((await ok(shop.get('/notices'))).data, []);
    await ok(move(order, 'cancelled', { by: shop }));
    assert.deepEqual(
      (await pushesTo(server, dairy)).filter(({ target }) => target.id === order.id).map(({ body }) => body),
      [
        'Asha Stores changed their order for Thu 7 Jan, morning: 12 L of Toned milk',
        'Asha Stores cancelled their order for Thu 7 Jan, morning',
      ],
    );
  });

  test('its own closing times do not bind it, but the limits and its closed dates do', async () => {
    const { dairy, shop, post, postFor } = await trade(server.url);
    const morning = { daysBefore: 1, time: '12:00' };
    await ok(dairy.put('/me/ordering', { ...DEFAULT_HOURS, morning, closedDates: ['2027-01-09'] }));
    const { message } = await refused(postFor(shop.uid, { deliveryDate: '2027-01-09' }), 422, 'slot_closed');
    assert.equal(message, 'You are closed on Sat 9 Jan');
    await refused(postFor(shop.uid, { deliveryDate: '2027-01-21' }), 422, 'date_out_of_range');

    server.clock.set('2027-01-07T05:59:59+05:30');
    await refused(post(), 422, 'slot_closed');
    await ok(postFor(shop.uid));
    server.clock.advance(1000);
    await refused(postFor(shop.uid), 422, 'slot_closed');
  });

  test("it reaches neither a stranger, nor an order in the slot, nor an account's standing orders", async () => {
    const { dairy, shop, connection, wish, place, postFor, orders } = await trade(server.url);
    const stranger = await signUp(server.url, 'retailer');
    for (const uid of [stranger.uid, dairy.uid, 'nobody']) await refused(postFor(uid), 403, 'not_connected');
    await refused(postFor(undefined), 400, 'invalid');
    await refused(dairy.post('/orders', wish()), 403, 'forbidden');
    await refused(postFor(shop.uid, { repeat: { weekdays: [1] } }), 403, 'forbidden');

    const order = await place({ repeat: { weekdays: [4] }, retailerUid: stranger.uid });
    const taken = await refused(postFor(shop.uid, { replacesRepetition: true }), 409, 'order_exists');
    assert.deepEqual(
      [taken.orderId, taken.message, await orders()],
      [order.id, 'This shop already has an order for this day and time', [order]],
    );
    await ok(dairy.patch(`/connections/${connection.id}`, { status: 'disconnected' }));
    await refused(postFor(shop.uid), 403, 'not_connected');
  });

  test("it may start a listed shop's standing order", async () => {
    const { dairy, postFor } = await trade(server.url);
    const { retailerUid } = await listShop(dairy);
    const order = await ok(postFor(retailerUid, { repeat: { weekdays: [1] } }));
    const standingOrder = await ok(dairy.get(`/standing-orders/${order.standingOrderId}`));
    assert.equal(standingOrder.retailerUid, retailerUid);
  });

  test('sending and replaying orders for 50 shops, each three times at once, makes 50', async () => {
    const { dairy, postFor, orders } = await trade(server.url);
    const shops = await several(50, (n) => listShop(dairy, { businessName: `Shop ${n}` }));
    const keys = shops.map(freshKey);
    const sendThrice = (n) => together(3, () => ok(postFor(shops[n].retailerUid, {}, keys[n])));

    for (const [n, answers] of (await several(50, sendThrice)).entries()) {
      for (const { id, retailerUid } of answers)
        assert.deepEqual([id, retailerUid], [answers[0].id, shops[n].retailerUid]);
    }
    assert.equal((await orders()).length, 50);
    await refused(postFor(shops[1].retailerUid, {}, keys[0]), 422, 'key_reused');
  });
});

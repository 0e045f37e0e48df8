import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../server/test/support/client.js';
import { TODAY, TOMORROW } from '../server/test/support/clock.js';
import { connect, signUp, tradingPair } from '../server/test/support/people.js';
import { orderElsewhere } from './support/order-form.js';
import { assertFitsWidth } from './support/overflow.js';
import { inBrowser } from './support/suite.js';

const BEFORE_TODAYS_CUT_OFF = '2027-01-05T23:30:00.000Z';

inBrowser("A shop's Orders", (server) => {
  test('shows what will really come, offers what was wanted, and says when a cut-off was missed', async () => {
    server.clock.set(BEFORE_TODAYS_CUT_OFF);
    const pair = await tradingPair(server.url);
    const { shop, dairy, toned, fullCream, curd } = pair;
    const agency = await signUp(server.url, 'distributor', { businessName: 'Kulkarni Milk Agency' });
    await connect(shop, agency);
    const lassi = await ok(agency.post('/items', { name: 'Lassi', unit: 'ml-pack', price: 1000 }));
    await orderElsewhere({ shop, dairy: agency }, TODAY, [[lassi, 5]]);
    const linesWith = (cream) =>
      [
        [toned, 26],
        [fullCream, cream],
        [curd, 22],
      ].map(([item, quantity]) => ({ itemId: item.id, quantity }));
    const { id, version } = await ok(
      dairy.post('/orders', {
        retailerUid: shop.uid,
        deliveryDate: TODAY,
        slot: 'morning',
        lines: linesWith(15),
      }),
    );
    await ok(shop.delete('/notices'));

    const phone = await server.openPhone(shop);
    await phone.waitForText('Entered by Sahyadri Dairy');
    await ok(
      dairy.post('/orders/adjust', { reason: 'short', orders: [{ id, version, lines: linesWith(10) }] }),
    );
    await phone.waitForText('15 ordered · short');
    await phone.waitForText('Morning · ₹2,906.00');
    await phone.control('button', 'Order Thu · ₹3,246.00').waitFor();

    await phone.control('button', 'Order Thu · ₹50.00').waitFor();
    const hours = await ok(agency.get('/me/ordering'));
    server.clock.set('2027-01-06T16:31:00.000Z');
    await ok(agency.put('/me/ordering', { ...hours, morning: { daysBefore: 1, time: '22:00' } }));
    await phone.waitForText('Closed at 22:00. No milk is ordered.');
    await phone.control('button', 'Call Kulkarni Milk Agency').waitFor();
    await phone.assertAccessible();

    await phone.tap('Order Thu · ₹3,246.00');
    await phone.waitForText('Ordered for Thu');
    const [order] = (await ok(dairy.get(`/orders?date=${TOMORROW}`))).data;
    assert.equal(order.total, 324600);
    await assertFitsWidth(phone.page, 320);
  });
});

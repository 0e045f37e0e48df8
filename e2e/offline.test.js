import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runStandingOrders } from '../server/standing-orders/job.js';
import { ok } from '../server/test/support/client.js';
import { TODAY, TOMORROW } from '../server/test/support/clock.js';
import { tradingPair } from '../server/test/support/people.js';
import { eventually } from '../server/test/support/pushes.js';
import { EVERY_DAY, enterQuantities, orderElsewhere, ordersOn, placeOrder } from './support/order-form.js';
import { waitUntilReadyForOffline } from './support/storage.js';
import { inBrowser } from './support/suite.js';

inBrowser('Ordering offline', (server) => {
  /** A phone that has shown the Orders tab and nothing else, and then lost its signal. */
  async function phoneWithoutSignal(shop, options) {
    const phone = await server.openPhone(shop, options);
    await waitUntilReadyForOffline(phone);
    if (options?.serviceWorkers) await phone.page.evaluate(() => navigator.serviceWorker.ready);
    await phone.goOffline();
    await phone.waitForText('Offline');
    return phone;
  }

  test('an order placed on a cold start with no network waits, survives a restart, and arrives', async () => {
    const { shop, dairy } = await tradingPair(server.url);
    const phone = await phoneWithoutSignal(shop, { serviceWorkers: 'allow' });
    await phone.page.reload();
    await placeOrder(phone, { 'Toned milk': 10 });
    await phone.waitForText('Waiting to sync');
    await phone.page.reload();
    await phone.waitForText('Waiting to sync');
    await phone.assertAccessible();
    assert.deepEqual(await ordersOn(dairy, TOMORROW), []);

    await phone.goOnline();
    await phone.waitForText('Pending');
    await phone.waitForNoText('Waiting to sync');
    assert.deepEqual(await ordersOn(dairy, TOMORROW), ['morning pending: 10 Toned milk']);
  });

  test('a one-tap order is undone without a signal, and a second order edits the one that waits', async () => {
    const pair = await tradingPair(server.url);
    await orderElsewhere(pair, TODAY, [[pair.toned, 10]], { slot: 'evening' });
    const phone = await phoneWithoutSignal(pair.shop);
    await phone.tap('Order Thu · ₹560.00');
    await phone.waitForText('Waiting to sync');
    await phone.tap('Undo');
    await phone.waitForNoText('Waiting to sync');

    await phone.tap('Order Thu · ₹560.00');
    await phone.waitForText('Waiting to sync');
    await placeOrder(phone, { 'Curd 400 g': 6 });
    await phone.tap('Edit existing order');
    await phone.tap('Save changes');
    await phone.waitForText('Evening · ₹770.00');
    await phone.goOnline();
    await phone.waitForNoText('Waiting to sync');
    assert.deepEqual(await ordersOn(pair.dairy, TOMORROW), ['evening pending: 10 Toned milk, 6 Curd 400 g']);
  });

  test('a second edit takes the place of the first in the queue', async () => {
    const pair = await tradingPair(server.url);
    const { id } = await orderElsewhere(pair, TOMORROW, [[pair.toned, 10]]);
    const phone = await phoneWithoutSignal(pair.shop);
    await placeOrder(phone, { 'Toned milk': 12 });
    await phone.tap('Replace it with the new one');
    await phone.tap('Edit');
    await phone.tap('More Toned milk');
    await phone.tap('Save changes');
    await phone.waitForText('Morning · ₹728.00');

    await phone.goOnline();
    await phone.waitForText('Pending');
    const { version, total } = await ok(pair.dairy.get(`/orders/${id}`));
    assert.deepEqual({ version, total }, { version: 2, total: 72800 });
  });

  test('an order that missed its cut-off is "Not sent" until it is fixed, and blocks nothing behind it', async () => {
    const { shop, dairy } = await tradingPair(server.url);
    const phone = await phoneWithoutSignal(shop);
    await placeOrder(phone, { 'Toned milk': 10 });
    await phone.waitForText('Waiting to sync');
    await phone.tap('New order');
    await phone.tap('Sat 9 Jan');
    await enterQuantities(phone, { 'Curd 400 g': 6 });
    await phone.tap('Place order');
    await phone.waitForText('Sat 9 Jan, morning · ₹210.00');

    server.clock.set('2027-01-07T01:00:00.000Z');
    await phone.goOnline();
    await phone.waitForText('Not sent');
    await phone.waitForText('Ordering has closed for Thu 7 Jan, morning');
    await phone.waitForText('Pending');
    await phone.assertAccessible();

    await phone.tap('Fix');
    await phone.tap('Use Thu evening');
    await phone.tap('Place order');
    await phone.waitForText('Evening · ₹560.00');
    await phone.waitForNoText('Not sent');
    await phone.waitForNoText('Waiting to sync');
    assert.deepEqual(await ordersOn(dairy, TOMORROW), ['evening pending: 10 Toned milk']);
  });

  test('an order with no line left says so, and can be discarded without a signal', async () => {
    const { shop, dairy, toned } = await tradingPair(server.url);
    const phone = await phoneWithoutSignal(shop);
    await placeOrder(phone, { 'Toned milk': 10 });
    await phone.waitForText('Waiting to sync');
    await ok(dairy.patch(`/items/${toned.id}`, { active: false }));
    await phone.goOnline();
    await phone.waitForText('Toned milk cannot be ordered now');
    await phone.goOffline();
    await phone.waitForText('Offline');
    await phone.tap('Discard');
    await phone.waitForText('Discard this order?');
    await phone.tap('Discard');
    await phone.waitForText('No orders for this day');
    await phone.waitForNoText('Not sent');
    assert.deepEqual(await ordersOn(dairy, TOMORROW), []);
  });

  test('a changed total shows both totals and what was dropped, with Edit and Cancel', async () => {
    const { shop, dairy, toned, curd } = await tradingPair(server.url);
    const phone = await phoneWithoutSignal(shop);
    await placeOrder(phone, { 'Toned milk': 10, 'Curd 400 g': 6 });
    await phone.waitForText('Waiting to sync');
    await ok(dairy.patch(`/items/${toned.id}`, { price: 6000 }));
    await ok(dairy.patch(`/items/${curd.id}`, { active: false }));
    await phone.goOnline();
    await phone.waitForText(/left out: 6\spacks of Curd 400 g\. Toned milk is now ₹60\.00, not ₹56\.00\./);
    await phone.waitForText('Sent without some items');
    await phone.waitForText(/You saw ₹770\.00\. The total is ₹600\.00\./);
    await phone.control('button', 'Edit').waitFor();
    assert.deepEqual(await ordersOn(dairy, TOMORROW), ['morning pending: 10 Toned milk']);

    await phone.tap('Cancel');
    await phone.tap('Cancel order');
    await phone.waitForText('Cancelled');
    await phone.waitForNoText(/You saw/);
  });

  test('a line removed from a queued order stays out, though the order was sent during the edit', async () => {
    const { shop, dairy, toned, curd } = await tradingPair(server.url);
    const phone = await phoneWithoutSignal(shop);
    await placeOrder(phone, { 'Toned milk': 10, 'Curd 400 g': 1 });
    await phone.tap('Edit');
    await phone.tap('Less Curd 400 g');
    await phone.goOnline();
    await eventually(async () => (await ordersOn(dairy, TOMORROW)).length === 1);
    await phone.tap('Save changes');
    await phone.waitForText('Pending');
    await phone.waitForNoText('Waiting to sync');
    assert.deepEqual(await ordersOn(dairy, TOMORROW), ['morning pending: 10 Toned milk']);

    await phone.goOffline();
    await phone.tap('New order');
    await phone.tap('Sat 9 Jan');
    await enterQuantities(phone, { 'Toned milk': 4 });
    await phone.tap('Place order');
    await phone.waitForText('Waiting to sync');
    await ok(dairy.patch(`/items/${toned.id}`, { name: 'Double toned' }));
    await phone.goOnline();
    await phone.waitForText(/Toned milk is now called Double toned\./);
    await phone.waitForNoText('Sent at new prices');
    await phone.tap('Dismiss');

    await phone.goOffline();
    await phone.tap('New order');
    await phone.tap('Sun 10 Jan');
    await enterQuantities(phone, { 'Curd 400 g': 2 });
    await phone.tap('Place order');
    await phone.waitForText('Waiting to sync');
    await ok(dairy.patch(`/items/${curd.id}`, { price: 4000 }));
    await phone.goOnline();
    await phone.waitForText('Sent at new prices');
  });

  test('an order whose replies are lost is discarded at once, and says why it stands after all', async () => {
    const { shop, dairy } = await tradingPair(server.url);
    const phone = await server.openPhone(shop, { serviceWorkers: 'allow' });
    await waitUntilReadyForOffline(phone);
    await phone.page.evaluate(() => navigator.serviceWorker.ready);
    const isOrdering = (url) => /^\/(orders|idempotency-keys\/.*)$/.test(url.pathname) && !url.search;
    await phone.page.route(isOrdering, (route) => route.abort());
    const sending = phone.page.waitForRequest((request) => request.method() === 'POST');
    await placeOrder(phone, { 'Toned milk': 40 });
    const request = await sending;
    await phone.waitForText('Waiting to sync');
    await phone.goOffline();
    await phone.tap('Discard');
    await phone.waitForText(/If it has already arrived, it will be cancelled/);
    await phone.tap('Discard');
    await phone.waitForText('Discarded');
    await phone.page.reload();
    await phone.waitForText('Discarded');
    await phone.assertAccessible();

    const key = { 'idempotency-key': request.headers()['idempotency-key'] };
    const { id } = await ok(shop.post('/orders', request.postDataJSON(), key));
    await ok(dairy.patch(`/orders/${id}/status`, { status: 'confirmed' }));
    await phone.page.unroute(isOrdering);
    await phone.goOnline();
    await phone.waitForText('Your order was not cancelled');
    await phone.waitForText(/already arrived and been confirmed/);
  });

  test('a queued order takes the place of a repetition that was made meanwhile', async () => {
    const { shop, dairy, toned } = await tradingPair(server.url);
    const lines = [{ itemId: toned.id, quantity: 5 }];
    await ok(
      shop.post('/standing-orders', {
        distributorUid: dairy.uid,
        weekdays: EVERY_DAY,
        slot: 'morning',
        lines,
      }),
    );
    const phone = await phoneWithoutSignal(shop);
    await phone.tap('New order');
    await phone.tap('Fri 8 Jan');
    await enterQuantities(phone, { 'Toned milk': 8 });
    await phone.tap('Place order');
    await phone.waitForText('Waiting to sync');

    server.clock.set('2027-01-06T19:00:00.000Z');
    await runStandingOrders(server.context);
    assert.deepEqual(await ordersOn(dairy, '2027-01-08'), ['morning pending: 5 Toned milk']);
    await phone.goOnline();
    await phone.waitForNoText('Waiting to sync');
    assert.deepEqual(await ordersOn(dairy, '2027-01-08'), ['morning pending: 8 Toned milk']);
  });
});

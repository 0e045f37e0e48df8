// The specification's acceptance checks, with each person on a phone of their own.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runStandingOrders } from '../server/standing-orders/job.js';
import { ok } from '../server/test/support/client.js';
import { TOMORROW } from '../server/test/support/clock.js';
import { signUp, tradingPair } from '../server/test/support/people.js';
import { pushesTo } from '../server/test/support/pushes.js';
import { fillRoleSetup, signUpByEmail } from './support/account.js';
import { enterQuantities, orderElsewhere, ordersOn, placeOrder } from './support/order-form.js';
import { waitUntilReadyForOffline } from './support/storage.js';
import { inBrowserOnBothDatabases } from './support/suite.js';

const SUNDAY = '2027-01-10T04:30:00Z';
const MONDAY = '2027-01-11';

inBrowserOnBothDatabases('Acceptance checks', (server) => {
  async function pendingOrder() {
    const trade = await tradingPair(server.url);
    return { ...trade, order: await orderElsewhere(trade, TOMORROW, [[trade.toned, 10]]) };
  }

  async function tomorrowsOrders(dairy) {
    const phone = await server.openPhone(dairy, { path: `orders?date=${TOMORROW}` });
    await phone.waitForText('No orders for this day');
    return phone;
  }

  test('1. a new distributor lands on a Dashboard of zeros, and Items is empty', async () => {
    const phone = await server.openPhone();
    await signUpByEmail(phone, 'owner@sahyadri.example');
    await fillRoleSetup(phone, { role: 'Distributor', businessName: 'Sahyadri Dairy', phone: '98200 12345' });

    for (const counter of ['Total orders', 'Pending', 'Confirmed', 'Delivered', 'Cancelled']) {
      await phone.control('button', `${counter}: 0`).waitFor();
    }
    await phone.openTab('Items');
    await phone.waitForText('Add your first product');
  });

  test('2. an added item is active, with 5600 shown as 56.00', async () => {
    const dairy = await signUp(server.url, 'distributor');
    const phone = await server.openPhone(dairy, { path: 'items' });
    await phone.tap('Add item');
    await phone.type('Name', 'Toned milk');
    await phone.page.getByLabel('Unit', { exact: true }).selectOption('L');
    await phone.type('Price', '56');
    await phone.tap('Save item');

    await phone.control('button', /^Toned milk.*₹56\.00.*Active/).waitFor();
    const [{ unit, price, active }] = (await ok(dairy.get('/items'))).data;
    assert.deepEqual({ unit, price, active }, { unit: 'L', price: 5600, active: true });
  });

  test('3. an email in upper case finds one match; the request is Pending and is pushed', async () => {
    const dairy = await signUp(server.url, 'distributor', { businessName: 'Krishna Farms' });
    const shop = await signUp(server.url, 'retailer', { businessName: 'Asha Stores' });
    const phone = await server.openPhone(shop);
    await phone.openTab('Distributors');
    await phone.type('Search by mobile number or email', dairy.email.toUpperCase());
    await phone.waitForText('Krishna Farms');
    assert.equal(await phone.control('button', 'Send request').count(), 1);
    await phone.tap('Send request');

    await phone.waitForText('Pending');
    const [push, ...others] = await pushesTo(server, dairy);
    assert.match(`${push.title} ${push.body}`, /Asha Stores/);
    assert.deepEqual(others, []);
  });

  test("4. Accept shows as Accepted, and opens the distributor's items to the retailer", async () => {
    const dairy = await signUp(server.url, 'distributor', { businessName: 'Krishna Farms' });
    const shop = await signUp(server.url, 'retailer');
    await ok(dairy.post('/items', { name: 'Toned milk', unit: 'L', price: 5600 }));
    await ok(shop.post('/connections', { distributorUid: dairy.uid }));
    const shopPhone = await server.openPhone(shop, { path: 'distributors' });
    await shopPhone.waitForText('Pending');

    const dairyPhone = await server.openPhone(dairy, { path: 'retailers' });
    await dairyPhone.tap(/^Accept/);

    await shopPhone.waitForText('Accepted');
    await shopPhone.text('Krishna Farms').first().tap();
    await shopPhone.waitForText('Toned milk');
    await shopPhone.waitForText(/₹56\.00/);
  });

  test("5. 10 Toned milk reads 560.00, and reaches the distributor's open list as pending", async () => {
    const { shop, dairy } = await tradingPair(server.url);
    const dairyPhone = await tomorrowsOrders(dairy);
    const shopPhone = await server.openPhone(shop);
    await shopPhone.tap('New order');
    await enterQuantities(shopPhone, { 'Toned milk': 10 });
    await shopPhone.waitForText('₹560.00');
    // With no list to fetch, only the live stream can bring it, which is what keeps it within 3 seconds.
    await dairyPhone.context.route(/\/orders\?.*limit=/, () => {});
    await shopPhone.tap('Place order');

    await dairyPhone.control('button', /^Asha Stores.*Pending.*₹560\.00/).waitFor();
    assert.deepEqual(await ordersOn(dairy, TOMORROW), ['morning pending: 10 Toned milk']);
  });

  test('6. a second order for the same date and slot offers to edit the first', async () => {
    const { shop } = await pendingOrder();
    const phone = await server.openPhone(shop);
    await phone.tap('New order');
    await phone.page.getByLabel(/date/i).last().fill(TOMORROW);
    await phone.tap(/^Morning/, 'radio');
    await enterQuantities(phone, { 'Toned milk': 12 });
    await phone.tap('Place order');

    await phone.control('dialog', /already/i).waitFor();
    assert.deepEqual(await ordersOn(shop, TOMORROW), ['morning pending: 10 Toned milk']);
  });

  test('7. confirming and delivering sends two pushes; the Dashboard shows Pending 0, Delivered 1', async () => {
    const { shop, dairy, order } = await pendingOrder();
    const pushesBefore = (await pushesTo(server, shop)).length;
    const shopPhone = await server.openPhone(shop);
    const phone = await server.openPhone(dairy, { path: `orders?date=${TOMORROW}` });
    await phone.tap(/^Asha Stores.*Pending/);
    await phone.tap('Confirm');
    await shopPhone.waitForText('Confirmed');
    await phone.tap(/^Asha Stores.*Confirmed/);
    await phone.tap('Mark delivered');
    await phone.tap('Mark delivered now');
    await shopPhone.waitForText('Delivered');

    const pushes = (await pushesTo(server, shop)).slice(pushesBefore);
    assert.deepEqual(
      pushes.map((push) => push.target),
      Array(2).fill({ type: 'order', id: order.id }),
    );
    await phone.openTab('Dashboard');
    await phone.field(/^Date/).fill(TOMORROW);
    await phone.control('button', 'Delivered: 1').waitFor();
    await phone.control('button', 'Pending: 0').waitFor();
  });

  test('8. History lists a delivered order with its timeline and no actions', async () => {
    const { shop, dairy, order } = await pendingOrder();
    for (const status of ['confirmed', 'delivered'])
      await ok(dairy.patch(`/orders/${order.id}/status`, { status }));
    const phone = await server.openPhone(shop);
    await phone.openTab('History');
    await phone.tap(/^Sahyadri Dairy.*Delivered/);

    await phone.control('heading', 'Timeline').waitFor();
    assert.match(await phone.outline(), /Timeline.*(Placed|Pending).*Confirmed.*Delivered/s);
    assert.equal(await phone.page.getByRole('button').count(), 1);
    await phone.control('button', /Back/).waitFor();
  });

  test('9. a standing order for Mon/Wed makes one order for Monday when the job runs twice', async () => {
    const { shop, dairy, toned } = await tradingPair(server.url);
    server.clock.set('2027-01-09T04:30:00Z');
    const lines = [{ itemId: toned.id, quantity: 10 }];
    await ok(
      shop.post('/standing-orders', { distributorUid: dairy.uid, weekdays: [1, 3], slot: 'morning', lines }),
    );
    server.clock.set(SUNDAY);
    const phone = await server.openPhone(dairy, { path: `orders?date=${MONDAY}` });
    await runStandingOrders(server.context);
    await runStandingOrders(server.context);

    await phone.control('button', /^Asha Stores.*Pending/).waitFor();
    assert.deepEqual(await ordersOn(dairy, MONDAY), ['morning pending: 10 Toned milk']);
  });

  test('10. an order placed offline waits to sync, and arrives after reconnecting', async () => {
    const { shop, dairy } = await tradingPair(server.url);
    const dairyPhone = await tomorrowsOrders(dairy);
    const phone = await server.openPhone(shop);
    await waitUntilReadyForOffline(phone);
    await phone.goOffline();
    await placeOrder(phone, { 'Toned milk': 10 });
    await phone.waitForText('Waiting to sync');
    assert.deepEqual(await ordersOn(dairy, TOMORROW), []);

    await phone.goOnline();
    await dairyPhone.control('button', /^Asha Stores.*Pending/).waitFor();
    await phone.waitForNoText('Waiting to sync');
  });

  test('11. deleting an ordered item makes it inactive, and past orders keep its name and price', async () => {
    const { shop, dairy, order } = await pendingOrder();
    const phone = await server.openPhone(dairy, { path: 'items' });
    await phone.tap(/^Toned milk/);
    await phone.tap('Delete item');
    await phone.tap('Make inactive');
    await phone.tap('Supply it as ordered');
    await phone.control('button', /^Toned milk.*Inactive/).waitFor();

    const shopPhone = await server.openPhone(shop, { path: `orders/${order.id}` });
    await shopPhone.waitForText('Toned milk');
    await shopPhone.waitForText(/10.*× ₹56\.00/);
  });
});

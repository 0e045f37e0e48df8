import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../server/test/support/client.js';
import { TOMORROW } from '../server/test/support/clock.js';
import { PASSWORD, signUp, tradingPair } from '../server/test/support/people.js';
import { eventually } from '../server/test/support/pushes.js';
import { signInByEmail } from './support/account.js';
import { orderElsewhere, ordersOn, placeOrder } from './support/order-form.js';
import { waitUntilErased, waitUntilReadyForOffline } from './support/storage.js';
import { inBrowser } from './support/suite.js';

inBrowser('Profile', (server) => {
  test('details and the notifications toggle are saved', async () => {
    const dairy = await signUp(server.url, 'distributor');
    const phone = await server.openPhone(dairy, { path: 'profile' });
    await phone.tap('Notifications', 'switch');
    await eventually(async () => (await ok(dairy.get('/me'))).notificationsOn === false);
    await phone.assertAccessible();

    await phone.tap('Business details');
    await phone.type('Business name', '  Krishna Farms ');
    await phone.assertAccessible();
    await phone.tap(/Back/);
    await phone.tap('Keep editing');
    await phone.tap('Save');
    await phone.waitForText('Krishna Farms');
    const { businessName, notificationsOn } = await ok(dairy.get('/me'));
    assert.deepEqual(
      { businessName, notificationsOn },
      { businessName: 'Krishna Farms', notificationsOn: false },
    );
  });

  test('a new password needs the current one', async () => {
    const shop = await signUp(server.url, 'retailer');
    const phone = await server.openPhone(shop, { path: 'profile/password' });
    await phone.type('Current password', 'a wrong guess');
    await phone.type('New password', 'warm milk at five');
    await phone.tap('Save password');
    await phone.waitForText('This is not your current password');
    await phone.assertAccessible();
    await phone.type('Current password', PASSWORD);
    await phone.tap('Save password');
    await phone.waitForText('Password saved');
    await ok(shop.post('/auth/login', { email: shop.email, password: 'warm milk at five' }));
  });

  test('signing out asks about unsent orders, and reaches every tab', async () => {
    const { shop } = await tradingPair(server.url);
    const phone = await server.openPhone(shop, { path: 'metadata.json' });
    // The other tab starts first and never gets its standing orders, yet must show the waiting order.
    const otherTab = await phone.context.newPage();
    await otherTab.route(`${server.url}/standing-orders*`, (route) => route.abort());
    await Promise.all([otherTab.waitForEvent('requestfailed'), otherTab.goto(`${server.url}/app/`)]);
    await phone.goTo('');
    // A tab in the background draws a frame a second, and each tap waits for several.
    await phone.page.bringToFront();
    await waitUntilReadyForOffline(phone);
    await phone.goOffline();
    await placeOrder(phone, { 'Toned milk': 10 });
    await otherTab.getByText('Waiting to sync').waitFor();

    await phone.openTab('Profile');
    await phone.tap('Sign out');
    await phone.tap('Delete and sign out');
    await otherTab.getByRole('button', { name: 'Continue with Google' }).waitFor();
    await waitUntilErased(phone, 'Toned milk');
  });

  test('an order queued before the session ended is sent after signing in again', async () => {
    const { shop, dairy } = await tradingPair(server.url);
    const phone = await server.openPhone(shop);
    await waitUntilReadyForOffline(phone);
    await phone.goOffline();
    await placeOrder(phone, { 'Toned milk': 10 });
    await phone.waitForText('Waiting to sync');
    await ok(shop.post('/auth/logout'));
    await phone.goOnline();
    await phone.waitForText(/You were signed out/);
    await phone.page.reload();
    await phone.waitForText('1 order is waiting on this phone');

    await signInByEmail(phone, shop.email);
    await phone.waitForText('Pending');
    assert.deepEqual(await ordersOn(dairy, TOMORROW), ['morning pending: 10 Toned milk']);
  });

  test('a deleted shop stays in history as "Deleted account"', async () => {
    const trade = await tradingPair(server.url);
    await orderElsewhere(trade, TOMORROW, [[trade.toned, 10]]);
    const phone = await server.openPhone(trade.shop, { path: 'profile' });
    await phone.tap('Delete account');
    await phone.tap('Delete for good');
    await phone.control('button', 'Continue with Google').waitFor();

    const dairyPhone = await server.openPhone(trade.dairy, { path: 'history' });
    await dairyPhone.control('button', /^Deleted account.*Cancelled/).waitFor();
  });

  test("a push's link opens its order from a cold start, for its own account only", async () => {
    const trade = await tradingPair(server.url);
    const order = await orderElsewhere(trade, TOMORROW, [[trade.toned, 10]]);
    const path = `open?uid=${trade.dairy.uid}&type=order&id=${order.id}`;
    const dairyPhone = await server.openPhone(trade.dairy, { path });
    await dairyPhone.control('heading', 'Timeline').waitFor();

    const shopPhone = await server.openPhone(trade.shop, { path });
    await shopPhone.waitForText('Pending');
    await shopPhone.control('button', 'New order').waitFor();
  });
});

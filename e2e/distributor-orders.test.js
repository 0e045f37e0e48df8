import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../server/test/support/client.js';
import { TODAY, TOMORROW } from '../server/test/support/clock.js';
import { openDairy } from './support/dairy.js';
import { inBrowser } from './support/suite.js';

const ANY_ORDER = /₹[\d,.]+/;

const card = (phone, shop, status = '') => phone.control('button', new RegExp(`^${shop}\\b.*${status}`));

const topOf = async (locator) => (await locator.boundingBox()).y;

inBrowser("The distributor's Orders", (server) => {
  async function openOrders({ dairy }, firstShop, options) {
    const phone = await server.openPhone(dairy, { path: 'orders', ...options });
    await card(phone, firstShop).waitFor();
    return phone;
  }

  test('30 orders are confirmed in two taps and delivered in two more, with six on screen', async () => {
    const trade = await openDairy(server.url);
    await trade.addOrders(30);
    await trade.place(trade.shop, { deliveryDate: '2027-01-09' });
    const phone = await openOrders(trade, 'Shop 10');
    const dashboard = () => ok(trade.dairy.get(`/dashboard?date=${TOMORROW}`));

    const foot = await topOf(phone.control('button', '1 pending for Sat 9 Jan'));
    const sixth = await card(phone, 'Shop 15').boundingBox();
    assert.ok(sixth.y + sixth.height <= foot, 'The sixth order is wholly on screen');
    await phone.assertAccessible();

    const toConfirm = await phone.countTaps(async () => {
      await phone.tap('Confirm all 30');
      await phone.waitForText(/Shops can no longer change confirmed orders/);
      await phone.tap('Confirm 30 orders');
      await phone.waitForText('30 orders confirmed');
    });
    assert.deepEqual([toConfirm, (await dashboard()).confirmed], [2, 30]);

    const toDeliver = await phone.countTaps(async () => {
      await phone.tap('Deliver all 30');
      await phone.waitForText('Mark 30 orders delivered before their day?');
      await phone.tap('Mark 30 orders delivered');
      await phone.waitForText('30 orders marked delivered');
    });
    assert.deepEqual([toDeliver, (await dashboard()).delivered], [2, 30]);

    await card(phone, 'Shop 10').focus();
    for (let shop = 11; shop < 40; shop += 1) {
      await phone.text(`Shop ${shop}`).waitFor();
      await phone.page.keyboard.press('Tab');
    }
    assert.match(await phone.page.locator(':focus').innerText(), /^Shop 39/, 'Tab passes every row in turn');
  });

  test('orders edited, cancelled or placed between the two taps are left, and the list says so', async () => {
    const trade = await openDairy(server.url);
    const [kept, edited, cancelled] = await trade.addOrders(3);
    const phone = await openOrders(trade, 'Shop 10');

    await phone.tap('Confirm all 3');
    await trade.edit(edited.shop, edited.order, 100);
    await ok(cancelled.shop.patch(`/orders/${cancelled.order.id}/status`, { status: 'cancelled' }));
    const late = await trade.place(trade.shop);
    await phone.tap('Confirm 3 orders');

    await phone.waitForText('Left alone: 1 changed, 1 new and 1 already cancelled or dealt with.');
    const orders = await Promise.all([kept.order, edited.order, late].map(trade.read));
    assert.deepEqual(
      orders.map((order) => order.status),
      ['confirmed', 'pending', 'pending'],
    );
  });

  test('the list stays still as orders arrive and change, and those are confirmed only if chosen', async () => {
    const trade = await openDairy(server.url);
    const [first, second, third] = await trade.addOrders(3);
    const phone = await openOrders(trade, 'Shop 10');
    await phone.tap('Pending 3');
    const before = await topOf(card(phone, 'Shop 12'));

    const arrival = await trade.place(trade.shop);
    await trade.place(trade.shop, { deliveryDate: '2027-01-09' });
    await trade.edit(first.shop, first.order, 99);
    await ok(second.shop.patch(`/orders/${second.order.id}/status`, { status: 'cancelled' }));
    await card(phone, 'Shop 11', 'Cancelled').waitFor();
    await phone.waitForText('10 → 99 L');
    await phone.waitForText('1 pending for Sat 9 Jan');
    assert.equal(await topOf(card(phone, 'Shop 12')), before);
    assert.ok((await topOf(card(phone, 'Asha Stores', 'New'))) > before, 'An arrival joins at the end');

    await phone.tap('Confirm all 3');
    await phone.control('dialog', 'Confirm 3 orders?').getByText('10 → 99 L').waitFor();
    await phone.tap('Confirm 1 order, leave 2');
    await phone.waitForText('Left alone: 1 changed and 1 new.');
    assert.equal((await trade.read(third.order)).status, 'confirmed');
    assert.equal((await trade.read(arrival)).status, 'pending');

    await phone.tap('Confirm all 2');
    await phone.tap('Confirm 2 orders');
    await phone.waitForText('2 orders confirmed');
    assert.equal((await trade.read(first.order)).status, 'confirmed');
  });

  test('area and search narrow the list, the van load and what is confirmed', async () => {
    const trade = await openDairy(server.url);
    const loaded = await trade.addOrder('Balaji Kirana', { area: 'Baner', quantity: 7 });
    const waiting = await trade.addOrder('Café Corner', { area: 'baner', quantity: 20 });
    const elsewhere = await trade.addOrder('Daily Needs', { area: 'Kothrud' });
    await trade.move(loaded.order, 'confirmed');
    const phone = await openOrders(trade, 'Daily Needs');

    await phone.tap('Search shops');
    await phone.type('Shop name', ' CAFE ');
    await phone.waitForNoText('Daily Needs');
    assert.equal(await phone.control('button', ANY_ORDER).count(), 1);
    await phone.tap('Van load');
    await phone.waitForText('Only shops with “CAFE” in their name are counted.');
    await phone.tap('Close');
    await phone.tap('Search shops');

    await phone.page.getByLabel('Area').selectOption({ label: 'Baner' });
    await phone.tap('Van load');
    await phone.control('row', /^Toned milk, L 7 20/).waitFor();
    await phone.waitForText('Only shops in Baner are counted.');
    await phone.assertAccessible();
    await phone.tap('Close');

    await phone.tap('Confirm all 1');
    await phone.tap('Confirm 1 order');
    await phone.waitForText('1 order confirmed');
    assert.equal((await trade.read(waiting.order)).status, 'confirmed');
    assert.equal((await trade.read(elsewhere.order)).status, 'pending');

    await phone.openTab('Dashboard');
    await phone.field('Date').fill(TOMORROW);
    await phone.tap('Pending: 1');
    await card(phone, 'Daily Needs').waitFor();
  });

  test('a selection is rejected in two taps, but for an order edited since it was ticked', async () => {
    const trade = await openDairy(server.url);
    const [ticked, edited, other] = await trade.addOrders(3);
    const phone = await openOrders(trade, 'Shop 10');

    await phone.tap('Select');
    await phone.tap(/^Shop 10/, 'checkbox');
    await phone.tap(/^Shop 11/, 'checkbox');
    await phone.assertAccessible();
    await trade.edit(edited.shop, edited.order, 12);
    await phone.waitForText('10 → 12 L');
    const taps = await phone.countTaps(async () => {
      await phone.tap('Reject 2');
      await phone.tap(/^Out of stock/);
      await phone.waitForText('Left alone: 1 changed.');
    });

    assert.equal(taps, 2);
    const orders = await Promise.all([ticked, edited, other].map(({ order }) => trade.read(order)));
    assert.deepEqual(
      orders.map((order) => order.rejectReason ?? order.status),
      ['Out of stock', 'pending', 'pending'],
    );

    await phone.tap('Select');
    await phone.tap('Select all');
    await trade.place(trade.shop);
    await phone.waitForText('Asha Stores');
    await phone.tap('Reject 2');
    await phone.tap('Reject 1 order, leave 1');
    await phone.tap(/^Out of stock/);
    await phone.tap('Reject order');
    await phone.control('button', 'Confirm all 2').waitFor();
    assert.equal((await trade.read(edited.order)).status, 'pending');
  });

  test('the sheet makes every move, and keeps a typed reason through a failure', async () => {
    const trade = await openDairy(server.url);
    const [delivered, rejected, cancelled] = await trade.addOrders(3);
    await trade.move(cancelled.order, 'confirmed');
    const phone = await openOrders(trade, 'Shop 10');

    await card(phone, 'Shop 10').tap();
    await phone.control('button', 'Call shop').waitFor();
    await phone.assertAccessible();
    await trade.edit(delivered.shop, delivered.order, 11);
    await phone.waitForText('Changed since you last saw it');
    await phone.tap('Confirm');
    await phone.control('dialog', 'Confirm the changed order?').getByText('10 → 11 L').waitFor();
    await phone.tap('Confirm order');
    await card(phone, 'Shop 10', 'Confirmed').tap();
    await phone.tap('Mark delivered');
    await phone.tap('Mark delivered now');
    await card(phone, 'Shop 10', 'Delivered').waitFor();

    await card(phone, 'Shop 11').tap();
    await phone.tap('Reject');
    await phone.tap('Reject order');
    await phone.waitForText('Give the shop a reason');
    await phone.assertAccessible();
    await phone.type('Another reason', 'The road is flooded');
    await phone.context.route('**/status', (route) => route.abort(), { times: 1 });
    await phone.tap('Reject order');
    await card(phone, 'Shop 11', 'Rejected').waitFor();
    assert.equal((await trade.read(rejected.order)).rejectReason, 'The road is flooded');

    await card(phone, 'Shop 12').tap();
    await phone.tap('Cancel');
    await phone.tap(/^Vehicle problem/);
    await card(phone, 'Shop 12', 'Cancelled').waitFor();
    assert.equal((await trade.read(cancelled.order)).cancelReason, 'Vehicle problem');
  });

  test('a second tap finds no other button where the first one was', async () => {
    const trade = await openDairy(server.url);
    const [first, second] = await trade.addOrders(2);
    const phone = await openOrders(trade, 'Shop 10');
    const statusOf = async ({ order }) => (await trade.read(order)).status;

    /** Taps a button, waits until what it brings is `shown`, and taps the same spot again. */
    async function tapTwice(name, shown) {
      const button = phone.control('button', name);
      await button.tap({ trial: true });
      const { x, y, width, height } = await button.boundingBox();
      await button.tap();
      await phone.control(...shown).tap({ trial: true });
      await phone.page.touchscreen.tap(x + width / 2, y + height / 2);
    }

    await tapTwice('Confirm all 2', ['button', 'Go back']);
    await phone.tap('Go back');
    await card(phone, 'Shop 11').tap();
    await tapTwice('Reject', ['button', 'Reject order']);
    await phone.goTo(`orders/${first.order.id}`);
    await tapTwice('Confirm', ['button', 'Mark delivered']);
    await tapTwice('Mark delivered', ['button', 'Mark delivered now']);
    await phone.tap('Go back');
    assert.deepEqual([await statusOf(first), await statusOf(second)], ['confirmed', 'pending']);
  });

  test('it opens on the slot that needs attention, and points to earlier orders left open, and moves on overnight', async () => {
    const trade = await openDairy(server.url);
    await trade.move(await trade.place(trade.shop, { deliveryDate: TODAY, slot: 'evening' }), 'confirmed');
    await trade.addOrder('Balaji Kirana', { slot: 'evening', repeat: { weekdays: [1] } });
    server.clock.set('2027-01-07T04:30:00Z');
    const phone = await openOrders(trade, 'Balaji Kirana');

    await phone.waitForText('Today, 7 Jan');
    await card(phone, 'Balaji Kirana', 'standing order').waitFor();
    await phone.tap('1 earlier order left open');
    await phone.waitForText('Yesterday, 6 Jan');
    await card(phone, 'Asha Stores', 'Confirmed').waitFor();
    await phone.control('button', '1 pending for today').waitFor();

    server.clock.set('2027-01-07T23:30:00Z');
    await trade.addOrder('Daily Needs', { deliveryDate: '2027-01-08' });
    await phone.waitForText(/1 pending for today · 1 earlier order left open/);
    await card(phone, 'Asha Stores', 'Confirmed').waitFor();
    await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await phone.waitForText('Today, 8 Jan');
    await card(phone, 'Daily Needs').waitFor();
  });

  test('with the stream blocked, polling brings a new order to an empty day', async () => {
    const trade = await openDairy(server.url);
    const phone = await server.openPhone(trade.dairy, { path: 'orders' });
    await phone.context.route('**/events', (route) => route.abort());
    await phone.page.reload();
    await phone.waitForText('No orders for this day');
    await phone.assertAccessible();

    await trade.place(trade.shop, { slot: 'evening' });
    await card(phone, 'Asha Stores', 'Pending').waitFor();
  });

  test('offline, the orders stay on show and their buttons say that they need a connection', async () => {
    const trade = await openDairy(server.url);
    await trade.place(trade.shop);
    const phone = await openOrders(trade, 'Asha Stores');

    await phone.goOffline();
    await phone.waitForText('Needs a connection');
    assert.ok(await phone.control('button', 'Confirm all 1').isDisabled());
    await card(phone, 'Asha Stores').tap();
    await phone.waitForText(/status needs a connection/);
    assert.ok(await phone.control('button', 'Confirm').isDisabled());

    await phone.goOnline();
    await phone.tap('Confirm');
    await card(phone, 'Asha Stores', 'Confirmed').waitFor();
  });
});

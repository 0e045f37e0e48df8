import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../server/test/support/client.js';
import { TODAY, TOMORROW } from '../server/test/support/clock.js';
import { listShop, tradingPair } from '../server/test/support/people.js';
import { eventually } from '../server/test/support/pushes.js';
import { enterQuantities, orderElsewhere, ordersOn } from './support/order-form.js';
import { assertFitsWidth } from './support/overflow.js';
import { waitUntilStored } from './support/storage.js';
import { inBrowser } from './support/suite.js';

const BEFORE_TODAYS_CUT_OFF = '2027-01-05T23:30:00.000Z';
const ASHAS_USUAL = 'morning pending: 12 Toned milk, 6 Curd 400 g';

inBrowser('Ordering for a shop', (server) => {
  /** A dairy with an app shop and a listed one, which both had milk this morning, and a listed one that never has. */
  async function openBook() {
    const now = server.clock.now();
    server.clock.set(BEFORE_TODAYS_CUT_OFF);
    const pair = await tradingPair(server.url);
    const { dairy, toned, fullCream, curd } = pair;
    await orderElsewhere(pair, TODAY, [
      [toned, 12],
      [curd, 6],
    ]);
    const stall = await listShop(dairy, { businessName: 'Joshi Tea Stall', phone: '+919822012345' });
    await listShop(dairy, { businessName: 'Patil General Store', area: 'Kothrud' });
    const lines = [{ itemId: fullCream.id, quantity: 8 }];
    await ok(
      dairy.post('/orders', { retailerUid: stall.retailerUid, deliveryDate: TODAY, slot: 'morning', lines }),
    );
    server.clock.advance(now - server.clock.now());
    return { ...pair, stall };
  }

  async function openNotOrdered(phone) {
    await phone.openTab('Retailers');
    await phone.tap(/^Not ordered \d/);
  }

  const orderTheUsual = (phone, name) =>
    phone.countTaps(async () => {
      await phone.tap(`Order for ${name}`);
      await phone.tap('Place order');
    });

  test('the usual takes two taps and arrives once: after the cut-off, and when its reply is lost', async () => {
    const { dairy, shop } = await openBook();
    const hours = await ok(dairy.get('/me/ordering'));
    await ok(dairy.put('/me/ordering', { ...hours, morning: { daysBefore: 1, time: '22:00' } }));
    server.clock.set('2027-01-06T17:00:00.000Z');
    const phone = await server.openPhone(dairy);
    await openNotOrdered(phone);
    await phone.waitForText(/^Usually 12\sL of Toned milk, 6\spacks of Curd 400 g · ₹882\.00$/);
    await phone.waitForText('No app · No usual order');
    await phone.control('button', 'Call Joshi Tea Stall').waitFor();
    await phone.assertAccessible();

    assert.equal(await orderTheUsual(phone, 'Asha Stores'), 2);
    await phone.waitForText('Order placed for Asha Stores, Thu 7 Jan, morning · ₹882.00');
    await phone.control('button', 'Not ordered 2').waitFor();
    assert.deepEqual(await ordersOn(shop, TOMORROW), [ASHAS_USUAL]);

    const loseReply = (route) => route.fetch().then(() => route.abort());
    await phone.page.route(`${server.url}/orders`, loseReply, { times: 1 });
    const answered = phone.page.waitForResponse(`${server.url}/orders`);
    assert.equal(await orderTheUsual(phone, 'Joshi Tea Stall'), 2);
    await phone.control('button', 'Not ordered 1').waitFor();
    assert.ok((await answered).ok());
    assert.deepEqual(await ordersOn(dairy, TOMORROW), [ASHAS_USUAL, 'morning pending: 8 Full cream']);
    await assertFitsWidth(phone.page, 320);

    await phone.openTab('Orders');
    const title = await phone.control('heading', 'Orders').boundingBox();
    const plus = await phone.control('button', 'Order for a shop').boundingBox();
    assert.ok(plus.y < title.y + title.height, 'The header stays on one line');
  });

  test('without a signal, orders wait, and can be edited and discarded; one that clashes is adjusted', async () => {
    const pair = await openBook();
    const { dairy, toned } = pair;
    const phone = await server.openPhone(dairy);
    await waitUntilStored(phone, 'connections ', 'items ', 'usualOrders ', `dayOrders "${TOMORROW}"`);
    await phone.goOffline();
    await openNotOrdered(phone);
    assert.equal(await orderTheUsual(phone, 'Asha Stores'), 2);
    assert.equal(await orderTheUsual(phone, 'Joshi Tea Stall'), 2);
    await phone.tap('Order for Patil General Store');
    await enterQuantities(phone, { 'Toned milk': 3 });
    await phone.tap('Place order');
    await phone.waitForText('Every shop has ordered');
    await phone.waitForText('Waiting to sync: 3');

    await phone.tap('See them');
    const tapOn = (shop, name) =>
      phone.control('group', `${shop}, not sent yet`).getByRole('button', { name, exact: true }).tap();
    await phone.assertAccessible();
    await tapOn('Joshi Tea Stall', 'Edit');
    await phone.tap('More Full cream');
    await phone.tap('Save changes');
    await phone.waitForText('9 L');
    await tapOn('Patil General Store', 'Discard');
    await phone.control('dialog', 'Discard this order?').getByRole('button', { name: 'Discard' }).tap();
    await phone.waitForNoText('Patil General Store');

    await orderElsewhere(pair, TOMORROW, [[toned, 10]]);
    await phone.goOnline();
    await phone.waitForText('Not sent');
    await phone.waitForNoText('Waiting to sync');
    const joshis = 'morning pending: 9 Full cream';
    assert.deepEqual(await ordersOn(dairy, TOMORROW), ['morning pending: 10 Toned milk', joshis]);

    await phone.tap('Fix');
    await phone.waitForText('You typed');
    await phone.assertAccessible();
    await phone.tap('Adjust order');
    await phone.tap('Shop asked');
    await phone.tap('Save');
    await phone.waitForText('Nothing is waiting');
    assert.deepEqual(await ordersOn(dairy, TOMORROW), [ASHAS_USUAL, joshis]);
  });

  test('from Orders and from its page: search, a slip of the thumb, Repeat, and an order that is there', async () => {
    const { dairy, stall, connection } = await openBook();
    const phone = await server.openPhone(dairy, { path: 'orders' });
    await phone.tap('Order for a shop');
    await phone.waitForText('Patil General Store');
    await phone.assertAccessible();
    await phone.type('Search shops', '098220 123');
    await phone.waitForNoText('Patil General Store');
    await phone.tap(/^Joshi Tea Stall/);
    await enterQuantities(phone, { 'Full cream': 80 });
    await phone.tap('Place order');
    await phone.waitForText('Much more than usual');
    await phone.tap('Change it');
    await enterQuantities(phone, { 'Full cream': 9 });
    await phone.tap('Repeat');
    await phone.assertAccessible();
    await phone.tap('Place order');
    await phone.waitForText(/It will repeat/);
    const [standing] = (await ok(dairy.get('/standing-orders'))).data;
    assert.equal(standing.retailerUid, stall.retailerUid);

    await phone.tap('Order for a shop');
    await phone.tap(/^Joshi Tea Stall.*Already ordered/);
    await phone.waitForText('Why?');

    await phone.goTo(`retailers/${connection.id}`);
    await phone.tap('Order for this shop');
    await phone.waitForText('₹882.00');
    assert.equal(await phone.text('Repeat').count(), 0);
    await phone.tap('Place order');
    await eventually(async () => (await ordersOn(dairy, TOMORROW)).includes(ASHAS_USUAL));
    await phone.tap('Order for this shop');
    await phone.control('button', 'Adjust order').waitFor();
    await phone.tap('Fri 8 Jan');
    await phone.control('button', 'Place order').waitFor();
    assert.equal(await phone.field('Quantity of Toned milk').inputValue(), '12');
    await phone.tap('Back');
    await phone.openTab('Dashboard');
    await phone.waitForText('Total orders');
    assert.equal(await phone.text(/^Drafts/).count(), 0);
  });
});

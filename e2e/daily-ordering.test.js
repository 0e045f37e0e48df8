import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../server/test/support/client.js';
import { TODAY, TOMORROW } from '../server/test/support/clock.js';
import { connect, signUp, tradingPair } from '../server/test/support/people.js';
import { EVERY_DAY, enterQuantities, orderElsewhere, ordersOn, placeOrder } from './support/order-form.js';
import { coveredControls } from './support/overflow.js';
import { waitUntilStored } from './support/storage.js';
import { inBrowser } from './support/suite.js';

const USUAL = '10 Toned milk, 24 Full cream, 6 Curd 400 g';
const BEFORE_TODAYS_CUT_OFF = '2027-01-05T23:30:00.000Z';

inBrowser('Daily ordering', (server) => {
  /** A pair whose shop has this morning's order behind it. */
  async function regularPair() {
    const now = server.clock.now();
    server.clock.set(BEFORE_TODAYS_CUT_OFF);
    const pair = await tradingPair(server.url);
    const lines = [
      [pair.toned, 10],
      [pair.fullCream, 24],
      [pair.curd, 6],
    ];
    const last = await orderElsewhere(pair, TODAY, lines);
    server.clock.advance(now - server.clock.now());
    return { ...pair, last };
  }

  /** Any answer from the server sets the phone's clock, so a change to an item brings the new time along. */
  async function moveClockTo(instant, { dairy, toned }) {
    server.clock.set(instant);
    await ok(dairy.patch(`/items/${toned.id}`, { description: instant }));
  }

  const rowsOfDialog = async (phone) => {
    await phone.page.getByRole('table').waitFor();
    return (await phone.page.getByRole('row').allInnerTexts()).map((row) => row.replaceAll('\n', ' | '));
  };

  test('a new shop is led to its distributor, and from a pending request to its first order', async () => {
    const shop = await signUp(server.url, 'retailer');
    const dairy = await signUp(server.url, 'distributor', { businessName: 'Krishna Farms' });
    const phone = await server.openPhone(shop);
    await phone.waitForText('Search for your distributor to start ordering');

    const { id } = await ok(shop.post('/connections', { distributorUid: dairy.uid }));
    await phone.waitForText('Waiting for Krishna Farms to accept');
    await ok(dairy.patch(`/connections/${id}`, { status: 'accepted' }));
    await phone.waitForText('No orders for this day');
    await phone.tap('New order');
    await phone.waitForText('Krishna Farms has no items yet');
  });

  test('three items take five taps and their digits', async () => {
    const { shop, dairy } = await tradingPair(server.url);
    const phone = await server.openPhone(shop);
    const taps = await phone.countTaps(async () => {
      await phone.tap('New order');
      for (const [name, digits] of [
        ['Toned milk', '10'],
        ['Full cream', '24'],
        ['Curd 400 g', '6'],
      ]) {
        await phone.tap(`Add ${name}`);
        await phone.field(`Quantity of ${name}`).and(phone.page.locator(':focus')).waitFor();
        await phone.page.keyboard.type(digits);
      }
      await phone.waitForText('₹2,402.00');
      await phone.assertAccessible();
      await phone.tap('Place order');
      await phone.waitForText('Pending');
    });
    assert.equal(taps, 5);
    assert.deepEqual(await ordersOn(dairy, TOMORROW), [`morning pending: ${USUAL}`]);
  });

  test('the usual order takes one tap, can be undone, and is not doubled by a double tap', async () => {
    const { shop, dairy } = await regularPair();
    const phone = await server.openPhone(shop);
    await phone.waitForText('Your usual morning order · closes at 06:00');
    await phone.assertAccessible();
    assert.equal(await phone.countTaps(() => phone.tap('Order Thu · ₹2,402.00')), 1);
    await phone.waitForText('Ordered for Thu');
    assert.deepEqual(await ordersOn(dairy, TOMORROW), [`morning pending: ${USUAL}`]);

    await phone.tap('Undo');
    await phone.waitForText('Order undone');
    await phone.waitForText('Cancelled');
    assert.equal(await phone.text(/\b1 order\b/).count(), 0);
    assert.deepEqual(await coveredControls(phone.page), []);
    await phone.control('button', 'Order Thu · ₹2,402.00').dblclick();
    await phone.waitForText('Ordered for Thu');
    assert.deepEqual(await ordersOn(dairy, TOMORROW), [
      `morning cancelled: ${USUAL}`,
      `morning pending: ${USUAL}`,
    ]);
  });

  test('the offer follows prices and items, puts today first after midnight, and yields to a standing order', async () => {
    const pair = await regularPair();
    const { shop, dairy, toned, fullCream, curd } = pair;
    const phone = await server.openPhone(shop);
    await ok(dairy.patch(`/items/${toned.id}`, { price: 6000 }));
    await ok(dairy.patch(`/items/${fullCream.id}`, { unit: 'crate' }));
    await ok(dairy.patch(`/items/${curd.id}`, { active: false }));
    await phone.waitForText('Left out: Curd 400 g is not available. Full cream is now sold in another unit');

    await moveClockTo('2027-01-06T23:00:00.000Z', pair);
    await phone.waitForText('Order Fri · ₹600.00');
    const offers = () => phone.text(/^Order \w+ · /).allInnerTexts();
    assert.deepEqual(await offers(), ['Order Thu · ₹600.00', 'Order Fri · ₹600.00']);

    const lines = [{ itemId: toned.id, quantity: 5 }];
    await ok(
      shop.post('/standing-orders', { distributorUid: dairy.uid, weekdays: [5], slot: 'morning', lines }),
    );
    await phone.waitForNoText('Order Fri · ₹600.00');
    assert.deepEqual(await offers(), ['Order Thu · ₹600.00']);
  });

  test('a second order for a slot offers to edit the first, with both sets of quantities', async () => {
    const pair = await tradingPair(server.url);
    const first = await orderElsewhere(pair, TOMORROW, [
      [pair.toned, 10],
      [pair.curd, 6],
    ]);
    const phone = await server.openPhone(pair.shop);
    await placeOrder(phone, { 'Toned milk': 12, 'Full cream': 2 });
    assert.deepEqual(await rowsOfDialog(phone), [
      'Item | Ordered | New',
      'Toned milk | 10 L | 12 L',
      'Curd 400 g | 6 packs | –',
      'Full cream | – | 2 L',
    ]);
    await phone.assertAccessible();
    await phone.tap('Edit existing order');
    await phone.tap('Save changes');
    await phone.waitForText('Morning · ₹1,018.00');
    const edited = 'morning pending: 12 Toned milk, 6 Curd 400 g, 2 Full cream';
    assert.deepEqual(await ordersOn(pair.dairy, TOMORROW), [edited]);

    await ok(pair.dairy.patch(`/orders/${first.id}/status`, { status: 'confirmed' }));
    await phone.waitForText('Confirmed');
    await placeOrder(phone, { 'Toned milk': 1 });
    await phone.waitForText(/It is confirmed, so it cannot be edited/);
  });

  test('an order that another phone slips in first brings the same offer', async () => {
    const pair = await tradingPair(server.url);
    const phone = await server.openPhone(pair.shop);
    const slipIn = async (route) => {
      await orderElsewhere(pair, TOMORROW, [[pair.curd, 6]]);
      await route.continue();
    };
    await phone.context.route(`${server.url}/orders`, slipIn, { times: 1 });
    await placeOrder(phone, { 'Toned milk': 12 });
    await phone.tap('Replace it with the new one');
    await phone.waitForText('Morning · ₹672.00');
    await phone.waitForNoText('Not sent');
    await phone.waitForNoText('Waiting to sync');
    assert.deepEqual(await ordersOn(pair.dairy, TOMORROW), ['morning pending: 12 Toned milk']);
  });

  test('an edit never overwrites unseen quantities, and stops when the order is confirmed', async () => {
    const pair = await tradingPair(server.url);
    const { shop, dairy, toned } = pair;
    const { id } = await orderElsewhere(pair, TOMORROW, [[toned, 10]]);
    const phone = await server.openPhone(shop, { path: `order-form?editOrderId=${id}` });
    await phone.tap('More Toned milk');
    await ok(shop.put(`/orders/${id}`, { version: 1, lines: [{ itemId: toned.id, quantity: 15 }] }));
    await phone.waitForText(/ordered\s15/);
    await phone.tap('Save changes');
    assert.deepEqual(await rowsOfDialog(phone), ['Item | Ordered | Yours', 'Toned milk | 15 L | 11 L']);
    await phone.tap('Go back');

    await ok(dairy.patch(`/orders/${id}/status`, { status: 'confirmed' }));
    await phone.waitForText(/This order is confirmed, so it cannot be changed/);
    assert.ok(await phone.control('button', 'Save changes').isDisabled());
  });

  test('bad quantities are named, and one far above the usual asks once', async () => {
    const { shop, dairy } = await regularPair();
    const phone = await server.openPhone(shop);
    await placeOrder(phone, {});
    await phone.waitForText('Add at least one item');
    await phone.tap('Same as last time');
    await enterQuantities(phone, { 'Toned milk': '1.5' });
    await phone.tap('Place order');
    await phone.waitForText('Toned milk: Use whole numbers only');

    await enterQuantities(phone, { 'Toned milk': '१००' });
    await phone.tap('Place order');
    assert.deepEqual(await rowsOfDialog(phone), ['Item | Usual | Now', 'Toned milk | 10 L | 100 L']);
    await phone.tap('Yes, that is right');
    await phone.waitForText('Morning · ₹7,442.00');
    assert.deepEqual(await ordersOn(dairy, TOMORROW), [`morning pending: ${USUAL.replace('10', '100')}`]);
  });

  test('prices, inactive items and changed units reach a form that started from a past order', async () => {
    const { shop, dairy, toned, fullCream, curd, last } = await regularPair();
    const phone = await server.openPhone(shop, { path: `order-form?fromOrderId=${last.id}` });
    await phone.waitForText('₹2,402.00');
    await ok(dairy.patch(`/items/${toned.id}`, { price: 6000 }));
    await phone.waitForText('Price was ₹56.00');
    await ok(dairy.patch(`/items/${fullCream.id}`, { unit: 'crate' }));
    await ok(dairy.patch(`/items/${curd.id}`, { active: false }));
    await phone.waitForText('Left out: Curd 400 g is not available. Full cream is now sold in another unit');
    await phone.waitForText('₹600.00');

    await phone.tap('Add Full cream');
    await phone.tap('+5 Full cream');
    await phone.tap('Place order');
    await phone.waitForText('Morning · ₹1,008.00');
    assert.deepEqual(await ordersOn(dairy, TOMORROW), ['morning pending: 10 Toned milk, 6 Full cream']);
  });

  test("midnight and the cut-off are the distributor's, and never move an open form's date", async () => {
    // It is still Tuesday evening there, and Wednesday afternoon on the phone.
    const pair = await tradingPair(server.url, { dairy: { timeZone: 'America/Los_Angeles' } });
    const phone = await server.openPhone(pair.shop, { timezoneId: 'Pacific/Auckland' });
    await phone.tap('New order');
    await enterQuantities(phone, { 'Toned milk': 10 });
    await phone.waitForText('Closes 06:00, their time');
    assert.ok(await phone.control('radio', 'Tomorrow, Wed 6 Jan').isChecked());

    await moveClockTo('2027-01-06T13:00:00.000Z', pair);
    assert.ok(await phone.control('radio', 'Today, Wed 6 Jan').isChecked());
    assert.ok(await phone.control('button', 'Place order').isEnabled());

    await moveClockTo('2027-01-06T14:00:01.000Z', pair);
    await phone.waitForText('Ordering has closed for Wed 6 Jan, morning.');
    await phone.waitForText('1 item · Wed morning');
    assert.ok(await phone.control('button', 'Place order').isDisabled());
    await phone.assertAccessible();

    await phone.tap('Use Thu morning');
    await phone.tap('Place order');
    await phone.waitForText('Pending');
    assert.deepEqual(await ordersOn(pair.dairy, TOMORROW), ['morning pending: 10 Toned milk']);
  });

  test('a draft survives the app being closed, and is gone once it is ordered', async () => {
    const { shop } = await tradingPair(server.url);
    const phone = await server.openPhone(shop);
    await phone.tap('New order');
    await phone.page.getByLabel('Another date').fill('2027-01-15');
    await phone.tap(/^Evening/, 'radio');
    await enterQuantities(phone, { 'Toned milk': 10 });
    await phone.type('Note for the distributor', 'Back door');
    await waitUntilStored(phone, 'Back door');

    await phone.goTo('');
    await phone.waitForText('Draft, not ordered yet');
    await phone.tap('Continue');
    await phone.tap('Place order');
    await phone.waitForText('Fri 15 Jan, evening · ₹560.00');
    await phone.waitForNoText('Draft, not ordered yet');
    const [order] = (await ok(shop.get('/orders'))).data;
    assert.deepEqual([order.total, order.note], [56000, 'Back door']);
  });

  test('the form opens on the likely distributor, and searches a long catalogue', async () => {
    const { shop } = await regularPair();
    const other = await signUp(server.url, 'distributor', { businessName: 'Amul Agency' });
    const { id } = await connect(shop, other);
    for (let size = 10; size < 40; size += 1) {
      await ok(other.post('/items', { name: `Lassi ${size}`, unit: 'ml-pack', price: 1000 }));
    }
    const phone = await server.openPhone(shop);
    await phone.waitForText('10 L');
    await phone.tap('New order');
    await phone.waitForText('₹56.00 / L · last time 10');
    await phone.page.getByLabel('Distributor', { exact: true }).selectOption(other.uid);
    await phone.type('Search items', '39 LASSI');
    await enterQuantities(phone, { 'Lassi 39': 3 });
    await phone.tap('Place order');
    await phone.waitForText('Morning · ₹30.00');

    const [order] = (await ok(other.get('/orders'))).data;
    await ok(other.patch(`/orders/${order.id}/status`, { status: 'confirmed' }));
    await ok(other.patch(`/connections/${id}`, { status: 'disconnected' }));
    await phone.waitForText('No longer connected');
    await phone.waitForText('Confirmed');
  });

  test('Repeat on a day that a standing order has offers to edit that one, or to order once', async () => {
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
    const phone = await server.openPhone(shop, { path: 'order-form?date=2027-01-09&slot=morning' });
    await phone.waitForText('This takes the place of your standing order, for that day only.');
    await enterQuantities(phone, { 'Toned milk': 8 });
    await phone.tap('Repeat');
    await phone.tap('Place order');
    await phone.control('button', 'Edit standing order').waitFor();
    await phone.tap('Order once, without Repeat');
    await phone.waitForText('Sat 9 Jan, morning · ₹448.00');
    assert.deepEqual(await ordersOn(dairy, '2027-01-09'), ['morning pending: 8 Toned milk']);
    assert.equal((await ok(shop.get('/standing-orders'))).data.length, 1);
  });
});

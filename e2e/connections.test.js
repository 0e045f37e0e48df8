import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REQUESTS_PER_DAY } from '../rules/connection-status.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../rules/dates.js';
import { ok } from '../server/test/support/client.js';
import { TOMORROW } from '../server/test/support/clock.js';
import { connect, signUp, tradingPair } from '../server/test/support/people.js';
import { eventually } from '../server/test/support/pushes.js';
import { inBrowser } from './support/suite.js';

const SEARCH_BOX = 'Search by mobile number or email';

const ask = (shop, dairy) => ok(shop.post('/connections', { distributorUid: dairy.uid }));
const statusesOf = async (person, path) => (await ok(person.get(path))).data.map(({ status }) => status);

const orderTomorrow = ({ shop, dairy, toned }, more) =>
  ok(
    shop.post('/orders', {
      distributorUid: dairy.uid,
      deliveryDate: TOMORROW,
      slot: 'morning',
      lines: [{ itemId: toned.id, quantity: 10 }],
      ...more,
    }),
  );

inBrowser('Connection requests', (server) => {
  const strangers = async () => ({
    dairy: await signUp(server.url, 'distributor', { businessName: 'Sahyadri Dairy' }),
    shop: await signUp(server.url, 'retailer', { businessName: 'Asha Stores', area: 'Kothrud' }),
  });

  async function findOnPhone(shop, dairy) {
    const phone = await server.openPhone(shop, { path: 'distributors' });
    await phone.type(SEARCH_BOX, dairy.email.toUpperCase());
    await phone.control('button', 'Send request').waitFor();
    return phone;
  }

  test('a request and its acceptance show live on both phones, and lead to the first order', async () => {
    const { shop, dairy } = await strangers();
    await ok(dairy.post('/items', { name: 'Toned milk', unit: 'L', price: 5600 }));
    const dairyPhone = await server.openPhone(dairy, { path: 'retailers' });
    await dairyPhone.waitForText('No requests waiting');
    const shopPhone = await findOnPhone(shop, dairy);

    await shopPhone.tap('Send request');
    await shopPhone.waitForText('Pending');
    await dairyPhone.waitForText(/^Kothrud · \+91\s98100\s\d{5}$/);
    await dairyPhone.waitForText('Asked just now');
    await dairyPhone.control('tab', 'Requests, 1 waiting').waitFor();
    await dairyPhone.assertAccessible();

    await dairyPhone.tap('Accept Asha Stores');
    await dairyPhone.control('tab', 'Connected · 1').waitFor();
    await shopPhone.waitForText('Accepted');
    await shopPhone.tap('Place first order');
    await shopPhone.control('button', 'Add Toned milk').waitFor();

    await dairyPhone.waitForText('Can order from you now');
    const [{ id }] = (await ok(shop.get('/connections'))).data;
    await ok(shop.patch(`/connections/${id}`, { status: 'disconnected' }));
    await dairyPhone.waitForText('Cannot order from you');
    await dairyPhone.waitForText('Disconnected');
  });

  test('a double tap on Accept accepts one shop', async () => {
    const { shop, dairy } = await strangers();
    await ask(shop, dairy);
    server.clock.advance(HOUR_MS);
    await ask(await signUp(server.url, 'retailer', { businessName: 'Balaji Kirana' }), dairy);
    const phone = await server.openPhone(dairy, { path: 'retailers' });
    await phone.waitForText(/^Waiting (1 hour|59 minutes)$/);

    const { x, y, width, height } = await phone.control('button', 'Accept Asha Stores').boundingBox();
    const tapThere = () => phone.page.touchscreen.tap(x + width / 2, y + height / 2);
    await tapThere();
    await tapThere();
    await phone.control('tab', 'Requests, 1 waiting').waitFor();
    await phone.waitForText('Accepted');
    await tapThere();
    await phone.tap('Reject Balaji Kirana');
    await phone.waitForText('Rejected');
    assert.deepEqual(await statusesOf(dairy, '/connections'), ['accepted', 'rejected']);
  });

  test('a request made offline arrives when the signal is back, even under the question of withdrawing it', async () => {
    const { shop, dairy } = await strangers();
    const phone = await findOnPhone(shop, dairy);
    await phone.goOffline();
    await phone.waitForText('Offline');
    await phone.tap('Send request');
    await phone.waitForText('Waiting to sync');
    await phone.tap('Withdraw request: Sahyadri Dairy');
    await phone.tap('Withdraw');
    await phone.tap('Send request');
    await phone.tap('Clear search');
    await phone.waitForText('Your distributors');
    await phone.waitForText('Waiting to sync');
    assert.deepEqual(await statusesOf(dairy, '/connections'), []);

    await phone.tap('Withdraw request: Sahyadri Dairy');
    await phone.goOnline();
    await phone.page.getByText('Pending').waitFor();
    assert.deepEqual(await statusesOf(dairy, '/connections'), ['pending']);
    await phone.tap('Withdraw');
    await phone.waitForText('Withdrawn');
  });

  test('a request past the daily limit is "Not sent", with the reason, until it is discarded', async () => {
    const { shop, dairy } = await strangers();
    for (let asked = 0; asked < REQUESTS_PER_DAY; asked += 1) {
      await ok(shop.patch(`/connections/${(await ask(shop, dairy)).id}`, { status: 'disconnected' }));
    }
    const phone = await server.openPhone(shop, { path: 'distributors' });
    await phone.tap('Ask again: Sahyadri Dairy');
    await phone.waitForText('Not sent');
    await phone.waitForText(/5 times in a day/);
    await phone.assertAccessible();
    await phone.tap('Discard');
    await phone.waitForText('Withdrawn');
  });

  test('a withdrawn request leaves the distributor’s list, and an accepted one is not withdrawn', async () => {
    const { shop, dairy } = await strangers();
    await ask(shop, dairy);
    const dairyPhone = await server.openPhone(dairy, { path: 'retailers' });
    await dairyPhone.waitForText('Asha Stores');
    const shopPhone = await server.openPhone(shop, { path: 'distributors' });
    await shopPhone.waitForText('Requested today, 10:00');

    await shopPhone.tap('Withdraw request: Sahyadri Dairy');
    await shopPhone.tap('Withdraw');
    await dairyPhone.waitForText('No requests waiting');
    await shopPhone.tap('Ask again: Sahyadri Dairy');
    await dairyPhone.control('button', 'Accept Asha Stores').waitFor();

    await shopPhone.tap('Withdraw request: Sahyadri Dairy');
    await dairyPhone.tap('Accept Asha Stores');
    // One message shows at a time, so the news must not come after the answer to Withdraw.
    await shopPhone.waitForText(/^Request accepted/);
    await shopPhone.tap('Withdraw');
    await shopPhone.waitForText('Your request had already been accepted, so it was not withdrawn.');
    assert.deepEqual(await statusesOf(dairy, '/connections'), ['accepted']);
  });

  test('after a rejection the shop waits 24 hours, and the distributor can undo it until then', async () => {
    const { shop, dairy } = await strangers();
    await ask(shop, dairy);
    await ask(await signUp(server.url, 'retailer', { businessName: 'Balaji Kirana' }), dairy);
    const shopPhone = await server.openPhone(shop, { path: 'distributors' });
    const dairyPhone = await server.openPhone(dairy, { path: 'retailers' });
    await dairyPhone.tap('Reject Asha Stores');
    await dairyPhone.tap('Reject Balaji Kirana');
    await shopPhone.waitForText('You can ask again tomorrow, 10:00');
    await dairyPhone.control('button', 'Undo and accept Balaji Kirana').waitFor();
    const reloadBoth = () => Promise.all([shopPhone.page.reload(), dairyPhone.page.reload()]);

    server.clock.advance(DAY_MS - 5 * MINUTE_MS);
    await reloadBoth();
    await shopPhone.waitForText('You can ask again today, 10:00');
    await dairyPhone.tap('Undo and accept Balaji Kirana');
    await dairyPhone.waitForText('Accepted');

    server.clock.advance(6 * MINUTE_MS);
    await reloadBoth();
    await dairyPhone.waitForText('No requests waiting');
    await shopPhone.tap('Ask again: Sahyadri Dairy');
    await dairyPhone.control('button', 'Accept Asha Stores').waitFor();
  });

  test('an answer needs a connection, and says so', async () => {
    const { shop, dairy } = await strangers();
    await ask(shop, dairy);
    const phone = await server.openPhone(dairy, { path: 'retailers' });
    await phone.waitForText('Asha Stores');
    await phone.goOffline();
    await phone.tap('Accept Asha Stores');
    await phone.waitForText(/^No connection/);
    await phone.goOnline();
    await phone.tap('Accept Asha Stores');
    await phone.waitForText('Accepted');
  });
});

inBrowser('Connected shops and distributors', (server) => {
  test('Connected is paged and searchable, and shows who has not ordered for tomorrow', async () => {
    const pair = await tradingPair(server.url);
    const addShop = async (businessName) =>
      connect(await signUp(server.url, 'retailer', { businessName }), pair.dairy);
    await Promise.all(Array.from({ length: 55 }, (_, number) => addShop(`Kirana ${number + 10}`)));
    await addShop('Zaika Sweets');
    const phone = await server.openPhone(pair.dairy, { path: 'retailers' });
    await phone.control('button', 'Asha Stores No order for tomorrow').waitFor();
    await phone.assertAccessible();
    await orderTomorrow(pair);
    await phone.control('button', 'Asha Stores Ordered for tomorrow').waitFor();

    await phone.text('Kirana 11').hover();
    await eventually(() =>
      phone.page.mouse.wheel(0, 2000).then(() => phone.text('Zaika Sweets').isVisible()),
    );

    await phone.tap(/^Not ordered/);
    await phone.waitForText('Kirana 10');
    assert.equal(await phone.text('Asha Stores').count(), 0);
    await phone.type('Search shops', pair.shop.phone.slice(3));
    await phone.waitForText('No shop matches');
    await phone.tap('All');
    await phone.waitForText('Asha Stores');
    await phone.type('Search shops', ' ZAIKA ');
    await phone.waitForText('Zaika Sweets');
    assert.equal(await phone.text(/^Kirana|^Asha Stores$/).count(), 0);
    await phone.tap(/^Zaika Sweets/);
    await phone.waitForText('This shop has not ordered yet.');
  });

  test('a link to a connection opens the segment that holds it, and the tab follows its badge', async () => {
    const { dairy, connection } = await tradingPair(server.url);
    const request = await ask(await signUp(server.url, 'retailer', { businessName: 'Fresh Point' }), dairy);
    const phone = await server.openPhone(dairy, { path: `retailers?connectionId=${request.id}` });
    await phone.control('button', 'Accept Fresh Point').waitFor();
    await phone.goTo(`retailers?connectionId=${connection.id}`);
    await phone.waitForText('Asha Stores');
    await phone.openTab('Items');
    await phone.openTab('Retailers');
    await phone.control('button', 'Accept Fresh Point').waitFor();
  });

  test('a shop’s page shows its activity, and Disconnect first says what it will do', async () => {
    const pair = await tradingPair(server.url);
    const confirmed = await orderTomorrow(pair, { slot: 'evening' });
    await ok(pair.dairy.patch(`/orders/${confirmed.id}/status`, { status: 'confirmed' }));
    await orderTomorrow(pair, { repeat: { weekdays: [1, 3] } });
    const shopPhone = await server.openPhone(pair.shop, { path: `distributors/${pair.dairy.uid}` });
    await shopPhone.waitForText('Items and prices');
    const phone = await server.openPhone(pair.dairy, { path: 'retailers' });
    await phone.tap(/^Asha Stores/);
    for (const name of ['Orders: 2', /^Thu 7 Jan, morning/, 'Call Asha Stores', 'Order history']) {
      await phone.control('button', name).waitFor();
    }
    await phone.waitForText('Morning · Mon and Wed');
    await phone.assertAccessible();

    await phone.tap('Order history');
    await phone.control('button', /Thu 7 Jan, evening/).waitFor();
    await phone.tap('Back');

    await phone.tap('Disconnect');
    await phone.waitForText('1 pending order will be cancelled.');
    await phone.waitForText('1 standing order will be paused.');
    await phone.tap('Disconnect');
    await phone.waitForText('No shops yet');
    await shopPhone.waitForText('Not connected');
    assert.equal(await shopPhone.text('Items and prices').count(), 0);
    assert.deepEqual((await statusesOf(pair.shop, '/orders')).sort(), ['cancelled', 'confirmed']);
  });

  test('a distributor’s page shows prices and hours live, and the shop can leave', async () => {
    const pair = await tradingPair(server.url);
    const { shop, dairy, toned } = pair;
    await orderTomorrow(pair);
    const phone = await server.openPhone(shop, { path: 'distributors' });
    await phone.tap(/^Sahyadri Dairy/, 'button');
    await phone.waitForText('₹56.00 / L');
    await phone.waitForText('Order by 06:00 on the day');
    await phone.control('button', 'Call Sahyadri Dairy').waitFor();
    await phone.control('button', 'Add a standing order').waitFor();
    await phone.assertAccessible();

    await ok(dairy.patch(`/items/${toned.id}`, { price: 5800 }));
    const hours = { morning: { daysBefore: 1, time: '21:00' }, evening: { daysBefore: 0, time: '14:00' } };
    await ok(dairy.put('/me/ordering', { ...hours, closedDates: ['2027-01-26'] }));
    for (const words of ['₹58.00 / L', 'Order by 21:00 the day before', 'Tue 26 Jan'])
      await phone.waitForText(words);

    await phone.tap('Leave distributor');
    await phone.waitForText('1 pending order will be cancelled.');
    await phone.tap('Go back');
    assert.deepEqual(await statusesOf(shop, '/connections'), ['accepted']);
    await phone.tap('Leave distributor');
    await phone.waitForText('Leave Sahyadri Dairy?');
    await phone.tap('Leave distributor');
    await phone.control('button', 'Ask again: Sahyadri Dairy').waitFor();
    assert.deepEqual(await statusesOf(shop, '/orders'), ['cancelled']);

    await ok(dairy.delete('/account'));
    await phone.page.reload();
    await phone.waitForText('Search for your distributor to start ordering');
  });
});

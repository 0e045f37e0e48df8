import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../server/test/support/client.js';
import { TODAY, TOMORROW } from '../server/test/support/clock.js';
import { openDairy } from './support/dairy.js';
import { recordSharing } from './support/sharing.js';
import { inBrowser } from './support/suite.js';

const counter = (phone, name) => phone.control('button', name);

inBrowser('The dashboard and ordering hours', (server) => {
  test('counters, quantities and the chart are live, and a counter opens its orders', async () => {
    const trade = await openDairy(server.url);
    const phone = await server.openPhone(trade.dairy);
    await counter(phone, 'Total orders: 0').waitFor();

    const tonight = { deliveryDate: TODAY, slot: 'evening' };
    await trade.move(await trade.place(trade.shop, tonight), 'confirmed', 'delivered');
    await trade.addOrder('Balaji Kirana', { ...tonight, quantity: 5 });
    const { order } = await trade.addOrder('Daily Needs', { ...tonight, quantity: 100 });
    await trade.move(order, 'confirmed', 'cancelled');

    for (const name of ['Cancelled: 1', 'Total orders: 2', 'Pending: 1', 'Confirmed: 0', 'Delivered: 1']) {
      await counter(phone, name).waitFor();
    }
    await phone.control('row', 'Toned milk, L 0 15 15').waitFor();
    await phone.control('img', /Tue 5 Jan: 0, Wed 6 Jan: 1$/).waitFor();
    await phone.assertAccessible();

    await counter(phone, 'Cancelled: 1').tap();
    await phone.waitForText('Daily Needs');
    assert.equal(await phone.text('Balaji Kirana').count(), 0);
    await phone.openTab('Dashboard');
    await counter(phone, 'Total orders: 2').tap();
    await phone.waitForText('Balaji Kirana');
  });

  test("the plant's order is shared in two taps, and keeps standing orders and the estimate apart", async () => {
    const trade = await openDairy(server.url);
    await ok(trade.dairy.patch(`/items/${trade.toned.id}`, { perCrate: 12 }));
    await trade.place(trade.shop, { quantity: 12, repeat: { weekdays: [6] } });
    const { shop } = await trade.addOrder('Balaji Kirana', { quantity: 30 });
    await trade.addOrder('Daily Needs', { deliveryDate: '2027-01-09', slot: 'evening', quantity: 5 });
    const phone = await server.openPhone(trade.dairy);
    const shared = await recordSharing(phone);

    const taps = await phone.countTaps(async () => {
      await phone.tap('See tomorrow');
      await phone.control('row', 'Toned milk, L 3 crates + 6 L 42 0 42').waitFor();
      await phone.tap('Share quantities');
    });
    assert.equal(taps, 2);
    assert.equal(await shared(), 'Sahyadri Dairy\n\nThu 7 Jan, morning\nToned milk: 42 L (3 crates + 6 L)');

    await phone.field('Date').fill('2027-01-09');
    await phone.control('row', 'Toned milk, L 3 crates + 11 L 5 12 ~30 47').waitFor();
    await phone.assertAccessible();
    await phone.tap('Share quantities');
    assert.deepEqual((await shared()).split('\n\n').slice(1), [
      'Sat 9 Jan, morning\nToned milk: 42 L (3 crates + 6 L), of which 30 estimated',
      'Sat 9 Jan, evening\nToned milk: 5 L',
    ]);
    await phone.tap('Morning');
    await phone.control('row', 'Toned milk, L 3 crates + 6 L 0 12 ~30 42').waitFor();

    await phone.tap('See those shops');
    await phone.waitForText('No order yet for Sat 9 Jan');
    await phone.waitForText('1 shop has a standing order coming and is not listed.');
    await phone.control('button', 'Order for Balaji Kirana').waitFor();
    assert.equal(await phone.control('button', /^Order for/).count(), 1);
    await phone.openTab('Dashboard');

    await trade.place(shop, { deliveryDate: '2027-01-09', quantity: 24 });
    await phone.control('row', 'Toned milk, L 3 crates 24 12 36').waitFor();
    await phone.waitForText('₹1,624.00');
  });

  test('the estimate follows a holiday, and goes when its slot closes', async () => {
    const trade = await openDairy(server.url);
    await trade.place(trade.shop, { quantity: 10 });
    const { shop } = await trade.addOrder('Balaji Kirana', { quantity: 30 });
    server.clock.set('2027-01-08T05:00+05:30');
    const phone = await server.openPhone(trade.dairy);
    await phone.waitForText('~40');
    await ok(shop.post('/holidays', { from: '2027-01-08', to: '2027-01-08' }));
    await phone.waitForText('~10');

    // Any answer sets the phone's clock, and this one fetches nothing of the Dashboard's.
    server.clock.set('2027-01-08T06:01+05:30');
    await phone.tap('Order history');
    await phone.waitForText('Nothing delivered');
    await phone.tap('Back');
    await phone.waitForText('No orders for this day');
  });

  test('ordering hours are offered once, checked and saved', async () => {
    const { dairy } = await openDairy(server.url);
    const phone = await server.openPhone(dairy);

    await phone.tap('Set ordering hours');
    await phone.field('Morning time').fill('07:00');
    await phone.waitForText('The morning slot closes by 06:00 at the latest');
    await phone.page.getByLabel('Morning closes').selectOption({ label: 'Day before' });
    await phone.field('Morning time').fill('21:30');
    await phone.assertAccessible();
    await phone.tap('Save hours');

    await counter(phone, 'Total orders: 0').waitFor();
    assert.equal(await phone.text('Set ordering hours').count(), 0);
    const { morning, evening } = await ok(dairy.get('/me/ordering'));
    assert.deepEqual(morning, { daysBefore: 1, time: '21:30', offered: true });
    assert.deepEqual(evening, { daysBefore: 0, time: '24:00', offered: true });
  });

  test('closing a date offers to reject and cancel its orders, or to keep them; no date that was picked stays open', async () => {
    const trade = await openDairy(server.url);
    const [pending, confirmed] = (await trade.addOrders(2)).map(({ order }) => order);
    await trade.move(confirmed, 'confirmed');
    const closedDates = async () => (await ok(trade.dairy.get('/me/ordering'))).closedDates;
    const phone = await server.openPhone(trade.dairy, { path: 'profile/hours' });

    await phone.field('Date to close').fill(TOMORROW);
    await phone.tap('Close Thu 7 Jan');
    await phone.waitForText('Thu 7 Jan has 2 open orders');
    await phone.tap('Keep the orders');
    assert.deepEqual(await closedDates(), [TOMORROW]);
    assert.equal((await trade.read(pending)).status, 'pending');

    await phone.tap('Reject or cancel');
    await phone.tap('Closed for a holiday');
    await phone.tap('Cancel 2 orders');
    await phone.waitForText('Shops with the app have been told');
    assert.equal((await trade.read(pending)).rejectReason, 'Closed for a holiday');
    assert.equal((await trade.read(confirmed)).cancelReason, 'Closed for a holiday');

    await phone.tap('Reopen Thu 7 Jan');
    await phone.waitForNoText('Reopen');
    assert.deepEqual(await closedDates(), []);

    let arrive;
    const slowLink = new Promise((resolve) => (arrive = resolve));
    await phone.context.route('**/closed-dates/2027-01-11', (route) => slowLink.then(() => route.continue()));
    await phone.field('Date to close').fill('2027-01-11');
    await phone.tap('Close Mon 11 Jan');
    await phone.field('Date to close').fill('2027-01-12');
    await phone.tap('Close Tue 12 Jan');
    await phone.field('Date to close').fill('2027-01-13');
    arrive();
    await phone.waitForText('Mon 11 Jan');
    await phone.field('Morning time').fill('05:00');
    await phone.waitForText('Saving also closes Wed 13 Jan.');
    await phone.assertAccessible();
    await phone.tap('Save hours');
    await phone.waitForText('Ordering hours saved, and Wed 13 Jan is closed');
    assert.deepEqual(await closedDates(), ['2027-01-11', '2027-01-12', '2027-01-13']);
  });
});

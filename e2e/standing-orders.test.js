import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../rules/dates.js';
import { runStandingOrders } from '../server/standing-orders/job.js';
import { day, line, openShop } from '../server/test/standing-orders/support/shop.js';
import { ok } from '../server/test/support/client.js';
import { enterQuantities } from './support/order-form.js';
import { waitUntilReadyForOffline } from './support/storage.js';
import { inBrowser } from './support/suite.js';

const PENDING = '01-07 pending 12 Toned milk';
const CANCELLED = '01-07 cancelled 12 Toned milk';

inBrowser('Standing orders', (server) => {
  const standingOrdersOf = async (shop) => (await ok(shop.get('/standing-orders'))).data;

  /** A daily standing order with tomorrow's order made, open on the shop's phone. */
  async function openRunning() {
    const pair = await openShop(server.url);
    const standingOrder = await pair.stand();
    await runStandingOrders(server.context);
    const phone = await server.openPhone(pair.shop, { path: `standing-orders/${standingOrder.id}` });
    await phone.waitForText('Ordered: 12 L of Toned milk');
    return { ...pair, standingOrder, phone };
  }

  test('Repeat says what will happen, and works through the offline queue', async () => {
    const { shop, ledger } = await openShop(server.url);
    const phone = await server.openPhone(shop);
    await phone.tap('New order');
    await enterQuantities(phone, { 'Toned milk': 12 });
    await phone.tap('Repeat');
    await phone.tap('Monday');
    await phone.waitForText(/^Every Mon and Thu, in the morning\..* It repeats from Mon 11 Jan/);
    await phone.tap('Every day');
    await phone.waitForText(/^Every day, in the morning\..* It repeats from Fri 8 Jan/);
    await phone.assertAccessible();

    await waitUntilReadyForOffline(phone);
    await phone.goOffline();
    await phone.tap(/^Place order/);
    await phone.waitForText('Waiting to sync');
    await phone.goOnline();
    await phone.waitForText('Pending');
    assert.deepEqual(await ledger(), [PENDING]);

    await phone.openTab('Distributors');
    await phone.tap(/^Sahyadri Dairy/);
    await phone.tap(/^Morning · Every day.* Next delivery tomorrow, Thu 7 Jan/);
    await phone.waitForText('Next 14 days');
  });

  test('a day is skipped and brought back with one tap each', async () => {
    const { phone, ledger } = await openRunning();
    await phone.assertAccessible();
    assert.equal(await phone.countTaps(() => phone.tap('Skip Thu 7 Jan')), 1);
    await phone.waitForText('Next delivery Fri 8 Jan');
    assert.deepEqual(await ledger(), [CANCELLED]);

    await phone.tap('Undo skip of Thu 7 Jan');
    await phone.waitForText('Ordered: 12 L of Toned milk');
    assert.deepEqual(await ledger(), [CANCELLED, PENDING]);
  });

  test("one day's quantities change in two taps, and tomorrow's order follows", async () => {
    const { phone, ledger } = await openRunning();
    async function changeDay(date, quantity) {
      await phone.tap(`Change ${date}`);
      await phone.field('Quantity of Toned milk').fill(quantity);
      await phone.tap('Save');
    }
    assert.equal(await phone.countTaps(() => changeDay('Sat 9 Jan', '20')), 2);
    await phone.waitForText('Changed for this day: 20 L of Toned milk');
    await phone.tap('Undo change to Sat 9 Jan');
    await phone.waitForNoText(/^Changed for this day/);

    await changeDay('Thu 7 Jan', '5');
    await phone.waitForText('Ordered: 5 L of Toned milk');
    assert.deepEqual(await ledger(), ['01-07 pending 5 Toned milk']);
  });

  test('an edit keeps an inactive item, and offers to update the order already made', async () => {
    const { phone, shop, standingOrder, change, setItem, toned, curd, ledger } = await openRunning();
    await change(standingOrder, { lines: [line(toned, 12), line(curd, 6)] });
    await setItem(curd, { active: false });
    await phone.waitForText("₹672.00 at today's prices");
    await phone.waitForText('Curd 400 g is not available');
    await phone.waitForText('As usual, but no Curd 400 g');

    await phone.tap('Edit');
    await phone.waitForText('Curd 400 g, 6 packs');
    await phone.tap('More Toned milk');
    await phone.assertAccessible();
    await phone.tap('Save');
    await phone.tap('Save and update Thu 7 Jan');
    await phone.waitForText('Ordered: 13 L of Toned milk');
    assert.deepEqual(await ledger(), ['01-07 pending 13 Toned milk']);
    assert.deepEqual(
      (await standingOrdersOf(shop))[0].lines.map(({ quantity }) => quantity),
      [13, 6],
    );
  });

  test('a weekday that another standing order has leads to that one', async () => {
    const { shop, stand } = await openShop(server.url);
    await stand({ weekdays: [0, 6] });
    const { id } = await stand({ weekdays: [1] });
    const phone = await server.openPhone(shop, { path: `standing-orders/${id}` });
    await phone.tap('Tuesday');
    await phone.tap('Save days');
    await phone.control('button', 'Skip Tue 12 Jan').waitFor();
    await phone.tap('Sunday');
    await phone.tap('Save days');
    await phone.tap('Edit that one');
    await phone.waitForText('Next delivery Sat 9 Jan');
  });

  test("pausing offers to cancel tomorrow's order, and resuming places it afresh", async () => {
    const { phone, shop, ledger } = await openRunning();
    await phone.tap('Standing order on');
    await phone.tap('Pause and cancel Thu 7 Jan');
    await phone.waitForText('Paused until you switch it on');
    await phone.tap('Standing order on');
    await phone.waitForText('Ordered: 12 L of Toned milk');
    assert.deepEqual(await ledger(), [CANCELLED, PENDING]);

    await phone.tap('Pause until…');
    await phone.tap('3 days');
    await phone.tap('Pause until Sun 10 Jan');
    await phone.tap('Pause and keep the order');
    await phone.waitForText('Paused until Sun 10 Jan. Next delivery tomorrow, Thu 7 Jan');
    assert.equal((await standingOrdersOf(shop))[0].resumeOn, day(4));
    assert.deepEqual(await ledger(), [CANCELLED, PENDING]);
  });

  test('deleting says that a confirmed order still comes', async () => {
    const { phone, shop, dairy, move, orders, ledger } = await openRunning();
    await move(dairy, (await orders())[0], 'confirmed');
    await phone.waitForText('Confirmed');
    await phone.tap('Delete');
    await phone.waitForText(/The order for Thu 7 Jan is still coming/);
    await phone.tap('Delete');
    await phone.waitForText('Standing order deleted');
    await phone.waitForNoText('Next 14 days');
    assert.deepEqual([await standingOrdersOf(shop), await ledger()], [[], ['01-07 confirmed 12 Toned milk']]);
  });

  test('offline, the days still show and a skip says that it needs a connection', async () => {
    const { phone, ledger } = await openRunning();
    await phone.goOffline();
    await phone.waitForText(/^Offline/);
    await phone.tap('Skip Thu 7 Jan');
    await phone.waitForText(/needs a connection/);
    assert.deepEqual(await ledger(), [PENDING]);
  });

  test('the Orders tab gives the reason for whatever stops or shrinks a repetition', async () => {
    const { shop, dairy, connection, stand, setItem, setHours, toned, fullCream, curd } = await openShop(
      server.url,
    );
    await stand({ lines: [line(toned, 12), line(curd, 6)] });
    await stand({ slot: 'evening', lines: [line(fullCream, 4)] });
    await setItem(curd, { active: false });
    await setItem(fullCream, { unit: 'crate' });
    await runStandingOrders(server.context);
    const today = await server.openPhone(shop);
    await today.waitForText('Smaller morning order: Curd 400 g is not available');
    await today.waitForText('Full cream is now sold in another unit');

    await setHours({ closedDates: [day(4)] });
    server.clock.advance(3 * DAY_MS);
    await runStandingOrders(server.context);
    const phone = await server.openPhone(shop);
    const row = (words) => phone.control('button', new RegExp(`^Morning .*${words} Not coming`));
    await row('Ordering closed before it could be placed').waitFor();
    await row('The distributor is closed').waitFor();
    await phone.assertAccessible();

    await ok(dairy.patch(`/connections/${connection.id}`, { status: 'disconnected' }));
    await row('You are not connected to this distributor').first().tap();
    await phone.waitForText(/^You are not connected to Sahyadri Dairy/);
  });

  test("the distributor sees a shop's standing orders, live", async () => {
    const { dairy, connection, stand, change } = await openShop(server.url);
    const standingOrder = await stand({ weekdays: [1, 3, 5] });
    const phone = await server.openPhone(dairy, { path: `retailers/${connection.id}` });
    await phone.waitForText('Morning · Mon, Wed and Fri');
    await change(standingOrder, { skipDates: [day(2)] });
    await phone.waitForText('Skips 8 Jan');
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../rules/dates.js';
import { runStandingOrders } from '../server/standing-orders/job.js';
import { day, line, openShop } from '../server/test/standing-orders/support/shop.js';
import { ok } from '../server/test/support/client.js';
import { listShop } from '../server/test/support/people.js';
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

  test('a day is skipped and brought back with one tap each, and a second tap undoes neither', async () => {
    const { phone, ledger } = await openRunning();
    await phone.assertAccessible();
    const skip = await phone.control('button', 'Skip Thu 7 Jan').boundingBox();
    assert.equal(await phone.countTaps(() => phone.tap('Skip Thu 7 Jan')), 1);
    await phone.waitForText('Next delivery Fri 8 Jan');
    assert.deepEqual(await ledger(), [CANCELLED]);

    const undo = await phone.control('button', 'Undo skip of Thu 7 Jan').boundingBox();
    assert.ok(undo.x + undo.width <= skip.x, 'Undo stands clear of where Skip was');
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
    await phone.tap('Skip Sat 9 Jan');
    await phone.tap('Undo skip of Sat 9 Jan');
    await phone.tap('Change Sat 9 Jan');
    await phone.tap('Use the usual quantities');
    await phone.waitForText('Sat 9 Jan is back to the usual quantities');
    await phone.waitForNoText(/^Changed for this day/);

    await changeDay('Thu 7 Jan', '5');
    await phone.waitForText('Ordered: 5 L of Toned milk');
    assert.deepEqual(await ledger(), ['01-07 pending 5 Toned milk']);
  });

  test('an edit updates the order already made, and takes no inactive item off it', async () => {
    const { phone, shop, standingOrder, change, setItem, toned, curd, ledger } = await openRunning();
    await change(standingOrder, { lines: [line(toned, 12), line(curd, 6)], madeOrders: 'follow' });
    await setItem(curd, { active: false });
    await phone.waitForText('not available');
    await phone.waitForText('Only 12 L of Toned milk');

    await phone.tap('Edit Every day');
    await phone.waitForText('Curd 400 g, 6 packs');
    await phone.tap('More Toned milk');
    await phone.assertAccessible();
    await phone.tap('Save');
    await phone.tap('Save and update Thu 7 Jan');
    await phone.waitForText('Ordered: 13 L of Toned milk, 6 packs of Curd 400 g');
    assert.deepEqual(await ledger(), ['01-07 pending 13 Toned milk, 6 Curd 400 g']);
    assert.deepEqual(
      (await standingOrdersOf(shop))[0].lines.map(({ quantity }) => quantity),
      [13, 6],
    );
  });

  test('a new one starts on the first free day, and gets other quantities on Sunday', async () => {
    const { shop, dairy, order, ledger } = await openShop(server.url);
    await order(day(1));
    const phone = await server.openPhone(shop, { path: `distributors/${dairy.uid}` });
    await phone.tap('Add a standing order');
    await phone.waitForText(/^Every day, in the morning\. It starts on Fri 8 Jan/);
    await phone.tap('Start');
    await phone.waitForText('Add at least one item');
    await enterQuantities(phone, { 'Toned milk': 10 });
    await phone.assertAccessible();
    await phone.tap('Start');
    await phone.waitForText('Next from this standing order: Fri 8 Jan');
    await phone.waitForText('Also coming from Sahyadri Dairy: Thu 7 Jan (morning).');

    await phone.tap('Other quantities on some days');
    await phone.tap('Sunday');
    await phone.tap('Save');
    await phone.waitForText(/^These are the usual quantities/);
    await phone.type('Quantity of Toned milk', 20);
    await phone.assertAccessible();
    await phone.tap('Save');
    await phone.waitForText('Mon to Sat');
    await phone.waitForText('20 L');
    const [{ startsOn, lines, weekdayLines }] = await standingOrdersOf(shop);
    assert.deepEqual(
      [startsOn, lines[0].quantity, weekdayLines[0].weekdays, weekdayLines[0].lines[0].quantity],
      [day(2), 10, [0], 20],
    );
    assert.deepEqual(await ledger(), [PENDING]);

    await phone.tap('Edit Sunday');
    await phone.tap('Use the usual quantities');
    await phone.waitForText('Every day');
  });

  test('each of a pair speaks for the other, until they are joined', async () => {
    const { shop, stand, toned } = await openShop(server.url);
    await stand({ weekdays: [0], lines: [line(toned, 20)] });
    const { id } = await stand({ weekdays: [1, 2, 3, 4, 5, 6] });
    const phone = await server.openPhone(shop, { path: `standing-orders/${id}` });
    const sundays = /Still coming from Sahyadri Dairy: Sun 10 Jan \(morning\) and Sun 17 Jan \(morning\)\./;
    await phone.tap('Standing order on');
    await phone.waitForText(sundays);
    await phone.tap('Pause');
    await phone.waitForText('Paused until you switch it on');
    await phone.waitForText(new RegExp(`^This standing order makes no new orders.*${sundays.source}`));
    await phone.tap('Standing order on');

    await phone.tap('Pause until…');
    await phone.tap('3 days');
    await phone.waitForText(/Starts again on Mon 11 Jan\.$/);
    await phone.tap('Close');

    await phone.tap('Edit Mon to Sat');
    await phone.tap('Sunday');
    await phone.tap('Save');
    await phone.waitForText('That day is taken');
    await phone.tap('Go back');
    await phone.tap('Sunday');
    await phone.tap('Back');

    await phone.tap('Join the two');
    await phone.tap('Join them');
    await phone.control('button', 'Edit Sunday').waitFor();
    assert.equal((await standingOrdersOf(shop)).length, 1);
  });

  test('a slot that stops is said to both sides, and its standing order moves in one request', async () => {
    const { phone, dairy, shop, ledger } = await openRunning();
    const office = await server.openPhone(dairy, { path: 'profile/hours' });
    await office.tap('Deliver in the morning');
    await office.waitForText(/1 standing order stops, with a notice and an offer to move to the evening/);
    await office.assertAccessible();
    await office.tap('Save hours');

    await phone.tap('Move it to the evening');
    await phone.tap('Save and keep the order');
    await phone.waitForText('Next delivery tomorrow, Thu 7 Jan, in the morning');
    await phone.waitForText('Ordered for the morning: 12 L of Toned milk');
    assert.deepEqual([(await standingOrdersOf(shop))[0].slot, await ledger()], ['evening', [PENDING]]);

    await phone.openTab('Orders');
    await phone.tap('New order');
    assert.equal(await phone.control('radio', /^Morning.*Not offered/).isDisabled(), true);
  });

  test('a day that can be had again is ordered in one tap, and never unasked', async () => {
    const { shop, stand, setHours, setItem, fullCream, ledger } = await openShop(server.url);
    await stand();
    const evening = await stand({ slot: 'evening', lines: [line(fullCream, 4)] });
    await setHours({ closedDates: [day(1)] });
    await runStandingOrders(server.context);
    await setItem(fullCream, { active: false });
    const phone = await server.openPhone(shop);
    await phone.waitForText('The distributor is closed');
    await setHours({ closedDates: [] });
    await phone.waitForText(/^This was stopped, and can be had again/);
    assert.deepEqual(await ledger(), []);
    await phone.tap('Order Thu · ₹672.00');
    await phone.waitForText('Ordered for Thu');

    await phone.goTo(`standing-orders/${evening.id}`);
    await phone.tap('Change Thu 7 Jan');
    await setItem(fullCream, { active: true });
    await phone.field('Quantity of Full cream').waitFor();
    await phone.tap('Save');
    await phone.waitForText('Ordered: 4 L of Full cream');
    assert.deepEqual(await ledger(), [PENDING, '01-07 pending 4 Full cream']);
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

  test('a weekday that is taken off and put back keeps tomorrow', async () => {
    const { phone, ledger } = await openRunning();
    async function toggleThursday(edit) {
      await phone.tap(edit);
      await phone.tap('Thursday');
      await phone.tap('Save');
    }
    await toggleThursday('Edit Every day');
    await phone.tap('Save and cancel Thu 7 Jan');
    await toggleThursday(/^Edit Mon, Tue, Wed, Fri/);
    await phone.waitForText('Ordered: 12 L of Toned milk');
    assert.deepEqual(await ledger(), [CANCELLED, PENDING]);
  });

  test('deleting says that a confirmed order still comes', async () => {
    const { phone, shop, dairy, move, orders, ledger } = await openRunning();
    await move(dairy, (await orders())[0], 'confirmed');
    await phone.waitForText('Confirmed');
    await phone.tap('Delete');
    await phone.waitForText(/The order for Thu 7 Jan stays as it is\. It is already confirmed/);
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

  test("the distributor sees a shop's standing orders live, with what it cannot supply", async () => {
    const { dairy, connection, stand, change, setItem, toned } = await openShop(server.url);
    const standingOrder = await stand({ weekdays: [1, 3, 5] });
    const phone = await server.openPhone(dairy, { path: `retailers/${connection.id}` });
    await phone.waitForText('Morning · Mon, Wed and Fri');
    await change(standingOrder, { skipDates: [day(2)] });
    await phone.waitForText('Skips 8 Jan');
    await setItem(toned, { unit: 'crate' });
    await phone.waitForText('now in another unit');
  });

  test("a distributor starts, restores, skips and deletes a listed shop's standing order", async () => {
    const { dairy, setHours } = await openShop(server.url);
    const listed = await listShop(dairy, { businessName: 'Joshi Tea Stall' });
    const phone = await server.openPhone(dairy, { path: `retailers/${listed.id}` });
    await phone.tap('Add a standing order');
    await enterQuantities(phone, { 'Toned milk': 8 });
    await phone.tap('Start');
    await phone.waitForText('Joshi Tea Stall · Morning');
    await setHours({ closedDates: [day(1)] });
    await runStandingOrders(server.context);
    await setHours({ closedDates: [] });
    await phone.waitForText('Not ordered');
    await phone.tap('Order for Thu 7 Jan');
    await phone.waitForText('Ordered: 8 L of Toned milk');
    await phone.tap('Skip Sat 9 Jan');
    await phone.waitForText('Skipped');
    await phone.assertAccessible();

    await phone.tap('Delete');
    await phone.waitForText(/Nothing else goes to Joshi Tea Stall/);
    await phone.tap('Delete and cancel Thu 7 Jan');
    await phone.control('button', 'Add a standing order').waitFor();
    const orders = (await ok(dairy.get('/orders'))).data;
    assert.deepEqual(
      [await standingOrdersOf(dairy), orders.map(({ status }) => status)],
      [[], ['cancelled']],
    );
  });
});

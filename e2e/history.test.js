import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { datesFrom } from '../rules/dates.js';
import { SLOTS } from '../rules/slots.js';
import { ok } from '../server/test/support/client.js';
import { TOMORROW } from '../server/test/support/clock.js';
import { openDairy } from './support/dairy.js';
import { recordSharing } from './support/sharing.js';
import { inBrowser } from './support/suite.js';

const orderCards = (phone) => phone.control('button', /₹/);

// A toast's "Open" is no part of the screen.
const buttonsOn = (phone) =>
  phone.control('button', /^(?!Open$)/).evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));

function scrollUntil(phone, words) {
  return phone.page.waitForFunction((sought) => {
    for (const box of document.querySelectorAll('div')) box.scrollTop += 600;
    return document.body.innerText.includes(sought);
  }, words);
}

inBrowser('History and order detail', (server) => {
  test('a distributor pages back, and filters by dates and by a disconnected or deleted shop', async () => {
    const trade = await openDairy(server.url);
    const [left, deleted] = [await trade.addShop('Balaji Kirana'), await trade.addShop('Daily Needs')];
    await trade.place(deleted, { quantity: 777 });
    for (const deliveryDate of datesFrom('2027-01-08', 13)) {
      const ofDay = SLOTS.flatMap((slot) =>
        [trade.shop, left].map((shop) => trade.place(shop, { deliveryDate, slot })),
      );
      await Promise.all(ofDay);
    }
    await ok(trade.dairy.patch(`/connections/${left.connection.id}`, { status: 'disconnected' }));
    await ok(deleted.delete('/account'));
    const phone = await server.openPhone(trade.dairy);

    await phone.tap('Order history');
    await phone.waitForText('Wed 20 Jan, morning');
    await phone.assertAccessible();
    await scrollUntil(phone, 'Deleted account');
    const oldest = phone.control('button', /^Deleted account/);
    await oldest.tap({ trial: true });
    const place = await oldest.boundingBox();
    await oldest.tap();
    await phone.waitForText('Timeline');
    await phone.tap('Back');
    await oldest.waitFor();
    assert.deepEqual(await oldest.boundingBox(), place, 'Back returns to the same place');

    await phone.tap('All shops');
    await phone.tap(/^Deleted account/);
    await phone.waitForText('777 L');
    assert.equal(await orderCards(phone).count(), 1);

    await phone.tap('Deleted account');
    await phone.type('Search shops', 'BALAJI');
    await phone.waitForNoText('Asha Stores');
    await phone.tap(/^Balaji Kirana/);
    await phone.tap('All dates');
    await phone.field('From').fill('2027-01-09');
    await phone.field('To').fill('2027-01-09');
    await phone.tap('Done');
    await phone.waitForText('9 Jan');
    await phone.waitForText('Sat 9 Jan, evening');
    assert.equal(await phone.control('button', /^Balaji Kirana.*Sat 9 Jan/).count(), 2);
    assert.equal(await orderCards(phone).count(), 2);
  });

  test("last month's total is three taps from a shop's page, and is shared and saved as the shop sees it", async () => {
    const trade = await openDairy(server.url);
    const other = await trade.addShop('गुरुकृपा किराणा');
    const deliver = async (shop, order) =>
      trade.move(await trade.place(shop, order), 'confirmed', 'delivered');
    await deliver(trade.shop);
    await deliver(other, { quantity: 3 });
    const leftOpen = await trade.place(trade.shop, { slot: 'evening', quantity: 2 });
    server.clock.set('2027-02-01T04:30:00Z');
    await deliver(trade.shop, { deliveryDate: '2027-02-01', slot: 'evening', quantity: 100 });
    const phone = await server.openPhone(trade.dairy, { path: `retailers/${trade.connection.id}` });
    const shared = await recordSharing(phone);

    const taps = await phone.countTaps(async () => {
      for (const name of ['Order history', 'All dates', 'Last month']) await phone.tap(name);
      await phone.control('row', 'Toned milk 10 L ₹560.00').waitFor();
    });
    assert.equal(taps, 3);
    await phone.assertAccessible();
    await phone.tap('Share totals');
    assert.deepEqual((await shared()).split('\n\n'), [
      'Sahyadri Dairy · Asha Stores\n1 to 31 Jan 2027',
      'Toned milk: 10 L, ₹560.00',
      'Delivered: 1 order, ₹560.00',
      '1 earlier order is still open and is not counted.',
    ]);
    await trade.move(leftOpen, 'confirmed', 'delivered');
    await phone.control('row', 'Toned milk 12 L ₹672.00').waitFor();

    await phone.tap('Asha Stores');
    await phone.tap('All shops');
    await phone.tap('By shop');
    await phone.control('button', 'Asha Stores 2 orders ₹672.00').waitFor();
    await phone.assertAccessible();
    const [download] = await Promise.all([
      phone.page.waitForEvent('download'),
      phone.tap('Spreadsheet (CSV)'),
    ]);
    assert.equal(download.suggestedFilename(), 'statement-from-2027-01-01-to-2027-01-31.csv');
    assert.match(await readFile(await download.path(), 'utf8'), /^\ufeffDate,.*गुरुकृपा किराणा,.*,168\.00,INR/s);
    await phone.tap('गुरुकृपा किराणा 1 order ₹168.00');
    await phone.control('row', 'Toned milk 3 L ₹168.00').waitFor();
    await phone.goOffline();
    await phone.tap('Spreadsheet (CSV)');
    await phone.waitForText('No connection. Check your signal and try again.');

    const shopPhone = await server.openPhone(trade.shop, { path: 'history' });
    await shopPhone.waitForText('₹6,272.00');
    for (const name of ['All dates', 'Last month']) await shopPhone.tap(name);
    await shopPhone.control('row', 'Toned milk 12 L ₹672.00').waitFor();
  });

  test('a shop sees a final order with its reason and timeline but no action, and can order it again', async () => {
    const trade = await openDairy(server.url);
    const order = await trade.place(trade.shop, { quantity: 17, note: 'Back door' });
    await ok(trade.dairy.patch(`/orders/${order.id}/status`, { status: 'rejected', reason: 'Out of stock' }));
    const phone = await server.openPhone(trade.shop, { path: 'history' });

    await orderCards(phone).tap();
    for (const words of ['Out of stock', 'Back door', '₹952.00', 'today, 10:00 · by Sahyadri Dairy']) {
      await phone.waitForText(words);
    }
    assert.deepEqual(await buttonsOn(phone), ['Back']);
    await phone.assertAccessible();

    await phone.tap('Back');
    await phone.tap('Order again');
    assert.equal(await phone.field('Quantity of Toned milk').inputValue(), '17');
  });

  test("a shop's actions follow the order: edit while open, cancel while pending, then only a call", async () => {
    const trade = await openDairy(server.url);
    const order = await trade.place(trade.shop);
    const phone = await server.openPhone(trade.shop, { path: `orders/${order.id}` });
    await phone.control('button', 'Edit').waitFor();
    assert.deepEqual(await buttonsOn(phone), ['Back', 'Cancel order', 'Edit']);

    const hours = await ok(trade.dairy.get('/me/ordering'));
    await ok(
      trade.dairy.put('/me/ordering', {
        morning: hours.morning,
        evening: hours.evening,
        closedDates: [TOMORROW],
      }),
    );
    await phone.waitForText(/can no longer be edited/);
    assert.deepEqual(await buttonsOn(phone), ['Back', 'Cancel order']);

    await trade.move(order, 'confirmed');
    await phone.waitForText('Call Sahyadri Dairy');
    assert.deepEqual(await buttonsOn(phone), ['Back', 'Call Sahyadri Dairy']);
  });

  test('an edit made offline is shown as waiting, and cancelling a repeating order says what follows', async () => {
    const trade = await openDairy(server.url);
    const order = await trade.place(trade.shop, { repeat: { weekdays: [4] } });
    const phone = await server.openPhone(trade.shop, { path: `orders/${order.id}` });

    await phone.tap('Edit');
    await phone.type('Quantity of Toned milk', 12);
    await phone.goOffline();
    await phone.tap('Save changes');
    await phone.waitForText('Your change');
    await phone.waitForText('Waiting to sync');
    assert.ok(await phone.control('button', 'Cancel order').isDisabled());

    await phone.goOnline();
    await phone.waitForNoText('Your change');
    await phone.waitForText('₹672.00');
    await phone.tap('Cancel order');
    await phone.waitForText(/The standing order will not bring another for that day. It goes on/);
    await phone.tap('Cancel order');
    await phone.waitForText('Order cancelled');
    assert.equal((await trade.read(order)).status, 'cancelled');
  });
});

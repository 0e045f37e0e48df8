import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../server/test/support/client.js';
import { signUp } from '../server/test/support/people.js';
import { openDairy } from './support/dairy.js';
import { inBrowser } from './support/suite.js';

const itemsOf = async (dairy) => (await ok(dairy.get('/items'))).data;

inBrowser('Items', (server) => {
  test('an item is added with its price as people say it, and typing survives every mishap', async () => {
    const dairy = await signUp(server.url, 'distributor');
    const phone = await server.openPhone(dairy, { path: 'items' });
    await phone.waitForText('Add your first product');
    await phone.tap('Add item');

    await phone.type('Price', '1.200');
    await phone.tap('Save item');
    await phone.waitForText('Enter a name for this item');
    await phone.waitForText(/can be read two ways/);
    await phone.assertAccessible();

    await phone.type('Name', ' Paneer ');
    await phone.page.getByLabel('Unit').selectOption('kg');
    await phone.type('Price', 'Rs. ५६,50');
    await phone.type('Description (optional)', 'Fresh each morning');
    await phone.waitForText('Shops will see ₹56.50 / kg');
    await phone.tap('Back');
    await phone.tap('Keep editing');
    await phone.goOffline();
    await phone.tap('Save item');
    await phone.waitForText(/^No connection/);
    await phone.goOnline();
    await phone.tap('Save item');

    await phone.control('button', /^Paneer.*₹56.50 \/ kg.*Active/).waitFor();
    await phone.assertAccessible();
    const [{ name, unit, price }, ...others] = await itemsOf(dairy);
    assert.deepEqual([name, unit, price, others], ['Paneer', 'kg', 5650, []]);
  });

  test('only an item that was never ordered is deleted; another is made inactive', async () => {
    const trade = await openDairy(server.url);
    await trade.place(trade.shop, { repeat: { weekdays: [1] } });
    const phone = await server.openPhone(trade.dairy, { path: 'items' });

    await phone.tap(/^Full cream/);
    await phone.tap('Delete item');
    await phone.tap('Delete');
    await phone.tap(/^Toned milk/);
    await phone.tap('Delete item');
    await phone.waitForText(/1 standing order uses this item/);
    await phone.tap('Make inactive');
    await phone.tap('Supply it as ordered');

    await phone.control('button', /^Toned milk.*Inactive/).waitFor();
    assert.deepEqual(
      (await itemsOf(trade.dairy)).map(({ name, active }) => [name, active]),
      [
        ['Curd 400 g', true],
        ['Toned milk', false],
      ],
    );
  });

  test('a new unit and going inactive are explained, and a change from another phone is kept', async () => {
    const trade = await openDairy(server.url);
    await trade.place(trade.shop, { repeat: { weekdays: [1] } });
    const phone = await server.openPhone(trade.dairy, { path: 'items' });

    await phone.tap(/^Toned milk/);
    await phone.page.getByLabel('Unit').selectOption('crate');
    await phone.waitForText(/shops must enter them again.*1 standing order uses this item/);
    await phone.tap('Active', 'switch');
    await phone.waitForText(/^1 standing order uses this item. It will be left out until it is active/);
    await ok(trade.dairy.patch(`/items/${trade.toned.id}`, { price: 60_000 }));
    await phone.tap('Save item');
    await phone.waitForText('Toned milk is still on 1 open order');
    await phone.assertAccessible();
    await phone.tap('Supply it as ordered');

    await phone.control('button', /^Toned milk.*₹600.00 \/ crate.*Inactive/).waitFor();
  });
});

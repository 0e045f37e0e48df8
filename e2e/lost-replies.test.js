import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../server/test/support/client.js';
import { PASSWORD } from '../server/test/support/people.js';
import { openDairy } from './support/dairy.js';
import { inBrowser } from './support/suite.js';

/** The server gets every write, and the phone hears the reply only on try number `signal.heardOnTry`. */
async function loseReplies(phone) {
  const signal = { heardOnTry: 2 };
  const tries = new Map();
  await phone.context.route(
    ({ pathname }) => !/^\/(app|events)/.test(pathname),
    async (route) => {
      const key = route.request().headers()['idempotency-key'];
      tries.set(key, (tries.get(key) ?? 0) + 1);
      if (!key || tries.get(key) >= signal.heardOnTry) return route.continue();
      await route.fetch();
      await route.abort();
    },
  );
  return signal;
}

inBrowser('Lost replies', (server) => {
  test('a distributor adds one item however often it is saved, and is asked about a namesake and a price of 0', async () => {
    const { dairy } = await openDairy(server.url);
    const phone = await server.openPhone(dairy, { path: 'items' });
    const signal = await loseReplies(phone);
    await phone.tap('Add item');
    await phone.type('Name', 'toned  MILK');
    await phone.type('Price', '0');
    await phone.tap('Save item');
    await phone.waitForText('You already have Toned milk');
    await phone.tap('Save anyway');
    await phone.waitForText('Give it away free?');
    await phone.tap('Keep editing');

    signal.heardOnTry = Infinity;
    await phone.type('Name', 'Ghee');
    await phone.type('Price', '600');
    await phone.tap('Save item');
    await phone.waitForText(/may or may not have been done/);
    signal.heardOnTry = 2;
    await phone.type('Price', '620');
    await phone.tap('Save item');
    await phone.waitForText('Item saved');
    const ghee = (await ok(dairy.get('/items'))).data.filter(({ name }) => name === 'Ghee');
    assert.deepEqual(
      ghee.map(({ price }) => price),
      [62_000],
    );
  });

  test('Confirm all, Cancel order, Change password and Delete account each say that they worked', async () => {
    const { dairy, shop, place, addOrder } = await openDairy(server.url);
    await addOrder('Corner Shop');
    await addOrder('Tea Stall');
    const dairyPhone = await server.openPhone(dairy);
    await loseReplies(dairyPhone);
    await dairyPhone.openTab('Orders');
    await dairyPhone.tap(/^Confirm all/);
    await dairyPhone.tap('Confirm 2 orders');
    await dairyPhone.waitForText('2 orders confirmed');

    const order = await place(shop);
    const phone = await server.openPhone(shop, { path: `open?uid=${shop.uid}&type=order&id=${order.id}` });
    await loseReplies(phone);
    await phone.tap('Cancel order');
    await phone.control('dialog').getByRole('button', { name: 'Cancel order' }).tap();
    await phone.waitForText('Order cancelled');

    await phone.goTo('profile/password');
    await phone.type('Current password', PASSWORD);
    await phone.type('New password', 'warm milk at five');
    await phone.tap('Save password');
    await phone.waitForText('Password saved');

    await phone.goTo('profile');
    await phone.tap('Delete account');
    await phone.tap('Delete for good');
    await phone.waitForText('Your account has been deleted.');
  });
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ok } from '../server/test/support/client.js';
import { signUp } from '../server/test/support/people.js';
import { RELAY_SECRET, startRelay } from '../server/test/support/relay.js';
import { enterQuantities } from './support/order-form.js';
import { inBrowser } from './support/suite.js';

const OPEN_IN_APP = 'Have the app? Open this invite there';

const relay = await startRelay();
after(relay.stop);

inBrowser(
  'Invites',
  (server) => {
    async function newDairy() {
      const dairy = await signUp(server.url, 'distributor', { businessName: 'Sahyadri Dairy' });
      await ok(dairy.post('/items', { name: 'Toned milk', unit: 'L', price: 5600 }));
      return dairy;
    }

    test('a new shop goes from an invite link to its first order in 8 taps', async () => {
      const dairy = await newDairy();
      const dairyPhone = await server.openPhone(dairy, {
        path: 'retailers',
        permissions: ['clipboard-read', 'clipboard-write'],
      });
      await dairyPhone.tap('Invite shops');
      await dairyPhone.control('img', 'QR code of your invite link').waitFor();
      await dairyPhone.waitForText('This link works only on this computer');
      await dairyPhone.assertAccessible();
      await dairyPhone.tap('Copy link');
      await dairyPhone.waitForText('Link copied');
      const link = await dairyPhone.page.evaluate(() => navigator.clipboard.readText());
      await dairyPhone.tap('Back');

      const phone = await server.openPhone(null, { path: link });
      await phone.waitForText('Sahyadri Dairy invites you to order here.');
      const appLink = await phone.control('link', OPEN_IN_APP).getAttribute('href');
      assert.equal(appLink, `milkorders://app/invite/${dairy.uid}`);

      const taps = await phone.countTaps(async () => {
        await phone.type('Mobile number', '98220 55555');
        await phone.tap('Send code');
        // The code boxes take the keyboard by themselves.
        await phone.field('Code').and(phone.page.locator(':focus')).waitFor();
        await phone.page.keyboard.type(relay.taken.at(-1).code);
        await phone.type('Business name', 'Asha Stores');
        await phone.tap('Continue');
        await phone.waitForText('Sahyadri Dairy');
        await phone.tap('Send request');
        await dairyPhone.tap('Accept Asha Stores');
        await phone.tap('Place first order');
        await enterQuantities(phone, { 'Toned milk': 10 });
        await phone.tap('Place order');
      });

      await dairyPhone.control('tab', 'Orders, 1 waiting').waitFor();
      assert.deepEqual(
        (await ok(dairy.get('/orders'))).data.map(({ retailerName, total }) => [retailerName, total]),
        [['Asha Stores', 56000]],
      );
      assert.equal(taps, 8);
    });

    test('a signed-in shop lands on the result, which outlasts a reload', async () => {
      const dairy = await newDairy();
      const phone = await server.openPhone(await signUp(server.url, 'retailer'), {
        path: `invite/${dairy.uid}`,
      });
      await phone.control('link', OPEN_IN_APP).waitFor();
      await phone.assertAccessible();
      await phone.page.reload();
      await phone.tap('Send request');
      await phone.waitForText('Pending');

      await phone.openTab('Orders');
      await phone.openTab('Distributors');
      await phone.waitForText('Your distributors');
      await phone.waitForText('Sahyadri Dairy');
    });

    test('the link of a distributor that is gone says so', async () => {
      const dairy = await newDairy();
      await ok(dairy.delete('/account'));
      const phone = await server.openPhone(await signUp(server.url, 'retailer'), {
        path: `invite/${dairy.uid}`,
      });
      await phone.waitForText('This invite link does not work');
    });
  },
  { settings: { SMS_RELAY_URL: relay.url, RELAY_SECRET } },
);

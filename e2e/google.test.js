import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startGoogle } from '../server/test/support/google.js';
import { signUp } from '../server/test/support/people.js';
import { inBrowser } from './support/suite.js';

const google = await startGoogle();

function declareTests(server) {
  after(google.stop);

  async function openFrom(phone, name) {
    const [window] = await Promise.all([phone.context.waitForEvent('page'), phone.tap(name)]);
    return window;
  }

  test('the pop-up can be left, and then signs in', async () => {
    google.redirectUris.push(`${server.url}/app/sign-in`);
    const phone = await server.openPhone();
    await phone.field('Password').waitFor();
    await (await openFrom(phone, 'Continue with Google')).getByText('Cancel').click({ noWaitAfter: true });
    await (await openFrom(phone, 'Continue with Google')).getByText('Continue').click({ noWaitAfter: true });
    await phone.control('radio', /Retailer/).waitFor();
  });

  test("the page that a phone returns to offers Google's answer to the app, and keeps it out of the history", async () => {
    const phone = await server.openPhone(null, { path: '/auth/google/return#state=a&id_token=b' });
    const link = phone.page.getByRole('link', { name: 'Open Milk Orders' });
    assert.equal(await link.getAttribute('href'), 'milkorders://google#state=a&id_token=b');
    assert.equal(await phone.page.evaluate(() => location.hash), '');
    await phone.assertAccessible();
  });

  test('the privacy page opens from Sign in and from Profile', async () => {
    const shop = await signUp(server.url, 'retailer');
    for (const phone of [await server.openPhone(), await server.openPhone(shop, { path: 'profile' })]) {
      const page = await openFrom(phone, 'Privacy');
      await page.getByRole('heading', { name: 'How to delete it' }).waitFor();
    }
  });
}

inBrowser('Google sign-in and privacy', declareTests, { settings: google.settings });

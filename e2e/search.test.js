import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../rules/dates.js';
import { ok } from '../server/test/support/client.js';
import { connect, signUp } from '../server/test/support/people.js';
import { verifyPhone } from '../server/test/support/sms.js';
import { inBrowser } from './support/suite.js';

const BOX = 'Search by mobile number or email';
const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

const SPELLINGS = [
  '098200 12345',
  '+91-98200-12345',
  '0091 9820012345',
  '(982) 001-2345',
  '९८२००१२३४५',
  '\u202a+91 98200 12345\u202c',
  'tel:+919820012345',
  'https://wa.me/919820012345',
  'Godavari Milk: 98200 12345',
  '[9:15 am, 06/01/2027] Godavari: 98200 12345',
  'My email is ORDERS@GODAVARI.EXAMPLE',
  '  ORDERS@Godavari.Example ',
  'mailto:orders@godavari.example?subject=Milk',
];

inBrowser('Distributor search', (server) => {
  let godavariSignUp;
  const godavari = () =>
    (godavariSignUp ??= signUp(server.url, 'distributor', {
      businessName: 'Godavari Milk Agency',
      area: 'Baner',
      phone: '+919820012345',
      email: 'orders@godavari.example',
    }));

  async function newShop(options) {
    const dairy = await godavari();
    const shop = await signUp(server.url, 'retailer', { businessName: 'Asha Stores' });
    const phone = await server.openPhone(shop, { path: 'distributors', ...options });
    const searches = [];
    phone.page.on('request', (request) => {
      const { pathname, searchParams } = new URL(request.url());
      if (pathname === '/lookup') searches.push(searchParams.get('key'));
    });
    await phone.waitForText('Search for your distributor to start ordering');
    return { dairy, shop, phone, searches };
  }

  test('every spelling finds the one distributor', async () => {
    const { phone } = await newShop();
    await phone.assertAccessible();
    for (const spelling of SPELLINGS) {
      await phone.type(BOX, spelling);
      await phone.waitForText('Godavari Milk Agency');
      await phone.waitForText(
        spelling.includes('@') ? 'Baner · orders@godavari.example' : 'Baner · +91 98200 12345',
      );
      await phone.tap('Clear search');
      await phone.waitForNoText('Godavari Milk Agency');
    }

    await phone.type(BOX, 'Sai 91234 56789, Godavari 98200 12345');
    await phone.waitForText('Enter one number only');
    await phone.tap(/^Search for \+91\s98200/);
    await phone.waitForText('Godavari Milk Agency');
  });

  test('typing a number or an email key by key costs one search each', async () => {
    const { phone, searches } = await newShop();
    // The page's timers are held, so that a slow machine is not taken for a pause in the typing.
    await phone.page.clock.install();
    await phone.page.clock.pauseAt(Date.now() + MINUTE_MS);
    for (const text of ['98200 12345', 'orders@godavari.example']) {
      await phone.field(BOX).fill('');
      for (const letter of text) {
        await phone.field(BOX).press(letter);
        await phone.page.clock.runFor(400);
      }
      await phone.page.clock.runFor(1000);
      await phone.waitForText('Godavari Milk Agency');
    }
    assert.deepEqual(searches, ['+919820012345', 'orders@godavari.example']);
  });

  test('Paste takes a number or an invite link from a chat', async () => {
    const { phone, dairy } = await newShop(CLIPBOARD);
    for (const copied of [
      '+91 98200 12345\n',
      'Ph: 98200 12345\nEmail: orders@godavari.example',
      `Order your milk from us:\n${server.url}/app/invite/${dairy.uid}`,
    ]) {
      await phone.page.evaluate((text) => navigator.clipboard.writeText(text), copied);
      await phone.tap('Paste');
      await phone.control('button', 'Send request').waitFor();
      await phone.waitForText('Godavari Milk Agency');
      await phone.tap('Clear search');
    }
    await phone.type(BOX, '98200 12345 or sai@example.com');
    await phone.waitForText('Search for sai@example.com');
  });

  test('a match says whether its key is verified, and offers Open once connected', async () => {
    const { phone, shop } = await newShop();
    const dairy = await signUp(server.url, 'distributor', { businessName: 'Krishna Farms' });
    await phone.type(BOX, dairy.phone);
    await phone.waitForText(/^Unverified number/);
    await phone.assertAccessible();

    await ok(verifyPhone(server, dairy, dairy.phone));
    await phone.field(BOX).press('Enter');
    await phone.waitForText('Number verified by SMS');
    await phone.type(BOX, dairy.email);
    await phone.waitForText(/^Unverified email/);

    await connect(shop, dairy);
    await phone.waitForText('Accepted');
    await phone.page
      .getByRole('button', { name: 'Open', exact: true })
      .and(phone.page.locator(':not([role=status] *)'))
      .tap();
    await phone.waitForText('Items and prices');
  });

  test('unfinished and wrong input is named without a search', async () => {
    const { phone, searches } = await newShop();
    for (const [text, message] of [
      ['98200 123', 'This number is too short'],
      ['orders@godavari', 'Type the rest of the email'],
      ['Godavari', 'Enter a full email or mobile number'],
      ['9820012345, 9820054321', 'Enter one number only'],
    ]) {
      await phone.type(BOX, text);
      await phone.waitForText(message);
    }
    assert.deepEqual(searches, []);
  });

  test('no match offers an invitation: shared, or copied where there is no share sheet', async () => {
    const { phone, shop } = await newShop(CLIPBOARD);
    await phone.page.evaluate(() => (navigator.share = undefined));
    await phone.type(BOX, shop.email);
    await phone.waitForText('No distributor found');
    await phone.assertAccessible();
    await phone.tap('Invite them');
    await phone.waitForText(/^Message copied/);
    const copied = await phone.page.evaluate(() => navigator.clipboard.readText());
    assert.ok(copied.startsWith('Asha Stores') && copied.endsWith(`${server.url}/app/`), copied);

    await phone.page.evaluate(() => void (navigator.share = async ({ text }) => (window.shared = text)));
    await phone.tap('Invite them');
    assert.equal(await (await phone.page.waitForFunction(() => window.shared)).jsonValue(), copied);
  });

  test('a slow answer never replaces a newer one', async () => {
    const { phone } = await newShop();
    const other = await signUp(server.url, 'distributor', { businessName: 'Warana Milk' });
    const held = new Promise((resolve) => phone.page.route('**/lookup?key=*9820012345', resolve));
    await phone.type(BOX, '9820012345');
    await phone.waitForText('Searching…');
    await phone.type(BOX, other.email);
    await phone.waitForText('Warana Milk');

    const slowAnswer = phone.page.waitForEvent('requestfinished', (call) =>
      call.url().endsWith('9820012345'),
    );
    await (await held).continue();
    await slowAnswer;
    await phone.tap('Send request');
    await phone.waitForText('Pending');
    assert.equal((await ok(other.get('/connections'))).data.length, 1);
    assert.equal(await phone.text('Godavari Milk Agency').count(), 0);
  });

  test('a search made offline says so, and runs when the signal is back', async () => {
    const { phone } = await newShop();
    await phone.goOffline();
    await phone.type(BOX, '9820012345');
    await phone.waitForText('Searching needs a signal');
    await phone.goOnline();
    await phone.waitForText('Godavari Milk Agency');
  });

  test('the rate limit says to wait, and Try again then works', async () => {
    const { phone, shop } = await newShop();
    for (let search = 0; search < 30; search += 1) await ok(shop.get('/lookup?key=9820012345'));
    await phone.type(BOX, '9820012345');
    await phone.waitForText('Too many searches');
    server.clock.advance(MINUTE_MS);
    await phone.tap('Try again');
    await phone.waitForText('Godavari Milk Agency');
  });
});

import { test } from 'node:test';
import { ok } from '../server/test/support/client.js';
import { TOMORROW } from '../server/test/support/clock.js';
import { signUp, tradingPair } from '../server/test/support/people.js';
import { enterSmsCode } from './support/account.js';
import { EVERY_DAY, orderElsewhere } from './support/order-form.js';
import { assertFitsWidth } from './support/overflow.js';
import { inBrowser } from './support/suite.js';

// Each long name has 40 characters, and the dairy's has a word that is wider than a small phone's row.
const DAIRY = 'Venkatanarasimharajuvaripeta Dairy Farms';
const SHOP = 'श्री गुरुकृपा किराणा आणि जनरल स्टोअर्स';
const NEW_SHOP = 'Mahalakshmi Provision and General Stores';
const MILK = 'Pasteurised homogenised toned milk 500ml';
const SWEET = 'गाईचे ताजे दूध आणि मलईदार श्रीखंड';

const starting = (words) => new RegExp(`^${words}`);

/** Checks what the phone shows, once `words` say that it has loaded. */
async function check(phone, words) {
  await phone.waitForText(words);
  await assertFitsWidth(phone.page, 1280);
  await assertFitsWidth(phone.page, 320);
  await phone.assertAccessible();
}

/** Opens a screen from the one on show, checks it and comes back. */
async function visit(phone, control, words) {
  await phone.tap(control);
  await check(phone, words);
  await phone.tap('Back');
}

inBrowser('Layouts with long and Devanagari names', (server) => {
  async function openTrade() {
    const pair = await tradingPair(server.url, {
      dairy: { businessName: DAIRY, area: 'Ambegaon Budruk, Pune' },
      shop: { businessName: SHOP, area: 'नारायण पेठ' },
    });
    const addItem = (name, unit) => ok(pair.dairy.post('/items', { name, unit, price: 135_000 }));
    const lines = [
      [await addItem(MILK, 'ml-pack'), 120],
      [await addItem(SWEET, 'crate'), 24],
    ];
    await orderElsewhere(pair, TOMORROW, lines, { note: SHOP, repeat: { weekdays: EVERY_DAY } });
    return pair;
  }

  test('signing in', async () => {
    const phone = await server.openPhone();
    await check(phone, 'Forgot your password?');
    await phone.tap('Forgot your password?');
    await check(phone, 'Set a new password');
    await phone.tap('Back to sign in');
    await phone.tap('Mobile number', 'tab');
    await check(phone, 'Send code');
    await phone.type('Mobile number', '9820055001');
    await enterSmsCode(phone, server);
    await check(phone, 'What do you do?');
  });

  test("a shop's screens, and those that both roles have", async () => {
    const phone = await server.openPhone((await openTrade()).shop);
    await check(phone, 'Pending');
    await visit(phone, 'New order', SWEET);

    await phone.openTab('Distributors');
    await check(phone, '1 standing order');
    await phone.tap(starting(DAIRY));
    await check(phone, MILK);
    await phone.tap(/^Morning · Every day/);
    await check(phone, /^Ordered: /);
    await visit(phone, 'Edit Every day', MILK);
    await visit(phone, 'Shop holiday', /^Will be cancelled/);

    await phone.openTab('History');
    await check(phone, 'Order again');
    await visit(phone, starting(DAIRY), 'Timeline');

    await phone.openTab('Profile');
    await check(phone, 'Sign out');
    await visit(phone, 'Business details', 'Contact phone');
    await visit(phone, /^Verify your number/, 'Send code');
    await visit(phone, /^Verify your email/, 'Send code');
    await visit(phone, 'Change password', 'New password');
  });

  test("a distributor's screens", async () => {
    const { dairy } = await openTrade();
    const newShop = await signUp(server.url, 'retailer', { businessName: NEW_SHOP });
    await ok(newShop.post('/connections', { distributorUid: dairy.uid }));
    const phone = await server.openPhone(dairy);
    await phone.page.getByLabel('Date', { exact: true }).fill(TOMORROW);
    await check(phone, starting(MILK));

    await phone.openTab('Orders');
    await check(phone, SHOP);
    await visit(phone, 'Order for a shop', /^Already ordered/);

    await phone.openTab('Retailers');
    await check(phone, NEW_SHOP);
    await visit(phone, /^Invite/, 'Copy link');
    await phone.tap(/^Connected/);
    await check(phone, 'Ordered for tomorrow');
    await phone.tap(starting(SHOP));
    await check(phone, 'Morning · Every day');
    await visit(phone, 'Order for this shop', 'Already ordered');
    await phone.tap('Back');

    await phone.openTab('Items');
    await check(phone, MILK);
    await visit(phone, starting(MILK), 'Save item');

    await phone.openTab('Profile');
    await check(phone, 'Sign out');
    await visit(phone, /^Ordering hours/, 'Closed dates');
    await visit(phone, 'Order history', SHOP);

    await phone.tap(/^Rounds/);
    await phone.tap('New round');
    await phone.type('Round name', DAIRY);
    await phone.tap(/^Shops in/);
    await phone.tap(starting(SHOP));
    await check(phone, '1 shop');
    await phone.tap('Order of stops');
    await check(phone, 'Sort');
    await phone.tap('Save round');
    await check(phone, 'Every shop is on a round.');
    await phone.tap('Back');
    await phone.openTab('Orders');
    await phone.page.getByLabel('Round', { exact: true }).first().selectOption({ label: DAIRY });
    await check(phone, SWEET);
    await visit(phone, 'Round sheet', 'To load');
  });
});

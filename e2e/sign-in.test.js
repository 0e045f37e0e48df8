import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientFor, ok } from '../server/test/support/client.js';
import { PASSWORD, signUp } from '../server/test/support/people.js';
import { otherThan } from '../server/test/support/sms.js';
import { enterSmsCode, fillRoleSetup, signInByEmail, signUpByEmail } from './support/account.js';
import { waitUntilStored } from './support/storage.js';
import { inBrowser } from './support/suite.js';

inBrowser('Signing in', (server) => {
  test('a wrong password shows beside its field, and the typing is kept', async () => {
    const shop = await signUp(server.url, 'retailer');
    const phone = await server.openPhone();
    await phone.control('button', 'Forgot your password?').waitFor();
    await phone.assertAccessible();
    await signInByEmail(phone, ` ${shop.email.toUpperCase()}`, 'not the password');
    await phone.waitForText('Wrong email or password');
    assert.equal(await phone.field('Password').inputValue(), 'not the password');
    await phone.assertAccessible();

    await signInByEmail(phone, shop.email);
    await phone.waitForText('Search for your distributor to start ordering');
  });

  test("the currency follows the contact phone's country until one is chosen", async () => {
    const account = { email: 'new@example.com', password: PASSWORD };
    const newcomer = await ok(clientFor(server.url).post('/auth/register', account));
    const phone = await server.openPhone(newcomer, { timezoneId: 'America/New_York', locale: 'en-US' });
    await phone.tap(/^Distributor/);
    const currency = phone.page.getByLabel('Currency');
    async function currencyWith(number) {
      await phone.type('Contact phone', number);
      return currency.inputValue();
    }
    assert.equal(await currencyWith('+977 984 1234567'), 'NPR');
    assert.equal(await currencyWith('98200 55009'), 'INR');
    await currency.selectOption('KES');
    assert.equal(await currencyWith('+977 984 1234567'), 'KES');
  });

  test('the tabs stay in place while their forms load and change', async () => {
    const phone = await server.openPhone();
    const tab = phone.control('tab', 'Email');
    const place = await tab.boundingBox();
    await phone.tap('Mobile number', 'tab');
    await phone.field('Mobile number').waitFor();
    assert.deepEqual(await tab.boundingBox(), place);
  });

  test('an unreachable server asks to try again', async () => {
    const phone = await server.openPhone();
    await phone.control('button', 'Forgot your password?').waitFor();
    await phone.goOffline();
    await signInByEmail(phone, 'asha@example.com');
    await phone.waitForText(/try again/);
  });

  test('a new shop signs up by SMS code, typed in its own digits', async () => {
    const phone = await server.openPhone();
    await phone.tap('Mobile number', 'tab');
    await phone.waitForText(/This server sends no SMS/);
    await phone.type('Mobile number', '०९८२०० ५५००१');
    await phone.tap('Send code');
    await phone.waitForText('+91 98200 55001');
    const { code } = server.context.sms.sent.at(-1);
    await phone.field('Code').fill(otherThan(code));
    await phone.page.getByRole('alert').waitFor();
    await phone.assertAccessible();
    await phone.field('Code').fill(code);

    await phone.tap('Continue');
    await phone.waitForText('Choose Retailer or Distributor');
    await phone.waitForText('Enter your business name');
    assert.equal(await phone.field('Contact phone').inputValue(), '+91 98200 55001');
    await phone.assertAccessible();
    await fillRoleSetup(phone, { role: 'Retailer', businessName: 'आशा स्टोअर्स' });
    await phone.openTab('Profile');
    await phone.waitForText('Number verified');

    await phone.tap('Business details');
    await phone.type('Contact phone', '98200 55002');
    await phone.tap('Save');
    await phone.waitForText('Signs in with +91 98200 55001');
  });

  test('a number listed by an email account is offered for linking', async () => {
    const shop = await signUp(server.url, 'retailer', { phone: '+919820055002' });
    const phone = await server.openPhone();
    await phone.tap('Mobile number', 'tab');
    await phone.type('Mobile number', '9820055002');
    await enterSmsCode(phone, server);
    await phone.tap('Sign in by email and link this number');
    await signInByEmail(phone, shop.email);
    await enterSmsCode(phone, server);
    await phone.waitForText('Number verified');
    assert.equal((await ok(shop.get('/me'))).signInPhone, '+919820055002');
  });

  test("a distributor corrects the device's zone, and takes a number by verifying it", async () => {
    const squatter = await signUp(server.url, 'distributor', { phone: '+919820055003' });
    const phone = await server.openPhone(undefined, { timezoneId: 'Europe/London' });
    await signUpByEmail(phone, 'owner@godavari.example');
    await fillRoleSetup(phone, { role: 'Distributor', businessName: 'Godavari', phone: '9820055003' });
    await phone.waitForText(/Another distributor uses this number/);
    const zone = phone.page.getByLabel('Time zone', { exact: true });
    assert.equal(await zone.inputValue(), 'Europe/London');
    await zone.selectOption({ label: 'Asia/Kolkata' });

    await phone.tap('Verify by SMS');
    await phone.tap('Send code');
    await waitUntilStored(phone, 'awaitedCode', 'Godavari');
    await phone.goTo('');
    await phone.field('Code').fill(server.context.sms.sent.at(-1).code);
    await phone.waitForText('This number is now yours');
    assert.equal(await zone.inputValue(), 'Asia/Kolkata');
    await phone.tap('Continue');
    await phone.control('button', 'Total orders: 0').waitFor();
    assert.equal((await ok(squatter.get('/me'))).foundByPhone, false);
  });

  test('the Google button says so when the server has not set it up', async () => {
    const phone = await server.openPhone();
    await phone.tap('Continue with Google');
    await phone.waitForText(/This server has not set up Google sign-in/);
  });
});

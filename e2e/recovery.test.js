import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ok } from '../server/test/support/client.js';
import { startMailServer } from '../server/test/support/mail.js';
import { signUp } from '../server/test/support/people.js';
import { RELAY_SECRET, startRelay } from '../server/test/support/relay.js';
import { otherThan } from '../server/test/support/sms.js';
import { enterCode, fillRoleSetup, signInByEmail, signUpByEmail } from './support/account.js';
import { waitUntilStored } from './support/storage.js';
import { inBrowser } from './support/suite.js';

const NEW_PASSWORD = 'warm milk at five';

const [mail, relay] = await Promise.all([startMailServer(), startRelay()]);
after(() => Promise.all([mail.stop(), relay.stop()]));

async function signOut(phone) {
  await phone.openTab('Profile');
  await phone.tap('Sign out');
}

async function signInBySms(phone, number) {
  await phone.type('Mobile number', number);
  await enterCode(phone, relay.taken);
}

async function setNewPassword(phone) {
  await phone.type('New password', NEW_PASSWORD);
  await phone.tap('Save and sign in');
}

async function expectAccount(phone, businessName) {
  await phone.openTab('Profile');
  await phone.waitForText(businessName);
}

async function reopenAtCode(phone) {
  await phone.field('Code').waitFor();
  await waitUntilStored(phone, 'awaitedCode');
  await phone.goTo('');
  await phone.field('Code').waitFor();
}

inBrowser(
  'Getting back in',
  (server) => {
    test('an email user who forgot the password, and closed the app to read the mail', async () => {
      const shop = await signUp(server.url, 'retailer', { businessName: 'Asha Stores' });
      const phone = await server.openPhone();
      await signInByEmail(phone, shop.email, 'a wrong guess');
      await phone.waitForText('Wrong email or password');
      await phone.tap('Forgot your password?');
      await phone.assertAccessible();
      await phone.field('Email').focus();
      await phone.field('Email').evaluate((field) => {
        const press = () =>
          field.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
        press();
        press();
      });
      await reopenAtCode(phone);
      const [{ code }, ...more] = mail.taken.filter(({ to }) => to === shop.email);
      assert.deepEqual(more, []);

      mail.answer = () => Promise.reject(new Error('Down'));
      await phone.tap('Send again');
      await phone.waitForText(/We could not send the code/);
      mail.answer = () => {};
      await phone.field('Code').fill(otherThan(code));
      await setNewPassword(phone);
      await phone.waitForText('Wrong code. Please check it');
      await phone.assertAccessible();
      await phone.field('Code').fill(code);
      await phone.tap('Save and sign in');
      await expectAccount(phone, 'Asha Stores');
      await ok(shop.post('/auth/login', { email: shop.email, password: NEW_PASSWORD }));
    });

    test('an SMS user who changed their number, and later lost the phone', async () => {
      const phone = await server.openPhone();
      await signInBySms(phone, '98200 66001');
      await fillRoleSetup(phone, { role: 'Retailer', businessName: 'Sai Sweets' });
      await phone.tap('Add an email');
      await phone.type('Email', 'sai@example.com');
      await enterCode(phone, mail.taken);
      await phone.openTab('Profile');
      await phone.tap('Business details');
      await phone.type('Contact phone', '98200 66002');
      await phone.tap('Save');
      await signOut(phone);

      await signInBySms(phone, '98200 66002');
      await phone.tap('Sign in with my old number');
      await signInBySms(phone, '98200 66001');
      await phone.control('heading', 'Verify your number').waitFor();
      await enterCode(phone, relay.taken);
      await signOut(phone);
      await signInBySms(phone, '98200 66002');
      await expectAccount(phone, 'Sai Sweets');

      const newPhone = await server.openPhone();
      await newPhone.tap('Forgot your password?');
      await newPhone.type('Email', 'sai@example.com');
      await enterCode(newPhone, mail.taken);
      await setNewPassword(newPhone);
      await expectAccount(newPhone, 'Sai Sweets');
      await phone.waitForText(/You were signed out/);
    });

    test('a user who took the offer to verify both, and lost the password and the mailbox', async () => {
      const phone = await server.openPhone();
      await signUpByEmail(phone, 'ordres@godavari.example');
      await fillRoleSetup(phone, { role: 'Retailer', businessName: 'Godavari', phone: '98200 66003' });
      await phone.waitForText('Keep a way back in');
      await phone.assertAccessible();
      await phone.tap('Verify email');
      await phone.type('Email', 'orders@godavari.example');
      await phone.assertAccessible();
      await enterCode(phone, mail.taken);
      await phone.tap('Verify number');
      await phone.tap('Send code');
      await reopenAtCode(phone);
      await phone.field('Code').fill(relay.taken.at(-1).code);
      await phone.waitForText('Search for your distributor to start ordering');
      await phone.page.getByText('Keep a way back in').waitFor({ state: 'detached' });
      await signOut(phone);

      await phone.tap('Forgot your password?');
      await phone.tap('Use my verified number');
      await phone.type('Mobile number', '98200 66003');
      await enterCode(phone, relay.taken);
      await setNewPassword(phone);
      await expectAccount(phone, 'Godavari');
      await phone.waitForText('orders@godavari.example');
    });
  },
  { settings: { ...mail.settings, SMS_RELAY_URL: relay.url, RELAY_SECRET } },
);

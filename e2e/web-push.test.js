// No real push service can be reached. The browser is handed a subscription to ours on loopback, and DevTools
// delivers to the service worker what that service has decrypted. The tap is an event that the test raises.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { launchChromium } from '../scripts/lib/chromium.js';
import { trade } from '../server/test/orders/support.js';
import { drained, never, rowsIn } from '../server/test/push/support.js';
import { ok } from '../server/test/support/client.js';
import { signUp } from '../server/test/support/people.js';
import { REACHING, startPushService } from '../server/test/support/push-service.js';
import { eventually } from '../server/test/support/pushes.js';
import { inBrowser } from './support/suite.js';

/** In the page: stands in for the browser's own push service, and for the person who answers its question. */
function standInForBrowser(token) {
  const { requestPermission } = Notification;
  Notification.requestPermission = () => window.allowNotifications().then(requestPermission);
  function getSubscription() {
    if (!localStorage.serverKey) return null;
    return {
      options: { applicationServerKey: Uint8Array.from(JSON.parse(localStorage.serverKey)).buffer },
      toJSON: () => JSON.parse(token),
      unsubscribe: () => delete localStorage.serverKey,
    };
  }
  function subscribe({ applicationServerKey }) {
    if (localStorage.pushServiceIsDown) throw new Error('Registration failed - push service error');
    localStorage.serverKey = JSON.stringify([...applicationServerKey]);
    return getSubscription();
  }
  Object.assign(PushManager.prototype, { getSubscription, subscribe });
}

/** In the worker: taps a notification, and gives the address of the window that this opens, if any. */
async function tapInWorker(title) {
  const [notification] = (await self.registration.getNotifications()).filter((each) => each.title === title);
  // Only a real tap may open or focus a window.
  self.clients.openWindow = (address) => new URL(address, self.location).href;
  self.WindowClient.prototype.focus = () => null;
  const event = new self.NotificationEvent('notificationclick', { notification });
  return new Promise((waitUntil) => self.dispatchEvent(Object.assign(event, { waitUntil })));
}

const trayIn = (worker) =>
  worker.evaluate(async () =>
    (await self.registration.getNotifications())
      .map(({ title, silent }) => `${title}${silent ? '' : '!'}`)
      .sort(),
  );

const trayHolds = (worker, titles) => eventually(async () => String(await trayIn(worker)) === String(titles));

/** Gives a function that delivers a push, through a blank tab that keeps DevTools open. */
async function openDelivery(context, origin) {
  const devtools = await context.newCDPSession(await context.newPage());
  const registered = new Promise((resolve) =>
    devtools.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations: [first] }) => first && resolve(first),
    ),
  );
  await devtools.send('ServiceWorker.enable');
  const { registrationId } = await registered;
  return (push) =>
    devtools.send('ServiceWorker.deliverPushMessage', { origin, registrationId, data: JSON.stringify(push) });
}

function declareTests(server) {
  let service;
  before(async () => (service = await startPushService()));
  after(() => service.stop());

  const devices = () => rowsIn(server, 'devices');

  async function openSubscribable(person) {
    const browser = service.subscribe(server.context.webPush.publicKey);
    const phone = await server.openPhone(person, { serviceWorkers: 'allow', path: 'metadata.json' });
    const { context } = phone;
    await context.exposeFunction('allowNotifications', () => context.grantPermissions(['notifications']));
    await context.addInitScript(standInForBrowser, browser.token);
    await phone.goTo('');
    return { phone, browser };
  }

  test('a push shows with the page closed, and a tap opens its order', async () => {
    const { shop, place, move } = await trade(server.url);
    const orders = [await place(), await place({ slot: 'evening' })];
    await drained(server);
    const { phone, browser } = await openSubscribable(shop);
    const { context } = phone;
    await phone.waitForText(/even with the app closed/);
    await phone.tap('Allow notifications');
    await eventually(async () => (await devices()).length === 1);
    const key = await phone.page.evaluate(() => JSON.parse(localStorage.serverKey));
    assert.equal(Buffer.from(key).toString('base64url'), browser.serverKey);

    const [worker] = context.serviceWorkers();
    const deliver = await openDelivery(context, server.url);
    await phone.page.close();
    async function moveAndDeliver(order, status, tray) {
      await ok(move(order, status, status === 'rejected' ? { reason: 'Van broke down' } : {}));
      await drained(server);
      await deliver(browser.taken.at(-1));
      await trayHolds(worker, tray);
    }
    await moveAndDeliver(orders[0], 'confirmed', ['Order confirmed']);
    await moveAndDeliver(orders[1], 'rejected', ['Order confirmed', 'Order rejected!']);
    await moveAndDeliver(orders[0], 'delivered', ['Order delivered', 'Order rejected!']);

    const page = await context.newPage();
    await page.goto(await worker.evaluate(tapInWorker, 'Order rejected'));
    await page.waitForURL(new RegExp(`/${orders[1].id}$`));
    await page.getByText('Timeline').waitFor();
    await trayHolds(worker, []);

    await deliver(browser.taken.at(-1));
    await trayHolds(worker, ['Order delivered']);
    assert.equal(await worker.evaluate(tapInWorker, 'Order delivered'), null);
    await page.waitForURL(new RegExp(`/${orders[0].id}$`));
    await ok(shop.post('/auth/logout'));
  });

  test('Profile sets pushes and the reminder up, and turning them off or signing out ends them', async () => {
    const { phone } = await openSubscribable(await signUp(server.url, 'retailer'));
    const isSubscribed = () => phone.page.evaluate(() => 'serverKey' in localStorage);
    const leadsAre = (leads) =>
      eventually(
        async () =>
          JSON.stringify((await devices()).map((each) => each.reminderLead)) === JSON.stringify(leads),
      );
    await phone.page.evaluate(() => (localStorage.pushServiceIsDown = 'yes'));
    await phone.openTab('Profile');
    await phone.waitForText('News shows only while the app is open');
    await phone.assertAccessible();
    await phone.tap('Allow');
    await phone.waitForText('Notifications are not set up in this browser');
    await phone.page.evaluate(() => delete localStorage.pushServiceIsDown);
    await phone.tap('Try again');
    await leadsAre([null]);

    await phone.tap('Order reminder', 'switch');
    await leadsAre([60]);
    await phone.tap('Notifications', 'switch');
    await leadsAre([]);
    assert.equal(await isSubscribed(), false);
    await phone.tap('Notifications', 'switch');
    await leadsAre([60]);

    // Signing out does not wait for a registration that hangs.
    await phone.page.route('**/devices', never);
    const registering = phone.page.waitForRequest('**/devices');
    await phone.tap('Order reminder', 'switch');
    const registration = await registering;
    await phone.tap('Sign out');
    await eventually(async () => !(await isSubscribed()));
    assert.equal(registration.failure(), null);
    await leadsAre([]);
  });

  test('Profile says why a browser cannot take pushes', async () => {
    const phone = await server.openPhone(await signUp(server.url, 'retailer'), { path: 'profile' });
    const changes = {
      'This browser blocks notifications': () =>
        Object.defineProperty(Notification, 'permission', { value: 'denied' }),
      'This browser cannot take notifications': () => delete window.PushManager,
      'Add the app to your Home Screen for notifications': () => (navigator.standalone = false),
      'only from an https:// address': () =>
        Object.defineProperty(window, 'isSecureContext', { value: false }),
    };
    await phone.waitForText('Order reminder');
    for (const [words, change] of Object.entries(changes)) {
      await phone.page.evaluate(change);
      await phone.page.evaluate(() => window.dispatchEvent(new Event('focus')));
      await phone.waitForText(new RegExp(words));
      assert.equal(await phone.page.getByText('Order reminder').count(), 0);
    }
  });
}

// The headless shell has no notifications.
inBrowser('Web Push', declareTests, { pushNetwork: REACHING, launch: launchChromium });

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TOMORROW } from '../server/test/support/clock.js';
import { tradingPair } from '../server/test/support/people.js';
import { eventually } from '../server/test/support/pushes.js';
import { enterQuantities, ordersOn, placeOrder } from './support/order-form.js';
import { LATER_SCREENS, openApp } from './support/phone.js';
import { WORKER_OF_1_1_0, createReleases, releaseIn } from './support/releases.js';
import { waitUntilReadyForOffline, waitUntilStored } from './support/storage.js';
import { inBrowser } from './support/suite.js';
import { BLANK_PAGE } from './support/traffic.js';

const releases = createReleases();

// Runs in the page. Playwright's own routing lets some requests past while one worker takes over from another.
function failOrdersUntilAllowed() {
  const send = window.fetch;
  window.fetch = (url, options) =>
    options?.method === 'POST' && !localStorage.allowed
      ? Promise.reject(new TypeError('Lost'))
      : send(url, options);
}

const keptReleases = ({ page }) =>
  page.evaluate(async () => (await caches.keys()).map((name) => name.replace(/^release-(.).*/, '$1')));

const isWorkerSettled = ({ page }) =>
  page.evaluate(async () => {
    const { installing, waiting } = await navigator.serviceWorker.ready;
    return !installing && !waiting;
  });

const waitForWorkerOf = (phone, letter) =>
  eventually(async () => (await keptReleases(phone)).includes(letter) && isWorkerSettled(phone));

inBrowser(
  'A new release',
  (server) => {
    test("takes over from 1.1.0's worker and then from its own, and keeps a draft and a waiting order", async () => {
      const { shop, dairy } = await tradingPair(server.url);
      releases.publish('a', { worker: WORKER_OF_1_1_0 });
      const phone = await server.openPhone(shop, { path: BLANK_PAGE, serviceWorkers: 'allow' });
      await phone.context.addInitScript(failOrdersUntilAllowed);
      await phone.goTo('');
      await waitUntilReadyForOffline(phone);
      await phone.page.evaluate(() => navigator.serviceWorker.ready);
      await placeOrder(phone, { 'Toned milk': 10 });
      await phone.waitForText('Waiting to sync');
      await phone.tap('New order');
      await phone.tap(/^Evening/, 'radio');
      await enterQuantities(phone, { 'Full cream': 137 });
      await waitUntilStored(phone, ':137');

      releases.publish('b');
      await phone.goTo('');
      assert.equal(await releaseIn(phone.page), 'b');
      await waitForWorkerOf(phone, 'b');

      // A second tab stays on this release while the first takes up the next.
      const staying = await openApp(phone.context, server.url, 'profile');
      await staying.waitForText('Sign out');
      releases.publish('c');
      await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await phone.waitForText('A new version is ready');
      await Promise.all([phone.page.waitForEvent('load'), phone.tap('Update now')]);
      assert.equal(await releaseIn(phone.page), 'c');
      await phone.waitForText('Waiting to sync');
      const scriptStatus = await staying.page.evaluate(async (pattern) => {
        const { name } = performance.getEntriesByType('resource').find((each) => pattern.test(each.name));
        return (await fetch(name, { cache: 'no-store' })).status;
      }, LATER_SCREENS);
      assert.equal(scriptStatus, 200);
      await staying.page.close();

      releases.withdraw();
      await phone.goOffline();
      await phone.page.reload();
      await phone.waitForText('Waiting to sync');
      await eventually(async () => (await keptReleases(phone)).join() === 'c');
      await phone.tap('Continue');
      assert.equal(await phone.field('Quantity of Full cream').inputValue(), '137');

      await phone.page.evaluate(() => localStorage.setItem('allowed', 'yes'));
      await phone.goOnline();
      await eventually(async () => (await ordersOn(dairy, TOMORROW)).length > 0);
      assert.deepEqual(await ordersOn(dairy, TOMORROW), ['morning pending: 10 Toned milk']);
    });

    test('is opened by a page that never got the later screens of its own', async () => {
      const { shop } = await tradingPair(server.url);
      releases.publish('d');
      const phone = await server.openPhone(shop, { path: BLANK_PAGE });
      await phone.page.route(LATER_SCREENS, (route) => route.abort());
      await phone.goTo('profile');
      await phone.waitForText(/not on this phone yet/);
      releases.publish('e');
      await phone.page.unroute(LATER_SCREENS);
      await phone.tap('Try again');
      await phone.waitForText('Sign out');
      assert.equal(await releaseIn(phone.page), 'e');
    });
  },
  { webDir: releases.webDir },
);

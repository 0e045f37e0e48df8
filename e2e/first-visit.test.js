import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, TOMORROW } from '../server/test/support/clock.js';
import { tradingPair } from '../server/test/support/people.js';
import { orderElsewhere, placeOrder } from './support/order-form.js';
import { LATER_SCREENS } from './support/phone.js';
import { waitUntilReadyForOffline, waitUntilStored } from './support/storage.js';
import { inBrowser } from './support/suite.js';
import { BLANK_PAGE, FIRST_VISIT_KILOBYTES, watchTraffic } from './support/traffic.js';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Safari/604.1';
const OFFER = 'Add Milk Orders to your home screen';

const iconsWithoutGlyph = ({ page }) =>
  page
    .locator('[data-icon]')
    .evaluateAll((icons) =>
      icons
        .filter((icon) => getComputedStyle(icon, '::before').content === 'none')
        .map((icon) => icon.dataset.icon),
    );

/** Gives `tryAgain()`. The script gets through only after that tap, since the app also tries by itself. */
async function withholdLaterScreens({ page, tap }) {
  await page.route(LATER_SCREENS, async (route) =>
    (await page.evaluate(() => window.wasTapped).catch(() => false)) ? route.continue() : route.abort(),
  );
  return async function tryAgain() {
    await page.evaluate(() => addEventListener('click', () => (window.wasTapped = true), { capture: true }));
    await tap('Try again');
  };
}

/** The fonts with which Chromium really drew an element's text, or its icon. */
async function fontsDrawing(devtools, selector) {
  await devtools.send('DOM.enable');
  await devtools.send('CSS.enable');
  const { root } = await devtools.send('DOM.getDocument');
  const { nodeId } = await devtools.send('DOM.querySelector', { nodeId: root.nodeId, selector });
  const { fonts } = await devtools.send('CSS.getPlatformFontsForNode', { nodeId });
  return fonts.map(({ familyName, isCustomFont }) => (isCustomFont ? familyName : 'system'));
}

// Runs in the page. Notes, for each request for orders, whether a frame had shown an order by then.
function watchOrderRequests() {
  let wasDrawn = false;
  requestAnimationFrame(function onFrame() {
    wasDrawn = Boolean(document.body?.textContent.includes('Pending'));
    if (!wasDrawn) requestAnimationFrame(onFrame);
  });
  const send = window.fetch;
  window.fetch = (url, options) => {
    if (String(url).includes('/orders?')) (window.drawnBeforeRequests ??= []).push(wasDrawn);
    return send(url, options);
  };
}

inBrowser('A first visit', (server) => {
  test(`shows a shop its Orders within ${FIRST_VISIT_KILOBYTES} kB, and says what has not come yet`, async (t) => {
    const pair = await tradingPair(server.url, { dairy: { businessName: 'साई डेअरी' } });
    await orderElsewhere(pair, TODAY, [[pair.toned, 10]], { slot: 'evening' });
    // An option gives the phone a new context, with nothing in its cache.
    const phone = await server.openPhone(pair.shop, { path: BLANK_PAGE, serviceWorkers: 'block' });
    const devtools = await phone.context.newCDPSession(phone.page);
    const kilobytes = await watchTraffic(devtools);
    const tryAgain = await withholdLaterScreens(phone);
    await phone.goTo('');
    await phone.waitForText(/₹560\.00/);
    await waitUntilReadyForOffline(phone);
    await phone.page.evaluate(() => document.fonts.ready);
    t.diagnostic(`${kilobytes()} kB`);
    assert.ok(kilobytes() > 100 && kilobytes() <= FIRST_VISIT_KILOBYTES, `It took ${kilobytes()} kB`);

    const fontsOf = async (locator) => {
      await locator.first().evaluate((element) => {
        document.querySelector('#examined')?.removeAttribute('id');
        element.id = 'examined';
      });
      return fontsDrawing(devtools, '#examined');
    };
    assert.match((await fontsOf(phone.text(/₹560\.00/))).join(), /^Inter[\w ]*$/);
    assert.ok((await fontsOf(phone.text(/साई/))).includes('system'));
    assert.deepEqual(await fontsOf(phone.page.locator('[data-icon="time-outline"]')), ['Ionicons']);
    assert.deepEqual(await iconsWithoutGlyph(phone), []);

    await phone.tap('New order');
    await phone.waitForText(/not on this phone yet/);
    await phone.assertAccessible();
    await tryAgain();
    await phone.control('button', 'Add Toned milk').waitFor();
  });

  test('lets the next start draw the saved orders before it fetches them again', async () => {
    const pair = await tradingPair(server.url);
    await orderElsewhere(pair, TOMORROW, [[pair.toned, 10]]);
    const phone = await server.openPhone(pair.shop);
    await waitUntilReadyForOffline(phone);
    await phone.page.addInitScript(watchOrderRequests);
    await phone.goTo('');
    await phone.page.waitForFunction(() => window.drawnBeforeRequests);
    assert.equal(await phone.page.evaluate(() => window.drawnBeforeRequests[0]), true);
  });

  test('shows the logo before any script, and Sign in before the later screens', async () => {
    const phone = await server.openPhone(null, { path: BLANK_PAGE });
    await phone.page.route(/\.js$/, (route) => route.abort());
    await phone.goTo('');
    await phone.page.locator('#splash svg').waitFor();

    await phone.page.unroute(/\.js$/);
    const tryAgain = await withholdLaterScreens(phone);
    await phone.goTo('');
    await phone.field('Email').waitFor();
    await phone.tap('Mobile number');
    await phone.waitForText(/not on this phone yet/);
    await tryAgain();
    await phone.control('button', 'Send code').waitFor();
  });

  test('offers to install after the first order, which also asks for lasting storage', async () => {
    const { shop } = await tradingPair(server.url);
    const phone = await server.openPhone(shop);
    await waitUntilReadyForOffline(phone);
    // A browser under test offers no installing, so the event that it would send is made here.
    const asked = await phone.page.evaluateHandle(() => {
      const calls = [];
      navigator.storage.persist = async () => calls.push('persist');
      const prompt = async () => calls.push('install');
      window.dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
      return calls;
    });
    assert.equal(await phone.text(OFFER).count(), 0);
    await placeOrder(phone, { 'Toned milk': 10 });
    await phone.tap('Install');
    await phone.waitForNoText(OFFER);
    assert.deepEqual(await asked.jsonValue(), ['persist', 'install']);

    const manifestUrl = await phone.page.locator('link[rel="manifest"]').evaluate((link) => link.href);
    const { icons, display } = await (await fetch(manifestUrl)).json();
    assert.equal(display, 'standalone');
    for (const { src, sizes } of icons) {
      const png = Buffer.from(await (await fetch(new URL(src, manifestUrl))).arrayBuffer());
      assert.equal(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`, sizes);
    }
  });

  test('gives an iPhone the steps, until the offer is dismissed', async () => {
    const pair = await tradingPair(server.url);
    await orderElsewhere(pair, TOMORROW, [[pair.toned, 10]]);
    const phone = await server.openPhone(pair.shop, { userAgent: IPHONE });
    await phone.tap('Show me how');
    await phone.waitForText(/Add to Home Screen/);
    await phone.assertAccessible();
    await phone.tap('Close');
    await phone.page.getByRole('status').filter({ hasText: OFFER }).getByLabel('Dismiss').tap();
    await waitUntilStored(phone, 'installOfferDismissed');
    await phone.page.reload();
    await phone.waitForText('Pending');
    assert.equal(await phone.text(OFFER).count(), 0);
  });
});

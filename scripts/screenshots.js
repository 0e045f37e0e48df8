// Redraws the README's pictures from the running app, on the sample data.
import pino from 'pino';
import { openPhone } from '../e2e/support/phone.js';
import { startDemo } from '../server/demo/demo.js';
import { ok, clientFor } from '../server/test/support/client.js';
import { TODAY, TOMORROW, createClock } from '../server/test/support/clock.js';
import { launchChromium } from './lib/chromium.js';
import { inProject } from './lib/project.js';

const EVENING = `${TODAY}T13:30:00Z`;
const FOLDER = inProject('docs/screenshots');

const demo = await startDemo(
  { PORT: 0 },
  { clock: createClock(EVENING), log: pino({ level: 'error' }), webDir: process.env.WEB_DIR },
);
const browser = await launchChromium();

async function photograph(name, person, path, prepare) {
  const phone = await openPhone({ browser, url: demo.url }, person, { path, deviceScaleFactor: 1.5 });
  await prepare(phone);
  console.log(await phone.screenshot(name, FOLDER));
  await phone.context.close();
}

try {
  const { dairy, secondDairy, shops } = demo.people;
  const { data: standingOrders } = await ok(clientFor(demo.url, dairy.token).get('/standing-orders'));
  const [{ id, retailerUid }] = standingOrders;
  const repeater = shops.find((shop) => shop.uid === retailerUid);

  await photograph('shop-orders', shops[0], 'orders', (phone) => phone.waitForText(/^Order \w+ · /));
  await photograph('order-form', shops[0], 'orders', async (phone) => {
    await phone
      .control('button', /^Change/)
      .first()
      .tap();
    await phone.control('button', 'Place order').waitFor();
  });
  await photograph('standing-order', repeater, `standing-orders/${id}`, (phone) =>
    phone.waitForText('Next 14 days'),
  );
  await photograph('search', shops.at(-1), 'distributors', async (phone) => {
    await phone.type('Search by mobile number or email', secondDairy.phone);
    await phone.control('button', 'Send request').waitFor();
  });
  await photograph('dashboard', dairy, 'dashboard', (phone) => phone.waitForText('Quantities'));
  await photograph('day-orders', dairy, `orders?date=${TOMORROW}`, (phone) =>
    phone.waitForText(/^Confirm all/),
  );
  await photograph('shortage', dairy, `orders?date=${TOMORROW}`, async (phone) => {
    await phone.tap('Van load');
    await phone
      .control('button', /Full cream/)
      .last()
      .tap();
    await phone.waitForText('I have');
  });
  await photograph('history', dairy, 'history', (phone) => phone.waitForText('Spreadsheet (CSV)'));
} finally {
  await browser.close();
  await demo.stop();
}

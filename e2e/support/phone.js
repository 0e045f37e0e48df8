import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { assertAccessible } from './accessibility.js';
import { controlsOf } from './controls.js';

const SESSION_KEY = 'milk-orders/session';
// Only a failing test waits this long, so it can be generous to a loaded machine.
const PATIENCE_MS = 20_000;

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
  serviceWorkers: 'block',
};

/** What the browser stores for a signed-in person, `{ token, ...user }`, or for nobody. */
export function sessionEntries(person) {
  if (!person) return [];
  const { token, ...user } = person;
  return [{ name: SESSION_KEY, value: JSON.stringify({ token, user: user.role ? user : null }) }];
}

async function countTaps(page, work) {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    window.addEventListener('pointerdown', () => (seen.taps += 1), { capture: true });
    return seen;
  });
  await work();
  return counter.evaluate(({ taps }) => taps);
}

async function takeScreenshot(page, name, folder) {
  await mkdir(folder, { recursive: true });
  const path = join(folder, `${name}.png`);
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path, animations: 'disabled' });
  return path;
}

export const LATER_SCREENS = /\/laterScreens-\w+\.js$/;

const waitForLaterScreens = (page) =>
  page.waitForFunction(
    (pattern) => performance.getEntriesByType('resource').some(({ name }) => pattern.test(name)),
    LATER_SCREENS,
  );

/** The web app in a new page of this context. */
export async function openApp(context, url, path = '') {
  context.setDefaultTimeout(PATIENCE_MS);
  const errors = [];
  context.on('weberror', (webError) => errors.push(webError.error()));

  const page = await context.newPage();
  const goTo = (appPath) => page.goto(new URL(appPath, `${url}/app/`).href);
  await goTo(path);

  return {
    page,
    context,
    errors,
    goTo,
    ...controlsOf(page),
    async goOffline() {
      await waitForLaterScreens(page);
      await context.setOffline(true);
    },
    goOnline: () => context.setOffline(false),
    countTaps: (work) => countTaps(page, work),
    assertAccessible: () => assertAccessible(page),
    screenshot: (name, folder = process.env.SCREENSHOT_DIR ?? join(tmpdir(), 'milk-orders-screenshots')) =>
      takeScreenshot(page, name, folder),
  };
}

/** The web app in a phone-sized browser context of its own. `person` is `{ token, ...user }`, or nobody. */
export async function openPhone({ browser, url }, person, { path, ...contextOptions } = {}) {
  const storageState = { cookies: [], origins: [{ origin: url, localStorage: sessionEntries(person) }] };
  return openApp(await browser.newContext({ ...PHONE, storageState, ...contextOptions }), url, path);
}

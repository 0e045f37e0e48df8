import { mock } from 'node:test';
import { PHONE, sessionEntries } from './phone.js';
import { BLANK_PAGE } from './traffic.js';

// Playwright cannot undo these, so a context on which a test has called one is not used again.
const LASTING_CHANGES = [
  'addInitScript',
  'exposeBinding',
  'exposeFunction',
  'setExtraHTTPHeaders',
  'setGeolocation',
];
const CLOCK_CHANGES = ['fastForward', 'install', 'pauseAt', 'runFor', 'setFixedTime', 'setSystemTime'];

async function openContext({ browser, url }) {
  const context = await browser.newContext(PHONE);
  // This page keeps the context's process alive between tests, and with it the compiled app.
  const keeper = await context.newPage();
  await keeper.goto(`${url}/app/${BLANK_PAGE}`);
  const spies = [
    ...LASTING_CHANGES.map((method) => mock.method(context, method)),
    ...CLOCK_CHANGES.map((method) => mock.method(context.clock, method)),
  ];
  return { context, keeper, isChanged: () => spies.some((spy) => spy.mock.callCount() > 0) };
}

async function wipe({ context, keeper }, url) {
  await Promise.all(context.pages().map((page) => page === keeper || page.close()));
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await context.setOffline(false);
  await context.clearPermissions();
  const devtools = await context.newCDPSession(keeper);
  await devtools.send('Storage.clearDataForOrigin', { origin: url, storageTypes: 'all' });
  await devtools.detach();
  context.removeAllListeners('weberror');
}

/**
 * Lends out browser contexts, wiped between tests. A new one would fetch and compile the app again,
 * which costs as much as all the taps of a short test.
 */
export function createContextPool(server) {
  const idle = [];
  return async function borrow(person) {
    const loan = idle.pop() ?? (await openContext(server));
    await loan.keeper.evaluate((entries) => {
      localStorage.clear();
      for (const { name, value } of entries) localStorage.setItem(name, value);
    }, sessionEntries(person));

    async function giveBack() {
      if (loan.isChanged()) return loan.context.close();
      await wipe(loan, server.url);
      idle.push(loan);
    }
    return { context: loan.context, giveBack };
  };
}

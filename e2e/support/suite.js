import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { after, afterEach, before, beforeEach, describe } from 'node:test';
import { fileURLToPath } from 'node:url';
import { launchLightChromium } from '../../scripts/lib/chromium.js';
import { START } from '../../server/test/support/clock.js';
import { DIALECTS } from '../../server/test/support/databases.js';
import { IS_LONG_RUN } from '../../server/test/support/length.js';
import { startTestServer } from '../../server/test/support/server.js';
import { createContextPool } from './contexts.js';
import { openApp, openPhone } from './phone.js';

export const BUILT_WEB_DIR = process.env.WEB_DIR ?? fileURLToPath(new URL('../../web', import.meta.url));

async function describeScreens(test, phones) {
  for (const [index, phone] of phones.entries()) {
    test.diagnostic(`Phone ${index + 1} showed:\n${await phone.outline().catch(String)}`);
  }
}

/**
 * Declares a suite that has the real server, its web app and Chromium. `server` is filled in before the
 * first test, and adds `openPhone(person, options)` to `startTestServer`'s. Each test starts at START,
 * and fails on an uncaught error in any of its pages.
 */
export function inBrowser(name, declareTests, { launch = launchLightChromium, ...serverOptions } = {}) {
  describe(name, () => {
    const phones = [];
    const server = {
      async openPhone(person, options) {
        const phone = await openClosablePhone(person, options);
        phones.push(phone);
        return phone;
      },
    };
    const borrowContext = createContextPool(server);

    // The long run gives every phone a new context, which shows that no test leans on a used one.
    async function openClosablePhone(person, { path, ...contextOptions } = {}) {
      if (IS_LONG_RUN || Object.keys(contextOptions).length > 0) {
        const phone = await openPhone(server, person, { path, ...contextOptions });
        return { ...phone, close: () => phone.context.close() };
      }
      const { context, giveBack } = await borrowContext(person);
      return { ...(await openApp(context, server.url, path)), close: giveBack };
    }

    before(async () => {
      if (!existsSync(join(BUILT_WEB_DIR, 'index.html')))
        throw new Error('Run "npm test browser", or set WEB_DIR');
      Object.assign(server, await startTestServer({ webDir: BUILT_WEB_DIR, ...serverOptions }));
      server.browser = await launch();
    });
    beforeEach(() => server.clock.set(START));
    afterEach(async (test) => {
      const used = phones.splice(0);
      const errors = used.flatMap((phone) => phone.errors);
      if (!test.passed) await describeScreens(test, used);
      for (const error of errors) test.diagnostic(`Uncaught in the page: ${error.stack}`);
      await Promise.all(used.map((phone) => phone.close()));
      if (errors.length > 0) throw errors[0];
    });
    after(async () => {
      await server.browser?.close();
      await server.stop?.();
    });

    declareTests(server);
  });
}

/** `inBrowser` on SQLite, and under `npm run test:long` on PostgreSQL too. */
export function inBrowserOnBothDatabases(name, declareTests) {
  for (const dialect of IS_LONG_RUN ? DIALECTS : ['sqlite']) {
    inBrowser(`${name} (${dialect})`, declareTests, { dialect });
  }
}

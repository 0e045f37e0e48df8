import { cpSync, mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { BUILT_WEB_DIR } from './suite.js';

export const WORKER_OF_1_1_0 = new URL('offline-worker-1.1.0.js', import.meta.url);

const HASH_START = /(?<=(?:-|assets\/|"id":"|content="))[\da-f](?=[\da-f]{15})/g;

/** A folder to serve, in which one release after another takes the place of the last. */
export function createReleases() {
  const webDir = mkdtempSync(join(tmpdir(), 'milk-orders-releases-'));
  const withdraw = () => rmSync(webDir, { recursive: true, force: true });
  after(withdraw);

  /** The built app with every hash beginning with `letter`, so that it shares no file with another. */
  function publish(letter, { worker } = {}) {
    const renamed = (text) => text.replace(HASH_START, letter);
    withdraw();
    for (const file of readdirSync(BUILT_WEB_DIR, { recursive: true })) {
      if (!/\.(js|html|json|png|woff2|webmanifest)$/.test(file)) continue;
      const copy = join(webDir, renamed(file));
      cpSync(join(BUILT_WEB_DIR, file), copy);
      if (/\.(js|html)$/.test(file)) writeFileSync(copy, renamed(readFileSync(copy, 'utf8')));
    }
    if (worker) cpSync(worker, join(webDir, 'offline-worker.js'));
  }

  return { webDir, publish, withdraw };
}

/** The letter of the release that a page runs. */
export const releaseIn = async (page) =>
  (await page.locator('meta[name="release"]').getAttribute('content'))[0];

// Installs the package outside the checkout, from a tarball and from git, and runs the main job on each.
// The git install sees only what is committed.
import { spawn } from 'node:child_process';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { openPhone } from '../e2e/support/phone.js';
import { dateAfter } from '../rules/dates.js';
import { createScratchFolder } from '../server/operations/scratch-folder.js';
import { exitOnSignals } from '../server/operations/terminal.js';
import { ok } from '../server/test/support/client.js';
import { tradingPair } from '../server/test/support/people.js';
import { launchChromium } from './lib/chromium.js';
import { SERVING, waitForOutput } from './lib/processes.js';
import { inProject, main, runNpm, say } from './lib/project.js';

async function install(source, folder) {
  mkdirSync(folder);
  const allowScripts = { 'better-sqlite3': true, [source]: true };
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ private: true, allowScripts }));
  await runNpm(['install', '--prefix', folder, '--no-audit', '--no-fund', source], { cwd: folder });
}

async function takeOrderToDelivery(url, browser) {
  const { dairy, shop, toned } = await tradingPair(url);
  const { today } = await ok(shop.get(`/distributors/${dairy.uid}/calendar`));
  const phone = await openPhone({ browser, url }, shop);
  const lines = [{ itemId: toned.id, quantity: 10 }];
  const order = { distributorUid: dairy.uid, deliveryDate: dateAfter(today, 1), slot: 'morning', lines };

  const { id } = await ok(shop.post('/orders', order));
  await phone.waitForText('Pending');
  for (const status of ['confirmed', 'delivered']) await ok(dairy.patch(`/orders/${id}/status`, { status }));
  await phone.waitForText('Delivered');
  if (phone.errors.length > 0) throw phone.errors[0];

  const loaded = await phone.page.evaluate(() =>
    performance.getEntriesByType('resource').map((r) => r.toJSON()),
  );
  const missing = loaded.find(({ name, responseStatus }) => name.includes('/app/') && responseStatus >= 400);
  if (missing) throw new Error(`The package lacks ${missing.name}`);
}

async function runMainJob(folder) {
  const server = spawn(join(folder, 'node_modules/.bin/milk-orders'), ['serve'], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: 0, DATA_DIR: join(folder, 'data') },
  });
  let browser;
  try {
    const { url } = (await waitForOutput(server, SERVING)).groups;
    browser = await launchChromium();
    await takeOrderToDelivery(url, browser);
  } finally {
    await browser?.close();
    server.kill('SIGKILL');
  }
}

await main(async () => {
  exitOnSignals();
  const scratch = createScratchFolder(join(tmpdir(), 'milk-orders-package-')).path;
  say('Packing');
  await runNpm(['pack', '--loglevel', 'warn', '--pack-destination', scratch]);
  const sources = {
    tarball: `file:${join(scratch, readdirSync(scratch)[0])}`,
    git: `git+${pathToFileURL(inProject()).href.replace(/\/$/, '')}`,
  };
  for (const [name, source] of Object.entries(sources)) {
    say(`Installing from ${source}`);
    await install(source, join(scratch, name));
    await runMainJob(join(scratch, name));
    say(`Installed from ${name}, it serves the web app and takes an order to delivery.`);
  }
});

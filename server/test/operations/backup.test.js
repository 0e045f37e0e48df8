import assert from 'node:assert/strict';
import { readFileSync, readdirSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { sqliteFileIn } from '../../db/sqlite.js';
import { backUp } from '../../operations/backup.js';
import { clientFor, ok } from '../support/client.js';
import { IS_LONG_RUN } from '../support/length.js';
import { listShop } from '../support/people.js';
import { startTestServer } from '../support/server.js';
import { runCommand, serveInChild } from './support/command.js';
import {
  assertRefused,
  assertSucceeded,
  emptyDatabase,
  enlarge,
  runningInstallation,
  withSqlite,
} from './support/installation.js';
import { openMarket, startLoad, storedOrders } from './support/load.js';

// Enough for the copy to take several steps.
const EXTRA_ORDERS = IS_LONG_RUN ? 60_000 : 30_000;

const countOrders = (file) =>
  withSqlite(file, (db) => db.prepare('select count(*) from orders').pluck().get());

/** A stopped installation with two orders, and a backup from when it had one. */
async function installationWithBackup(t) {
  const { settings, shops, order, stop } = await runningInstallation(t);
  const backups = (await emptyDatabase(t)).DATA_DIR;
  const backup = join(backups, 'backup.sqlite');
  await backUp(settings, backup, () => {});
  await ok(shops[1].post('/orders', order));
  await stop();
  return { settings, file: sqliteFileIn(settings.DATA_DIR), backups, backup };
}

describe('backup and restore', () => {
  test('a large database under load comes back, in a new folder, with all that was acknowledged', async (t) => {
    const settings = await emptyDatabase(t);
    const elsewhere = (await emptyDatabase(t)).DATA_DIR;
    const backup = join(elsewhere, 'nightly', 'backup.sqlite');
    const server = await serveInChild(settings);
    t.after(() => server.stop());
    const market = await openMarket(server.url);
    const listed = await listShop(market.dairy);
    const load = startLoad(market, () => server.url);
    t.after(load.abandon);
    await load.moreOrders(20);
    enlarge(settings, EXTRA_ORDERS);

    const before = [...load.acknowledged];
    const fractions = [];
    await backUp(settings, backup, (fraction) => fractions.push(fraction));
    await load.finish();
    assert.ok(fractions.length > 2);
    assert.deepEqual(
      fractions,
      fractions.toSorted((a, b) => a - b),
      'The copy must never start again',
    );
    assert.equal(statSync(backup).mode & 0o777, 0o600);
    assert.deepEqual(readdirSync(join(elsewhere, 'nightly')), ['backup.sqlite']);

    const DATA_DIR = join(elsewhere, 'new', 'data');
    assertSucceeded(await runCommand(['restore', backup], { DATA_DIR }));
    const restored = await startTestServer({ settings: { DATA_DIR } });
    const [orders, book] = await Promise.all([
      storedOrders(restored.url, market.dairy),
      ok(clientFor(restored.url, market.dairy.token).get('/connections?listed=true')),
    ]).finally(restored.stop);
    assert.deepEqual(book.data, [listed]);
    assert.deepEqual(
      before.filter((order) => !orders.includes(order)),
      [],
    );
    assert.equal(countOrders(sqliteFileIn(DATA_DIR)), EXTRA_ORDERS + orders.length);
  });

  test('backup never overwrites a file, and leaves nothing behind when the disk fills', async (t) => {
    const { settings, backups, backup } = await installationWithBackup(t);
    assertRefused(await runCommand(['backup', backup], settings), /already exists/);
    assert.equal(countOrders(backup), 1);

    const second = join(backups, 'second.sqlite');
    assertRefused(await runCommand(['backup', second], settings, { fileLimitKb: 64 }), /disk/);
    assert.deepEqual(readdirSync(backups), ['backup.sqlite']);

    assertSucceeded(await runCommand(['backup', second], settings));
    assert.equal(countOrders(second), 2);
  });

  test('backup says when there is no SQLite database to copy', async (t) => {
    const settings = await emptyDatabase(t);
    const backup = join(settings.DATA_DIR, 'backup.sqlite');
    assertRefused(await runCommand(['backup', backup], settings), /no database/);
    const onPostgres = { ...settings, DATABASE_URL: process.env.TEST_POSTGRES_URL };
    assertRefused(await runCommand(['backup', backup], onPostgres), /pg_dump/);
    assert.deepEqual(readdirSync(settings.DATA_DIR), []);
  });

  test('restore waits for the server to stop, and keeps what a killed one had committed aside', async (t) => {
    const { settings, file, backup } = await installationWithBackup(t);
    const server = await serveInChild(settings);
    t.after(() => server.stop());
    const { shops, order } = await openMarket(server.url);
    assertRefused(await runCommand(['restore', backup], settings), /Stop the server/);
    await ok(shops[0].post('/orders', order));
    await server.stop('SIGKILL');

    const { stdout } = await runCommand(['restore', backup], settings);
    assert.equal(countOrders(file), 1);
    assert.equal(countOrders(sqliteFileIn(/kept in (.+)/.exec(stdout)[1])), 3);
  });

  test('restore replaces a damaged database', async (t) => {
    const { settings, file, backup } = await installationWithBackup(t);
    writeFileSync(file, 'damaged '.repeat(1000));
    assertSucceeded(await runCommand(['restore', backup], settings));
    assert.equal(countOrders(file), 1);
  });

  test('restore refuses all but a whole backup that this release can read, and changes nothing', async (t) => {
    const { settings, file, backups, backup } = await installationWithBackup(t);
    const bytes = readFileSync(file);
    const names = readdirSync(settings.DATA_DIR);
    const newerMigration = "insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')";
    const spoilers = [
      [(copy) => truncateSync(copy, statSync(copy).size / 2), /damaged/],
      [(copy) => truncateSync(copy, 0), /not a Milk Orders backup/],
      [(copy) => writeFileSync(copy, 'name,quantity\n'.repeat(100)), /not a Milk Orders backup/],
      [(copy) => withSqlite(copy, (db) => db.exec(newerMigration)), /newer/],
    ];
    for (const [spoil, message] of spoilers) {
      const copy = join(backups, 'spoilt.sqlite');
      writeFileSync(copy, readFileSync(backup));
      spoil(copy);
      assertRefused(await runCommand(['restore', copy], settings), message);
    }
    assertRefused(await runCommand(['restore', join(backups, 'missing')], settings), /no file/);
    assert.ok(readFileSync(file).equals(bytes));
    assert.deepEqual(readdirSync(settings.DATA_DIR), names);
  });
});

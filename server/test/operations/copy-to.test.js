import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import pg from 'pg';
import { sqliteFileIn } from '../../db/sqlite.js';
import { DEMO_PASSWORD, LISTED_SHOPS } from '../../demo/cast.js';
import { seedDemo } from '../../demo/seed.js';
import { copyToPostgres } from '../../operations/copy-to-postgres.js';
import { readSettings } from '../../settings.js';
import { clientFor, ok } from '../support/client.js';
import { START, TOMORROW } from '../support/clock.js';
import { IS_LONG_RUN } from '../support/length.js';
import { startTestServer } from '../support/server.js';
import { runCommand } from './support/command.js';
import {
  assertRefused,
  assertSucceeded,
  emptyDatabase,
  enlarge,
  runningInstallation,
  withSqlite,
} from './support/installation.js';

async function queryPostgres({ DATABASE_URL }, statement) {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

// PostgreSQL's driver gives large integers as text.
const comparable = (rows) =>
  rows.map((row) => JSON.stringify(Object.values(row).map((value) => value?.toString()))).sort();

async function assertSameRows(source, target) {
  const read = (statement) => withSqlite(sqliteFileIn(source.DATA_DIR), (db) => db.prepare(statement).all());
  const tables = read("select name from sqlite_schema where type = 'table'").map(({ name }) => name);
  for (const table of tables.filter((name) => !/^(sqlite|kysely)_/.test(name))) {
    const everything = `select * from "${table}"`;
    assert.deepEqual(
      comparable(await queryPostgres(target, everything)),
      comparable(read(everything)),
      table,
    );
  }
}

describe('copy-to', () => {
  test('moves every row of a large installation, whose people carry on where they were', async (t) => {
    const source = await emptyDatabase(t);
    const target = await emptyDatabase(t, 'postgres');
    const { dairy, shops } = await seedDemo(readSettings(source), Date.parse(START));
    const thousands = IS_LONG_RUN ? 30 : 3;
    enlarge(source, thousands * 1000);

    const fractions = [];
    await copyToPostgres(source, target.DATABASE_URL, (fraction) => fractions.push(fraction));
    assert.ok(fractions.length > thousands && fractions.at(-1) === 1);
    await assertSameRows(source, target);

    const lastPush = withSqlite(sqliteFileIn(source.DATA_DIR), (db) =>
      db.prepare("select seq from sqlite_sequence where name = 'outbox'").pluck().get(),
    );
    const [next] = await queryPostgres(
      target,
      "select nextval(pg_get_serial_sequence('outbox', 'position'))",
    );
    assert.equal(Number(next.nextval), lastPush + 1);

    const server = await startTestServer({ settings: target });
    try {
      await ok(clientFor(server.url).post('/auth/login', { email: dairy.email, password: DEMO_PASSWORD }));
      const lines = [{ itemId: dairy.items[0].id, quantity: 10 }];
      const order = { distributorUid: dairy.uid, deliveryDate: TOMORROW, slot: 'evening', lines };
      await ok(clientFor(server.url, shops[0].token).post('/orders', order));
      const { data: listed } = await ok(clientFor(server.url, dairy.token).get('/connections?listed=true'));
      assert.equal(listed.length, LISTED_SHOPS.length);
    } finally {
      await server.stop();
    }
  });

  test('refuses while the server runs, and refuses a database that holds anything', async (t) => {
    const { settings, stop } = await runningInstallation(t);
    const target = await emptyDatabase(t, 'postgres');
    const copy = () => runCommand(['copy-to', target.DATABASE_URL], settings);
    assertRefused(await copy().finally(stop), /Stop the server/);

    await queryPostgres(target, 'create table ledger as select 1');
    assertRefused(await copy(), /not empty.*ledger/);
    const tables = await queryPostgres(target, "select tablename from pg_tables where schemaname = 'public'");
    assert.deepEqual(tables, [{ tablename: 'ledger' }]);

    await queryPostgres(target, 'drop table ledger');
    assertSucceeded(await copy());
    assertRefused(await copy(), /not empty/);
    assertRefused(await runCommand(['copy-to', 'milk'], settings), /address like postgres:/);
    await assertSameRows(settings, target);
  });

  test('a copy that fails near its end leaves no rows, and can be run again', async (t) => {
    const { settings, stop } = await runningInstallation(t);
    await stop();
    const target = await emptyDatabase(t, 'postgres');
    const failAtEnd = (fraction) => assert.ok(fraction < 1, 'interrupted');
    await assert.rejects(copyToPostgres(settings, target.DATABASE_URL, failAtEnd), /interrupted/);
    assert.deepEqual(await queryPostgres(target, 'select uid from users'), []);

    assertSucceeded(await runCommand(['copy-to', target.DATABASE_URL], settings));
    await assertSameRows(settings, target);
  });
});

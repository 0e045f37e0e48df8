import assert from 'node:assert/strict';
import Database from 'better-sqlite3';
import { sqliteFileIn } from '../../../db/sqlite.js';
import { ok } from '../../support/client.js';
import { createDatabase } from '../../support/databases.js';
import { startTestServer } from '../../support/server.js';
import { openMarket } from './load.js';

/** An empty database that is removed after the test `t`. Returns its settings. */
export async function emptyDatabase(t, dialect = 'sqlite') {
  const { settings, remove } = await createDatabase(dialect);
  t.after(remove);
  return settings;
}

/** A server on SQLite with one order, whose note is awkward to store. The caller stops it. */
export async function runningInstallation(t) {
  const settings = await emptyDatabase(t);
  const server = await startTestServer({ settings });
  const { shops, order } = await openMarket(server.url);
  await ok(shops[0].post('/orders', { ...order, note: 'दूध "ताजे" \\ 🥛' }));
  return { settings, shops, order, stop: server.stop };
}

export function withSqlite(file, work) {
  const connection = new Database(file);
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

/** Adds `count` finished orders of other dairies, modelled on one that is there. */
export function enlarge({ DATA_DIR }, count) {
  withSqlite(sqliteFileIn(DATA_DIR), (connection) =>
    connection.exec(`
      create temp table copies as
        with recursive numbers(n) as (select 1 union all select n + 1 from numbers where n < ${count})
        select model.* from numbers, (select * from orders limit 1) as model;
      update copies set id = 'copy' || rowid, distributorUid = 'dairy' || (rowid / 1000), status = 'delivered';
      insert into orders select * from copies;
    `),
  );
}

export function assertSucceeded({ code, stderr }) {
  assert.equal(code, 0, stderr);
}

export function assertRefused({ code, stderr }, message) {
  assert.equal(code, 1);
  assert.match(stderr, /^error: .*\n$/);
  assert.match(stderr, message);
}

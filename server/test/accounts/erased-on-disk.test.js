import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { sqliteFileIn } from '../../db/sqlite.js';
import { ok } from '../support/client.js';
import { createDatabase } from '../support/databases.js';
import { tradingPair } from '../support/people.js';
import { startTestServer } from '../support/server.js';

test("a deleted account's name, email and phone are not left in SQLite's free space", async (t) => {
  const database = await createDatabase('sqlite');
  t.after(database.remove);
  const server = await startTestServer({ database: { ...database, remove() {} } });
  const { shop, dairy } = await tradingPair(server.url);
  await ok(shop.delete('/account'));
  await server.stop();

  const bytes = readFileSync(sqliteFileIn(database.settings.DATA_DIR));
  const tracesOf = ({ businessName, email, phone }) =>
    [businessName, email, phone].filter((text) => bytes.includes(text));
  assert.deepEqual(tracesOf(shop), []);
  assert.equal(tracesOf(dairy).length, 3);
});

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import pg from 'pg';
import { DAY_MS } from '../../../rules/dates.js';
import { sqliteFileIn } from '../../db/sqlite.js';
import { runStandingOrders } from '../../standing-orders/job.js';
import { clientFor, ok } from '../support/client.js';
import { briefLines } from '../support/lines.js';
import { DIALECTS, createDatabase } from '../support/databases.js';
import { PASSWORD } from '../support/people.js';
import { startTestServer } from '../support/server.js';
import { withSqlite } from './support/installation.js';

async function databaseOfRelease(release, dialect) {
  const dump = readFileSync(new URL(`releases/${release}-${dialect}.sql`, import.meta.url), 'utf8');
  const database = await createDatabase(dialect);
  const { DATA_DIR, DATABASE_URL } = database.settings;
  if (DATA_DIR) {
    withSqlite(sqliteFileIn(DATA_DIR), (db) => db.exec(dump));
  } else {
    const client = new pg.Client(DATABASE_URL);
    await client.connect();
    await client.query(dump).finally(() => client.end());
  }
  return database;
}

for (const dialect of DIALECTS) {
  test(`a database of 1.0.0 opens whole, and its standing orders go on (${dialect})`, async (t) => {
    const server = await startTestServer({ database: await databaseOfRelease('1.0.0', dialect) });
    t.after(server.stop);
    const signIn = { email: 'shop@example.com', password: PASSWORD };
    const { token, user } = await ok(clientFor(server.url).post('/auth/login', signIn));
    assert.equal(user.businessName, 'आशा Stores');

    for (let day = 0; day < 3; day += 1) {
      server.clock.advance(DAY_MS);
      await runStandingOrders(server.context);
    }
    const { data } = await ok(clientFor(server.url, token).get('/orders'));
    const inWords = ({ deliveryDate, slot, status, lines }) =>
      `${deliveryDate} ${slot} ${status} ${briefLines(lines)}`;
    // The 8th was changed, the 9th skipped, and the weekend evenings were paused until the 10th.
    assert.deepEqual(data.map(inWords).sort(), [
      '2027-01-07 morning confirmed 12 Toned milk',
      '2027-01-08 morning pending 6 Curd 400 g',
      '2027-01-10 evening pending 4 Full cream',
      '2027-01-10 morning pending 12 Toned milk',
    ]);
    assert.equal(data.at(-1).note, "Ring the bell, don't knock");
  });
}

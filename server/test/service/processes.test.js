import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { describe, test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import pino from 'pino';
import { openContext } from '../../context.js';
import { openPostgres } from '../../db/postgres.js';
import { openSqlite, sqliteFileIn } from '../../db/sqlite.js';
import { startServer } from '../../server.js';
import { readSettings } from '../../settings.js';
import { runCommand, serveInChild } from '../operations/support/command.js';
import { together, trade } from '../orders/support.js';
import { clientFor, ok } from '../support/client.js';
import { createClock } from '../support/clock.js';
import { DIALECTS, createDatabase } from '../support/databases.js';
import { signUp } from '../support/people.js';
import { eventually } from '../support/pushes.js';
import { follow } from '../support/streams.js';

const log = pino({ level: 'silent' });

/** An empty database's settings, and a way to start servers on it. All go when the test ends. */
async function installation(t, dialect) {
  const { settings, remove } = await createDatabase(dialect);
  const servers = [];
  t.after(() => Promise.all(servers.map((server) => server.stop())).then(remove));
  async function start() {
    const server = await startServer({
      settings: readSettings({ ...settings, PORT: 0 }),
      clock: createClock(),
      log,
    });
    servers.push(server);
    return server;
  }
  return { settings, start };
}

describe('servers that share a PostgreSQL database', () => {
  test('show orders and sign-outs on the streams of the others, and keep a slot to one order', async (t) => {
    const { start } = await installation(t, 'postgres');
    const [one, other] = await together(2, start);
    const { dairy, shop, wish } = await trade(one.url);
    const stream = await follow(other.url, dairy);
    const post = (n, ...rest) => clientFor([one, other][n % 2].url, shop.token).post('/orders', ...rest);

    const answers = await together(50, (n) => post(n, wish()));
    assert.equal(answers.filter(({ status }) => status === 201).length, 1);
    const key = { 'idempotency-key': crypto.randomUUID() };
    const repeats = await together(20, (n) => ok(post(n, wish({ slot: 'evening' }), key)));
    assert.equal(new Set(repeats.map(({ id }) => id)).size, 1);

    const order = await ok(post(0, wish({ deliveryDate: '2027-01-10' })));
    assert.deepEqual(await stream.first('order', ({ id }) => id === order.id), order);
    await ok(dairy.post('/auth/logout'));
    await stream.end();
    assert.equal(stream.named('order').length, 3);
  });

  test('end their streams when events could be missed, and then carry them again', async (t) => {
    const { start } = await installation(t, 'postgres');
    const [one, other] = await together(2, start);
    const { dairy, place } = await trade(one.url);
    const stream = await follow(other.url, dairy);
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'
    `.execute(one.context.db);

    await stream.end();
    const reopened = await eventually(() => follow(other.url, dairy).catch(() => null));
    const order = await place();
    assert.deepEqual(await reopened.first('order'), order);
  });

  test('run a write again when it meets a deadlock', async (t) => {
    const { context, url } = await (await installation(t, 'postgres')).start();
    const people = await together(2, () => signUp(url, 'retailer'));
    let firstLocks = 0;
    const lock = (tx, { uid }) =>
      tx.locking(tx.db.selectFrom('users').select('uid').where('uid', '=', uid)).execute();
    await together(2, (n) =>
      context.write(async (tx) => {
        await lock(tx, people[n]);
        firstLocks += 1;
        await eventually(() => firstLocks >= 2);
        await lock(tx, people[1 - n]);
      }),
    );
    assert.equal(firstLocks, 3);
  });
});

test('while another process holds the SQLite write lock, reads go on and writes wait', async (t) => {
  const { settings, start } = await installation(t, 'sqlite');
  const { place, orders } = await trade((await start()).url);
  const other = new Database(sqliteFileIn(settings.DATA_DIR));
  other.exec('BEGIN IMMEDIATE');
  const placing = place();
  for (let count = 0; count < 3; count += 1) assert.deepEqual(await orders(), []);
  other.close();
  const order = await placing;
  assert.deepEqual(await orders(), [order]);
});

for (const dialect of DIALECTS) {
  describe(`starting and stopping (${dialect})`, () => {
    test('processes that start at once on an empty database all migrate it safely', async (t) => {
      const { settings } = await installation(t, dialect);
      const runs = await together(3, () => runCommand(['standing-orders'], settings));
      assert.deepEqual(
        runs.map(({ code, stderr }) => [code, stderr]),
        Array(3).fill([0, '']),
      );
    });

    test("a newer release's database is refused, untouched", async (t) => {
      const { settings, start } = await installation(t, dialect);
      await (await openContext({ settings: readSettings(settings), log })).close();
      const { writer, close } =
        dialect === 'sqlite' ? openSqlite(settings.DATA_DIR) : openPostgres(settings.DATABASE_URL, log);
      await writer
        .insertInto('kysely_migration')
        .values({ name: '999-future', timestamp: '2099-01-01' })
        .execute();
      const state = () =>
        Promise.all([
          writer.introspection.getTables(),
          writer.selectFrom('kysely_migration').selectAll().execute(),
        ]);
      const before = await state();

      await assert.rejects(start(), /newer release/);
      assert.deepEqual(await state().finally(close), before);
    });

    test('a failed write leaves nothing, and takes no other write down with it', async (t) => {
      const { context } = await (await installation(t, dialect)).start();
      const outcomes = await together(6, (n) =>
        context
          .write(async (tx) => {
            await tx.db
              .insertInto('users')
              .values({ uid: `user${n}`, createdAt: tx.at })
              .execute();
            if (n % 2)
              await tx.db
                .insertInto('users')
                .values({ uid: `user${n}`, createdAt: tx.at })
                .execute();
          })
          .then(
            () => 'kept',
            () => 'failed',
          ),
      );
      assert.deepEqual(outcomes, ['kept', 'failed', 'kept', 'failed', 'kept', 'failed']);
      const users = await context.db.selectFrom('users').select('uid').orderBy('uid').execute();
      assert.deepEqual(
        users.map(({ uid }) => uid),
        ['user0', 'user2', 'user4'],
      );
    });

    test('SIGTERM ends the streams, finishes the request in hand, and exits cleanly', async (t) => {
      const { url, stop } = await serveInChild((await installation(t, dialect)).settings);
      t.after(() => stop('SIGKILL'));
      const dairy = await signUp(url, 'distributor');
      const stream = await follow(url, dairy);
      const headers = {
        authorization: `Bearer ${dairy.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      };
      const slow = request(`${url}/items`, { method: 'POST', headers });
      await once(slow, 'continue');

      const exited = stop();
      await stream.end();
      slow.end(JSON.stringify({ name: 'Ghee', unit: 'kg', price: 1 }));
      const [response] = await once(slow, 'response');
      assert.equal(response.resume().statusCode, 201);
      assert.deepEqual(await exited, [0, null]);
    });
  });
}

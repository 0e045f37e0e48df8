import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import pino from 'pino';
import { startCluster } from '../../../scripts/lib/postgres.js';
import { clientFor, ok } from '../support/client.js';
import { createDatabase } from '../support/databases.js';
import { IS_LONG_RUN } from '../support/length.js';
import { startTestServer } from '../support/server.js';
import { serveInChild } from './support/command.js';
import { assertNoneLostOrDoubled, openMarket, startLoad, storedOrders } from './support/load.js';

const OUTAGES = IS_LONG_RUN ? ['SIGINT', 'SIGQUIT', 'SIGINT', 'SIGQUIT'] : ['SIGINT', 'SIGQUIT'];

const moreRefusals = (load, count) => {
  const goal = load.unavailable + count;
  return load.until(() => load.unavailable >= goal);
};

describe('PostgreSQL going away under load', () => {
  test('gives 503, and the same server process then carries on with every order', async (t) => {
    const cluster = await startCluster({ durable: true });
    const server = await serveInChild({ DATABASE_URL: cluster.url });
    t.after(() => server.stop('SIGKILL').then(cluster.stop));
    const market = await openMarket(server.url);
    const load = startLoad(market, () => server.url);
    t.after(load.abandon);
    const health = async () => (await clientFor(server.url).get('/health')).status;

    for (const signal of OUTAGES) {
      await load.moreOrders(40);
      assert.equal(await health(), 200);
      await cluster.halt(signal);
      await moreRefusals(load, 20);
      assert.equal(await health(), 503);
      await cluster.resume();
    }

    await load.moreOrders(40);
    await assertNoneLostOrDoubled(server.url, market, load);
    assert.equal(load.unanswered, 0);
  });
});

describe('A full disk under SQLite', () => {
  test('gives 503 for writes, keeps reads working, and clears by itself once there is room', async (t) => {
    const server = await startTestServer({ log: pino({ level: 'silent' }) });
    t.after(server.stop);
    // Past this many pages SQLite reports what it does for a full disk.
    const allowPages = (count) =>
      server.context.write((tx) => sql`pragma max_page_count = ${sql.lit(count)}`.execute(tx.db));
    const market = await openMarket(server.url);
    await allowPages(1);

    const load = startLoad(market, () => server.url);
    t.after(load.abandon);
    await moreRefusals(load, 40);
    await ok(market.dairy.get('/orders'));

    await allowPages(1_000_000);
    await load.moreOrders(20);
    await assertNoneLostOrDoubled(server.url, market, load);
  });

  test('loses nothing when the system cuts a write short', async (t) => {
    const { settings, remove } = await createDatabase('sqlite');
    let server = serveInChild(settings, { fileLimitKb: 3000 });
    const serverUrl = async () => (await server).url;
    t.after(async () => (await server).stop('SIGKILL').then(remove));
    const market = await openMarket(await serverUrl());
    const load = startLoad(market, serverUrl);
    t.after(load.abandon);

    await moreRefusals(load, 40);
    assert.equal(load.unanswered, 0);
    assert.notDeepEqual(await storedOrders(await serverUrl(), market.dairy), []);

    server = (await server).stop('SIGKILL').then(() => serveInChild(settings));
    await load.moreOrders(20);
    await assertNoneLostOrDoubled(await serverUrl(), market, load);
  });
});

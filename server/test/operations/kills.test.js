import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DIALECTS, createDatabase } from '../support/databases.js';
import { IS_LONG_RUN } from '../support/length.js';
import { serveInChild } from './support/command.js';
import { assertNoneLostOrDoubled, openMarket, startLoad } from './support/load.js';

const KILLS = IS_LONG_RUN ? 50 : 4;

describe('A server that is killed under load', { concurrency: true }, () => {
  for (const dialect of DIALECTS) {
    test(`loses and doubles no acknowledged order in ${KILLS} kills (${dialect})`, async (t) => {
      const database = await createDatabase(dialect);
      let server = serveInChild(database.settings);
      const serverUrl = async () => (await server).url;
      t.after(async () => (await server).stop('SIGKILL').then(database.remove));

      const market = await openMarket(await serverUrl());
      const load = startLoad(market, serverUrl);
      t.after(load.abandon);

      for (let kill = 0; kill < KILLS; kill += 1) {
        // A different count each time lands the kill at a different point of the writes in flight.
        await load.moreOrders(1 + ((kill * 7) % 19));
        const { stop } = await server;
        server = stop('SIGKILL').then(() => serveInChild(database.settings));
        await server;
      }

      await assertNoneLostOrDoubled(await serverUrl(), market, load);
      assert.ok(load.unanswered >= KILLS, 'The kills must cut off requests');
      t.diagnostic(`${load.acknowledged.length} orders acknowledged, ${load.unanswered} requests cut off`);
    });
  }
});

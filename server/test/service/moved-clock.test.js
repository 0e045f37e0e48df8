import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serveInChild } from '../operations/support/command.js';
import { trade } from '../orders/support.js';
import { clientFor, ok, refused } from '../support/client.js';
import { createDatabase } from '../support/databases.js';
import { signUp } from '../support/people.js';

const MOVED_DATE = new URL('../support/moved-date.js', import.meta.url);

/** Returns `serveAt(instant)`, which starts the command with a replaced Date, in a zone far from the dairy's. */
async function installation(t) {
  const { settings, remove } = await createDatabase('sqlite');
  const servers = [];
  t.after(() => Promise.all(servers.map(({ stop }) => stop())).then(remove));
  return async function serveAt(MOVED_TO) {
    const moved = { MOVED_TO, NODE_OPTIONS: `--import=${MOVED_DATE}`, TZ: 'America/Los_Angeles' };
    servers.push(await serveInChild({ ...settings, ...moved }));
    return servers.at(-1);
  };
}

test("with Date replaced, days and cut-offs are still the distributor's", async (t) => {
  const { url } = await (await installation(t))('2031-03-07T04:30:00Z');
  const { dairy, post } = await trade(url);
  const { today, days } = await ok(dairy.get(`/distributors/${dairy.uid}/calendar`));
  assert.deepEqual([today, days[1].morning.closesAt], ['2031-03-07', '2031-03-08T00:30:00.000Z']);
  await refused(post({ deliveryDate: today }), 422, 'slot_closed');
  await ok(post({ deliveryDate: '2031-03-21' }));
});

test("a session's last use outlasts a restart", async (t) => {
  const serveAt = await installation(t);
  const first = await serveAt('2031-01-01T00:00:00Z');
  const [used, idle] = [await signUp(first.url, 'retailer'), await signUp(first.url, 'retailer')];
  await first.stop();
  const second = await serveAt('2031-01-01T00:50:00Z');
  await ok(clientFor(second.url, used.token).get('/me'));
  await second.stop();

  const { url } = await serveAt('2031-04-01T00:25:00Z');
  await ok(clientFor(url, used.token).get('/me'));
  await refused(clientFor(url, idle.token).get('/me'), 401, 'unauthorized');
});

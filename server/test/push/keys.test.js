import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { backUp } from '../../operations/backup.js';
import { copyToPostgres } from '../../operations/copy-to-postgres.js';
import { restore } from '../../operations/restore.js';
import { emptyDatabase } from '../operations/support/installation.js';
import { clientFor, ok } from '../support/client.js';
import { signUp } from '../support/people.js';
import { REACHING, startPushService } from '../support/push-service.js';
import { startTestServer } from '../support/server.js';
import { drained, tell } from './support.js';

const quietly = () => {};

const keyOf = async ({ url }) => (await ok(clientFor(url).get('/auth/options'))).webPushKey;

async function withServer(settings, work) {
  const server = await startTestServer({ settings, pushNetwork: REACHING });
  return work(server).finally(server.stop);
}

test('a browser still gets pushes after a restart, a restore and a copy to PostgreSQL', async (t) => {
  const service = await startPushService();
  t.after(service.stop);
  const [first, restored] = [await emptyDatabase(t), await emptyDatabase(t)];
  const { shop, browser } = await withServer(first, async (server) => {
    const person = await signUp(server.url, 'retailer');
    const subscribed = service.subscribe(await keyOf(server));
    await ok(person.put('/devices', { platform: 'web', token: subscribed.token }));
    return { shop: person, browser: subscribed };
  });

  const backup = join(restored.DATA_DIR, 'backup.sqlite');
  await backUp(first, backup, quietly);
  await restore(restored, backup, quietly);

  // Servers that start together on the empty target agree on keys, which the copy then replaces.
  const copied = await emptyDatabase(t, 'postgres');
  const trialKeys = await Promise.all([1, 2].map(() => withServer(copied, keyOf)));
  assert.equal(trialKeys[0], trialKeys[1]);
  assert.notEqual(trialKeys[0], browser.serverKey);
  await copyToPostgres(restored, copied.DATABASE_URL, quietly);

  for (const [title, settings] of Object.entries({ first, restored, copied })) {
    await withServer(settings, (server) => tell(server, [shop], [title]).then(() => drained(server)));
  }
  assert.deepEqual(
    browser.taken.map(({ title }) => title),
    ['first', 'restored', 'copied'],
  );
});

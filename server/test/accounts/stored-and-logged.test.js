import assert from 'node:assert/strict';
import { it } from 'node:test';
import pino from 'pino';
import { DAY_MS } from '../../../rules/dates.js';
import { pruneExpiredRows } from '../../workflows/pruning.js';
import { clientFor, ok } from '../support/client.js';
import { mailedCodeFor } from '../support/mail.js';
import { PASSWORD, signUp } from '../support/people.js';
import { onBothDatabases } from '../support/server.js';
import { codeFor } from '../support/sms.js';

let logged = '';
const log = pino({ level: 'trace' }, { write: (line) => (logged += line) });

onBothDatabases(
  'What is stored and logged',
  (server) => {
    const rowsIn = (table) => server.context.db.selectFrom(table).selectAll().execute();

    it('prunes what has expired, and nothing else', async () => {
      const [idle, active] = [await signUp(server.url, 'retailer'), await signUp(server.url, 'retailer')];
      for (const shop of [idle, active]) await ok(shop.put('/devices', { platform: 'ios', token: shop.uid }));
      await codeFor(server, '9700000001');
      server.clock.advance(60 * DAY_MS);
      await ok(active.get('/me'));
      server.clock.advance(31 * DAY_MS);
      const code = await codeFor(server, '9700000002');

      await pruneExpiredRows(server.context);
      const tables = await Promise.all(['sessions', 'devices', 'smsCodes', 'quotas'].map(rowsIn));
      assert.deepEqual(
        tables.map((rows) => rows.length),
        [1, 1, 1, 2],
      );
      assert.equal(tables[1][0].token, active.uid);
      await ok(active.post('/me/phone', { phone: '9700000002', code }));
    });

    it('keeps no token or password, and logs none even when a request fails', async () => {
      const shop = await signUp(server.url, 'retailer');
      const visitor = clientFor(server.url);
      const stored = JSON.stringify(await Promise.all(['users', 'sessions', 'quotas'].map(rowsIn)));
      await visitor.post('/auth/login', { email: shop.email, password: `${PASSWORD}!` });
      await visitor.post('/auth/login', { email: 7, password: PASSWORD });
      await fetch(`${server.url}/auth/login`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: `{"password": "${PASSWORD}" broken`,
      });

      await server.context.write((tx) => tx.db.schema.alterTable('sessions').renameTo('gone').execute());
      const failures = [
        await shop.put('/me/password', { current: PASSWORD, password: PASSWORD }),
        await visitor.post('/auth/register', { email: 'new@example.com', password: PASSWORD }),
      ];
      await server.context.write((tx) => tx.db.schema.alterTable('gone').renameTo('sessions').execute());

      assert.deepEqual(
        failures.map(({ status }) => status),
        [500, 500],
      );
      assert.match(logged, /sessions/);
      for (const secret of [PASSWORD, shop.token]) assert.ok(!(stored + logged).includes(secret));
      assert.doesNotMatch(logged, /argon2/);
    });

    it('logs the code while no SMS relay or mail server is set', async () => {
      const { sms, mail } = await ok(clientFor(server.url).get('/auth/options'));
      assert.deepEqual([sms, mail], [false, false]);
      const mailed = await mailedCodeFor(server, 'asha@example.com');
      assert.ok(logged.includes(`asha@example.com is ${mailed}`));
      const code = await codeFor(server, '9700000003');
      assert.ok(logged.includes(`+919700000003 is ${code}`));
    });
  },
  { log },
);

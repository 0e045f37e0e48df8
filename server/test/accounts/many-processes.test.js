import assert from 'node:assert/strict';
import { it } from 'node:test';
import { startServer } from '../../server.js';
import { clientFor, ok, refused } from '../support/client.js';
import { signUp } from '../support/people.js';
import { startTestServer } from '../support/server.js';
import { codeFor } from '../support/sms.js';

it('shares limits, codes and sign-outs between servers on one PostgreSQL', async (t) => {
  const first = await startTestServer({ dialect: 'postgres' });
  const second = await startServer(first.context);
  t.after(() => second.stop().then(first.stop));
  const visitors = [first, second].map(({ url }) => clientFor(url));
  const shop = await signUp(first.url, 'retailer');

  const guess = (_, index) =>
    visitors[index % 2].post('/auth/login', { email: shop.email, password: 'wrong' });
  const answers = await Promise.all(Array.from({ length: 14 }, guess));
  assert.equal(answers.filter(({ status }) => status === 401).length, 10);

  await ok(
    visitors[1].post('/auth/sms/verify', { phone: '9700000001', code: await codeFor(first, '9700000001') }),
  );

  const stream = await fetch(`${second.url}/events`, { headers: { authorization: `Bearer ${shop.token}` } });
  await ok(shop.post('/auth/logout'));
  await stream.text();
  await refused(clientFor(second.url, shop.token).get('/me'), 401, 'unauthorized');
});

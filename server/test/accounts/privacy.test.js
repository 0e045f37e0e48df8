import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientFor, ok } from '../support/client.js';
import { startTestServer } from '../support/server.js';

async function privacyOf(t, settings) {
  const { url, stop } = await startTestServer({ settings });
  t.after(stop);
  const { privacyUrl } = await ok(clientFor(url).get('/auth/options'));
  return { url, privacyUrl, page: await fetch(`${url}/privacy`, { redirect: 'manual' }) };
}

test("the privacy page is the server's own, unless PRIVACY_URL names another", async (t) => {
  const own = await privacyOf(t);
  assert.equal(own.privacyUrl, `${own.url}/privacy`);
  assert.match(await own.page.text(), /What is stored[^]+How to delete it/);

  const PRIVACY_URL = 'https://dairy.example.com/privacy';
  const { privacyUrl, page } = await privacyOf(t, { PRIVACY_URL });
  assert.deepEqual([privacyUrl, page.status, page.headers.get('location')], [PRIVACY_URL, 302, PRIVACY_URL]);
});

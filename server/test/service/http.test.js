import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { readSettings } from '../../settings.js';
import { trade } from '../orders/support.js';
import { clientFor, ok, refused } from '../support/client.js';
import { START } from '../support/clock.js';
import { signUp } from '../support/people.js';
import { startTestServer } from '../support/server.js';

const SCRIPT = 'console.log("Milk");\n'.repeat(500);
const FILES = {
  'web/index.html': '<h1>Milk Orders</h1>',
  'web/offline-worker.js': '',
  'web/_expo/static/app-1a2b.js': SCRIPT,
  'web/assets/@fonts/Inter Bold.3c4d.ttf': 'font',
  'web-notes.txt': 'Not for the public',
};

async function start(t, options) {
  const server = await startTestServer(options);
  t.after(server.stop);
  return server;
}

async function builtWebApp(t) {
  const folder = await mkdtemp(join(tmpdir(), 'milk-orders-web-'));
  t.after(() => rm(folder, { recursive: true }));
  for (const [path, content] of Object.entries(FILES)) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, path), content);
  }
  return join(folder, 'web');
}

test('the web app is served under /app/, with only its hashed files cached for good', async (t) => {
  const { url } = await start(t, { webDir: await builtWebApp(t) });
  const served = async (path) => {
    const response = await fetch(url + path);
    return [await response.text(), response.headers.get('cache-control')];
  };
  for (const path of ['/', '/app', '/app/', '/app/orders/1.2', '/app/..%2fweb-notes.txt']) {
    assert.deepEqual(await served(path), [FILES['web/index.html'], 'no-cache'], path);
  }
  assert.deepEqual(await served('/app/offline-worker.js'), ['', 'no-cache']);
  assert.deepEqual(await served('/app/assets/@fonts/Inter%20Bold.3c4d.ttf'), [
    'font',
    'public, max-age=31536000, immutable',
  ]);
  await refused(clientFor(url).get('/app/_expo/static/app-old.js'), 404, 'not_found');

  const script = await fetch(`${url}/app/_expo/static/app-1a2b.js`);
  assert.deepEqual([script.headers.get('content-encoding'), await script.text()], ['gzip', SCRIPT]);
});

test('a script that the build has packed is sent as it lies', async (t) => {
  const webDir = await builtWebApp(t);
  await writeFile(join(webDir, '_expo/static/app-1a2b.js.br'), brotliCompressSync('packed ahead'));
  const { url } = await start(t, { webDir });
  const script = await fetch(`${url}/app/_expo/static/app-1a2b.js`, { headers: { 'accept-encoding': 'br' } });
  assert.equal(await script.text(), 'packed ahead');
  assert.match(script.headers.get('content-type'), /javascript/);
  assert.match(script.headers.get('vary'), /accept-encoding/i);
});

test('pages run only their own scripts, and insist on HTTPS only where there is some', async (t) => {
  const webDir = await builtWebApp(t);
  for (const PUBLIC_URL of ['', 'https://milk.example']) {
    const { headers } = await fetch(`${(await start(t, { webDir, settings: { PUBLIC_URL } })).url}/app/`);
    const policy = headers.get('content-security-policy').split(';');
    assert.ok(policy.includes("script-src 'self'"));
    assert.equal(policy.includes('upgrade-insecure-requests'), PUBLIC_URL !== '');
    assert.equal(headers.has('strict-transport-security'), PUBLIC_URL !== '');
  }
});

test('without a built web app, /app/ says so', async (t) => {
  const { url } = await start(t, { webDir: join(tmpdir(), 'no such folder') });
  assert.match((await refused(clientFor(url).get('/app/'), 404, 'not_found')).message, /not built/);
});

test("replies carry the server's time, are never cached, and are open to other origins", async (t) => {
  const { url } = await start(t);
  for (const path of ['/health', '/orders', '/nowhere']) {
    const { headers } = await clientFor(url).get(path);
    assert.deepEqual(
      [Number(headers.get('x-server-time')), headers.get('cache-control')],
      [Date.parse(START), 'no-store'],
    );
    assert.match(headers.get('access-control-expose-headers'), /x-server-time/);
  }
  const asking = { origin: 'http://localhost:8081', 'access-control-request-method': 'PATCH' };
  const headers = { ...asking, 'access-control-request-headers': 'authorization' };
  const preflight = await fetch(`${url}/orders/1/status`, { method: 'OPTIONS', headers });
  assert.deepEqual(
    [preflight.status, preflight.headers.get('access-control-allow-headers')],
    [204, 'authorization'],
  );
});

test('requests are limited for each account, and for each address when signed out', async (t) => {
  const { url } = await start(t, { settings: { REQUESTS_PER_MINUTE: 5 } });
  const [busy, calm] = [await signUp(url, 'retailer'), await signUp(url, 'retailer')];
  for (const [client, left] of [
    [busy, 4],
    [clientFor(url), 3],
  ]) {
    for (let count = 0; count < left; count += 1) await ok(client.get('/health'));
    const answer = await client.get('/health');
    await refused(answer, 429, 'rate_limited');
    assert.ok(Number(answer.headers.get('retry-after')) > 0);
  }
  await ok(calm.get('/orders'));
});

test('the whole API runs in memory', async (t) => {
  const { place, move, orders } = await trade((await start(t, { settings: { DATA_DIR: ':memory:' } })).url);
  const confirmed = await ok(move(await place(), 'confirmed'));
  assert.deepEqual(await orders(), [confirmed]);
});

test('a bad setting is named, without its value, and an empty one counts as unset', () => {
  const bad = {
    PORT: 'secret',
    REQUESTS_PER_MINUTE: '0',
    DATABASE_URL: 'mysql://me:secret@host/milk',
    PUBLIC_URL: 'milk.example',
    TRUST_PROXY: 'true',
    PHONE_REGION: 'India',
  };
  for (const [name, value] of Object.entries(bad)) {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ message }) => message.includes(name) && !message.includes('secret'),
    );
  }
  assert.throws(() => readSettings({ SMS_RELAY_URL: 'https://sms.example' }), /RELAY_SECRET/);
  const { HOST, PORT, PHONE_REGION } = readSettings({
    HOST: '',
    PORT: ' ',
    PHONE_REGION: 'gb',
    TRUST_PROXY: '10.0.0.0/8, ::1',
  });
  assert.deepEqual([HOST, PORT, PHONE_REGION], ['127.0.0.1', 3000, 'GB']);
});

import assert from 'node:assert/strict';
import {
  createDecipheriv,
  createECDH,
  createPublicKey,
  hkdfSync,
  randomBytes,
  randomUUID,
} from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:https';
import { buffer } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { makeCertificate } from './certificate.js';

const certificate = makeCertificate();

/** A server's `pushNetwork` that trusts these services' certificate, but still guards the address. */
export const TRUSTING = { ca: certificate.cert };

/** One that lets it reach them. */
export const REACHING = { ...TRUSTING, allowIPAddressList: ['127.0.0.1'] };

/** RFC 8292: signed for this service, for at most a day, with the key that the browser subscribed with. */
async function checkVapid(authorization, serverKey, audience) {
  const [, token, givenKey] = /^vapid t=(.+), k=(.+)$/.exec(authorization);
  assert.equal(givenKey, serverKey);
  const point = Buffer.from(serverKey, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) => half.toString('base64url'));
  const key = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  const { payload } = await jwtVerify(token, key, { audience, algorithms: ['ES256'] });
  assert.ok(payload.exp <= Date.now() / 1000 + 86_400);
  assert.match(payload.sub, /^(mailto|https):/);
}

/** RFC 8291, written from the standard and not with the library that encrypts. */
function decrypt(body, { curve, auth }) {
  const derive = (secret, salt, info, length) => Buffer.from(hkdfSync('sha256', secret, salt, info, length));
  const salt = body.subarray(0, 16);
  const recordStart = 21 + body[20];
  const senderKey = body.subarray(21, recordStart);
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), curve.getPublicKey(), senderKey]);
  const material = derive(curve.computeSecret(senderKey), auth, info, 32);
  const decipher = createDecipheriv(
    'aes-128-gcm',
    derive(material, salt, 'Content-Encoding: aes128gcm\0', 16),
    derive(material, salt, 'Content-Encoding: nonce\0', 12),
  ).setAuthTag(body.subarray(-16));
  const padded = Buffer.concat([decipher.update(body.subarray(recordStart, -16)), decipher.final()]);
  return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)));
}

/**
 * A browser's push service on loopback. `subscribe(serverKey)` gives a browser: its `token`, each `{ push, headers }`
 * that was `tried`, the pushes `taken`, and an `answer()` to replace, with `[status, headers]` or a promise of that.
 */
export async function startPushService() {
  const browsers = new Map();
  const service = { connections: 0 };

  async function answerTo(request) {
    const browser = browsers.get(request.url);
    const { headers } = request;
    const body = await buffer(request);
    if (body.length > 4096) return [413];
    await checkVapid(headers.authorization, browser.serverKey, new URL(browser.endpoint).origin);
    assert.equal(headers['content-encoding'], 'aes128gcm');
    const push = decrypt(body, browser);
    browser.tried.push({ push, headers });
    const answer = await browser.answer();
    if (answer[0] === 201) browser.taken.push(push);
    return answer;
  }

  const server = createServer(certificate, async (request, response) =>
    response.writeHead(...(await answerTo(request).catch(() => [403]))).end(),
  );
  server.on('connection', () => (service.connections += 1));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function subscribe(serverKey, host = '127.0.0.1') {
    const path = `/${randomUUID()}`;
    const endpoint = `https://${host}:${server.address().port}${path}`;
    const curve = createECDH('prime256v1');
    const auth = randomBytes(16);
    const keys = { p256dh: curve.generateKeys('base64url'), auth: auth.toString('base64url') };
    const token = JSON.stringify({ endpoint, expirationTime: null, keys });
    browsers.set(path, {
      serverKey,
      endpoint,
      curve,
      auth,
      token,
      tried: [],
      taken: [],
      answer: () => [201],
    });
    return browsers.get(path);
  }

  function stop() {
    server.close();
    server.closeAllConnections();
  }
  return Object.assign(service, { subscribe, stop });
}

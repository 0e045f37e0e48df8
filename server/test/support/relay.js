import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

export const RELAY_SECRET = 'known to both ends';

/**
 * An operator's relay on loopback. `answer(message)` gives each reply's status, or a promise of it.
 * `tried` holds every rightly signed message, and `taken` those that were answered with success.
 */
export async function startRelay() {
  const relay = { tried: [], taken: [], answer: () => 204 };
  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => '');
    const signature = createHmac('sha256', RELAY_SECRET).update(body).digest('hex');
    if (request.headers['x-signature'] !== signature) return response.writeHead(401).end();
    const message = JSON.parse(body);
    relay.tried.push(message);
    const status = await relay.answer(message);
    if (status < 300) relay.taken.push(message);
    response.writeHead(status).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(relay, {
    url: `http://127.0.0.1:${server.address().port}/`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  });
}

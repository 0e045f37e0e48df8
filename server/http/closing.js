import { EventEmitter, once } from 'node:events';

const GRACE_MS = 10_000;

/** Makes `app.close()` end the streams and let the requests in hand finish before it drops connections. */
export function closeGracefully(app, { events }) {
  const requests = new EventEmitter();
  let inHand = 0;
  function finished() {
    inHand -= 1;
    if (inHand === 0) requests.emit('none');
  }
  app.server.on('request', (request, response) => {
    inHand += 1;
    response.on('close', finished);
  });

  app.addHook('preClose', async () => {
    app.server.close();
    events.interrupt();
    if (inHand > 0) await once(requests, 'none', { signal: AbortSignal.timeout(GRACE_MS) }).catch(() => {});
  });
}

import { EventEmitter, once } from 'node:events';

const GRACE_MS = 10_000;

/** Makes `app.close()` end the streams and let the running requests finish before it drops connections. */
export function closeGracefully(app, { events }) {
  const requests = new EventEmitter();
  let inFlight = 0;
  function finished() {
    inFlight -= 1;
    if (inFlight === 0) requests.emit('none');
  }
  app.server.on('request', (request, response) => {
    inFlight += 1;
    response.on('close', finished);
  });

  app.addHook('preClose', async () => {
    app.server.close();
    events.interrupt();
    if (inFlight > 0) await once(requests, 'none', { signal: AbortSignal.timeout(GRACE_MS) }).catch(() => {});
  });
}

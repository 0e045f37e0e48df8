import pino from 'pino';
import { buildApp } from './app.js';
import { openContext } from './context.js';

/** Migrates, listens and starts the background work. Returns `{ url, app, context, stop }`. */
export async function startServer({ settings, clock, log = pino() }) {
  const context = await openContext({ settings, clock, log });
  const app = await buildApp(context);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });

  async function stop() {
    await app.close();
    await context.close();
  }
  return { url, app, context, stop };
}

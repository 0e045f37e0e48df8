// Starts and stops real servers on request, one at a time. See serverHost.js.
import pino from 'pino';
import { startServer } from '../../../server/server.js';
import { readSettings } from '../../../server/settings.js';

let server;

process.on('message', async ({ settings }) => {
  await server?.stop();
  server =
    settings && (await startServer({ settings: readSettings(settings), log: pino({ level: 'error' }) }));
  process.send({ url: server?.url });
});

process.on('disconnect', () => process.exit());

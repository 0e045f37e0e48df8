// Starts and stops real servers on request, one at a time. See serverHost.js.
import pino from 'pino';
import { startServer } from '../../../server/server.js';
import { readSettings } from '../../../server/settings.js';
import { WITHOUT_THE_JOB } from '../../../server/test/support/background.js';

const options = { log: pino({ level: 'error' }), backgroundWork: WITHOUT_THE_JOB };
let server;

process.on('message', async ({ settings }) => {
  await server?.stop();
  server = settings && (await startServer({ settings: readSettings(settings), ...options }));
  process.send({ url: server?.url });
});

process.on('disconnect', () => process.exit());

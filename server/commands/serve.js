import { once } from 'node:events';
import { readSettings } from '../settings.js';

/** Resolves at the first SIGINT or SIGTERM. A second one ends the process at once. */
async function stopRequested() {
  const heard = new AbortController();
  await Promise.race(['SIGINT', 'SIGTERM'].map((name) => once(process, name, { signal: heard.signal })));
  heard.abort();
}

export function registerServe(program) {
  program
    .command('serve')
    .description('migrate the database, then serve the API and the web app')
    .action(async () => {
      const { startServer } = await import('../server.js');
      const { PACKAGED_WEB_DIR, isWebAppBuilt } = await import('../http/web-app.js');
      const settings = readSettings();
      const server = await startServer({ settings });
      const stopping = stopRequested();
      const hasWebApp = isWebAppBuilt(PACKAGED_WEB_DIR);
      const lines = [
        `Milk Orders is running at ${server.url}${hasWebApp ? '/app/' : ''}`,
        !hasWebApp && 'The web app is not built, so only the API is served.',
        `Its data is in ${settings.DATABASE_URL ? 'PostgreSQL' : settings.DATA_DIR}`,
        !settings.SMS_RELAY_URL && 'No SMS is sent until SMS_RELAY_URL is set. Codes go to this log.',
        !settings.SMTP_URL && 'No mail is sent until SMTP_URL is set. Codes go to this log.',
      ];
      console.log(lines.filter(Boolean).join('\n'));
      await stopping;
      await server.stop();
    });
}

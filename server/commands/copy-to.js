import { copyToPostgres } from '../operations/copy-to-postgres.js';
import { progressReporter } from '../operations/terminal.js';
import { readSettings } from '../settings.js';

export function registerCopyTo(program) {
  program
    .command('copy-to')
    .description('move the SQLite database to an empty PostgreSQL one, with the server stopped')
    .argument('<postgres url>', 'such as postgres://user@host/database')
    .action(async (url) => {
      const rows = await copyToPostgres(readSettings(), url, progressReporter('Copying'));
      console.log(`Copied ${rows} rows. Set DATABASE_URL to that address, then start the server.`);
    });
}

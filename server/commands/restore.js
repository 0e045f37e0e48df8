import { resolve } from 'node:path';
import { restore } from '../operations/restore.js';
import { exitOnSignals, progressReporter } from '../operations/terminal.js';
import { readSettings } from '../settings.js';

export function registerRestore(program) {
  program
    .command('restore')
    .description('put a backup in DATA_DIR, with the server stopped; the database there is kept aside')
    .argument('<file>', 'a file written by "backup"')
    .action(async (file) => {
      exitOnSignals();
      const settings = readSettings();
      const keptIn = await restore(settings, resolve(file), progressReporter('Restoring'));
      console.log(`Restored into ${resolve(settings.DATA_DIR)}`);
      if (keptIn) console.log(`The database that was there is kept in ${resolve(keptIn)}`);
    });
}

import { resolve } from 'node:path';
import { backUp } from '../operations/backup.js';
import { exitOnSignals, progressReporter } from '../operations/terminal.js';
import { readSettings } from '../settings.js';

export function registerBackup(program) {
  program
    .command('backup')
    .description('write a consistent copy of the SQLite database, also while the server runs')
    .argument('<file>', 'a file that does not exist yet')
    .action(async (file) => {
      exitOnSignals();
      await backUp(readSettings(), resolve(file), progressReporter('Backing up'));
      console.log(`Backed up to ${resolve(file)}`);
    });
}

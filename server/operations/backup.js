import { existsSync } from 'node:fs';
import { chmod, mkdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createScratchFolder } from './scratch-folder.js';
import { copySnapshot, existingDatabaseFileOf, finishCopy, syncToDisk } from './sqlite-files.js';

function refuseToOverwrite(file) {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose a new name`);
}

/** Writes a checked copy of the SQLite database, running or not. `file` appears whole or not at all. */
export async function backUp(settings, file, onProgress) {
  const source = existingDatabaseFileOf(settings);
  refuseToOverwrite(file);
  await mkdir(dirname(file), { recursive: true });

  const scratch = createScratchFolder(join(dirname(file), '.unfinished-backup-'));
  try {
    const copy = join(scratch.path, 'copy');
    await copySnapshot(source, copy, onProgress);
    finishCopy(copy);
    await chmod(copy, 0o600);
    await syncToDisk(copy);
    refuseToOverwrite(file);
    await rename(copy, file);
    await syncToDisk(dirname(file));
  } finally {
    scratch.remove();
  }
}

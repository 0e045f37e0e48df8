import { chownSync, existsSync, mkdirSync, mkdtempSync, renameSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { migrate } from '../db/migrate.js';
import { openSqlite, sqliteFileIn } from '../db/sqlite.js';
import { createScratchFolder } from './scratch-folder.js';
import { copySnapshot, databaseFileOf, finishCopy, isDamage, openAlone, syncToDisk } from './sqlite-files.js';

function refuseWhileInUse(file) {
  try {
    if (existsSync(file)) openAlone(file).close();
  } catch (error) {
    // A damaged database is the usual reason to restore.
    if (!isDamage(error)) throw error;
  }
}

/** Turns the backup into a database that this release can serve, in `folder`. */
async function stage(backup, folder, onProgress) {
  try {
    await copySnapshot(backup, sqliteFileIn(folder), onProgress);
    finishCopy(sqliteFileIn(folder));
  } catch (error) {
    throw isDamage(error) ? new Error(`${backup} is damaged, or is not a Milk Orders backup`) : error;
  }
  const engine = openSqlite(folder);
  await migrate(engine).finally(engine.close);
  await syncToDisk(sqliteFileIn(folder));
}

// Restored by root, the file would be one that the server's own user cannot write.
function handOver(file, dataDir) {
  const { uid, gid } = statSync(dataDir);
  if (process.getuid?.() === 0) chownSync(file, uid, gid);
}

// The log goes with its database: left behind, it would be replayed into the restored one.
function setAside(file, dataDir) {
  const parts = [`${file}-wal`, `${file}-shm`, file].filter((part) => existsSync(part));
  if (parts.length === 0) return null;
  const folder = mkdtempSync(join(dataDir, 'before-restore-'));
  for (const part of parts) renameSync(part, join(folder, basename(part)));
  return folder;
}

/** Puts a backup in the database's place. Returns the folder that keeps the replaced database, if any. */
export async function restore(settings, backup, onProgress) {
  const file = databaseFileOf(settings);
  if (!statSync(backup, { throwIfNoEntry: false })?.isFile()) throw new Error(`There is no file ${backup}`);
  refuseWhileInUse(file);
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });

  const scratch = createScratchFolder(join(settings.DATA_DIR, '.unfinished-restore-'));
  try {
    await stage(backup, scratch.path, onProgress);
    handOver(sqliteFileIn(scratch.path), settings.DATA_DIR);
    refuseWhileInUse(file);
    const keptIn = setAside(file, settings.DATA_DIR);
    renameSync(sqliteFileIn(scratch.path), file);
    await syncToDisk(settings.DATA_DIR);
    return keptIn;
  } finally {
    scratch.remove();
  }
}

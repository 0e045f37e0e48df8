import { existsSync } from 'node:fs';
import { open } from 'node:fs/promises';
import Database from 'better-sqlite3';
import { IN_MEMORY, sqliteFileIn } from '../db/sqlite.js';

const PAGES_PER_STEP = 2000;

/** Where the settings keep their SQLite database, whether or not it exists yet. */
export function databaseFileOf({ DATABASE_URL, DATA_DIR }) {
  if (DATABASE_URL) {
    throw new Error('This is for SQLite, but DATABASE_URL is set. For PostgreSQL use pg_dump and pg_restore');
  }
  if (DATA_DIR === IN_MEMORY) throw new Error('DATA_DIR must be a folder');
  return sqliteFileIn(DATA_DIR);
}

export function existingDatabaseFileOf(settings) {
  const file = databaseFileOf(settings);
  if (!existsSync(file)) throw new Error(`There is no database in ${settings.DATA_DIR}. Check DATA_DIR`);
  return file;
}

/** A connection that shuts out every other until it is closed. Refused while a server has the file open. */
export function openAlone(file) {
  const connection = new Database(file, { fileMustExist: true, timeout: 1000 });
  try {
    connection.pragma('locking_mode = EXCLUSIVE');
    return connection.exec('BEGIN EXCLUSIVE; COMMIT');
  } catch (error) {
    connection.close();
    if (!error.code?.startsWith('SQLITE_BUSY')) throw error;
    throw new Error('The database is in use. Stop the server first', { cause: error });
  }
}

export const isDamage = (error) => /^SQLITE_(CORRUPT|NOTADB)/.test(error.code);

/** Copies a database as it stands at one instant, however busy its writers are. */
export async function copySnapshot(from, to, onProgress) {
  const source = new Database(from, { fileMustExist: true, timeout: 10_000 });
  try {
    // Without an open read, every write by the server would start the copy again.
    source.exec('BEGIN; SELECT count(*) FROM sqlite_schema');
    await source.backup(to, {
      progress({ totalPages, remainingPages }) {
        onProgress(1 - remainingPages / totalPages);
        return PAGES_PER_STEP;
      },
    });
  } finally {
    source.close();
  }
}

/** Checks a copy page by page, and makes it a single file that needs no others beside it. */
export function finishCopy(file) {
  const copy = new Database(file, { fileMustExist: true });
  try {
    const verdict = copy.pragma('quick_check(1)', { simple: true });
    if (verdict !== 'ok') throw new Database.SqliteError(verdict, 'SQLITE_CORRUPT');
    const ourTables = "SELECT count(*) FROM sqlite_schema WHERE name IN ('kysely_migration', 'orders')";
    if (copy.prepare(ourTables).pluck().get() < 2)
      throw new Database.SqliteError('No orders', 'SQLITE_NOTADB');
    copy.pragma('journal_mode = DELETE');
  } finally {
    copy.close();
  }
}

/** Makes a file's content, or the names in a folder, outlast a power cut. */
export async function syncToDisk(path) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

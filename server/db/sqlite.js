import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { inBatches } from './batches.js';

export const IN_MEMORY = ':memory:';

const WRITES_PER_COMMIT = 64;
const PATIENCE_MS = 10_000;

export const sqliteFileIn = (dataDir) => join(dataDir, 'milk-orders.sqlite');

// Of two processes that switch a new file at the same moment, one is refused instead of being made to wait.
function useWriteAheadLog(connection, triesLeft = 3) {
  try {
    connection.pragma('journal_mode = WAL');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY' || triesLeft === 0) throw error;
    useWriteAheadLog(connection, triesLeft - 1);
  }
}

function connect(file) {
  const connection = new Database(file, { timeout: PATIENCE_MS });
  useWriteAheadLog(connection);
  connection.pragma('synchronous = FULL');
  // A deleted account's details must not stay in the file's free space.
  connection.pragma('secure_delete = ON');
  // Savepoints would otherwise spill to temporary files.
  connection.pragma('temp_store = MEMORY');
  // A longer log lets a checkpoint write a busy page once instead of many times.
  connection.pragma('wal_autocheckpoint = 8000');
  return connection;
}

// A list is bound as JSON, which `isAnyOf` expands.
const bindable = (values) => values.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value));

function kyselyOver(connection) {
  const statements = new LRUCache({
    maxSize: 500_000,
    sizeCalculation: (_, text) => text.length,
    memoMethod(text) {
      const statement = connection.prepare(text);
      return {
        reader: statement.reader,
        all: (values) => statement.all(bindable(values)),
        run: (values) => statement.run(bindable(values)),
        iterate: (values) => connection.prepare(text).iterate(bindable(values)),
      };
    },
  });
  const database = {
    prepare: (text) => statements.memo(text),
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

// SQLite's own wait for another process would stop the event loop, and retries too seldom to get the lock.
async function takeWriteLock(connection) {
  const giveUpAt = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return connection.exec('BEGIN IMMEDIATE');
    } catch (error) {
      if (!error.code?.startsWith('SQLITE_BUSY') || performance.now() > giveUpAt) throw error;
    }
    await sleep(1);
  }
}

async function inTransaction(connection, work) {
  await takeWriteLock(connection);
  try {
    const result = await work();
    connection.exec('COMMIT');
    return result;
  } finally {
    if (connection.inTransaction) connection.exec('ROLLBACK');
  }
}

/** Writes that wait together share one commit, and so one sync to disk. Each has its own savepoint. */
function groupCommits(connection, writer) {
  async function attempt(db, work) {
    connection.exec('SAVEPOINT work');
    try {
      return await work(db);
    } catch (error) {
      // Some failures, such as a full disk, end the whole transaction.
      if (!connection.inTransaction) throw error;
      connection.exec('ROLLBACK TO work');
      return error;
    } finally {
      if (connection.inTransaction) connection.exec('RELEASE work');
    }
  }

  const commitTogether = (works) =>
    writer.connection().execute((db) =>
      inTransaction(connection, async () => {
        const outcomes = [];
        for (const work of works) outcomes.push(await attempt(db, work));
        return outcomes;
      }),
    );

  return inBatches(commitTogether, { most: WRITES_PER_COMMIT });
}

export function openSqlite(dataDir) {
  const inMemory = dataDir === IN_MEMORY;
  if (!inMemory) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = inMemory ? IN_MEMORY : sqliteFileIn(dataDir);
  const connection = connect(file);
  connection.pragma('busy_timeout = 0');
  const writer = kyselyOver(connection);
  const readConnection = inMemory ? connection : connect(file);
  const reader = inMemory ? writer : kyselyOver(readConnection);
  const transact = groupCommits(connection, writer);

  return {
    dialect: 'sqlite',
    reader,
    writer,
    transact,
    exclusively: (work) => inTransaction(connection, work),
    async close() {
      // Waits for the writes that are ahead of it.
      await transact(() => {}).catch(() => {});
      readConnection.close();
      connection.close();
    },
  };
}

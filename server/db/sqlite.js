import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';

export const IN_MEMORY = ':memory:';

export const sqliteFileIn = (dataDir) => join(dataDir, 'milk-orders.sqlite');

function connect(file) {
  const connection = new Database(file, { timeout: 10_000 });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  return connection;
}

const kyselyOver = (database) => new Kysely({ dialect: new SqliteDialect({ database }) });

export function openSqlite(dataDir) {
  const inMemory = dataDir === IN_MEMORY;
  if (!inMemory) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = inMemory ? IN_MEMORY : sqliteFileIn(dataDir);
  const connection = connect(file);
  const writer = kyselyOver(connection);
  const reader = inMemory ? writer : kyselyOver(connect(file));

  return {
    dialect: 'sqlite',
    reader,
    writer,
    // Writers take turns, so a row that was read stays as it is.
    locking: (query) => query,
    transact: (work) =>
      writer.connection().execute(async (db) => {
        connection.exec('BEGIN IMMEDIATE');
        try {
          const result = await work(db);
          connection.exec('COMMIT');
          return result;
        } finally {
          if (connection.inTransaction) connection.exec('ROLLBACK');
        }
      }),
    close: () => Promise.all([reader.destroy(), writer.destroy()]),
  };
}

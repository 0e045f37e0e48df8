import { sql } from 'kysely';
import pino from 'pino';
import { migrate } from '../db/migrate.js';
import { openPostgres } from '../db/postgres.js';
import { insertRows } from '../db/sets.js';
import { openSqlite } from '../db/sqlite.js';
import { existingDatabaseFileOf, openAlone } from './sqlite-files.js';

const ROWS_PER_INSERT = 1000;

const isBookkeeping = (table) => /^(sqlite|kysely)_/.test(table);

// A server that was only started on the target has filled these. The source's rows take their place.
const FILLED_AT_START = ['pushKeys'];

/** The tables are read from the database itself, so those of later migrations are copied too. */
function tablesOf(source) {
  const names = source.prepare("SELECT name FROM sqlite_schema WHERE type = 'table'").pluck().all();
  return names
    .filter((name) => !isBookkeeping(name))
    .map((name) => ({ name, count: source.prepare(`SELECT count(*) FROM "${name}"`).pluck().get() }));
}

async function refuseUnlessEmpty(db) {
  const { rows } = await sql`select tablename from pg_tables where schemaname = current_schema()`.execute(db);
  for (const { tablename } of rows) {
    if (isBookkeeping(tablename) || FILLED_AT_START.includes(tablename)) continue;
    if (await db.selectFrom(tablename).selectAll().limit(1).executeTakeFirst()) {
      throw new Error(`That PostgreSQL database is not empty: its table "${tablename}" has rows`);
    }
  }
}

function* batchesOf(source, table) {
  let batch = [];
  for (const row of source.prepare(`SELECT * FROM "${table}"`).iterate()) {
    if (batch.push(row) < ROWS_PER_INSERT) continue;
    yield batch;
    batch = [];
  }
  yield batch;
}

// Numbers go on from the last that SQLite gave out, which may belong to a row since deleted.
async function continueNumbering(source, db) {
  for (const { name, seq } of source.prepare('SELECT name, seq FROM sqlite_sequence WHERE seq > 0').all()) {
    await sql`
      select setval(pg_get_serial_sequence(quote_ident(table_name), column_name), ${seq})
      from information_schema.columns
      where table_schema = current_schema() and table_name = ${name} and is_identity = 'YES'
    `.execute(db);
  }
}

async function copyTables(source, db, onProgress) {
  const tables = tablesOf(source);
  const names = sql.join(tables.map(({ name }) => sql.table(name)));
  await sql`lock table ${names}`.execute(db);
  await refuseUnlessEmpty(db);
  for (const table of FILLED_AT_START) await db.deleteFrom(table).execute();

  const total = tables.reduce((sum, { count }) => sum + count, 0);
  let copied = 0;
  for (const { name } of tables.filter(({ count }) => count > 0)) {
    for (const batch of batchesOf(source, name)) {
      await insertRows(db, name, batch);
      copied += batch.length;
      onProgress(copied / total);
    }
  }
  await continueNumbering(source, db);
  await sql`analyze ${names}`.execute(db);
  return copied;
}

/** Copies every row to an empty PostgreSQL database, all or nothing. Returns how many there were. */
export async function copyToPostgres(settings, url, onProgress) {
  if (!/^postgres(ql)?:\/\//.test(url)) throw new Error('Give an address like postgres://user@host/database');
  const file = existingDatabaseFileOf({ ...settings, DATABASE_URL: '' });
  // A running server would go on taking orders that the copy lacks.
  openAlone(file).close();
  const sqlite = openSqlite(settings.DATA_DIR);
  await migrate(sqlite).finally(sqlite.close);

  const source = openAlone(file);
  const target = openPostgres(url, pino({ level: 'silent' }));
  try {
    await refuseUnlessEmpty(target.writer);
    await migrate(target);
    return await target.writer.transaction().execute((db) => copyTables(source, db, onProgress));
  } finally {
    source.close();
    await target.close();
  }
}

import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

// Money and counts stay far below 2^53, and SQLite gives them as numbers too.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPostgres(connectionString, log) {
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 5000 });
  pool.on('error', (error) => log.warn({ err: error }, 'An idle database connection was lost'));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  return {
    dialect: 'postgres',
    reader: db,
    writer: db,
    locking: (query, strength = 'update') => (strength === 'share' ? query.forShare() : query.forUpdate()),
    transact: (work) => db.transaction().execute(work),
    close: () => db.destroy(),
  };
}

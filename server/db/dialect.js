import { PostgresAdapter } from 'kysely';

export const onPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

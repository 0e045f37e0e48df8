import { locking } from './locking.js';
import { migrate } from './migrate.js';
import { createPostgresRelay } from './postgres-relay.js';
import { openPostgres } from './postgres.js';
import { createSqliteRelay } from './sqlite-relay.js';
import { openSqlite } from './sqlite.js';

/**
 * What a transaction works with.
 * @typedef {object} Tx
 * @property {import('kysely').Kysely} db
 * @property {number} now The transaction's one instant, in milliseconds.
 * @property {string} at The same instant, as it is stored.
 * @property {(query, strength?: 'update' | 'share' | 'key', table?: string) => object} locking Adds a row lock.
 * @property {(uids: string[], name: string, data: object) => void} emit Sends an event after the commit.
 */

/** Opens and migrates the database that the settings name. */
export async function openDatabase({ settings, clock, events, log }) {
  const engine = settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL, log)
    : openSqlite(settings.DATA_DIR);
  try {
    await migrate(engine);
  } catch (error) {
    await engine.close();
    throw error;
  }
  const createRelay = engine.dialect === 'postgres' ? createPostgresRelay : createSqliteRelay;
  const relay = createRelay({ settings, events, log, db: engine.reader, transact: engine.transact });

  async function attempt(db, work) {
    const emitted = [];
    const now = clock.now();
    const tx = {
      db,
      now,
      at: new Date(now).toISOString(),
      locking: (query, strength, table) => locking(db, query, strength, table),
      emit: (uids, name, data) => emitted.push({ uids, name, data }),
    };
    const result = await work(tx);
    if (emitted.length > 0) await relay.send(tx, emitted);
    return { result, emitted };
  }

  /**
   * Runs `work(tx)` in a transaction and, once that is durable, publishes what it emitted.
   * `work` awaits only SQL, and only on `tx.db`: on SQLite anything else stalls every writer.
   * It has no other effects, since PostgreSQL may ask for it to be run again.
   */
  async function write(work) {
    const { result, emitted } = await engine.transact((db) => attempt(db, work));
    events.publish(emitted);
    return result;
  }

  return { db: engine.reader, write, followOtherProcesses: relay.listen, close: engine.close };
}

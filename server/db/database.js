import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

/** Opens and migrates the database that the settings name. */
export async function openDatabase({ settings, clock, events, log }) {
  const engine = settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL, log)
    : openSqlite(settings.DATA_DIR);
  await migrate(engine);

  /**
   * Runs `work(tx)` in a transaction, then publishes what it emitted.
   * `work` awaits only SQL, and only on `tx.db`: on SQLite anything else stalls every writer.
   */
  async function write(work) {
    const emitted = [];
    const result = await engine.transact((db) => {
      const now = clock.now();
      return work({
        db,
        now,
        at: new Date(now).toISOString(),
        locking: engine.locking,
        emit: (uids, name, data) => emitted.push({ uids, name, data }),
      });
    });
    events.publish(emitted);
    return result;
  }

  return { db: engine.reader, write, close: engine.close };
}

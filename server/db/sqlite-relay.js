import { MINUTE_MS } from '../../rules/dates.js';
import { repeatEvery } from '../base/periodic.js';

const LOOK_EVERY_MS = 200;
const ROWS_PER_LOOK = 50;

/** Carries a command's events to the server beside it, through a table that the server empties. */
export function createSqliteRelay({ db, transact, events, log }) {
  let isServer = false;

  async function publishWaiting() {
    const rows = await db
      .selectFrom('relayedEvents')
      .selectAll()
      .orderBy('position')
      .limit(ROWS_PER_LOOK)
      .execute();
    if (rows.length === 0) return;
    for (const row of rows) events.publish(JSON.parse(row.events));
    await transact((tx) =>
      tx.deleteFrom('relayedEvents').where('position', '<=', rows.at(-1).position).execute(),
    );
  }

  return {
    async send(tx, emitted) {
      if (isServer) return;
      // With no server running, nobody collects them.
      const stale = new Date(tx.now - MINUTE_MS).toISOString();
      await tx.db.deleteFrom('relayedEvents').where('createdAt', '<', stale).execute();
      await tx.db
        .insertInto('relayedEvents')
        .values({ createdAt: tx.at, events: JSON.stringify(emitted) })
        .execute();
    },
    async listen() {
      isServer = true;
      await transact((tx) => tx.deleteFrom('relayedEvents').execute());
      return repeatEvery(LOOK_EVERY_MS, publishWaiting, log);
    },
  };
}

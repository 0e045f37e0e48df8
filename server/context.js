import { openDatabase } from './db/database.js';
import { createEventHub } from './events/hub.js';

const systemClock = { now: () => Date.now() };

/** What every subject works with: `{ settings, clock, log, events, db, write, close }`. `db` is for reading. */
export async function openContext({ settings, log, clock = systemClock }) {
  const events = createEventHub();
  const database = await openDatabase({ settings, clock, events, log });
  return { settings, clock, log, events, ...database };
}

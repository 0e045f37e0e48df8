import { openDatabase } from './db/database.js';
import { createEventHub } from './events/hub.js';
import { attachGateways } from './push/gateways.js';

const systemClock = { now: () => Date.now() };

// A driver's error also carries the values of its query, and even the connection's password.
const essentialsOf = (error) => ({ message: error?.message, code: error?.code, stack: error?.stack });

/** What every subject works with: `{ settings, clock, log, events, db, write, close }`. `db` is for reading. */
export async function openContext({ settings, log: parentLog, clock = systemClock }) {
  const log = parentLog.child({}, { serializers: { err: essentialsOf } });
  const events = createEventHub();
  const database = await openDatabase({ settings, clock, events, log });
  const context = { settings, clock, log, events, ...database };
  attachGateways(context);
  return context;
}

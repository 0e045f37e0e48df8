import { openDatabase } from './db/database.js';
import { createEventHub } from './events/hub.js';
import { attachGateways } from './push/gateways.js';
import { openWebPush } from './push/web-push.js';

const systemClock = { now: () => Date.now() };

// A driver's error also carries the values of its query, and even the connection's password.
const essentialsOf = (error) => ({ message: error?.message, code: error?.code, stack: error?.stack });

/**
 * What every subject works with.
 * @typedef {object} Context
 * @property {object} settings
 * @property {{ now: () => number }} clock
 * @property {import('pino').Logger} log
 * @property {object} events The hub that hands committed events to open streams.
 * @property {import('kysely').Kysely} db For reading only.
 * @property {(work: (tx: Tx) => Promise) => Promise} write The only way to change data.
 * @property {object} sms The gateway for SMS codes.
 * @property {object} mail The gateway for mailed codes.
 * @property {object} push The gateway for pushes to phones.
 * @property {object} webPush The gateway for pushes to browsers.
 * @property {() => Promise<Function>} followOtherProcesses Starts taking their events, and gives a stop.
 * @property {() => Promise} close
 */

/** @returns {Promise<Context>} */
export async function openContext({ settings, log: parentLog, clock = systemClock, pushNetwork }) {
  const log = parentLog.child({}, { serializers: { err: essentialsOf } });
  const events = createEventHub();
  const database = await openDatabase({ settings, clock, events, log });
  const context = { settings, clock, log, events, ...database };
  attachGateways(context);
  try {
    context.webPush = await openWebPush(context, pushNetwork);
  } catch (error) {
    await context.close();
    throw error;
  }
  return context;
}

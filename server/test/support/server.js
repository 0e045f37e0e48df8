import { after, before, beforeEach, describe } from 'node:test';
import pino from 'pino';
import { startServer } from '../../server.js';
import { readSettings } from '../../settings.js';
import { WITHOUT_THE_JOB } from './background.js';
import { START, createClock } from './clock.js';
import { DIALECTS, createDatabase } from './databases.js';

/** The real server on a free loopback port and a database of its own, or the given one. */
export async function startTestServer({
  dialect = 'sqlite',
  database: given,
  settings,
  clock = createClock(),
  ...options
} = {}) {
  const database = given ?? (await createDatabase(dialect));
  const server = await startServer({
    settings: readSettings({ PORT: 0, REQUESTS_PER_MINUTE: 1_000_000, ...database.settings, ...settings }),
    clock,
    log: pino({ level: 'error' }),
    backgroundWork: WITHOUT_THE_JOB,
    ...options,
  });
  return { ...server, dialect, clock, database, stop: () => server.stop().then(database.remove) };
}

/** Declares a suite once per database. `server` is filled in before the first test; each test starts at START. */
export function onBothDatabases(name, declareTests, options) {
  for (const dialect of DIALECTS) {
    describe(`${name} (${dialect})`, () => {
      const server = { dialect };
      before(async () => Object.assign(server, await startTestServer({ dialect, ...options })));
      beforeEach(() => server.clock.set(START));
      after(() => server.stop());
      declareTests(server);
    });
  }
}

import { after, before, beforeEach, describe } from 'node:test';
import pino from 'pino';
import { DAY_MS } from '../../../../rules/dates.js';
import { buildApp } from '../../../app.js';
import { openContext } from '../../../context.js';
import { readSettings } from '../../../settings.js';
import { runStandingOrders } from '../../../standing-orders/job.js';
import { START, createClock } from '../../support/clock.js';
import { DIALECTS, createDatabase } from '../../support/databases.js';

/** The real API without its background work, so that the job runs only when a test says so. */
async function startIdleServer(dialect) {
  const clock = createClock();
  const database = await createDatabase(dialect);
  const settings = readSettings({ REQUESTS_PER_MINUTE: 1_000_000, ...database.settings });
  const errors = [];
  const log = pino({ level: 'error' }, { write: (line) => errors.push(JSON.parse(line)) });
  const context = await openContext({ settings, clock, log });
  const app = await buildApp(context);
  const runJob = () => runStandingOrders(context);
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    context,
    clock,
    database,
    errors,
    runJob,
    async passDays(count) {
      for (let day = 0; day < count; day += 1) {
        clock.advance(DAY_MS);
        await runJob();
      }
    },
    stop: () => app.close().then(context.close).then(database.remove),
  };
}

/** Declares a suite once per database. A run sees every standing order, so each test starts with none. */
export function withJobOnBothDatabases(name, declareTests) {
  for (const dialect of DIALECTS) {
    describe(`${name} (${dialect})`, () => {
      const server = { dialect };
      before(async () => Object.assign(server, await startIdleServer(dialect)));
      beforeEach(async () => {
        server.clock.set(START);
        await server.context.write((tx) => tx.db.deleteFrom('standingOrders').execute());
      });
      after(() => server.stop());
      declareTests(server);
    });
  }
}

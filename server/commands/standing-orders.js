import pino from 'pino';
import { countOf } from '../../rules/text.js';
import { openContext } from '../context.js';
import { readSettings } from '../settings.js';
import { runStandingOrders } from '../standing-orders/job.js';

// More than inside the server, since only the server's writes wait for a commit here.
const CHUNKS_AT_ONCE = 6;

export function registerStandingOrders(program) {
  program
    .command('standing-orders')
    .description('make the orders that are due from standing orders, also while the server runs')
    .action(async () => {
      const context = await openContext({ settings: readSettings(), log: pino(pino.destination(2)) });
      const run = runStandingOrders(context, { chunksAtOnce: CHUNKS_AT_ONCE });
      const { made, failed } = await run.finally(() => context.close());
      console.log(`Made ${countOf(made, 'order')}`);
      if (failed > 0)
        throw new Error(`${countOf(failed, 'standing order')} could not be run; see the log above`);
    });
}

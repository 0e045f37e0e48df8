// A run of the job that is killed with its fourth chunk written but not committed.
import pino from 'pino';
import { openContext } from '../../../context.js';
import { readSettings } from '../../../settings.js';
import { runStandingOrders } from '../../../standing-orders/job.js';

const context = await openContext({ settings: readSettings(), log: pino() });
let writes = 0;

const write = (work) =>
  context.write(async (tx) => {
    const result = await work(tx);
    writes += 1;
    if (writes === 4) process.kill(process.pid, 'SIGKILL');
    return result;
  });

await runStandingOrders({ ...context, write }, { chunksAtOnce: 2 });

import { setTimeout as sleep } from 'node:timers/promises';
import { Cron } from 'croner';
import { sql } from 'kysely';
import { prepared } from '../db/prepared.js';
import { isUnavailable } from '../db/unavailable.js';
import { expand } from './expand.js';
import { sendSummaries } from './summary.js';

// Small enough that requests waiting behind a chunk hardly notice.
const CHUNK = 200;
// One chunk is planned while PostgreSQL works on the others. On SQLite they share a commit.
const CHUNKS_AT_ONCE = 4;
// On SQLite, other writers get their turn only between two transactions.
const REST_MS = 2;
const LONGEST_REST_MS = 50;

const BEFORE_ALL = { dueAt: '', distributorUid: '', id: '' };

const readDue = prepared((db, { now, most, dueAt, distributorUid, id }) =>
  db
    .selectFrom('standingOrders')
    .select(['dueAt', 'distributorUid', 'id'])
    .where('dueAt', '<=', now)
    .where(sql`("dueAt", "distributorUid", "id") > (${dueAt}, ${distributorUid}, ${id})`)
    .orderBy('dueAt')
    .orderBy('distributorUid')
    .orderBy('id')
    .limit(most),
);

/** Rests until the requests that piled up behind a chunk have been answered. */
async function giveWay() {
  const until = performance.now() + LONGEST_REST_MS;
  let isBusy;
  do {
    const before = performance.eventLoopUtilization();
    await sleep(REST_MS);
    isBusy = performance.eventLoopUtilization(before).utilization > 0.5;
  } while (isBusy && performance.now() < until);
}

/** Halves a chunk that fails until the bad rows stand alone. They stay due, and the rest go through. */
async function expandApart(context, keys, tally) {
  try {
    const made = await context.write((tx) => expand(tx, keys));
    tally.made += made;
  } catch (error) {
    if (isUnavailable(error)) throw error;
    if (keys.length === 1) {
      tally.failed += 1;
      context.log.error({ err: error, standingOrderId: keys[0].id }, 'A standing order could not be run');
      return;
    }
    const half = Math.ceil(keys.length / 2);
    await expandApart(context, keys.slice(0, half), tally);
    await expandApart(context, keys.slice(half), tally);
  }
}

/**
 * Runs every due standing order, and resolves to `{ made, failed }`: orders made, and rows left for the
 * next run. Any number of runs may overlap, and `signal` ends this one between two chunks.
 */
export async function runStandingOrders(context, { signal, chunksAtOnce = CHUNKS_AT_ONCE } = {}) {
  const now = new Date(context.clock.now()).toISOString();
  const most = CHUNK * chunksAtOnce;
  const tally = { made: 0, failed: 0 };
  let due = await readDue(context.db, { now, most, ...BEFORE_ALL });
  while (due.length > 0 && !signal?.aborted) {
    const chunks = [];
    for (let start = 0; start < due.length; start += CHUNK) chunks.push(due.slice(start, start + CHUNK));
    await Promise.all(chunks.map((chunk) => expandApart(context, chunk, tally)));
    await giveWay();
    due = await readDue(context.db, { now, most, ...due.at(-1) });
  }
  await sendSummaries(context);
  return tally;
}

/** Runs the job now and every minute. Returns a stop that waits for the chunk in hand. */
export function startStandingOrderJob(context) {
  const stopping = new AbortController();
  let running;
  const cron = new Cron('* * * * *', { protect: true }, () => {
    running = runStandingOrders(context, { signal: stopping.signal }).catch((error) =>
      context.log.error({ err: error }, 'The standing orders could not be run'),
    );
    return running;
  });
  cron.trigger();

  return async function stop() {
    cron.stop();
    stopping.abort();
    await running;
  };
}

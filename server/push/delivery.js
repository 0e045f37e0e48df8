import { inBatches } from '../db/batches.js';
import { hasPushWork, wakeQueues } from './outbox-queries.js';
import { dispatchNewPushes } from './outbox.js';
import { claimQueues, finishAttempts, sendQueue } from './queues.js';

const LOOK_EVERY_MS = 250;
const WARN_EVERY_MS = 10_000;
// Failing queues have a limit of their own, so that they cannot hold up the others.
const POOLS = [
  { failing: false, most: 128 },
  { failing: true, most: 32 },
];
const ATTEMPTS_PER_WRITE = 200;

/** Sends the outbox on, until the function that it returns is awaited. `isOutdated(context, row)` drops a push. */
export function startPushDelivery(context, { isOutdated }) {
  const { clock, db, log, push, webPush, write } = context;
  const pools = POOLS.map((pool) => ({ ...pool, attempts: new Set() }));
  const stopping = new AbortController();
  const { signal } = stopping;
  let wake = () => {};
  let warnedAt = -Infinity;

  function warn(error) {
    if (signal.aborted || Math.abs(clock.now() - warnedAt) < WARN_EVERY_MS) return;
    warnedAt = clock.now();
    log.warn({ reason: error.message || error.code }, 'A push could not be sent');
  }

  const delivery = {
    signal,
    warn,
    isOutdated,
    finishAttempt: inBatches((attempts) => write((tx) => finishAttempts(tx, attempts)).then(() => attempts), {
      most: ATTEMPTS_PER_WRITE,
    }),
  };

  async function startAttempts({ failing, most, attempts }) {
    for (const queue of await claimQueues(context, { failing, count: most - attempts.size })) {
      const attempt = sendQueue(context, queue, delivery)
        .catch(warn)
        .finally(() => {
          attempts.delete(attempt);
          wake();
        });
      attempts.add(attempt);
    }
  }

  async function look() {
    if (!(await hasPushWork(db, clock.now()))) return;
    if (await dispatchNewPushes(context)) wake();
    for (const pool of pools) await startAttempts(pool);
  }

  async function run() {
    await write(wakeQueues).catch(warn);
    while (!signal.aborted) {
      const woken = new Promise((resolve) => (wake = resolve));
      await look().catch(warn);
      const timer = setTimeout(wake, LOOK_EVERY_MS);
      await woken;
      clearTimeout(timer);
    }
  }

  const running = run();
  return async function stop() {
    stopping.abort();
    wake();
    await running;
    if (push.isRelay) push.hangUp();
    webPush.hangUp();
    await Promise.all(pools.flatMap(({ attempts }) => [...attempts]));
  };
}

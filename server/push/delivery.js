import { inBatches } from '../db/batches.js';
import { sortNewPushes } from './outbox.js';
import { claimQueues, endTurns, takeTurnAt, wakeQueues } from './relay-queues.js';

const LOOK_EVERY_MS = 250;
const WARN_EVERY_MS = 10_000;
// Queues that are failing have turns of their own, so they cannot hold up the others.
const LANES = [
  { failing: false, most: 128 },
  { failing: true, most: 32 },
];
const TURNS_PER_WRITE = 200;

/** Sends the outbox on, until the function that it returns is awaited. */
export function startPushDelivery(context) {
  const { clock, log, push, write } = context;
  const lanes = LANES.map((lane) => ({ ...lane, turns: new Set() }));
  let stopped = false;
  let wake = () => {};
  let warnedAt = -Infinity;

  function warn(error) {
    if (stopped || Math.abs(clock.now() - warnedAt) < WARN_EVERY_MS) return;
    warnedAt = clock.now();
    log.warn({ reason: error.message || error.code }, 'Pushes could not be sent, and will be tried again');
  }

  const relay = {
    send: (message) => (stopped ? Promise.reject(new Error('The server is stopping')) : push.send(message)),
    endTurn: inBatches((turns) => write((tx) => endTurns(tx, turns)).then(() => turns), {
      most: TURNS_PER_WRITE,
    }),
  };

  async function startTurns({ failing, most, turns }) {
    for (const queue of await claimQueues(context, { failing, count: most - turns.size })) {
      const turn = takeTurnAt(context, queue, relay)
        .then((failure) => failure && warn(failure), warn)
        .finally(() => {
          turns.delete(turn);
          wake();
        });
      turns.add(turn);
    }
  }

  async function look() {
    if (await sortNewPushes(context)) wake();
    if (push.isRelay) for (const lane of lanes) await startTurns(lane);
  }

  async function run() {
    if (push.isRelay) await write(wakeQueues).catch(warn);
    while (!stopped) {
      const woken = new Promise((resolve) => (wake = resolve));
      await look().catch(warn);
      const timer = setTimeout(wake, LOOK_EVERY_MS);
      await woken;
      clearTimeout(timer);
    }
  }

  const running = run();
  return async function stop() {
    stopped = true;
    wake();
    await running;
    if (push.isRelay) push.hangUp();
    await Promise.all(lanes.flatMap(({ turns }) => [...turns]));
  };
}

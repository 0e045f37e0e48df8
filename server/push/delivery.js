import { sortNewPushes } from './outbox.js';
import { claimQueues, takeTurnAt, wakeQueues } from './relay-queues.js';

const LOOK_EVERY_MS = 250;
const WARN_EVERY_MS = 10_000;
// Queues that are failing have turns of their own, so they cannot hold up the others.
const TURNS_AT_ONCE = 32;

/** Sends the outbox on, until the function that it returns is awaited. */
export function startPushDelivery(context) {
  const { clock, log, push, write } = context;
  const lanes = [false, true].map((failing) => ({ failing, turns: new Set() }));
  const requests = new Set();
  let stopped = false;
  let wake = () => {};
  let warnedAt = -Infinity;

  function warn(error) {
    if (stopped || Math.abs(clock.now() - warnedAt) < WARN_EVERY_MS) return;
    warnedAt = clock.now();
    log.warn({ reason: (error.cause ?? error).message }, 'Pushes could not be sent, and will be tried again');
  }

  async function send(message) {
    if (stopped) throw new Error('The server is stopping');
    const request = new AbortController();
    requests.add(request);
    await push.send(message, request).finally(() => requests.delete(request));
  }

  async function startTurns({ failing, turns }) {
    for (const queue of await claimQueues(context, { failing, count: TURNS_AT_ONCE - turns.size })) {
      const turn = takeTurnAt(context, queue, send)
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
    for (const request of requests) request.abort();
    await Promise.all(lanes.flatMap(({ turns }) => [...turns]));
  };
}

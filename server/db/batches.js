import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/**
 * Returns `submit(job)`. Jobs that arrive while a batch runs share the next one, so the cost of a round
 * trip or a commit is spread as load grows, and an idle server waits for nothing.
 * `runBatch(jobs)` resolves to one outcome per job; an Error among them rejects only its own job.
 * Jobs with the same `keyOf(job)` never share a batch, and keep their order.
 */
export function inBatches(runBatch, { most, keyOf = (job) => job }) {
  let waiting = [];
  let running = false;

  function takeBatch() {
    const taken = new Map();
    waiting = waiting.filter((entry) => {
      if (taken.size === most || taken.has(entry.key)) return true;
      taken.set(entry.key, entry);
      return false;
    });
    return [...taken.values()];
  }

  // Requests that have already reached the server join in. No timer is waited for.
  async function gather() {
    let before;
    do {
      before = waiting.length;
      await yieldToEventLoop();
    } while (waiting.length > before && waiting.length < most);
  }

  async function drain() {
    running = true;
    while (waiting.length > 0) {
      await gather();
      const batch = takeBatch();
      const outcomes = await runBatch(batch.map(({ job }) => job)).catch((error) => batch.map(() => error));
      batch.forEach(({ resolve, reject }, index) =>
        (outcomes[index] instanceof Error ? reject : resolve)(outcomes[index]),
      );
    }
    running = false;
  }

  return (job) =>
    new Promise((resolve, reject) => {
      waiting.push({ job, key: keyOf(job), resolve, reject });
      if (!running) drain();
    });
}

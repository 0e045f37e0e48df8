import { setTimeout as sleep } from 'node:timers/promises';

/** Runs `task(signal)` now and again `pauseMs` after each run ends, logging failures. Returns an async stop. */
export function repeatEvery(pauseMs, task, log) {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function run() {
    while (!signal.aborted) {
      await task(signal).catch((error) =>
        log.error({ err: error }, `${task.name} failed, and will run again`),
      );
      await sleep(pauseMs, null, { signal }).catch(() => {});
    }
  }
  const running = run();

  return async function stop() {
    stopping.abort();
    await running;
  };
}

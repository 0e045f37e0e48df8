import { constants } from 'node:os';

const REPORT_EVERY_MS = 1000;

/** Returns `onProgress(fraction)`, which stays silent for work that takes under a second. */
export function progressReporter(label) {
  let reportedAt = performance.now();
  return (fraction) => {
    if (performance.now() - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = performance.now();
    console.error(`${label}: ${Math.floor(fraction * 100)}%`);
  };
}

/** A signal ends Node without its "exit" listeners, which are what removes scratch folders. */
export function exitOnSignals() {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
}

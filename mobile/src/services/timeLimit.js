const TIME_LIMIT_MS = 10_000;

export class TimeLimitError extends Error {}

/**
 * Runs `work(signal)` for ten seconds, or `limitMs`, at most. It then rejects without waiting for the work to notice:
 * a phone's fetch ignores its abort signal once the headers have come, and one stuck call would hold up the queue.
 */
export function withinTimeLimit(work, limitMs = TIME_LIMIT_MS) {
  const limit = new AbortController();
  let timer;
  const tooSlow = new Promise((_, reject) => {
    timer = setTimeout(() => {
      reject(new TimeLimitError('No answer in time'));
      limit.abort();
    }, limitMs);
  });
  return Promise.race([work(limit.signal), tooSlow]).finally(() => clearTimeout(timer));
}

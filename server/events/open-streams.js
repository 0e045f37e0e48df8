export const MOST_STREAMS_PER_ACCOUNT = 100;

/**
 * Returns `admit(uid, response)`, which holds an account to its limit by cutting off its oldest stream.
 * Refusing the newest would lock a phone out behind the dead streams that a bad signal leaves.
 */
export function limitStreams() {
  const streamsOf = new Map();
  return function admit(uid, response) {
    const streams = streamsOf.get(uid) ?? new Set();
    streamsOf.set(uid, streams.add(response));
    response.once('close', () => {
      if (streams.delete(response) && streams.size === 0) streamsOf.delete(uid);
    });
    if (streams.size <= MOST_STREAMS_PER_ACCOUNT) return;
    const [oldest] = streams;
    streams.delete(oldest);
    oldest.destroy();
  };
}

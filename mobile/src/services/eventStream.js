import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { serverAddress } from './serverAddress';

const FIRST_EVENT_MS = 10_000;
// The server sends a ping every 15 seconds.
const SILENCE_MS = 25_000;

/**
 * Opens the live stream, and calls `onEvent(name, data)` for each event named in `names`. A newer server may send
 * others, which are not read. `onEnd` is called once if the stream fails or falls silent. Returns a way to close it.
 */
export function openEventStream(token, { names, onEvent, onEnd }) {
  const connection = new AbortController();
  let watchdog = setTimeout(end, FIRST_EVENT_MS);

  function close() {
    clearTimeout(watchdog);
    connection.abort();
  }

  function end() {
    if (connection.signal.aborted) return;
    close();
    onEnd();
  }

  async function read() {
    const response = await fetch(`${serverAddress()}/events`, {
      signal: connection.signal,
      headers: { Authorization: `Bearer ${token}`, Accept: 'text/event-stream' },
    });
    if (!response.ok) return;
    const parser = createParser({
      onEvent: ({ event, data }) => names.includes(event) && onEvent(event, JSON.parse(data)),
    });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (;;) {
      const { done, value } = await reader.read();
      if (done || connection.signal.aborted) return;
      clearTimeout(watchdog);
      watchdog = setTimeout(end, SILENCE_MS);
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  read().then(end, end);
  return close;
}

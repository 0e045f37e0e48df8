import assert from 'node:assert/strict';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import { eventually } from './pushes.js';

/** Opens a person's live stream. `events` fills with `{ name, data }`, and `ended` turns true at its end. */
export async function follow(url, { token }) {
  const closing = new AbortController();
  const response = await fetch(`${url}/events`, {
    headers: { authorization: `Bearer ${token}` },
    signal: closing.signal,
  });
  assert.equal(response.status, 200);

  const stream = {
    headers: response.headers,
    events: [],
    ended: false,
    named: (name) => stream.events.filter((event) => event.name === name).map((event) => event.data),
    /** The data of the first such event, once there is one. */
    first: (name, matches = () => true) => eventually(() => stream.named(name).find(matches)),
    end: () => eventually(() => stream.ended),
    close: () => closing.abort(),
  };
  response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .pipeTo(
      new WritableStream({
        write: ({ event, data }) => void stream.events.push({ name: event, data: JSON.parse(data) }),
      }),
    )
    .catch(() => {})
    .finally(() => (stream.ended = true));
  await stream.first('ping');
  return stream;
}

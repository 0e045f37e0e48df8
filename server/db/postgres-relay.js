import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { StringDecoder } from 'node:string_decoder';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import { connectionOptions } from './postgres.js';
import { prepared } from './prepared.js';

const CHANNEL = 'milk_orders';
// NOTIFY carries under 8,000 bytes, a piece's heading included.
const PIECE_BYTES = 7900;
const CHECK_EVERY_MS = 5000;
const RETRY_MS = 250;

const notify = prepared((db, { pieces }) =>
  db
    .selectFrom(sql`unnest(${pieces}::text[])`.as('piece'))
    .select(sql`count(pg_notify(${CHANNEL}, piece))`.as('sent')),
);

/** Each piece is "<sender> <pieces still to come> <text>". A transaction's pieces arrive together, in order. */
function inPieces(sender, text) {
  const bytes = Buffer.from(text);
  const count = Math.ceil(bytes.length / PIECE_BYTES);
  const wholeCharacters = new StringDecoder();
  return Array.from({ length: count }, (_, index) => {
    const piece = wholeCharacters.write(bytes.subarray(index * PIECE_BYTES, (index + 1) * PIECE_BYTES));
    return `${sender} ${count - index - 1} ${piece}`;
  });
}

/** Carries events between the processes that share a PostgreSQL database, by LISTEN and NOTIFY. */
export function createPostgresRelay({ settings, events, log }) {
  const sender = randomUUID();

  async function connect() {
    const client = new pg.Client({
      ...connectionOptions(settings.DATABASE_URL),
      query_timeout: CHECK_EVERY_MS,
    });
    let text = '';
    client.on('error', () => {});
    client.on('notification', ({ payload }) => {
      if (payload.startsWith(sender)) return;
      const [heading, toCome] = /^\S+ (\d+) /.exec(payload) ?? [];
      if (!heading) return;
      text += payload.slice(heading.length);
      if (toCome !== '0') return;
      const whole = text;
      text = '';
      events.publish(JSON.parse(whole));
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`).catch((error) => client.end().then(() => Promise.reject(error)));
    return client;
  }

  /** Resolves when the connection is lost, in silence too, or when `signal` stops it. */
  async function hold(client, signal) {
    const check = setInterval(
      () => client.query(`listen ${CHANNEL}`).catch(() => client.end()),
      CHECK_EVERY_MS,
    );
    await once(client, 'end', { signal }).catch(() => {});
    clearInterval(check);
    events.interrupt();
    await client.end();
  }

  async function keepListening(client, signal) {
    while (client || !signal.aborted) {
      if (client) {
        events.resume();
        await hold(client, signal);
        if (signal.aborted) return;
        log.warn('The connection for live events was lost. Streams are closed until it is back');
      } else {
        await sleep(RETRY_MS);
      }
      client = await connect().catch(() => null);
    }
  }

  return {
    send: (tx, emitted) => notify(tx.db, { pieces: inPieces(sender, JSON.stringify(emitted)) }),
    async listen() {
      const stopping = new AbortController();
      const listening = keepListening(await connect(), stopping.signal);
      return () => (stopping.abort(), listening);
    },
  };
}

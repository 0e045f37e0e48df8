// What a case starts from, and how it counts effects on the server.
import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { clientFor, ok } from '../../../server/test/support/client';
import { startMailServer } from '../../../server/test/support/mail';
import { RELAY_SECRET, startRelay } from '../../../server/test/support/relay';
import { withRealServer } from '../support/device';
import { startTrade } from '../support/trade';

/** How many rows of the list at `path` have these fields. A path that gives one thing is a list of one. */
export async function count(person, path, fields = {}) {
  const answer = await ok(person.get(path));
  const wanted = expect.objectContaining(fields);
  return (answer.data ?? [answer]).filter((row) => wanted.asymmetricMatch(row)).length;
}

/** 1 when the list at `path` has no row with these fields. */
export const lacks = async (...search) => Number((await count(...search)) === 0);

/** Stands in for Google on loopback: it publishes a key, and signs ID tokens with it. */
async function startTokenIssuer() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const keys = JSON.stringify({ keys: [publicKey.export({ format: 'jwk' })] });
  const server = createServer((_, response) => response.end(keys));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const encoded = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

  function newToken() {
    const sub = randomUUID();
    const account = { sub, email: `${sub}@example.com`, email_verified: true };
    const claims = { ...account, iss: 'accounts.google.com', aud: 'app', exp: Date.now() / 1000 + 3600 };
    const signed = `${encoded({ alg: 'RS256' })}.${encoded(claims)}`;
    return `${signed}.${sign('sha256', Buffer.from(signed), privateKey).toString('base64url')}`;
  }
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    newToken,
    stop: () => server.close().closeAllConnections(),
  };
}

/** Gives a file the `network`, and `newWorld()`: a fresh `startTrade`, with ways to set a scene. */
export function withWorld() {
  let relay;
  let google;
  let mail;
  beforeAll(
    async () =>
      void ([relay, google, mail] = await Promise.all([startRelay(), startTokenIssuer(), startMailServer()])),
  );
  afterAll(() => Promise.all([relay, google, mail].map(({ stop }) => stop())));
  const network = withRealServer(() => ({
    SMS_RELAY_URL: relay.url,
    RELAY_SECRET,
    ...mail.settings,
    GOOGLE_CLIENT_IDS: 'app',
    GOOGLE_JWKS_URL: google.url,
  }));

  async function newWorld() {
    const { url } = network.server;
    const trade = await startTrade(url);
    const { shop, dairy, toned, draft } = trade;
    const lines = [{ itemId: toned.id, quantity: 10 }];
    return {
      ...trade,
      url,
      anyone: clientFor(url),
      tomorrow: trade.calendar.days[1].date,
      newGoogleToken: google.newToken,
      textsTo: (phone) => relay.taken.filter(({ to }) => to === phone),
      mailsTo: (email) => mail.taken.filter(({ to }) => to === email),
      /** A pending order for 10 L. */
      place: (details) => ok(shop.post('/orders', draft({ toned: 10 }, details).request.body)),
      /** A standing order for 10 L on Monday mornings. */
      stand: (details) =>
        ok(
          shop.post('/standing-orders', {
            distributorUid: dairy.uid,
            weekdays: [1],
            slot: 'morning',
            lines,
            ...details,
          }),
        ),
    };
  }
  return { network, newWorld };
}

// What a case starts from, and how it counts effects on the server.
import { clientFor, ok } from '../../../server/test/support/client';
import { startGoogle } from '../../../server/test/support/google';
import { startMailServer } from '../../../server/test/support/mail';
import { RELAY_SECRET, startRelay } from '../../../server/test/support/relay';
import { withRealServer } from '../support/device';
import { startTrade, weekdayIn } from '../support/trade';

/** How many rows of the list at `path` have these fields. A path that gives one thing is a list of one. */
export async function count(person, path, fields = {}) {
  const answer = await ok(person.get(path));
  const wanted = expect.objectContaining(fields);
  return (answer.data ?? [answer]).filter((row) => wanted.asymmetricMatch(row)).length;
}

/** 1 when the list at `path` has no row with these fields. */
export const lacks = async (...search) => Number((await count(...search)) === 0);

/** Gives a file the `network`, and `newWorld()`: a fresh `startTrade`, with ways to set a scene. */
export function withWorld() {
  let relay;
  let google;
  let mail;
  beforeAll(
    async () =>
      void ([relay, google, mail] = await Promise.all([startRelay(), startGoogle(), startMailServer()])),
  );
  afterAll(() => Promise.all([relay, google, mail].map(({ stop }) => stop())));
  const network = withRealServer(() => ({
    SMS_RELAY_URL: relay.url,
    RELAY_SECRET,
    ...mail.settings,
    ...google.settings,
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
            weekdays: [weekdayIn(5)],
            slot: 'morning',
            lines,
            ...details,
          }),
        ),
    };
  }
  return { network, newWorld };
}

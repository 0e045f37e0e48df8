// Whom a queue's pushes go to: an account's phones through the relay, named by its uid, or one browser.
// Each kind reads its devices after the pushes have been read, so that none made since a sign-out goes there.
import { MINUTE_MS } from '../../rules/dates.js';
import { BROWSER_PUSH_LIFETIME_MS } from '../base/lifetimes.js';
import { contentOf } from './content.js';
import { reachableDevices, removeToken } from './device-queries.js';
import { isBrowser, subscriptionIn } from './subscriptions.js';

export const browserRecipient = ({ sessionId }) => `browser ${sessionId}`;

const RELAY = {
  longestWaitMs: 30_000,
  async senderFor({ db, clock, push }, rows) {
    const [{ uid }] = rows;
    const devices = (await reachableDevices(db, [uid], clock.now()))
      .filter((device) => push.isRelay && !isBrowser(device))
      .map(({ platform, token }) => ({ platform, token }));
    return (row) => devices.length > 0 && push.send({ id: row.id, uid, devices, ...contentOf(row) });
  },
};

function browserExpiry({ message, createdAt }) {
  const { lifetimeMs = BROWSER_PUSH_LIFETIME_MS } = JSON.parse(message);
  return Date.parse(createdAt) + lifetimeMs;
}

const BROWSER = {
  longestWaitMs: 5 * MINUTE_MS,
  async senderFor({ db, write, clock, webPush }, rows, warn) {
    const [{ uid, recipient }] = rows;
    const devices = await reachableDevices(db, [uid], clock.now());
    const token = devices.find((device) => browserRecipient(device) === recipient)?.token;
    let subscription = subscriptionIn(token);
    const lastRoutine = rows.findLast((row) => contentOf(row).quiet);

    return async function send(row) {
      const content = contentOf(row);
      const isReplaced = content.quiet && row !== lastRoutine;
      const keepForMs = browserExpiry(row) - clock.now();
      if (!subscription || isReplaced || keepForMs <= 0) return;
      const { kind, error } = await webPush.send(subscription, { id: row.id, uid, ...content }, keepForMs);
      if (kind === 'refused') warn(error);
      if (kind === 'gone') {
        subscription = null;
        await write((tx) => removeToken(tx, token));
      }
    };
  },
};

/** `{ longestWaitMs, senderFor(context, rows, warn) }`, which gives the function that sends each of those rows. */
export const kindOf = (recipient) => (recipient.startsWith('browser ') ? BROWSER : RELAY);

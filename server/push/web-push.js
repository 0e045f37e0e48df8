// Web Push (RFC 8030, 8291 and 8292). Each browser names its own push service, so no address is trusted.
import { request } from 'node:https';
import { LRUCache } from 'lru-cache';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import * as webPush from 'web-push';
import { HOUR_MS } from '../../rules/dates.js';
import { findKeys, keepKeys } from './key-queries.js';
import { KEEP_ALIVE, post } from './post.js';

// A signature holds for 12 hours, and Apple asks for at most one an hour.
const SIGNATURE_KEPT_MS = 2 * HOUR_MS;
// Push services insist on a way to reach the sender.
const UNKNOWN_SENDER = 'mailto:milk-orders@example.com';
// A push service takes 4,096 bytes, and a character may need six of them in JSON.
const LONGEST_BODY = 500;
// Of the pushes with one topic, a service keeps only the last for a phone that is off.
const ROUTINE = { urgency: 'normal', topic: 'routines' };
const URGENT = { urgency: 'high' };

/** In milliseconds, from a header that gives seconds or a date. */
function retryAfter({ headers }, now) {
  const text = headers['retry-after'];
  return (/^\d+$/.test(text) ? text * 1000 : Date.parse(text) - now) || 0;
}

function outcomeOf(response, host, now) {
  const { statusCode } = response;
  if (statusCode < 300) return { kind: 'sent' };
  if (statusCode === 404 || statusCode === 410) return { kind: 'gone' };
  const error = new Error(`${host} answered ${statusCode}`);
  if (statusCode === 408 || statusCode === 429 || statusCode >= 500) {
    throw Object.assign(error, { retryAfterMs: retryAfter(response, now) });
  }
  return { kind: 'refused', error };
}

/**
 * The gateway to browsers, with keys that are made at the first start and kept in the database.
 * With `network`, tests reach a push service of their own: it holds a `timeoutMs`, and options for the agent.
 */
export async function openWebPush({ db, write, settings, clock }, { timeoutMs, ...network } = {}) {
  const { publicKey, privateKey } =
    (await findKeys(db)) ?? (await write((tx) => keepKeys(tx, webPush.generateVAPIDKeys())));
  const sender = settings.PUBLIC_URL.startsWith('https:') ? settings.PUBLIC_URL : UNKNOWN_SENDER;
  // It checks the address that each connection is really made to, and refuses all but public ones.
  const agent = new RequestFilteringHttpsAgent({ ...KEEP_ALIVE, ...network });
  const signatures = new LRUCache({
    max: 1000,
    ttl: SIGNATURE_KEPT_MS,
    memoMethod: (origin) => webPush.getVapidHeaders(origin, sender, publicKey, privateKey, 'aes128gcm'),
  });

  /** Resolves to a `kind`: sent, gone, or refused with an `error`. Rejects when a later try may work. */
  async function send(subscription, push, keepForMs) {
    const url = new URL(subscription.endpoint);
    const payload = JSON.stringify({ ...push, body: [...push.body].slice(0, LONGEST_BODY).join('') });
    const { headers, body } = webPush.generateRequestDetails(subscription, payload, {
      ...(push.quiet ? ROUTINE : URGENT),
      TTL: Math.ceil(keepForMs / 1000),
      headers: signatures.memo(url.origin),
    });
    return outcomeOf(await post(request, url, { headers, body, agent, timeoutMs }), url.host, clock.now());
  }

  return { publicKey, send, hangUp: () => agent.destroy() };
}

import { eraserFor } from '../../rules/deleted-account.js';
import { isListedShop } from '../../rules/listed-shops.js';
import { endOfDay } from '../../rules/zoned-calendar.js';
import { NOTICE_LIFETIME_MS } from '../base/lifetimes.js';
import { newId } from '../db/ids.js';
import {
  deleteNoticesAbout,
  insertNotices,
  insertPushes,
  readZonesOfDistributors,
  rewriteMessagesFrom,
} from './message-queries.js';
import { enqueue } from './outbox-queries.js';
import { browserRecipient } from './recipients.js';
import { aboutReminder } from './topics.js';

/**
 * @typedef {object} Push
 * @property {string} uid Who it is for.
 * @property {string} title
 * @property {string} body
 * @property {{ type: string, id: string }} target
 * @property {{ uid: string, name: string }} [from] The account that its words name.
 * @property {boolean} [quiet]
 * @property {boolean} [stored] It is also a notice.
 * @property {boolean} [noticeOnly] It is stored without being pushed, as when another push sums it up.
 * @property {string} [lastDay] The notice goes when this date ends for the distributor, or else after a week.
 * @property {number} [lifetimeMs] How long it is worth sending to a browser, if less than a day.
 * @property {{ deliveryDate: string, slot?: string }} [reminds] It asks for that order, and is checked before it is sent.
 * @property {string} [about] One of topics.js. Earlier notices on it go, the receiver's and the sender's.
 */

// Where a date ends last.
const LATEST_ZONE = 'Etc/GMT+12';

const partiesTo = ({ uid, from }) => (from ? [uid, from.uid] : [uid]);

export const announceNotices = (tx, uids) => tx.emit(uids, 'notices', {});

/** Removes notices that are no longer true. Takes a list of `{ uid, about }`. */
export async function withdrawNotices(tx, topics) {
  if (topics.length === 0) return;
  const gone = await deleteNoticesAbout(tx.db, { rows: JSON.stringify(topics) });
  if (gone.length > 0) announceNotices(tx, [...new Set(gone.map(({ uid }) => uid))]);
}

/** The reminder to order for each `{ retailerUid, distributorUid, deliveryDate }`, such as an order. */
export const remindersFor = (days) =>
  days.map((day) => ({ uid: day.retailerUid, about: aboutReminder(day) }));

export const withdrawReminders = (tx, days) => withdrawNotices(tx, remindersFor(days));

/** Gives `expiryOf(push)` for these stored pushes. */
async function readExpiries(tx, pushes) {
  const uids = [...new Set(pushes.filter(({ lastDay }) => lastDay).flatMap(partiesTo))];
  const rows = uids.length > 0 ? await readZonesOfDistributors(tx.db, { uids }) : [];
  const zones = new Map(rows.map(({ uid, timeZone }) => [uid, timeZone]));
  // Thousands of notices may share a day, and a zone's rules are slow to apply.
  const ends = new Map();
  return ({ uid, from, lastDay }) => {
    if (!lastDay) return new Date(tx.now + NOTICE_LIFETIME_MS).toISOString();
    const zone = zones.get(uid) ?? zones.get(from?.uid) ?? LATEST_ZONE;
    const day = `${lastDay} ${zone}`;
    if (!ends.has(day)) ends.set(day, endOfDay(lastDay, zone));
    return ends.get(day);
  };
}

const topicsOf = (push) => (push.about ? partiesTo(push).map((uid) => ({ uid, about: push.about })) : []);

function rowOf(tx, { uid, title, body, target, from, lifetimeMs, reminds, quiet = false }) {
  const message = { title, body, target, quiet, lifetimeMs, reminds, fromName: from?.name };
  return { id: newId(), uid, fromUid: from?.uid, message, createdAt: tx.at };
}

/** Stores Pushes in the transaction of their cause, and shows them on open streams. `outdated` notices go too. */
export async function sendAll(tx, news, outdated = []) {
  await withdrawNotices(tx, [...news.flatMap(topicsOf), ...outdated]);
  // A listed shop has no phone to tell.
  const pushes = news.filter(({ uid }) => !isListedShop(uid));
  if (pushes.length === 0) return;
  const expiryOf = await readExpiries(
    tx,
    pushes.filter(({ stored }) => stored),
  );
  const outbox = [];
  const notices = [];
  for (const push of pushes) {
    const { uid, title, body, target, about, quiet = false, stored = false } = push;
    const row = rowOf(tx, push);
    if (stored) notices.push({ ...row, about, expiresAt: expiryOf(push) });
    if (push.noticeOnly) continue;
    outbox.push(row);
    tx.emit([uid], 'notice', { id: row.id, title, body, target, quiet, stored });
  }
  const unpushed = new Set(pushes.filter(({ noticeOnly }) => noticeOnly).map(({ uid }) => uid));
  if (unpushed.size > 0) announceNotices(tx, [...unpushed]);
  await insertPushes(tx.db, { rows: JSON.stringify(outbox) });
  if (notices.length > 0) await insertNotices(tx.db, { rows: JSON.stringify(notices) });
}

export const send = (tx, uid, push) => sendAll(tx, [{ uid, ...push }]);

/** Queues Pushes for one of the account's browsers alone. They are neither notices nor shown on streams. */
export const sendToBrowser = (tx, device, pushes) =>
  enqueue(
    tx,
    pushes.map((push) => ({ ...rowOf(tx, push), recipient: browserRecipient(device) })),
  );

/** Takes a deleted user's details, and its name as it was at the time, out of every stored push and notice. */
export function forgetSender(tx, user) {
  const erasers = new Map();
  return rewriteMessagesFrom(tx, user.uid, ({ fromName, title, body, ...rest }) => {
    if (!erasers.has(fromName)) erasers.set(fromName, eraserFor({ ...user, businessName: fromName }));
    const erase = erasers.get(fromName);
    return { ...rest, title: erase(title), body: erase(body) };
  });
}

import { eraserFor } from '../../rules/deleted-account.js';
import { newId } from '../db/ids.js';
import { insertNotices, insertPushes, rewriteMessagesFrom } from './message-queries.js';

/**
 * Stores pushes in the transaction of their cause, and shows them on open streams.
 * Each is `{ uid, title, body, target: { type, id }, quiet, stored, from }`. A stored one is also a notice,
 * and `from` is the `{ uid, name }` of the account that its words name.
 */
export async function sendAll(tx, pushes) {
  if (pushes.length === 0) return;
  const outbox = [];
  const notices = [];
  for (const { uid, title, body, target, from, quiet = false, stored = false } of pushes) {
    const id = newId();
    const message = { title, body, target, quiet, fromName: from?.name };
    const row = { id, uid, fromUid: from?.uid, message, createdAt: tx.at };
    outbox.push(row);
    if (stored) notices.push(row);
    tx.emit([uid], 'notice', { id, title, body, target, quiet, stored });
  }
  await insertPushes(tx.db, { rows: JSON.stringify(outbox) });
  if (notices.length > 0) await insertNotices(tx.db, { rows: JSON.stringify(notices) });
}

export const send = (tx, uid, push) => sendAll(tx, [{ uid, ...push }]);

/** Takes a deleted user's details, and its name as it was at the time, out of every stored push and notice. */
export function forgetSender(tx, user) {
  const erasers = new Map();
  return rewriteMessagesFrom(tx, user.uid, ({ fromName, title, body, ...rest }) => {
    if (!erasers.has(fromName)) erasers.set(fromName, eraserFor({ ...user, businessName: fromName }));
    const erase = erasers.get(fromName);
    return { ...rest, title: erase(title), body: erase(body) };
  });
}

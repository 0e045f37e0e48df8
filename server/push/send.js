import { newId } from '../db/ids.js';

/**
 * Stores pushes in the transaction of their cause, and shows them on open streams.
 * Each is `{ uid, title, body, target: { type, id }, quiet, stored }`; a stored one is also a notice.
 */
export async function sendAll(tx, pushes) {
  if (pushes.length === 0) return;
  const outbox = [];
  const notices = [];
  for (const { uid, title, body, target, quiet = false, stored = false } of pushes) {
    const id = newId();
    const message = { title, body, target, quiet };
    const row = { id, uid, message: JSON.stringify(message), createdAt: tx.at };
    outbox.push(row);
    if (stored) notices.push(row);
    tx.emit([uid], 'notice', { id, ...message, stored });
  }
  await tx.db.insertInto('outbox').values(outbox).execute();
  if (notices.length > 0) await tx.db.insertInto('notices').values(notices).execute();
}

export const send = (tx, uid, push) => sendAll(tx, [{ uid, ...push }]);

import { calendarOf } from '../calendar/calendar.js';
import { conflict } from '../http/errors.js';
import { send } from '../push/send.js';
import { takeTurn } from './quotas.js';
import { isPhoneVerified, lockUser, amendUser } from './users.js';

async function takeFrom(tx, holder) {
  await amendUser(tx, holder.uid, { searchPhone: null });
  tx.emit([holder.uid], 'profile', { id: holder.uid });
  await send(tx, holder.uid, {
    title: 'Shops can no longer find you by phone',
    body: 'Another distributor proved by SMS that your contact phone is theirs. Check your number in Profile.',
    target: { type: 'day', id: calendarOf(holder, tx.now).today },
    stored: true,
  });
}

/**
 * The `searchPhone` of a user whose row goes from `before` to `after`. A number finds one distributor:
 * the first to type it, unless another verifies it.
 */
export async function claimSearchPhone(tx, before, after) {
  if (after.role !== 'distributor') return null;
  await takeTurn(tx, 'phone', after.phone);
  const holder = await lockUser(tx, 'searchPhone', after.phone);
  if (!holder || holder.uid === after.uid) return after.phone;
  if (isPhoneVerified(after)) {
    await takeFrom(tx, holder);
    return after.phone;
  }
  // One who lost the number can still save the rest of the profile.
  if (before.phone === after.phone) return null;
  throw conflict('phone_taken', 'Another distributor uses this number. If it is yours, verify it by SMS');
}

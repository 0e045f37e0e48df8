import { todayIn } from '../../rules/zoned-calendar.js';
import { conflict } from '../base/refusals.js';
import { send, withdrawNotices } from '../push/send.js';
import { ABOUT_SEARCH_PHONE } from '../push/topics.js';
import { lockName } from '../quotas/quotas.js';
import { lockUser, updateUser } from './user-queries.js';
import { isPhoneVerified } from './users.js';

async function releaseSearchPhone(tx, owner) {
  await updateUser(tx, owner.uid, { searchPhone: null });
  tx.emit([owner.uid], 'profile', { id: owner.uid });
  await send(tx, owner.uid, {
    title: 'Shops can no longer find you by phone',
    body: 'Another distributor proved by SMS that your contact phone is theirs. Check your number in Profile.',
    target: { type: 'day', id: todayIn(owner.timeZone, tx.now) },
    stored: true,
    about: ABOUT_SEARCH_PHONE,
  });
}

/**
 * The `searchPhone` of a user whose row goes from `before` to `after`. A number finds one distributor:
 * the first to type it, unless another verifies it.
 */
export async function claimSearchPhone(tx, before, after) {
  if (after.role !== 'distributor') return null;
  await lockName(tx, 'phone', after.phone);
  const owner = await lockUser(tx, 'searchPhone', after.phone);
  const isTaken = owner && owner.uid !== after.uid;
  if (!isTaken || isPhoneVerified(after)) {
    if (isTaken) await releaseSearchPhone(tx, owner);
    await withdrawNotices(tx, [{ uid: after.uid, about: ABOUT_SEARCH_PHONE }]);
    return after.phone;
  }
  // One who lost the number can still save the rest of the profile.
  if (before.phone === after.phone) return null;
  throw conflict('phone_taken', 'Another distributor uses this number. If it is yours, verify it by SMS');
}

import { todayIn } from '../../rules/zoned-calendar.js';
import { conflict } from '../base/refusals.js';
import { send, withdrawNotices } from '../push/send.js';
import { ABOUT_SEARCH_PHONE } from '../push/topics.js';
import { lockName } from '../quotas/quotas.js';
import { lockUnfindable, lockUser, updateUser } from './user-queries.js';
import { isPhoneVerified } from './users.js';

async function setSearchPhone(tx, user, searchPhone, news) {
  await updateUser(tx, user.uid, { searchPhone });
  tx.emit([user.uid], 'profile', { id: user.uid });
  const target = { type: 'day', id: todayIn(user.timeZone, tx.now) };
  await send(tx, user.uid, { ...news, target, about: ABOUT_SEARCH_PHONE });
}

const releaseSearchPhone = (tx, owner) =>
  setSearchPhone(tx, owner, null, {
    title: 'Shops can no longer find you by phone',
    body: 'Another distributor proved by SMS that your contact phone is theirs. Check your number in Profile.',
    stored: true,
  });

/** Gives a `searchPhone` that its holder has just left to a distributor who still has it as a contact phone. */
export async function passOnSearchPhone(tx, phone) {
  if (!phone) return;
  await lockName(tx, 'phone', phone);
  const next = await lockUnfindable(tx, phone);
  if (!next || (await lockUser(tx, 'searchPhone', phone))) return;
  await setSearchPhone(tx, next, phone, {
    title: 'Shops can find you by phone again',
    body: 'No other distributor uses your contact phone now.',
    quiet: true,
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

// Proving an email or a number from inside an account, which may take it from another account.
import { writeWithCode } from '../accounts/codes.js';
import { tellEmailTaken, tellPhoneTaken } from '../accounts/notices.js';
import { storeProfile } from '../accounts/profile.js';
import { endSessions, lockSignedIn } from '../accounts/sessions.js';
import { hasAnyTrade, lockUser, updateUser } from '../accounts/user-queries.js';
import { hasWayIn, profileOf } from '../accounts/users.js';
import { conflict, invalid } from '../base/refusals.js';
import { withdrawNotices } from '../push/send.js';
import { ABOUT_EMAIL, ABOUT_SIGN_IN_PHONE } from '../push/topics.js';
import { erase } from './delete-account.js';

// A 401 would tell the app that the session has ended.
const wrongCode = (problem) => invalid('code', problem);

/** An account that nobody could open again is deleted, so that no shop finds it. */
async function takeFrom(tx, owner, changes, tell) {
  if (!hasWayIn({ ...owner, ...changes })) return erase(tx, owner);
  await updateUser(tx, owner.uid, changes);
  tx.emit([owner.uid], 'profile', { id: owner.uid });
  return owner.role && tell(tx, owner);
}

async function releasePhone(tx, owner) {
  if (await hasAnyTrade(tx.db, owner)) {
    throw conflict('phone_taken', 'This number opens another account that is in use. Sign in with it to see');
  }
  await endSessions(tx, owner.uid, { method: 'sms' });
  return takeFrom(tx, owner, { signInPhone: null }, tellPhoneTaken);
}

async function releaseEmail(tx, owner) {
  if (owner.emailVerified && (await hasAnyTrade(tx.db, owner))) {
    throw conflict('email_taken', 'This email opens another account that is in use. Sign in with it to see');
  }
  // A business that mistyped its email goes on signing in to its own account with that and its password.
  const signIn = owner.role && !owner.emailVerified ? { formerEmail: owner.email } : { passwordHash: null };
  return takeFrom(tx, owner, { email: null, emailVerified: 0, ...signIn }, tellEmailTaken);
}

const PHONE = { column: 'signInPhone', release: releasePhone, about: ABOUT_SIGN_IN_PHONE };
const EMAIL = { column: 'email', release: releaseEmail, about: ABOUT_EMAIL };

const verify = (context, caller, proof, { column, release, about }, changes) =>
  writeWithCode(context, proof, wrongCode, async (tx) => {
    const user = await lockSignedIn(tx, caller);
    const owner = await lockUser(tx, column, proof.to);
    if (owner && owner.uid !== user.uid) await release(tx, owner);
    await withdrawNotices(tx, [{ uid: user.uid, about }]);
    if (user.role) return storeProfile(tx, user, changes);
    // Before Role setup there is no contact phone.
    return profileOf(await updateUser(tx, user.uid, { ...changes, phone: null }));
  });

/** Makes the number the caller's contact phone and a way to sign in. Returns the User. */
export const verifyPhone = (context, caller, proof) =>
  verify(context, caller, proof, PHONE, { phone: proof.to, signInPhone: proof.to, formerPhone: null });

/** Makes the email the caller's, in place of any other. Returns the User. */
export const verifyEmail = (context, caller, proof) =>
  verify(context, caller, proof, EMAIL, {
    email: proof.to,
    emailVerified: 1,
    formerEmail: null,
    formerPasswordHash: null,
  });

import { conflict, invalid, unauthorized } from '../base/refusals.js';
import { storeProfile } from './profile.js';
import { endSessions, startSession } from './sessions.js';
import { writeWithCode } from './sms-codes.js';
import { deleteUsers, insertUser, isListedByEmailAccount, lockUser, updateUser } from './user-queries.js';
import { lockSelf, profileOf } from './users.js';

/** A code opens only the account that verified its number. A contact phone that was merely typed opens nothing. */
export const signInByCode = (context, { phone, code, key }) =>
  writeWithCode(context, { phone, code, key }, unauthorized, async (tx) => {
    const user = (await lockUser(tx, 'signInPhone', phone)) ?? (await insertUser(tx, { signInPhone: phone }));
    return {
      token: await startSession(tx, user.uid, 'sms'),
      user: profileOf(user),
      listedByEmailAccount: !user.role && (await isListedByEmailAccount(tx.db, phone)),
    };
  });

async function releaseSignInPhone(tx, owner) {
  if (owner.role) throw conflict('phone_taken', 'Another account signs in with this number');
  await endSessions(tx, owner.uid, { method: 'sms' });
  if (owner.email) await updateUser(tx, owner.uid, { signInPhone: null });
  else await deleteUsers(tx, [owner.uid]);
}

// A 401 would tell the app that the session has ended.
const wrongCode = (problem) => invalid('code', problem);

/** Makes the number the caller's contact phone and a way to sign in. Returns the User. */
export const verifyPhone = (context, caller, { phone, code, key }) =>
  writeWithCode(context, { phone, code, key }, wrongCode, async (tx) => {
    const user = await lockSelf(tx, caller);
    const owner = await lockUser(tx, 'signInPhone', phone);
    if (owner && owner.uid !== user.uid) await releaseSignInPhone(tx, owner);
    if (user.role) return storeProfile(tx, user, { phone, signInPhone: phone });
    return profileOf(await updateUser(tx, user.uid, { signInPhone: phone }));
  });

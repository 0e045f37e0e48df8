import { conflict, invalid, unauthorized } from '../http/errors.js';
import { storeProfile } from './profile.js';
import { endSessions, startSession } from './sessions.js';
import { writeWithCode } from './sms-codes.js';
import { insertUser, lockSelf, lockUser, profileOf, amendUser } from './users.js';

async function isListedByEmailAccount(db, phone) {
  const listers = db.selectFrom('users').select('uid').where('phone', '=', phone);
  return (await listers.where('email', 'is not', null).limit(1).executeTakeFirst()) !== undefined;
}

/** A code opens only the account that verified its number. A contact phone that was merely typed opens nothing. */
export const signInByCode = (context, { phone, code }) =>
  writeWithCode(context, { phone, code }, unauthorized, async (tx) => {
    const user = (await lockUser(tx, 'signInPhone', phone)) ?? (await insertUser(tx, { signInPhone: phone }));
    return {
      token: await startSession(tx, user.uid, 'sms'),
      user: profileOf(user),
      listedByEmailAccount: !user.role && (await isListedByEmailAccount(tx.db, phone)),
    };
  });

async function releaseSignInPhone(tx, holder) {
  if (holder.role) throw conflict('phone_taken', 'Another account signs in with this number');
  await endSessions(tx, holder.uid, (sessions) => sessions.where('method', '=', 'sms'));
  if (holder.email) await amendUser(tx, holder.uid, { signInPhone: null });
  else await tx.db.deleteFrom('users').where('uid', '=', holder.uid).execute();
}

// A 401 would tell the app that the session has ended.
const wrongCode = (problem) => invalid('code', problem);

/** Makes the number the caller's contact phone and a way to sign in. Returns the User. */
export const verifyPhone = (context, caller, { phone, code }) =>
  writeWithCode(context, { phone, code }, wrongCode, async (tx) => {
    const user = await lockSelf(tx, caller);
    const holder = await lockUser(tx, 'signInPhone', phone);
    if (holder && holder.uid !== user.uid) await releaseSignInPhone(tx, holder);
    if (user.role) return storeProfile(tx, user, { phone, signInPhone: phone });
    return profileOf(await amendUser(tx, user.uid, { signInPhone: phone }));
  });

import { unauthorized } from '../base/refusals.js';
import { writeWithCode } from './codes.js';
import { startSession } from './sessions.js';
import { findAccountListing, findFormerOwners, insertUser, lockUser } from './user-queries.js';
import { profileOf } from './users.js';

/** What the app asks about before it sets up a second account for the number. */
async function otherAccountsOf(db, phone) {
  const listing = await findAccountListing(db, phone);
  return {
    listedByAccount: Boolean(listing),
    listedByEmailAccount: Boolean(listing?.email),
    recoveredByEmail: (await findFormerOwners(db, 'formerPhone', phone)).length > 0,
  };
}

const NO_OTHER_ACCOUNT = { listedByAccount: false, listedByEmailAccount: false, recoveredByEmail: false };

/** A code opens only the account that verified its number. A contact phone that was merely typed opens nothing. */
export const signInByCode = (context, proof) =>
  writeWithCode(context, proof, unauthorized, async (tx) => {
    const phone = proof.to;
    const user = (await lockUser(tx, 'signInPhone', phone)) ?? (await insertUser(tx, { signInPhone: phone }));
    return {
      token: await startSession(tx, user.uid, 'sms'),
      user: profileOf(user),
      ...(user.role ? NO_OTHER_ACCOUNT : await otherAccountsOf(tx.db, phone)),
    };
  });

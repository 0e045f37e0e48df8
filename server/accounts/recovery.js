// Getting back in without the password: by a code, or through the operator.
import { randomInt } from 'node:crypto';
import { unauthorized } from '../base/refusals.js';
import { writeWithCode } from './codes.js';
import { hashPassword } from './hashing.js';
import { tellPhoneUnlinked } from './notices.js';
import { needsNoPassword, storePassword } from './passwords.js';
import { startSession } from './sessions.js';
import { findListingWithoutEmail, findUser, lockUser, updateUser } from './user-queries.js';
import { profileOf } from './users.js';

// No letter that is easily misread or misheard: an operator passes it on by phone.
const RESET_ALPHABET = 'acdefhjkmnpqrtuvwxy34679';
const RESET_LENGTH = 14;

/**
 * Whoever made the account had only typed this email, and may not be the one who now proves it. So their number
 * stops opening the account. It is remembered with their password, only to tell them why neither works.
 */
async function passToProver(tx, user) {
  if (user.signInPhone && user.role) await tellPhoneUnlinked(tx, user);
  return updateUser(tx, user.uid, {
    emailVerified: 1,
    signInPhone: null,
    formerPhone: user.signInPhone,
    formerPasswordHash: user.passwordHash,
  });
}

async function recover(context, proof, password, lockAccount) {
  const passwordHash = await hashPassword(password);
  return writeWithCode(context, proof, unauthorized, async (tx) => {
    const { uid } = await lockAccount(tx);
    const user = await storePassword(tx, uid, passwordHash);
    return { token: await startSession(tx, uid, 'password'), user: profileOf(user) };
  });
}

export const recoverByEmail = (context, proof, password) =>
  recover(context, proof, password, async (tx) => {
    const user = await lockUser(tx, 'email', proof.to);
    if (!user) throw unauthorized('No account has this email. Try another, or your mobile number');
    return user.emailVerified ? user : passToProver(tx, user);
  });

export const recoverByPhone = (context, proof, password) =>
  recover(context, proof, password, async (tx) => {
    const user = await lockUser(tx, 'signInPhone', proof.to);
    // A code that was tried at Sign in leaves a row with nothing but the number.
    if (!user?.role && !user?.email)
      throw unauthorized('No account has verified this number. Use your email');
    if (!user.email && !user.formerEmail) throw needsNoPassword();
    return user;
  });

/** Gives an email to the account without one that has this number. The number stops opening it, as it is lost. */
async function giveEmail(tx, phone, email) {
  const opened = await findUser(tx.db, 'signInPhone', phone);
  const { uid } = opened?.role ? opened : await onlyAccountListing(tx.db, phone);
  const user = await lockUser(tx, 'uid', uid);
  if (user.email) throw new Error(`That account has an email. Run this for ${user.email}, without --phone`);
  if (await findUser(tx.db, 'email', email)) throw new Error(`Another account has the email ${email}`);
  return updateUser(tx, uid, { email, formerEmail: null, signInPhone: null });
}

async function onlyAccountListing(db, phone) {
  const accounts = await findListingWithoutEmail(db, phone);
  if (accounts.length === 0) throw new Error(`No account without an email has the number ${phone}`);
  if (accounts.length > 1) throw new Error(`Several accounts list ${phone}. Give the number that signs in`);
  return accounts[0];
}

/**
 * Gives the email's account a new password and ends its sessions. With a `phone`, that number's account first
 * gets the email. Returns `{ password, businessName }`.
 */
export async function resetPassword({ write }, { email, phone }) {
  const letters = Array.from(
    { length: RESET_LENGTH },
    () => RESET_ALPHABET[randomInt(RESET_ALPHABET.length)],
  );
  const password = letters.join('');
  const passwordHash = await hashPassword(password);
  return write(async (tx) => {
    const user = phone ? await giveEmail(tx, phone, email) : await lockUser(tx, 'email', email);
    if (!user) throw new Error(`No account has the email ${email}`);
    await storePassword(tx, user.uid, passwordHash);
    return { password, businessName: user.businessName };
  });
}

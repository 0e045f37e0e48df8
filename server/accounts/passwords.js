import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '../../rules/dates.js';
import { conflict, invalid, unauthorized } from '../base/refusals.js';
import { wasAnswered, writeUnder } from '../idempotency/answers.js';
import { checkQuota, useQuota } from '../quotas/quotas.js';
import { hashPassword, passwordMatches } from './hashing.js';
import { findSession } from './session-queries.js';
import { endSessions, startSession } from './sessions.js';
import { findUser, insertUser, lockUser, updateUser } from './user-queries.js';
import { findSelf, lockSelf, profileOf } from './users.js';

const JUST_SIGNED_IN_MS = 15 * MINUTE_MS;
// No letter that is easily misread or misheard: an operator passes it on by phone.
const RESET_ALPHABET = 'acdefhjkmnpqrtuvwxy34679';
const RESET_LENGTH = 14;

/** Names the way into the account that has this email. `byGoogle` is for one that has no password. */
export async function emailTaken(db, email, byGoogle = 'Sign in with Google') {
  const owner = await findUser(db, 'email', email);
  const wayIn = owner?.passwordHash === null ? byGoogle : 'Sign in with its password';
  return conflict('email_taken', `This email already has an account. ${wayIn}`);
}

function wrongPasswordQuotas(email, address) {
  const shared = { windowMs: 15 * MINUTE_MS, message: 'Too many wrong passwords. Please wait 15 minutes' };
  return [
    { ...shared, of: ['password', email], max: 100 },
    { ...shared, of: ['password', email, address], max: 10 },
  ];
}

/**
 * Whether the password is right. The limits are checked again after the slow hash, for a right password too,
 * so that guesses sent all at once learn no more than guesses sent one by one.
 */
async function tryPassword({ db, write, clock }, { email, passwordHash }, password, address) {
  const quotas = wrongPasswordQuotas(email, address);
  const checkQuotas = () => Promise.all(quotas.map((quota) => checkQuota(db, quota, clock.now())));
  await checkQuotas();
  if (await passwordMatches(passwordHash, password)) return checkQuotas().then(() => true);
  await write(async (tx) => {
    for (const quota of quotas) await useQuota(tx, quota);
  });
  return false;
}

export async function register({ write }, { email, password }) {
  const passwordHash = await hashPassword(password);
  return write(async (tx) => {
    const user = await insertUser(tx, { email, passwordHash });
    if (!user) throw await emailTaken(tx.db, email);
    return { token: await startSession(tx, user.uid, 'password'), user: null };
  });
}

export async function signInByPassword(context, { email, password, address }) {
  const wrong = unauthorized('Wrong email or password');
  const { uid, passwordHash } = (await findUser(context.db, 'email', email)) ?? {};
  if (!(await tryPassword(context, { email, passwordHash }, password, address))) throw wrong;
  return context.write(async (tx) => {
    const user = await lockUser(tx, 'uid', uid, 'share');
    if (user?.passwordHash !== passwordHash) throw wrong;
    return { token: await startSession(tx, uid, 'password'), user: profileOf(user) };
  });
}

async function proveOwner(context, caller, user, { current, address }) {
  if (current) {
    if (await tryPassword(context, user, current, address)) return;
    throw invalid('current', 'This is not your current password');
  }
  const session = await findSession(context.db, caller);
  const isFresh = session && context.clock.now() - Date.parse(session.createdAt) <= JUST_SIGNED_IN_MS;
  if (isFresh && (session.method === 'sms' || !user.passwordHash)) return;
  const problem = user.passwordHash ? 'Enter your current password' : 'Sign in again, then set a password';
  throw invalid('current', problem);
}

export async function changePassword(context, caller, { password, ...proof }, claim) {
  const user = await findSelf(context.db, caller);
  // A repeat's `current` is no longer the password.
  if (await wasAnswered(context.db, claim)) return;
  if (!user.email) throw invalid('password', 'This account signs in by SMS code, so it needs no password');
  await proveOwner(context, caller, user, proof);
  const passwordHash = await hashPassword(password);
  const write = writeUnder(context, claim);
  await write(async (tx) => {
    await lockSelf(tx, caller);
    // A change that came first, from another phone or the operator, has ended this session.
    if (!(await findSession(tx.db, caller))) throw unauthorized();
    await updateUser(tx, caller.uid, { passwordHash });
    await endSessions(tx, caller.uid, { except: caller.sessionId });
  });
}

/** Gives the account a new password and ends its sessions. Returns the password, or null for no such account. */
export async function resetPassword({ write }, email) {
  const letters = Array.from(
    { length: RESET_LENGTH },
    () => RESET_ALPHABET[randomInt(RESET_ALPHABET.length)],
  );
  const password = letters.join('');
  const passwordHash = await hashPassword(password);
  return write(async (tx) => {
    const user = await lockUser(tx, 'email', email);
    if (!user) return null;
    await updateUser(tx, user.uid, { passwordHash });
    await endSessions(tx, user.uid);
    return password;
  });
}

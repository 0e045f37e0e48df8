import { MINUTE_MS } from '../../rules/dates.js';
import { conflict, invalid, unauthorized } from '../base/refusals.js';
import { wasAnswered, writeUnder } from '../idempotency/answers.js';
import { checkQuota, useQuota } from '../quotas/quotas.js';
import { hashPassword, passwordMatches } from './hashing.js';
import { findSession } from './session-queries.js';
import { endSessions, lockSignedIn, startSession } from './sessions.js';
import { findFormerOwners, findUser, insertUser, lockUser, updateUser } from './user-queries.js';
import { findSelf, profileOf } from './users.js';

const JUST_SIGNED_IN_MS = 15 * MINUTE_MS;

/** Names the way into the account that has this email. `byGoogle` is for one that only Google opens. */
export async function emailTaken(db, email, byGoogle = 'Sign in with Google') {
  const owner = await findUser(db, 'email', email);
  const wayIn =
    owner?.googleSub && !owner.passwordHash
      ? byGoogle
      : 'Sign in with its password, or set a new one with a code';
  return conflict('email_taken', `This email already has an account. ${wayIn}`);
}

export const needsNoPassword = () =>
  invalid('password', 'This account signs in by SMS code, so it needs no password');

/** Guesses count against one password, so a new one lifts the lock however it was set. */
function wrongPasswordQuotas({ email, passwordHash }, address) {
  const shared = {
    windowMs: 15 * MINUTE_MS,
    message: 'Too many wrong passwords. Wait 15 minutes, or set a new one with a code',
  };
  return [
    { ...shared, of: ['password', email, passwordHash], max: 100 },
    { ...shared, of: ['password', email, passwordHash, address], max: 10 },
  ];
}

/**
 * Whether the password is right. The limits are checked again after the slow hash, for a right password too,
 * so that guesses sent all at once learn no more than guesses sent one by one.
 */
async function tryPassword({ db, write, clock }, { email, passwordHash }, password, address) {
  const quotas = wrongPasswordQuotas({ email, passwordHash }, address);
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

const wrongPassword = () => unauthorized('Wrong email or password');

/** The email's account, or one that had typed the email before another proved it. */
async function accountWithPassword(context, { email, password, address }) {
  const matches = (passwordHash) => tryPassword(context, { email, passwordHash }, password, address);
  const owner = await findUser(context.db, 'email', email);
  if (await matches(owner?.passwordHash)) return owner;
  for (const former of await findFormerOwners(context.db, 'formerEmail', email)) {
    if (await matches(former.passwordHash)) return former;
  }
  if (owner?.formerPasswordHash && (await matches(owner.formerPasswordHash))) {
    throw unauthorized('This password was replaced, using a code that was sent to this email');
  }
  throw wrongPassword();
}

export async function signInByPassword(context, credentials) {
  const { uid, passwordHash } = await accountWithPassword(context, credentials);
  return context.write(async (tx) => {
    const user = await lockUser(tx, 'uid', uid, 'share');
    if (user?.passwordHash !== passwordHash) throw wrongPassword();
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

/** Sets a locked user's password, and ends their sessions but the one named in `except`. Returns the row. */
export async function storePassword(tx, uid, passwordHash, { except } = {}) {
  await endSessions(tx, uid, { except });
  return updateUser(tx, uid, { passwordHash });
}

export async function changePassword(context, caller, { password, ...proof }, claim) {
  const user = await findSelf(context.db, caller);
  // A repeat's `current` is no longer the password.
  if (await wasAnswered(context.db, claim)) return;
  if (!user.email && !user.formerEmail) throw needsNoPassword();
  await proveOwner(context, caller, user, proof);
  const passwordHash = await hashPassword(password);
  const write = writeUnder(context, claim);
  await write(async (tx) => {
    await lockSignedIn(tx, caller);
    await storePassword(tx, caller.uid, passwordHash, { except: caller.sessionId });
  });
}

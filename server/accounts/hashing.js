import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { rateLimited } from '../base/refusals.js';

// Hashes run on Node's four worker threads. Two at a time leave room for files, DNS and compression.
const limit = pLimit(2);
const MOST_WAITING = 200;

async function queueHash(work) {
  if (limit.activeCount + limit.pendingCount >= MOST_WAITING)
    throw rateLimited('Many people are signing in. Please try again', 2000);
  return limit(work);
}

// Keyboards differ in how they compose an accented letter.
const composed = (password) => password.normalize();

export const hashPassword = (password) => queueHash(() => hash(composed(password)));

/** With no stored hash the answer is no, after the same work, so that timing does not show who has an account. */
export const passwordMatches = (passwordHash, password) =>
  passwordHash
    ? queueHash(() => verify(passwordHash, composed(password)))
    : hashPassword(password).then(() => false);

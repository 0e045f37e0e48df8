import { hash, verify } from '@node-rs/argon2';
import { rateLimited } from '../http/errors.js';

// Hashes run on Node's four worker threads. Two lanes leave room for files, names and compression.
const lanes = [Promise.resolve(), Promise.resolve()];
const MOST_WAITING = 200;
let waiting = 0;

async function inTurn(work) {
  if (waiting >= MOST_WAITING) throw rateLimited('Many people are signing in. Please try again', 2000);
  waiting += 1;
  const result = lanes.shift().then(work);
  lanes.push(result.catch(() => {}));
  return result.finally(() => (waiting -= 1));
}

// Keyboards differ in how they compose an accented letter.
const composed = (password) => password.normalize();

export const hashPassword = (password) => inTurn(() => hash(composed(password)));

/** With no stored hash the answer is no, after the same work, so that timing does not show who has an account. */
export const passwordMatches = (passwordHash, password) =>
  passwordHash
    ? inTurn(() => verify(passwordHash, composed(password)))
    : hashPassword(password).then(() => false);

// A code proves that its holder gets the messages of one number or email.
import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '../../rules/dates.js';
import { LIMITS } from '../../rules/limits.js';
import { searchForm } from '../../rules/text.js';
import { digestOf } from '../base/digest.js';
import { deleteCode, lockCode, saveCode, saveWrongTries } from './code-queries.js';

/**
 * @typedef {object} Proof
 * @property {string} to The number or email that the code was sent to.
 * @property {string} code As it was typed.
 * @property {string} [requestId] Tells a repeat of the request that spent the code from any other.
 */

const MOST_WRONG_TRIES = 5;

export const newCode = () => String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');

/** Replaces the last code that was sent there. */
export function storeCode(tx, to, code) {
  const expiresAt = new Date(tx.now + LIMITS.codeMinutes * MINUTE_MS).toISOString();
  return saveCode(tx, digestOf(to), { codeHash: digestOf(to, code), wrongTries: 0, expiresAt });
}

/**
 * Spends the code. Returns null, or a problem fit to show. A sign-in's answer holds a token and cannot
 * be stored, so a spent code goes on working for a repeat of the same request alone.
 */
async function spendCode(tx, { to, code: typed, requestId }) {
  const key = digestOf(to);
  const stored = await lockCode(tx, key);
  if (!stored || stored.expiresAt <= tx.at || stored.wrongTries >= MOST_WRONG_TRIES) {
    return 'This code no longer works. Ask for a new one';
  }
  const code = searchForm(typed).replace(/[\s-]/g, '');
  const spentHash = requestId && digestOf(requestId, to, code);
  if (stored.codeHash === digestOf(to, code)) {
    await (spentHash ? saveCode(tx, key, { ...stored, codeHash: spentHash }) : deleteCode(tx, key));
    return null;
  }
  if (stored.codeHash === spentHash) return null;
  const wrongTries = stored.wrongTries + 1;
  await saveWrongTries(tx, key, wrongTries);
  return wrongTries < MOST_WRONG_TRIES ? 'Wrong code. Please check it' : 'Wrong code. Ask for a new one';
}

/** Runs `work(tx)` if the Proof is right. If not, throws `refusal(problem)`, after the wrong try is committed. */
export async function writeWithCode({ write }, proof, refusal, work) {
  const { problem, result } = await write(async (tx) => {
    const problem = await spendCode(tx, proof);
    return problem ? { problem } : { result: await work(tx) };
  });
  if (problem) throw refusal(problem);
  return result;
}

import { randomInt } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '../../rules/dates.js';
import { LIMITS } from '../../rules/limits.js';
import { searchForm } from '../../rules/text.js';
import { digestOf } from '../base/digest.js';
import { unavailable } from '../base/refusals.js';
import { writeUnder } from '../idempotency/answers.js';
import { releaseKey } from '../idempotency/queries.js';
import { useQuota } from '../quotas/quotas.js';
import { deleteCode, lockCode, saveCode, saveWrongTries } from './sms-code-queries.js';

const LIFETIME_MINUTES = 5;
const MOST_WRONG_TRIES = 5;

function codeQuotas(phone, address) {
  const shared = { windowMs: HOUR_MS, message: 'Too many codes were asked for. Please try again later' };
  return [
    { ...shared, of: ['sms', phone], max: 5 },
    // Every message costs the operator money, whoever's number it goes to.
    { ...shared, of: ['sms', address], max: 300 },
  ];
}

/** Sends a new code, which replaces the number's last one. A repeat under the same Claim sends none. */
export async function sendCode(context, { phone, address }, claim) {
  const { sms, log } = context;
  const write = writeUnder(context, claim);
  let isFirst = false;
  const code = String(randomInt(10 ** LIMITS.smsCodeDigits)).padStart(LIMITS.smsCodeDigits, '0');
  await write(async (tx) => {
    for (const quota of codeQuotas(phone, address)) await useQuota(tx, quota);
    const expiresAt = new Date(tx.now + LIFETIME_MINUTES * MINUTE_MS).toISOString();
    await saveCode(tx, digestOf(phone), { codeHash: digestOf(phone, code), wrongTries: 0, expiresAt });
    isFirst = true;
  });
  if (!isFirst) return;
  const text = `${code} is your Milk Orders code. It works for ${LIFETIME_MINUTES} minutes. Do not share it.`;
  try {
    await sms.send({ to: phone, code, text });
  } catch (error) {
    log.warn({ reason: error.message }, 'The SMS relay did not take a code');
    if (claim) await context.write((tx) => releaseKey(tx, claim));
    throw unavailable('We could not send the code. Please try again');
  }
}

/**
 * Spends the number's code. Returns null, or a problem fit to show. A sign-in's answer holds a token and cannot
 * be stored, so a code spent under an idempotency key goes on working under that key alone.
 */
async function spendCode(tx, { phone, code: typed, key: requestKey }) {
  const key = digestOf(phone);
  const stored = await lockCode(tx, key);
  if (!stored || stored.expiresAt <= tx.at || stored.wrongTries >= MOST_WRONG_TRIES) {
    return 'This code no longer works. Ask for a new one';
  }
  const code = searchForm(typed).replace(/[\s-]/g, '');
  const spentHash = requestKey && digestOf(requestKey, phone, code);
  if (stored.codeHash === digestOf(phone, code)) {
    await (spentHash ? saveCode(tx, key, { ...stored, codeHash: spentHash }) : deleteCode(tx, key));
    return null;
  }
  if (stored.codeHash === spentHash) return null;
  const wrongTries = stored.wrongTries + 1;
  await saveWrongTries(tx, key, wrongTries);
  return wrongTries < MOST_WRONG_TRIES ? 'Wrong code. Please check it' : 'Wrong code. Ask for a new one';
}

/** Runs `work(tx)` if the code is right. If not, throws `refusal(problem)`, after the wrong try is committed. */
export async function writeWithCode({ write }, proof, refusal, work) {
  const { problem, result } = await write(async (tx) => {
    const problem = await spendCode(tx, proof);
    return problem ? { problem } : { result: await work(tx) };
  });
  if (problem) throw refusal(problem);
  return result;
}

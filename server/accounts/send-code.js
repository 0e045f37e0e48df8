// Sending a code. No step depends on who has an account, except where a number is outside the operator's countries.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { HOUR_MS } from '../../rules/dates.js';
import { LIMITS } from '../../rules/limits.js';
import { invalid, unavailable } from '../base/refusals.js';
import { builtOnce } from '../db/prepared.js';
import { writeUnder } from '../idempotency/answers.js';
import { releaseKey } from '../idempotency/queries.js';
import { refundQuota, useQuota } from '../quotas/quotas.js';
import { newCode, storeCode } from './codes.js';
import { findUser } from './user-queries.js';

// In North America a number does not tell which it is.
const MOBILE_TYPES = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

const HOURLY = { windowMs: HOUR_MS, message: 'Too many codes were asked for. Please try again later' };

const recipientQuota = (to) => ({ ...HOURLY, of: ['codes to', to], max: 5 });
const addressQuota = (address) => ({ ...HOURLY, of: ['codes from', address], max: 300 });
const overallQuota = ({ SMS_PER_HOUR }) => ({
  of: ['all SMS'],
  max: SMS_PER_HOUR,
  windowMs: HOUR_MS,
  message: 'This server has sent all the SMS it may for now. Try again later, or use your email',
});

const textOf = (code) =>
  `${code} is your Milk Orders code. It works for ${LIMITS.codeMinutes} minutes. Do not share it.`;

/** The quotas are used first, so that requests made at once cannot pass them, and given back if the send fails. */
async function deliver(context, { to, quotas, send, failure }, claim) {
  let usedAt;
  const write = writeUnder(context, claim);
  await write(async (tx) => {
    for (const quota of quotas) await useQuota(tx, quota);
    usedAt = tx.now;
  });
  const isRepeat = usedAt === undefined;
  if (isRepeat) return;

  const code = newCode();
  try {
    await send({ to, code, text: textOf(code) });
  } catch (error) {
    context.log.warn({ reason: error.message.replaceAll(to, '…') }, 'A code could not be sent');
    await context.write(async (tx) => {
      if (claim) await releaseKey(tx, claim);
      for (const quota of quotas) await refundQuota(tx, quota, usedAt);
    });
    throw unavailable(failure);
  }
  await context.write((tx) => storeCode(tx, to, code));
}

const sendsUnderWay = builtOnce(() => new Map());

/** A repeat under the same Claim sends no code. One that comes during the send shares its outcome. */
function deliverOnce(context, delivery, claim) {
  if (!claim) return deliver(context, delivery, null);
  const underWay = sendsUnderWay(context.db);
  const id = `${claim.key} ${claim.fingerprint}`;
  if (!underWay.has(id)) {
    const sending = deliver(context, delivery, claim).finally(() => underWay.delete(id));
    underWay.set(id, sending);
  }
  return underWay.get(id);
}

/** Each SMS costs the operator money, and one to a premium or satellite number may pay whoever asked for it. */
async function refuseCostlyNumber({ db, write, settings }, { phone, address }) {
  const number = parsePhoneNumberFromString(phone);
  const isServed = settings.SMS_REGIONS.includes(number.country);
  if (isServed && MOBILE_TYPES.includes(number.getType())) return;
  if (await findUser(db, 'signInPhone', phone)) return;
  await write((tx) => useQuota(tx, addressQuota(address)));
  const problem = isServed
    ? 'Codes go only to mobile numbers. Check the number, or use your email'
    : 'Codes are not sent to that country. Use your email';
  throw invalid('phone', problem);
}

export async function sendCodeBySms(context, { phone, address }, claim) {
  const { sms, settings } = context;
  const quotas = [recipientQuota(phone), addressQuota(address)];
  if (sms.isRelay) {
    await refuseCostlyNumber(context, { phone, address });
    quotas.push(overallQuota(settings));
  }
  const failure = 'We could not send the code. Please try again';
  return deliverOnce(context, { to: phone, quotas, send: sms.send, failure }, claim);
}

export function sendCodeByMail(context, { email, address }, claim) {
  const quotas = [recipientQuota(email), addressQuota(address)];
  const send = (message) => context.mail.send({ ...message, subject: 'Your Milk Orders code' });
  const failure = 'We could not send the code. Check the email and try again';
  return deliverOnce(context, { to: email, quotas, send, failure }, claim);
}

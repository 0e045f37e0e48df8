// Emails and phone numbers, read as people type and paste them.
import { couldBecomeEmail, readEmail } from './contact-email.js';
import { plainText, readPhone } from './contact-phone.js';
import { withoutInvisibleMarks } from './text.js';

export { readEmail } from './contact-email.js';
export { formatPhone, readOptionalPhone, readPhone, regionOfPhone } from './contact-phone.js';

const LONGEST_PASTE = 500;
const FEWEST_DIGITS_IN_A_NUMBER = 7;

const CONTACT_LINK = /^(?:mailto|tel|sms):\/*([^?;]*)/i;
const WHATSAPP_LINK = /(?:wa\.me\/|whatsapp(?:\.com\/|:\/\/)send\/?\?phone=)(?:\+|%2B)?(\d+)/i;
// Bare words round an email are not cut off: "sai dairy@x.in" may well be saidairy@x.in.
const SET_OFF_EMAIL = /^[^@]*<([^<>]*)>[^@]*$|^[^@]*:([^:]*)$/;
const PUNCTUATION_ROUND = /^["“‘(\s]+|["”’).,;!\s]+$/g;
const DIGIT_RUNS = /(?:\+[\s(]*)?\d(?:[\s.()[\]/\p{Pd}−]*\d)*/gu;
const LETTER_AGAINST_DIGIT = /\p{L}\d|\d\p{L}/u;

const NEITHER = 'Enter a full email or mobile number';

const refusal = (problem, incomplete = false) => ({ problem, incomplete });

function linkTarget(text) {
  const whatsApp = WHATSAPP_LINK.exec(text);
  if (whatsApp) return `+${whatsApp[1]}`;
  const target = CONTACT_LINK.exec(text)?.[1];
  return target?.replace(/%([2-7][\da-f])/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16))) ?? text;
}

function emailKey(text) {
  if (text.split('@').length > 2) return refusal('Enter one email only');
  const [, bracketed, labelled] = SET_OFF_EMAIL.exec(text) ?? [];
  const spelling = bracketed ?? labelled ?? text;
  const { value, problem } = readEmail(spelling.replace(PUNCTUATION_ROUND, ''));
  if (value) return { kind: 'email', value };
  return couldBecomeEmail(spelling) ? refusal('Type the rest of the email', true) : refusal(problem);
}

function phoneKey(text, region) {
  const { value, problem, incomplete } = readPhone(text, region);
  return value ? { kind: 'phone', value } : refusal(problem, incomplete);
}

function phoneAmongWords(text, region) {
  const runs = text.match(DIGIT_RUNS) ?? [];
  // A country code on its own counts too: dropping it would read the rest in the wrong country.
  const numbers = runs.filter(
    (run) => run.startsWith('+') || run.replace(/\D/g, '').length >= FEWEST_DIGITS_IN_A_NUMBER,
  );
  const couldBeEmail = !/\s/.test(text) && couldBecomeEmail(text);
  if (numbers.length === 0 || (couldBeEmail && LETTER_AGAINST_DIGIT.test(text))) {
    return refusal(NEITHER, couldBecomeEmail(text));
  }
  const keys = numbers.map((run) => phoneKey(run, region));
  return keys.every((key) => key.value === keys[0].value) ? keys[0] : refusal('Enter one number only');
}

/**
 * Reads the search box: `{ kind: 'email' | 'phone', value }`, or `{ problem, incomplete }`,
 * where `incomplete` says that more typing could finish it.
 */
export function readSearchKey(text, region) {
  if (text.length > LONGEST_PASTE) return refusal('This is too long for an email or a mobile number');
  const target = linkTarget(withoutInvisibleMarks(text.normalize('NFKC')).trim());
  if (target.includes('@')) return emailKey(target);
  const plain = plainText(target);
  if (plain === '') return refusal(NEITHER, true);
  const isBareNumber = /^[\d+\s.()[\]/\p{Pd}−]+$/u.test(plain);
  return isBareNumber ? phoneKey(plain, region) : phoneAmongWords(plain, region);
}

// Emails and phone numbers, read as people type and paste them.
import { couldBecomeEmail, readEmail } from './contact-email.js';
import { emailsIn, phonesIn, startsWithLabel, withDomainsMended, withLinksRead } from './contact-message.js';
import { plainText, readPhone } from './contact-phone.js';
import { LIMITS } from './limits.js';
import { withoutInvisibleMarks } from './text.js';

export { readEmail } from './contact-email.js';
export { formatPhone, readOptionalPhone, readPhone, regionOfPhone } from './contact-phone.js';

const BARE_NUMBER = /^[\d+\s.()[\]/\p{Pd}−]+$/u;
const LETTER_AGAINST_DIGIT = /\p{L}\d|\d\p{L}/u;

const NEITHER = 'Enter a full email or mobile number';

const refusal = (problem, incomplete = false) => ({ problem, incomplete });

const valuesOf = (readings) => [...new Set(readings.flatMap(({ value }) => value ?? []))];

const choiceAmong = (readings, problem) => ({ ...refusal(problem), choices: valuesOf(readings) });

const phoneKey = ({ value, problem, incomplete }) =>
  value ? { kind: 'phone', value } : refusal(problem, incomplete);

function onePhone(phones) {
  const isOne = phones.every(({ value }) => value === phones[0].value);
  return isOne ? phoneKey(phones[0]) : choiceAmong(phones, 'Enter one number only');
}

function oneEmail(emails, text) {
  if (valuesOf(emails).length > 1) return choiceAmong(emails, 'Enter one email only');
  const [{ value, loose }] = emails;
  if (loose.length === 0) return { kind: 'email', value };
  const joined = readEmail(loose.join('') + value);
  // An address that is typed with stray spaces has one case throughout, and nothing round it.
  const isOneCase = text === text.toLowerCase() || text === text.toUpperCase();
  if (isOneCase && joined.value && joined.value === readEmail(text).value)
    return { kind: 'email', ...joined };
  return choiceAmong([{ value }, joined], 'It is not clear where the email starts');
}

function phoneAndEmail(phones, emails) {
  const choice = choiceAmong(
    [...phones, ...emails],
    'This has a number and an email. Search for one of them',
  );
  const [phone, email] = choice.choices;
  return choice.choices.length === 2 ? { ...choice, pair: { phone, email } } : choice;
}

function unfinishedEmail(text) {
  return couldBecomeEmail(text)
    ? refusal('Type the rest of the email', true)
    : refusal(readEmail(text).problem);
}

function readMessage(text, region) {
  const emails = emailsIn(text);
  // Digits run into letters may be an email that is still being typed.
  const isBeingTyped = /^[!-~]+$/.test(text) && LETTER_AGAINST_DIGIT.test(text) && couldBecomeEmail(text);
  const phones = isBeingTyped ? [] : phonesIn(text, region);
  if (emails.length > 0 && valuesOf(phones).length > 0) return phoneAndEmail(phones, emails);
  if (emails.length > 0) return oneEmail(emails, text);
  if (phones.length > 0) return onePhone(phones);
  return text.includes('@') ? unfinishedEmail(text) : refusal(NEITHER, couldBecomeEmail(text));
}

function readBareNumber(text, region) {
  const whole = readPhone(text, region);
  const phones = whole.value || whole.incomplete ? [] : phonesIn(text, region);
  return valuesOf(phones).length > 1 ? onePhone(phones) : phoneKey(whole);
}

/**
 * Reads the search box: `{ kind: 'email' | 'phone', value }`, or `{ problem, incomplete, choices }`.
 * `incomplete` says that more typing could finish it, and `choices` are the keys that it may mean, if several.
 * With just one of each there is also a `pair`, `{ phone, email }`: it is no problem if both find one distributor.
 */
export function readSearchKey(typed, region) {
  if (typed.length > LIMITS.searchPaste) return refusal('This is too long for an email or a mobile number');
  const whole = withDomainsMended(withoutInvisibleMarks(typed.normalize('NFKC')).trim());
  const email = !/\s/.test(whole) && !startsWithLabel(whole) && readEmail(whole).value;
  if (email) return { kind: 'email', value: email };

  const text = withLinksRead(whole);
  if (text === '') return refusal(NEITHER, whole === '');
  return BARE_NUMBER.test(plainText(text)) ? readBareNumber(text, region) : readMessage(text, region);
}

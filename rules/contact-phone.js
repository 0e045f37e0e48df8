import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { withAsciiDigits, withoutInvisibleMarks } from './text.js';

const LONGEST_SPELLING = 100;
const MOST_DIGITS = 15;
// Fewer digits say too little to be called wrong.
const FEWEST_DIGITS_TO_JUDGE = 6;
// With fewer digits, a half-typed local number would pass for a whole foreign one.
const FEWEST_DIGITS_WITHOUT_PLUS = 11;

// Written with its country code and no plus, by custom.
const NORTH_AMERICAN = /^1\d{10}$/;
const SEPARATORS = /[\s.()[\]/\p{Pd}−]/gu;

/** Text with the look-alike signs, hidden marks and digits of a paste made plain. */
export const plainText = (text) => withAsciiDigits(withoutInvisibleMarks(text.normalize('NFKC'))).trim();

function validNumber(digits, region) {
  const number = parsePhoneNumberFromString(digits, { defaultCountry: region ?? undefined, extract: false });
  return number?.isValid() ? number.number : undefined;
}

// "00" is tried as "+" first: in some regions it only begins a longer dialling prefix.
const asWritten = (digits, region) =>
  validNumber(digits.replace(/^\+?00/, '+'), region) ?? validNumber(digits, region);

function withPlusRestored(digits, region) {
  const international = digits.replace(/^0/, '');
  const number = international.length >= FEWEST_DIGITS_WITHOUT_PLUS && validNumber(`+${international}`);
  if (!number) return undefined;
  if (regionOfPhone(number) === region || NORTH_AMERICAN.test(digits)) return number;
  // A leading 0, or one digit too many, is likelier a slip in a local number than another country's.
  return digits.startsWith('0') || asWritten(digits.slice(0, -1), region) ? undefined : number;
}

function couldBeFinished(digits, region) {
  if (digits.length < FEWEST_DIGITS_TO_JUDGE) return true;
  for (let longer = `${digits}5`; longer.length <= MOST_DIGITS + 2; longer += '5') {
    if (asWritten(longer, region)) return true;
  }
  return false;
}

/** The E.164 form of plain digits and separators, or undefined if they are no whole number. */
export function phoneOf(spelling, region) {
  const digits = spelling.replace(SEPARATORS, '');
  return asWritten(digits, region) ?? withPlusRestored(digits, region);
}

export const WRONG_DIGITS = {
  problem: 'Check the digits of this number. For another country, start with + and its code',
};

/**
 * Reads a typed number, as dialled from `region` ("IN"): `{ value }` in E.164, or `{ problem }` fit to show,
 * with `incomplete` when more digits could finish it.
 */
export function readPhone(text, region) {
  if (text.length > LONGEST_SPELLING) return { problem: 'This number is too long' };
  const digits = plainText(text).replace(SEPARATORS, '');
  if (digits === '') return { problem: 'Enter a mobile number', incomplete: true };
  if (!/^\+?\d*$/.test(digits)) return { problem: 'Use only digits in a mobile number' };

  const value = phoneOf(digits, region);
  if (value) return { value };
  if (couldBeFinished(digits, region)) return { problem: 'This number is too short', incomplete: true };
  return WRONG_DIGITS;
}

/** As `readPhone`, but nothing typed is a `value` of null. */
export const readOptionalPhone = (text, region) => (text?.trim() ? readPhone(text, region) : { value: null });

/** "IN" for "+919820012345"; undefined when there is no number, or it belongs to no one region. */
export const regionOfPhone = (e164) => parsePhoneNumberFromString(e164 ?? '')?.country;

/** "+91 98200 12345" */
export const formatPhone = (e164) => parsePhoneNumberFromString(e164 ?? '')?.formatInternational() ?? e164;

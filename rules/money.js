import { LIMITS } from './limits.js';
import { withAsciiDigits, withoutInvisibleMarks } from './text.js';

const CURRENCY_WORD = String.raw`(?:\p{Sc}|rs\.?|रु\.?|inr|usd|eur|gbp)`;
const DECORATION = new RegExp(String.raw`^${CURRENCY_WORD}\s*|\s*(?:${CURRENCY_WORD}|/-)$`, 'giu');
const AMOUNT = /^(?<whole>[\d.,' ]*?)(?:(?<mark>[.,])(?<fraction>\d{0,2}))?$/;
// Thousands as in 1,200,000, or lakhs as in 12,00,000.
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;
const LONGEST_SPELLING = 32;

const NOT_A_PRICE = { problem: 'Enter a price such as 56 or 56.50' };

function plainSpelling(text) {
  return withAsciiDigits(withoutInvisibleMarks(text.normalize('NFKC')))
    .replace(/٫/g, '.')
    .replace(/[٬’]/g, "'")
    .trim()
    .replace(DECORATION, '');
}

/**
 * Reads a typed price into minor units: `{ value }`, or `{ problem }` fit to show.
 * `decimalMark` is the device's, and decides only what the spelling alone cannot.
 */
export function readPrice(text, decimalMark = '.') {
  // Made plain, 5² would read as 52.
  if (/\p{No}/u.test(text)) return NOT_A_PRICE;
  const spelling = plainSpelling(text);
  const parts = spelling.length <= LONGEST_SPELLING && /\d/.test(spelling) && AMOUNT.exec(spelling);
  if (!parts) return NOT_A_PRICE;

  const { whole, mark, fraction = '' } = parts.groups;
  if (/\D/.test(whole)) {
    const groupMark = GROUPED.exec(whole)?.[1];
    if (!groupMark || groupMark === mark) return NOT_A_PRICE;
    if (!mark && groupMark === decimalMark && whole.split(groupMark).length === 2) {
      return { problem: `"${whole}" can be read two ways. Leave out "${groupMark}" or keep two decimals` };
    }
  }

  const value = Number(whole.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
  return value > LIMITS.price ? { problem: `A price can be ${LIMITS.price / 100} at most` } : { value };
}

/** A stored price as it is put back into a field. */
export const priceSpelling = (minorUnits, decimalMark = '.') =>
  (minorUnits / 100).toFixed(2).replace('.', decimalMark);

// Building a formatter costs far more than using one, and lists use one per row.
const formatters = new Map();

export function formatMoney(minorUnits, currency, locale) {
  const key = `${currency} ${locale}`;
  if (!formatters.has(key)) {
    const options = { style: 'currency', currency, minimumFractionDigits: 2, maximumFractionDigits: 2 };
    formatters.set(key, new Intl.NumberFormat(locale, options));
  }
  return formatters.get(key).format(minorUnits / 100);
}

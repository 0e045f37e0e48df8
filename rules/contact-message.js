// Finds the emails and phone numbers in a message, among its times, dates, prices and links.
import { readEmail } from './contact-email.js';
import { WRONG_DIGITS, phoneOf, plainText, readPhone } from './contact-phone.js';

const anyOf = (words) => `(?:${words.trim().split(/\s+/).join('|')})`;

const WHATSAPP_LINK = /(?:wa\.me\/|whatsapp(?:\.com\/|:\/\/)send\/?\?phone=)(?:\+|%2B)?(\d+)[^\s,]*/gi;
const CONTACT_LINK = /\b(?:mailto|tel|sms):\/*([^?;\s]*)(?:[?;]\S*)?/gi;
const WEB_LINK = /https?:\/\/\S*/gi;

const unescaped = (text) =>
  text.replace(/%([2-7][\da-f])/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

/** The text with each link to a number or an email replaced by that, and other links left out. */
export const withLinksRead = (text) =>
  text
    .replace(WHATSAPP_LINK, ' +$1 ')
    .replace(CONTACT_LINK, (_, target) => `\n${unescaped(target)}`)
    .replace(WEB_LINK, '\n')
    .trim();

const EMAIL_LIKE = /([\p{L}\p{N}][\p{L}\p{M}\p{N}.!#$%&'*+=?^_{}~-]{0,253}) ?@ ?([\p{L}\p{M}\p{N}.-]+)/gu;
// A keyboard puts a space after a dot.
const SPACED_ENDING = / ?\. ?(?=(?:com|co|in|net|org)(?: ?\.|$))/g;
// Marathi joins its postpositions to the word before.
const SUFFIX_ON_DOMAIN = /(@[a-z\d.-]+\.[a-z]{2,})(?=[\u0900-\u0dff])/gi;
// The next sentence, with no space after the dot. A keyboard's capital, as in .Com, starts none.
const SENTENCE_ON_DOMAIN =
  /(@[a-z\d.-]+\.[a-z]{2,}\.)(?!Com\b|Net\b|Org\b|Edu\b|Gov\b)(?=[A-Z][A-Za-z]{2,}(?![\w.-]*\.\w)|[\u0900-\u0dff])/g;
const LABEL_WITH_DASH = /^(?:e-?mail|mail|id)-+(?=.)/i;
const PART_OF_ADDRESS = /^[a-z\d][\w.+-]*$/i;
const LEAD_IN = new RegExp(
  `^${anyOf(`e-?mail g?mail id address is at to on or and me us use try write send contact via hai aahe ahe`)}[.-]*$`,
  'i',
);

/** The text with the slips round an email's domain put right. */
export const withDomainsMended = (text) =>
  text.replace(SPACED_ENDING, '.').replace(SENTENCE_ON_DOMAIN, '$1 ').replace(SUFFIX_ON_DOMAIN, '$1 ');

/** Whether it starts as "Email-orders@x.in" does. In lower case, that is taken for part of the address. */
export const startsWithLabel = (text) => /^[A-Z]/.test(text) && LABEL_WITH_DASH.test(text);

/** The words at the end of `before` that may be the start of `address`: "sai dairy@x.in" may be saidairy@x.in. */
function looseWords(before, address) {
  const words = before.endsWith(' ') ? before.split('\n').at(-1).trim().split(/ +/) : [];
  const loose = [];
  while (PART_OF_ADDRESS.test(words.at(-1) ?? '') && !LEAD_IN.test(words.at(-1))) loose.unshift(words.pop());
  const isItsName = loose.some((word) => word.length > 3 && address.includes(word.toLowerCase()));
  return isItsName ? [] : loose;
}

/** Each whole email in the text, as `{ value, loose }`, where `loose` are the words that may belong to it. */
export const emailsIn = (text) =>
  [...text.matchAll(EMAIL_LIKE)].flatMap(({ 1: name, 2: domain, index }) => {
    const { value } = readEmail(`${name}@${domain.replace(/[.-]+$/, '')}`);
    if (!value) return [];
    const label = LABEL_WITH_DASH.exec(name)?.[0];
    if (label) return [{ value: value.slice(label.length), loose: [label] }];
    return [{ value, loose: looseWords(text.slice(0, index), value) }];
  });

const FEWEST_DIGITS = 7;
const MOST_GROUPS = 8;
const DIGIT_RUNS = /(?:\+[\s(]*)?\d(?:[\s.()[\]/\p{Pd}−]*\d)*/gu;
const BETWEEN_GROUPS = /[\s/]*\s[\s/]*|\/(?=\d{5})/;

const UNITS = anyOf(String.raw`
  [ap]\.?m o.?clock hrs? hours? baje vajta बजे वाजता वा
  l ltrs? lit(?:re|er)s? ml kg crates? packets? rs लीटर लिटर किलो रु रुपये
  jan feb mar apr may jun jul aug sep oct nov dec`);
const REFERENCES = anyOf(
  String.raw`a\/c acc(?:oun)?t fssai lic(?:en[cs]e)? bill invoice ref utr otp खाता खाते बिल`,
);

const OTHER_FIGURES = [
  // The time stamp of a copied message.
  /\[[^[\]]{0,30}\d[:.]\d\d[^[\]]{0,30}\]/g,
  // The name of an attached file.
  /<[^<>]*\.[a-z]{3,4}>/gi,
  // A UPI id, or an email with its number inside.
  /[\w.+-]{1,254}@[a-z][\w.-]*/gi,
  /(?<!\d[./-]?)(?:\d\d?[./-]\d\d?[./-](?:\d\d){1,2}|\d{4}-\d\d-\d\d|\d\d?\/\d\d?)(?![./-]?\d)/g,
  /(?<!\d[.-]?)\d\d?[:.]\d\d(?::\d\d)?(?:-\d\d?[:.]\d\d)?(?![.-]?\d)/g,
  new RegExp(String.raw`(?<![\d+])\d{1,3} ?${UNITS}(?![\p{L}\p{M}])`, 'giu'),
  new RegExp(String.raw`(?<![\p{L}\p{M}])${REFERENCES}\.? ?(?:no|number|नंबर|क्र)?[.:# -]{0,4}\d+`, 'giu'),
];

const digitCount = (text) => text.replace(/\D/g, '').length;

// One digit beside a longer group is likelier an hour or a house number than a part of the phone's.
const isStray = (group, beside) => /^\d$/.test(group) && beside?.length > 2;

/** The stretches of `groups` that are whole numbers, as `{ from, to, value }`. */
function numbersAmong(groups, region) {
  const found = [];
  for (let from = 0; from < groups.length; from += 1) {
    // Without its country code, the rest would be read in the wrong country.
    if (from > 0 && groups[0].startsWith('+') && found.length === 0) break;
    if (groups[from] > '1' && isStray(groups[from], groups[from + 1])) continue;
    for (let to = from + 1; to <= groups.length; to += 1) {
      const spelling = groups.slice(from, to).join(' ');
      if (digitCount(spelling) < FEWEST_DIGITS || isStray(groups[to - 1], groups[to - 2])) continue;
      const value = phoneOf(spelling, region);
      // A number and the figure after it can pass for a foreign one that lacks its +.
      const isOverrun =
        found.at(-1)?.from === from &&
        value === `+${spelling.replace(/\D/g, '')}` &&
        !spelling.startsWith('+');
      if (value && !isOverrun) found.push({ from, to, value });
    }
  }
  return found;
}

/** A run of digits may hold a number beside a postcode, or two numbers. */
function readRun(run, region) {
  const groups = run.split(BETWEEN_GROUPS);
  if (groups.length > MOST_GROUPS) return [readPhone(run, region)];
  const found = numbersAmong(groups, region);
  if (found.length === 0) return [phoneOf(run, region) ? WRONG_DIGITS : readPhone(run, region)];

  // The end of one number and the start of the next can pass for a third.
  const straddles = ({ from, to }) =>
    found.some(
      (one) =>
        one.from < from && found.some((next) => next.from === one.to && next.to > to && next.from > from),
    );
  const rest = groups.filter((_, at) => !found.some(({ from, to }) => from <= at && at < to));
  const numbers = found.filter((each) => !straddles(each)).map(({ value }) => ({ value }));
  return digitCount(rest.join('')) < FEWEST_DIGITS ? numbers : [...numbers, WRONG_DIGITS];
}

/** What `readPhone` makes of each thing in the text that is, or is meant to be, a phone number. */
export function phonesIn(text, region) {
  const rest = OTHER_FIGURES.reduce((partial, figure) => partial.replace(figure, ','), plainText(text));
  return (rest.match(DIGIT_RUNS) ?? [])
    .filter((run) => run.startsWith('+') || digitCount(run) >= FEWEST_DIGITS)
    .flatMap((run) => readRun(run, region));
}

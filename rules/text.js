const DIGIT = /\p{Nd}/u;
const FOREIGN_DIGITS = /(?![0-9])\p{Nd}/gu;
const INVISIBLE_MARKS = /\p{Cf}/gu;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;

// Unicode keeps each script's digits as a run from 0 to 9, and some runs touch.
function valueOfDigit(digit) {
  const point = digit.codePointAt(0);
  let zero = point;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (point - zero) % 10;
}

export const withAsciiDigits = (text) => text.replace(FOREIGN_DIGITS, valueOfDigit);

export const withoutInvisibleMarks = (text) => text.replace(INVISIBLE_MARKS, '');

/** Counts code points, as JSON Schema's maxLength does. */
export const lengthOf = (text) => [...text].length;

/** Text without case, accents or extra spaces, as it is compared and sorted. */
export const searchForm = (text) =>
  withAsciiDigits(withoutInvisibleMarks(text.normalize('NFKD')))
    .replace(LATIN_ACCENTS, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

const APOSTROPHES = /['‘’ʼ`]/g;
const NUKTAS = /[\u093c\u09bc\u0a3c\u0abc\u0b3c\u0cbc]/g;
const CHANDRABINDU = /\u0901|\u0945\u0902/g;
const HALF_NASALS = /[ङञणनम]\u094d(?=[क-ह])/g;
const ANUSVARA = '\u0902';
// A dot between digits is a decimal point.
const PUNCTUATION = /[,॰\p{Pd}]|\.(?!\d)|(?<!\d)\./gu;
const SPACE_AFTER_INITIAL = /(?<=(?:^|[ .])(?:[a-z]|[^ .]{1,3}[.॰])) /g;

// People write one name with or without these: D'Souza and DSouza, ताज़ा and ताजा, गाँधी and गांधी.
const withoutOptionalMarks = (text) =>
  // An acute accent, typed for an apostrophe, would be decomposed into a space.
  searchForm(text.replaceAll('´', ''))
    .replace(APOSTROPHES, '')
    .replace(NUKTAS, '')
    .replace(CHANDRABINDU, ANUSVARA);

const withOneNasal = (text) => text.replace(HALF_NASALS, ANUSVARA);

/** The words that a search looks for in a `searchableName`. */
export function searchWords(search) {
  const words = withOneNasal(withoutOptionalMarks(search))
    .replace(PUNCTUATION, ' ')
    .split(' ')
    .filter(Boolean);
  // Punctuation alone must not find everything.
  return words.length > 0 ? words : [searchForm(search)];
}

/**
 * The text in which a name is looked for. Initials are run together, so "sk" and "s k" both find S. K. Traders.
 * The server stores it, so a change here needs a migration.
 */
export function searchableName(name) {
  const joined = withoutOptionalMarks(name).replace(SPACE_AFTER_INITIAL, '').replace(PUNCTUATION, '');
  // भण्डार is found by भंडार, and also by the भण that is typed on the way to it.
  return [...new Set([joined, withOneNasal(joined)])].join(' ');
}

/** The digits to look for in a phone number, if the search is nothing else. */
export const searchDigits = (search) =>
  /^(?:0{1,2}(?=\d))?(\+?\d+)$/.exec(searchForm(search).replace(/[ ().-]/g, ''))?.[1];

/** A test of a `searchableName`: whether it holds every word of the search, in any order. */
export function nameMatcher(search) {
  const words = searchWords(search);
  return (name) => words.every((word) => name.includes(word));
}

/** The things whose `name` holds every word of the search. */
export function matchingNames(things, search) {
  const matches = nameMatcher(search);
  return things.filter(({ name }) => matches(searchableName(name)));
}

export const countOf = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** "a", "a and b", "a, b and c" */
export const listOf = (words) =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('');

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

/** The form in which a name and a search for it are compared. */
export const searchForm = (text) =>
  withAsciiDigits(withoutInvisibleMarks(text.normalize('NFKD')))
    .replace(LATIN_ACCENTS, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** A test of names in `searchForm`: whether one holds every word of the search, in any order. */
export function nameMatcher(search) {
  const words = searchForm(search).split(' ');
  return (name) => words.every((word) => name.includes(word));
}

/** The things whose `name` holds every word of the search. */
export function matchingNames(things, search) {
  const matches = nameMatcher(search);
  return things.filter(({ name }) => matches(searchForm(name)));
}

export const countOf = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** "a", "a and b", "a, b and c" */
export const listOf = (words) =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('');

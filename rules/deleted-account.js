import { withAsciiDigits } from './text.js';

export const DELETED_NAME = 'Deleted account';

const REMOVED = '[removed]';
const DIGIT_RUNS = /(?:\+\(?)?\p{Nd}(?:[\s.()\p{Pd}]*\p{Nd}){6,}/gu;
// A number is recognised by its last digits, since people write its prefix in many ways.
const TELLING_DIGITS = 7;

// A vowel sign or a joiner belongs to the letter before it.
const ENDS_IN_WORD = /[\p{L}\p{N}][\p{M}\u200c\u200d]*$/u;
const STARTS_IN_WORD = /^[\u200c\u200d]*[\p{L}\p{M}\p{N}]/u;
const WRITTEN_WITHOUT_SPACES =
  /[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{sc=Thai}\p{sc=Laoo}\p{sc=Khmr}\p{sc=Mymr}]/u;

const literal = (text) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

function isInsideWord(text, at) {
  const [before, after] = [text.slice(0, at), text.slice(at)];
  if (!ENDS_IN_WORD.test(before) || !STARTS_IN_WORD.test(after)) return false;
  if (!WRITTEN_WITHOUT_SPACES.test(before.slice(-1) + after[0])) return true;
  // Only a dictionary knows where such words end.
  return new Intl.Segmenter('en', { granularity: 'word' }).segment(text).containing(at).index !== at;
}

/** A shop called "Om" is not in "from", nor राम in आराम. */
const ifWhole = (replacement) => (found, at, text) =>
  isInsideWord(text, at) || isInsideWord(text, at + found.length) ? found : replacement;

const namePattern = (name) =>
  new RegExp(name.normalize().split(/\s+/).map(literal).join('\\s*').replace(/['’]/g, "['’]?"), 'giu');

// om@x.in is not in tom@x.in, nor in sai.om@x.in.
const emailPattern = (email) => new RegExp(String.raw`(?<![a-z\d][._+]?)${literal(email)}(?![a-z\d])`, 'giu');

/** Returns `erase(text)`, which takes that account's name, email and phones out of what people typed. */
export function eraserFor({ businessName, email, phone, signInPhone }) {
  const endings = [phone, signInPhone].filter(Boolean).map((number) => number.slice(-TELLING_DIGITS));
  function withoutPhone(run) {
    const digits = withAsciiDigits(run).replace(/\D/g, '');
    return endings.some((ending) => digits.includes(ending)) ? REMOVED : run;
  }
  const steps = [
    email && [emailPattern(email), REMOVED],
    [DIGIT_RUNS, withoutPhone],
    businessName && [namePattern(businessName), ifWhole(DELETED_NAME)],
  ].filter(Boolean);
  return (text) => {
    const normal = text.normalize();
    const erased = steps.reduce((partial, step) => partial.replace(...step), normal);
    return erased === normal ? text : erased;
  };
}

import { withAsciiDigits } from './text.js';

export const DELETED_NAME = 'Deleted account';

const REMOVED = '[removed]';
const DIGIT_RUNS = /(?:\+\(?)?\p{Nd}(?:[\s.()\p{Pd}]*\p{Nd}){6,}/gu;
// A number is recognised by its last digits, since people write its prefix in many ways.
const TELLING_DIGITS = 7;

const literal = (text) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

// A shop called "Om" is not in "from". Scripts without capitals may also do without spaces.
const asWords = (name) =>
  new RegExp(String.raw`(?<!\p{Cased})${name.split(/\s+/).map(literal).join('\\s*')}(?!\p{Cased})`, 'giu');

/** Returns `erase(text)`, which takes that account's name, email and phones out of what people typed. */
export function eraserFor({ businessName, email, phone, signInPhone }) {
  const endings = [phone, signInPhone].filter(Boolean).map((number) => number.slice(-TELLING_DIGITS));
  function withoutPhone(run) {
    const digits = withAsciiDigits(run).replace(/\D/g, '');
    return endings.some((ending) => digits.includes(ending)) ? REMOVED : run;
  }
  const steps = [
    email && [new RegExp(literal(email), 'giu'), REMOVED],
    [DIGIT_RUNS, withoutPhone],
    businessName && [asWords(businessName), DELETED_NAME],
  ].filter(Boolean);
  return (text) => steps.reduce((partial, step) => partial.replace(...step), text);
}

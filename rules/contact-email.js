import { LIMITS } from './limits.js';
import { withoutInvisibleMarks } from './text.js';

const WORD = String.raw`[\p{L}\p{M}\p{N}!#$%&'*+/=?^_{|}~-]+`;
const LABEL = String.raw`[\p{L}\p{M}\p{N}-]+`;
const EMAIL = new RegExp(String.raw`^${WORD}(?:\.${WORD})*@(?:${LABEL}\.)+\p{L}${LABEL}$`, 'u');

const TOO_LONG = { problem: 'This email is too long' };

/** Reads a typed email: `{ value }` as it is stored and searched, or `{ problem }` fit to show. */
export function readEmail(text) {
  if (text.length > 4 * LIMITS.email) return TOO_LONG;
  const value = withoutInvisibleMarks(text.normalize('NFKC')).replace(/\s/g, '').toLowerCase().normalize();
  if (value === '') return { problem: 'Enter your email' };
  if (value.length > LIMITS.email) return TOO_LONG;
  return EMAIL.test(value) ? { value } : { problem: 'Enter an email such as name@example.com' };
}

/** Whether typing on could turn this into an email. */
export const couldBecomeEmail = (text) =>
  ['m', 'com', '.com', 'a.com', 'a@a.com'].some((ending) => readEmail(text + ending).value);

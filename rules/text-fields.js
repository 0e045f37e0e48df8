// Each text input's rules, declared once for the app's forms and the server's schemas.
import { LIMITS } from './limits.js';
import { lengthOf, withoutInvisibleMarks } from './text.js';

export const TEXT_FIELDS = {
  businessName: { max: LIMITS.businessName, whenEmpty: 'Enter your business name' },
  shopName: { max: LIMITS.businessName, whenEmpty: 'Enter the shop’s name' },
  area: { max: LIMITS.area },
  round: { max: LIMITS.round, whenEmpty: 'Enter a name for this round' },
  itemName: { max: LIMITS.itemName, whenEmpty: 'Enter a name for this item' },
  description: { max: LIMITS.longText },
  note: { max: LIMITS.longText },
  reason: { max: LIMITS.longText, whenEmpty: 'Give the shop a reason' },
};

/** Reads text for one of TEXT_FIELDS: `{ value }` trimmed, or `{ problem }` fit to show. */
export function readText(field, text) {
  const { max, whenEmpty } = TEXT_FIELDS[field];
  const value = withoutInvisibleMarks(text).trim() === '' ? '' : text.trim();
  if (value === '' && whenEmpty) return { problem: whenEmpty };
  if (value.includes('\0')) return { problem: 'This holds a character that cannot be saved' };
  return lengthOf(value) > max ? { problem: `Use ${max} characters at most` } : { value };
}

/** Passwords are kept as typed, spaces included. */
export function readNewPassword(text) {
  if (lengthOf(text) < LIMITS.passwordMin)
    return { problem: `Use at least ${LIMITS.passwordMin} characters` };
  if (lengthOf(text) > LIMITS.passwordMax) return { problem: `Use ${LIMITS.passwordMax} characters at most` };
  return { value: text };
}

import { decimalMark } from '@/services/deviceFormat';
import { priceSpelling, readPrice } from '@rules/money';
import { readText } from '@rules/text-fields';

/** What the form's fields hold for an item, or for a new one. */
export const draftOf = (item) => ({
  name: item?.name ?? '',
  unit: item?.unit ?? 'L',
  price: item ? priceSpelling(item.price, decimalMark) : '',
  description: item?.description ?? '',
  active: item?.active ?? true,
});

const READERS = {
  name: (text) => readText('itemName', text),
  price: (text) => readPrice(text, decimalMark),
  description: (text) => readText('description', text),
};

/** Reads typed fields into `{ values, problems }`, each by the field's name. */
export function readDraft(fields) {
  const values = {};
  const problems = {};
  for (const [name, typed] of Object.entries(fields)) {
    const { value, problem } = READERS[name]?.(typed) ?? { value: typed };
    if (problem) problems[name] = problem;
    else values[name] = value;
  }
  return { values, problems };
}

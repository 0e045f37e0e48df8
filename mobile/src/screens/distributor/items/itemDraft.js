import { decimalMark } from '@/services/deviceFormat';
import { readPerCrate } from '@rules/crates';
import { priceSpelling, readPrice } from '@rules/money';
import { readText } from '@rules/text-fields';

/** What the form's fields hold for an item, or for a new one. */
export const draftOf = (item) => ({
  name: item?.name ?? '',
  unit: item?.unit ?? 'L',
  price: item ? priceSpelling(item.price, decimalMark) : '',
  perCrate: String(item?.perCrate ?? ''),
  description: item?.description ?? '',
  active: item?.active ?? true,
});

export const READERS = {
  name: (text) => readText('itemName', text),
  price: (text) => readPrice(text, decimalMark),
  perCrate: readPerCrate,
  description: (text) => readText('description', text),
};

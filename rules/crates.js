import { LIMITS } from './limits.js';
import { amountLabel, readQuantity } from './order-lines.js';
import { countOf } from './text.js';

/** An item that is sold by the crate needs no dividing into them. */
export const goesInCrates = (unit) => unit !== 'crate';

/** Reads how many go in a crate: `{ value }`, which is null when nothing is typed, or `{ problem }`. */
export function readPerCrate(text) {
  if (text.trim() === '') return { value: null };
  const { value } = readQuantity(text, LIMITS.perCrate);
  return value > 0 ? { value } : { problem: `Enter a whole number from 1 to ${LIMITS.perCrate}` };
}

/** "129 crates + 5 packs". Null below one crate, and when the Item does not say how many of that unit go in one. */
export function cratesLabel({ quantity, unit }, item) {
  const perCrate = item?.unit === unit && goesInCrates(unit) && item.perCrate;
  if (!perCrate || quantity < perCrate) return null;
  const crates = countOf(Math.floor(quantity / perCrate), 'crate');
  const loose = quantity % perCrate;
  return loose > 0 ? `${crates} + ${amountLabel(loose, unit)}` : crates;
}

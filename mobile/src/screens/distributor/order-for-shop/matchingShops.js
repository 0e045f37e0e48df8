import { nameMatcher, searchDigits, searchableName } from '@rules/text';

/** The shops whose name and area hold every word of the search, or whose number holds its digits. */
export function matchingShops(shops, search) {
  if (!search.trim()) return shops;
  const hasWords = nameMatcher(search);
  const digits = searchDigits(search);
  return shops.filter(
    ({ name, area, phone }) =>
      hasWords(searchableName(`${name} ${area ?? ''}`)) || (digits && phone?.includes(digits)),
  );
}

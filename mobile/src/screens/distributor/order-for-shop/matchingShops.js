import { nameMatcher, searchForm } from '@rules/text';

/** The shops whose name and area hold every word of the search, or whose number holds its digits. */
export function matchingShops(shops, search) {
  if (!search.trim()) return shops;
  const hasWords = nameMatcher(search);
  const digits = /^\+?0{0,2}(\d+)$/.exec(searchForm(search).replace(/[ ().-]/g, ''))?.[1];
  return shops.filter(
    ({ name, area, phone }) =>
      hasWords(searchForm(`${name} ${area ?? ''}`)) || (digits && phone?.includes(digits)),
  );
}

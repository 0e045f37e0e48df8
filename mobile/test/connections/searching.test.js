import { matchingShops } from '@/screens/distributor/order-for-shop/matchingShops';
import { matchingNames } from '@rules/text';
import { NAME_SEARCHES, namesAndSearches } from '../../../server/test/support/name-spellings';

const things = Object.keys(NAME_SEARCHES).map((name) => ({ name }));

test.each(namesAndSearches)('the shop or item %s is found on the phone by %s', (name, search) => {
  expect(matchingNames(things, search)).toEqual([{ name }]);
  expect(matchingShops(things, search)).toEqual([{ name }]);
});

import { trade } from '../orders/support.js';
import { ok } from '../support/client.js';
import { listShop, signUp } from '../support/people.js';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** A dairy, its listed shop, and the account that the same shop has since made and asked from. */
export async function shopTakingUpTheApp(url) {
  const world = await trade(url);
  const { dairy, postFor } = world;
  const account = await signUp(url, 'retailer', { businessName: 'Joshi Tea' });
  const listed = await listShop(dairy, { phone: account.phone });
  const request = await ok(account.post('/connections', { distributorUid: dairy.uid }));
  return {
    ...world,
    account,
    listed,
    request,
    placeForListed: (changes, headers) => ok(postFor(listed.retailerUid, changes, headers)),
    accept: () => ok(dairy.patch(`/connections/${request.id}`, { status: 'accepted' })),
    join: () => dairy.patch(`/connections/${request.id}`, { status: 'accepted', joins: listed.id }),
  };
}

export const rowsAt = async (person, path) => (await ok(person.get(path))).data;

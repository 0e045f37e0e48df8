import { ok } from '../../../../server/test/support/client';
import { listShop, signUp } from '../../../../server/test/support/people';
import { count, lacks } from '../world';

const countListed = (dairy, retailerName) => count(dairy, '/connections', { listed: true, retailerName });

async function newRequest({ url, dairy }) {
  const shop = await signUp(url, 'retailer');
  return ok(shop.post('/connections', { distributorUid: dairy.uid }));
}

export const cases = {
  addShop: ({ dairy }) => ({
    by: dairy,
    arg: { businessName: 'Om Dairy' },
    effects: () => countListed(dairy, 'Om Dairy'),
  }),
  importShops: ({ dairy }) => ({
    by: dairy,
    arg: [{ businessName: 'Om Dairy' }],
    answer: { skipped: [] },
    effects: () => countListed(dairy, 'Om Dairy'),
  }),
  changeShop: async ({ dairy }) => ({
    by: dairy,
    arg: { id: (await listShop(dairy)).id, businessName: 'Om Dairy' },
    effects: () => countListed(dairy, 'Om Dairy'),
  }),
  joinShop: async (world) => ({
    by: world.dairy,
    arg: { id: (await newRequest(world)).id, joins: (await listShop(world.dairy)).id },
    effects: () => lacks(world.dairy, '/connections', { listed: true }),
  }),
  acceptRequests: async (world) => ({
    by: world.dairy,
    arg: [(await newRequest(world)).id],
    answer: { skipped: [] },
    effects: () => lacks(world.dairy, '/connections', { status: 'pending' }),
  }),
};

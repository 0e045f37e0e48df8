import { orderEditEntry } from '@/store/queue/entries';
import { count } from '../world';
import { weekdayIn } from '../../support/trade';

const forShop = (shop) => ({
  distributorUid: undefined,
  retailerUid: shop.uid,
  retailerName: shop.businessName,
});

export const cases = {
  newOrderEntry: ({ shop, draft }) => ({
    by: shop,
    draft: draft({ toned: 10 }),
    effects: () => count(shop, '/orders'),
  }),
  'newOrderEntry, undone': ({ shop, draft }) => ({
    by: shop,
    draft: draft({ toned: 10 }),
    takesBack: true,
    effects: () => count(shop, '/orders', { status: 'cancelled' }),
  }),
  'newOrderEntry, for a shop': ({ dairy, shop, draft }) => ({
    by: dairy,
    draft: draft({ toned: 10 }, forShop(shop)),
    effects: () => count(shop, '/orders'),
  }),
  'newOrderEntry, for a shop, undone': ({ dairy, shop, draft }) => ({
    by: dairy,
    draft: draft({ toned: 10 }, forShop(shop)),
    takesBack: true,
    effects: () => count(shop, '/orders', { status: 'rejected' }),
  }),
  'newOrderEntry, with Repeat': ({ shop, draft }) => ({
    by: shop,
    draft: draft({ toned: 10 }, { repeat: { weekdays: [weekdayIn(5)] } }),
    effects: () => count(shop, '/standing-orders'),
  }),
  'newOrderEntry, with Repeat, undone': ({ shop, draft }) => ({
    by: shop,
    draft: draft({ toned: 10 }, { repeat: { weekdays: [weekdayIn(5)] } }),
    takesBack: true,
    effects: () => count(shop, '/orders', { status: 'cancelled' }),
  }),
  async orderEditEntry({ shop, place }) {
    const order = await place();
    return {
      by: shop,
      draft: orderEditEntry({ ...order, note: 'Back door' }),
      effects: () => count(shop, '/orders', { note: 'Back door', version: 2 }),
    };
  },
  async moveOrder({ shop, place }) {
    const { id, version } = await place();
    return {
      by: shop,
      arg: { id, version, status: 'cancelled' },
      effects: () => count(shop, '/orders', { status: 'cancelled' }),
    };
  },
  async adjustOrders({ dairy, place }) {
    const order = await place();
    const lines = order.lines.map((line) => ({ ...line, quantity: 7 }));
    return {
      by: dairy,
      arg: { reason: 'short', orders: [{ ...order, lines }] },
      answer: { adjusted: [order.id], skipped: [] },
      effects: () => count(dairy, '/orders', { total: 39200, version: 2 }),
    };
  },
  moveOrders: async ({ dairy, place }) => ({
    by: dairy,
    arg: { status: 'confirmed', orders: [await place()] },
    answer: { skipped: [] },
    effects: () => count(dairy, '/orders', { status: 'confirmed' }),
  }),
};

import { count, lacks } from '../world';

export const cases = {
  changeStandingOrder: async ({ shop, stand }) => ({
    by: shop,
    arg: { id: (await stand()).id, paused: true },
    effects: () => count(shop, '/standing-orders', { paused: true }),
  }),
  deleteStandingOrder: async ({ shop, stand }) => ({
    by: shop,
    arg: (await stand()).id,
    effects: () => lacks(shop, '/standing-orders'),
  }),
};

import { count, lacks } from '../world';
import { weekdayIn } from '../../support/trade';

const DAILY = { repeat: { weekdays: [0, 1, 2, 3, 4, 5, 6] } };

export const cases = {
  addStandingOrder: ({ shop, dairy, toned }) => ({
    by: shop,
    arg: {
      distributorUid: dairy.uid,
      slot: 'morning',
      weekdays: [weekdayIn(5)],
      lines: [{ itemId: toned.id, quantity: 10 }],
    },
    effects: () => count(shop, '/standing-orders'),
  }),
  changeStandingOrder: async ({ shop, stand }) => ({
    by: shop,
    arg: { id: (await stand()).id, paused: true },
    effects: () => count(shop, '/standing-orders', { paused: true }),
  }),
  deleteStandingOrder: async ({ shop, stand }) => ({
    by: shop,
    arg: { id: (await stand()).id },
    effects: () => lacks(shop, '/standing-orders'),
  }),
  async 'changeStandingOrder, to pause and cancel'({ shop, place }) {
    const { standingOrderId: id } = await place(DAILY);
    return {
      by: shop,
      arg: { id, paused: true, madeOrders: 'follow' },
      effects: () => count(shop, '/orders', { status: 'cancelled' }),
    };
  },
  async 'changeStandingOrder, to join another'({ shop, stand }) {
    const [{ id }, other] = [await stand(), await stand({ weekdays: [weekdayIn(4)] })];
    return {
      by: shop,
      arg: { id, joins: other.id },
      effects: () => count(shop, '/standing-orders', { weekdays: [weekdayIn(4), weekdayIn(5)].sort() }),
    };
  },
  async 'deleteStandingOrder, and cancel its order'({ shop, place }) {
    const { standingOrderId: id } = await place(DAILY);
    return {
      by: shop,
      arg: { id, madeOrders: 'follow' },
      effects: () => count(shop, '/orders', { status: 'cancelled' }),
    };
  },
};

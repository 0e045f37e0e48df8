import { ok } from '../../server/test/support/client.js';
import { TOMORROW } from '../../server/test/support/clock.js';
import { connect, signUp, tradingPair } from '../../server/test/support/people.js';

/** `tradingPair`, with ways to add shops and to place, edit, move and read orders through the API. */
export async function openDairy(url) {
  const pair = await tradingPair(url);
  const { dairy, toned } = pair;
  const litres = (quantity) => [{ itemId: toned.id, quantity }];

  async function addShop(businessName, profile) {
    const shop = await signUp(url, 'retailer', { businessName, ...profile });
    return { ...shop, connection: await connect(shop, dairy) };
  }

  function place(shop, { quantity = 10, ...order } = {}) {
    const usual = { distributorUid: dairy.uid, deliveryDate: TOMORROW, slot: 'morning' };
    return ok(shop.post('/orders', { ...usual, lines: litres(quantity), ...order }));
  }

  /** A new shop with an order: `{ shop, order }`. */
  async function addOrder(businessName, { area, ...order } = {}) {
    const shop = await addShop(businessName, { area });
    return { shop, order: await place(shop, order) };
  }

  return {
    ...pair,
    addShop,
    place,
    addOrder,
    addOrders: (count) =>
      Promise.all(Array.from({ length: count }, (_, index) => addOrder(`Shop ${index + 10}`))),
    edit: (shop, { id, version }, quantity) =>
      ok(shop.put(`/orders/${id}`, { lines: litres(quantity), version })),
    async move({ id }, ...statuses) {
      for (const status of statuses) await ok(dairy.patch(`/orders/${id}/status`, { status }));
    },
    read: ({ id }) => ok(dairy.get(`/orders/${id}`)),
  };
}

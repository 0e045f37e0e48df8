import { randomUUID } from 'node:crypto';
import { ok } from '../support/client.js';
import { TOMORROW } from '../support/clock.js';
import { connect, signUp, tradingPair } from '../support/people.js';

export const line = (item, quantity, unit) => ({ itemId: item.id, quantity, unit });

export const freshKey = () => ({ 'idempotency-key': randomUUID() });

export const together = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

/** A trading pair with short ways to order 10 Toned milk for tomorrow morning, and to move an order. */
export async function trade(url, profiles) {
  const pair = await tradingPair(url, profiles);
  const { dairy, shop, toned } = pair;
  const wish = (changes) => ({
    distributorUid: dairy.uid,
    deliveryDate: TOMORROW,
    slot: 'morning',
    lines: [line(toned, 10)],
    ...changes,
  });
  return {
    ...pair,
    wish,
    post: (changes, headers) => shop.post('/orders', wish(changes), headers),
    place: (changes, by = shop) => ok(by.post('/orders', wish(changes))),
    move: (order, status, { by = dairy, ...rest } = {}) =>
      by.patch(`/orders/${order.id}/status`, { status, ...rest }),
    orders: async () => (await ok(dairy.get('/orders?limit=500'))).data,
    async anotherShop(profile) {
      const other = await signUp(url, 'retailer', profile);
      await connect(other, dairy);
      return other;
    },
  };
}

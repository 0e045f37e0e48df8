import pLimit from 'p-limit';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { dateAfter } from '../../../rules/dates.js';
import { ok } from '../support/client.js';
import { TOMORROW } from '../support/clock.js';
import { connect, signUp, tradingPair } from '../support/people.js';

export const line = (item, quantity, unit) => ({ itemId: item.id, quantity, unit });

export const freshKey = () => ({ 'idempotency-key': randomUUID() });

export const together = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

/** For setting up, a few at a time. Writes that wait long for one lock are refused on a slow machine. */
export const several = (count, call) => pLimit(4).map(Array(count).keys(), call);

/** A date and slot of its own for each number, from tomorrow morning on. */
export const nthSlot = (n) => ({
  deliveryDate: dateAfter(TOMORROW, n >> 1),
  slot: n % 2 ? 'evening' : 'morning',
});

/** A trading pair with short ways to order 10 Toned milk for tomorrow morning, and to change an order. */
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
  const adjust = ({ id, version }, lines, fields, headers) =>
    dairy.post('/orders/adjust', { reason: 'short', orders: [{ id, version, lines }], ...fields }, headers);
  return {
    ...pair,
    wish,
    post: (changes, headers) => shop.post('/orders', wish(changes), headers),
    place: (changes, by = shop) => ok(by.post('/orders', wish(changes))),
    postFor: (retailerUid, changes, headers) =>
      dairy.post('/orders', wish({ distributorUid: undefined, retailerUid, ...changes }), headers),
    edit: ({ id, version }, lines, fields) => shop.put(`/orders/${id}`, { lines, version, ...fields }),
    adjust,
    /** The order after an adjustment that must succeed. */
    async adjusted(order, lines, fields) {
      assert.deepEqual(await ok(adjust(order, lines, fields)), { adjusted: [order.id], skipped: [] });
      return ok(dairy.get(`/orders/${order.id}`));
    },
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

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { dateAfter } from '../../../../rules/dates.js';
import { clientFor, ok } from '../../support/client.js';
import { connect, signUp, tradingPair } from '../../support/people.js';

const SHOPS = 8;
const RETRY_MS = 20;

/** A dairy with several connected shops, and an order that any of them can place. */
export async function openMarket(url) {
  const { dairy, shop, toned } = await tradingPair(url);
  const others = await Promise.all(Array.from({ length: SHOPS - 1 }, () => signUp(url, 'retailer')));
  for (const other of others) await connect(other, dairy);
  const { today } = await ok(dairy.get(`/distributors/${dairy.uid}/calendar`));
  const order = {
    distributorUid: dairy.uid,
    deliveryDate: dateAfter(today, 2),
    slot: 'morning',
    lines: [{ itemId: toned.id, quantity: 10 }],
  };
  return { dairy, shops: [shop, ...others], order };
}

/**
 * Every shop places an order, cancels it and places the next, without end. Like the app's queue, it sends
 * a write again under the same key after no answer or a 503. Any other failure fails the test.
 * `serverUrl()` may return a promise while the server is away.
 */
export function startLoad({ shops, order }, serverUrl) {
  const progress = new EventEmitter();
  const load = { acknowledged: [], unanswered: 0, unavailable: 0 };
  let state = 'running';

  async function untilAnswered(shop, send) {
    while (state !== 'abandoned') {
      const answer = await send(clientFor(await serverUrl(), shop.token)).catch(() => null);
      if (answer && answer.status !== 503) return answer;
      load[answer ? 'unavailable' : 'unanswered'] += 1;
      progress.emit('step');
      await pause(RETRY_MS);
    }
    throw new Error('The load was abandoned');
  }

  async function trade(shop) {
    while (state === 'running') {
      const key = randomUUID();
      const place = (client) => client.post('/orders', { ...order, note: key }, { 'idempotency-key': key });
      const { id } = await ok(untilAnswered(shop, place));
      load.acknowledged.push(`${id} ${key}`);
      progress.emit('step');

      const cancel = (client) => client.patch(`/orders/${id}/status`, { status: 'cancelled' });
      const { status, body } = await untilAnswered(shop, cancel);
      // A cancellation that went through unanswered is refused the second time.
      assert.ok(status === 200 || body.error.code === 'bad_transition', JSON.stringify(body));
    }
  }

  const trading = Promise.all(shops.map(trade));
  trading.catch(() => (state = 'abandoned'));

  async function until(condition) {
    while (!condition()) await Promise.race([once(progress, 'step'), trading]);
  }

  return Object.assign(load, {
    until,
    moreOrders(count) {
      const goal = load.acknowledged.length + count;
      return until(() => load.acknowledged.length >= goal);
    },
    /** Lets each shop settle the order that it is on. */
    finish() {
      state = 'finishing';
      return trading;
    },
    abandon: () => void (state = 'abandoned'),
  });
}

/** The dairy's orders, in the form of a load's `acknowledged`. */
export async function storedOrders(url, dairy) {
  const orders = [];
  let cursor = '';
  do {
    const { data, next } = await ok(clientFor(url, dairy.token).get(`/orders?limit=500${cursor}`));
    orders.push(...data.map(({ id, note }) => `${id} ${note}`));
    cursor = next && `&cursor=${next}`;
  } while (cursor);
  return orders.sort();
}

export async function assertNoneLostOrDoubled(url, { dairy }, load) {
  await load.finish();
  assert.deepEqual(await storedOrders(url, dairy), load.acknowledged.toSorted());
}

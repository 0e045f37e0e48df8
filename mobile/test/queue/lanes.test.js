import { waitFor } from '@testing-library/react-native';
import { connectionQueries } from '@/store/api/connections';
import { orderQueries } from '@/store/api/orders';
import { discard, submit } from '@/store/queue/actions';
import { newOrderEntry } from '@/store/queue/entries';
import { sendQueue } from '@/store/queue/sender';
import { runInForeground } from '@/store/runInForeground';
import { selectIsOffline } from '@/store/server/reachability';
import { ok } from '../../../server/test/support/client';
import { connect, signUp } from '../../../server/test/support/people';
import { closeApps, launchStore } from '../support/device';
import { withQueue } from '../support/queue';
import { middayZone } from '../support/realServer';

const phone = withQueue();
const { network, queue, place, loseSignal, regainSignal, quantitiesOnServer } = phone;

describe('with writes failing at a proxy while reads pass', () => {
  const { fetch: realFetch, setTimeout: realSetTimeout } = globalThis;
  let stop;
  let requests;
  let unanswered;

  /** Moves the app's clock on in small steps, and lets every request be answered between them. */
  async function pass(ms) {
    for (let passed = 0; passed < ms; passed += 100) {
      await jest.advanceTimersByTimeAsync(100);
      do await new Promise((resolve) => realSetTimeout(resolve));
      while (unanswered > 0);
    }
  }

  async function openApp(fault) {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
    [requests, unanswered] = [[], 0];
    globalThis.fetch = (url, options) => {
      requests.push(options.method);
      unanswered += 1;
      return realFetch(url, options).finally(() => (unanswered -= 1));
    };
    stop = runInForeground(phone.app);
    phone.app.dispatch(orderQueries.upcomingOrders.initiate());
    phone.app.dispatch(connectionQueries.connections.initiate());
    await pass(500);
    network.proxy.faultFor = ({ method }) => (method === 'POST' ? fault : 'none');
    requests.length = 0;
  }

  afterEach(() => {
    stop();
    globalThis.fetch = realFetch;
    jest.useRealTimers();
  });

  test.each(['badGateway', 'requestLost'])(
    'an order backs off, and goes once they pass (%s)',
    async (fault) => {
      await openApp(fault);
      place({ toned: 10 });
      await pass(10_000);
      expect(requests.filter((method) => method === 'POST').length).toBeGreaterThanOrEqual(4);
      expect(requests.length).toBeLessThanOrEqual(12);
      expect(selectIsOffline(phone.app.getState())).toBe(false);

      network.proxy.faultFor = () => 'none';
      await pass(22_000);
      expect(queue()).toEqual([]);
      expect(await quantitiesOnServer()).toEqual([[10]]);
    },
  );

  test('orders to 50 parties make at most 40 requests in 10 seconds, and each gets its turn', async () => {
    loseSignal();
    for (let party = 0; party < 50; party += 1)
      await place({ toned: 1 }, { distributorUid: `party${party}` });
    await phone.app.dispatch(sendQueue());
    network.proxy.faultFor = ({ method }) => (method === 'POST' ? 'badGateway' : 'none');
    await openApp('badGateway');
    phone.app.dispatch(sendQueue());
    for (let period = 0; period < 5; period += 1) {
      await pass(10_000);
      expect(requests.splice(0).length).toBeLessThanOrEqual(40);
    }
    expect(queue().filter((entry) => entry.unanswered === 0)).toEqual([]);
  });
});

test.each(['badGateway', 'replyNeverComes'])(
  "one distributor's failing order (%s) holds up its own later ones, and nobody else's",
  async (fault) => {
    const other = await signUp(network.server.url, 'distributor', { timeZone: middayZone() });
    const item = await ok(other.post('/items', { name: 'Milk', unit: 'L', price: 5000 }));
    await connect(phone.trade.shop, other);
    const lines = [{ itemId: item.id, name: 'Milk', unit: 'L', unitPrice: 5000, quantity: 3 }];
    loseSignal();
    await place({ toned: 10 });
    await place({ toned: 4 }, { slot: 'evening' });
    await place({}, { distributorUid: other.uid, lines });

    const [{ key }] = queue();
    network.proxy.faultFor = ({ headers }) => (headers['idempotency-key'] === key ? fault : 'none');
    phone.app.dispatch(sendQueue());
    await waitFor(() => expect(queue()).toHaveLength(2));
    expect((await ok(other.get('/orders'))).data).toHaveLength(1);
    expect(queue()).toMatchObject([{ key }, { unanswered: 0 }]);
  },
);

test("a distributor's order for a shop goes through the same queue, once, and can be taken back", async () => {
  const { shop, dairy, draft } = phone.trade;
  await closeApps();
  phone.app = await launchStore(dairy);
  const { distributorUid, distributorName, ...order } = draft({ toned: 10 }).order;
  const entry = newOrderEntry({ ...order, retailerUid: shop.uid, retailerName: shop.businessName });

  network.proxy.faultFor = ({ method }) => (method === 'POST' ? 'replyLost' : 'none');
  const { entryId } = await phone.app.dispatch(submit(entry));
  await regainSignal();
  expect(await phone.trade.ordersOnServer()).toMatchObject([{ retailerUid: shop.uid, status: 'pending' }]);
  expect((await phone.app.dispatch(discard(entryId))).state).toBe('discarded');
  const [{ id, status, endCause }] = await phone.trade.ordersOnServer();
  expect([status, endCause]).toEqual(['rejected', 'mistake']);

  const again = await phone.app.dispatch(submit(entry));
  const changed = await phone.app.dispatch(submit(entry, { replaces: again.entryId }));
  expect(again.result.id).not.toBe(id);
  expect(changed).toMatchObject({
    state: 'refused',
    error: { code: 'order_exists', orderId: again.result.id },
  });
});

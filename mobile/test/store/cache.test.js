import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { request } from '@/services/http';
import { connectionQueries } from '@/store/api/connections';
import { itemQueries } from '@/store/api/items';
import { orderQueries, selectKnownOrder } from '@/store/api/orders';
import { provisionallyMoved } from '@/store/api/orderVersions';
import { connectionChanged, ordersChanged } from '@/store/cache/changes';
import { refetchKeptAnswers } from '@/store/cache/slice';
import { closeApps, launchStore } from '../support/device';

// These tests are about what is kept, so they choose each reply. live.test.js has the real server.
jest.mock('@/services/http', () => ({ request: jest.fn() }));

const { dayOrders } = orderQueries;
const DAY = '2027-01-07';
const DAIRY = { uid: 'dairy', token: 'token' };
const order = (id, version, deliveryDate = DAY) => ({ id, version, deliveryDate });
const numbered = (length, make) => Array.from({ length }, (_, number) => make(number));

let app;
beforeEach(async () => void (app = await launchStore(DAIRY)));
afterEach(closeApps);

/** Subscribes to a query as a screen does, and has the server reply so. Resolves to the way to leave it. */
async function view(query, arg, reply) {
  request.mockResolvedValue({ clockOffset: 0, ...reply });
  const subscription = app.dispatch(query.initiate(arg, { forceRefetch: true }));
  await subscription;
  return async () => {
    subscription.unsubscribe();
    await waitFor(() => expect(query.select(arg)(app.getState()).isUninitialized).toBe(true), {
      interval: 1,
    });
  };
}

const listOf = (rows) => ({ data: { data: rows } });
const viewDay = (orders, date = DAY) => view(dayOrders, date, listOf(orders));
const hear = (...orders) => app.dispatch(ordersChanged(orders));
const day = (date = DAY) => dayOrders.selectAnswer(app.getState(), date);

async function restart() {
  await app.persistor.flush();
  app.kill();
  app = await launchStore();
}

async function startAfresh() {
  await closeApps();
  app = await launchStore(DAIRY);
}

test('the newest version of each order shows, in whatever order answers and events arrive', async () => {
  const steps = [
    () => viewDay([order('a', 1)]),
    () => hear(order('a', 2)),
    () => hear(order('a', 3), order('b', 1)),
    () => hear(order('b', 2), order('c', 1, '2027-01-08')),
  ];
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(steps, { minLength: steps.length }), async (arrivals) => {
      await startAfresh();
      for (const step of arrivals) await step();
      expect(day()).toEqual([order('b', 2), order('a', 3)]);
    }),
    { seed: 11, numRuns: 50 },
  );
});

test("a bulk move shows its reason at once, and gives way to the server's copy whichever comes first", async () => {
  const real = { ...order('a', 2), history: ['pending', 'rejected'] };
  const move = () => hear(provisionallyMoved(order('a', 1), { status: 'rejected', reason: 'No van' }));
  for (const news of [() => hear(real), () => viewDay([real])]) {
    await startAfresh();
    await viewDay([order('a', 1)]);
    move();
    expect(day()).toMatchObject([{ version: 2, rejectReason: 'No van' }]);
    await news();
    expect(day()).toEqual([real]);
    move();
    expect(day()).toEqual([real]);
  }
});

test('a changed connection moves between cached lists', async () => {
  const { connections, connectionPages, connection } = connectionQueries;
  const [before, after] = ['pending', 'accepted'].map((status) => ({ id: 'a', status }));
  const cases = [
    [connections, undefined, listOf([before]), [after]],
    [connections, 'pending', listOf([before]), []],
    [connections, 'accepted', listOf([]), [after]],
    [connectionPages, { status: 'pending' }, listOf([before]), { pages: [{ data: [] }] }],
    [connection, 'a', { data: { ...before, orderCount: 3 } }, { ...after, orderCount: 3 }],
  ];
  for (const [query, arg, reply] of cases) await view(query, arg, reply);
  app.dispatch(connectionChanged(after));
  for (const [query, arg, , data] of cases)
    expect(query.selectAnswer(app.getState(), arg)).toMatchObject(data);
});

test('an unchanged answer keeps its identity, so nothing is drawn again', async () => {
  await viewDay([order('a', 1)]);
  const first = day();
  await viewDay([order('a', 1)]);
  expect(day()).toBe(first);
});

test('a lost signal keeps an answer, and a refusal forgets it', async () => {
  await viewDay([order('a', 1)]);
  await view(dayOrders, DAY, { error: { temporary: true } });
  expect(day()).toEqual([order('a', 1)]);
  await view(dayOrders, DAY, { error: { temporary: false } });
  expect(day()).toBeUndefined();
});

test('an order seen in a list is known without being fetched', async () => {
  await viewDay([order('a', 4)]);
  expect(selectKnownOrder(app.getState(), 'a')).toEqual(order('a', 4));
});

test('the working day stays while 25 other dates are viewed, and the oldest of those go', async () => {
  const leaveWorkingDay = await viewDay([order('a', 1)]);
  const dates = numbered(25, (number) => `2026-12-${String(number + 1).padStart(2, '0')}`);
  for (const date of dates) await (await viewDay([], date))();
  expect(day()).toEqual([order('a', 1)]);
  expect(dates.filter((date) => day(date))).toEqual(dates.slice(-20));

  await leaveWorkingDay();
  await restart();
  expect(day()).toEqual([order('a', 1)]);
  expect(dates.filter((date) => day(date))).toEqual(dates.slice(-19));
});

test("a shop keeps every distributor's items", async () => {
  for (const uid of numbered(25, String)) await (await view(itemQueries.items, uid, listOf([])))();
  expect(itemQueries.items.selectAnswer(app.getState(), '0')).toEqual([]);
});

test('a kept answer that no screen is subscribed to can be fetched again', async () => {
  await (
    await viewDay([order('a', 1)])
  )();
  request.mockResolvedValue({ clockOffset: 0, ...listOf([order('b', 1)]) });
  await app.dispatch(refetchKeptAnswers());
  expect(day()).toEqual([order('b', 1)]);
});

describe('on disk', () => {
  const dayOfBytes = (bytes, date) =>
    numbered(bytes / 1000, (number) => ({ ...order(`${number}`, 1, date), note: 'दूध🥛'.repeat(72) }));
  const rows = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  test('a change rewrites only the answer that it touches', async () => {
    await viewDay([order('a', 1)]);
    await viewDay([], '2027-01-08');
    await restart();
    await app.persistor.flush();
    AsyncStorage.multiSet.mockClear();
    hear(order('a', 2));
    await app.persistor.flush();
    const written = AsyncStorage.multiSet.mock.calls.flatMap(([pairs]) => pairs.map(([key]) => key));
    expect(written).toEqual([`cache/dairy/dayOrders "${DAY}"`]);
  });

  test('a day of nearly 4 MB outlasts a restart, in rows that Android can read', async () => {
    const orders = dayOfBytes(3_900_000);
    await viewDay(orders);
    await restart();
    expect(JSON.stringify(day()) === JSON.stringify(orders)).toBe(true);
    for (const [, text] of await rows()) {
      expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);
      expect(text.isWellFormed()).toBe(true);
    }

    await viewDay([order('a', 1)]);
    await restart();
    expect(day()).toEqual([order('a', 1)]);
  });

  test('when not all fits, what is on screen is stored first, then the most recently used', async () => {
    const dates = [DAY, '2027-01-08', '2027-01-09'];
    await viewDay(dayOfBytes(1_500_000));
    for (const date of dates.slice(1)) await (await viewDay(dayOfBytes(1_500_000, date), date))();
    await restart();
    expect(dates.filter((date) => day(date))).toEqual([DAY, '2027-01-09']);
  });

  test('the list of shops is stored even when a long day on screen would fill the room', async () => {
    const { connections } = connectionQueries;
    await (
      await view(connections, 'accepted', listOf(dayOfBytes(1_000_000)))
    )();
    await viewDay(dayOfBytes(3_500_000));
    await restart();
    expect(connections.selectAnswer(app.getState(), 'accepted')).toHaveLength(1000);
  });

  test("an unreadable answer and the former release's cache are cleared, and the rest opens", async () => {
    await viewDay([order('a', 1)]);
    await app.persistor.flush();
    app.kill();
    await AsyncStorage.setItem('persist:cache', '{"answers":"{}"}');
    await AsyncStorage.setItem('cache/dairy/summary null', '{"storedAt":1,"ans');
    app = await launchStore();
    await app.persistor.flush();
    expect(day()).toEqual([order('a', 1)]);
    expect((await rows()).map(([key]) => key).filter((key) => key.includes('cache'))).toHaveLength(1);
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { connectionQueries } from '@/store/api/connections';
import { orderQueries } from '@/store/api/orders';
import { probeServer } from '@/store/server/callServer';
import { selectIsOffline, selectIsServerDown } from '@/store/server/reachability';
import { submit } from '@/store/queue/actions';
import { runInForeground } from '@/store/runInForeground';
import { valueSaved } from '@/store/saved';
import { signOut } from '@/store/account';
import { ok } from '../../../server/test/support/client';
import { setConnected } from '../setup/netInfo';
import { launchStore, withRealServer } from '../support/device';
import { startTrade } from '../support/trade';

const network = withRealServer();
let trade;
let app;
let stop;

const totalsShown = () =>
  orderQueries.upcomingOrders.selectAnswer(app.getState())?.map((order) => order.total);
const orderElsewhere = () => ok(trade.shop.post('/orders', trade.draft({ toned: 10 }).request.body));

async function openApp() {
  trade = await startTrade(network.server.url);
  app = await launchStore(trade.shop);
  stop = runInForeground(app);
  await app.dispatch(orderQueries.upcomingOrders.initiate());
}

function setSignal(present) {
  network.proxy.faultFor = () => (present ? 'none' : 'requestLost');
  setConnected(present);
}

afterEach(() => stop());

test('a change comes by the stream alone', async () => {
  await openApp();
  network.proxy.faultFor = ({ url }) => (url.startsWith('/orders') ? 'replyNeverComes' : 'none');
  const order = await orderElsewhere();
  await waitFor(async () => {
    const { version } = await ok(trade.shop.get(`/orders/${order.id}`));
    await ok(
      trade.shop.put(`/orders/${order.id}`, { version, lines: [{ itemId: trade.toned.id, quantity: 2 }] }),
    );
    expect(totalsShown()).toEqual([11200]);
  });
});

test('events from a newer server are passed over, and the stream goes on', async () => {
  trade = await startTrade(network.server.url);
  const order = await orderElsewhere();
  const events = [
    'event: route\ndata: not JSON',
    'event: constructor\ndata: {}',
    'data: nameless',
    `event: order\ndata: ${JSON.stringify({ ...order, version: 2, total: 1 })}`,
  ];
  const realFetch = globalThis.fetch;
  const calls = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      url.endsWith('/events')
        ? realFetch(`data:text/event-stream,${encodeURIComponent(`${events.join('\n\n')}\n\n`)}`)
        : realFetch(url, options),
    );
  app = await launchStore(trade.shop);
  stop = runInForeground(app);
  await app.dispatch(orderQueries.upcomingOrders.initiate());
  await waitFor(() => expect(totalsShown()).toEqual([1]));
  calls.mockRestore();
});

test('a change comes by polling when the stream cannot open', async () => {
  network.proxy.faultFor = ({ url }) => (url === '/events' ? 'badGateway' : 'none');
  await openApp();
  await orderElsewhere();
  await waitFor(() => expect(totalsShown()).toEqual([56000]));
});

test("the stream stops in the background, and outlasts iOS's inactive state", async () => {
  const calls = jest.spyOn(globalThis, 'fetch');
  await openApp();
  const streams = () => calls.mock.calls.filter(([url]) => String(url).endsWith('/events'));
  function become(...states) {
    for (const state of states) {
      AppState.currentState = state;
      AppState.addEventListener.mock.lastCall[1](state);
    }
    return streams().map(([, { signal }]) => (signal.aborted ? 'closed' : 'open'));
  }
  expect(become('inactive', 'active')).toEqual(['open']);
  expect(become('inactive', 'background')).toEqual(['closed']);
  expect(become('active')).toEqual(['closed', 'open']);
  calls.mockRestore();
});

test('when the signal returns, the queue is sent and lists catch up', async () => {
  await openApp();
  setSignal(false);
  await app.dispatch(submit(trade.draft({ curd: 1 }, { slot: 'evening' })));
  await orderElsewhere();
  expect(selectIsOffline(app.getState())).toBe(true);
  setSignal(true);
  await waitFor(() => expect(totalsShown()).toEqual([3500, 56000]));
});

test("a proxy's error page is not taken for a lost signal", async () => {
  await openApp();
  network.proxy.faultFor = () => 'badGateway';
  const { error } = await app.dispatch(probeServer());
  expect([error.message, selectIsServerDown(app.getState())]).toEqual([
    expect.stringMatching(/^The server is not answering/),
    true,
  ]);
  setSignal(false);
  expect((await app.dispatch(probeServer())).error.message).toMatch(/^No connection/);
  expect(selectIsServerDown(app.getState())).toBe(false);
});

test("the other party's new currency, name and phone, and its deletion, reach an open app", async () => {
  await openApp();
  await app.dispatch(connectionQueries.connections.initiate());
  const { dairy } = trade;
  const save = (changes) =>
    ok(
      dairy.put('/me', {
        role: 'distributor',
        businessName: 'Sahyadri Dairy',
        phone: dairy.phone,
        ...changes,
      }),
    );
  const expectShown = ({ selectAnswer }, fields) =>
    waitFor(() => expect(selectAnswer(app.getState())).toMatchObject([fields]));

  await save({ currency: 'USD' });
  await expectShown(connectionQueries.connections, { currency: 'USD' });
  const inRupees = await app.dispatch(submit(trade.draft({ toned: 1 })));
  expect(inRupees).toMatchObject({ state: 'refused', error: { code: 'currency_changed' } });

  await orderElsewhere();
  await expectShown(orderQueries.upcomingOrders, { currency: 'USD' });
  await save({ businessName: 'Gokul Dairy', phone: '+919700000001' });
  await expectShown(orderQueries.upcomingOrders, {
    distributorName: 'Gokul Dairy',
    distributorPhone: '+919700000001',
  });
  await ok(dairy.delete('/account'));
  await expectShown(connectionQueries.connections, { distributorName: 'Deleted account' });
});

test('lists open from the cache on a cold start, for their own account only', async () => {
  await openApp();
  await orderElsewhere();
  await waitFor(() => expect(totalsShown()).toEqual([56000]));
  await app.persistor.flush();
  stop();
  app.kill();

  setSignal(false);
  app = await launchStore();
  expect(totalsShown()).toEqual([56000]);
  app.kill();
  app = await launchStore(trade.dairy);
  expect(totalsShown()).toBeUndefined();
});

test('signing out offline leaves nothing on the phone, and ends the session once it can', async () => {
  await openApp();
  await orderElsewhere();
  await waitFor(() => expect(totalsShown()).toEqual([56000]));
  setSignal(false);
  await app.dispatch(submit(trade.draft({ curd: 1 }, { slot: 'evening' })));
  app.dispatch(valueSaved({ name: 'draft', value: 'Sahyadri' }));
  await app.dispatch(signOut());
  await app.persistor.flush();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toMatch(/Sahyadri|queue\//);

  setSignal(true);
  await waitFor(async () => expect((await trade.shop.get('/me')).status).toBe(401));
  expect(await trade.ordersOnServer()).toHaveLength(1);
});

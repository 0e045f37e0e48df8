import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { ok } from '../../../server/test/support/client';
import { setConnected } from '../setup/netInfo';
import { launchStore, withRealServer } from '../support/device';
import { renderApp, tap } from '../support/renderApp';
import { startTrade } from '../support/trade';

const network = withRealServer();

/** Opens the app without a signal, on what 1.1.0 had cached for that party of a pair with an order for today. */
async function openAfterUpgrade(party) {
  const trade = await startTrade(network.server.url);
  const { shop, dairy, calendar, draft, [party]: person } = trade;
  const { body } = draft({ toned: 10 }, { daysAhead: 0, slot: 'evening' }).request;
  const { changes, orderedLines, endCause, ...order } = await ok(shop.post('/orders', body));
  const rowsOf = async (path) => (await ok(person.get(path))).data;
  const answers = [
    ['connections', undefined, await rowsOf('/connections')],
    ['standingOrders', undefined, []],
    ['upcomingOrders', undefined, [order]],
    ['recentOrders', dairy.uid, [order]],
    ['dayOrders', calendar.today, [order]],
    ['summary', undefined, await ok(dairy.get('/summary'))],
    ['calendar', dairy.uid, calendar],
    ['items', dairy.uid, await rowsOf(`/items?distributorUid=${dairy.uid}`)],
  ].map(([endpointName, arg, data]) => [
    `${endpointName} ${JSON.stringify(arg ?? null)}`,
    { endpointName, arg, data },
  ]);

  (await launchStore(person)).kill();
  const former = {
    ownerUid: JSON.stringify(person.uid),
    answers: JSON.stringify(Object.fromEntries(answers)),
  };
  await AsyncStorage.setItem('persist:cache', JSON.stringify(former));
  network.proxy.faultFor = () => 'requestLost';
  setConnected(false);
  await renderApp();
}

test('a shop that has had no signal since the upgrade orders in one tap', async () => {
  await openAfterUpgrade('shop');
  await tap(/^Order \w+ · ₹560.00$/);
  expect(await screen.findByText('Waiting to sync')).toBeTruthy();
  screen.unmount();
});

test("a distributor that has had none still sees the day's orders", async () => {
  await openAfterUpgrade('dairy');
  await tap(/^Orders/, 'tab');
  expect(await screen.findByText('Asha Stores')).toBeTruthy();
  screen.unmount();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { ok } from '../../../server/test/support/client';
import { setConnected } from '../setup/netInfo';
import { launchStore, withRealServer } from '../support/device';
import { renderApp, tap } from '../support/renderApp';
import { startTrade } from '../support/trade';

const network = withRealServer();

test('a shop that has had no signal since the upgrade orders from what 1.1.0 had cached', async () => {
  const { shop, dairy, calendar, draft } = await startTrade(network.server.url);
  const placed = await ok(
    shop.post('/orders', draft({ toned: 10 }, { daysAhead: 0, slot: 'evening' }).request.body),
  );
  const { changes, orderedLines, endCause, ...order } = placed;
  const rowsOf = async (path) => (await ok(shop.get(path))).data;
  const answers = [
    ['connections', undefined, await rowsOf('/connections')],
    ['standingOrders', undefined, []],
    ['upcomingOrders', undefined, [order]],
    ['recentOrders', dairy.uid, [order]],
    ['calendar', dairy.uid, calendar],
    ['items', dairy.uid, await rowsOf(`/items?distributorUid=${dairy.uid}`)],
  ].map(([endpointName, arg, data]) => [
    `${endpointName} ${JSON.stringify(arg ?? null)}`,
    { endpointName, arg, data },
  ]);

  (await launchStore(shop)).kill();
  const former = { ownerUid: JSON.stringify(shop.uid), answers: JSON.stringify(Object.fromEntries(answers)) };
  await AsyncStorage.setItem('persist:cache', JSON.stringify(former));
  network.proxy.faultFor = () => 'requestLost';
  setConnected(false);

  await renderApp();
  await tap(/^Order \w+ · ₹560.00$/);
  await screen.findByText('Waiting to sync');
  screen.unmount();
});

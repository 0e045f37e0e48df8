import { screen, waitFor } from '@testing-library/react-native';
import { submit } from '@/store/queue/actions';
import { setConnected } from '../setup/netInfo';
import { withRealServer } from '../support/device';
import { control, renderApp, tap } from '../support/renderApp';
import { startTrade } from '../support/trade';

let mockBroken = null;

function mockBreakable(module, name) {
  const Real = jest.requireActual(module)[name];
  const Breakable = (props) => {
    if (mockBroken === name) throw new Error(`${name} is broken`);
    return <Real {...props} />;
  };
  return { [name]: Breakable };
}

jest.mock('@/screens/common/history/HistoryScreen', () =>
  mockBreakable('@/screens/common/history/HistoryScreen', 'HistoryScreen'),
);
jest.mock('@/components/overlays/ConfirmDialog', () =>
  mockBreakable('@/components/overlays/ConfirmDialog', 'ConfirmDialog'),
);

const network = withRealServer();

test('a crash in a screen or over the whole app offers a way on, and the queue goes on sending', async () => {
  const trade = await startTrade(network.server.url);
  const app = await renderApp(trade.shop);
  await control('New order');
  const reported = jest.spyOn(console, 'error').mockImplementation(() => {});

  mockBroken = 'HistoryScreen';
  await tap('History', 'tab');
  await screen.findByText('Could not show this screen');
  await tap('Orders', 'tab');
  await control('New order');
  mockBroken = null;
  await tap('History', 'tab');
  await tap('Try again');
  await screen.findByRole('heading', { name: 'History' });

  network.proxy.faultFor = () => 'requestLost';
  setConnected(false);
  await app.dispatch(submit(trade.draft({ toned: 10 })));
  await tap('Orders', 'tab');
  mockBroken = 'ConfirmDialog';
  await tap('Discard');
  await screen.findByText('Could not show this screen');
  expect(screen.queryByRole('tab')).toBeNull();
  expect(await trade.ordersOnServer()).toEqual([]);

  network.proxy.faultFor = () => 'none';
  setConnected(true);
  await waitFor(async () => expect(await trade.ordersOnServer()).toHaveLength(1));
  await tap('Try again');
  await screen.findByText('Pending');

  expect(reported).toHaveBeenCalledTimes(2);
  reported.mockRestore();
  jest.spyOn(console, 'error');
});

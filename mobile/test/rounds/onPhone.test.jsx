import { screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { ok } from '../../../server/test/support/client';
import { withRealServer } from '../support/device';
import { expectNoStrayText, renderApp, tap, type } from '../support/renderApp';
import { startTrade } from '../support/trade';

const network = withRealServer();

test('a round is made and printed, and only a real failure to print is reported', async () => {
  const { dairy, shop, draft } = await startTrade(network.server.url);
  await ok(shop.post('/orders', draft({ toned: 8 }).request.body));
  await renderApp(dairy);
  await tap('Profile', 'tab');
  await tap(/^Rounds/);
  await tap('New round');
  await type('Round name', 'Baner van');
  await tap('Save round');
  await screen.findByText('Choose at least one shop');
  await tap(/^No area/, 'checkbox');
  await tap('Order of stops', 'tab');
  await screen.findByLabelText('Stop number of Asha Stores');
  expectNoStrayText();
  await tap('Save round');
  await screen.findByText('Every shop is on a round.');
  await tap('Back');
  await tap(/^Orders/, 'tab');
  await tap('Round sheet');

  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await tap('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(1));
  expect(printAsync.mock.lastCall[0].html).toMatch(/Baner van.*1\. Asha Stores.*8 L/s);
  expect(screen.queryByText(/^Could not print/)).toBeNull();
  printAsync.mockRejectedValueOnce(new Error('No print service'));
  await tap('Print');
  await screen.findByText(/^Could not print/);
  expectNoStrayText();
  screen.unmount();
});

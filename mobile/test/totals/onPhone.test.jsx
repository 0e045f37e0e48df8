import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { ok } from '../../../server/test/support/client';
import { withRealServer } from '../support/device';
import { control, renderApp, tap, type } from '../support/renderApp';
import { startTrade } from '../support/trade';

const { written } = jest.requireMock('expo-file-system');
const network = withRealServer();

test('a shop saves its spreadsheet through the share sheet, and is told when that fails', async () => {
  const { dairy, shop, draft } = await startTrade(network.server.url);
  const { id } = await ok(shop.post('/orders', draft({ toned: 8 }).request.body));
  for (const status of ['confirmed', 'delivered']) await ok(dairy.patch(`/orders/${id}/status`, { status }));
  await renderApp(shop);
  await tap('History', 'tab');

  shareAsync.mockRejectedValueOnce(new Error('No room'));
  await tap('Spreadsheet (CSV)');
  await screen.findByText(/could not be saved/);
  await tap('Spreadsheet (CSV)');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  const [uri, options] = shareAsync.mock.lastCall;
  expect([uri, options]).toEqual(['cache/shared/statement.csv', { mimeType: 'text/csv' }]);
  expect(Buffer.from(written.get(uri)).toString()).toMatch(/^\ufeffDate,.*,Toned milk,L,8,56\.00,448\.00,/s);
  screen.unmount();
});

test('an item that says how many go in a crate is counted in crates on the Dashboard', async () => {
  const { dairy, shop, draft } = await startTrade(network.server.url);
  await ok(shop.post('/orders', draft({ curd: 50 }).request.body));
  await renderApp(dairy);
  await tap('See tomorrow');
  await control('Share quantities');

  await tap('Items', 'tab');
  await tap(/^Curd 400 g/);
  await type('How many in a crate (optional)', '२४');
  await tap('Save item');
  await tap('Dashboard', 'tab');
  expect(await screen.findByText('2 crates + 2 packs')).toBeOnTheScreen();
  screen.unmount();
});

test("a large dairy's History opens on this month, and adds up all dates when asked", async () => {
  const { dairy, shop, draft } = await startTrade(network.server.url);
  for (const slot of ['morning', 'evening']) {
    const { id } = await ok(shop.post('/orders', { ...draft({ toned: 600 }).request.body, slot }));
    for (const status of ['confirmed', 'delivered'])
      await ok(dairy.patch(`/orders/${id}/status`, { status }));
  }
  const shops = Array.from({ length: 200 }, (_, n) => ({ businessName: `Shop ${n}` }));
  await ok(dairy.post('/shops/import', { shops }));
  await renderApp(dairy);
  await tap('Order history');
  await tap(/^1 to \d\d /);
  await tap('All dates');
  expect(await screen.findByText('1,200 L')).toBeOnTheScreen();
  screen.unmount();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ok } from '../../../server/test/support/client';
import { withRealServer } from '../support/device';
import { control, renderApp, tap, type } from '../support/renderApp';
import { startTrade } from '../support/trade';

const network = withRealServer();

test('a distributor calls a shop, confirms all, and cancels with a reason', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { dairy, shop, draft, ordersOnServer } = await startTrade(network.server.url);
  await ok(shop.post('/orders', draft({ toned: 10 }).request.body));
  await renderApp(dairy);
  await screen.findByText('Delivered, last 7 days');

  await tap(/^Orders/, 'tab');
  await tap('Confirm all 1');
  await tap('Confirm 1 order');
  await tap('Confirmed');
  await tap('Call shop');
  expect(dial).toHaveBeenCalledWith(`tel:${shop.phone}`);

  await tap('Cancel');
  await type('Another reason (optional)', 'The road is flooded');
  fireEvent.press(screen.getByLabelText('Cancel order'));
  await control('Cancelled');
  expect(await ordersOnServer()).toMatchObject([{ cancelReason: 'The road is flooded' }]);
  screen.unmount();
});

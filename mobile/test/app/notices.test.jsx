import { act, screen, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { noticeArrived } from '@/store/live/applyEvents';
import { MINUTE_MS } from '@rules/dates';
import { ok } from '../../../server/test/support/client';
import { withRealServer } from '../support/device';
import { control, renderApp, tap } from '../support/renderApp';
import { startTrade } from '../support/trade';

const network = withRealServer();

test("a distributor's routine messages show once a minute and never on Orders, and others always", async () => {
  const { dairy } = await startTrade(network.server.url);
  const app = await renderApp(dairy);
  await screen.findByText('Delivered, last 7 days');
  const toasts = jest.spyOn(Toast, 'show');
  const start = Date.now();
  function arrive(title, minutesLater, quiet = true) {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(start + minutesLater * MINUTE_MS);
    act(() => void app.dispatch(noticeArrived({ title, body: '', quiet })));
    clock.mockRestore();
  }

  arrive('first', 0);
  arrive('too soon', 0.9);
  arrive('cancellation', 0.9, false);
  arrive('a minute on', 1);
  await tap(/^Orders/, 'tab');
  await screen.findByText('No orders for this day');
  arrive('over the list', 5);
  arrive('request', 5, false);
  const shown = toasts.mock.calls.map(([{ props }]) => props.text.trim());
  expect(shown).toEqual(['first', 'cancellation', 'a minute on', 'request']);
  screen.unmount();
});

test('Dismiss all takes the folded notices too, and brings them back if it could not', async () => {
  const { shop, dairy, toned, calendar } = await startTrade(network.server.url);
  for (const { date } of calendar.days.slice(1, 5)) {
    const lines = [{ itemId: toned.id, quantity: 1 }];
    const { id } = await ok(
      shop.post('/orders', { distributorUid: dairy.uid, deliveryDate: date, slot: 'morning', lines }),
    );
    await ok(dairy.patch(`/orders/${id}/status`, { status: 'rejected', reason: 'No stock' }));
  }
  const stored = async () => (await ok(shop.get('/notices'))).data;
  await renderApp(shop);
  await control('Show 2 more notices');

  network.proxy.faultFor = ({ method }) => (method === 'DELETE' ? 'badGateway' : 'none');
  await tap('Dismiss all');
  await screen.findByText(/may or may not have been done/);
  expect(await stored()).toHaveLength(4);

  network.proxy.faultFor = () => 'none';
  await tap('Dismiss all');
  await waitFor(async () => expect(await stored()).toEqual([]));
  expect(screen.queryByText('Order rejected')).toBeNull();
  screen.unmount();
});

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

test('Dismiss all takes the folded notices too, and brings back those that it could not dismiss', async () => {
  const { shop, dairy, toned } = await startTrade(network.server.url);
  const lines = [{ itemId: toned.id, quantity: 1 }];
  const { id } = await ok(
    shop.post('/standing-orders', { distributorUid: dairy.uid, slot: 'morning', weekdays: [1], lines }),
  );
  for (const price of [1, 2, 3, 4]) await ok(dairy.patch(`/items/${toned.id}`, { price }));
  await ok(shop.delete(`/standing-orders/${id}`));
  const stored = async () => (await ok(shop.get('/notices'))).data;
  await renderApp(shop);
  await control('Show 2 more notices');

  let dismissals = 0;
  network.proxy.faultFor = ({ method }) =>
    method === 'DELETE' && ++dismissals === 2 ? 'badGateway' : 'none';
  await tap('Dismiss all');
  await control('Show 1 more notice');
  expect(await stored()).toHaveLength(3);

  await tap('Dismiss all');
  await waitFor(async () => expect(await stored()).toEqual([]));
  expect(screen.queryByText('New price for Toned milk')).toBeNull();
  screen.unmount();
});

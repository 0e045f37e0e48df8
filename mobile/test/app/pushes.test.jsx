import { act, screen, waitFor } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { createLocalPushGateway } from '@/services/push/localPushGateway';
import { createPushGateway } from '@/services/push/pushGateway';
import { ok } from '../../../server/test/support/client';
import { withRealServer } from '../support/device';
import { control, renderApp, tap } from '../support/renderApp';
import { startTrade } from '../support/trade';

const network = withRealServer();
let trade;
let order;
let deviceCalls;

const tapOn = (uid, target) => ({ notification: { request: { content: { data: { uid, target } } } } });
const playTap = (response) =>
  act(async () => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response));

beforeEach(async () => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  trade = await startTrade(network.server.url);
  order = await ok(trade.shop.post('/orders', trade.draft({ toned: 10 }).request.body));
  deviceCalls = [];
  network.proxy.faultFor = (request) => {
    if (request.url === '/devices') {
      const call = { method: request.method, body: '' };
      queueMicrotask(() =>
        request.on('data', (text) => (call.body += text)).on('end', () => deviceCalls.push(call)),
      );
    }
    return 'none';
  };
});

test("the phone's token is registered, and withdrawn when notifications are turned off", async () => {
  await renderApp(trade.shop);
  const registration = {
    method: 'PUT',
    body: JSON.stringify({ platform: Platform.OS, token: 'device-token' }),
  };
  await waitFor(() => expect(deviceCalls).toEqual([registration]));
  await tap('Profile', 'tab');
  await tap('Notifications', 'switch');
  await waitFor(() => expect(deviceCalls.at(-1).method).toBe('DELETE'));
});

test('a tap opens its order from a cold start', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    tapOn(trade.dairy.uid, { type: 'order', id: order.id }),
  );
  await renderApp(trade.dairy);
  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap opens nothing for another account', async () => {
  await renderApp(trade.dairy);
  await waitFor(() => expect(Notifications.addNotificationResponseReceivedListener).toHaveBeenCalled());
  await playTap(tapOn(trade.shop.uid, { type: 'order', id: order.id }));
  expect(screen.queryByText('Timeline')).toBeNull();
  await playTap(tapOn(trade.dairy.uid, { type: 'connection', id: trade.connection.id }));
  expect(await screen.findByRole('tab', { name: /^Connected/ })).toBeOnTheScreen();
});

test('with permission denied the app works, and Profile shows how to allow it', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderApp(trade.shop);
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  await tap('Profile', 'tab');
  expect(await control('Open Settings')).toBeOnTheScreen();
});

test('signing out clears the pushes on show', async () => {
  await renderApp(trade.shop);
  await tap('Profile', 'tab');
  Notifications.dismissAllNotificationsAsync.mockClear();
  await tap('Sign out');
  await control('Sign in');
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('leaving the app keeps them', async () => {
  await renderApp(trade.shop);
  await waitFor(() => expect(deviceCalls).toHaveLength(1));
  Notifications.dismissAllNotificationsAsync.mockClear();
  screen.unmount();
  expect(Notifications.dismissAllNotificationsAsync).not.toHaveBeenCalled();
});

test('the tray is emptied each time the app comes forward, so that it never fills', async () => {
  await renderApp(trade.dairy);
  await waitFor(() => expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1));
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  for (const state of ['background', 'active']) {
    await act(async () => listeners.forEach((listener) => listener(state)));
  }
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(2);
});

test('Expo Go is not asked for a token, which would throw on Android', () => {
  isRunningInExpoGo.mockReturnValueOnce(true);
  createPushGateway(jest.fn()).onDeviceToken(jest.fn())();
  expect(Notifications.addPushTokenListener).not.toHaveBeenCalled();
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('the local gateway records what it is sent, and fires onOpen until told to stop', () => {
  const gateway = createLocalPushGateway();
  const opened = [];
  const stop = gateway.onOpen((push) => opened.push(push));
  gateway.send({ uid: 'a' });
  gateway.open(gateway.sent[0]);
  stop();
  gateway.open(gateway.sent[0]);
  expect(opened).toEqual([{ uid: 'a' }]);
});

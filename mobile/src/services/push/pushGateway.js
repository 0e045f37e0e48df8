import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { onPushLink } from './pushLinks';

// While the app is open the live stream shows what a push says, so only the phone's own alerts appear.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isOwn = request.trigger?.type !== 'push';
    return { shouldShowBanner: isOwn, shouldShowList: isOwn, shouldPlaySound: isOwn, shouldSetBadge: false };
  },
});

function onDeviceToken(handler) {
  // Expo Go has no device tokens, and on Android it throws when asked.
  if (isRunningInExpoGo()) return () => {};
  const renewals = Notifications.addPushTokenListener(({ data }) => handler(data));
  // This fails in a build with no push service set up, which leaves the rest of the app working.
  Notifications.getDevicePushTokenAsync().then(({ data }) => handler(data), console.warn);
  return () => renewals.remove();
}

function onOpen(handler) {
  function open(response) {
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data ?? {});
  }

  const launchTap = Notifications.getLastNotificationResponse();
  if (launchTap) open(launchTap);
  const taps = Notifications.addNotificationResponseReceivedListener(open);
  const stopLinks = onPushLink(handler);
  return () => {
    taps.remove();
    stopLinks();
  };
}

const clear = () => void Notifications.dismissAllNotificationsAsync();

/**
 * The phone's PushGateway. `call` reaches the API as the signed-in account.
 * `onOpen` gives the `{ uid, target }` of each tapped push; it and `onDeviceToken` return a way to stop.
 * `clear` empties the tray, and `forget` is for when the account leaves this device.
 */
export const createPushGateway = (call) => ({
  onDeviceToken,
  register: (token) => call({ method: 'PUT', path: '/devices', body: { platform: Platform.OS, token } }),
  unregister: () => call({ method: 'DELETE', path: '/devices' }),
  clear,
  forget: clear,
  onOpen,
});

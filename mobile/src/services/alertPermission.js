import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';

const { HIGH, LOW } = Notifications.AndroidImportance;

const CHANNELS = {
  default: { name: 'Rejections, cancellations and requests', importance: HIGH },
  quiet: { name: 'New orders and confirmations', importance: LOW },
  reminders: { name: 'Reminders and unsent orders', importance: HIGH },
};

/** Calls back with what keeps alerts from this device, or null, now and after each visit to Settings. Gives a stop. */
export function watchAlertObstacle(handler) {
  const check = async () =>
    handler((await Notifications.getPermissionsAsync()).granted ? null : 'phoneBlocks');
  check();
  const visibility = AppState.addEventListener('change', check);
  return () => visibility.remove();
}

export const openAlertSettings = () => Linking.openSettings();

/** Asks for permission to show alerts unless the phone has decided already, and resolves to whether it is given. */
export async function askToAlert() {
  // Android 13 shows no prompt until the app has a channel.
  for (const [id, channel] of Object.entries(CHANNELS))
    await Notifications.setNotificationChannelAsync(id, channel);
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const askToAlertAtStart = askToAlert;

import * as Notifications from 'expo-notifications';

const { HIGH, LOW } = Notifications.AndroidImportance;

const CHANNELS = {
  default: { name: 'Rejections, cancellations and requests', importance: HIGH },
  quiet: { name: 'New orders and confirmations', importance: LOW },
  reminders: { name: 'Reminders and unsent orders', importance: HIGH },
};

export const mayAlert = async () => (await Notifications.getPermissionsAsync()).granted;

/** Asks for permission to show alerts unless the phone has decided already, and resolves to whether it is given. */
export async function askToAlert() {
  // Android 13 shows no prompt until the app has a channel.
  for (const [id, channel] of Object.entries(CHANNELS))
    await Notifications.setNotificationChannelAsync(id, channel);
  return (await Notifications.requestPermissionsAsync()).granted;
}

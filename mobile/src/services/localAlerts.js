import * as Notifications from 'expo-notifications';

export const HAS_LOCAL_ALERTS = true;

async function replaceGroup(group, alerts) {
  const prefix = `${group}/`;
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(prefix)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const { id, at, title, body, data } of alerts) {
    await Notifications.scheduleNotificationAsync({
      identifier: prefix + id,
      content: { title, body, data, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: 'reminders' },
    });
  }
}

let lastChange = Promise.resolve();

/**
 * Makes `alerts` the only ones scheduled in their group. Each is `{ id, at, title, body, data }`,
 * with `at` in milliseconds on the phone's clock. An alert is a courtesy: failing to set one stops nothing.
 */
export function setLocalAlerts(group, alerts) {
  lastChange = lastChange.then(() => replaceGroup(group, alerts)).catch(console.warn);
  return lastChange;
}

const scheduled = new Map();
const granted = async () => ({ granted: true, status: 'granted', canAskAgain: true });
const subscription = () => ({ remove: jest.fn() });

export const AndroidImportance = { LOW: 4, DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = jest.fn(granted);
export const requestPermissionsAsync = jest.fn(granted);
export const getDevicePushTokenAsync = jest.fn(async () => ({ data: 'device-token' }));
export const addPushTokenListener = jest.fn(subscription);

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => {});
export const addNotificationResponseReceivedListener = jest.fn(subscription);
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn(async () => {});

export const scheduleNotificationAsync = jest.fn(
  async (alert) => void scheduled.set(alert.identifier, alert),
);
export const cancelScheduledNotificationAsync = jest.fn(
  async (identifier) => void scheduled.delete(identifier),
);
export const getAllScheduledNotificationsAsync = jest.fn(async () => [...scheduled.values()]);

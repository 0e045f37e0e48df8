import { getInitialURL } from 'expo-linking';

let unread;

/**
 * Resolves to the link that opened the app. It is read each time the app is shown, not as the bundle loads:
 * Android keeps the bundle running after Back, or starts it for background work, and then sends no link event.
 */
export function readLaunchLink() {
  unread = getInitialURL();
  return unread;
}

/** The same link, for the first caller only. */
export async function takeLaunchLink() {
  const link = unread;
  unread = undefined;
  return link;
}

// Putting the web app on the home screen.
import { createObservable } from './observable';

/** The browser's event, while it is willing to install the app. */
export const installEvent = createObservable(null);

window.addEventListener('beforeinstallprompt', (event) => {
  // Otherwise the browser lays a bar of its own over the first screen.
  event.preventDefault();
  installEvent.set(event);
});
window.addEventListener('appinstalled', () => installEvent.set(null));

/** Opens the browser's question, which it lets us do once. */
export function askToInstall() {
  const event = installEvent.get();
  installEvent.set(null);
  return event?.prompt();
}

// An iPad calls itself a Macintosh.
const isIphone = /iPhone|iPad|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 0;

/** An iPhone has no such event: its owner takes the steps. */
export const installsByHand = isIphone && !navigator.standalone;

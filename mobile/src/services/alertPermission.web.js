import { AppState } from 'react-native';

const BY_PERMISSION = { default: 'unasked', denied: 'browserBlocks' };

const watchers = new Set();
let hasFailed = false;

export const canTakePushes = () =>
  'serviceWorker' in navigator && 'PushManager' in window && 'Notification' in window;

function obstacle() {
  if (!window.isSecureContext) return 'insecure';
  // Only iPhones and iPads have `standalone`, and they take pushes only for an app on the Home Screen.
  if (!canTakePushes()) return navigator.standalone === false ? 'notInstalled' : 'unsupported';
  return BY_PERMISSION[Notification.permission] ?? (hasFailed ? 'failed' : null);
}

/** Records whether the last try to subscribe failed. */
export function noteSubscribing({ failed }) {
  hasFailed = failed;
  for (const check of watchers) check();
}

/** Calls back with what keeps pushes from this browser, or null, now and whenever that changes. Gives a stop. */
export function watchAlertObstacle(handler) {
  let last;
  function check() {
    if (last === obstacle()) return;
    last = obstacle();
    handler(last);
  }

  check();
  watchers.add(check);
  const visibility = AppState.addEventListener('change', check);
  // The site's settings open over the page, which stays visible.
  window.addEventListener('focus', check);
  return () => {
    watchers.delete(check);
    visibility.remove();
    window.removeEventListener('focus', check);
  };
}

/** A page cannot open the browser's settings. */
export const openAlertSettings = undefined;

/** Must follow a tap. Once permission is given, the push gateway tries to subscribe. */
export async function askToAlert() {
  if (!canTakePushes()) return false;
  const permission = await Notification.requestPermission();
  noteSubscribing({ failed: false });
  return permission === 'granted';
}

/** Browsers ignore a request that follows no tap, or hold it against the site. */
export function askToAlertAtStart() {}

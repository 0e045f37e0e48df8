// The release that this page runs, and the service worker that keeps its files.
import { createObservable } from './observable';

// Browsers offer service workers only over HTTPS and on localhost.
const workers = __DEV__ ? undefined : navigator.serviceWorker;

/** True once a newer release is kept whole, so that a restart opens it on any signal. */
export const newerRelease = createObservable(false);

export const areFilesKept = () => Boolean(workers?.controller);

/** Registers the worker, or has it look for a new release. */
export const keepFilesOffline = () =>
  workers
    ?.register('/app/offline-worker.js')
    .then((registration) => registration.update())
    .catch(console.warn);

const releaseOf = (page) => page.querySelector('meta[name="release"]')?.content;

/** Whether the server has another release than this page's. False when it cannot be asked. */
export async function isReleaseOutdated() {
  const html = await fetch('/app/')
    .then((response) => response.text())
    .catch(() => '');
  const served = releaseOf(new DOMParser().parseFromString(html, 'text/html'));
  return Boolean(served) && served !== releaseOf(document);
}

workers?.addEventListener('controllerchange', async () => newerRelease.set(await isReleaseOutdated()));

// An installed app can stay open for days, and browsers look for a new worker only when a page loads.
document.addEventListener('visibilitychange', () => document.hidden || keepFilesOffline());

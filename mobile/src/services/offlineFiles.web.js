/** Browsers offer service workers only over HTTPS and on localhost. */
export function keepFilesOffline() {
  if (!__DEV__) navigator.serviceWorker?.register('/app/offline-worker.js').catch(console.warn);
}

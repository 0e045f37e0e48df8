// Opens the web app at once on any signal. It holds the app's own files only, never the API's answers.
// The build puts `self.release = { id, page, files }` above this, so each release is a new worker.
importScripts('push-worker.js');

const { id, page, files } = self.release;
const CACHE = `release-${id}`;

// Every name holds its content's hash, and addAll keeps all or none, so a kept release is whole.
self.addEventListener('install', (event) => {
  self.skipWaiting();
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll([page, ...files])));
});

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

// A tab on an earlier release may still ask for its files, so they stay until a page opens with no other.
async function dropOtherReleases(openingPageId) {
  await self.clients.get(openingPageId);
  const names = await caches.keys();
  const pages = await self.clients.matchAll({ includeUncontrolled: true });
  const { installing, waiting } = self.registration;
  if (installing || waiting || pages.some((each) => each.id !== openingPageId)) return;
  await Promise.all(names.filter((name) => name !== CACHE).map((name) => caches.delete(name)));
}

const kept = (request) => caches.match(request, { ignoreVary: true });

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { scope } = self.registration;
  const isPage = request.mode === 'navigate';
  // The app fetches its own page to learn which release the server has.
  if (!request.url.startsWith(scope) || (request.url === scope && !isPage)) return;
  if (isPage) event.waitUntil(dropOtherReleases(event.resultingClientId));
  event.respondWith(kept(isPage ? page : request).then((file) => file ?? fetch(request)));
});

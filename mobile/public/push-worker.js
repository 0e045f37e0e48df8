// Shows the server's pushes, and opens what a tapped one is about. offline-worker.js loads this.

async function openPages() {
  const pages = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return pages.filter(({ url }) => url.startsWith(self.registration.scope));
}

// Every push is shown, even over an open app: Safari ends a subscription whose pushes are not.
async function showPush({ id, uid, title, body, quiet, target }) {
  await self.registration.showNotification(title, {
    body,
    icon: 'icon-192.png',
    // A notification replaces the one with its tag: the last routine one, or its own first copy.
    tag: quiet ? 'routine' : id,
    silent: quiet,
    data: { uid, target },
  });
}

async function openTarget({ uid, target }) {
  const [page] = await openPages();
  if (!page) return self.clients.openWindow(`open?${new URLSearchParams({ uid, ...target })}`);
  // The page is told and not sent there, which would lose what is being typed.
  page.postMessage({ type: 'push-tapped', uid, target });
  return page.focus();
}

self.addEventListener('push', (event) => event.waitUntil(showPush(event.data.json())));

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openTarget(event.notification.data));
});

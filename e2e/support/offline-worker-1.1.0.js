// Lets the web app open without a network. It holds the app's own files only, never the API's answers.
const CACHE = 'app-files';
const PAGE = self.registration.scope;
const PATIENCE_MS = 3000;

const pathsIn = (text, pattern) => [...new Set(text.match(pattern))];

// The page is stored last, so a stored page always finds the script and fonts that it names.
async function keepRelease(page) {
  if (!page.ok || page.redirected) return;
  const cache = await caches.open(CACHE);
  const html = await page.clone().text();
  if (html === (await (await cache.match(PAGE))?.text())) return;

  const scripts = pathsIn(html, /\/app\/_expo\/[^"]+\.js/g);
  if (scripts.length === 0) return;
  await cache.addAll(scripts);
  const sources = await Promise.all(scripts.map(async (path) => (await cache.match(path)).text()));
  const fonts = pathsIn(sources.join(), /\/app\/assets\/[^"]+\.ttf/g);
  await cache.addAll(fonts);
  await cache.put(PAGE, page);

  const needed = [PAGE, ...scripts, ...fonts].map((path) => new URL(path, PAGE).href);
  for (const request of await cache.keys()) if (!needed.includes(request.url)) await cache.delete(request);
}

// A stored page wins over a signal that is up but passes nothing.
async function openPage(event) {
  const fresh = fetch(PAGE);
  event.waitUntil(fresh.then((page) => keepRelease(page.clone())));
  const stored = await caches.match(PAGE);
  if (!stored) return fresh;
  const slow = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, stored));
  return Promise.race([fresh.then((page) => (page.ok ? page : stored)), slow]).catch(() => stored);
}

self.addEventListener('install', (event) => {
  self.skipWaiting();
  event.waitUntil(fetch(PAGE).then(keepRelease));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (!request.url.startsWith(PAGE)) return;
  const storedOrFetched = async () => (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
  event.respondWith(request.mode === 'navigate' ? openPage(event) : storedOrFetched());
});

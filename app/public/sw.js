// Keeps the page, its script, fonts and pictures, so that the app opens with no network.
// Calls to the API pass by untouched.

const CACHE = 'app-shell';
const PAGE = '/';
// A server this slow to answer is treated as away; its page is still kept for the next start.
const PATIENCE_MS = 1500;

// Expo puts a hash of the content in these files' names, so a kept copy is never out of date.
const BUILT_FILE = /^\/(?:_expo|assets)\//;
const QUOTED_BUILT_FILE = /(?<=")\/(?:_expo|assets)\/[^"\s]+(?=")/g;

const builtFilesIn = async (response) => (await response.text()).match(QUOTED_BUILT_FILE) ?? [];

async function keepFile(cache, path) {
  if (!(await cache.match(path))) await cache.add(path);
  return cache.match(path);
}

/** The page is stored only after all that it needs, so a half-fetched build never replaces a whole one. */
async function keepBuild(page) {
  const cache = await caches.open(CACHE);
  const keptPage = await cache.match(PAGE);
  if ((await keptPage?.text()) === (await page.clone().text())) return;

  const scripts = await builtFilesIn(page.clone());
  const kept = await Promise.all(scripts.map((path) => keepFile(cache, path)));
  const assets = (await Promise.all(kept.map(builtFilesIn))).flat();
  await Promise.all(assets.map((path) => keepFile(cache, path)));
  await cache.put(PAGE, page);

  const needed = [PAGE, ...scripts, ...assets].map((path) => new URL(path, location).href);
  for (const request of await cache.keys()) {
    if (!needed.includes(request.url)) await cache.delete(request);
  }
}

async function fetchPage() {
  const page = await fetch(PAGE, { cache: 'no-cache' });
  if (!page.ok) throw new Error(`The server answered ${page.status}`);
  return page;
}

async function openPage(event) {
  const fetched = fetchPage();
  event.waitUntil(fetched.then((page) => keepBuild(page.clone())).catch(() => {}));
  const keptPage = await caches.match(PAGE);
  if (!keptPage) return fetched;
  const tooSlow = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, keptPage));
  return Promise.race([fetched.catch(() => keptPage), tooSlow]);
}

self.addEventListener('install', (event) => {
  event.waitUntil(
    fetchPage()
      .then(keepBuild)
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== location.origin) return;
  if (request.mode === 'navigate' && pathname === PAGE) {
    event.respondWith(openPage(event));
  } else if (BUILT_FILE.test(pathname)) {
    event.respondWith(caches.match(pathname).then((kept) => kept ?? fetch(request)));
  }
});

// Keeps the app's own files, so that it starts without a connection. It never touches the API.
// The build puts the list of files here. Their names hold hashes, so each build is a new worker.
const FILES = self.APP_FILES;
const CACHE = 'crewline-app';
const PAGE = '/';

async function keepFiles() {
  const cache = await caches.open(CACHE);
  await Promise.all(FILES.map(async (file) => (await cache.match(file)) ?? cache.add(file)));
  await cache.add(new Request(PAGE, { cache: 'no-cache' }));
}

async function dropOldFiles() {
  const cache = await caches.open(CACHE);
  const wanted = new Set([PAGE, ...FILES].map((path) => new URL(path, self.location).href));
  const old = (await cache.keys()).filter((request) => !wanted.has(request.url));
  await Promise.all(old.map((request) => cache.delete(request)));
}

const kept = (request) => caches.match(request, { ignoreVary: true });

async function loadPage(request) {
  const response = await fetch(request).catch(() => null);
  return response && response.status < 500 ? response : kept(PAGE);
}

self.addEventListener('install', (event) => event.waitUntil(keepFiles().then(() => self.skipWaiting())));

self.addEventListener('activate', (event) =>
  event.waitUntil(dropOldFiles().then(() => self.clients.claim())),
);

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === 'navigate' && !pathname.startsWith('/api/')) {
    event.respondWith(loadPage(request));
  } else if (FILES.includes(decodeURI(pathname))) {
    event.respondWith(kept(request).then((response) => response ?? fetch(request)));
  }
});

// Lets the web app start without a connection. The build puts `self.BUILD = {id, files}` above this line.
const APP_CACHE = `app-${self.BUILD.id}`
const PAGE = '/app/index.html'
const PAGE_PATIENCE_MS = 3000

async function dropOtherBuilds() {
  const names = await caches.keys()
  await Promise.all(names.filter(name => name !== APP_CACHE).map(name => caches.delete(name)))
}

// The server is asked first, so that a new release shows at the next load, but not waited for on a weak signal.
async function pageFor(request) {
  const reply = await fetch(request, { signal: AbortSignal.timeout(PAGE_PATIENCE_MS) }).catch(() => null)
  return reply?.ok ? reply : ((await caches.match(PAGE, { ignoreVary: true })) ?? fetch(request))
}

async function fileFor(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request)
}

self.addEventListener('install', event => {
  event.waitUntil(caches.open(APP_CACHE).then(cache => cache.addAll(self.BUILD.files)))
  self.skipWaiting()
})

self.addEventListener('activate', event => event.waitUntil(dropOtherBuilds().then(() => self.clients.claim())))

self.addEventListener('fetch', event => {
  const { request } = event
  if (request.mode === 'navigate') event.respondWith(pageFor(request))
  else if (request.url.startsWith(self.registration.scope)) event.respondWith(fileFor(request))
})

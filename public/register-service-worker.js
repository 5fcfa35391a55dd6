// Browsers offer service workers only on HTTPS and localhost. Elsewhere the app works, but cannot reload offline.
navigator.serviceWorker?.register('/app/service-worker.js')

import { registerSW } from 'virtual:pwa-register';

/** Precaching starts this long after the page has loaded, so that the first screen has the connection to itself. */
const REGISTRATION_DELAY_MS = 2_000;

/** Has the worker cache the assets that this page requested before the worker controlled it. */
function cacheEarlierAssets(registration: ServiceWorkerRegistration): void {
  new PerformanceObserver((entryList) => {
    const urlsToCache = (entryList.getEntries() as PerformanceResourceTiming[])
      .filter(({ name, workerStart }) => workerStart === 0 && name.startsWith(`${location.origin}/assets/`))
      .map(({ name }) => name);
    if (urlsToCache.length > 0)
      registration.active?.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } });
  }).observe({ type: 'resource', buffered: true });
}

function startServiceWorker(): void {
  const activateWaitingRelease = registerSW({ immediate: true });
  // A new release normally waits until every tab is closed. A chunk that the server no longer has ends the wait.
  window.addEventListener('vite:preloadError', () => {
    if (navigator.onLine) void activateWaitingRelease();
  });
  void navigator.serviceWorker.ready.then(cacheEarlierAssets);
}

export function registerServiceWorker(): void {
  // The browsers inside some chat apps have no service workers.
  if (!('serviceWorker' in navigator)) return;
  window.addEventListener('load', () => setTimeout(startServiceWorker, REGISTRATION_DELAY_MS));
}

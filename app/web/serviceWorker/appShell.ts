import { matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;

/** Paths that are always screens of the app. Any other path may be a page that the server renders. */
const SCREEN_PATH_PATTERN = /^\/($|(w|s|study)(\/|$))/;

async function respondToNavigation(request: Request): Promise<Response> {
  const shell = await matchPrecache('/index.html');
  if (!shell) return fetch(request);
  if (SCREEN_PATH_PATTERN.test(new URL(request.url).pathname)) return shell;
  return fetch(request).catch(() => shell);
}

/** Serves the app and its screens from the device, so that it starts without a network. */
export function registerAppShell(precacheManifest: (PrecacheEntry | string)[]): void {
  precacheAndRoute(precacheManifest);
  registerRoute(
    new NavigationRoute(({ request }) => respondToNavigation(request), { denylist: [/^\/api\//] }),
  );
  self.addEventListener('message', (event) => {
    if ((event.data as { type?: string } | null)?.type === 'SKIP_WAITING') void self.skipWaiting();
  });
}

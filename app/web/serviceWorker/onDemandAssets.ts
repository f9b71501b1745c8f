import { registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;

const CACHE_NAME = 'on-demand-assets';
/** Written by the build. It lists the assets that are not precached. */
const ASSET_LIST_PATH = '/on-demand-assets.json';
const CONTENT_HASH_PATTERN = /-[\w-]{8}(?=\.\w+$)/;

function removeContentHash(assetPath: string): string {
  return assetPath.replace(CONTENT_HASH_PATTERN, '');
}

async function listCachedPaths(cache: Cache): Promise<string[]> {
  return (await cache.keys()).map((request) => new URL(request.url).pathname);
}

async function readAssetList(cache: Cache): Promise<string[]> {
  const response = await cache.match(ASSET_LIST_PATH);
  return response ? ((await response.json()) as string[]) : [];
}

/** Fetches this release's version of each asset that the device has used, so that it still works offline. */
async function updateUsedAssets(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  const usedNames = new Set((await listCachedPaths(cache)).map(removeContentHash));
  if (usedNames.size === 0) return;
  await cache.add(new Request(ASSET_LIST_PATH, { cache: 'no-store' }));
  const assetPaths = await readAssetList(cache);
  await cache.addAll(assetPaths.filter((assetPath) => usedNames.has(removeContentHash(assetPath))));
}

async function deleteOutdatedAssets(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  const currentPaths = new Set(await readAssetList(cache));
  for (const cachedPath of await listCachedPaths(cache)) {
    if (!currentPaths.has(cachedPath)) await cache.delete(cachedPath);
  }
}

/** Keeps each large library, such as the PDF renderer, from its first use on. */
export function registerOnDemandAssets(): void {
  registerRoute(
    ({ url, sameOrigin }) => sameOrigin && url.pathname.startsWith('/assets/'),
    new CacheFirst({ cacheName: CACHE_NAME }),
  );
  self.addEventListener('install', (event) => event.waitUntil(updateUsedAssets()));
  self.addEventListener('activate', (event) => event.waitUntil(deleteOutdatedAssets()));
}

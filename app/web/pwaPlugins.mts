import { fileURLToPath } from 'node:url';
import type { Plugin, Rolldown } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

/** Large libraries that many users never need. A chunk that depends on one is cached on its first use. */
const ON_DEMAND_MODULE_PATTERN =
  /node_modules\/(pdfjs-dist|@?mathjax|@tiptap|react-native-(enriched|wagmi-charts|reanimated)|jsqr)/;
const PRECACHED_ASSET_PATTERN = /\.css$|-latin-.*\.woff2$/;
const WORKBOX_PACKAGES = [
  'workbox-core',
  'workbox-precaching',
  'workbox-routing',
  'workbox-strategies',
  'workbox-window',
];

/** Returns the chunk named `fileName` and every chunk that it imports statically, at any depth. */
function listStaticChunks(bundle: Rolldown.OutputBundle, fileName: string): Rolldown.OutputChunk[] {
  const chunks: Rolldown.OutputChunk[] = [];
  const fileNames = new Set([fileName]);
  for (const name of fileNames) {
    const output = bundle[name];
    if (output?.type !== 'chunk') continue;
    chunks.push(output);
    for (const importedName of output.imports) fileNames.add(importedName);
  }
  return chunks;
}

function listOnDemandFiles(bundle: Rolldown.OutputBundle): string[] {
  const entryChunks = Object.values(bundle).filter((output) => output.type === 'chunk' && output.isEntry);
  const rootNames = new Set(entryChunks.map((chunk) => chunk.fileName));
  const precachedNames = new Set<string>();
  for (const rootName of rootNames) {
    const chunks = listStaticChunks(bundle, rootName);
    if (chunks.some((chunk) => chunk.moduleIds.some((id) => ON_DEMAND_MODULE_PATTERN.test(id)))) continue;
    for (const chunk of chunks) {
      precachedNames.add(chunk.fileName);
      for (const importedName of chunk.dynamicImports) rootNames.add(importedName);
    }
  }
  if (precachedNames.size === 0)
    throw new Error(`The entry chunk statically imports a module that matches ${ON_DEMAND_MODULE_PATTERN}`);
  return Object.keys(bundle).filter(
    (name) => name.startsWith('assets/') && !precachedNames.has(name) && !PRECACHED_ASSET_PATTERN.test(name),
  );
}

/** Builds the web app manifest, the service worker, and the list of assets that the worker does not precache. */
export function createPwaPlugins(): Plugin[] {
  let onDemandFiles: string[] = [];
  const assetListPlugin: Plugin = {
    name: 'list-on-demand-assets',
    generateBundle(_options, bundle) {
      onDemandFiles = listOnDemandFiles(bundle);
      const source = JSON.stringify(onDemandFiles.map((fileName) => `/${fileName}`));
      this.emitFile({ type: 'asset', fileName: 'on-demand-assets.json', source });
    },
  };
  const prebundlePlugin: Plugin = {
    name: 'prebundle-workbox',
    // The dev server would otherwise discover these when the worker starts, and reload the page.
    config: () => ({ optimizeDeps: { include: WORKBOX_PACKAGES } }),
  };
  const pwaPlugins = VitePWA({
    strategies: 'injectManifest',
    srcDir: fileURLToPath(new URL('serviceWorker', import.meta.url)),
    filename: 'serviceWorker.ts',
    injectRegister: false,
    includeManifestIcons: false,
    devOptions: { enabled: true, type: 'module' },
    injectManifest: {
      rollupFormat: 'iife',
      globPatterns: ['index.html', 'icon.svg', 'assets/*'],
      // Workbox applies its size limit before `manifestTransforms` has removed the on-demand files.
      maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
      manifestTransforms: [
        (entries) => ({ manifest: entries.filter(({ url }) => !onDemandFiles.includes(url)) }),
      ],
    },
    manifest: {
      id: '/',
      name: 'Tuition',
      short_name: 'Tuition',
      description: 'Batches, classwork, doubts and fees for tutors and their students.',
      theme_color: '#6E1428',
      background_color: '#6E1428',
      icons: [
        { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
        { src: '/icon-512.png', sizes: '512x512', type: 'image/png' },
        { src: '/icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
      ],
    },
  });
  return [assetListPlugin, prebundlePlugin, ...pwaPlugins];
}

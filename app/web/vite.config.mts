import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createPwaPlugins } from './pwaPlugins.mts';
import { createWorkletsPlugin } from './workletsPlugin.mts';

// React Native libraries ship their browser code in `.web.*` files, and some leave JSX in `.js` files.
const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;
const define = { __DEV__: 'false', global: 'globalThis' };

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  publicDir: fileURLToPath(new URL('public', import.meta.url)),
  plugins: [react(), createWorkletsPlugin(), createPwaPlugins()],
  define,
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      transform: { define },
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    outDir: '../../dist/web',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1500,
    rolldownOptions: { moduleTypes },
  },
});
